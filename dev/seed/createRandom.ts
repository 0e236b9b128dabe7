export interface Random {
  /** Returns a number from `min` up to, but excluding, `max`. */
  getNumber(min: number, max: number): number;
  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator: equal seeds give equal sequences. */
export function createRandom(seed: string): Random {
  let state = 1;
  // The second pass separates seeds that differ only in their last character.
  for (const character of seed.repeat(2)) {
    state = ((state + character.charCodeAt(0)) * MULTIPLIER) % MODULUS;
  }

  function getNumber(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  }

  function getInteger(min: number, max: number): number {
    return Math.floor(getNumber(min, max + 1));
  }

  return {
    getNumber,
    getInteger,
    pickItem(items) {
      const item = items[getInteger(0, items.length - 1)];
      if (item === undefined) {
        throw new Error('items must not be empty');
      }
      return item;
    },
  };
}
