import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { Spinner } from 'components/Spinner';
import { radii } from 'constants/theme/layout';
import type { Palette } from 'constants/theme/palette';
import { useThemedStyles } from 'hooks/useTheme';

import type { CaptureState } from '../recordingState';
import { LabelledControl } from './LabelledControl';
import { TimerRing, type TimerValue } from './TimerRing';

const BUTTON_SIZE = 84;
const START_GLYPH = { size: 66, radius: 33 };
const STOP_GLYPH = { size: 32, radius: 8 };
const GLYPH_TIMING = { duration: 200 };

const ACTION_BY_PHASE = {
  ready: 'start',
  countdown: 'cancel',
  recording: 'stop',
  stopping: 'stop',
} as const;

interface RecordButtonProps {
  phase: CaptureState['phase'];
  /** Replaces the outline with a timer ring during a recording. */
  timer?: TimerValue;
  isDisabled: boolean;
  onPress: () => void;
}

export function RecordButton({
  phase,
  timer,
  isDisabled,
  onPress,
}: RecordButtonProps) {
  const { t } = useTranslation('record');
  const styles = useThemedStyles(createStyles);
  const action = ACTION_BY_PHASE[phase];
  const { size, radius } = action === 'start' ? START_GLYPH : STOP_GLYPH;
  const glyphStyle = useAnimatedStyle(() => ({
    width: withTiming(size, GLYPH_TIMING),
    height: withTiming(size, GLYPH_TIMING),
    borderRadius: withTiming(radius, GLYPH_TIMING),
  }));

  return (
    <LabelledControl
      label={t(`controls.${action}`)}
      aria-label={t(`controls.${action}Label`)}
      isDisabled={isDisabled}
      isBusy={phase === 'stopping'}
      onPress={onPress}
    >
      <View style={styles.button}>
        <View style={StyleSheet.absoluteFill}>
          {timer && action === 'stop' ? (
            <TimerRing
              timer={timer}
              size={BUTTON_SIZE}
              strokeWidth={6}
              color="text"
              trackColor="translucentTrack"
            />
          ) : (
            <View style={styles.outline} />
          )}
        </View>
        {phase === 'stopping' && (
          <View style={styles.spinner}>
            <Spinner tone="basic" />
          </View>
        )}
        <Animated.View
          style={[
            styles.glyph,
            phase === 'stopping' && styles.hidden,
            glyphStyle,
          ]}
        />
      </View>
    </LabelledControl>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    button: {
      width: BUTTON_SIZE,
      height: BUTTON_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
    },
    outline: {
      flex: 1,
      borderRadius: radii.pill,
      borderWidth: 4,
      borderColor: colors.text,
    },
    glyph: { backgroundColor: colors.danger },
    hidden: { opacity: 0 },
    spinner: { position: 'absolute' },
  });
