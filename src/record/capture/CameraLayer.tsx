import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { VerticalGradient } from 'components/VerticalGradient';
import { useServices } from 'hooks/useServices';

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

  useEffect(() => () => onReadyChange(false), [onReadyChange]);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <CameraPreview onReady={() => onReadyChange(true)} onError={onError} />
      <VerticalGradient
        color="page"
        stops={GRADIENT_STOPS}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
});
