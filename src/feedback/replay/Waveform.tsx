import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from 'hooks/useTheme';

import { calculateBarAmplitudes } from './waveformBars';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 36;

interface WaveformProps {
  peaks: number[];
  playedBarCount: number;
}

export const Waveform = memo(function WaveformContent({
  peaks,
  playedBarCount,
}: WaveformProps) {
  const colors = useColors();
  const amplitudes = useMemo(() => calculateBarAmplitudes(peaks), [peaks]);

  return (
    <View style={styles.waveform}>
      {amplitudes.map((amplitude, index) => {
        const height = Math.max(MIN_BAR_HEIGHT, amplitude * MAX_BAR_HEIGHT);
        const backgroundColor =
          index < playedBarCount ? colors.primary : colors.strongTrack;
        return (
          <View key={index} style={[styles.bar, { height, backgroundColor }]} />
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  waveform: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
  },
  bar: { width: 3, borderRadius: 2 },
});
