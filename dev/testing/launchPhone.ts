import {
  createFakeServices,
  type FakeServices,
} from 'dev/fakes/createFakeServices';
import { SIGN_IN_CODE } from 'dev/fakes/server/createSignInHandlers';
import { signInToAccount } from 'dev/fakes/signInToAccount';
import { createSeedAccount, DEFAULT_EMAIL } from 'dev/seed/createSeedAccount';
import type { MediaKind } from 'domain/media';
import { createAppStore } from 'store/createAppStore';
import { selectWheelSegments } from 'store/selectors';

import { getSignedInAccount } from './accountSteps';

interface RecordingOptions {
  mediaKind?: MediaKind;
  replacedSessionId?: string | null;
  durationSec?: number | null;
}

const DEFAULT_DURATION_SEC = 90;

/** Runs the work that waits for no timer. The store's tests use Jest's fake timers. */
export function flushPromises(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}

/** Starts the store without a UI, from whatever `services` has stored. */
export async function launchPhone(
  services: FakeServices = createFakeServices(),
) {
  const app = createAppStore(services);
  await app.actions.loadAccount();
  const stopBackgroundWork = app.actions.startBackgroundWork();
  await flushPromises();

  const getAccount = () => getSignedInAccount(app);

  async function spinWheel() {
    const { store, actions } = getAccount();
    const draw = await actions.spinWheel(
      selectWheelSegments(store.getState(), false),
    );
    await flushPromises();
    return draw;
  }

  async function startRecording({
    mediaKind = 'audio',
    replacedSessionId = null,
    durationSec = DEFAULT_DURATION_SEC,
  }: RecordingOptions = {}) {
    const { date, challengeId } = await spinWheel();
    const draft = await getAccount().actions.createDraft({
      date,
      challengeId,
      mediaKind,
      replacedSessionId,
    });
    services.fileSystem.files.set(draft.file.path, { durationSec });
    return draft;
  }

  return {
    app,
    services,
    stopBackgroundWork,
    spinWheel,
    startRecording,
    getState: () => getAccount().store.getState(),
    getSession: (sessionId: string) =>
      getAccount().store.getState().sessions[sessionId],
    get actions() {
      return getAccount().actions;
    },
    /** Spins, records and saves. Resolves to the session id. */
    async recordSession(options?: RecordingOptions) {
      const draft = await startRecording(options);
      await getAccount().actions.saveRecording(draft, DEFAULT_DURATION_SEC);
      await flushPromises();
      return draft.sessionId;
    },
    async setOnline(isOnline: boolean) {
      services.connectivity.setOnline(isOnline);
      await flushPromises();
    },
    /** Sets the clock and brings the app to the foreground. */
    async setTime(isoTime: string) {
      services.clock.setNow(Date.parse(isoTime));
      services.device.setForeground(true);
      await flushPromises();
    },
    async signIn(email = DEFAULT_EMAIL) {
      await app.actions.requestCode(email);
      const result = await app.actions.signIn(email, SIGN_IN_CODE);
      await flushPromises();
      return result;
    },
  };
}

export type Phone = Awaited<ReturnType<typeof launchPhone>>;

export async function launchSignedInPhone(
  account = createSeedAccount(),
): Promise<Phone> {
  const services = createFakeServices();
  await signInToAccount(services, account);
  return launchPhone(services);
}

/** Signs in to the account of `phone` on a phone with empty storage. */
export async function launchSecondPhone(phone: Phone): Promise<Phone> {
  const secondPhone = await launchPhone(createFakeServices(phone.services));
  await secondPhone.signIn(phone.getState().user.email);
  return secondPhone;
}

/** Returns the services of a new process, with only what `services` has persisted at this moment. */
export function copyPersistedServices(services: FakeServices): FakeServices {
  const newServices = createFakeServices(services);
  services.keyValueStorage.entries.forEach((value, key) =>
    newServices.keyValueStorage.entries.set(key, value),
  );
  services.fileSystem.files.forEach((file, path) =>
    newServices.fileSystem.files.set(path, file),
  );
  newServices.auth.setUid(services.auth.getUid());
  newServices.connectivity.setOnline(services.connectivity.isOnline());
  return newServices;
}

/** Simulates a killed process. */
export function relaunchPhone({
  services,
  stopBackgroundWork,
}: Phone): Promise<Phone> {
  const newServices = copyPersistedServices(services);
  stopBackgroundWork();
  return launchPhone(newServices);
}
