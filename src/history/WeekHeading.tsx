import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SectionLabel } from 'components/SectionLabel';
import { spacing } from 'constants/theme/layout';
import {
  type CalendarDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekStart,
} from 'domain/calendar';
import { useAccountState } from 'hooks/useAccount';
import { formatShortDate } from 'i18n/format';

export function WeekHeading({ date }: { date: CalendarDate }) {
  const { t } = useTranslation('history');
  const today = useAccountState(state => state.today);
  const weekStart = getWeekStart(date);
  const weekOffset =
    countDaysBetween(weekStart, getWeekStart(today)) / DAYS_PER_WEEK;
  const recentWeekName = [t('thisWeek'), t('lastWeek')][weekOffset];

  return (
    <SectionLabel style={styles.heading}>
      {recentWeekName ??
        t('weekOf', { date: formatShortDate(weekStart, today) })}
    </SectionLabel>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xl, marginBottom: spacing.md },
});
