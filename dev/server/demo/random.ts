/** Returns an integer from 0 up to, but not including, `limit`. */
export type RandomInt = (limit: number) => number;

export function createRandomInt(seed: number): RandomInt {
  let state = seed;
  return limit => {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  };
}

/** Returns `items[index]`, wrapping around at the end of `items`. */
export function getCyclicItem<Item>(
  items: readonly Item[],
  index: number,
): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new RangeError('`items` must not be empty');
  }
  return item;
}
