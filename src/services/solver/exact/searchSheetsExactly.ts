import type { ProofCondition } from '../../../types';
import { toCostBound } from '../bounds/capacityConstraint';
import { isPatternAllowed } from '../model/blocks';
import { countNewStock, getCost, scoreSolution } from '../model/solution';
import type { Incumbent, Pattern, Problem, SearchControl, Solution, Stock } from '../model/types';
import { findBestPartition } from './partition';
import { findSubsetPatterns } from './subsetPatterns';
import { createSubsets } from './subsets';

/**
 * Offers the best solution of a sheet problem, and raises the bounds to the least cost and the least
 * count. Returns false if `control` stopped it. Its time grows as 3 to the number of instances.
 */
export function searchSheetsExactly(
  problem: Problem,
  incumbent: Incumbent,
  control: SearchControl,
): boolean {
  // Bounds that hold without the first cut and the stage limit come first, as they have no conditions.
  const freeProblem = { ...problem, firstAxis: null, maxStageCount: Infinity };
  const hasConditions = listConditions(problem).length > 0;
  for (const variant of hasConditions ? [freeProblem, problem] : [problem]) {
    const optima = findOptima(variant, incumbent, control);
    if (control.shouldStop()) return false;

    const { cheapest, fewest } = optima;
    if (scoreSolution(problem, cheapest).unplacedArea === 0) {
      incumbent.raiseBounds({
        stockCount: countNewStock(fewest),
        cost: toCostBound(getCost(cheapest)),
        conditions: listConditions(variant),
      });
    }
    if (cheapest.every(pattern => isPatternAllowed(problem, pattern))) {
      incumbent.offerSolution(cheapest);
      break;
    }
  }
  return true;
}

function listConditions({ firstAxis, maxStageCount }: Problem): ProofCondition[] {
  const conditions: ProofCondition[] = [];
  if (firstAxis !== null) conditions.push('first-cut');
  if (maxStageCount < Infinity) conditions.push('stage-limit');
  return conditions;
}

function findOptima(
  problem: Problem,
  incumbent: Incumbent,
  control: SearchControl,
): { cheapest: Solution; fewest: Solution } {
  const subsets = createSubsets(problem);
  const patternsByStock: (Pattern | null)[][] = [];
  function getPatterns(stock: Stock): (Pattern | null)[] {
    return (patternsByStock[stock.index] ??= findSubsetPatterns(problem, stock, subsets, control));
  }

  const score = scoreSolution(problem, incumbent.getSolution());
  const candidateStock = problem.stocks
    .filter(stock => score.unplacedArea > 0 || stock.cost <= score.cost)
    .map(stock => ({ stock, patterns: getPatterns(stock) }));
  const cheapest = findBestPartition(subsets, candidateStock, control);
  if (countNewStock(cheapest) <= incumbent.getBounds().stockCount || hasOneCost(problem)) {
    return { cheapest, fewest: cheapest };
  }
  const unitCostStock = problem.stocks.map(stock => ({
    stock: { ...stock, cost: stock.isOffcut ? 0 : 1, tieBreakCost: 0 },
    patterns: getPatterns(stock),
  }));
  return { cheapest, fewest: findBestPartition(subsets, unitCostStock, control) };
}

/** When all new stock has the same positive cost, the cheapest solution also has the least count. */
function hasOneCost({ stocks }: Problem): boolean {
  const costs = stocks.filter(stock => !stock.isOffcut).map(stock => stock.cost);
  return costs.every(cost => cost > 0 && cost === costs[0]);
}
