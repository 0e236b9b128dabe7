import {
  createAlignedWords,
  createAnswer,
  createScoring,
} from 'dev/testing/analysis/answers';

import { buildFeedback } from './buildFeedback';

const ANSWER = createAnswer('I like it. It was, like, fun.', {
  alignedWords: createAlignedWords('I +um like it. It was, like, fun.'),
});

function createFeedback(scoringOverrides) {
  return buildFeedback('session-1', ANSWER, createScoring(scoringOverrides));
}

describe('buildFeedback', () => {
  it('adds the pace score to the scores of the model', () => {
    const answer = createAnswer('word '.repeat(60));

    expect(buildFeedback('session-1', answer, createScoring()).scores).toEqual({
      clarity: 70,
      confidence: 60,
      pace: 80,
      presence: 50,
      charisma: 40,
    });
  });

  it('counts restored words and each flagged "like" as fillers', () => {
    expect(createFeedback({ fillerLikeIndexes: [1] })).toMatchObject({
      fillerTotal: 2,
      fillerOccurrences: [
        { word: 'um', startIndex: 1, endIndex: 2 },
        { word: 'like', startIndex: 6, endIndex: 7 },
      ],
    });
  });

  it('quotes each strongest sentence once, best first', () => {
    const feedback = createFeedback({ strongestSentenceIndexes: [1, 0, 1] });

    expect(feedback).toMatchObject({
      strongestLineCount: 2,
      strongestLines: ['It was, like, fun.', 'I like it.'],
      strongestLineRanges: [
        { startIndex: 4, endIndex: 8 },
        { startIndex: 0, endIndex: 4 },
      ],
    });
  });

  it('orders the structure notes as opening, body and close', () => {
    expect(createFeedback().structure).toEqual({
      opening: true,
      body: true,
      close: false,
      notes: ['A direct start.', 'One story.', 'End on the lesson.'],
    });
  });

  it.each([
    [0, 0],
    [2, 1],
    [null, null],
  ])(
    'sets tip.startSec to %s for sentenceIndex %s',
    (startSec, sentenceIndex) => {
      const texts = { action: 'Pause.', evidence: 'You sped up.' };

      expect(createFeedback({ tip: { ...texts, sentenceIndex } }).tip).toEqual({
        ...texts,
        startSec,
      });
    },
  );
});
