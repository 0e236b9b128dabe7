import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { addDays, DAYS_PER_WEEK, getWeekStart } from 'domain/calendar';
import { calculateOverallScore } from 'domain/scores';
import type { ScoredSession } from 'domain/session';
import { selectCountedSessions } from 'domain/speakingIndex';
import { listWeeklySnapshots } from 'domain/weeklyTrend';
import { useAccountState } from 'hooks/useAccount';
import { formatDate } from 'i18n/format';
import type { AccountState } from 'store/AccountState';
import { selectSessionsOfDate } from 'store/selectors';

import { getMetricValue, type TrendMetric } from './trendMetrics';

const WEEK_COUNT = 12;

interface TrendSeries {
  interval: 'day' | 'week';
  /** Oldest first. */
  values: number[];
  axisLabels: string[];
}

function selectCountedSessionsOfWeek(state: AccountState): ScoredSession[] {
  const weekStart = getWeekStart(state.today);
  const sessionsByDay = Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    selectSessionsOfDate(state, addDays(weekStart, index)),
  );
  return selectCountedSessions(sessionsByDay.flat());
}

/** The first week has a single snapshot, so its series holds the score of each day. */
export function useTrendSeries(metric: TrendMetric): TrendSeries {
  const { t } = useTranslation('progress');
  const snapshots = useAccountState(state => state.speakingIndex.snapshots);
  const today = useAccountState(state => state.today);
  const sessions = useAccountState(useShallow(selectCountedSessionsOfWeek));
  const weeks = listWeeklySnapshots(snapshots, today, WEEK_COUNT);

  if (weeks[0] && weeks.length > 1) {
    return {
      interval: 'week',
      values: weeks.map(week => getMetricValue(week, metric)),
      axisLabels: [
        formatDate(weeks[0].weekStart, 'dayMonth'),
        t('trends.thisWeek'),
      ],
    };
  }
  return {
    interval: 'day',
    values: sessions.map(({ scores }) =>
      getMetricValue(
        { scores, overall: calculateOverallScore(scores) },
        metric,
      ),
    ),
    axisLabels: sessions.map(({ date }) => formatDate(date, 'weekdayShort')),
  };
}
