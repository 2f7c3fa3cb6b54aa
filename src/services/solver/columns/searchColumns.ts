import { constructSolution } from '../construct/constructSolution';
import { canSave } from '../model/incumbent';
import { getCost, getFullDemand } from '../model/solution';
import type { Incumbent, Pattern, Solution } from '../model/types';
import { createBudget, type Packer } from '../packing/packer';
import { reduceCost } from '../stock/reduceCost';
import { diveToSolution } from './dive';
import { createPackingPricer } from './priceByPacking';
import { solveRelaxation } from './relaxation';
import { findSeedPatterns } from './seedPatterns';
import type { Relaxation } from './types';

const FIRST_PASS_WORK = 70_000;
const LATER_PASS_WORK = 50_000;
const MAX_PASS_COUNT = 8;
/** Beyond this much work, passes continue only while each lowers the relaxation by a piece of stock. */
const BASE_WORK = 130_000;
/** The instances that a dive leaves to ruin and recreate. Passes alternate between these. */
const RESIDUAL_INSTANCE_COUNTS = [100, 50];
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
 * Improves the incumbent in passes that each generate more columns and dive again. Returns the cost
 * below which more search is unlikely to get. Pricing is heuristic, so that estimate proves nothing.
 */
export function searchColumns(packer: Packer, incumbent: Incumbent): number {
  const maxStockCost = Math.max(1, ...packer.problem.stocks.map(stock => stock.cost));
  const hasBaseBudget = createBudget(packer, BASE_WORK);
  let previous: Relaxation | null = null;
  let minCost = 0;
  for (let pass = 0; pass < MAX_PASS_COUNT && canSave(incumbent, minCost); pass++) {
    const solution = incumbent.getSolution();
    const patterns: Pattern[] =
      previous?.patterns ?? findSeedPatterns(packer.problem, solution, packer.control);
    const seeds = patterns.concat(solution);
    const { relaxation, estimatedMinCost } = relaxProblem(
      packer,
      seeds,
      pass === 0 ? FIRST_PASS_WORK : LATER_PASS_WORK,
    );
    minCost = incumbent.isComplete() ? estimatedMinCost : 0;
    if (!canSave(incumbent, minCost)) break;
    const residualInstanceCount = RESIDUAL_INSTANCE_COUNTS[pass % RESIDUAL_INSTANCE_COUNTS.length];
    incumbent.offerSolution(diveAndRepack(packer, relaxation, residualInstanceCount, minCost));

    const gain = (previous?.cost ?? Infinity) - relaxation.cost;
    if (packer.control.shouldStop() || (gain < maxStockCost && !hasBaseBudget())) break;
    previous = relaxation;
  }
  return minCost;
}
