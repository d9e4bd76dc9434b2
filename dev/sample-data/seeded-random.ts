import { getCyclicItem } from './record-helpers';

export interface Random {
  /** Returns a number from `min` up to, but excluding, `max`. */
  getNumber(min: number, max: number): number;
  /** Returns an integer from `min` to `max`, both included. */
  getInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** A 32-bit linear congruential generator with the constants of Numerical Recipes. */
export function createRandom(seed: number): Random {
  let state = seed >>> 0;

  function getNumber(min: number, max: number): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return min + (state / 2 ** 32) * (max - min);
  }

  function getInteger(min: number, max: number): number {
    return Math.floor(getNumber(min, max + 1));
  }

  return {
    getNumber,
    getInteger,
    pickItem: (items) => getCyclicItem(items, getInteger(0, items.length - 1)),
  };
}
