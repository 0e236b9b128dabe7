import { logger } from 'firebase-functions/logger';

import { createSubscription } from 'dev/seed/createSeedAccount';
import { AI_FAILURES } from 'dev/servers/ai/configuration';
import { NETWORK_FAULTS } from 'dev/testing/faults/createFaultyNetwork';
import { startFaultSimulation } from 'dev/testing/faults/startFaultSimulation';
import { countStatuses } from 'dev/testing/server/countStatuses';
import { createTestClient } from 'dev/testing/server/createTestClient';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from 'domain/calendar';

import { cleanUpDeletedData } from './account/cleanUpDeletedData';
import { getObjectName } from './media/objectNames';

const SEED = process.env.FAULT_SEED ?? 'spoke';
const PHONE_COUNT = 20;
const DAY_COUNT = 10;
/** Long enough for more than 20 retries of one job. */
const ACTIVE_MINUTES_PER_DAY = 240;
const SIMULATION_TIMEOUT_MS = 30 * MS_PER_MINUTE;

const logError = jest.spyOn(logger, 'error').mockImplementation();
const phones = [];
const recordings = [];
const unfinishedSessions = [];
let simulation;

async function getPhoneStates() {
  const accounts = await Promise.all(phones.map(phone => phone.getAccount()));
  return accounts.map(({ store }) => store.getState());
}

function listSessions(states) {
  return states.flatMap(state => Object.values(state.sessions));
}

function createClient(uid) {
  return createTestClient(simulation.server.services, { uid });
}

/** After the users' actions, only the queue's own timers can finish the sessions. */
async function finishDay() {
  const { clock, services } = simulation.server;
  await simulation.advanceTime(ACTIVE_MINUTES_PER_DAY);
  const onlineStates = (await getPhoneStates()).filter(state => state.isOnline);
  unfinishedSessions.push(
    ...listSessions(onlineStates).filter(
      ({ status, failureReason }) =>
        status !== 'scored' && failureReason !== 'scoring_failed',
    ),
  );
  clock.advanceBy(MS_PER_DAY - ACTIVE_MINUTES_PER_DAY * MS_PER_MINUTE);
  await cleanUpDeletedData(services);
}

async function resumePhones() {
  for (const phone of phones) {
    phone.reconnectPhone();
    await phone.retryFailedScoring();
  }
}

beforeAll(async () => {
  simulation = await startFaultSimulation(SEED);
  for (let index = 0; index < PHONE_COUNT; index++) {
    // The quota of a free account would hide a second score.
    const subscription = index % 2 === 0 ? createSubscription('active') : {};
    const uid = `user-${index}`;
    const phone = await simulation.addPhone({ id: uid, ...subscription });
    phones.push({ ...phone, uid });
  }

  for (let day = 0; day < DAY_COUNT; day++) {
    await resumePhones();
    for (const phone of phones) {
      const draft = await phone.recordSession(day % 3 ? 'video' : 'audio');
      recordings.push({ ...draft, phone });
    }
    await finishDay();
  }

  simulation.disableFaults();
  await resumePhones();
  await finishDay();
}, SIMULATION_TIMEOUT_MS);
afterAll(() => simulation.close());

describe('200 sessions under faults', () => {
  it('never leaves a session in progress on a phone that is online', () => {
    expect(unfinishedSessions).toEqual([]);
  });

  it('shows every session as scored on its phone', async () => {
    const sessions = listSessions(await getPhoneStates());

    expect(countStatuses(sessions)).toEqual({ scored: 200 });
  });

  it('has the same sessions on the server as on the phones', async () => {
    for (const { user, sessions } of await getPhoneStates()) {
      const response = await createClient(user.id).syncAccount();

      expect(new Set(response.sessions)).toEqual(
        new Set(Object.values(sessions)),
      );
    }
  });

  it('stores every recording byte for byte', async () => {
    const { bucket } = simulation.server.services;
    for (const { phone, sessionId, file } of recordings) {
      const objectName = getObjectName(phone.uid, sessionId, file.kind);
      const url = await bucket.createDownloadUrl(objectName, MS_PER_HOUR);
      const bytes = Buffer.from(await (await fetch(url)).arrayBuffer());

      expect(bytes.equals(simulation.getFileBytes(file))).toBe(true);
    }
  });

  it('asks the AI service for no second score of a session', () => {
    const { scoredSessionIds } = simulation;

    expect(scoredSessionIds).toEqual([...new Set(scoredSessionIds)]);
  });

  it('stores exactly one score per session', async () => {
    const { firestore } = simulation.server.services;
    const usage = await firestore.collectionGroup('usage').get();
    const scoredCounts = usage.docs.flatMap(
      day => day.get('scoredCount') ?? [],
    );

    expect(scoredCounts).toEqual(Array(200).fill(1));
  });

  it('completes the draw of every day on the server', async () => {
    const { firestore } = simulation.server.services;
    const draws = await firestore.collectionGroup('draws').get();

    expect(draws.docs.filter(draw => draw.get('completed'))).toHaveLength(200);
  });

  it('reports no error from a phone but injected refusals and extraction failures', () => {
    const unexpectedErrors = phones
      .flatMap(phone => phone.crashReporter.errors)
      .filter(
        ({ kind, message }) =>
          kind !== 'refused' && message !== 'Simulated extraction failure',
      );

    expect(unexpectedErrors).toEqual([]);
  });

  it('logs no error on the server', () => {
    expect(logError.mock.calls).toEqual([]);
  });
});

describe('the injected faults', () => {
  it.each(['syncAccount', 'createUploadUrl', 'upload', 'analyseSession'])(
    'include every network fault during %s',
    operation => {
      const missingFaults = NETWORK_FAULTS.filter(
        fault => !simulation.injectedFaults.has(`${operation}: ${fault}`),
      );

      expect(missingFaults).toEqual([]);
    },
  );

  it.each([
    'analysis: stalled',
    'extraction: failed',
    'reconnection: failed',
    'storageWrite: app_restarted',
  ])('include "%s"', fault => {
    expect(simulation.injectedFaults).toContain(fault);
  });

  it.each(AI_FAILURES)('include %s from both AI endpoints', failure => {
    const counts = simulation.aiServers[failure].getRequestCounts();

    expect(Math.min(counts.transcription, counts.scoring)).toBeGreaterThan(0);
  });
});
