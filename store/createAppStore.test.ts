import { createFakeServices } from 'dev/fakes/createFakeServices';
import { SIGN_IN_CODE } from 'dev/fakes/server/createSignInHandlers';
import { signInToAccount } from 'dev/fakes/signInToAccount';
import {
  createSeedAccount,
  DEFAULT_EMAIL,
  DEFAULT_UID,
} from 'dev/seed/createSeedAccount';
import {
  flushPromises,
  launchPhone,
  launchSecondPhone,
  launchSignedInPhone,
  relaunchPhone,
} from 'dev/testing/launchPhone';

import { createAppStore } from './createAppStore';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const listLocalData = ({ services }) => [
  ...services.keyValueStorage.entries.keys(),
  ...services.fileSystem.files.keys(),
];

it('opens the stored account without the server or Auth', async () => {
  const services = createFakeServices();
  await signInToAccount(services, createSeedAccount());
  const app = createAppStore({ ...services, api: {}, auth: {} });
  await app.actions.loadAccount();
  expect(app.store.getState().status).toBe('signed_in');
});

describe('signIn', () => {
  it('survives a relaunch', async () => {
    const phone = await launchPhone();
    await phone.signIn();
    expect((await relaunchPhone(phone)).getState().user.email).toBe(
      DEFAULT_EMAIL,
    );
  });

  it('returns unreachable while offline', async () => {
    const phone = await launchPhone();
    await phone.setOnline(false);
    expect(await phone.signIn()).toEqual({ status: 'unreachable' });
  });

  it('accepts the same code again after the token exchange failed', async () => {
    const phone = await launchPhone();
    jest
      .spyOn(phone.services.auth, 'signInWithToken')
      .mockRejectedValueOnce(new Error('Network request failed'));
    await phone.signIn();
    expect(await phone.app.actions.signIn(DEFAULT_EMAIL, SIGN_IN_CODE)).toEqual(
      { status: 'signed_in' },
    );
  });
});

describe('with two accounts on one phone', () => {
  async function switchAccountDuringUpload() {
    const phone = await launchSignedInPhone();
    phone.services.mediaStore.upload.hold();
    const sessionId = await phone.recordSession();
    await phone.app.actions.signOut();
    await phone.signIn('other@example.com');
    phone.services.mediaStore.upload.restore();
    await jest.advanceTimersByTimeAsync(60_000);
    return { phone, sessionId };
  }

  it('shows the second account none of the first account’s data', async () => {
    const { phone } = await switchAccountDuringUpload();
    const { goal, draws, sessions } = phone.getState();
    expect({ goal, draws, sessions }).toEqual({
      goal: null,
      draws: {},
      sessions: {},
    });
  });

  it('analyses nothing of the first account after it signs out', async () => {
    const { phone } = await switchAccountDuringUpload();
    expect(phone.services.api.analyseSession.requests).toEqual([]);
  });

  it('scores the pending session when the first account signs in again', async () => {
    const { phone, sessionId } = await switchAccountDuringUpload();
    await phone.app.actions.signOut();
    await phone.signIn();
    expect(phone.getSession(sessionId).status).toBe('scored');
  });
});

describe('deleteAccount', () => {
  it('leaves no local key or file', async () => {
    const phone = await launchSignedInPhone();
    await phone.recordSession({ mediaKind: 'video' });
    await phone.app.actions.deleteAccount();
    expect(listLocalData(phone)).toEqual([]);
  });

  it('stores nothing from a response that arrives afterwards', async () => {
    const phone = await launchSignedInPhone();
    phone.services.api.analyseSession.holdResponses();
    await phone.recordSession();
    await phone.app.actions.deleteAccount();
    phone.services.api.analyseSession.restore();
    await flushPromises();
    expect(listLocalData(phone)).toEqual([]);
  });

  it('keeps the account when the server is unreachable', async () => {
    const phone = await launchSignedInPhone();
    await phone.setOnline(false);
    expect(await phone.app.actions.deleteAccount()).toEqual({
      status: 'unreachable',
    });
    expect(phone.getState().user.id).toBe(DEFAULT_UID);
  });

  it('succeeds on a retry after the first response was lost', async () => {
    const phone = await launchSignedInPhone();
    phone.services.api.deleteAccount.dropResponses();
    await phone.app.actions.deleteAccount();
    expect(await phone.app.actions.deleteAccount()).toEqual({
      status: 'deleted',
    });
  });

  it('removes the local data of a second phone at its next sync', async () => {
    const phone = await launchSignedInPhone();
    const secondPhone = await launchSecondPhone(phone);
    await secondPhone.recordSession();
    await phone.app.actions.deleteAccount();
    await secondPhone.actions.syncNow();
    await flushPromises();
    expect(listLocalData(secondPhone)).toEqual([]);
  });
});

describe('when the credential is revoked', () => {
  it('signs out', async () => {
    const phone = await launchSignedInPhone();
    phone.services.auth.setUid(null);
    await flushPromises();
    expect(phone.app.store.getState()).toEqual({ status: 'signed_out' });
  });

  it('keeps a consent withdrawal that is not sent', async () => {
    const phone = await launchSignedInPhone();
    await phone.setOnline(false);
    await phone.actions.updateProfile({ aiConsentAt: null });
    phone.services.auth.setUid(null);
    await flushPromises();
    await phone.setOnline(true);
    await phone.signIn();
    expect(phone.getState().user.aiConsentAt).toBeNull();
  });

  it('keeps a recording that is not uploaded', async () => {
    const phone = await launchSignedInPhone();
    await phone.setOnline(false);
    const sessionId = await phone.recordSession();
    phone.services.auth.setUid(null);
    await flushPromises();
    await phone.setOnline(true);
    await phone.signIn();
    expect(phone.getSession(sessionId).status).toBe('scored');
  });
});

describe('when storage fails during signOut', () => {
  async function signOutWithFullDisk() {
    const { app, services } = await launchSignedInPhone();
    await services.reminders.replaceSchedule([{ id: 'reminder' }]);
    services.keyValueStorage.setWriteError(new Error('Disk full'));
    await expect(app.actions.signOut()).rejects.toThrow('Disk full');
    return services;
  }

  it('removes the credential', async () => {
    const { auth } = await signOutWithFullDisk();
    expect(auth.getUid()).toBeNull();
  });

  it('cancels the reminders', async () => {
    const { reminders } = await signOutWithFullDisk();
    expect(reminders.getSchedule()).toEqual([]);
  });
});

describe('when deleteAccount responds after another account signed in', () => {
  async function switchAccountDuringDeletion() {
    const phone = await launchSignedInPhone();
    phone.services.api.deleteAccount.holdResponses();
    const deletion = phone.app.actions.deleteAccount();
    await phone.app.actions.signOut();
    await phone.signIn('other@example.com');
    phone.services.api.deleteAccount.restore();
    await deletion;
    return phone;
  }

  it('keeps the other account open', async () => {
    const phone = await switchAccountDuringDeletion();
    expect(phone.getState().user.email).toBe('other@example.com');
  });

  it('removes the local data of the deleted account', async () => {
    const phone = await switchAccountDuringDeletion();
    expect(
      listLocalData(phone).filter(key => key.split('/').includes(DEFAULT_UID)),
    ).toEqual([]);
  });
});
