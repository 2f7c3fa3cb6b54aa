import { constructSolution } from '../construct/constructSolution';
import { getCost, getFullDemand } from '../model/solution';
import type { Incumbent, Pattern, Solution } from '../model/types';
import { createBudget, type Packer } from '../packing/packer';
import { reduceCost } from '../stock/reduceCost';
import { diveToSolution } from './dive';
import { createPackingPricer } from './priceByPacking';
import { solveRelaxation } from './relaxation';
import type { Relaxation } from './types';

/** Each pass generates more columns and dives again, leaving this many instances to repack. */
const PASSES = [
  { relaxationWork: 70_000, residualInstanceCount: 100 },
  { relaxationWork: 50_000, residualInstanceCount: 50 },
];
const MAX_IDLE_PRICING_WORK = 8_000;
const DIVE_ROUND_COUNT = 8;
/** Any positive amount gives one sample of patterns per round. */
const DIVE_PRICING_WORK = 1;
const RESIDUAL_WORK = 15_000;
/** How far better pricing could still lower a relaxation that has converged, and one that has not. */
const CONVERGED_MARGIN = 0.002;
const UNCONVERGED_MARGIN = 0.006;

function relaxProblem(packer: Packer, patterns: Pattern[], maxWork: number) {
  const { problem, control } = packer;
  const hasBudget = createBudget(packer, maxWork);
  const pricePatterns = createPackingPricer(packer, MAX_IDLE_PRICING_WORK, hasBudget);
  const search = { problem, control, pricePatterns, maxRoundCount: Infinity };
  const relaxation = solveRelaxation(search, getFullDemand(problem), patterns);
  const margin = hasBudget() ? CONVERGED_MARGIN : UNCONVERGED_MARGIN;
  return { relaxation, estimatedMinCost: relaxation.cost * (1 - margin) };
}

function diveAndRepack(
  packer: Packer,
  root: Relaxation,
  residualInstanceCount: number,
  minCost: number,
): Solution {
  const { problem, control } = packer;
  const pricePatterns = createPackingPricer(packer, DIVE_PRICING_WORK, () => true);
  const maxRoundCount = Math.ceil(DIVE_ROUND_COUNT / problem.stocks.length);
  return diveToSolution({ problem, control, pricePatterns, maxRoundCount }, root, {
    residualInstanceCount,
    solveResidual: (demand, fixed) =>
      reduceCost(packer, constructSolution(problem, demand), {
        stockCounts: demand.stockCounts,
        maxIdleWork: RESIDUAL_WORK,
        minCost: minCost - getCost(fixed),
      }),
  });
}

/**
 * Improves the incumbent by column generation. Returns the cost below which further search looks
 * hopeless. Pricing is heuristic, so that is an estimate and proves nothing.
 */
export function searchColumns(packer: Packer, incumbent: Incumbent): number {
  let patterns: Pattern[] = [];
  let minCost = 0;
  for (const { relaxationWork, residualInstanceCount } of PASSES) {
    const seeds = patterns.concat(incumbent.getSolution());
    const { relaxation, estimatedMinCost } = relaxProblem(packer, seeds, relaxationWork);
    ({ patterns } = relaxation);
    minCost = Math.max(
      incumbent.isComplete() ? estimatedMinCost : 0,
      Number(incumbent.getBounds().cost),
    );
    // Costs are integers.
    const canSave = () =>
      !incumbent.isComplete() || minCost <= getCost(incumbent.getSolution()) - 1;
    if (!canSave()) break;
    incumbent.offerSolution(diveAndRepack(packer, relaxation, residualInstanceCount, minCost));
    if (!canSave() || packer.control.shouldStop()) break;
  }
  return minCost;
}
