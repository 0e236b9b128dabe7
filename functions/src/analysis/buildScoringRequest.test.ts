import {
  createAlignedWords,
  createScoringRequest,
} from 'dev/testing/analysis/answers';

describe('buildScoringRequest', () => {
  it('includes the measured delivery', () => {
    const { delivery } = createScoringRequest('I think it was, like, fine.', {
      alignedWords: createAlignedWords('I think +um it was, like, fine.'),
      pauses: [
        { startSec: 4, endSec: 5 },
        { startSec: 8, endSec: 10 },
      ],
      pitchSdSemitones: 1.4,
    });

    expect(delivery).toEqual({
      durationSec: 30,
      wpm: 14,
      paceBand: 'slow',
      wpmOverTime: [28, 0],
      fillers: [{ word: 'um', count: 1 }],
      fillersPerMinute: 2,
      hedgeCount: 1,
      pauseCount: 2,
      longPauseCount: 1,
      pitchSdSemitones: 1.4,
    });
  });

  it('numbers the sentences, with restored words and without annotations', () => {
    const { sentences } = createScoringRequest('[Music] I won. Maybe not.', {
      alignedWords: createAlignedWords('I won. +uh Maybe not.'),
    });

    expect(sentences).toMatchObject([
      { index: 0, text: 'I won.', fillerCount: 0, hedges: [] },
      { index: 1, text: 'uh Maybe not.', fillerCount: 1, hedges: ['maybe'] },
    ]);
  });

  it('distinguishes a pause before a sentence from one inside it', () => {
    const { sentences } = createScoringRequest('Yes. I won.', {
      alignedWords: [
        { text: 'Yes.', startSec: 0, endSec: 0.5, isRestored: false },
        { text: 'I', startSec: 1.5, endSec: 2, isRestored: false },
        { text: 'won.', startSec: 4.1, endSec: 4.5, isRestored: false },
      ],
    });

    expect(sentences[1].timing).toEqual({
      wpm: 40,
      pauseBeforeSec: 1,
      longestInnerPauseSec: 2.1,
    });
  });

  it('has no sentence timing when alignment failed', () => {
    const request = createScoringRequest('I won.', { alignedWords: null });

    expect(request.sentences[0].timing).toBeNull();
  });

  it('lists each "like" with up to five words on either side', () => {
    const request = createScoringRequest('Like, we all said that we like it.');

    expect(request.likeOccurrences).toEqual([
      { index: 0, before: '', after: 'we all said that we' },
      { index: 1, before: 'we all said that we', after: 'it.' },
    ]);
  });
});
