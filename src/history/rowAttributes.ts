import { getWeekStart } from 'domain/calendar';
import type { Session } from 'domain/session';

export interface RowAttributes {
  isFirstOfWeek: boolean;
  isLastOfWeek: boolean;
  /** An earlier session of the same date is scored, so this one does not count towards the index. */
  isPractice: boolean;
}

/** Reads only the rows near `index`, so the cost does not depend on the length of the history. */
export function getRowAttributes(
  sessionsNewestFirst: readonly Session[],
  index: number,
): RowAttributes {
  const [newerDate, date, olderDate] = [index - 1, index, index + 1].map(
    rowIndex => sessionsNewestFirst[rowIndex]?.date,
  );
  const [newerWeek, week, olderWeek] = [newerDate, date, olderDate].map(
    rowDate => rowDate && getWeekStart(rowDate),
  );

  let isPractice = false;
  for (
    let olderIndex = index + 1;
    sessionsNewestFirst[olderIndex]?.date === date;
    olderIndex += 1
  ) {
    isPractice ||= sessionsNewestFirst[olderIndex]?.status === 'scored';
  }
  return {
    isFirstOfWeek: week !== newerWeek,
    isLastOfWeek: week !== olderWeek,
    isPractice,
  };
}
