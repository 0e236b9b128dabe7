import { startVideoCapture } from './startVideoCapture';

jest.useFakeTimers();

async function startCapture() {
  const recorder = {
    recordedDuration: 0,
    startRecording: jest.fn().mockResolvedValue(undefined),
    stopRecording: jest.fn().mockResolvedValue(undefined),
  };
  const output = { createRecorder: jest.fn().mockResolvedValue(recorder) };
  const onProgress = jest.fn();
  const capture = await startVideoCapture(output, {
    absolutePath: '/documents/video.mov',
    maxDurationSec: 180,
    onProgress,
  });
  const [onFinished, emitError] = recorder.startRecording.mock.lastCall;
  const emitFinished = reason => onFinished('/documents/video.mov', reason);
  return { capture, output, recorder, onProgress, emitFinished, emitError };
}

beforeEach(() => jest.clearAllTimers());

it('creates a recorder with the path and the duration limit', async () => {
  const { output } = await startCapture();

  expect(output.createRecorder).toHaveBeenCalledWith({
    filePath: '/documents/video.mov',
    maxDuration: 180,
  });
});

it('reports the recorded duration every 100 ms', async () => {
  const { recorder, onProgress } = await startCapture();
  recorder.recordedDuration = 4.2;

  jest.advanceTimersByTime(300);

  expect(onProgress).toHaveBeenCalledTimes(3);
  expect(onProgress).toHaveBeenLastCalledWith({ elapsedSec: 4.2, level: 0 });
});

it.each([0, NaN])(
  'ignores a recorded duration of %d',
  async recordedDuration => {
    const { recorder, onProgress } = await startCapture();
    recorder.recordedDuration = recordedDuration;

    jest.advanceTimersByTime(100);

    expect(onProgress).not.toHaveBeenCalled();
  },
);

it('waits for the finished callback however late it is', async () => {
  const { capture, emitFinished } = await startCapture();
  const onEnd = jest.fn();
  void capture.endReason.then(onEnd);

  capture.stop('stopped');
  await jest.advanceTimersByTimeAsync(10_000);
  expect(onEnd).not.toHaveBeenCalled();

  emitFinished('stopped');
  expect(await capture.endReason).toBe('stopped');
});

it('ends as max_duration at the duration limit', async () => {
  const { capture, emitFinished } = await startCapture();

  emitFinished('max-duration-reached');

  expect(await capture.endReason).toBe('max_duration');
});

it('ends as interrupted when the recorder stops without a request', async () => {
  const { capture, emitFinished } = await startCapture();

  emitFinished('stopped');

  expect(await capture.endReason).toBe('interrupted');
});

it('rejects with the error of the recorder', async () => {
  const { capture, emitError } = await startCapture();

  emitError(new Error('ERROR_INSUFFICIENT_STORAGE'));

  await expect(capture.endReason).rejects.toThrow('ERROR_INSUFFICIENT_STORAGE');
});

it('stops the recorder once for repeated requests', async () => {
  const { capture, recorder } = await startCapture();

  capture.stop('stopped');
  capture.stop('interrupted');

  expect(recorder.stopRecording).toHaveBeenCalledTimes(1);
});

it('ignores a stop request after the end', async () => {
  const { capture, recorder, emitFinished } = await startCapture();
  emitFinished('max-duration-reached');
  await capture.endReason;

  capture.stop('stopped');

  expect(recorder.stopRecording).not.toHaveBeenCalled();
});

it('keeps the result when a stop request races with the duration limit', async () => {
  const { capture, recorder, emitFinished } = await startCapture();
  recorder.stopRecording.mockRejectedValue(
    new Error('Not currently recording!'),
  );

  capture.stop('stopped');
  emitFinished('max-duration-reached');

  expect(await capture.endReason).toBe('max_duration');
});

it('stops polling when it ends', async () => {
  const { capture, emitFinished } = await startCapture();

  emitFinished('stopped');
  await capture.endReason;

  expect(jest.getTimerCount()).toBe(0);
});
