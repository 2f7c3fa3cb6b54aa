import { createConstraint, getTotalValue } from '../bounds/capacityConstraint';
import { listStockOptions, type StockOption } from '../bounds/cheapestMix';
import { deriveBounds, listQuickConstraints } from '../bounds/computeBounds';
import type { MixRefuter } from '../bounds/refuteMix';
import { diveToSolution } from '../columns/dive';
import { solveRelaxation } from '../columns/relaxation';
import type { ColumnSearch } from '../columns/types';
import { constructSolution } from '../construct/constructSolution';
import { getFullDemand, getMix, isSmallProblem } from '../model/solution';
import type { Incumbent, Pattern, Problem, SearchControl } from '../model/types';
import { diveWithinMix } from './diveWithinMix';
import { solveLinearKnapsack } from './linearPatterns';
import { listTieBreakingOptions, searchMixes } from './mixSearch';
import { searchSmallProblem } from './smallProblem';

const MAX_ROW_COUNT = 200;
const MAX_ROUND_COUNT = 500;
const PRICING_NODE_COUNT = 3_000;
const BOUNDING_NODE_COUNT = 50_000;
/** How far the count of a stock may differ from that of the incumbent when breaking ties. */
const MAX_COUNT_DEVIATION = 6;
const MAX_REFUTATION_COUNT = 40;
const MAX_DIVE_COUNT = 8;

/** Improves the incumbent of a linear problem, and raises its bounds. */
export function searchLinear(problem: Problem, incumbent: Incumbent, control: SearchControl): void {
  const demand = getFullDemand(problem);
  const limitedStocks = problem.stocks.filter(stock => stock.count < Infinity);
  const rowCount = problem.items.length + limitedStocks.length;
  if (problem.items.length === 0 || rowCount > MAX_ROW_COUNT) return;

  const search = createColumnSearch(problem, control);
  const root = solveRelaxation(search, demand, incumbent.getSolution());
  incumbent.offerSolution(
    diveToSolution(search, root, {
      residualInstanceCount: 0,
      solveResidual: residual => constructSolution(problem, residual),
    }),
  );
  if (control.shouldStop()) return;

  const refuter = createLinearRefuter(problem, control, root.patterns);
  const rootConstraint = createConstraint(
    getTotalValue(problem, root.itemValues),
    problem.stocks.map(stock => refuter.solveKnapsack(stock, root.itemValues).upperBound),
  );
  const constraints = [rootConstraint, ...listQuickConstraints(problem)];
  incumbent.raiseBounds(deriveBounds(problem, constraints));

  if (isSmallProblem(problem)) {
    searchSmallProblem(refuter, incumbent, constraints);
    return;
  }
  const mixSearch = {
    refuter,
    incumbent,
    constraints,
    maxRefutationCount: MAX_REFUTATION_COUNT,
    maxPackingCount: MAX_DIVE_COUNT,
    packMix: (stockCounts: number[]) =>
      diveWithinMix(search, stockCounts, refuter.warmStart.patterns),
  };
  const options = listStockOptions(problem, stock => stock.cost);
  searchMixes({ ...mixSearch, options, isExhaustive: true });
  // Too many mixes tie on cost to rank them all, so ties are broken near the incumbent only.
  searchMixes({
    ...mixSearch,
    options: listNearbyOptions(problem, incumbent),
    isExhaustive: false,
  });
  incumbent.raiseBounds(deriveBounds(problem, constraints));
}

function createColumnSearch(problem: Problem, control: SearchControl): ColumnSearch {
  return {
    problem,
    control,
    maxRoundCount: MAX_ROUND_COUNT,
    pricePatterns: request => solveLinearKnapsack(problem, request, PRICING_NODE_COUNT).patterns,
  };
}

function createLinearRefuter(
  problem: Problem,
  control: SearchControl,
  patterns: Pattern[],
): MixRefuter {
  const { quantities } = getFullDemand(problem);
  return {
    problem,
    control,
    quantities,
    minUnplacedShare: 0,
    warmStart: { patterns, itemValues: null },
    solveKnapsack: (stock, itemValues) =>
      solveLinearKnapsack(problem, { stock, itemValues, quantities }, BOUNDING_NODE_COUNT),
  };
}

function listNearbyOptions(problem: Problem, incumbent: Incumbent): StockOption[] {
  const usedCounts = getMix(problem, incumbent.getSolution());
  return listTieBreakingOptions(problem).map(({ cost, maxCount }, index) => ({
    cost,
    minCount: Math.max(0, usedCounts[index] - MAX_COUNT_DEVIATION),
    maxCount: cost > 0 ? Math.min(maxCount, usedCounts[index] + MAX_COUNT_DEVIATION) : maxCount,
  }));
}
