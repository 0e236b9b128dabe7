import { screen } from '@testing-library/react-native';

import { createSeedAccount } from 'dev/seed/createSeedAccount';
import { createSpunDraw } from 'dev/seed/sessions';
import {
  actAndSettle,
  pressControl,
  recordForSeconds,
} from 'dev/testing/record/renderRecord';
import { renderApp } from 'dev/testing/renderApp';

async function openRecordFromHome() {
  const app = await renderApp({
    account: createSeedAccount({ draws: [createSpunDraw()] }),
  });
  await pressControl('Open my challenge');
  await pressControl('Record my answer');
  return app;
}

it('acceptance check 4: stopping at 12 s shows "Too short to score" and saves no session', async () => {
  const { services, relaunchApp } = await openRecordFromHome();

  await recordForSeconds(services, 12);
  await pressControl('Stop recording');

  expect(screen.getByText('Too short to score')).toBeOnTheScreen();
  expect(services.fileSystem.files.size).toBe(0);
  expect(services.api.analyseSession.requests).toEqual([]);
  await relaunchApp();
  expect(
    screen.getByRole('button', { name: 'Open my challenge' }),
  ).toBeOnTheScreen();
});

it('acceptance check 5: the recording stops at 180 s and analysis begins', async () => {
  const { services } = await openRecordFromHome();
  services.api.analyseSession.hold();
  await recordForSeconds(services, 179);
  expect(screen.getByRole('timer')).toHaveTextContent('2:59 of 1:30');

  await actAndSettle(() => services.recorder.advanceBy(5));

  expect(services.recorder.isRecording()).toBe(false);
  expect(screen.getByText('Analysing…')).toBeOnTheScreen();
  expect(services.api.analyseSession.requests).toMatchObject([
    { session: { durationSec: 180 } },
  ]);
});

it('scores an interrupted recording from Home after a relaunch', async () => {
  const { services, relaunchApp } = await openRecordFromHome();
  services.api.analyseSession.hold();
  await recordForSeconds(services, 47);
  await actAndSettle(services.recorder.interrupt);
  await relaunchApp();

  await pressControl('Score it or retake');
  await pressControl('Score this recording');

  expect(screen.getByText('Analysing…')).toBeOnTheScreen();
});

it('opens an interrupted retake from Home after the replaced session is scored', async () => {
  const { services, relaunchApp } = await openRecordFromHome();
  await actAndSettle(() => services.connectivity.setOnline(false));
  await recordForSeconds(services, 60);
  await pressControl('Stop recording');
  await pressControl('Retake');
  await recordForSeconds(services, 47);
  await actAndSettle(services.recorder.interrupt);
  await actAndSettle(() => services.connectivity.setOnline(true));
  await relaunchApp();

  await pressControl('Score it or retake');

  expect(screen.getByText('Recording interrupted')).toBeOnTheScreen();
});
