import type { CalendarDate } from 'domain/calendar';
import type { DailyDraw } from 'domain/draw';
import type { Session } from 'domain/session';

import type { AccountData } from '../AccountState';

type History = Pick<AccountData, 'draws' | 'sessions'>;
type DatedRecords = Readonly<Record<string, { date: CalendarDate }>>;

/** The history is stored by month, so the size of a write does not grow with it. */
export interface MonthRecord {
  draws: DailyDraw[];
  sessions: Session[];
}

export const EMPTY_HISTORY: History = { draws: {}, sessions: {} };

function getMonth({ date }: { date: CalendarDate }): string {
  return date.slice(0, 'YYYY-MM'.length);
}

/** Returns the month of each value of `records` that `otherRecords` lacks or has replaced. */
function listUnsharedMonths(
  records: DatedRecords,
  otherRecords: DatedRecords,
): string[] {
  if (records === otherRecords) {
    return [];
  }
  return Object.keys(records)
    .filter(key => records[key] !== otherRecords[key])
    .flatMap(key => records[key] ?? [])
    .map(getMonth);
}

/** Returns the new content of each `YYYY-MM` month that differs between the two histories. */
export function createChangedMonthRecords(
  previous: History,
  next: History,
): Map<string, MonthRecord> {
  const changedMonths = [
    ...listUnsharedMonths(next.draws, previous.draws),
    ...listUnsharedMonths(next.sessions, previous.sessions),
    ...listUnsharedMonths(previous.sessions, next.sessions),
  ];
  const records = new Map<string, MonthRecord>(
    changedMonths.map(month => [month, { draws: [], sessions: [] }]),
  );
  if (records.size > 0) {
    Object.values(next.draws).forEach(draw =>
      records.get(getMonth(draw))?.draws.push(draw),
    );
    Object.values(next.sessions).forEach(session =>
      records.get(getMonth(session))?.sessions.push(session),
    );
  }
  return records;
}

export function joinMonthRecords(records: MonthRecord[]): History {
  const draws: Record<CalendarDate, DailyDraw> = {};
  const sessions: Record<string, Session> = {};
  for (const record of records) {
    record.draws.forEach(draw => (draws[draw.date] = draw));
    record.sessions.forEach(session => (sessions[session.id] = session));
  }
  return { draws, sessions };
}
