import { createSubscription, DEFAULT_UID } from 'dev/seed/createSeedAccount';
import {
  flushPromises,
  launchSecondPhone,
  launchSignedInPhone,
} from 'dev/testing/launchPhone';
import { ApiError } from 'services/api/Api';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const FIRST_RETRY_MS = 4000;

it('leaves a session recorded when its upload is refused', async () => {
  const phone = await launchSignedInPhone();
  phone.services.mediaStore.upload.fail('refused');
  const sessionId = await phone.recordSession();
  expect(phone.getSession(sessionId).status).toBe('recorded');
});

it('retries a failed upload without user action', async () => {
  const phone = await launchSignedInPhone();
  phone.services.mediaStore.upload.fail();
  const sessionId = await phone.recordSession();
  phone.services.mediaStore.upload.restore();
  await jest.advanceTimersByTimeAsync(FIRST_RETRY_MS);
  expect(phone.getSession(sessionId).status).toBe('scored');
});

it('makes at most 10 attempts in 10 minutes of failures', async () => {
  const phone = await launchSignedInPhone();
  phone.services.mediaStore.upload.fail();
  await phone.recordSession();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(phone.services.mediaStore.upload.requests.length).toBeLessThanOrEqual(
    10,
  );
});

it('scores other sessions while one upload is refused', async () => {
  const phone = await launchSignedInPhone();
  await phone.setOnline(false);
  const acceptedId = await phone.recordSession();
  await phone.setTime('2027-01-15T10:00:00Z');
  await phone.recordSession();
  phone.services.mediaStore.upload.intercept(({ sessionId }, callHandler) =>
    sessionId === acceptedId
      ? callHandler()
      : Promise.reject(new ApiError('refused', 'HTTP 400')),
  );
  await phone.setOnline(true);
  expect(phone.getSession(acceptedId).status).toBe('scored');
});

it('receives the score with the next call when a response is lost', async () => {
  const phone = await launchSignedInPhone();
  phone.services.api.analyseSession.dropResponses();
  const sessionId = await phone.recordSession();
  phone.services.api.analyseSession.restore();
  await jest.advanceTimersByTimeAsync(FIRST_RETRY_MS);
  expect(phone.getSession(sessionId).status).toBe('scored');
});

it('polls within 5 s while another call holds the lease', async () => {
  const phone = await launchSignedInPhone();
  phone.services.api.analyseSession.respondWith({
    status: 'in_progress',
    retryAfterSec: 200,
  });
  const sessionId = await phone.recordSession();
  phone.services.api.analyseSession.restore();
  await jest.advanceTimersByTimeAsync(5000);
  expect(phone.getSession(sessionId).status).toBe('scored');
});

it('uploads the file again when the server reports it missing', async () => {
  const phone = await launchSignedInPhone();
  phone.services.api.analyseSession.respondWith({ status: 'media_missing' });
  await phone.recordSession();
  phone.services.api.analyseSession.restore();
  await jest.advanceTimersByTimeAsync(FIRST_RETRY_MS);
  expect(phone.services.mediaStore.upload.requests).toHaveLength(2);
});

it('retries an AI outage without user action', async () => {
  const phone = await launchSignedInPhone();
  phone.services.server.setAnalysisOutcome('ai_unavailable');
  const sessionId = await phone.recordSession();
  phone.services.server.setAnalysisOutcome({});
  await jest.advanceTimersByTimeAsync(FIRST_RETRY_MS);
  expect(phone.getSession(sessionId).status).toBe('scored');
});

it('does not retry a scoring failure without user action', async () => {
  const phone = await launchSignedInPhone();
  phone.services.server.setAnalysisOutcome('scoring_failed');
  await phone.recordSession();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(phone.services.api.analyseSession.requests).toHaveLength(1);
});

it('scores a failed session on retrySession', async () => {
  const phone = await launchSignedInPhone();
  phone.services.server.setAnalysisOutcome('scoring_failed');
  const sessionId = await phone.recordSession();
  phone.services.server.setAnalysisOutcome({});
  await phone.actions.retrySession(sessionId);
  await flushPromises();
  expect(phone.getSession(sessionId).status).toBe('scored');
});

