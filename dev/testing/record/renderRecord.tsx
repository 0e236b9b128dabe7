import { createNavigationContainerRef } from '@react-navigation/native';
import { act, screen, userEvent } from '@testing-library/react-native';

import { DEFAULT_DATE } from 'dev/fakes/createFakeClock';
import {
  createFakeServices,
  type FakeServices,
} from 'dev/fakes/createFakeServices';
import { signInToAccount } from 'dev/fakes/signInToAccount';
import {
  createSeedAccount,
  type SeedAccountOptions,
} from 'dev/seed/createSeedAccount';
import { createSpunDraw, DEFAULT_CHALLENGE_ID } from 'dev/seed/sessions';
import type { RecordParams, StackParamList } from 'navigation/routes';
import { createAppStore } from 'store/createAppStore';

import { getSignedInAccount } from '../accountSteps';
import { renderComponent } from '../renderComponent';
import { RecordTestApp } from './RecordTestApp';

const COUNTDOWN_MS = 3000;

interface RenderRecordOptions {
  /** By default a free account that has given consent and has spun today. */
  seed?: SeedAccountOptions;
  params?: Partial<RecordParams>;
  /** Runs before launch. */
  configure?: (services: FakeServices) => void;
}

/** Runs `action` inside `act`, advances the timers and waits for the resulting promises. */
export async function actAndSettle(
  action: () => void,
  durationMs = 0,
): Promise<void> {
  await act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(durationMs);
  });
}

export function advanceTimers(durationMs: number): Promise<void> {
  return actAndSettle(() => {}, durationMs);
}

export async function pressControl(
  name: string,
  role = 'button',
): Promise<void> {
  await userEvent.press(screen.getByRole(role, { name }));
  await advanceTimers(0);
}

/** Starts a recording and leaves it running at `durationSec`. */
export async function recordForSeconds(
  { recorder }: FakeServices,
  durationSec: number,
): Promise<void> {
  await pressControl('Start recording');
  await advanceTimers(COUNTDOWN_MS);
  await actAndSettle(() => recorder.advanceBy(durationSec));
}

/** Launches from what `services` has stored, and requests Record. */
export async function launchRecord(
  services: FakeServices,
  params?: Partial<RecordParams>,
) {
  const appStore = createAppStore(services);
  await appStore.actions.loadAccount();
  const account = getSignedInAccount(appStore);
  const navigation = createNavigationContainerRef<StackParamList>();
  renderComponent(
    <RecordTestApp
      services={services}
      account={account}
      params={{
        date: DEFAULT_DATE,
        challengeId: DEFAULT_CHALLENGE_ID,
        ...params,
      }}
      navigationRef={navigation}
    />,
  );
  await actAndSettle(appStore.actions.startBackgroundWork);
  await pressControl('Open Record');

  return {
    services,
    navigation,
    getAccountState: account.store.getState,
    getSessions: () => Object.values(account.store.getState().sessions),
    getRouteNames: () =>
      navigation.getRootState()?.routes.map(({ name }) => name),
  };
}

export async function renderRecord({
  seed,
  params,
  configure,
}: RenderRecordOptions = {}) {
  jest.useFakeTimers();
  const services = createFakeServices();
  await signInToAccount(
    services,
    createSeedAccount({ draws: [createSpunDraw()], ...seed }),
  );
  configure?.(services);
  return launchRecord(services, params);
}
