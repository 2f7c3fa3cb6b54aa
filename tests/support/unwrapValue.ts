import type { Parsed } from '../../src/types';

/** Returns the value of an outcome that the test expects to be accepted. */
export function unwrapValue<Value>(outcome: Parsed<Value> | null): Value {
  if (!outcome?.isValid) {
    throw new Error(`Expected an accepted outcome, got ${JSON.stringify(outcome)}`);
  }
  return outcome.value;
}
