import type { Incumbent, Problem, SearchControl } from '../model/types';
import { findCheapestMix, listStockOptions } from './cheapestMix';
import { deriveBounds, listQuickConstraints } from './computeBounds';
import { createGuillotineKnapsack } from './guillotineKnapsack';
import { refuteMix, type MixRefuter } from './refuteMix';

const MAX_TABLE_CELL_COUNT = 12_000;
/** Limits the work of all knapsack solutions together, whatever the speed of the device. */
const MAX_SOLVED_CELL_COUNT = 300_000;
const MAX_ROW_COUNT = 100;
const MAX_MIX_COUNT = 40;

/**
 * Raises the bounds of a sheet problem towards the cost of the incumbent. Each round takes the
 * cheapest mix of stock that the known constraints allow, and tries to refute it.
 */
export function tightenBounds(
  problem: Problem,
  incumbent: Incumbent,
  control: SearchControl,
): void {
  if (problem.items.length + problem.stocks.length > MAX_ROW_COUNT) return;
  const knapsacks = problem.stocks.map(stock =>
    createGuillotineKnapsack(problem, stock, MAX_TABLE_CELL_COUNT),
  );
  const ignoredItemIndexes = new Set(knapsacks.flatMap(knapsack => knapsack.ignoredItemIndexes));
  let solvedCellCount = 0;
  const refuter: MixRefuter = {
    problem,
    control: { shouldStop: () => solvedCellCount > MAX_SOLVED_CELL_COUNT || control.shouldStop() },
    quantities: problem.items.map(item => (ignoredItemIndexes.has(item.index) ? 0 : item.quantity)),
    solveKnapsack({ index }, itemValues) {
      solvedCellCount += knapsacks[index].cellCount;
      return knapsacks[index].solve(itemValues);
    },
    patterns: incumbent.getSolution(),
  };

  const options = listStockOptions(problem, stock => stock.cost);
  let constraints = listQuickConstraints(problem);
  for (let round = 0; round < MAX_MIX_COUNT && !incumbent.isCostProven(); round++) {
    const { stockCounts } = findCheapestMix(constraints, options);
    const constraint = stockCounts && refuteMix(refuter, stockCounts);
    if (constraint === null) return;
    constraints = [constraint, ...constraints];
    incumbent.raiseBounds(deriveBounds(problem, constraints));
  }
}
