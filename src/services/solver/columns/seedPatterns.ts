import { createGuillotineKnapsack } from '../bounds/guillotineKnapsack';
import { getDepth, isPatternAllowed } from '../model/blocks';
import { getFullDemand, getMeanQuantity } from '../model/solution';
import type { Pattern, Problem, SearchControl } from '../model/types';
import { solveRelaxation } from './relaxation';
import type { PricingFunction } from './types';

/** The table ignores quantities and grows with the number of sizes, so it suits batches only. */
const MAX_ITEM_COUNT = 12;
const MIN_MEAN_QUANTITY = 20;
const MAX_CELL_COUNT = 40_000;
const MAX_ROUND_COUNT = 20;
const MAX_STAGE_COUNT = 5;

/** Returns the patterns of a relaxation that is priced by dynamic programming, or none. */
export function findSeedPatterns(
  problem: Problem,
  startPatterns: Pattern[],
  control: SearchControl,
): Pattern[] {
  const { items, stocks } = problem;
  if (items.length > MAX_ITEM_COUNT || getMeanQuantity(problem) < MIN_MEAN_QUANTITY) return [];
  const resolution = { rounding: 'up', maxCellCount: MAX_CELL_COUNT / stocks.length } as const;
  const knapsacks = stocks.map(stock =>
    createGuillotineKnapsack(problem, stock, resolution, control),
  );
  const pricePatterns: PricingFunction = ({ stock, itemValues }) =>
    knapsacks[stock.index]
      .solve(itemValues)
      .patterns.filter(
        pattern => getDepth(pattern.root) <= MAX_STAGE_COUNT && isPatternAllowed(problem, pattern),
      );
  const search = { problem, control, pricePatterns, maxRoundCount: MAX_ROUND_COUNT };
  return solveRelaxation(search, getFullDemand(problem), startPatterns).patterns;
}
