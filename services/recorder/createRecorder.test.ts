import { Platform } from 'react-native';
import { createSound } from 'react-native-nitro-sound';
import { VisionCamera } from 'react-native-vision-camera';

import { createFakeFileSystem } from 'dev/fakes/createFakeFileSystem';
import { createFakeMediaTools } from 'dev/fakes/createFakeMediaTools';
import { NativeMediaTools } from 'specs/NativeMediaTools';

import { createRecorder } from './createRecorder';

jest.mock('react-native-fs', () => ({ DocumentDirectoryPath: '/documents' }));
jest.mock('react-native-nitro-sound', () => ({ createSound: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({
  CommonResolutions: {},
  VisionCamera: { createDeviceFactory: jest.fn() },
}));
jest.mock('specs/NativeMediaTools', () => ({
  NativeMediaTools: {
    onAudioInterruption: jest.fn(),
    startInterruptionMonitor: jest.fn(),
    stopInterruptionMonitor: jest.fn(),
  },
}));
jest.useFakeTimers();

const FILE = {
  kind: 'audio',
  path: 'uid/session/audio.m4a',
  contentType: 'audio/mp4',
};
const sound = {
  setSubscriptionDuration: jest.fn(),
  addRecordBackListener: jest.fn(),
  removeRecordBackListener: jest.fn(),
  startRecorder: jest.fn(),
  stopRecorder: jest.fn(),
};
const subscription = { remove: jest.fn() };
let fileSystem;
let recorder;

/** `durationSec` is the duration of the finished file; null if it is not finalised. */
function startRecording({ durationSec, file = FILE }) {
  fileSystem.files.set(file.path, { durationSec });
  return recorder.start({ file, maxDurationSec: 180, onProgress() {} });
}

function emitPosition(currentPosition) {
  const [listener] = sound.addRecordBackListener.mock.lastCall;
  listener({ currentPosition });
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.clearAllTimers();
  createSound.mockReturnValue(sound);
  NativeMediaTools.onAudioInterruption.mockReturnValue(subscription);
  fileSystem = createFakeFileSystem();
  recorder = createRecorder({
    fileSystem,
    mediaTools: createFakeMediaTools(fileSystem),
  });
});

it.each([
  ['audio', 'ios', 'm4a', 'audio/mp4'],
  ['audio', 'android', 'm4a', 'audio/mp4'],
  ['video', 'ios', 'mov', 'video/quicktime'],
  ['video', 'android', 'mp4', 'video/mp4'],
])('writes %s on %s as %s', (kind, platform, extension, contentType) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(recorder.getFileFormat(kind)).toEqual({ extension, contentType });
});

it.each([
  [true, 'front'],
  [false, 'back'],
])(
  'resolves hasFrontCamera with %s for a phone with only a %s camera',
  async (expected, cameraPosition) => {
    VisionCamera.createDeviceFactory.mockResolvedValue({
      getDefaultCamera: position =>
        position === cameraPosition ? { position } : undefined,
    });

    expect(await recorder.hasFrontCamera()).toBe(expected);
  },
);

it('records into the recordings directory', async () => {
  await startRecording({ durationSec: 42 });

  expect(sound.startRecorder.mock.lastCall[0]).toBe(
    '/documents/recordings/uid/session/audio.m4a',
  );
});

it('requires the camera preview for a video file', async () => {
  const file = { ...FILE, kind: 'video' };

  await expect(startRecording({ durationSec: 42, file })).rejects.toThrow(
    'CameraPreview',
  );
});

it('resolves with the duration of the file after a stop', async () => {
  const recording = await startRecording({ durationSec: 42 });

  recording.stop();

  expect(await recording.result).toEqual({
    endReason: 'stopped',
    durationSec: 42,
  });
});

it('reports 20.1 s for a 19.9 s file that was stopped at 20.1 s', async () => {
  const recording = await startRecording({ durationSec: 19.9 });

  emitPosition(20_100);
  recording.stop();

  expect(await recording.result).toMatchObject({ durationSec: 20.1 });
});

it('reports 12 s for a 12 s file that was stopped at 60 s', async () => {
  const recording = await startRecording({ durationSec: 12 });

  emitPosition(60_000);
  recording.stop();

  expect(await recording.result).toMatchObject({ durationSec: 12 });
});

it('resolves as interrupted on a call', async () => {
  const recording = await startRecording({ durationSec: 42 });
  const [emitInterruption] = NativeMediaTools.onAudioInterruption.mock.lastCall;

  emitInterruption();

  expect(await recording.result).toEqual({
    endReason: 'interrupted',
    durationSec: 42,
  });
});

it('resolves as interrupted when less than 10 MB is free', async () => {
  const recording = await startRecording({ durationSec: 42 });

  fileSystem.setFreeBytes(9 * 1024 * 1024);
  await jest.advanceTimersByTimeAsync(2000);

  expect(await recording.result).toEqual({
    endReason: 'interrupted',
    durationSec: 42,
  });
});

it('continues when the free storage cannot be read', async () => {
  await startRecording({ durationSec: 42 });

  jest.spyOn(fileSystem, 'getFreeBytes').mockRejectedValue(new Error('EIO'));
  await jest.advanceTimersByTimeAsync(2000);

  expect(sound.stopRecorder).not.toHaveBeenCalled();
});

it('resolves as interrupted when the recorder fails and the file is usable', async () => {
  sound.stopRecorder.mockRejectedValue(new Error('stop failed.'));
  const recording = await startRecording({ durationSec: 42 });

  recording.stop();

  expect(await recording.result).toEqual({
    endReason: 'interrupted',
    durationSec: 42,
  });
});

it("rejects with the recorder's error when the file is unusable", async () => {
  sound.stopRecorder.mockRejectedValue(new Error('stop failed.'));
  const recording = await startRecording({ durationSec: null });

  recording.stop();

  await expect(recording.result).rejects.toThrow('stop failed.');
});

it('monitors interruptions while it records', async () => {
  await startRecording({ durationSec: 42 });

  expect(NativeMediaTools.startInterruptionMonitor).toHaveBeenCalled();
});

it('stops monitoring interruptions when the recording ends', async () => {
  const recording = await startRecording({ durationSec: 42 });

  recording.stop();
  await recording.result;

  expect(NativeMediaTools.stopInterruptionMonitor).toHaveBeenCalled();
  expect(subscription.remove).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});
