import { countNewStock } from '../model/solution';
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

  let constraints = listQuickConstraints(problem);
  function refute(mix: number[] | null): boolean {
    const constraint = mix && refuteMix(refuter, mix);
    if (constraint === null) return false;
    constraints = [constraint, ...constraints];
    incumbent.raiseBounds(deriveBounds(problem, constraints));
    return true;
  }

  refute(findShortcutMix(problem, incumbent));
  const options = listStockOptions(problem, stock => stock.cost);
  for (let round = 0; round < MAX_MIX_COUNT && !incumbent.isCostProven(); round++) {
    if (!refute(findCheapestMix(constraints, options).stockCounts)) return;
  }
}

/** With one stock size, refuting one sheet fewer than the incumbent saves the rounds in between. */
function findShortcutMix(problem: Problem, incumbent: Incumbent): number[] | null {
  const count = countNewStock(incumbent.getSolution()) - 1;
  return problem.stocks.length === 1 && count > incumbent.getBounds().stockCount ? [count] : null;
}
