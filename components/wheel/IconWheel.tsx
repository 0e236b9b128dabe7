import Mic from 'lucide-react-native/icons/mic';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { ICON_STROKE_WIDTH, radii } from 'constants/theme/layout';
import { type Palette, PANEL_WHEEL_COLORS } from 'constants/theme/palette';
import { useGrowth } from 'hooks/useGrowth';
import { useColors, useThemedStyles } from 'hooks/useTheme';

import { SCENARIO_ICONS } from '../icons';
import { Logo } from '../Logo';
import { WheelFace } from './WheelFace';
import { SEGMENT_ANGLE } from './wheelGeometry';

const ICONS = Object.values(SCENARIO_ICONS);

/** Diameters, as fractions of the wheel's size. */
const RATIOS = { face: 0.95, hub: 0.22, logo: 0.125, icon: 0.115 };

interface IconWheelProps {
  size: number;
  /** The resting rotation in degrees. */
  angle?: number;
  style?: StyleProp<ViewStyle>;
}

/** The decorative wheel of a Panel. It turns by one segment when it mounts. */
export function IconWheel({ size, angle = 0, style }: IconWheelProps) {
  const colors = useColors();
  const styles = useThemedStyles(createStyles);
  const progress = useGrowth(1);
  const hubSize = size * RATIOS.hub;

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${angle - SEGMENT_ANGLE * (1 - progress.get())}deg` },
    ],
  }));

  function renderIcon(index: number, color: string) {
    const Glyph = ICONS[index] ?? Mic;
    return (
      <Glyph
        size={size * RATIOS.icon}
        color={color}
        strokeWidth={ICON_STROKE_WIDTH}
      />
    );
  }

  return (
    <Animated.View
      aria-hidden
      style={[styles.rim, { width: size, height: size }, style, animatedStyle]}
    >
      <WheelFace
        size={size * RATIOS.face}
        segmentColors={PANEL_WHEEL_COLORS}
        separatorColor={colors.primary}
        renderSegment={renderIcon}
      >
        <View style={[styles.hub, { width: hubSize, height: hubSize }]}>
          <Logo size={size * RATIOS.logo} />
        </View>
      </WheelFace>
    </Animated.View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    rim: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.translucentTrack,
      pointerEvents: 'none',
    },
    hub: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.onPrimary,
    },
  });
