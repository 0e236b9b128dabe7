import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { MediaKind } from 'domain/media';
import { useServices } from 'hooks/useServices';

import type { Playback } from './playback';

interface MediaViewProps {
  uri: string;
  kind: MediaKind;
  playback: Playback;
  onError: () => void;
}

export function MediaView({ uri, kind, playback, onError }: MediaViewProps) {
  const { device, player } = useServices();
  const isFocused = useIsFocused();
  const isPlaying = useStore(
    playback.store,
    state => state.isLoaded && state.isPlaying,
  );

  useEffect(
    () =>
      device.subscribeToForeground(
        isForeground => !isForeground && playback.pausePlayback(),
      ),
    [device, playback],
  );

  // The player shares the audio session with the recorder, so it is unmounted without focus.
  return (
    isFocused && (
      <player.PlayerView
        ref={playback.playerRef}
        uri={uri}
        kind={kind}
        isPlaying={isPlaying}
        onLoad={playback.handleLoad}
        onProgress={playback.handleProgress}
        onEnd={playback.handleEnd}
        onInterruption={playback.pausePlayback}
        onError={onError}
      />
    )
  );
}
