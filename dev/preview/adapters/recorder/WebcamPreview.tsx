import { useEffect, useEffectEvent, useRef } from 'react';

import type { CameraPreviewProps } from 'services/recorder/Recorder';

import { FILL_STYLE } from '../fillStyle';
import { openStream, stopStream } from './mediaStream';

export function WebcamPreview({ onReady, onError }: CameraPreviewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const streamRequest = openStream('video').catch((error: Error) => {
      reportError(error);
      return null;
    });
    void streamRequest.then(stream => {
      if (videoRef.current) {
        videoRef.current.srcObject = stream;
      }
    });
    return () => {
      void streamRequest.then(stream => stream && stopStream(stream));
    };
  }, []);

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      onLoadedData={onReady}
      style={mirroredStyle}
    />
  );
}

const mirroredStyle = { ...FILL_STYLE, transform: 'scaleX(-1)' };
