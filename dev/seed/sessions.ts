import { DEFAULT_DATE } from 'dev/fakes/createFakeClock';
import { MS_PER_SECOND } from 'domain/calendar';
import { createDraw, type DailyDraw } from 'domain/draw';
import type { Scores } from 'domain/scores';
import {
  createRecordedSession,
  type FailureReason,
  type ScoredSession,
  type Session,
  type SessionMetadata,
} from 'domain/session';

/** "Your best mistake": a free interview challenge with a 90 s target. */
export const DEFAULT_CHALLENGE_ID = 'interview-presence-3-a';

/** The overall score is 76, and the lowest skill is presence. */
const DEFAULT_SCORES: Scores = {
  clarity: 78,
  confidence: 72,
  pace: 100,
  presence: 61,
  charisma: 69,
};
const UPLOAD_DELAY_MS = 5 * MS_PER_SECOND;

type SessionOptions = Partial<SessionMetadata & Pick<Session, 'receivedAt'>>;

interface ScoredSessionOptions extends SessionOptions {
  scores?: Partial<Scores>;
  fillerTotal?: number;
}

/** A draw that is spun and not recorded. */
export function createSpunDraw({
  date = DEFAULT_DATE,
  challengeId = DEFAULT_CHALLENGE_ID,
  spunAt = Date.parse(`${date}T08:25:00Z`),
} = {}): DailyDraw {
  return createDraw({ date, challengeId, spunAt });
}

/** A session that is saved on the phone and not uploaded. The default id is `session-<date>`. */
export function createQueuedSession({
  date = DEFAULT_DATE,
  id = `session-${date}`,
  challengeId = DEFAULT_CHALLENGE_ID,
  mediaKind = 'audio',
  durationSec = 94,
  createdAt = Date.parse(`${date}T08:30:00Z`),
}: Partial<SessionMetadata> = {}): Session {
  return createRecordedSession({
    id,
    challengeId,
    date,
    mediaKind,
    durationSec,
    createdAt,
  });
}

function createReceivedSession(options: SessionOptions): Session {
  const session = createQueuedSession(options);
  return {
    ...session,
    receivedAt: options.receivedAt ?? session.createdAt + UPLOAD_DELAY_MS,
  };
}

export function createFailedSession(
  failureReason: FailureReason,
  options: SessionOptions = {},
): Session {
  return { ...createReceivedSession(options), status: 'failed', failureReason };
}

export function createScoredSession({
  scores,
  fillerTotal = 5,
  ...options
}: ScoredSessionOptions = {}): ScoredSession {
  return {
    ...createReceivedSession(options),
    status: 'scored',
    scores: { ...DEFAULT_SCORES, ...scores },
    fillerTotal,
  };
}
