import { type ComponentType, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type CameraVideoOutput,
  CommonResolutions,
  type Constraint,
  type InterruptionReason,
  useVideoOutput,
  type VideoOutputOptions,
} from 'react-native-vision-camera';

import type { Capture, CaptureOptions } from './Capture';
import type { CameraPreviewProps } from './Recorder';
import { startVideoCapture } from './startVideoCapture';

/** 720p at 1.5 Mbit/s is 34 MB for 180 s. Android ignores `fileType` and writes MPEG-4. */
const OUTPUT_OPTIONS: VideoOutputOptions = {
  targetResolution: CommonResolutions.HD_16_9,
  targetBitRate: 1_500_000,
  enableAudio: true,
  fileType: 'mov',
};
const CONSTRAINTS: Constraint[] = [{ fps: 30 }];

interface FrontCamera {
  CameraPreview: ComponentType<CameraPreviewProps>;
  /** Records from the mounted `CameraPreview`. */
  startCapture(options: CaptureOptions): Promise<Capture>;
}

export function createFrontCamera(): FrontCamera {
  let mountedOutput: CameraVideoOutput | null = null;
  let latestCapture: Capture | null = null;

  function CameraPreview({ onReady, onError }: CameraPreviewProps) {
    const output = useVideoOutput(OUTPUT_OPTIONS);

    useEffect(() => {
      mountedOutput = output;
      return () => {
        mountedOutput = null;
      };
    }, [output]);

    function handleError(error: Error): void {
      latestCapture?.stop('interrupted');
      onError(error);
    }

    function handleInterruption(reason: InterruptionReason): void {
      latestCapture?.stop('interrupted');
      if (reason !== 'video-device-not-available-in-background') {
        onError(new Error(`The camera session was interrupted: ${reason}`));
      }
    }

    function selectCodec(): void {
      // iOS defaults to HEVC, which not every Android phone can replay.
      output.setOutputSettings({ codec: 'h264' }).catch(handleError);
    }

    return (
      <Camera
        style={StyleSheet.absoluteFill}
        isActive
        device="front"
        outputs={[output]}
        constraints={CONSTRAINTS}
        // The interface is locked to portrait, so a tilted phone still records upright video.
        orientationSource="interface"
        // Android's default SurfaceView supports neither overlays nor screen transitions.
        implementationMode="compatible"
        onConfigured={selectCodec}
        onStarted={onReady}
        onInterruptionStarted={handleInterruption}
        onError={handleError}
      />
    );
  }

  async function startCapture(options: CaptureOptions): Promise<Capture> {
    if (!mountedOutput) {
      throw new Error('CameraPreview must be mounted to record video');
    }
    latestCapture = await startVideoCapture(mountedOutput, options);
    return latestCapture;
  }

  return { CameraPreview, startCapture };
}
