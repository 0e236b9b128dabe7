import { FLAT_PITCH_SEMITONES } from 'domain/feedback';
import type { ScoringRequest } from 'functions/src/analysis/ai/ScoringRequest';
import type { Scoring } from 'functions/src/analysis/ai/scoringResponse';

function clampScore(score: number): number {
  return Math.round(Math.min(Math.max(score, 20), 95));
}

export function deriveScores(
  { delivery, dailyWord }: ScoringRequest,
  structure: Scoring['structure'],
): Scoring['scores'] {
  const durationMinutes = delivery.durationSec / 60;
  const fillerRate = delivery.fillersPerMinute;
  const hedgeRate = delivery.hedgeCount / durationMinutes;
  const longPauseRate = delivery.longPauseCount / durationMinutes;
  const pitchSd = Math.min(
    delivery.pitchSdSemitones ?? FLAT_PITCH_SEMITONES,
    4,
  );
  const partCount = Object.values(structure).filter(
    part => part.isPresent,
  ).length;
  const paceBonus = delivery.paceBand === 'good' ? 8 : 0;
  const dailyWordBonus = dailyWord.wasUsed ? 5 : 0;

  return {
    clarity: clampScore(55 + 6 * partCount + paceBonus - fillerRate),
    confidence: clampScore(80 - 1.5 * fillerRate - 3 * hedgeRate),
    presence: clampScore(40 + 8 * pitchSd + paceBonus - 2 * longPauseRate),
    charisma: clampScore(38 + 7 * pitchSd + 4 * partCount + dailyWordBonus),
  };
}
