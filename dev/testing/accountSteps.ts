import type { MediaKind } from 'domain/media';
import type { AppServices } from 'services/AppServices';
import type { Account } from 'store/Account';
import type { Draft } from 'store/AccountState';
import type { AppStore } from 'store/AppStore';
import { createAppStore } from 'store/createAppStore';
import { selectWheelSegments } from 'store/selectors';

export interface RunningAccount extends Account {
  stopBackgroundWork(): void;
}

export function getSignedInAccount({ store }: AppStore): Account {
  const state = store.getState();
  if (state.status !== 'signed_in') {
    throw new Error(`status must be signed_in, got ${state.status}`);
  }
  return state.account;
}

/** Opens the account that `services` has stored and starts its background work, without a UI. */
export async function launchAccount(
  services: AppServices,
): Promise<RunningAccount> {
  const appStore = createAppStore(services);
  await appStore.actions.loadAccount();
  return {
    ...getSignedInAccount(appStore),
    stopBackgroundWork: appStore.actions.startBackgroundWork(),
  };
}

/** Spins the wheel and creates the draft of an answer to its challenge. */
export async function createTodayDraft(
  { store, actions }: Account,
  mediaKind: MediaKind,
): Promise<Draft> {
  const { date, challengeId } = await actions.spinWheel(
    selectWheelSegments(store.getState(), false),
  );
  return actions.createDraft({
    date,
    challengeId,
    mediaKind,
    replacedSessionId: null,
  });
}
