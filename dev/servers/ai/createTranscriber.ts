import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { cutTranscript, loadSample } from 'dev/samples/sample';
import { decodeAudio } from 'functions/src/analysis/audio/decodeAudio';
import { withTemporaryDirectory } from 'functions/src/withTemporaryDirectory';

import { createErrorReply, type Reply } from './replies';

const MAX_FILE_BYTES = 25 * 1024 * 1024;
const FILE_NAME = /\.(flac|mp3|mp4|mpeg|mpga|m4a|ogg|wav|webm)$/;

const requestSchema = z
  .strictObject({
    file: z.object({
      originalname: z.string().regex(FILE_NAME, 'Unsupported file format'),
      buffer: z.instanceof(Buffer),
    }),
    model: z.string().min(1),
    prompt: z.string().optional(),
    response_format: z.literal('json').optional(),
    language: z.string().optional(),
    languages: z.array(z.string()).optional(),
  })
  .refine(
    fields =>
      !fields[fields.model === 'gpt-transcribe' ? 'language' : 'languages'],
    'gpt-transcribe takes languages[], and other models take language',
  );

function hashAudio(bytes: Buffer): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Returns a sample transcript as long as the audio, or null if `bytes` cannot be decoded. */
function transcribeUnknownAudio(bytes: Buffer): Promise<string | null> {
  return withTemporaryDirectory(async directory => {
    const filePath = path.join(directory, 'upload');
    await writeFile(filePath, bytes);
    const audio = await decodeAudio(filePath);
    return audio && cutTranscript(loadSample('confident'), audio.durationSec);
  });
}

/** Recognises a registered recording by the hash of the FLAC file that the analysis derives from it. */
export function createTranscriber() {
  const transcriptsByHash = new Map<string, string>();

  /** Ignores a file that cannot be decoded, since the analysis never sends one. */
  async function registerTranscript(
    filePath: string,
    transcript: string,
  ): Promise<void> {
    const audio = await decodeAudio(filePath);
    if (audio) {
      transcriptsByHash.set(hashAudio(audio.flac), transcript);
    }
  }

  async function handleTranscription(fields: unknown): Promise<Reply> {
    const { data, error } = requestSchema.safeParse(fields);
    if (error) {
      return createErrorReply(400, 'invalid_value', z.prettifyError(error));
    }
    const bytes = data.file.buffer;
    if (bytes.length > MAX_FILE_BYTES) {
      return createErrorReply(413, 'file_too_large', 'file exceeds 25 MB');
    }
    const text =
      transcriptsByHash.get(hashAudio(bytes)) ??
      (await transcribeUnknownAudio(bytes));
    return text === null
      ? createErrorReply(400, 'invalid_value', 'file could not be decoded')
      : { status: 200, body: { text } };
  }

  return { registerTranscript, handleTranscription };
}
