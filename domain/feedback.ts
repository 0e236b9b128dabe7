import { roundToHundredths } from './rounding';
import type { Scores } from './scores';

export const MIN_PAUSE_SEC = 1;
export const LONG_PAUSE_SEC = 2;
/** Pitch with a standard deviation below this is reported as flat. */
export const FLAT_PITCH_SEMITONES = 2;

export interface TimeRange {
  startSec: number;
  endSec: number;
}

export interface WordTiming extends TimeRange {
  /** The word as spelled in the transcript, with its punctuation. */
  text: string;
}

/** A range of `splitWords(transcript)`; `endIndex` is exclusive. */
export interface WordRange {
  startIndex: number;
  endIndex: number;
}

export interface FillerOccurrence extends WordRange {
  /** The entry of the filler list, such as `um` for "Umm,". */
  word: string;
}

export interface PaceSample extends TimeRange {
  wpm: number;
}

export interface Tip {
  /** One imperative sentence that is valid without the recording, as it is shown again the next day. */
  action: string;
  /** One sentence on what happened in this recording. */
  evidence: string;
  /** Playback position of the evidence; null without word timings or a specific sentence. */
  startSec: number | null;
}

export const STRUCTURE_PARTS = ['opening', 'body', 'close'] as const;
export type StructurePart = (typeof STRUCTURE_PARTS)[number];

export interface Structure extends Record<StructurePart, boolean> {
  /** Pro only. One note per entry of STRUCTURE_PARTS. */
  notes?: [string, string, string];
}

export interface Feedback {
  sessionId: string;
  /** The transcription, with each um and uh restored from the audio. */
  transcript: string;
  /** The decoded duration. */
  durationSec: number;
  wordCount: number;
  wpm: number;
  fillerTotal: number;
  /** Most frequent first. */
  fillers: { word: string; count: number }[];
  fillerOccurrences: FillerOccurrence[];
  structure: Structure;
  scores: Scores;
  confidenceNote: string;
  tip: Tip;
  hedgeCount: number;
  usedDailyWord: boolean;
  /** One entry per word of `splitWords(transcript)`; empty when alignment failed. */
  wordTimings: WordTiming[];
  /** Consecutive windows; empty when alignment failed. */
  paceSamples: PaceSample[];
  /** Silences of at least MIN_PAUSE_SEC between words. */
  pauses: TimeRange[];
  /** Null when too little of the audio is voiced. */
  pitchSdSemitones: number | null;
  /** Amplitudes from 0 to 1, evenly spaced over the recording. */
  waveformPeaks: number[];
  strongestLineCount: number;
  /** Pro only. Quoted from the transcription as the AI service returned it. */
  strongestLines?: string[];
  /** Pro only. One range per entry of `strongestLines`. */
  strongestLineRanges?: WordRange[];
}

export function hasProFields(feedback: Feedback): boolean {
  return feedback.strongestLines !== undefined;
}

export function removeProFields(feedback: Feedback): Feedback {
  const freeFeedback = { ...feedback, structure: { ...feedback.structure } };
  delete freeFeedback.strongestLines;
  delete freeFeedback.strongestLineRanges;
  delete freeFeedback.structure.notes;
  return freeFeedback;
}

/** Times have 10 ms resolution; rounding removes the floating-point error of the subtraction. */
export function getDurationSec({ startSec, endSec }: TimeRange): number {
  return roundToHundredths(endSec - startSec);
}

export function isLongPause(pause: TimeRange): boolean {
  return getDurationSec(pause) >= LONG_PAUSE_SEC;
}
