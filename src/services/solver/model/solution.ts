import { countItems, getItemArea, listLeaves } from './blocks';
import type { Demand, Pattern, Problem, Solution } from './types';

/** The measures of material use, in ranking order. */
export interface Score {
  unplacedArea: number;
  cost: number;
  tieBreakCost: number;
  /** The item area that is cut from rack offcuts. More is better. */
  offcutItemArea: number;
}

/** Areas and costs can pass 2^53, where the order of a sum changes its last digits. */
const RELATIVE_TOLERANCE = 1e-13;

export function getFullDemand(problem: Problem): Demand {
  return {
    quantities: problem.items.map(item => item.quantity),
    stockCounts: problem.stocks.map(stock => stock.count),
  };
}

export function subtractSolution(demand: Demand, solution: Solution): Demand {
  const quantities = demand.quantities.slice();
  const stockCounts = demand.stockCounts.slice();
  solution.forEach(({ stock, root, repeatCount }) => {
    stockCounts[stock.index] -= repeatCount;
    listLeaves(root).forEach(({ item }) => (quantities[item.index] -= repeatCount));
  });
  return { quantities, stockCounts };
}

export function sumBy<Value>(values: Value[], getTerm: (value: Value, index: number) => number) {
  return values.reduce((sum, value, index) => sum + getTerm(value, index), 0);
}

export function countInstances(demand: Demand): number {
  return sumBy(demand.quantities, quantity => quantity);
}

export function getMeanQuantity(problem: Problem): number {
  return countInstances(getFullDemand(problem)) / problem.items.length;
}

export function getDemandArea(problem: Problem, demand: Demand): number {
  return sumBy(problem.items, item => item.area * demand.quantities[item.index]);
}

/** Returns how many copies of `pattern` the items and the stock of `demand` suffice for. */
export function getMaxRepeatCount({ stock, root }: Pattern, demand: Demand): number {
  let repeatCount = demand.stockCounts[stock.index];
  countItems(root).forEach((count, itemIndex) => {
    repeatCount = Math.min(repeatCount, Math.floor(demand.quantities[itemIndex] / count));
  });
  return repeatCount;
}

export function countNewStock(solution: Solution): number {
  return sumBy(solution, ({ stock, repeatCount }) => (stock.isOffcut ? 0 : repeatCount));
}

/** Returns the number of pieces of each stock that `solution` uses, by stock index. */
export function getMix(problem: Problem, solution: Solution): number[] {
  const mix = problem.stocks.map(() => 0);
  solution.forEach(({ stock, repeatCount }) => (mix[stock.index] += repeatCount));
  return mix;
}

export function getCost(solution: Solution): number {
  return sumBy(solution, ({ stock, repeatCount }) => stock.cost * repeatCount);
}

export function scoreSolution(problem: Problem, solution: Solution): Score {
  return {
    unplacedArea: getDemandArea(problem, subtractSolution(getFullDemand(problem), solution)),
    cost: getCost(solution),
    tieBreakCost: sumBy(solution, ({ stock, repeatCount }) => stock.tieBreakCost * repeatCount),
    offcutItemArea: sumBy(solution, ({ stock, root, repeatCount }) =>
      stock.isOffcut ? repeatCount * getItemArea(root) : 0,
    ),
  };
}

function compareNumbers(a: number, b: number): number {
  return Math.abs(a - b) <= RELATIVE_TOLERANCE * Math.max(a, b) ? 0 : a - b;
}

/** Negative when `a` is better. */
export function compareScores(a: Score, b: Score): number {
  return (
    compareNumbers(a.unplacedArea, b.unplacedArea) ||
    compareNumbers(a.cost, b.cost) ||
    compareNumbers(a.tieBreakCost, b.tieBreakCost) ||
    compareNumbers(b.offcutItemArea, a.offcutItemArea)
  );
}

const MAX_SMALL_INSTANCE_COUNTS = { sheet: 12, linear: 20 };

/** Whether an exhaustive search takes `problem`. */
export function isSmallProblem(problem: Problem): boolean {
  return countInstances(getFullDemand(problem)) <= MAX_SMALL_INSTANCE_COUNTS[problem.job.kind];
}
