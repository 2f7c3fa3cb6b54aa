/** Immer walks a new value recursively to freeze it, unless its root is already frozen. */
export function skipDeepFreeze<Value>(value: Value): Value {
  return Object.freeze(value);
}
