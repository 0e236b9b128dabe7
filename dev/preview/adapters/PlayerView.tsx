import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import type { PlayerViewProps } from 'services/player/Player';

import { getSettings } from '../settings';
import { FILL_STYLE } from './fillStyle';

const PROGRESS_INTERVAL_MS = 100;

export function PlayerView({
  ref,
  uri,
  kind,
  isPlaying,
  onLoad,
  onProgress,
  onEnd,
  onError,
}: PlayerViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportProgress = useEffectEvent(onProgress);
  const reportError = useEffectEvent(onError);

  useImperativeHandle(ref, () => ({
    seekTo(positionSec) {
      if (videoRef.current) {
        videoRef.current.currentTime = positionSec;
      }
    },
  }));

  useEffect(() => {
    const video = videoRef.current;
    if (!video || !isPlaying) {
      return;
    }
    video.play().catch((error: Error) => {
      // `play` rejects with an AbortError when `pause` is called before playback starts.
      if (error.name !== 'AbortError') {
        reportError(error);
      }
    });
    const interval = setInterval(
      () => reportProgress(video.currentTime),
      PROGRESS_INTERVAL_MS,
    );
    return () => {
      clearInterval(interval);
      video.pause();
    };
  }, [isPlaying, uri]);

  function handleLoad() {
    if (uri.startsWith('blob:') || getSettings().isOnline) {
      onLoad();
    } else {
      onError(new Error('The phone is offline'));
    }
  }

  return (
    <video
      ref={videoRef}
      src={uri}
      hidden={kind === 'audio'}
      playsInline
      onLoadedMetadata={handleLoad}
      onEnded={onEnd}
      onError={({ currentTarget }) =>
        onError(new Error(currentTarget.error?.message))
      }
      style={FILL_STYLE}
    />
  );
}
