import { StyleSheet } from 'react-native';

import { spacing } from 'constants/theme/layout';
import type { ColorName } from 'constants/theme/palette';

import { VerticalGradient } from './VerticalGradient';

/** The scrolling content needs this much bottom padding, so that its end is not faded. */
export const SCROLL_EDGE_HEIGHT = spacing.md;

const STOPS = [
  { offset: 0, stopOpacity: 0 },
  { offset: 1, stopOpacity: 1 },
];

/** A child of a pinned footer, which fades the content that scrolls behind it. */
export function ScrollEdgeFade({ color }: { color: ColorName }) {
  return <VerticalGradient color={color} stops={STOPS} style={styles.fade} />;
}

const styles = StyleSheet.create({
  fade: { top: -SCROLL_EDGE_HEIGHT, height: SCROLL_EDGE_HEIGHT },
});
