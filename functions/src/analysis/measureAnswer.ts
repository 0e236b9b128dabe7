import { containsDailyWord } from 'domain/dailyWordUse';
import type { Feedback } from 'domain/feedback';
import { findHedges } from 'domain/hedges';
import { calculatePaceSamples, calculateWpm } from 'domain/pace';

import type { SpeechMeasures } from './speech/SpeechAnalyser';
import { buildTranscript, type Transcript } from './transcript';

export interface TranscribedRecording {
  durationSec: number;
  transcription: string;
  speech: SpeechMeasures;
}

/** Everything that is known about an answer before the scoring model reads it. */
export interface Answer {
  transcript: Transcript;
  measures: Pick<
    Feedback,
    | 'durationSec'
    | 'wordCount'
    | 'wpm'
    | 'hedgeCount'
    | 'usedDailyWord'
    | 'paceSamples'
    | 'pauses'
    | 'pitchSdSemitones'
    | 'waveformPeaks'
  >;
}

export function measureAnswer(
  { durationSec, transcription, speech }: TranscribedRecording,
  dailyWord: string,
): Answer {
  const transcript = buildTranscript(transcription, speech.alignedWords ?? []);
  const { tokens, wordTimings } = transcript;
  return {
    transcript,
    measures: {
      durationSec,
      wordCount: tokens.length,
      wpm: calculateWpm(tokens.length, durationSec),
      hedgeCount: findHedges(tokens).length,
      usedDailyWord: containsDailyWord(tokens, dailyWord),
      paceSamples: calculatePaceSamples(wordTimings, durationSec),
      pauses: speech.pauses,
      pitchSdSemitones: speech.pitchSdSemitones,
      waveformPeaks: speech.waveformPeaks,
    },
  };
}
