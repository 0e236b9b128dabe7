import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import type { ColorName } from 'constants/theme/palette';
import { useGrowth } from 'hooks/useGrowth';
import { useColors } from 'hooks/useTheme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const STROKE_WIDTH_RATIO = 0.09;

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  color?: ColorName;
  trackColor?: ColorName;
  /** Centred in the ring. */
  children?: ReactNode;
}

/** Decorative: the text beside it states the value. */
export function ProgressRing({
  fraction,
  size,
  color = 'primary',
  trackColor = 'inset',
  children,
}: ProgressRingProps) {
  const colors = useColors();
  const animatedFraction = useGrowth(fraction);
  const strokeWidth = Math.round(size * STROKE_WIDTH_RATIO);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    strokeWidth,
    fill: 'none',
  };

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
  }));

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors[trackColor]} />
          <AnimatedCircle
            {...circleProps}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at 3 o'clock.
  ring: {
    position: 'absolute',
    pointerEvents: 'none',
    transform: [{ rotate: '-90deg' }],
  },
});
