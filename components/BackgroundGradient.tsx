import { StyleSheet } from 'react-native';

import { VerticalGradient } from './VerticalGradient';

const STOPS = [
  { offset: 0, stopOpacity: 0.13 },
  { offset: 1, stopOpacity: 0 },
];

export function BackgroundGradient() {
  return (
    <VerticalGradient color="gradient" stops={STOPS} style={styles.gradient} />
  );
}

const styles = StyleSheet.create({
  gradient: { top: 0, height: 440 },
});
