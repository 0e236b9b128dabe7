import { randomUUID } from 'node:crypto';

import { Router } from 'express';
import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { saveSeedAccount } from 'dev/emulators/saveSeedAccount';
import { createFeedback } from 'dev/seed/createFeedback';
import type { SeedAccount } from 'dev/seed/createSeedAccount';
import { createTestAccount } from 'dev/seed/testAccounts';
import { isScoredSession } from 'domain/session';
import { purgeAccount } from 'functions/src/account/purgeAccount';
import { getRootReferences } from 'functions/src/firestore/references';
import type { MediaBucket } from 'functions/src/media/MediaBucket';

import {
  matchSampleRecordings,
  uploadSampleRecordings,
} from './sampleSessions';
import type { TestLogin, TestLoginRequest } from './testLoginClient';

const TIMED_SESSION_COUNT = 60;

/** Word timings and waveforms are most of a feedback document, and only a replay needs them. */
function omitOldTimings(account: SeedAccount): SeedAccount {
  const oldFeedback = account.sessions
    .filter(isScoredSession)
    .slice(0, -TIMED_SESSION_COUNT)
    .map(session =>
      createFeedback(session, { wordTimings: [], waveformPeaks: [] }),
    );
  return { ...account, feedback: [...oldFeedback, ...account.feedback] };
}

/** Serves the requests of testLoginClient.ts. */
export function createTestLoginRouter(app: App, bucket: MediaBucket): Router {
  const auth = getAuth(app);
  const firestore = getFirestore(app);

  async function createTestLogin(account: SeedAccount): Promise<TestLogin> {
    // A phone that still holds the earlier account's data must not merge it into this one.
    const user = { ...account.user, id: `test-${randomUUID()}` };
    const earlierUsers = await getRootReferences(firestore)
      .users.where('email', '==', user.email)
      .get();
    await Promise.all([
      ...earlierUsers.docs.map(({ id }) =>
        purgeAccount({ auth, bucket, firestore }, id),
      ),
      saveSeedAccount(firestore, { ...account, user }),
      uploadSampleRecordings(bucket, { ...account, user }),
    ]);
    return { customToken: await auth.createCustomToken(user.id), user };
  }

  return Router().post('/', async (request, response) => {
    const body: TestLoginRequest = request.body;
    const account =
      'account' in body
        ? body.account
        : omitOldTimings(
            matchSampleRecordings(createTestAccount(body.name, body.today)),
          );
    response.json(await createTestLogin(account));
  });
}
