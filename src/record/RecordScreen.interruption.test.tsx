import { screen } from '@testing-library/react-native';

import {
  actAndSettle,
  advanceTimers,
  launchRecord,
  pressControl,
  recordForSeconds,
  renderRecord,
} from 'dev/testing/record/renderRecord';

async function renderInterruptedAt(durationSec) {
  const app = await renderRecord();
  await recordForSeconds(app.services, durationSec);
  await actAndSettle(app.services.recorder.interrupt);
  return app;
}

it.each([
  ['a call', ({ recorder }) => recorder.interrupt()],
  ['backgrounding', ({ device }) => device.setForeground(false)],
])(
  'keeps a draft, and saves no session, after %s',
  async (_cause, interrupt) => {
    const { services, getAccountState, getSessions } = await renderRecord();
    await recordForSeconds(services, 47);

    await actAndSettle(() => interrupt(services));

    expect(screen.getByText('Recording interrupted')).toBeOnTheScreen();
    expect(getAccountState().draft).toMatchObject({ durationSec: 47 });
    expect(getSessions()).toEqual([]);
  },
);

it('scores an interrupted recording on request', async () => {
  const { getRouteNames, getSessions } = await renderInterruptedAt(20);

  await pressControl('Score this recording');

  expect(getSessions()).toMatchObject([{ durationSec: 20, status: 'scored' }]);
  expect(getRouteNames()).toEqual(['Tabs', 'Feedback']);
});

it('removes an interrupted recording for a retake', async () => {
  const { services } = await renderInterruptedAt(47);

  await pressControl('Retake');

  expect(services.fileSystem.files.size).toBe(0);
  expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled();
});

it('offers only a retake after an interruption before 20 s', async () => {
  await renderInterruptedAt(19);

  expect(screen.getByText(/It stopped at 0:19/)).toBeOnTheScreen();
  expect(screen.queryByText('Score this recording')).not.toBeOnTheScreen();
});

it('offers a kept draft after a relaunch', async () => {
  const { services } = await renderInterruptedAt(47);
  screen.unmount();

  const { getSessions } = await launchRecord(services);
  await pressControl('Score this recording');

  expect(getSessions()).toMatchObject([{ durationSec: 47, status: 'scored' }]);
});

describe("yesterday's draft", () => {
  async function launchOnNextDay() {
    const { services } = await renderInterruptedAt(47);
    screen.unmount();
    services.clock.setNow(Date.parse('2027-01-15T09:00:00Z'));
    return launchRecord(services, {
      date: '2027-01-15',
      challengeId: 'pitching-presence-5-b',
    });
  }

  it("is offered before today's challenge", async () => {
    await launchOnNextDay();

    expect(screen.getByText('Video · 0:47 · Yesterday')).toBeOnTheScreen();
  });

  it('is saved with its own date and challenge', async () => {
    const { getSessions } = await launchOnNextDay();

    await pressControl('Score this recording');

    expect(getSessions()).toMatchObject([
      { date: '2027-01-14', challengeId: 'interview-presence-3-a' },
    ]);
  });
});

it('keeps a draft when the screen is unmounted during a recording', async () => {
  const { services, getAccountState } = await renderRecord();
  await recordForSeconds(services, 47);

  screen.unmount();
  await advanceTimers(0);

  expect(services.recorder.isRecording()).toBe(false);
  expect(getAccountState().draft).toMatchObject({ durationSec: 47 });
});

it('cancels the countdown on backgrounding', async () => {
  const { services } = await renderRecord();
  await pressControl('Start recording');

  await actAndSettle(() => services.device.setForeground(false), 5000);

  expect(services.recorder.isRecording()).toBe(false);
});

it('releases the camera while the app is in the background', async () => {
  const { services } = await renderRecord();

  await actAndSettle(() => services.device.setForeground(false));

  expect(services.recorder.isCameraMounted()).toBe(false);
});

it('mounts the camera again in the foreground', async () => {
  const { services } = await renderRecord();

  await actAndSettle(() => services.device.setForeground(false));

  await actAndSettle(() => services.device.setForeground(true));
  expect(services.recorder.isCameraMounted()).toBe(true);
});
