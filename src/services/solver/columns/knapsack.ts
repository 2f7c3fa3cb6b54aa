export interface KnapsackEntry<Content> {
  content: Content;
  size: number;
  value: number;
  maxCount: number;
}

export interface KnapsackPick<Content> {
  entry: KnapsackEntry<Content>;
  count: number;
}

/** Depth-first branch and bound that returns its best picks after `maxNodeCount` nodes. */
export function fillKnapsack<Content>(
  unsortedEntries: KnapsackEntry<Content>[],
  capacity: number,
  maxNodeCount: number,
): KnapsackPick<Content>[] {
  const entries = unsortedEntries.slice().sort((a, b) => b.value / b.size - a.value / a.size);
  const counts = entries.map(() => 0);
  let bestCounts = counts.slice();
  let bestValue = 0;
  let nodeCount = 0;

  function branch(firstIndex: number, room: number, value: number): void {
    if (value > bestValue) {
      bestValue = value;
      bestCounts = counts.slice();
    }
    for (let index = firstIndex; index < entries.length && nodeCount < maxNodeCount; index++) {
      const entry = entries[index];
      if (entry.size > room) continue;
      if (value + (room * entry.value) / entry.size <= bestValue) return;
      for (
        let count = Math.min(entry.maxCount, Math.floor(room / entry.size));
        count > 0;
        count--
      ) {
        nodeCount++;
        counts[index] = count;
        branch(index + 1, room - count * entry.size, value + count * entry.value);
      }
      counts[index] = 0;
    }
  }

  branch(0, capacity, 0);
  return entries
    .map((entry, index) => ({ entry, count: bestCounts[index] }))
    .filter(pick => pick.count > 0);
}
