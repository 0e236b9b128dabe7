import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useServices } from 'hooks/useServices';
import { useColors } from 'hooks/useTheme';

const GRADIENT_STOPS = [
  { offset: 0, stopOpacity: 0.6 },
  { offset: 0.16, stopOpacity: 0 },
  { offset: 0.68, stopOpacity: 0 },
  { offset: 0.88, stopOpacity: 0.62 },
  { offset: 1, stopOpacity: 0.8 },
];

interface CameraLayerProps {
  onReadyChange: (isReady: boolean) => void;
  onError: (error: Error) => void;
}

/** The full-screen preview, with a gradient that keeps the status bar and the controls legible on a bright image. */
export function CameraLayer({ onReadyChange, onError }: CameraLayerProps) {
  const { CameraPreview } = useServices().recorder;
  const colors = useColors();
  const gradientId = useId();

  useEffect(() => () => onReadyChange(false), [onReadyChange]);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <CameraPreview onReady={() => onReadyChange(true)} onError={onError} />
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              {GRADIENT_STOPS.map(stop => (
                <Stop key={stop.offset} stopColor={colors.page} {...stop} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
});
