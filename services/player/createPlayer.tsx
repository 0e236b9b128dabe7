import { useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Video, {
  type OnVideoErrorData,
  type VideoRef,
} from 'react-native-video';

import type { Player, PlayerViewProps } from './Player';

const PROGRESS_INTERVAL_MS = 100;

/** Keeps only the code, because the native description can contain a signed URL. */
function toPlaybackError({ error }: OnVideoErrorData): Error {
  return new Error(
    `Playback failed with code ${error.errorCode ?? error.code}`,
  );
}

function PlayerView({
  ref,
  uri,
  kind,
  isPlaying,
  onLoad,
  onProgress,
  onEnd,
  onInterruption,
  onError,
}: PlayerViewProps) {
  const videoRef = useRef<VideoRef>(null);
  const source = useMemo(() => ({ uri }), [uri]);

  useImperativeHandle(
    ref,
    () => ({ seekTo: positionSec => videoRef.current?.seek(positionSec) }),
    [],
  );

  return (
    <Video
      ref={videoRef}
      source={source}
      paused={!isPlaying}
      // On iOS these two select the `playback` category, replacing a recorder's `playAndRecord`.
      ignoreSilentSwitch="ignore"
      audioOutput="speaker"
      resizeMode="cover"
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      onLoad={() => onLoad()}
      onProgress={({ currentTime }) => onProgress(currentTime)}
      onEnd={() => onEnd()}
      onAudioBecomingNoisy={() => onInterruption()}
      onAudioFocusChanged={({ hasAudioFocus }) => {
        if (!hasAudioFocus) {
          onInterruption();
        }
      }}
      onError={event => onError(toPlaybackError(event))}
      style={kind === 'video' ? StyleSheet.absoluteFill : styles.audio}
    />
  );
}

export function createPlayer(): Player {
  return { PlayerView };
}

const styles = StyleSheet.create({
  // With `display: 'none'` the native view, which owns the player, would not be mounted.
  audio: { position: 'absolute', width: 0, height: 0 },
});
