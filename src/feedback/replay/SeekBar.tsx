import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { MIN_TOUCH_SIZE, radii } from 'constants/theme/layout';
import type { Palette } from 'constants/theme/palette';
import type { Moments } from 'domain/moments';
import { useThemedStyles } from 'hooks/useTheme';
import { formatDuration } from 'i18n/format';

import { MomentMarkers } from './MomentMarkers';
import { type Playback, SKIP_SEC } from './playback';
import { Waveform } from './Waveform';
import { BAR_COUNT } from './waveformBars';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SeekBarProps {
  /** Without peaks, a plain track replaces the waveform. */
  peaks: number[] | undefined;
  moments: Moments | null;
  playback: Playback;
}

export function SeekBar({ peaks, moments, playback }: SeekBarProps) {
  const { t } = useTranslation('replay');
  const styles = useThemedStyles(createStyles);
  const { durationSec, store } = playback;
  const [width, setWidth] = useState(1);
  const playedWidth = useStore(store, state =>
    Math.round(Math.min(1, state.positionSec / durationSec) * width),
  );
  const position = useStore(store, state => formatDuration(state.positionSec));

  function seekToTouch(event: GestureResponderEvent) {
    playback.seekTo((event.nativeEvent.locationX / width) * durationSec);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t('position')}
      aria-valuetext={t('positionValue', {
        position,
        duration: formatDuration(durationSec),
      })}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={event =>
        playback.seekBy(
          event.nativeEvent.actionName === 'increment' ? SKIP_SEC : -SKIP_SEC,
        )
      }
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={seekToTouch}
      onResponderMove={seekToTouch}
      style={styles.seekBar}
    >
      <View style={styles.timeline}>
        {peaks?.length ? (
          <>
            <Waveform
              peaks={peaks}
              playedBarCount={Math.round((playedWidth / width) * BAR_COUNT)}
            />
            <View style={[styles.playhead, { left: playedWidth }]} />
          </>
        ) : (
          <>
            <View style={styles.track}>
              <View
                style={[styles.track, styles.played, { width: playedWidth }]}
              />
            </View>
            <View style={[styles.thumb, { left: playedWidth }]} />
          </>
        )}
      </View>
      {moments && <MomentMarkers moments={moments} durationSec={durationSec} />}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    // With `box-only`, locationX is relative to the seek bar and not to a child.
    seekBar: { gap: 2, pointerEvents: 'box-only' },
    timeline: { justifyContent: 'center', height: MIN_TOUCH_SIZE },
    playhead: {
      position: 'absolute',
      width: 2,
      height: MIN_TOUCH_SIZE,
      marginLeft: -1,
      borderRadius: radii.pill,
      backgroundColor: colors.text,
    },
    track: {
      height: 6,
      borderRadius: radii.pill,
      backgroundColor: colors.strongTrack,
    },
    played: { backgroundColor: colors.primary },
    thumb: {
      position: 'absolute',
      width: 16,
      height: 16,
      marginLeft: -8,
      borderRadius: radii.pill,
      backgroundColor: colors.primary,
    },
  });
