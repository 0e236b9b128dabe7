import type { CalendarDate, EpochMs } from 'domain/calendar';
import type { DrawsByDate } from 'domain/draw';
import type { Goal } from 'domain/goal';
import type { MediaFile, MediaKind } from 'domain/media';
import type { Session } from 'domain/session';
import type { SpeakingIndex } from 'domain/speakingIndex';
import type { Streak } from 'domain/streak';
import type { Profile, User } from 'domain/user';

export type SessionsById = Readonly<Record<string, Session>>;

/** A recording that is in progress or was interrupted. The upload queue ignores it. */
export interface Draft {
  sessionId: string;
  date: CalendarDate;
  challengeId: string;
  file: MediaFile;
  startedAt: EpochMs;
  /** Null while recording; set when an interrupted recording is long enough to score. */
  durationSec: number | null;
  /** For a retake: the session to delete once this one is saved. */
  replacedSessionId: string | null;
}

/** The files of a session that was recorded on this phone. */
export interface LocalRecording {
  file: MediaFile;
  /** The file to analyse: the extracted audio of a video, otherwise `file`. Null before extraction. */
  analysisFile: MediaFile | null;
  uploadedKinds: MediaKind[];
}

/** Local changes that the server has not acknowledged. */
export interface Outbox {
  profile: Partial<Profile>;
  goal: Partial<Goal>;
  drawDates: CalendarDate[];
  deletedSessionIds: string[];
}

/** The part of an account that is persisted on the phone. */
export interface AccountData {
  user: User;
  goal: Goal | null;
  draws: DrawsByDate;
  sessions: SessionsById;
  /** The date of each recently deleted scored session, which still uses that date's quota. */
  deletedScoreDates: CalendarDate[];
  /** Derived from `draws` and `today`. */
  streak: Streak;
  /** Derived from `sessions`. */
  speakingIndex: SpeakingIndex;
  draft: Draft | null;
  /** By session id. */
  recordings: Readonly<Record<string, LocalRecording>>;
  /** The mode of the last recording on this phone. */
  preferredMediaKind: MediaKind;
  outbox: Outbox;
  syncCursor: string | null;
  /** False until the first sync of an existing account on this phone completes. */
  isRestored: boolean;
}

export interface AccountState extends AccountData {
  /** The practice date. It changes at midnight and on foreground. */
  today: CalendarDate;
  isOnline: boolean;
  /** The last sync or upload could not reach the server, and a retry is scheduled. */
  isServerUnreachable: boolean;
  /** The uploaded fraction of the analysis file, from 0 to 1, by session id. */
  uploadProgress: Readonly<Record<string, number>>;
}
