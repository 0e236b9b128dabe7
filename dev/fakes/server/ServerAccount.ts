import type { SeedAccount } from 'dev/seed/createSeedAccount';
import type { CalendarDate } from 'domain/calendar';
import { type DailyDraw, mergeDraws } from 'domain/draw';
import type { Feedback } from 'domain/feedback';
import type { Goal } from 'domain/goal';
import type { MediaKind } from 'domain/media';
import type { Session } from 'domain/session';
import type { User } from 'domain/user';

/** What the in-memory server stores for one user. */
export interface ServerAccount {
  user: User;
  goal: Goal | null;
  draws: Map<CalendarDate, DailyDraw>;
  sessions: Map<string, Session>;
  /** A scored session without an entry gets generated feedback. */
  feedback: Map<string, Feedback>;
  deletedSessionIds: Set<string>;
  /** The uploaded files, by session id. */
  media: Map<string, Set<MediaKind>>;
  /** The used quota of each date. */
  scoredCounts: Map<CalendarDate, number>;
  /** The draw date or session id of every write. A sync cursor is an index into it. */
  changeLog: string[];
}

export function storeDraw(account: ServerAccount, draw: DailyDraw): void {
  account.draws.set(
    draw.date,
    mergeDraws(account.draws.get(draw.date) ?? draw, draw),
  );
  account.changeLog.push(draw.date);
}

export function storeSession(account: ServerAccount, session: Session): void {
  const { id, date, status } = session;
  account.sessions.set(id, session);
  account.changeLog.push(id);
  if (status === 'scored') {
    account.scoredCounts.set(date, (account.scoredCounts.get(date) ?? 0) + 1);
  }
}

export function storeMedia(
  { media }: ServerAccount,
  sessionId: string,
  kind: MediaKind,
): void {
  media.set(sessionId, new Set(media.get(sessionId)).add(kind));
}

export function removeSession(account: ServerAccount, sessionId: string): void {
  account.sessions.delete(sessionId);
  account.feedback.delete(sessionId);
  account.media.delete(sessionId);
  account.deletedSessionIds.add(sessionId);
  account.changeLog.push(sessionId);
}

/** Omits the sessions of `seed` that the server has not received. */
export function createServerAccount(seed: SeedAccount): ServerAccount {
  const account: ServerAccount = {
    user: seed.user,
    goal: seed.goal,
    draws: new Map(),
    sessions: new Map(),
    feedback: new Map(seed.feedback.map(entry => [entry.sessionId, entry])),
    deletedSessionIds: new Set(),
    media: new Map(),
    scoredCounts: new Map(),
    changeLog: [],
  };
  seed.draws.forEach(draw => storeDraw(account, draw));
  for (const session of seed.sessions) {
    if (session.receivedAt !== null) {
      storeSession(account, session);
      account.media.set(session.id, new Set(['audio', session.mediaKind]));
    }
  }
  return account;
}
