import { sumBy } from '../model/solution';
import type { Bounds, Problem } from '../model/types';
import { createConstraint, toCostBound, type CapacityConstraint } from './capacityConstraint';
import { findCheapestMix, listStockOptions } from './cheapestMix';
import { findConflictConstraint } from './conflicts';
import { findDualFeasibleConstraints } from './dualFeasible';

/** Returns bounds that take milliseconds, and hold whatever the first cut and stage limit. */
export function computeBounds(problem: Problem): Bounds {
  return deriveBounds(problem, listQuickConstraints(problem));
}

export function listQuickConstraints(problem: Problem): CapacityConstraint[] {
  const areaConstraint = createConstraint(
    sumBy(problem.items, item => item.area * item.quantity),
    problem.stocks.map(stock => stock.area),
  );
  return [areaConstraint, findConflictConstraint(problem), ...findDualFeasibleConstraints(problem)];
}

/** Returns bounds of 0 where the stock cannot hold the items, since such a plan proves nothing. */
export function deriveBounds(problem: Problem, constraints: CapacityConstraint[]): Bounds {
  const countOptions = listStockOptions(problem, stock => (stock.isOffcut ? 0 : 1));
  const costOptions = listStockOptions(problem, stock => stock.cost);
  const stockCount = findCheapestMix(constraints, countOptions).lowerBound;
  const cost = findCheapestMix(constraints, costOptions).lowerBound;
  return stockCount === Infinity || cost === Infinity
    ? { stockCount: 0, cost: 0n, conditions: [] }
    : { stockCount, cost: toCostBound(cost), conditions: [] };
}
