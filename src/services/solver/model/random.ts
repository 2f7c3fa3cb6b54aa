/** Returns a number from 0 up to but excluding 1. */
export type Random = () => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;
const SEED = 20_220_914;

/** The Park-Miller generator. Its products stay below 2^53, so every engine gives one sequence. */
export function createRandom(): Random {
  let state = SEED;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

export function pickRandom<Value>(values: Value[], random: Random): Value {
  return values[Math.floor(random() * values.length)];
}
