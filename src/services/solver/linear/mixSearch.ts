import { toCostBound, type CapacityConstraint } from '../bounds/capacityConstraint';
import { findCheapestMix, listStockOptions, type StockOption } from '../bounds/cheapestMix';
import { refuteMix, type MixRefuter } from '../bounds/refuteMix';
import { scoreSolution, sumBy } from '../model/solution';
import type { Incumbent, Problem } from '../model/types';
import type { PackingOutcome } from './packLengths';

export interface MixSearch {
  refuter: MixRefuter;
  incumbent: Incumbent;
  /** The known constraints. The search adds those that it finds. */
  constraints: CapacityConstraint[];
  options: StockOption[];
  /** True when `options` allow every mix, so that the cheapest untried one is a lower bound. */
  isExhaustive: boolean;
  maxRefutationCount: number;
  maxPackingCount: number;
  packMix(stockCounts: number[]): PackingOutcome;
}

/** Returns options whose costs include a fraction so small that it only ever breaks ties. */
export function listTieBreakingOptions(problem: Problem): StockOption[] {
  const tieBreakOptions = listStockOptions(problem, stock => stock.tieBreakCost);
  const maxSum = sumBy(tieBreakOptions, option => option.cost * option.maxCount);
  return listStockOptions(problem, stock => stock.cost + stock.tieBreakCost / (2 * maxSum + 1));
}

/**
 * Tries mixes of stock from the cheapest up, until one holds the items or none is cheaper than the
 * incumbent. Only a mix that the linear programme cannot refute goes to `packMix`.
 */
export function searchMixes(search: MixSearch): void {
  const { refuter, incumbent, constraints, options } = search;
  const { problem, control } = refuter;
  const failedMixes: number[][] = [];
  let { isExhaustive } = search;
  let refutationCount = 0;

  function isWithinFailedMix(stockCounts: number[]): boolean {
    return failedMixes.some(mix => mix.every((count, index) => stockCounts[index] <= count));
  }

  function canImprove(stockCounts: number[]): boolean {
    const score = scoreSolution(problem, incumbent.getSolution());
    const cost = sumBy(problem.stocks, stock => stock.cost * stockCounts[stock.index]);
    const tieBreak = sumBy(problem.stocks, stock => stock.tieBreakCost * stockCounts[stock.index]);
    return score.unplacedArea > 0 || (cost - score.cost || tieBreak - score.tieBreakCost) < 0;
  }

  while (
    refutationCount < search.maxRefutationCount &&
    failedMixes.length < search.maxPackingCount &&
    !control.shouldStop()
  ) {
    const { stockCounts, lowerBound } = findCheapestMix(constraints, options, isWithinFailedMix);
    if (stockCounts === null) return;
    if (isExhaustive) {
      const cost = toCostBound(Math.floor(lowerBound));
      incumbent.raiseBounds({ stockCount: 0, cost, conditions: [] });
    }
    if (!canImprove(stockCounts)) return;

    const constraint = refuteMix(refuter, stockCounts);
    if (constraint) {
      constraints.push(constraint);
      refutationCount++;
      continue;
    }
    const outcome = search.packMix(stockCounts);
    if (Array.isArray(outcome) && incumbent.offerSolution(outcome)) continue;
    if (outcome !== 'infeasible') isExhaustive = false;
    failedMixes.push(stockCounts);
  }
}
