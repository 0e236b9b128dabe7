import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { radii } from 'constants/theme/layout';
import { darkPalette } from 'constants/theme/palette';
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
  const playerView = isFocused && (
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
  );

  return kind === 'video' ? (
    <View style={styles.video}>{playerView}</View>
  ) : (
    playerView
  );
}

const styles = StyleSheet.create({
  video: {
    flex: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: darkPalette.card,
  },
});
