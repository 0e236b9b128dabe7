import { render, screen, waitFor } from '@testing-library/react-native';
import { useVideoOutput } from 'react-native-vision-camera';

import { createFrontCamera } from './createFrontCamera';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: { HD_16_9: { width: 720, height: 1280 } },
  useVideoOutput: jest.fn(),
}));

const CAPTURE_OPTIONS = {
  absolutePath: '/documents/video.mov',
  maxDurationSec: 180,
  onProgress() {},
};

function createNativeRecorder() {
  let onFinished;
  return {
    async startRecording(callback) {
      onFinished = callback;
    },
    stopRecording: async () => onFinished('/documents/video.mov', 'stopped'),
  };
}

function renderCamera() {
  const output = {
    createRecorder: async () => createNativeRecorder(),
    setOutputSettings: jest.fn().mockResolvedValue(undefined),
  };
  useVideoOutput.mockReturnValue(output);
  const { CameraPreview, startCapture } = createFrontCamera();
  const onReady = jest.fn();
  const onError = jest.fn();
  render(<CameraPreview onReady={onReady} onError={onError} />);
  return { camera: screen.root.props, output, startCapture, onReady, onError };
}

it('records 720p at 1.5 Mbit/s with audio', () => {
  renderCamera();

  expect(useVideoOutput).toHaveBeenCalledWith({
    targetResolution: { width: 720, height: 1280 },
    targetBitRate: 1_500_000,
    enableAudio: true,
    fileType: 'mov',
  });
});

it('streams the front camera into the output at 30 fps', () => {
  const { camera, output } = renderCamera();

  expect(camera).toMatchObject({
    device: 'front',
    isActive: true,
    outputs: [output],
    constraints: [{ fps: 30 }],
  });
});

it('selects H.264 once the session is configured', () => {
  const { camera, output } = renderCamera();

  camera.onConfigured();

  expect(output.setOutputSettings).toHaveBeenCalledWith({ codec: 'h264' });
});

it('reports a refused codec as an error', async () => {
  const { camera, output, onError } = renderCamera();
  const error = new Error('VideoOutput is not yet connected');
  output.setOutputSettings.mockRejectedValue(error);

  camera.onConfigured();

  await waitFor(() => expect(onError).toHaveBeenCalledWith(error));
});

it('is ready only after the session has started', () => {
  const { camera, onReady } = renderCamera();

  camera.onConfigured();
  expect(onReady).not.toHaveBeenCalled();

  camera.onStarted();
  expect(onReady).toHaveBeenCalledTimes(1);
});

it.each([
  ['onInterruptionStarted', 'audio-device-in-use-by-another-client'],
  ['onInterruptionStarted', 'video-device-not-available-in-background'],
  ['onError', new Error('Media services were reset')],
])('ends the capture as interrupted on %s (%s)', async (eventName, payload) => {
  const { camera, startCapture } = renderCamera();
  const capture = await startCapture(CAPTURE_OPTIONS);

  camera[eventName](payload);

  expect(await capture.endReason).toBe('interrupted');
});

it('reports an error when another app takes the camera', () => {
  const { camera, onError } = renderCamera();

  camera.onInterruptionStarted('video-device-in-use-by-another-client');

  expect(onError).toHaveBeenCalledTimes(1);
});

it('reports no error for the interruption that backgrounding causes', () => {
  const { camera, onError } = renderCamera();

  camera.onInterruptionStarted('video-device-not-available-in-background');

  expect(onError).not.toHaveBeenCalled();
});

it('refuses to record after the preview is unmounted', async () => {
  const { startCapture } = renderCamera();

  screen.unmount();

  await expect(startCapture(CAPTURE_OPTIONS)).rejects.toThrow(
    'CameraPreview must be mounted',
  );
});
