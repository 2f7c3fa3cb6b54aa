import { compareScores, getCost, scoreSolution } from './solution';
import type { Bounds, Incumbent, Problem, Solution } from './types';

/** Starts from the empty solution and bounds of 0. */
export function createIncumbent(problem: Problem): Incumbent {
  let best: Solution = [];
  let bestScore = scoreSolution(problem, best);
  let bounds: Bounds = { stockCount: 0, cost: 0n, conditions: [] };

  function keepSolution(solution: Solution, shouldWinTie: boolean): boolean {
    if (solution === best) return false;
    const score = scoreSolution(problem, solution);
    const order = compareScores(score, bestScore);
    if (order > 0 || (order === 0 && !shouldWinTie)) return false;
    best = solution;
    bestScore = score;
    return true;
  }

  return {
    getSolution: () => best,
    getBounds: () => bounds,
    offerSolution: solution => keepSolution(solution, false),
    offerTidiedSolution: solution => keepSolution(solution, true),
    raiseBounds({ stockCount, cost, conditions }) {
      if (stockCount <= bounds.stockCount && cost <= bounds.cost) return;
      bounds = {
        stockCount: Math.max(stockCount, bounds.stockCount),
        cost: cost > bounds.cost ? cost : bounds.cost,
        conditions: [...new Set([...bounds.conditions, ...conditions])],
      };
    },
    isComplete: () => bestScore.unplacedArea === 0,
    isCostProven() {
      const cost = best.reduce(
        (sum, { stock, repeatCount }) => sum + stock.exactCost * BigInt(repeatCount),
        0n,
      );
      return bestScore.unplacedArea === 0 && cost <= bounds.cost;
    },
  };
}

/** Whether a better solution may exist, given that none is expected to cost less than `minCost`. */
export function canSave(incumbent: Incumbent, minCost: number): boolean {
  if (!incumbent.isComplete()) return true;
  // Costs are integers, so a saving is at least 1.
  return !incumbent.isCostProven() && minCost <= getCost(incumbent.getSolution()) - 1;
}
