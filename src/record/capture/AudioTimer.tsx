import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from 'components/Text';
import { formatDuration } from 'i18n/format';

import { CountdownDigit } from './CountdownDigit';
import { TimerRing, type TimerValue } from './TimerRing';

interface AudioTimerProps {
  timer: TimerValue;
  /** Replaces the time during the countdown. */
  countdownSec: number | null;
}

export function AudioTimer({ timer, countdownSec }: AudioTimerProps) {
  const { t } = useTranslation('record');

  return (
    <TimerRing
      timer={timer}
      color="primaryText"
      trackColor="inset"
      size={222}
      strokeWidth={10}
    >
      {countdownSec === null ? (
        <View accessible role="timer">
          <Text
            variant="figure"
            align="center"
            allowFontScaling={false}
            style={styles.time}
          >
            {formatDuration(timer.elapsedSec)}
          </Text>
          <Text tone="secondary" align="center">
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
  time: { fontSize: 56, lineHeight: 62, letterSpacing: 0 },
});
