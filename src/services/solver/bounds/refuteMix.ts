import {
  addPattern,
  createMasterProblem,
  optimizeMaster,
  prunePatterns,
  readRelaxation,
} from '../columns/masterProblem';
import type { Pattern, Problem, SearchControl, Stock } from '../model/types';
import {
  createConstraint,
  getCoverage,
  getTotalValue,
  type CapacityConstraint,
} from './capacityConstraint';

export interface KnapsackResult {
  /** No pattern on the stock is worth more. */
  upperBound: number;
  /** Patterns of high value. */
  patterns: Pattern[];
}

/** What one call of `refuteMix` leaves for the next. */
export interface WarmStart {
  patterns: Pattern[];
  /** The most promising item values so far. */
  itemValues: number[] | null;
}

export interface MixRefuter {
  problem: Problem;
  control: SearchControl;
  /** The instances to account for, by item index. Leaving an item out only weakens the result. */
  quantities: number[];
  solveKnapsack(stock: Stock, itemValues: number[]): KnapsackResult;
  /** The search gives up once less than this share of the items is unplaced. */
  minUnplacedShare: number;
  warmStart: WarmStart;
}

/** The master problem caps a pattern's counts at the demand. Scaling the demand lifts that cap. */
const DEMAND_SCALE = 1000;
const FEASIBLE_COST = 1e-3;
const MAX_ROUND_COUNT = 200;
/** The weight of the best values so far in the values that are priced (Wentges, 1997). */
const SMOOTHING_WEIGHT = 0.7;

/**
 * Looks for a constraint that `stockCounts` breaks, by column generation on the problem of covering
 * the items with fractions of patterns. The simplex only proposes item values. The capacities come
 * from the knapsack solver, so no error in the simplex can make the constraint invalid.
 */
export function refuteMix(refuter: MixRefuter, stockCounts: number[]): CapacityConstraint | null {
  const { problem, control, quantities, solveKnapsack, warmStart } = refuter;
  const stocks = problem.stocks.map(stock => ({
    ...stock,
    cost: 0,
    count: stockCounts[stock.index] * DEMAND_SCALE,
  }));
  const master = createMasterProblem(
    { ...problem, stocks },
    {
      quantities: quantities.map(quantity => quantity * DEMAND_SCALE),
      stockCounts: stocks.map(stock => stock.count),
    },
  );
  function addPatterns(patterns: Pattern[]): boolean {
    let hasImproved = false;
    for (const { stock, root } of patterns) {
      if (control.shouldStop()) break;
      if (addPattern(master, { stock: stocks[stock.index], root })) hasImproved = true;
    }
    optimizeMaster(master, control);
    return hasImproved;
  }

  // The only cost is the penalty for unplaced items, and the master starts with all of them unplaced.
  const toleratedCost = FEASIBLE_COST + refuter.minUnplacedShare * readRelaxation(master).cost;
  addPatterns(warmStart.patterns);
  let bestCoverage = Infinity;
  let shouldSmooth = true;
  for (let round = 0; round < MAX_ROUND_COUNT && !control.shouldStop(); round++) {
    const relaxation = readRelaxation(master);
    warmStart.patterns = relaxation.patterns;
    if (relaxation.cost < toleratedCost) return null;

    const duals = normalizeValues(problem, relaxation.itemValues);
    const bestValues = shouldSmooth ? warmStart.itemValues : null;
    const itemValues: number[] = bestValues ? blendValues(bestValues, duals, quantities) : duals;
    const results = problem.stocks.map(stock =>
      stockCounts[stock.index] > 0 ? solveKnapsack(stock, itemValues) : null,
    );
    const constraint = createConstraint(
      getTotalValue(problem, itemValues),
      results.map(result => result?.upperBound ?? 0),
    );
    const coverage = getCoverage(constraint, stockCounts);
    if (coverage < bestCoverage) warmStart.itemValues = itemValues;
    bestCoverage = Math.min(coverage, bestCoverage);
    if (coverage < 1) {
      const capacities = problem.stocks.map(
        stock => (results[stock.index] ?? solveKnapsack(stock, itemValues)).upperBound,
      );
      return { ...constraint, capacities };
    }

    const hasImproved = addPatterns(results.flatMap(result => result?.patterns ?? []));
    if (!hasImproved && itemValues === duals) return null;
    shouldSmooth = hasImproved;
    prunePatterns(master);
  }
  return null;
}

function normalizeValues(problem: Problem, itemValues: number[]): number[] {
  const totalValue = getTotalValue(problem, itemValues) || 1;
  return itemValues.map(value => value / totalValue);
}

/** An item that is left out has no value, whatever it had before. */
function blendValues(bestValues: number[], duals: number[], quantities: number[]): number[] {
  return duals.map((dual, index) =>
    quantities[index] > 0 ? dual + SMOOTHING_WEIGHT * (bestValues[index] - dual) : 0,
  );
}
