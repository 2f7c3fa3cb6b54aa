import { compareScores, type Score } from '../model/solution';
import type { Pattern, SearchControl, Solution, Stock } from '../model/types';
import type { Subsets } from './subsets';

/** Patterns that place one subset, as a linked list with its totals. */
interface Partition extends Score {
  pattern: Pattern | null;
  rest: Partition | null;
}

export interface StockPatterns {
  /** Its costs are the ones to minimise. */
  stock: Stock;
  /** By mask. */
  patterns: (Pattern | null)[];
}

/**
 * Returns the best solution in the order of `compareScores`, by dynamic programming over subsets.
 * Each round allows one more piece of a stock. The result is optimal unless `control` has stopped.
 */
export function findBestPartition(
  subsets: Subsets,
  stockPatterns: StockPatterns[],
  control: SearchControl,
): Solution {
  const { areas, fullMask, instances } = subsets;
  const partitions = new Array<Partition | null>(areas.length).fill(null);
  partitions[0] = {
    unplacedArea: areas[fullMask],
    cost: 0,
    tieBreakCost: 0,
    offcutItemArea: 0,
    pattern: null,
    rest: null,
  };

  for (const { stock, patterns } of stockPatterns) {
    // In ascending order a subset builds on others of the same round, so one round has no limit.
    const isUnlimited = stock.count >= instances.length;
    const masks = [...new Set(subsets.canonicalMasks)].sort((a, b) => a - b).slice(1);
    if (!isUnlimited) masks.reverse();
    for (let round = 0; round < (isUnlimited ? 1 : stock.count); round++) {
      let hasImproved = false;
      for (const mask of masks) {
        if (control.shouldStop()) break;
        if (improvePartition(partitions, subsets, mask, stock, patterns)) hasImproved = true;
      }
      if (!hasImproved) break;
    }
  }

  const best = partitions
    .filter(partition => partition !== null)
    .reduce((a, b) => (compareScores(b, a) < 0 ? b : a));
  const solution: Solution = [];
  for (let link: Partition | null = best; link?.pattern; link = link.rest) {
    solution.push({ ...link.pattern, repeatCount: 1 });
  }
  return solution;
}

/** Tries every part of `mask` on one piece of `stock`. Returns whether `partitions` changed. */
function improvePartition(
  partitions: (Partition | null)[],
  { areas, canonicalMasks, fullMask }: Subsets,
  mask: number,
  stock: Stock,
  patterns: (Pattern | null)[],
): boolean {
  const previous = partitions[mask];
  let best = previous;
  for (let first = mask; first > 0; first = (first - 1) & mask) {
    const pattern = patterns[first];
    if (pattern === null) continue;
    const rest = partitions[canonicalMasks[mask ^ first]];
    if (rest === null) continue;
    const cost = rest.cost + stock.cost;
    const tieBreakCost = rest.tieBreakCost + stock.tieBreakCost;
    const offcutItemArea = rest.offcutItemArea + (stock.isOffcut ? areas[first] : 0);
    if (
      best === null ||
      (cost - best.cost ||
        tieBreakCost - best.tieBreakCost ||
        best.offcutItemArea - offcutItemArea) < 0
    ) {
      const unplacedArea = areas[fullMask ^ mask];
      best = { unplacedArea, cost, tieBreakCost, offcutItemArea, pattern, rest };
    }
  }
  partitions[mask] = best;
  return best !== previous;
}
