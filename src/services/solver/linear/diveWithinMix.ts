import { fitToDemand } from '../columns/dive';
import { solveRelaxation } from '../columns/relaxation';
import type { ColumnSearch, Relaxation } from '../columns/types';
import { countInstances, getFullDemand, subtractSolution, sumBy } from '../model/solution';
import type { Demand, Pattern, Problem, Solution } from '../model/types';
import { packLengths, type PackingOutcome } from './packLengths';

const RESIDUAL_INSTANCE_COUNT = 30;
const RESIDUAL_NODE_COUNT = 20_000;
const MAX_STEP_COUNT = 80;
/** How many times one path may pass over the preferred rounding. */
const MAX_DISCREPANCY_COUNT = 2;
const ROUNDED_UP_COLUMN_COUNT = 3;
const TOLERANCE = 1e-4;

/**
 * Looks for a solution on at most `stockCounts`, by rounding the relaxation and backtracking where
 * the rest no longer fits. The last instances are packed exhaustively.
 */
export function diveWithinMix(
  search: ColumnSearch,
  stockCounts: number[],
  startPatterns: Pattern[],
): PackingOutcome {
  const { problem, control } = search;
  const stocks = problem.stocks.map(stock => ({ ...stock, count: stockCounts[stock.index] }));
  const mixSearch = { ...search, problem: { ...problem, stocks } };
  let stepCount = 0;

  function diveFrom(
    demand: Demand,
    patterns: Pattern[],
    discrepancyCount: number,
  ): Solution | null {
    if (++stepCount > MAX_STEP_COUNT || control.shouldStop()) return null;
    if (countInstances(demand) <= RESIDUAL_INSTANCE_COUNT) {
      const request = { demand, minOffcutItemLength: 0, maxNodeCount: RESIDUAL_NODE_COUNT };
      const outcome = packLengths(problem, request, control);
      if (outcome !== 'undecided') return outcome === 'infeasible' ? null : outcome;
    }
    const relaxation = solveRelaxation(mixSearch, demand, patterns);
    // Only the penalty for unplaced items can make the relaxation cost more than all of its stock.
    const stockCost = sumBy(stocks, stock => stock.cost * demand.stockCounts[stock.index]);
    if (relaxation.cost > stockCost * (1 + TOLERANCE) + 1) return null;

    for (const [index, fixed] of listRoundings(problem, relaxation).entries()) {
      const nextDiscrepancyCount = discrepancyCount + Math.sign(index);
      if (nextDiscrepancyCount > MAX_DISCREPANCY_COUNT) break;
      const rest = diveFrom(
        subtractSolution(demand, fixed),
        relaxation.patterns,
        nextDiscrepancyCount,
      );
      if (rest) return [...fixed, ...rest];
    }
    return null;
  }

  const toProblemStock = (pattern: Pattern) => problem.stocks[pattern.stock.index];
  const patterns = startPatterns.map(pattern => ({ ...pattern, stock: toProblemStock(pattern) }));
  const solution = diveFrom(getFullDemand(mixSearch.problem), patterns, 0);
  return solution?.map(pattern => ({ ...pattern, stock: toProblemStock(pattern) })) ?? 'undecided';
}

/** The whole part of every column, and then single columns rounded up, the nearest first. */
function listRoundings(problem: Problem, { columns, demand }: Relaxation): Solution[] {
  const wholeParts = columns
    .map(({ pattern, amount }) => ({ ...pattern, repeatCount: Math.floor(amount + TOLERANCE) }))
    .filter(({ repeatCount }) => repeatCount > 0);
  const roundedUp = columns
    .filter(({ amount }) => Math.ceil(amount - TOLERANCE) > Math.floor(amount + TOLERANCE))
    .sort((a, b) => (b.amount % 1) - (a.amount % 1))
    .map(({ pattern, amount }) => [{ ...pattern, repeatCount: Math.ceil(amount) }]);
  return [wholeParts, ...roundedUp]
    .map(fixed => limitToDemand(problem, fixed, demand))
    .filter(fixed => fixed.length > 0)
    .slice(0, 1 + ROUNDED_UP_COLUMN_COUNT);
}

function limitToDemand(problem: Problem, solution: Solution, demand: Demand): Solution {
  let remaining = demand;
  return solution.flatMap(pattern => {
    const fitted = fitToDemand(problem, pattern, pattern.repeatCount, remaining);
    if (fitted === null) return [];
    remaining = subtractSolution(remaining, [fitted]);
    return [fitted];
  });
}
