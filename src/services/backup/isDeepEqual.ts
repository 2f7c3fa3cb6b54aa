function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Compares two JSON values, ignoring the order of object keys. */
export function isDeepEqual(first: unknown, second: unknown): boolean {
  if (!isObject(first) || !isObject(second)) {
    return first === second;
  }
  const keys = Object.keys(first);
  return (
    keys.length === Object.keys(second).length &&
    keys.every(key => isDeepEqual(first[key], second[key]))
  );
}
