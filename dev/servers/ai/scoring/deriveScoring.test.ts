import { createScoringRequest } from 'dev/testing/analysis/answers';

import { deriveScoring } from './deriveScoring';

function scoreTranscript(transcript) {
  return deriveScoring(createScoringRequest(transcript));
}

describe('deriveScoring', () => {
  it.each([
    [80, 'It went well.'],
    [71, 'Um, maybe it went well.'],
  ])('gives a confidence of %d to "%s"', (expectedScore, transcript) => {
    expect(scoreTranscript(transcript).scores.confidence).toBe(expectedScore);
  });

  it('flags "like" after a comma and not as a verb', () => {
    const scoring = scoreTranscript('I like it. It is, like, fun.');

    expect(scoring.fillerLikeIndexes).toEqual([1]);
  });

  it('quotes a hedge with a capital I in the confidence note', () => {
    expect(scoreTranscript('I guess we won.').confidenceNote).toContain(
      '“I guess”',
    );
  });

  it('prefers a sentence without fillers as the strongest', () => {
    const scoring = scoreTranscript('So, um, we won the cup. We won the cup.');

    expect(scoring.strongestSentenceIndexes).toEqual([1]);
  });

  it('points a filler tip at the sentence with the most fillers', () => {
    const scoring = scoreTranscript('Um, yes. So, uh, um, no. Fine.');

    expect(scoring.tip.sentenceIndex).toBe(1);
  });
});
