import { compareScores, scoreSolution } from './solution';
import type { Bounds, Incumbent, Problem, Solution } from './types';

/** Starts from the empty solution and bounds of 0. */
export function createIncumbent(problem: Problem): Incumbent {
  let best: Solution = [];
  let bestScore = scoreSolution(problem, best);
  let bounds: Bounds = { stockCount: 0, cost: 0n, conditions: [] };

  return {
    getSolution: () => best,
    getBounds: () => bounds,
    offerSolution(solution) {
      const score = scoreSolution(problem, solution);
      if (compareScores(score, bestScore) >= 0) return false;
      best = solution;
      bestScore = score;
      return true;
    },
    raiseBounds({ stockCount, cost, conditions }) {
      if (stockCount <= bounds.stockCount && cost <= bounds.cost) return;
      bounds = {
        stockCount: Math.max(stockCount, bounds.stockCount),
        cost: cost > bounds.cost ? cost : bounds.cost,
        conditions: [...new Set([...bounds.conditions, ...conditions])],
      };
    },
    isCostProven() {
      const cost = best.reduce(
        (sum, { stock, repeatCount }) => sum + stock.exactCost * BigInt(repeatCount),
        0n,
      );
      return bestScore.unplacedArea === 0 && cost <= bounds.cost;
    },
  };
}
