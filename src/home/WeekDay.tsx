import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CheckCircle } from 'components/CheckCircle';
import { Text } from 'components/Text';
import { radii, spacing } from 'constants/theme/layout';
import type { Palette } from 'constants/theme/palette';
import { MAX_SINGLE_ROW_FONT_SCALE } from 'constants/theme/typography';
import type { CalendarDate } from 'domain/calendar';
import { useAccountState } from 'hooks/useAccount';
import { useThemedStyles } from 'hooks/useTheme';
import { formatDate } from 'i18n/format';
import type { AccountState } from 'store/AccountState';

const CIRCLE_SIZE = 32;

function selectDayStatus({ draws, today }: AccountState, date: CalendarDate) {
  if (date > today) {
    return 'future';
  }
  if (draws[date]?.completed) {
    return 'completed';
  }
  return date === today ? 'today' : 'missed';
}

export function WeekDay({ date }: { date: CalendarDate }) {
  const { t } = useTranslation('home');
  const styles = useThemedStyles(createStyles);
  const status = useAccountState(state => selectDayStatus(state, date));

  return (
    <View
      accessible
      role="img"
      aria-label={t(`week.${status}`, { date: formatDate(date, 'full') })}
      style={styles.day}
    >
      <Text
        variant="caption"
        tone="secondary"
        maxFontSizeMultiplier={MAX_SINGLE_ROW_FONT_SCALE}
      >
        {formatDate(date, 'weekday').charAt(0)}
      </Text>
      {status === 'completed' ? (
        <CheckCircle isChecked size={CIRCLE_SIZE} />
      ) : (
        <View style={[styles.circle, status === 'today' && styles.today]}>
          <Text
            variant="caption"
            weight="semibold"
            tone={status === 'today' ? 'primary' : 'basic'}
            maxFontSizeMultiplier={MAX_SINGLE_ROW_FONT_SCALE}
          >
            {formatDate(date, 'day')}
          </Text>
        </View>
      )}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    day: { alignItems: 'center', gap: spacing.xs },
    circle: {
      width: CIRCLE_SIZE,
      height: CIRCLE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.inset,
    },
    today: {
      borderWidth: 2,
      borderColor: colors.primary,
      backgroundColor: colors.card,
    },
  });
