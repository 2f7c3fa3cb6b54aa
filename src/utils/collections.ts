export function indexById<Item extends { id: string }>(
  items: readonly Item[],
): Record<string, Item> {
  return Object.fromEntries(items.map(item => [item.id, item]));
}

/** Groups keep the order of their first item. Hermes has no `Map.groupBy`. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function mapValues<Key extends string, Value, Output>(
  record: Record<Key, Value>,
  transform: (value: Value) => Output,
): Record<Key, Output> {
  const entries = Object.entries<Value>(record).map(([key, value]) => [key, transform(value)]);
  return Object.fromEntries(entries);
}
