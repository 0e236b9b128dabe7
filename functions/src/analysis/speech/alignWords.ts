import { alignTranscript } from './alignTranscript';
import { detectFilledPauses, selectMissingFilledPauses } from './filledPauses';
import { shortenSilences } from './silences';
import type { AlignedWord, SpeechInput } from './SpeechAnalyser';
import { isReliableAlignment } from './transcriptMatch';
import { getWordTimings } from './wordTimings';

/** Times `words` and inserts the um and uh that they lack. Returns null when they do not match the audio. */
export async function alignWords({
  samples,
  words,
}: SpeechInput): Promise<AlignedWord[] | null> {
  const audio = shortenSilences(samples);
  const alignment = await alignTranscript({ samples: audio.samples, words });
  if (!alignment) {
    return null;
  }
  const alignedWords = getWordTimings(words, alignment.segments).map(
    timing => ({ ...timing, isRestored: false }),
  );
  const filledPauses = isReliableAlignment(alignment)
    ? selectMissingFilledPauses(detectFilledPauses(alignment), words)
    : [];
  // Inserting from the end keeps the earlier indexes valid.
  for (const {
    insertionIndex,
    text,
    startSec,
    endSec,
  } of filledPauses.reverse()) {
    alignedWords.splice(insertionIndex, 0, {
      text,
      startSec,
      endSec,
      isRestored: true,
    });
  }
  return alignedWords.map(word => ({
    ...word,
    ...audio.convertToOriginalRange(word),
  }));
}
