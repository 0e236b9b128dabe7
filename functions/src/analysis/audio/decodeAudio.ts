import { execFile } from 'node:child_process';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { MAX_RECORDING_SEC, MAX_UPLOAD_BYTES } from 'domain/media';
import { roundToHundredths } from 'domain/rounding';

import { withTemporaryDirectory } from '../../withTemporaryDirectory';
import { SAMPLE_RATE_HZ } from '../speech/SpeechAnalyser';

/** `mov` includes mp4 and m4a, and `matroska` includes webm. None can reference another file. */
const INPUT_FORMATS = 'mov,matroska,wav,mp3,flac,ogg';
/** Enough to establish that a recording is too long. */
const MAX_DECODED_SEC = MAX_RECORDING_SEC + 5;
const FFMPEG_TIMEOUT_MS = 60_000;
/** ffmpeg logs these errors and can still exit with code 0. */
const TRUNCATION_ERROR = /File ended prematurely|partial file/;

const FILTER_GRAPH = [
  `[0:a:0]aformat=sample_fmts=s16:sample_rates=${SAMPLE_RATE_HZ}:channel_layouts=mono`,
  `atrim=end_sample=${MAX_DECODED_SEC * SAMPLE_RATE_HZ}`,
  'asplit[pcm][flac]',
].join(',');

export interface DecodedAudio {
  /** Mono PCM from -1 to 1 at SAMPLE_RATE_HZ. */
  samples: Float32Array;
  /** The same samples as a FLAC file, without the video or metadata of the recording. */
  flac: Buffer;
  durationSec: number;
}

/** Resolves with whether ffmpeg accepted its input; rejects if it is missing or was killed. */
function runFfmpeg(args: string[]): Promise<boolean> {
  return new Promise((resolve, reject) => {
    execFile(
      'ffmpeg',
      args,
      { timeout: FFMPEG_TIMEOUT_MS, killSignal: 'SIGKILL' },
      (error, _stdout, stderr) => {
        if (error && typeof error.code !== 'number') {
          reject(error);
        } else {
          resolve(!error && !TRUNCATION_ERROR.test(stderr));
        }
      },
    );
  });
}

/** Decodes the first audio track. Returns null for a file that is oversized, damaged, not media or without audio. */
export async function decodeAudio(
  filePath: string,
): Promise<DecodedAudio | null> {
  const { size } = await stat(filePath);
  if (size > MAX_UPLOAD_BYTES.video) {
    return null;
  }

  return withTemporaryDirectory(async directory => {
    const pcmPath = path.join(directory, 'audio.pcm');
    const flacPath = path.join(directory, 'audio.flac');
    const isDecoded = await runFfmpeg([
      ...['-nostdin', '-xerror', '-loglevel', 'error'],
      ...['-protocol_whitelist', 'file', '-format_whitelist', INPUT_FORMATS],
      ...['-i', `file:${filePath}`, '-filter_complex', FILTER_GRAPH],
      ...['-map', '[pcm]', '-f', 'f32le', pcmPath],
      ...['-map', '[flac]', '-map_metadata', '-1', flacPath],
    ]);
    if (!isDecoded) {
      return null;
    }

    const pcm = await readFile(pcmPath);
    const samples = new Float32Array(
      pcm.buffer,
      pcm.byteOffset,
      pcm.byteLength / Float32Array.BYTES_PER_ELEMENT,
    );
    return {
      samples,
      flac: await readFile(flacPath),
      durationSec: roundToHundredths(samples.length / SAMPLE_RATE_HZ),
    };
  });
}
