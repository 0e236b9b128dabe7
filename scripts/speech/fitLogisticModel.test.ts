import { predictProbability } from 'functions/src/analysis/speech/logisticModel';

import { fitLogisticModel } from './fitLogisticModel';

function createExamples(duration, positiveCount) {
  return Array.from({ length: 100 }, (_, index) => ({
    features: { duration },
    isPositive: index < positiveCount,
  }));
}

describe('fitLogisticModel', () => {
  it('predicts the positive rate at each value of a feature', () => {
    const model = fitLogisticModel([
      ...createExamples(10, 20),
      ...createExamples(30, 70),
    ]);

    expect(
      [10, 30].map(duration => predictProbability(model, { duration })),
    ).toEqual([expect.closeTo(0.2, 1), expect.closeTo(0.7, 1)]);
  });
});
