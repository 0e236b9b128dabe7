import type { MediaKind } from 'domain/media';

import type { Capture, CaptureSource } from './createBrowserRecorder';
import { openStream, stopStream } from './mediaStream';
import { WebcamPreview } from './WebcamPreview';

const VIDEO_BITS_PER_SECOND = 1_500_000;

/** Returns the function that stops the recording and resolves with its file. */
function recordStream(
  stream: MediaStream,
  kind: MediaKind,
): () => Promise<Blob> {
  const recorder = new MediaRecorder(stream, {
    mimeType: `${kind}/webm`,
    videoBitsPerSecond: VIDEO_BITS_PER_SECOND,
  });
  const file = new Promise<Blob>(resolve => {
    recorder.ondataavailable = ({ data }) => resolve(data);
  });
  recorder.start();
  return () => {
    recorder.stop();
    return file;
  };
}

async function startCapture(kind: MediaKind): Promise<Capture> {
  const stream = await openStream(kind);
  const stopAudio = recordStream(
    new MediaStream(stream.getAudioTracks()),
    'audio',
  );
  const stopVideo = kind === 'video' ? recordStream(stream, 'video') : null;

  const audioContext = new AudioContext();
  const analyser = audioContext.createAnalyser();
  audioContext.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);

  return {
    getLevel() {
      analyser.getFloatTimeDomainData(samples);
      return Math.min(1, Math.sqrt(Math.max(0, ...samples)));
    },
    async finish(durationSec) {
      const [audio, video] = await Promise.all([stopAudio(), stopVideo?.()]);
      stopStream(stream);
      await audioContext.close();
      return video
        ? { blob: video, audioTrack: audio, durationSec }
        : { blob: audio, durationSec };
    },
  };
}

/** Records the computer's microphone and camera. */
export const deviceSource: CaptureSource = {
  CameraPreview: WebcamPreview,
  clock: Date,
  startCapture,
};
