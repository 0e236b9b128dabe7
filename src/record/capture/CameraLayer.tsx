import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useServices } from 'hooks/useServices';
import { useColors } from 'hooks/useTheme';

interface CameraLayerProps {
  onReadyChange: (isReady: boolean) => void;
  onError: (error: Error) => void;
}

/** The full-screen preview, with a gradient that keeps the controls legible on a bright image. */
export function CameraLayer({ onReadyChange, onError }: CameraLayerProps) {
  const { CameraPreview } = useServices().recorder;
  const colors = useColors();
  const gradientId = useId();

  useEffect(() => () => onReadyChange(false), [onReadyChange]);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <CameraPreview onReady={() => onReadyChange(true)} onError={onError} />
      <View style={styles.gradient}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.page} stopOpacity={0} />
              <Stop offset="0.6" stopColor={colors.page} stopOpacity={0.62} />
              <Stop offset="1" stopColor={colors.page} stopOpacity={0.8} />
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
  gradient: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 240 },
});
