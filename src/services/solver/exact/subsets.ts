import type { Item, Problem, Stock } from '../model/types';

/** The subsets of the instances of a problem. A subset is a bit mask over `instances`. */
export interface Subsets {
  instances: Item[];
  fullMask: number;
  /** The total item area, by mask. */
  areas: number[];
  /** By mask, the lowest mask with the same number of each item. */
  canonicalMasks: number[];
  /**
   * Returns each way to divide `mask` in two, as the mask of the first half. The most even divisions
   * come first.
   */
  listSplits(mask: number): number[];
}

/** Areas are inexact above 2^53. */
const AREA_MARGIN = 1 + 1e-9;

export function createSubsets(problem: Problem): Subsets {
  const instances = problem.items.flatMap(item => new Array<Item>(item.quantity).fill(item));
  const areas = [0];
  const sizes = [0];
  const canonicalMasks = [0];
  instances.forEach((item, index) => {
    const firstBit = 1 << instances.indexOf(item);
    for (let mask = 0; mask < 1 << index; mask++) {
      areas.push(areas[mask] + item.area);
      sizes.push(sizes[mask] + 1);
      let freeBit = firstBit;
      while (canonicalMasks[mask] & freeBit) freeBit <<= 1;
      canonicalMasks.push(canonicalMasks[mask] | freeBit);
    }
  });

  const splitsByMask = new Array<number[] | null>(areas.length).fill(null);

  function listSplits(mask: number): number[] {
    return (splitsByMask[mask] ??= computeSplits(mask));
  }

  function computeSplits(mask: number): number[] {
    const splitsByImbalance = instances.map((): number[] => []);
    for (let first = (mask - 1) & mask; first > 0; first = (first - 1) & mask) {
      const second = mask ^ first;
      if (canonicalMasks[first] !== first || first < canonicalMasks[second]) continue;
      splitsByImbalance[Math.abs(sizes[first] - sizes[second])].push(first);
    }
    return splitsByImbalance.flat();
  }

  return { instances, fullMask: areas.length - 1, areas, canonicalMasks, listSplits };
}

/** Returns the one instance of `mask`, or null if it has several. */
export function getSoleInstance({ instances }: Subsets, mask: number): Item | null {
  const hasOneBit = (mask & (mask - 1)) === 0;
  const highestBitIndex = 31 - Math.clz32(mask);
  return hasOneBit ? instances[highestBitIndex] : null;
}

export function exceedsArea({ areas }: Subsets, mask: number, stock: Stock): boolean {
  return areas[mask] > stock.area * AREA_MARGIN;
}
