import {
  flushPromises,
  launchSignedInPhone,
  relaunchPhone,
} from 'dev/testing/launchPhone';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe('a draft left by a killed app', () => {
  it('is kept at 20 s', async () => {
    const phone = await launchSignedInPhone();
    await phone.startRecording({ durationSec: 20 });
    expect((await relaunchPhone(phone)).getState().draft.durationSec).toBe(20);
  });

  it.each([
    ['shorter than 20 s', 19],
    ['unreadable', null],
  ])(
    'is removed with its file when it is %s',
    async (_description, durationSec) => {
      const phone = await launchSignedInPhone();
      await phone.startRecording({ durationSec });
      const relaunched = await relaunchPhone(phone);
      expect(relaunched.getState().draft).toBeNull();
      expect(relaunched.services.fileSystem.files.size).toBe(0);
    },
  );
});

it('does not upload a kept draft', async () => {
  const phone = await launchSignedInPhone();
  await phone.actions.keepDraft(await phone.startRecording(), 45);
  await flushPromises();
  expect(phone.services.mediaStore.upload.requests).toEqual([]);
});

it('removes the file of a discarded draft', async () => {
  const phone = await launchSignedInPhone();
  await phone.actions.discardDraft(await phone.startRecording());
  await flushPromises();
  expect(phone.services.fileSystem.files.size).toBe(0);
});

it('rejects saveRecording when storage fails', async () => {
  const phone = await launchSignedInPhone();
  const draft = await phone.startRecording();
  phone.services.keyValueStorage.setWriteError(new Error('Disk full'));
  await expect(phone.actions.saveRecording(draft, 90)).rejects.toThrow(
    'Disk full',
  );
});

it('persists one session when saveRecording is repeated after a storage failure', async () => {
  const phone = await launchSignedInPhone();
  await phone.setOnline(false);
  const draft = await phone.startRecording();
  phone.services.keyValueStorage.setWriteError(new Error('Disk full'));
  await phone.actions.saveRecording(draft, 90).catch(() => {});
  phone.services.keyValueStorage.setWriteError(null);
  await phone.actions.saveRecording(draft, 90);
  expect(Object.keys((await relaunchPhone(phone)).getState().sessions)).toEqual(
    [draft.sessionId],
  );
});

describe('a retake', () => {
  async function launchWithQueuedSession() {
    const phone = await launchSignedInPhone();
    await phone.setOnline(false);
    return { phone, replacedSessionId: await phone.recordSession() };
  }

  it('replaces the old session once it is saved', async () => {
    const { phone, replacedSessionId } = await launchWithQueuedSession();
    const sessionId = await phone.recordSession({ replacedSessionId });
    expect(Object.keys(phone.getState().sessions)).toEqual([sessionId]);
  });

  it('keeps the old session out of the queue while it is recording', async () => {
    const { phone, replacedSessionId } = await launchWithQueuedSession();
    await phone.startRecording({ replacedSessionId });
    await phone.setOnline(true);
    expect(phone.getSession(replacedSessionId).status).toBe('recorded');
  });

  it('returns the old session to the queue when it is discarded', async () => {
    const { phone, replacedSessionId } = await launchWithQueuedSession();
    const draft = await phone.startRecording({ replacedSessionId });
    await phone.setOnline(true);
    await phone.actions.discardDraft(draft);
    await flushPromises();
    expect(phone.getSession(replacedSessionId).status).toBe('scored');
  });
});
