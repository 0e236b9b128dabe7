import { useImperativeHandle, useMemo, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Video, {
  type OnPlaybackStateChangedData,
  type OnVideoErrorData,
  type VideoRef,
} from 'react-native-video';

import type { Player, PlayerViewProps } from './Player';

const PROGRESS_INTERVAL_MS = 100;
/** On iOS the library pauses to seek, and resets `isSeeking` before the seek completes. */
const SEEK_PAUSE_WINDOW_MS = 500;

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
  const lastSeekAt = useRef(0);
  const source = useMemo(() => ({ uri }), [uri]);

  useImperativeHandle(
    ref,
    () => ({
      seekTo(positionSec) {
        lastSeekAt.current = Date.now();
        videoRef.current?.seek(positionSec);
      },
    }),
    [],
  );

  /** iOS reports a call or disconnected headphones only as a pause. Android's pause includes buffering. */
  function handleStateChange(state: OnPlaybackStateChangedData): void {
    const isSeeking =
      state.isSeeking || Date.now() - lastSeekAt.current < SEEK_PAUSE_WINDOW_MS;
    if (Platform.OS === 'ios' && isPlaying && !state.isPlaying && !isSeeking) {
      onInterruption();
    }
  }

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
      onPlaybackStateChanged={handleStateChange}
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
