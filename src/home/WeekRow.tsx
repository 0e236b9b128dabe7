import { StyleSheet } from 'react-native';

import { Card } from 'components/Card';
import { spacing } from 'constants/theme/layout';
import { addDays, DAYS_PER_WEEK, getWeekStart } from 'domain/calendar';
import { useAccountState } from 'hooks/useAccount';

import { WeekDay } from './WeekDay';

export function WeekRow() {
  const weekStart = useAccountState(state => getWeekStart(state.today));
  const dates = Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    addDays(weekStart, index),
  );

  return (
    <Card style={styles.card}>
      {dates.map(date => (
        <WeekDay key={date} date={date} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 0,
    padding: spacing.md,
  },
});
