import { createSound } from 'react-native-nitro-sound';

import { createDeferred } from 'dev/fakes/createDeferred';

import { startAudioCapture } from './startAudioCapture';

jest.mock('react-native-nitro-sound', () => ({ createSound: jest.fn() }));
jest.useFakeTimers();

const sound = {
  setSubscriptionDuration: jest.fn(),
  addRecordBackListener: jest.fn(),
  removeRecordBackListener: jest.fn(),
  startRecorder: jest.fn(),
  stopRecorder: jest.fn(),
};
const options = {
  absolutePath: '/documents/audio.m4a',
  maxDurationSec: 180,
  onProgress: jest.fn(),
};

function emitRecordBack(event) {
  const [listener] = sound.addRecordBackListener.mock.lastCall;
  listener(event);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.clearAllTimers();
  createSound.mockReturnValue(sound);
});

it('records the mono 64 kbit/s preset to the path, with metering', async () => {
  await startAudioCapture(options);

  expect(sound.startRecorder).toHaveBeenCalledWith(
    '/documents/audio.m4a',
    { AudioQuality: 'low' },
    true,
  );
});

it('requests progress every 0.1 s', async () => {
  await startAudioCapture(options);

  expect(sound.setSubscriptionDuration).toHaveBeenCalledWith(0.1);
});

it('converts the position from milliseconds to seconds', async () => {
  await startAudioCapture(options);

  emitRecordBack({ currentPosition: 12_500 });

  expect(options.onProgress).toHaveBeenCalledWith({
    elapsedSec: 12.5,
    level: 0,
  });
});

it.each([
  [-160, 0],
  [-50, 0],
  [-25, 0.5],
  [0, 1],
  [3, 1],
])(
  'converts %d dBFS to a level of %d',
  async (currentMetering, expectedLevel) => {
    await startAudioCapture(options);

    emitRecordBack({ currentPosition: 0, currentMetering });

    expect(options.onProgress).toHaveBeenCalledWith({
      elapsedSec: 0,
      level: expectedLevel,
    });
  },
);

it('stops by itself at the maximum duration', async () => {
  const capture = await startAudioCapture(options);

  await jest.advanceTimersByTimeAsync(179_999);
  expect(sound.stopRecorder).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(await capture.endReason).toBe('max_duration');
});

it('ends once, with the reason of the first stop request', async () => {
  const capture = await startAudioCapture(options);

  capture.stop('interrupted');
  capture.stop('stopped');

  expect(await capture.endReason).toBe('interrupted');
  expect(sound.stopRecorder).toHaveBeenCalledTimes(1);
});

it('does not end before the file is closed', async () => {
  sound.stopRecorder.mockReturnValue(createDeferred().promise);
  const onEnd = jest.fn();
  const capture = await startAudioCapture(options);
  void capture.endReason.then(onEnd);

  capture.stop('stopped');
  await jest.runAllTimersAsync();

  expect(onEnd).not.toHaveBeenCalled();
});

it('removes its listener and timeout when it ends', async () => {
  const capture = await startAudioCapture(options);

  capture.stop('stopped');
  await capture.endReason;

  expect(sound.removeRecordBackListener).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});

it('rejects when the recorder cannot close the file', async () => {
  sound.stopRecorder.mockRejectedValue(new Error('stop failed.'));
  const capture = await startAudioCapture(options);

  capture.stop('stopped');

  await expect(capture.endReason).rejects.toThrow('stop failed.');
});

it('releases the audio session when the start fails', async () => {
  sound.startRecorder.mockRejectedValue(
    new Error('Failed to prepare recorder'),
  );

  await expect(startAudioCapture(options)).rejects.toThrow('Failed to prepare');
  expect(sound.stopRecorder).toHaveBeenCalled();
});
