import { screen } from '@testing-library/react-native';

import {
  advanceTimers,
  pressControl,
  recordForSeconds,
  renderRecord,
} from 'dev/testing/record/renderRecord';

it('shows the prompt', async () => {
  await renderRecord();

  expect(screen.getByText(/Tell me about a mistake/)).toBeOnTheScreen();
});

it('shows the target before the recording', async () => {
  await renderRecord();

  expect(screen.getByRole('timer')).toHaveTextContent('0:00 of 1:30');
});

it('mounts the camera when it is ready', async () => {
  const { services } = await renderRecord();

  expect(services.recorder.isCameraMounted()).toBe(true);
});

it.each([
  ['3', 0],
  ['1', 2000],
])(
  'shows %s after %i ms of the countdown',
  async (expectedDigit, elapsedMs) => {
    await renderRecord();

    await pressControl('Start recording');
    await advanceTimers(elapsedMs);

    expect(screen.getByText(expectedDigit)).toBeOnTheScreen();
  },
);

it('starts the recorder after a 3 s countdown', async () => {
  const { services } = await renderRecord();

  await pressControl('Start recording');

  await advanceTimers(2000);
  expect(services.recorder.isRecording()).toBe(false);

  await advanceTimers(1000);
  expect(services.recorder.isRecording()).toBe(true);
});

it('records nothing when the countdown is cancelled', async () => {
  const { services } = await renderRecord();

  await pressControl('Start recording');
  await pressControl('Cancel countdown');
  await advanceTimers(5000);

  expect(services.recorder.isRecording()).toBe(false);
  expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled();
});

it('shows the elapsed time against the target', async () => {
  const { services } = await renderRecord();

  await recordForSeconds(services, 42.7);

  expect(screen.getByRole('timer')).toHaveTextContent('0:42 of 1:30');
});

it.each([
  [5, 'Name the mistake in one sentence.'],
  [72, 'Good length. Start your close.'],
  [95, 'Target reached. Finish when you like.'],
  [171, 'Time to wrap up. Stopping in 9 s.'],
])('advises at %d s: %s', async (elapsedSec, expectedCue) => {
  const { services } = await renderRecord();

  await recordForSeconds(services, elapsedSec);

  expect(screen.getByText(expectedCue)).toBeOnTheScreen();
});

it('saves a stopped recording', async () => {
  const { services, getSessions } = await renderRecord();

  await recordForSeconds(services, 94);
  await pressControl('Stop recording');

  expect(getSessions()).toMatchObject([
    { date: '2027-01-14', mediaKind: 'video', durationSec: 94 },
  ]);
});

it("replaces itself with the saved session's Feedback", async () => {
  const { services, navigation, getRouteNames, getSessions } =
    await renderRecord();

  await recordForSeconds(services, 94);
  await pressControl('Stop recording');

  expect(getRouteNames()).toEqual(['Tabs', 'Feedback']);
  expect(navigation.getCurrentRoute().params).toEqual({
    sessionId: getSessions()[0].id,
  });
});

it("dates a recording that ends after midnight with its draw's date", async () => {
  const { services, getSessions } = await renderRecord();

  await recordForSeconds(services, 94);
  services.clock.setNow(Date.parse('2027-01-15T00:02:00Z'));
  await pressControl('Stop recording');

  expect(getSessions()).toMatchObject([{ date: '2027-01-14' }]);
});

it('unmounts the camera in audio-only mode', async () => {
  const { services } = await renderRecord();

  await pressControl('Audio only', 'switch');
  await recordForSeconds(services, 30);

  expect(services.recorder.isCameraMounted()).toBe(false);
});

it('saves an audio session in audio-only mode', async () => {
  const { services, getSessions } = await renderRecord();

  await pressControl('Audio only', 'switch');
  await recordForSeconds(services, 30);

  await pressControl('Stop recording');
  expect(getSessions()).toMatchObject([{ mediaKind: 'audio' }]);
});

it('locks the mode during a recording', async () => {
  const { services } = await renderRecord();

  await pressControl('Audio only', 'switch');
  await recordForSeconds(services, 5);

  expect(screen.getByRole('switch', { name: 'Audio only' })).toBeDisabled();
});

it('offers a retake after a short recording', async () => {
  const { services } = await renderRecord();
  await recordForSeconds(services, 12);
  await pressControl('Stop recording');

  await pressControl('Retake');

  expect(screen.getByRole('timer')).toHaveTextContent('0:00 of 1:30');
  expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled();
});

it('keeps the screen awake only until the recording ends', async () => {
  const { services } = await renderRecord();

  await recordForSeconds(services, 30);
  expect(services.device.isKeptAwake()).toBe(true);

  await pressControl('Stop recording');
  expect(services.device.isKeptAwake()).toBe(false);
});

it('asks for an update when the challenge is not in the catalogue', async () => {
  await renderRecord({ params: { challengeId: 'from-a-newer-version' } });

  expect(screen.getByText('Update Spoke to continue')).toBeOnTheScreen();
});
