import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from 'components/Text';
import { formatDuration } from 'i18n/format';

import { CountdownDigit } from './CountdownDigit';
import { TimerRing, type TimerValue } from './TimerRing';
import { useIsShortScreen } from './useIsShortScreen';

const RING = { size: 222, strokeWidth: 10 };
const SMALL_RING = { size: 136, strokeWidth: 8 };
/** Larger text does not fit inside the ring. */
const MAX_TIMER_FONT_SCALE = 1.2;

interface AudioTimerProps {
  timer: TimerValue;
  /** Replaces the time during the countdown. */
  countdownSec: number | null;
}

export function AudioTimer({ timer, countdownSec }: AudioTimerProps) {
  const { t } = useTranslation('record');
  const isShortScreen = useIsShortScreen();

  return (
    <TimerRing
      timer={timer}
      color="primaryText"
      trackColor="inset"
      {...(isShortScreen ? SMALL_RING : RING)}
    >
      {countdownSec === null ? (
        <View accessible role="timer">
          <Text
            variant="figure"
            align="center"
            maxFontSizeMultiplier={MAX_TIMER_FONT_SCALE}
            style={!isShortScreen && styles.largeTime}
          >
            {formatDuration(timer.elapsedSec)}
          </Text>
          <Text
            tone="secondary"
            align="center"
            maxFontSizeMultiplier={MAX_TIMER_FONT_SCALE}
          >
            {t('status.target', { target: formatDuration(timer.targetSec) })}
          </Text>
        </View>
      ) : (
        <CountdownDigit remainingSec={countdownSec} />
      )}
    </TimerRing>
  );
}

const styles = StyleSheet.create({
  largeTime: { fontSize: 56, lineHeight: 62, letterSpacing: -2 },
});
