import type { Challenge } from 'domain/challenge';
import { splitWords } from 'domain/words';
import type { ScoringRequest } from 'functions/src/analysis/ai/ScoringRequest';
import type { Scoring } from 'functions/src/analysis/ai/scoringResponse';
import { buildScoringRequest } from 'functions/src/analysis/buildScoringRequest';
import {
  type Answer,
  measureAnswer,
} from 'functions/src/analysis/measureAnswer';
import type {
  AlignedWord,
  SpeechMeasures,
} from 'functions/src/analysis/speech/SpeechAnalyser';

export const DAILY_WORD = 'candid';

export const CHALLENGE: Challenge = {
  id: 'late-learner',
  title: 'Late learner',
  prompt: 'What did you learn later than most people?',
  scenario: 'social',
  skill: 'charisma',
  difficulty: 2,
  targetSeconds: 120,
  proOnly: false,
  hints: { opening: 'Name it.', body: 'Tell the story.', close: 'Sum up.' },
};

/** Gives each word 0.5 s. A word with the prefix `+`, as in "+um", is marked as restored. */
export function createAlignedWords(spokenText: string): AlignedWord[] {
  return splitWords(spokenText).map((word, index) => ({
    text: word.replace('+', ''),
    isRestored: word.startsWith('+'),
    startSec: index / 2,
    endSec: (index + 1) / 2,
  }));
}

/** Returns the measured answer of a 30 s recording. */
export function createAnswer(
  transcription: string,
  speechOverrides: Partial<SpeechMeasures> = {},
): Answer {
  const speech = {
    alignedWords: createAlignedWords(transcription),
    pauses: [],
    pitchSdSemitones: 2.5,
    waveformPeaks: [0, 1],
    ...speechOverrides,
  };
  return measureAnswer({ durationSec: 30, transcription, speech }, DAILY_WORD);
}

export function createScoringRequest(
  transcription = 'I like it. It was, like, fun.',
  speechOverrides: Partial<SpeechMeasures> = {},
): ScoringRequest {
  const answer = createAnswer(transcription, speechOverrides);
  return buildScoringRequest(answer, CHALLENGE, DAILY_WORD);
}

export function createScoring(overrides: Partial<Scoring> = {}): Scoring {
  return {
    fillerLikeIndexes: [],
    structure: {
      opening: { isPresent: true, note: 'A direct start.' },
      body: { isPresent: true, note: 'One story.' },
      close: { isPresent: false, note: 'End on the lesson.' },
    },
    strongestSentenceIndexes: [0],
    confidenceNote: 'You sounded calm.',
    scores: { clarity: 70, confidence: 60, presence: 50, charisma: 40 },
    tip: { sentenceIndex: null, evidence: 'You sped up.', action: 'Pause.' },
    ...overrides,
  };
}
