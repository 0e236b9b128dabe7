import {
  compareSessions,
  isPendingSession,
  type Session,
} from 'domain/session';

import type { AccountState } from '../AccountState';

export interface Job {
  /** `analysis` uploads the analysis file and scores it; `video` uploads the video afterwards. */
  type: 'analysis' | 'video';
  sessionId: string;
}

export function getJobKey({ type, sessionId }: Job): string {
  return `${type}/${sessionId}`;
}

function needsAnalysis(session: Session): boolean {
  return (
    isPendingSession(session) || session.failureReason === 'ai_unavailable'
  );
}

/** The user waits for the latest date. Within a date, the earliest recording gets the quota. */
function compareByPriority(first: Session, second: Session): number {
  return first.date === second.date
    ? compareSessions(first, second)
    : compareSessions(second, first);
}

/** Returns the outstanding work in priority order: every analysis precedes every video. */
export function listJobs({ sessions, recordings, draft }: AccountState): Job[] {
  // Scoring a session while its retake is being recorded would use the retake's quota.
  const replacedSessionId =
    draft?.durationSec === null ? draft.replacedSessionId : null;
  const analysisJobs = Object.values(sessions)
    .filter(
      session => needsAnalysis(session) && session.id !== replacedSessionId,
    )
    .sort(compareByPriority)
    .map(({ id }): Job => ({ type: 'analysis', sessionId: id }));
  const videoJobs = Object.entries(recordings)
    .filter(
      ([, { file, uploadedKinds }]) =>
        file.kind === 'video' &&
        uploadedKinds.includes('audio') &&
        !uploadedKinds.includes('video'),
    )
    .map(([sessionId]): Job => ({ type: 'video', sessionId }));
  return [...analysisJobs, ...videoJobs];
}
