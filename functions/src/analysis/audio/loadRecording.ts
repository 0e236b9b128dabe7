import {
  DURATION_TOLERANCE_SEC,
  MAX_RECORDING_SEC,
  MIN_RECORDING_SEC,
} from 'domain/media';
import type { RejectionReason } from 'domain/session';

import { containsSpeech } from './containsSpeech';
import { decodeAudio, type DecodedAudio } from './decodeAudio';

type LoadResult =
  | { status: 'loaded'; audio: DecodedAudio }
  | { status: 'failed'; reason: RejectionReason };

/** Decodes a recording and applies every check that needs no transcription. */
export async function loadRecording(filePath: string): Promise<LoadResult> {
  const audio = await decodeAudio(filePath);
  if (!audio) {
    return { status: 'failed', reason: 'invalid_media' };
  }
  if (
    audio.durationSec < MIN_RECORDING_SEC - DURATION_TOLERANCE_SEC ||
    audio.durationSec > MAX_RECORDING_SEC + DURATION_TOLERANCE_SEC
  ) {
    return { status: 'failed', reason: 'invalid_duration' };
  }
  return containsSpeech(audio.samples)
    ? { status: 'loaded', audio }
    : { status: 'failed', reason: 'no_speech' };
}
