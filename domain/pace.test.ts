import {
  calculatePaceSamples,
  calculatePaceScore,
  calculateWpm,
  getPaceBand,
} from './pace';

function createWordTimings(startTimesSec) {
  return startTimesSec.map(startSec => ({ startSec, endSec: startSec + 0.3 }));
}

describe('calculateWpm', () => {
  it('returns 120 for 240 words in 120 s', () => {
    expect(calculateWpm(240, 120)).toBe(120);
  });

  it('rounds to the nearest integer', () => {
    expect(calculateWpm(56, 26.96)).toBe(125);
  });
});

describe('getPaceBand', () => {
  it.each([
    [109, 'slow'],
    [109.5, 'good'],
    [110, 'good'],
    [170, 'good'],
    [170.4, 'good'],
    [171, 'rushing'],
  ])('puts %d wpm in the band %s', (wpm, expectedBand) => {
    expect(getPaceBand(wpm)).toBe(expectedBand);
  });
});

describe('calculatePaceScore', () => {
  it.each([
    [0, 40],
    [0, 80],
    [80, 120],
    [98, 129],
    [100, 129.5],
    [100, 130],
    [100, 160],
    [98, 161],
    [0, 210],
    [0, 300],
  ])('returns a pace score of %d at %d wpm', (expectedScore, wpm) => {
    expect(calculatePaceScore(wpm)).toBe(expectedScore);
  });
});

describe('calculatePaceSamples', () => {
  it('counts each word in the window where it starts', () => {
    const wordTimings = createWordTimings([0, 5, 11.9, 24, 35]);

    expect(calculatePaceSamples(wordTimings, 36)).toEqual([
      { startSec: 0, endSec: 12, wpm: 15 },
      { startSec: 12, endSec: 24, wpm: 0 },
      { startSec: 24, endSec: 36, wpm: 10 },
    ]);
  });

  it.each([
    [2, 20],
    [7, 94],
    [12, 180.02],
  ])('returns %d windows for %d s', (expectedCount, durationSec) => {
    expect(
      calculatePaceSamples(createWordTimings([1]), durationSec),
    ).toHaveLength(expectedCount);
  });

  it('returns no windows without word timings', () => {
    expect(calculatePaceSamples([], 60)).toEqual([]);
  });
});
