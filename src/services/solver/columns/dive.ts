import { isPatternAllowed, truncateBlock } from '../model/blocks';
import { countInstances, getMaxRepeatCount, subtractSolution } from '../model/solution';
import type { Demand, Pattern, Problem, RepeatedPattern, Solution } from '../model/types';
import { solveRelaxation } from './relaxation';
import type { ColumnSearch, Relaxation } from './types';

export interface DiveOptions {
  /** The dive ends when at most this many instances are left. */
  residualInstanceCount: number;
  /** Places what the dive leaves, which can be more after a stop request. */
  solveResidual(demand: Demand, fixed: Solution): Solution;
}

const AMOUNT_TOLERANCE = 1e-4;

/** Returns as much of `pattern`, and as many copies up to `maxRepeatCount`, as `demand` allows. */
export function fitToDemand(
  problem: Problem,
  pattern: Pattern,
  maxRepeatCount: number,
  demand: Demand,
): RepeatedPattern | null {
  const root = truncateBlock(pattern.root, demand.quantities);
  if (root === null) return null;
  const truncated = { stock: pattern.stock, root };
  const repeatCount = Math.min(maxRepeatCount, getMaxRepeatCount(truncated, demand));
  return repeatCount > 0 && isPatternAllowed(problem, truncated)
    ? { ...truncated, repeatCount }
    : null;
}

/** Fixes the whole part of every column, or else one copy of the column with the largest amount. */
function fixColumns(problem: Problem, relaxation: Relaxation, minInstanceCount: number): Solution {
  const fixed: Solution = [];
  let { demand } = relaxation;
  const columns = relaxation.columns.slice().sort((a, b) => b.amount - a.amount);
  for (const { pattern, amount } of columns) {
    const wholeAmount = Math.floor(amount + AMOUNT_TOLERANCE);
    if (fixed.length > 0 && (wholeAmount === 0 || countInstances(demand) <= minInstanceCount))
      break;
    const repeated = fitToDemand(problem, pattern, Math.max(1, wholeAmount), demand);
    if (repeated === null) continue;
    fixed.push(repeated);
    demand = subtractSolution(demand, [repeated]);
  }
  return fixed;
}

/** Rounds `root` to a solution by fixing columns and solving the relaxation of what is left. */
export function diveToSolution(
  search: ColumnSearch,
  root: Relaxation,
  { residualInstanceCount, solveResidual }: DiveOptions,
): Solution {
  const solution: Solution = [];
  let relaxation = root;
  for (;;) {
    const fixed = fixColumns(search.problem, relaxation, residualInstanceCount);
    solution.push(...fixed);
    const demand = subtractSolution(relaxation.demand, fixed);
    const instanceCount = countInstances(demand);
    if (instanceCount === 0) return solution;
    if (
      fixed.length === 0 ||
      instanceCount <= residualInstanceCount ||
      search.control.shouldStop()
    ) {
      return solution.concat(solveResidual(demand, solution));
    }
    relaxation = solveRelaxation(search, demand, relaxation.patterns);
  }
}
