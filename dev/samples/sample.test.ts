import { splitWords } from 'domain/words';

import { SAMPLES } from './catalogue';
import { cutTranscript, loadSample } from './sample';

describe('loadSample', () => {
  it.each(SAMPLES)('has one end time per word of $id', ({ id }) => {
    const { transcript, wordEndTimesSec } = loadSample(id);

    expect(wordEndTimesSec).toHaveLength(splitWords(transcript).length);
  });
});

describe('cutTranscript', () => {
  it.each([
    ['', 0.5],
    ['One, two.', 2.5],
    ['One, two. Three!', 10],
  ])('returns "%s" for %d s', (expectedText, durationSec) => {
    const sample = {
      transcript: 'One, two. Three!',
      wordEndTimesSec: [1, 2, 3],
    };

    expect(cutTranscript(sample, durationSec)).toBe(expectedText);
  });
});
