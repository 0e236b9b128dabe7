import type { TimeRange, WordTiming } from 'domain/feedback';

export const SAMPLE_RATE_HZ = 16_000;

export interface SpeechInput {
  /** Mono PCM from -1 to 1 at SAMPLE_RATE_HZ. */
  samples: Float32Array;
  /** `splitWords` of the transcription. */
  words: string[];
}

export interface AlignedWord extends WordTiming {
  /** An "um" or "uh" that is in the audio and not in the input `words`. */
  isRestored: boolean;
}

export interface SpeechMeasures {
  /** Every input word in order, with the restored ones between them; null when alignment failed. */
  alignedWords: AlignedWord[] | null;
  pauses: TimeRange[];
  pitchSdSemitones: number | null;
  waveformPeaks: number[];
}

export interface SpeechAnalyser {
  /** Does not reject when alignment fails or times out: `alignedWords` is then null. */
  measureSpeech(input: SpeechInput): Promise<SpeechMeasures>;
}
