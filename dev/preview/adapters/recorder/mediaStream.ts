import type { MediaKind } from 'domain/media';

export function openStream(kind: MediaKind): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    // These filters change the pauses and the pitch that the analysis measures.
    audio: {
      autoGainControl: false,
      echoCancellation: false,
      noiseSuppression: false,
    },
    video: kind === 'video' && { facingMode: 'user', height: 720 },
  });
}

export function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}
