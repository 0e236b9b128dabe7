import { screen } from '@testing-library/react-native';

import {
  actAndSettle,
  pressControl,
  recordForSeconds,
  renderRecord,
} from 'dev/testing/record/renderRecord';

async function renderRecordingAt(elapsedSec) {
  const app = await renderRecord();
  await recordForSeconds(app.services, elapsedSec);
  return app;
}

it('closes without a question before a recording', async () => {
  const { getRouteNames } = await renderRecord();

  await pressControl('Close');

  expect(getRouteNames()).toEqual(['Tabs']);
});

it('asks before the system back action leaves a recording', async () => {
  const { navigation, getRouteNames } = await renderRecordingAt(30);

  await actAndSettle(navigation.goBack);

  expect(screen.getByText('Discard this recording?')).toBeOnTheScreen();
  expect(getRouteNames()).toEqual(['Tabs', 'Record']);
});

it('continues the recording when leaving is cancelled', async () => {
  const { services } = await renderRecordingAt(30);

  await pressControl('Close');
  await pressControl('Keep recording');

  expect(screen.queryByText('Discard this recording?')).not.toBeOnTheScreen();
  expect(services.recorder.isRecording()).toBe(true);
});

it('stops and removes the recording when leaving is confirmed', async () => {
  const { services, getAccountState, getRouteNames } =
    await renderRecordingAt(30);

  await pressControl('Close');
  await pressControl('Discard and leave');

  expect(getRouteNames()).toEqual(['Tabs']);
  expect(services.recorder.isRecording()).toBe(false);
  expect(getAccountState().draft).toBeNull();
  expect(services.fileSystem.files.size).toBe(0);
});

it('saves a recording that reaches 180 s while the question is open', async () => {
  const { services, getRouteNames } = await renderRecordingAt(175);
  await pressControl('Close');

  await actAndSettle(() => services.recorder.advanceBy(5));

  expect(getRouteNames()).toEqual(['Tabs', 'Feedback']);
});

it('does not repeat an unanswered question in the next recording', async () => {
  const { services } = await renderRecordingAt(30);
  await pressControl('Close');
  await actAndSettle(services.recorder.interrupt);
  await pressControl('Retake');

  await recordForSeconds(services, 5);

  expect(screen.queryByText('Discard this recording?')).not.toBeOnTheScreen();
});

it('retakes without a question before 20 s', async () => {
  const { services } = await renderRecordingAt(8);

  await pressControl('Retake');

  expect(services.recorder.isRecording()).toBe(false);
  expect(screen.getByRole('timer')).toHaveTextContent('0:00 of 1:30');
});

it('saves only the second recording after a confirmed retake', async () => {
  const { services, getSessions } = await renderRecordingAt(30);

  await pressControl('Retake');
  await pressControl('Discard and retake');
  await recordForSeconds(services, 65);
  await pressControl('Stop recording');

  expect(getSessions()).toMatchObject([{ durationSec: 65 }]);
});
