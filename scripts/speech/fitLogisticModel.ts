import { mean, standardDeviation, sum } from 'simple-statistics';

import {
  predictProbability,
  type LogisticModel,
} from 'functions/src/analysis/speech/logisticModel';

const ITERATION_COUNT = 400;
const LEARNING_RATE = 2;
/** The L2 penalty on the weight of each standardised feature. */
const REGULARISATION = 1;

export interface Example {
  features: Record<string, number>;
  isPositive: boolean;
}

/** Fits by gradient descent on standardised features and returns weights for the original ones. */
export function fitLogisticModel(examples: readonly Example[]): LogisticModel {
  const columns = Object.keys(examples[0]?.features ?? {}).map(name => {
    const values = examples.map(example => example.features[name] ?? 0);
    const average = mean(values);
    const deviation = standardDeviation(values) || 1;
    return {
      name,
      average,
      deviation,
      scores: values.map(value => (value - average) / deviation),
      weight: 0,
    };
  });
  let intercept = 0;

  function buildModel(): LogisticModel {
    return {
      intercept:
        intercept -
        sum(
          columns.map(
            ({ weight, average, deviation }) => (weight * average) / deviation,
          ),
        ),
      weights: Object.fromEntries(
        columns.map(({ name, weight, deviation }) => [
          name,
          weight / deviation,
        ]),
      ),
    };
  }

  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const model = buildModel();
    const errors = examples.map(
      ({ features, isPositive }) =>
        predictProbability(model, features) - Number(isPositive),
    );
    intercept -= LEARNING_RATE * mean(errors);
    for (const column of columns) {
      const gradient =
        sum(column.scores.map((score, index) => score * (errors[index] ?? 0))) +
        REGULARISATION * column.weight;
      column.weight -= (LEARNING_RATE * gradient) / examples.length;
    }
  }
  return buildModel();
}
