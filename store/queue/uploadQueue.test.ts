import { DEFAULT_UID } from 'dev/seed/createSeedAccount';
import {
  flushPromises,
  launchSignedInPhone,
  relaunchPhone,
} from 'dev/testing/launchPhone';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const listUploadedKinds = phone =>
  phone.services.mediaStore.upload.requests.map(({ file }) => file.kind);

it('scores a saved recording', async () => {
  const phone = await launchSignedInPhone();
  const sessionId = await phone.recordSession();
  expect(phone.getSession(sessionId).status).toBe('scored');
});

it('keeps a session recorded while offline', async () => {
  const phone = await launchSignedInPhone();
  await phone.setOnline(false);
  const sessionId = await phone.recordSession();
  expect(phone.getSession(sessionId).status).toBe('recorded');
});

it('scores three offline days on reconnect', async () => {
  const phone = await launchSignedInPhone();
  await phone.setOnline(false);
  for (const day of [14, 15, 16]) {
    await phone.setTime(`2027-01-${day}T10:00:00Z`);
    await phone.recordSession();
  }
  await phone.setOnline(true);
  expect(phone.getState().speakingIndex.countedSessionCount).toBe(3);
});

it('gives the quota of a date to its earliest queued recording', async () => {
  const phone = await launchSignedInPhone();
  await phone.setOnline(false);
  await phone.recordSession();
  phone.services.clock.advanceBy(60_000);
  const secondId = await phone.recordSession();
  await phone.setOnline(true);
  expect(phone.getSession(secondId).failureReason).toBe('quota_exceeded');
});

it('exposes the upload progress', async () => {
  const phone = await launchSignedInPhone();
  phone.services.mediaStore.upload.hold();
  const sessionId = await phone.recordSession();
  phone.services.mediaStore.upload.requests[0].onProgress(0.6);
  expect(phone.getState().uploadProgress).toEqual({ [sessionId]: 0.6 });
});

describe('after the app is killed', () => {
  it('scores a session that was recorded', async () => {
    const phone = await launchSignedInPhone();
    phone.services.api.syncAccount.hold();
    const sessionId = await phone.recordSession();
    expect(phone.getSession(sessionId).status).toBe('recorded');
    expect((await relaunchPhone(phone)).getSession(sessionId).status).toBe(
      'scored',
    );
  });

  it('scores a session that was uploading', async () => {
    const phone = await launchSignedInPhone();
    phone.services.mediaStore.upload.hold();
    const sessionId = await phone.recordSession();
    expect(phone.getSession(sessionId).status).toBe('uploading');
    expect((await relaunchPhone(phone)).getSession(sessionId).status).toBe(
      'scored',
    );
  });

  it('scores a session that was analysing', async () => {
    const phone = await launchSignedInPhone();
    phone.services.api.analyseSession.hold();
    const sessionId = await phone.recordSession();
    expect(phone.getSession(sessionId).status).toBe('analysing');
    expect((await relaunchPhone(phone)).getSession(sessionId).status).toBe(
      'scored',
    );
  });

  it('does not repeat a completed upload', async () => {
    const phone = await launchSignedInPhone();
    phone.services.api.analyseSession.hold();
    await phone.recordSession();
    expect(listUploadedKinds(await relaunchPhone(phone))).toEqual([]);
  });
});

describe('a video', () => {
  it('is not uploaded before its audio is analysed', async () => {
    const phone = await launchSignedInPhone();
    phone.services.api.analyseSession.hold();
    await phone.recordSession({ mediaKind: 'video' });
    expect(listUploadedKinds(phone)).toEqual(['audio']);
  });

  it('is uploaded after the analysis', async () => {
    const phone = await launchSignedInPhone();
    await phone.recordSession({ mediaKind: 'video' });
    expect(listUploadedKinds(phone)).toEqual(['audio', 'video']);
  });

  it('is analysed itself when audio extraction fails', async () => {
    const phone = await launchSignedInPhone();
    phone.services.mediaTools.setExtractionError(new Error('No audio track'));
    await phone.recordSession({ mediaKind: 'video' });
    expect(phone.services.api.analyseSession.requests).toMatchObject([
      { sourceKind: 'video' },
    ]);
  });

  it('does not delay the analysis of a later recording', async () => {
    const phone = await launchSignedInPhone();
    phone.services.mediaStore.upload.intercept(({ file }, callHandler) =>
      file.kind === 'video' ? new Promise(() => {}) : callHandler(),
    );
    await phone.recordSession({ mediaKind: 'video' });
    await phone.setTime('2027-01-15T10:00:00Z');
    const sessionId = await phone.recordSession();
    expect(phone.getSession(sessionId).status).toBe('scored');
  });
});

describe('consent', () => {
  it('pauses uploads while it is withdrawn', async () => {
    const phone = await launchSignedInPhone();
    await phone.actions.updateProfile({ aiConsentAt: null });
    await phone.recordSession();
    expect(listUploadedKinds(phone)).toEqual([]);
  });

  it('aborts the running upload when it is withdrawn', async () => {
    const phone = await launchSignedInPhone();
    phone.services.mediaStore.upload.hold();
    await phone.recordSession();
    await phone.actions.updateProfile({ aiConsentAt: null });
    expect(phone.services.mediaStore.upload.requests[0].signal.aborted).toBe(
      true,
    );
  });

  it('resumes the queue when it is given', async () => {
    const phone = await launchSignedInPhone();
    await phone.actions.updateProfile({ aiConsentAt: null });
    const sessionId = await phone.recordSession();
    await phone.actions.updateProfile({ aiConsentAt: 1 });
    await flushPromises();
    expect(phone.getSession(sessionId).status).toBe('scored');
  });
});

describe('deleting a session', () => {
  it('aborts its upload', async () => {
    const phone = await launchSignedInPhone();
    phone.services.mediaStore.upload.hold();
    await phone.actions.deleteSession(await phone.recordSession());
    expect(phone.services.mediaStore.upload.requests[0].signal.aborted).toBe(
      true,
    );
  });

  it('discards the result of its running analysis', async () => {
    const phone = await launchSignedInPhone();
    phone.services.api.analyseSession.holdResponses();
    const sessionId = await phone.recordSession();
    await phone.actions.deleteSession(sessionId);
    phone.services.api.analyseSession.restore();
    await flushPromises();
    expect(phone.getState().sessions).toEqual({});
    expect(await phone.actions.readCachedFeedback(sessionId)).toBeNull();
  });

  async function deleteSessionOffline() {
    const phone = await launchSignedInPhone();
    const sessionId = await phone.recordSession({ mediaKind: 'video' });
    await phone.setOnline(false);
    await phone.actions.deleteSession(sessionId);
    await flushPromises();
    return { phone, sessionId };
  }

  it('removes its files while offline', async () => {
    const { phone } = await deleteSessionOffline();

    expect(phone.services.fileSystem.files.size).toBe(0);
  });

  it('removes its cached feedback while offline', async () => {
    const { phone, sessionId } = await deleteSessionOffline();

    expect(await phone.actions.readCachedFeedback(sessionId)).toBeNull();
  });

  it('removes its media from the server on reconnect', async () => {
    const phone = await launchSignedInPhone();
    const sessionId = await phone.recordSession();
    await phone.setOnline(false);
    await phone.actions.deleteSession(sessionId);
    await phone.setOnline(true);
    expect(phone.services.server.getAccount(DEFAULT_UID).media.size).toBe(0);
  });
});
