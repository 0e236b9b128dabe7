import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { Logo } from 'components/Logo';
import { WheelFace } from 'components/wheel/WheelFace';
import { radii, spacing } from 'constants/theme/layout';
import { type Palette, WHEEL_COLORS } from 'constants/theme/palette';
import type { Challenge } from 'domain/challenge';
import { useColors, useThemedStyles } from 'hooks/useTheme';

import { ResultHighlight } from './ResultHighlight';
import { SegmentLabel } from './SegmentLabel';
import { WheelPointer } from './WheelPointer';

const MAX_SIZE = 350;
const RIM_WIDTH = 10;
const HUB_SIZE_RATIO = 0.21;

interface ChallengeWheelProps {
  segments: Challenge[];
  /** In degrees, clockwise. */
  rotation: SharedValue<number>;
  hasStopped: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function ChallengeWheel({
  segments,
  rotation,
  hasStopped,
  isDisabled,
  onPress,
}: ChallengeWheelProps) {
  const { t } = useTranslation('spin');
  const colors = useColors();
  const styles = useThemedStyles(createStyles);
  const size = Math.min(MAX_SIZE, useWindowDimensions().width - 2 * spacing.lg);
  const faceSize = size - 2 * RIM_WIDTH;
  const hubSize = size * HUB_SIZE_RATIO;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotation.get()}deg` }],
  }));

  function renderSegment(index: number, color: string) {
    const challenge = segments[index];
    return (
      challenge && (
        <SegmentLabel
          challenge={challenge}
          color={color}
          scale={size / MAX_SIZE}
          wheelRotation={rotation}
        />
      )
    );
  }

  return (
    <Pressable
      role="button"
      aria-label={t('wheel.label', {
        titles: segments.map(({ title }) => title).join(', '),
      })}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.wheel, { width: size, height: size }]}
    >
      <View style={styles.rim}>
        <Animated.View style={animatedStyle}>
          <WheelFace
            size={faceSize}
            segmentColors={WHEEL_COLORS}
            separatorColor={colors.card}
            renderSegment={renderSegment}
          >
            <View style={[styles.hub, { width: hubSize, height: hubSize }]} />
          </WheelFace>
        </Animated.View>
        {hasStopped && <ResultHighlight size={faceSize} />}
      </View>
      <View style={styles.logo}>
        <Logo size={hubSize * 0.56} />
      </View>
      <WheelPointer wheelRotation={rotation} />
    </Pressable>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    wheel: {
      alignItems: 'center',
      justifyContent: 'center',
      marginTop: spacing.lg,
    },
    rim: {
      position: 'absolute',
      inset: 0,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
      overflow: 'hidden',
    },
    hub: { borderRadius: radii.pill, backgroundColor: colors.card },
    logo: { pointerEvents: 'none' },
  });
