import { useMemo } from 'react';

import { calculateWeeklyChange, type WeeklyChange } from 'domain/weeklyTrend';
import { useAccountState } from 'hooks/useAccount';

export function useWeeklyChange(): WeeklyChange | null {
  const snapshots = useAccountState(state => state.speakingIndex.snapshots);
  const today = useAccountState(state => state.today);
  return useMemo(
    () => calculateWeeklyChange(snapshots, today),
    [snapshots, today],
  );
}
