import { FLAT_PITCH_SEMITONES } from 'domain/feedback';
import type { ScoringRequest } from 'functions/src/analysis/ai/ScoringRequest';

import { selectWording } from './selectWording';

function describeWords(request: ScoringRequest): string {
  const [hedge] = request.sentences
    .flatMap(sentence => sentence.hedges)
    .map(phrase => phrase.replace(/^i\b/, 'I'));
  return hedge
    ? selectWording(request, [
        `You kept going, though “${hedge}” softened a point you could own.`,
        `Your points stand up by themselves, without “${hedge}”.`,
      ])
    : selectWording(request, [
        'You said what you meant in plain words.',
        'You made your points without hedging.',
        'You stood behind every sentence.',
      ]);
}

function describeVoice(request: ScoringRequest): string {
  const { paceBand, pitchSdSemitones } = request.delivery;
  if (paceBand === 'rushing') {
    return 'A little less speed would make you sound even surer.';
  }
  if (paceBand === 'slow') {
    return 'You took your time, and a little more momentum would help.';
  }
  return (pitchSdSemitones ?? 0) >= FLAT_PITCH_SEMITONES
    ? selectWording(request, [
        'Your voice rose and fell with the story.',
        'The variety in your voice made you sound at ease.',
      ])
    : selectWording(request, [
        'Your even pace sounded calm.',
        'You sounded steady from start to finish.',
      ]);
}

export function deriveConfidenceNote(request: ScoringRequest): string {
  return `${describeWords(request)} ${describeVoice(request)}`;
}
