/** Returns a number from 0 up to but excluding 1. */
export type Random = () => number;

const SEED = 20_220_914;
const STATE_COUNT = 2 ** 32;

/** A seeded xorshift generator, which gives the same sequence on every engine. */
export function createRandom(): Random {
  let state = SEED;
  return () => {
    let bits = state ^ (state << 13);
    bits ^= bits >>> 17;
    state = bits ^ (bits << 5);
    return (state >>> 0) / STATE_COUNT;
  };
}

/** Returns an integer from 0 up to but excluding `count`. */
export function pickIndex(count: number, random: Random): number {
  return Math.floor(random() * count);
}

export function pickRandom<Value>(values: Value[], random: Random): Value {
  return values[pickIndex(values.length, random)];
}
