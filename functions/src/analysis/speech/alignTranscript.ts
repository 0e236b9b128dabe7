import type { Alignment } from './Alignment';
import { decodeInChunks } from './chunks';
import { decodeSpeech, loadDictionary, loadModule } from './decoder';
import { normaliseLevel } from './normaliseLevel';
import {
  getTranscriptPronunciations,
  type PronunciationLookup,
} from './pronunciation';
import { analyseSpectra } from './spectrum';
import type { SpeechInput } from './SpeechAnalyser';
import { isPlausibleWordRate, matchesTranscript } from './transcriptMatch';

let dictionary: PronunciationLookup | undefined;

/** Blocks its thread. Returns null when `words` do not match the audio. */
export async function alignTranscript({
  samples,
  words,
}: SpeechInput): Promise<Alignment | null> {
  if (!isPlausibleWordRate({ samples, words })) {
    return null;
  }
  const lookUp = (dictionary ??= await loadDictionary());
  const pronunciations = getTranscriptPronunciations(words, lookUp);
  const soundswallower = await loadModule();
  const { segments, spectrogram } = await decodeInChunks(
    normaliseLevel(samples),
    pronunciations,
    (...chunk) => decodeSpeech(soundswallower, ...chunk),
  );
  const alignment = {
    segments,
    spectra: analyseSpectra(spectrogram),
    pronunciations,
  };
  return matchesTranscript(alignment) ? alignment : null;
}
