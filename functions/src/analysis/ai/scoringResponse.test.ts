import {
  createScoring,
  createScoringRequest,
} from 'dev/testing/analysis/answers';

import { parseScoringResponse } from './scoringResponse';

const REQUEST = createScoringRequest('I like it. It was fun.');
const { scores, tip } = createScoring();

describe('parseScoringResponse', () => {
  it('returns valid output', () => {
    const scoring = createScoring({ fillerLikeIndexes: [0] });

    expect(parseScoringResponse(JSON.stringify(scoring), REQUEST)).toEqual(
      scoring,
    );
  });

  it.each(['', 'Well done!', '{"scores": {', 'null'])(
    'returns null for the content "%s"',
    content => {
      expect(parseScoringResponse(content, REQUEST)).toBeNull();
    },
  );

  it.each([
    ['a missing field', { structure: undefined }],
    ['a score above 100', { scores: { ...scores, clarity: 101 } }],
    ['a fractional score', { scores: { ...scores, clarity: 7.5 } }],
    ['a blank note', { confidenceNote: ' ' }],
    ['a note of 321 characters', { confidenceNote: 'a'.repeat(321) }],
    ['no strongest sentence', { strongestSentenceIndexes: [] }],
    ['a strongest sentence out of range', { strongestSentenceIndexes: [2] }],
    ['a tip sentence out of range', { tip: { ...tip, sentenceIndex: 2 } }],
    ['a "like" out of range', { fillerLikeIndexes: [1] }],
  ])('returns null for %s', (_, overrides) => {
    const content = JSON.stringify(createScoring(overrides));

    expect(parseScoringResponse(content, REQUEST)).toBeNull();
  });
});
