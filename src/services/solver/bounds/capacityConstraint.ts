import { sumBy } from '../model/solution';
import type { Problem } from '../model/types';

/**
 * Every bound is of this form. Give each item a value, such as its area. If no pattern on a stock is
 * worth more than that stock's capacity, the capacities of the stock that a plan uses must add up
 * to at least the total value of the items.
 */
export interface CapacityConstraint {
  totalValue: number;
  /** By stock index. */
  capacities: number[];
}

/**
 * A sum of 100,000 non-negative doubles has a relative error below 2e-11. This margin therefore
 * covers all rounding in values and capacities, and rounding can only weaken a bound.
 */
const ROUNDING_MARGIN = 1e-9;

export function createConstraint(totalValue: number, capacities: number[]): CapacityConstraint {
  return { totalValue: totalValue * (1 - ROUNDING_MARGIN), capacities };
}

export function getTotalValue(problem: Problem, itemValues: number[]): number {
  return sumBy(problem.items, item => item.quantity * itemValues[item.index]);
}

/** The share of the total value that `stockCounts` can hold. Below 1, no plan exists on them. */
export function getCoverage(constraint: CapacityConstraint, stockCounts: number[]): number {
  const capacity = sumBy(stockCounts, (count, index) => count * constraint.capacities[index]);
  return capacity / constraint.totalValue;
}

/** Converts a sum of `Stock.cost`, which is exact only up to 2^53, to a safe `Bounds.cost`. */
export function toCostBound(cost: number): bigint {
  return BigInt(Number.isSafeInteger(cost) ? cost : Math.floor(cost * (1 - ROUNDING_MARGIN)));
}
