import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { MIN_TOUCH_SIZE } from 'constants/theme/layout';
import type { ColorName } from 'constants/theme/palette';
import type { MomentKind, Moments } from 'domain/moments';
import { useColors } from 'hooks/useTheme';
import { formatDuration } from 'i18n/format';

import { type Playback, SKIP_SEC } from './playback';
import { BAR_COUNT, createWaveformBars } from './waveformBars';

const MIN_BAR_HEIGHT = 4;
const MOMENT_COLORS: Record<MomentKind, ColorName> = {
  fillers: 'chartHighlight',
  longPauses: 'secondaryText',
  strongestLines: 'success',
};
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface WaveformProps {
  peaks: number[] | undefined;
  moments: Moments | null;
  playback: Playback;
}

export function Waveform({ peaks, moments, playback }: WaveformProps) {
  const { t } = useTranslation('replay');
  const colors = useColors();
  const { durationSec, store } = playback;
  const [width, setWidth] = useState(1);
  const bars = useMemo(
    () => createWaveformBars(peaks, moments, durationSec),
    [durationSec, moments, peaks],
  );
  const playedCount = useStore(store, state =>
    Math.round((state.positionSec / durationSec) * BAR_COUNT),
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
      style={styles.waveform}
    >
      {bars.map(({ amplitude, momentKind }, index) => {
        const isPlayed = index < playedCount;
        const baseColor = isPlayed ? 'primary' : 'border';
        const backgroundColor =
          colors[momentKind ? MOMENT_COLORS[momentKind] : baseColor];
        const height = Math.max(MIN_BAR_HEIGHT, amplitude * MIN_TOUCH_SIZE);
        return (
          <View
            key={index}
            style={[
              styles.bar,
              momentKind && !isPlayed && styles.unplayedMoment,
              { height, backgroundColor },
            ]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // With `box-only`, locationX is relative to the waveform and not to a bar.
  waveform: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: MIN_TOUCH_SIZE,
    pointerEvents: 'box-only',
  },
  bar: { width: 3, borderRadius: 2 },
  unplayedMoment: { opacity: 0.55 },
});
