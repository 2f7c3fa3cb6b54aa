import { countInstances, getDemandArea, sumBy } from '../model/solution';
import type { Demand, Problem, SearchControl, Solution, Stock } from '../model/types';
import { createLinearPatterns } from './linearPatterns';

export interface PackingRequest {
  /** At most 50 instances, so that each subset has an exact numeric key. */
  demand: Demand;
  /** The least item length to take from offcuts. It must not exceed the length of all items. */
  minOffcutItemLength: number;
  maxNodeCount: number;
}

export type PackingOutcome = Solution | 'infeasible' | 'undecided';

const NODES_PER_STOP_CHECK = 2000;

/**
 * Decides whether all of `demand` fits on its stock, by filling one length after another. It tries
 * only fills to which no item could be added, and only while the waste is within the spare length.
 */
export function packLengths(
  problem: Problem,
  { demand, minOffcutItemLength, maxNodeCount }: PackingRequest,
  control: SearchControl,
): PackingOutcome {
  const items = problem.items.filter(item => demand.quantities[item.index] > 0);
  const remaining = items.map(item => demand.quantities[item.index]);
  const lengths = listLengths(problem, demand);
  const spareLength = sumBy(lengths, stock => stock.width) - getDemandArea(problem, demand);
  const spareOffcutLength = Math.min(
    sumBy(lengths, stock => (stock.isOffcut ? stock.width : 0)) - minOffcutItemLength,
    spareLength,
  );
  const fills = lengths.map(() => items.map(() => 0));
  const firstFailureByKey = new Map<number, number>();
  let nodeCount = 0;
  let isAborted = false;

  function packFrom(lengthIndex: number, waste: number): boolean {
    const largestIndex = remaining.findIndex(count => count > 0);
    if (largestIndex < 0) return true;
    const key = items.reduce(
      (sum, item, index) => sum * (demand.quantities[item.index] + 1) + remaining[index],
      0,
    );
    if (lengthIndex >= (firstFailureByKey.get(key) ?? lengths.length)) return false;
    const stock = lengths[lengthIndex];
    const fill = fills[lengthIndex];
    const maxFreeLength = (stock.isOffcut ? spareOffcutLength : spareLength) - waste;
    // Among equal lengths, putting the largest item on the first loses no solution.
    const requiredIndex = stock === lengths[lengths.length - 1] ? largestIndex : -1;

    /** `itemLength` totals the items from `index` on. The fill must leave less than `wasteLimit`. */
    function fillFrom(
      index: number,
      freeLength: number,
      itemLength: number,
      wasteLimit: number,
    ): boolean {
      if (++nodeCount % NODES_PER_STOP_CHECK === 0) {
        isAborted = nodeCount >= maxNodeCount || control.shouldStop();
      }
      if (isAborted || freeLength - itemLength >= wasteLimit) return false;
      if (index === items.length) return packFrom(lengthIndex + 1, waste + freeLength);
      const { width } = items[index];
      const quantity = remaining[index];
      const minCount = index === requiredIndex ? 1 : 0;
      for (
        let count = Math.min(quantity, Math.floor(freeLength / width));
        count >= minCount;
        count--
      ) {
        fill[index] = count;
        remaining[index] = quantity - count;
        const nextWasteLimit = count < quantity && width < wasteLimit ? width : wasteLimit;
        if (
          fillFrom(
            index + 1,
            freeLength - count * width,
            itemLength - quantity * width,
            nextWasteLimit,
          )
        ) {
          return true;
        }
      }
      fill[index] = 0;
      remaining[index] = quantity;
      return false;
    }

    const itemLength = sumBy(items, (item, index) => item.width * remaining[index]);
    if (maxFreeLength >= 0 && fillFrom(largestIndex, stock.width, itemLength, maxFreeLength + 1))
      return true;
    firstFailureByKey.set(key, lengthIndex);
    return false;
  }

  if (!packFrom(0, 0)) return isAborted ? 'undecided' : 'infeasible';
  return lengths
    .flatMap((stock, lengthIndex) => {
      const contents = items.map((item, index) => ({ item, count: fills[lengthIndex][index] }));
      return createLinearPatterns(stock, contents);
    })
    .map(pattern => ({ ...pattern, repeatCount: 1 }));
}

/** One entry per piece of stock: offcuts first, and short before long. */
export function listLengths(problem: Problem, demand: Demand): Stock[] {
  const instanceCount = countInstances(demand);
  return problem.stocks
    .slice()
    .sort(
      (a, b) => Number(b.isOffcut) - Number(a.isOffcut) || a.width - b.width || a.index - b.index,
    )
    .flatMap(stock =>
      new Array<Stock>(Math.min(demand.stockCounts[stock.index], instanceCount)).fill(stock),
    );
}
