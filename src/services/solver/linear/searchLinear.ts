import { createConstraint, getTotalValue } from '../bounds/capacityConstraint';
import { listStockOptions } from '../bounds/cheapestMix';
import { deriveBounds, listQuickConstraints } from '../bounds/computeBounds';
import type { MixRefuter } from '../bounds/refuteMix';
import { diveToSolution } from '../columns/dive';
import { solveRelaxation } from '../columns/relaxation';
import type { ColumnSearch, Relaxation } from '../columns/types';
import { constructSolution } from '../construct/constructSolution';
import { countInstances, getFullDemand, sumBy } from '../model/solution';
import type { Incumbent, Pattern, Problem, SearchControl } from '../model/types';
import { solveLinearKnapsack } from './knapsack';
import { searchMixes, type MixSearch } from './mixSearch';
import { packLengths, type PackingOutcome } from './packLengths';
import { searchSmallProblem } from './smallProblem';

const MAX_EXACT_INSTANCE_COUNT = 20;
const MAX_ROW_COUNT = 200;
const MAX_ROUND_COUNT = 500;
const PRICING_NODE_COUNT = 3_000;
const BOUNDING_NODE_COUNT = 50_000;
/** How far the count of a stock may differ from its amount in the relaxation. */
const MAX_COUNT_DEVIATION = 6;
const MAX_REFUTATION_COUNT = 40;
const MAX_DIVE_COUNT = 8;
const RESIDUAL_INSTANCE_COUNT = 30;
const RESIDUAL_NODE_COUNT = 100_000;

/** Improves the incumbent of a linear problem, and raises its bounds. */
export function searchLinear(problem: Problem, incumbent: Incumbent, control: SearchControl): void {
  const demand = getFullDemand(problem);
  const limitedStocks = problem.stocks.filter(stock => stock.count < Infinity);
  if (problem.items.length === 0 || problem.items.length + limitedStocks.length > MAX_ROW_COUNT)
    return;

  const search = createColumnSearch(problem, control);
  const root = solveRelaxation(search, demand, incumbent.getSolution());
  const refuter = createRefuter(problem, control, root.patterns);
  const rootConstraint = createConstraint(
    getTotalValue(problem, root.itemValues),
    problem.stocks.map(stock => refuter.solveKnapsack(stock, root.itemValues).upperBound),
  );
  const constraints = [rootConstraint, ...listQuickConstraints(problem)];
  incumbent.raiseBounds(deriveBounds(problem, constraints));
  incumbent.offerSolution(
    diveToSolution(search, root, {
      residualInstanceCount: 0,
      solveResidual: residual => constructSolution(problem, residual),
    }),
  );

  if (countInstances(demand) <= MAX_EXACT_INSTANCE_COUNT) {
    searchSmallProblem(refuter, incumbent, constraints);
    return;
  }
  searchMixes({
    refuter,
    incumbent,
    constraints,
    countRanges: listCountRanges(problem, root),
    maxRefutationCount: MAX_REFUTATION_COUNT,
    maxPackingCount: MAX_DIVE_COUNT,
    packMix: stockCounts => diveWithinMix(search, stockCounts, refuter.patterns),
  });
  incumbent.raiseBounds(deriveBounds(problem, constraints));
}

function createColumnSearch(problem: Problem, control: SearchControl): ColumnSearch {
  return {
    problem,
    control,
    maxRoundCount: MAX_ROUND_COUNT,
    pricePatterns: request =>
      solveLinearKnapsack(problem, { ...request, maxNodeCount: PRICING_NODE_COUNT }).patterns,
  };
}

function createRefuter(problem: Problem, control: SearchControl, patterns: Pattern[]): MixRefuter {
  const { quantities } = getFullDemand(problem);
  const maxNodeCount = BOUNDING_NODE_COUNT;
  return {
    problem,
    control,
    quantities,
    patterns,
    solveKnapsack: (stock, itemValues) =>
      solveLinearKnapsack(problem, { stock, itemValues, quantities, maxNodeCount }),
  };
}

function listCountRanges(problem: Problem, { columns }: Relaxation): MixSearch['countRanges'] {
  return listStockOptions(problem, stock => stock.cost).map(({ maxCount }, index) => {
    const amount = sumBy(columns, column =>
      column.pattern.stock.index === index ? column.amount : 0,
    );
    return {
      minCount: Math.max(0, Math.floor(amount) - MAX_COUNT_DEVIATION),
      maxCount: Math.min(maxCount, Math.ceil(amount) + MAX_COUNT_DEVIATION),
    };
  });
}

/** Dives with the stock limited to `stockCounts`, and packs the last instances exhaustively. */
function diveWithinMix(
  { problem, control, ...fields }: ColumnSearch,
  stockCounts: number[],
  patterns: Pattern[],
): PackingOutcome {
  const stocks = problem.stocks.map(stock => ({ ...stock, count: stockCounts[stock.index] }));
  const search = { ...fields, control, problem: { ...problem, stocks } };
  const rebind = <Value extends Pattern>(pattern: Value): Value => ({
    ...pattern,
    stock: problem.stocks[pattern.stock.index],
  });
  const root = solveRelaxation(search, getFullDemand(search.problem), patterns.map(rebind));
  let isPacked = true;
  const solution = diveToSolution(search, root, {
    residualInstanceCount: RESIDUAL_INSTANCE_COUNT,
    solveResidual(demand) {
      const request = { demand, minOffcutItemLength: 0, maxNodeCount: RESIDUAL_NODE_COUNT };
      const outcome =
        countInstances(demand) <= RESIDUAL_INSTANCE_COUNT && packLengths(problem, request, control);
      isPacked = Array.isArray(outcome);
      return Array.isArray(outcome) ? outcome : [];
    },
  });
  return isPacked ? solution.map(rebind) : 'undecided';
}
