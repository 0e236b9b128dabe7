import { createRandom } from 'dev/seed/createRandom';
import type { ScoringRequest } from 'functions/src/analysis/ai/ScoringRequest';

/** The wording varies between challenges and recordings, and repeats for equal requests. */
export function selectWording(
  { challenge, delivery }: ScoringRequest,
  wordings: readonly string[],
): string {
  const seed = `${challenge.prompt} ${delivery.durationSec} ${wordings[0]}`;
  return createRandom(seed).pickItem(wordings);
}
