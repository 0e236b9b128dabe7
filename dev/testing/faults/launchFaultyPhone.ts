import type { FakeServices } from 'dev/fakes/createFakeServices';
import { type MediaKind, MIN_RECORDING_SEC } from 'domain/media';
import type { AppServices } from 'services/AppServices';
import type { Draft } from 'store/AccountState';

import {
  createTodayDraft,
  launchAccount,
  type RunningAccount,
} from '../accountSteps';
import { copyPersistedServices } from '../launchPhone';
import {
  createFaultyNetwork,
  type NetworkOptions,
} from './createFaultyNetwork';

interface AppProcess {
  services: FakeServices;
  account: Promise<RunningAccount>;
}

/** Runs the production store in a process that faults can restart. Its methods are a user's actions. */
export function launchFaultyPhone(
  initialServices: FakeServices,
  options: NetworkOptions,
) {
  const { drawFault } = options;
  const { crashReporter } = initialServices;
  let currentProcess = startProcess(initialServices);

  function restartApp(): void {
    const { services, account } = currentProcess;
    void account.then(({ stopBackgroundWork }) => stopBackgroundWork());
    currentProcess = startProcess(copyPersistedServices(services));
    void currentProcess.account.then(saveRecoveredDraft);
  }

  async function saveRecoveredDraft({ store, actions }: RunningAccount) {
    const { draft } = store.getState();
    if (draft?.durationSec) {
      await actions.saveRecording(draft, draft.durationSec);
    }
  }

  function startProcess(services: FakeServices): AppProcess {
    const { connectivity, keyValueStorage, mediaTools } = services;
    const isKilled = () => currentProcess.services !== services;
    const goOffline = () => connectivity.setOnline(false);
    const faultyServices: AppServices = {
      ...services,
      ...createFaultyNetwork(options, { isKilled, restartApp, goOffline }),
      crashReporter,
      keyValueStorage: {
        ...keyValueStorage,
        setMany(entries) {
          if (!isKilled() && drawFault('storageWrite', ['app_restarted'])) {
            restartApp();
          }
          return keyValueStorage.setMany(entries);
        },
      },
      mediaTools: {
        ...mediaTools,
        extractAudio: video =>
          drawFault('extraction', ['failed'])
            ? Promise.reject(new Error('Simulated extraction failure'))
            : mediaTools.extractAudio(video),
      },
    };
    return { services, account: launchAccount(faultyServices) };
  }

  async function recordSession(mediaKind: MediaKind): Promise<Draft> {
    const { services } = currentProcess;
    const account = await currentProcess.account;
    const draft = await createTodayDraft(account, mediaKind);
    if (currentProcess.services !== services) {
      // The app restarted before the recording began.
      return recordSession(mediaKind);
    }
    const durationSec = MIN_RECORDING_SEC;
    services.fileSystem.files.set(draft.file.path, { durationSec });
    await account.actions.saveRecording(draft, durationSec);
    return draft;
  }

  return {
    crashReporter,
    recordSession,
    getAccount: () => currentProcess.account,
    reconnectPhone() {
      const { connectivity } = currentProcess.services;
      if (!connectivity.isOnline() && !drawFault('reconnection', ['failed'])) {
        connectivity.setOnline(true);
      }
    },
    /** `scoring_failed` is the one temporary failure that the queue does not retry by itself. */
    async retryFailedScoring() {
      const { store, actions } = await currentProcess.account;
      for (const session of Object.values(store.getState().sessions)) {
        if (session.failureReason === 'scoring_failed') {
          await actions.retrySession(session.id);
        }
      }
    },
  };
}

export type FaultyPhone = ReturnType<typeof launchFaultyPhone>;
