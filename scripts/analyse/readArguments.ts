import { isUtf8 } from 'node:buffer';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { findChallenge } from 'content/catalogue';
import type { Challenge } from 'domain/challenge';

export const USAGE =
  'Usage: npm run -s analyse -- <recording> [--transcript <text file>] [--challenge <id>]';

/** No answer to this challenge is off topic. */
const OPEN_CHALLENGE: Challenge = {
  id: 'open',
  title: 'Any subject',
  prompt: 'Talk about any subject you like.',
  scenario: 'social',
  skill: 'clarity',
  difficulty: 1,
  targetSeconds: 60,
  proOnly: false,
  hints: {
    opening: 'Say what it is about.',
    body: 'Give one example.',
    close: 'Say why it matters.',
  },
};

export interface AnalyseArguments {
  recordingPath: string;
  transcript: string | null;
  challenge: Challenge;
}

/** npm runs scripts in the project root and sets INIT_CWD to the caller's directory. */
function resolveFilePath(argument: string): string {
  const filePath = path.resolve(process.env.INIT_CWD ?? '', argument);
  if (!statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
    throw new Error(`No such file: ${filePath}`);
  }
  return filePath;
}

function readTranscript(argument: string): string {
  const bytes = readFileSync(resolveFilePath(argument));
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw new Error(`--transcript must be a UTF-8 text file, got ${argument}`);
  }
  return new TextDecoder().decode(bytes);
}

/** Throws an error that names the invalid argument. */
export function readArguments(args: string[]): AnalyseArguments {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { transcript: { type: 'string' }, challenge: { type: 'string' } },
  });
  const [recording] = positionals;
  if (recording === undefined || positionals.length > 1) {
    throw new Error(`Expected one recording, got ${positionals.length}`);
  }
  const challenge = values.challenge
    ? findChallenge(values.challenge)
    : OPEN_CHALLENGE;
  if (!challenge) {
    throw new Error(
      `--challenge must be an id in content/challenges.json, got ${values.challenge}`,
    );
  }
  return {
    recordingPath: resolveFilePath(recording),
    transcript:
      values.transcript === undefined
        ? null
        : readTranscript(values.transcript),
    challenge,
  };
}
