import { getDurationSec, MIN_PAUSE_SEC, type TimeRange } from 'domain/feedback';

import { FRAMES_PER_SEC, type Frame } from './frames';
import { findRuns } from './runs';

/** A shorter periodic sound is a click or a creak, not a syllable. */
const MIN_SYLLABLE_FRAME_COUNT = 4;
const MIN_SYLLABLE_LEVEL_DB = -20;

function isSyllableFrame({ pitchHz, levelDb }: Frame): boolean {
  return pitchHz !== null && levelDb >= MIN_SYLLABLE_LEVEL_DB;
}

function findSyllables(frames: readonly Frame[]): TimeRange[] {
  const runs = findRuns(frames.map(isSyllableFrame), {
    minLength: MIN_SYLLABLE_FRAME_COUNT,
  });
  return runs.map(({ startIndex, endIndex }) => ({
    startSec: startIndex / FRAMES_PER_SEC,
    endSec: endIndex / FRAMES_PER_SEC,
  }));
}

/**
 * Returns the intervals of at least MIN_PAUSE_SEC without speech, excluding leading and
 * trailing silence. Voiced audio is speech even where `words` has no entry for it.
 */
export function findPauses(
  frames: readonly Frame[],
  words: readonly TimeRange[],
): TimeRange[] {
  const spokenWords = words.filter(word => getDurationSec(word) > 0);
  const speechRanges = [...spokenWords, ...findSyllables(frames)].sort(
    (first, second) => first.startSec - second.startSec,
  );
  const pauses = [];
  let speechEndSec = speechRanges[0]?.endSec ?? 0;
  for (const { startSec, endSec } of speechRanges) {
    const gap = { startSec: speechEndSec, endSec: startSec };
    if (getDurationSec(gap) >= MIN_PAUSE_SEC) {
      pauses.push(gap);
    }
    speechEndSec = Math.max(speechEndSec, endSec);
  }
  return pauses;
}
