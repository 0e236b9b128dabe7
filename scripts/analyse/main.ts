// Prints the Feedback of one recording. Standard output holds only JSON.
import { hasRealAiService } from 'dev/servers/ai/aiSettings';

import { analyseFile } from './analyseFile';
import { readArguments, USAGE } from './readArguments';

const EXIT_NOT_SCORED = 1;
const EXIT_USAGE = 2;

async function main(): Promise<void> {
  const args = readArguments(process.argv.slice(2));
  const isRealService = hasRealAiService(process.env);
  if (isRealService && args.transcript !== null) {
    console.warn('AI_BASE_URL and AI_API_KEY are set: --transcript is unused.');
  }
  if (!isRealService && args.transcript === null) {
    console.warn(
      'The fake AI server returns a sample transcript. Pass --transcript, or set AI_BASE_URL and AI_API_KEY.',
    );
  }

  const result = await analyseFile(args);
  if (result.status === 'scored') {
    console.log(JSON.stringify(result.feedback, null, 2));
  } else {
    console.log(`{"error": "${result.reason}"}`);
    process.exitCode = EXIT_NOT_SCORED;
  }
}

main().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = EXIT_USAGE;
});
