import { selectMissingFilledPauses } from './filledPauses';

function selectIndexes(transcript, insertionIndexes, probability = 0.95) {
  const detections = insertionIndexes.map(insertionIndex => ({
    insertionIndex,
    probability,
  }));
  return selectMissingFilledPauses(detections, transcript.split(' ')).map(
    pause => pause.insertionIndex,
  );
}

describe('selectMissingFilledPauses', () => {
  it('keeps a probable detection', () => {
    expect(selectIndexes('we left early', [1])).toEqual([1]);
  });

  it('drops a detection with a probability of 0.6', () => {
    expect(selectIndexes('we left early', [1], 0.6)).toEqual([]);
  });

  it.each([
    [0.1, 1],
    [1, 2],
  ])(
    'counts two sounds that are %d s apart as %d',
    (separationSec, expectedCount) => {
      const detections = [
        { insertionIndex: 1, probability: 0.9, startSec: 0.7, endSec: 1 },
        {
          insertionIndex: 1,
          probability: 0.95,
          startSec: 1 + separationSec,
          endSec: 2.5,
        },
      ];

      expect(
        selectMissingFilledPauses(detections, ['we', 'left']),
      ).toHaveLength(expectedCount);
    },
  );

  it.each([0, 1, 2, 3])(
    'does not double a transcribed "Erm," with a detection at index %d',
    index => {
      expect(
        selectIndexes('we Erm, left early and took the last train', [
          index,
          5,
          7,
        ]),
      ).toEqual([5, 7]);
    },
  );

  it('adds nothing to a transcript that has two thirds of the filled pauses', () => {
    expect(
      selectIndexes('um we uh left early and took the last train', [7]),
    ).toEqual([]);
  });

  it('completes a transcript that has half of the filled pauses', () => {
    expect(
      selectIndexes('um we left early and took the last train', [7]),
    ).toEqual([7]);
  });
});
