import type { Parsed } from '../types';

export function acceptValue<Value>(value: Value): Parsed<Value> {
  return { isValid: true, value };
}

export function rejectValue(problem: string): Parsed<never> {
  return { isValid: false, problem };
}
