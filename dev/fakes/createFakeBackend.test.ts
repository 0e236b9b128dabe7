import { createSeedAccount, DEFAULT_UID } from 'dev/seed/createSeedAccount';
import { createQueuedSession, createScoredSession } from 'dev/seed/sessions';

import { createFakeServices } from './createFakeServices';
import { signInToAccount } from './signInToAccount';

const SESSION_ID = 'scored-session';

let services;

beforeEach(async () => {
  services = createFakeServices();
  await signInToAccount(
    services,
    createSeedAccount({ sessions: [createScoredSession({ id: SESSION_ID })] }),
  );
});

function isStoredOnServer() {
  return services.server.getAccount(DEFAULT_UID).sessions.has(SESSION_ID);
}

it('rejects a call as unreachable while the phone is offline', async () => {
  services.connectivity.setOnline(false);

  await expect(services.mediaStore.getUrl(SESSION_ID)).rejects.toMatchObject({
    kind: 'unreachable',
  });
});

it('processes a call whose response is dropped', async () => {
  services.api.deleteSession.dropResponses();

  await expect(services.mediaStore.remove(SESSION_ID)).rejects.toThrow();

  expect(isStoredOnServer()).toBe(false);
});

it('processes a held call as the user who sent it', async () => {
  services.api.deleteSession.hold();
  const removal = services.mediaStore.remove(SESSION_ID);
  await services.auth.signOut();

  services.api.deleteSession.restore();
  await removal;

  expect(isStoredOnServer()).toBe(false);
});

it('withholds the strongest lines from a free user', async () => {
  const { feedback } = await services.api.call('getFeedback', {
    sessionId: SESSION_ID,
  });

  expect(feedback.strongestLines).toBeUndefined();
});

it("refuses a free user's second session of a date", async () => {
  const session = createQueuedSession();
  services.fileSystem.files.set('audio.m4a', { durationSec: 94 });
  await services.mediaStore.put(session.id, {
    kind: 'audio',
    path: 'audio.m4a',
    contentType: 'audio/mp4',
  });

  const response = await services.api.call('analyseSession', {
    session,
    sourceKind: 'audio',
  });

  expect(response.session.failureReason).toBe('quota_exceeded');
});