it('retries the failed video of another phone from its uploaded file', async () => {
  const phone = await launchSignedInPhone();
  phone.services.server.setAnalysisOutcome('scoring_failed');
  phone.services.mediaTools.setExtractionError(new Error('Export failed'));
  const sessionId = await phone.recordSession({ mediaKind: 'video' });
  phone.services.server.setAnalysisOutcome({});
  const secondPhone = await launchSecondPhone(phone);
  await secondPhone.actions.retrySession(sessionId);
  await flushPromises();
  expect(secondPhone.getSession(sessionId).status).toBe('scored');
});

it('keeps the file of a rejected recording', async () => {
  const phone = await launchSignedInPhone();
  phone.services.server.setAnalysisOutcome('no_speech');
  const sessionId = await phone.recordSession();
  expect(await phone.actions.loadReplaySource(sessionId)).toMatchObject({
    uri: expect.stringMatching(/^file:/),
  });
});

it('fails a session whose file is lost before the upload', async () => {
  const phone = await launchSignedInPhone();
  await phone.setOnline(false);
  const sessionId = await phone.recordSession();
  phone.services.fileSystem.files.clear();
  await phone.setOnline(true);
  expect(phone.getSession(sessionId).failureReason).toBe('invalid_media');
});

it('scores a session that was over the quota after an upgrade', async () => {
  const phone = await launchSignedInPhone();
  await phone.recordSession();
  const secondId = await phone.recordSession();
  phone.services.server.updateUser(DEFAULT_UID, createSubscription('active'));
  await phone.actions.saveSubscription(createSubscription('active'));
  await flushPromises();
  expect(phone.getSession(secondId).status).toBe('scored');
});

it('scores a session that was over the quota when a sync delivers the upgrade', async () => {
  const phone = await launchSignedInPhone();
  await phone.recordSession();
  const secondId = await phone.recordSession();
  phone.services.server.updateUser(DEFAULT_UID, createSubscription('active'));
  await phone.actions.syncNow();
  expect(phone.getSession(secondId).status).toBe('scored');
});

it('reports a failed audio extraction', async () => {
  const phone = await launchSignedInPhone();
  const error = new Error('Export failed');
  phone.services.mediaTools.setExtractionError(error);
  await phone.recordSession({ mediaKind: 'video' });
  expect(phone.services.crashReporter.errors).toEqual([error]);
});

describe('when an analyseSession request never settles', () => {
  async function recordWithStalledRequest() {
    const phone = await launchSignedInPhone();
    phone.services.api.analyseSession.intercept(() => new Promise(() => {}));
    const sessionId = await phone.recordSession();
    phone.services.api.analyseSession.restore();
    return { phone, sessionId };
  }

  it('scores its session on reconnect', async () => {
    const { phone, sessionId } = await recordWithStalledRequest();
    await phone.setOnline(false);
    await phone.setOnline(true);
    expect(phone.getSession(sessionId).status).toBe('scored');
  });

  it('scores the next recording after its session is deleted', async () => {
    const { phone, sessionId } = await recordWithStalledRequest();
    await phone.actions.deleteSession(sessionId);
    const nextId = await phone.recordSession();
    expect(phone.getSession(nextId).status).toBe('scored');
  });
});

describe('when storage fails', () => {
  it('removes the files of a deleted session', async () => {
    const { actions, recordSession, services } = await launchSignedInPhone();
    const sessionId = await recordSession();
    services.keyValueStorage.setWriteError(new Error('Disk full'));
    await expect(actions.deleteSession(sessionId)).rejects.toThrow('Disk full');
    await flushPromises();
    expect(services.fileSystem.files.size).toBe(0);
  });

  it('aborts the upload when consent is withdrawn', async () => {
    const { actions, recordSession, services } = await launchSignedInPhone();
    services.mediaStore.upload.hold();
    await recordSession();
    services.keyValueStorage.setWriteError(new Error('Disk full'));
    await expect(actions.updateProfile({ aiConsentAt: null })).rejects.toThrow(
      'Disk full',
    );
    expect(services.mediaStore.upload.requests[0].signal.aborted).toBe(true);
  });
});
