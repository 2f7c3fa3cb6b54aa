import type { Plan } from '../../../types';
import { countNewStock } from '../model/solution';
import type { Bounds, Incumbent, Problem, Solution } from '../model/types';
import { buildLayouts } from './buildLayouts';

/** Returns a function that converts the incumbent to a plan, reusing whatever has not changed. */
export function createPlanCache(
  problem: Problem,
  incumbent: Incumbent,
): (status: Plan['status']) => Plan {
  let cached: { solution: Solution; bounds: Bounds; plan: Plan } | null = null;

  return status => {
    const solution = incumbent.getSolution();
    const bounds = incumbent.getBounds();
    const cachedPlan = cached?.solution === solution ? cached.plan : null;
    if (cachedPlan?.status === status && cached?.bounds === bounds) return cachedPlan;

    const { layouts, unplacedParts } = cachedPlan ?? buildLayouts(problem, solution);
    const hasEnoughStock = unplacedParts.every(part => part.reason !== 'stock-ran-out');
    const proof = {
      lowerBound: bounds.stockCount,
      isCountProven: hasEnoughStock && countNewStock(solution) === bounds.stockCount,
      isObjectiveProven: hasEnoughStock && incumbent.isCostProven(),
      conditions: bounds.conditions,
    };
    const plan = { status, objective: problem.objective, layouts, unplacedParts, proof };
    cached = { solution, bounds, plan };
    return plan;
  };
}
