import { cutSample } from 'dev/samples/cutSample';
import { cutTranscript, loadSample, type Sample } from 'dev/samples/sample';
import { createSpeechFeedback, type Speech } from 'dev/seed/createFeedback';
import type { SeedAccount } from 'dev/seed/createSeedAccount';
import { MS_PER_MINUTE } from 'domain/calendar';
import type { Feedback } from 'domain/feedback';
import { calculatePaceScore, calculateWpm } from 'domain/pace';
import { splitSentences } from 'domain/sentences';
import { isScoredSession, type ScoredSession } from 'domain/session';
import { tokeniseTranscript } from 'domain/words';
import type { MediaBucket } from 'functions/src/media/MediaBucket';
import { getObjectName } from 'functions/src/media/objectNames';

import { RECORDED_SESSION_COUNT } from './testLoginClient';

/** A sample stores only the end of each word, so a longer gap before it is a pause. */
const MAX_WORD_SEC = 0.6;
const STRONG_SENTENCE_INDEXES = [0, 5];

function listRecordedSessions({
  sessions,
}: SeedAccount): { session: ScoredSession; sample: Sample }[] {
  return sessions
    .filter(isScoredSession)
    .slice(-RECORDED_SESSION_COUNT)
    .map((session, index) => ({
      session,
      sample: loadSample(index % 2 === 0 ? 'confident' : 'steady'),
    }));
}

function cutSpeech(sample: Sample, durationSec: number): Speech {
  const transcript = cutTranscript(sample, durationSec);
  const tokens = tokeniseTranscript(transcript);
  const wordTimings = tokens.map(({ text }, index) => {
    const endSec = sample.wordEndTimesSec[index] ?? durationSec;
    const previousEndSec = sample.wordEndTimesSec[index - 1] ?? 0;
    return {
      text,
      startSec: Math.max(previousEndSec, endSec - MAX_WORD_SEC),
      endSec,
    };
  });
  const strongLineRanges = splitSentences(tokens, wordTimings).filter(
    (_, index) => STRONG_SENTENCE_INDEXES.includes(index),
  );
  return { transcript, wordTimings, strongLineRanges };
}

function createSampleFeedback(
  session: ScoredSession,
  sample: Sample,
): Feedback {
  const durationSec = Math.min(session.durationSec, sample.durationSec);
  const speech = cutSpeech(sample, durationSec);
  const pace = calculatePaceScore(
    calculateWpm(speech.wordTimings.length, durationSec),
  );
  return createSpeechFeedback(
    { ...session, durationSec, scores: { ...session.scores, pace } },
    speech,
  );
}

/** Gives the sessions that get a recording its words, pace and fillers, so that replay follows the transcript. */
export function matchSampleRecordings(account: SeedAccount): SeedAccount {
  const feedback = listRecordedSessions(account).map(({ session, sample }) =>
    createSampleFeedback(session, sample),
  );
  const sessions = account.sessions.map(session => {
    const { durationSec, fillerTotal, scores } =
      feedback.find(({ sessionId }) => sessionId === session.id) ?? session;
    return { ...session, durationSec, fillerTotal, scores };
  });
  return { ...account, sessions, feedback };
}

export async function uploadSampleRecordings(
  bucket: MediaBucket,
  account: SeedAccount,
): Promise<void> {
  const uploads = listRecordedSessions(account).map(
    async ({ session, sample }) => {
      const { id, durationSec, mediaKind: kind } = session;
      const { bytes } = await cutSample(
        sample,
        { durationSec, kind },
        { async registerTranscript() {} },
      );
      const objectName = getObjectName(account.user.id, id, kind);
      const { url, headers } = await bucket.createUploadUrl(objectName, {
        contentType: `${kind}/webm`,
        maxBytes: bytes.length,
        lifetimeMs: 10 * MS_PER_MINUTE,
      });
      const { ok, status } = await fetch(url, {
        method: 'PUT',
        headers,
        body: new Uint8Array(bytes),
      });
      if (!ok) {
        throw new Error(`The upload of ${objectName} returned HTTP ${status}`);
      }
    },
  );
  await Promise.all(uploads);
}
