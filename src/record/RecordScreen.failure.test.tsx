import { screen } from '@testing-library/react-native';

import { createDeferred } from 'dev/fakes/createDeferred';
import {
  actAndSettle,
  advanceTimers,
  launchRecord,
  pressControl,
  recordForSeconds,
  renderRecord,
} from 'dev/testing/record/renderRecord';

const ERROR = new Error('Native failure');

function renderWithCameraError() {
  return renderRecord({
    configure: ({ recorder }) => recorder.setCameraError(ERROR),
  });
}

async function renderFailedSave() {
  const app = await renderRecord();
  await recordForSeconds(app.services, 94);
  app.services.keyValueStorage.setWriteError(ERROR);
  await pressControl('Stop recording');
  app.services.keyValueStorage.setWriteError(null);
  return app;
}

it('shows a camera error', async () => {
  await renderWithCameraError();

  expect(screen.getByText("We couldn't record")).toBeOnTheScreen();
});

it('opens the camera again after a camera error', async () => {
  const { services } = await renderWithCameraError();

  services.recorder.setCameraError(null);
  await pressControl('Try again');

  expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled();
});

it('offers audio only after a camera error', async () => {
  await renderWithCameraError();

  await pressControl('Use audio only');

  expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled();
});

async function renderFailedStart() {
  const app = await renderRecord({
    configure: ({ recorder }) => recorder.setStartError(ERROR),
  });
  await pressControl('Start recording');
  await advanceTimers(3000);
  return app;
}

it('shows an error when the recorder does not start', async () => {
  await renderFailedStart();

  expect(screen.getByText("We couldn't record")).toBeOnTheScreen();
});

it('keeps no draft when the recorder does not start', async () => {
  const { getAccountState } = await renderFailedStart();

  expect(getAccountState().draft).toBeNull();
});

it('shows a failure during the recording', async () => {
  const { services } = await renderRecord();
  await recordForSeconds(services, 30);

  await actAndSettle(() => services.recorder.fail(ERROR));

  expect(screen.getByText("We couldn't record")).toBeOnTheScreen();
});

it('reports a failure during the recording', async () => {
  const { services } = await renderRecord();
  await recordForSeconds(services, 30);

  await actAndSettle(() => services.recorder.fail(ERROR));

  expect(services.crashReporter.errors).toEqual([ERROR]);
});

it('stops a recorder that starts after Stop was pressed', async () => {
  const { services } = await renderRecord();
  const startup = createDeferred();
  const { start } = services.recorder;
  services.recorder.start = options =>
    startup.promise.then(() => start(options));
  await pressControl('Start recording');
  await advanceTimers(3000);

  await pressControl('Stop recording');
  await actAndSettle(startup.resolve);

  expect(services.recorder.isRecording()).toBe(false);
  expect(screen.getByText('Too short to score')).toBeOnTheScreen();
});

it('shows a failed save', async () => {
  await renderFailedSave();

  expect(screen.getByText("We couldn't finish saving")).toBeOnTheScreen();
});

it('saves one session when a failed save is retried', async () => {
  const { getRouteNames, getSessions } = await renderFailedSave();

  await pressControl('Try again');

  expect(getSessions()).toMatchObject([{ durationSec: 94, status: 'scored' }]);
  expect(getRouteNames()).toEqual(['Tabs', 'Feedback']);
});

it('offers the recording of a failed save after a relaunch', async () => {
  const { services } = await renderFailedSave();
  screen.unmount();

  await launchRecord(services);

  expect(screen.getByText('Video · 1:34 · Today')).toBeOnTheScreen();
});
