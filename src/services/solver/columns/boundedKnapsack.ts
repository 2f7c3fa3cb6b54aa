export interface KnapsackEntry<Content> {
  content: Content;
  size: number;
  value: number;
  maxCount: number;
}

export interface KnapsackSolution<Content> {
  picks: { entry: KnapsackEntry<Content>; count: number }[];
  /** No picks are worth more. It is the value of `picks` unless the node limit ended the search. */
  upperBound: number;
}

/** A gain below this share of a value is rounding error. */
const MIN_GAIN_FACTOR = 1 + 1e-12;

/** Solves the bounded knapsack problem by depth-first branch and bound, densest entry first. */
export function solveBoundedKnapsack<Content>(
  unsortedEntries: KnapsackEntry<Content>[],
  capacity: number,
  maxNodeCount: number,
): KnapsackSolution<Content> {
  const entries = unsortedEntries
    .filter(({ size, value, maxCount }) => size <= capacity && value > 0 && maxCount > 0)
    .sort((a, b) => b.value / b.size - a.value / a.size || b.size - a.size);
  const densities = entries.map(entry => entry.value / entry.size);
  const minSizesFrom = [...entries.map(entry => entry.size), Infinity];
  for (let index = entries.length - 1; index >= 0; index--) {
    minSizesFrom[index] = Math.min(minSizesFrom[index], minSizesFrom[index + 1]);
  }

  const counts = entries.map(() => 0);
  let bestCounts = counts.slice();
  let bestValue = 0;
  let nodeCount = 0;

  function searchBranch(firstIndex: number, freeSize: number, value: number): void {
    if (value > bestValue) {
      bestValue = value * MIN_GAIN_FACTOR;
      bestCounts = counts.slice();
    }
    for (let index = firstIndex; freeSize >= minSizesFrom[index]; index++) {
      if (value + freeSize * densities[index] <= bestValue) return;
      const entry = entries[index];
      if (entry.size > freeSize) continue;
      const maxCount = Math.min(entry.maxCount, Math.floor(freeSize / entry.size));
      for (let count = maxCount; count > 0 && nodeCount < maxNodeCount; count--) {
        nodeCount++;
        counts[index] = count;
        searchBranch(index + 1, freeSize - count * entry.size, value + count * entry.value);
      }
      counts[index] = 0;
    }
  }

  /** The best value if entries could be divided. */
  function getFractionalValue(): number {
    let freeSize = capacity;
    return entries.reduce((value, entry, index) => {
      const size = Math.min(freeSize, entry.maxCount * entry.size);
      freeSize -= size;
      return value + size * densities[index];
    }, 0);
  }

  searchBranch(0, capacity, 0);
  return {
    picks: entries
      .map((entry, index) => ({ entry, count: bestCounts[index] }))
      .filter(pick => pick.count > 0),
    upperBound: nodeCount < maxNodeCount ? bestValue : getFractionalValue(),
  };
}
