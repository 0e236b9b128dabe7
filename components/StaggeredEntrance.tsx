import { Children, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { spacing } from 'constants/theme/layout';

const DURATION_MS = 360;
const STAGGER_MS = 110;

/** Fades the sections of a Screen in, one after another. With Reduce Motion they appear at once. */
export function StaggeredEntrance({ children }: PropsWithChildren) {
  return Children.map(children, (child, index) => (
    <Animated.View
      entering={FadeInDown.duration(DURATION_MS).delay(index * STAGGER_MS)}
      style={styles.section}
    >
      {child}
    </Animated.View>
  ));
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
