import { getFilledPause } from 'domain/fillers';

import { decodeSegments, loadDictionary } from './decoder';
import { sliceFrames, type Frame } from './frames';
import { buildGrammar } from './grammar';
import { getVoicedPitches } from './pitch';
import { getPronunciations } from './pronunciation';
import type { AlignedWord, SpeechInput } from './SpeechAnalyser';

const MIN_ALIGNED_WORD_RATIO = 0.8;
const MIN_VOICED_FRAME_COUNT = 10;

export interface AlignmentInput extends SpeechInput {
  frames: Frame[];
}

const dictionary = loadDictionary();

/** Returns null when `words` do not match the audio. */
export async function alignWords({
  samples,
  words,
  frames,
}: AlignmentInput): Promise<AlignedWord[] | null> {
  if (words.length === 0 || frames.length === 0) {
    return null;
  }
  const lookUp = await dictionary;
  const segments = await decodeSegments(
    samples,
    buildGrammar(words.map(word => getPronunciations(word, lookUp))),
  );
  if (
    segments.filter(({ kind }) => kind === 'word').length <
    MIN_ALIGNED_WORD_RATIO * words.length
  ) {
    return null;
  }
  const alignedWords: AlignedWord[] = [];
  let nextIndex = 0;
  function appendWords(endIndex: number, startSec: number, endSec: number) {
    for (const text of words.slice(nextIndex, endIndex)) {
      alignedWords.push({ text, startSec, endSec, isRestored: false });
    }
    nextIndex = endIndex;
  }
  for (const segment of segments) {
    const { startSec, endSec } = segment;
    if (segment.kind === 'word') {
      appendWords(segment.wordIndex, startSec, startSec);
      appendWords(segment.wordIndex + 1, startSec, endSec);
    } else if (
      segment.kind === 'filledPause' &&
      getVoicedPitches(sliceFrames(frames, segment)).length >=
        MIN_VOICED_FRAME_COUNT
    ) {
      alignedWords.push({
        text: segment.text,
        startSec,
        endSec,
        isRestored: true,
      });
    }
  }
  const lastEndSec = alignedWords.at(-1)?.endSec ?? 0;
  appendWords(words.length, lastEndSec, lastEndSec);
  return alignedWords.filter(
    (word, index) =>
      !word.isRestored ||
      ![alignedWords[index - 1], alignedWords[index + 1]].some(
        neighbour =>
          neighbour && !neighbour.isRestored && getFilledPause(neighbour.text),
      ),
  );
}
