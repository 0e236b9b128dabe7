import { splitWords } from 'domain/words';
import { decodeAudio } from 'functions/src/analysis/audio/decodeAudio';
import {
  SAMPLE_RATE_HZ,
  type SpeechInput,
} from 'functions/src/analysis/speech/SpeechAnalyser';

import type { SampleId } from '../samples/catalogue';
import { cutTranscript, getSamplePaths, loadSample } from '../samples/sample';

/** Returns the first `durationSec` of a synthesised sample with the words that are spoken in it. */
export async function loadSampleSpeech(
  sampleId: SampleId,
  durationSec: number,
): Promise<SpeechInput> {
  const audio = await decodeAudio(getSamplePaths(sampleId).audioPath);
  if (!audio) {
    throw new Error(`The audio of sampleId ${sampleId} cannot be decoded`);
  }
  return {
    samples: audio.samples.slice(0, durationSec * SAMPLE_RATE_HZ),
    words: splitWords(cutTranscript(loadSample(sampleId), durationSec)),
  };
}
