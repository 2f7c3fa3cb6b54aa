import { tightenBounds } from './bounds';
import { searchColumns } from './columns/searchColumns';
import { searchSheetsExactly } from './exact';
import { searchLinear } from './linear';
import { countInstances, getCost, getFullDemand, getMeanQuantity } from './model/solution';
import type { Incumbent, Problem } from './model/types';
import { limitStages, type Packer } from './packing/packer';
import { placeExcludedItems } from './stock/placeExcludedItems';
import { reduceCost } from './stock/reduceCost';
import { reduceInChunks } from './stock/reduceInChunks';

const MAX_SMALL_INSTANCE_COUNTS = { sheet: 12, linear: 20 };
/** Ruin and recreate takes a problem of up to this many instances whole. */
const MAX_WHOLE_INSTANCE_COUNT = 400;
/** Column generation needs few items, and pays off when they repeat. */
const MAX_COLUMN_ITEM_COUNT = 150;
const MIN_COLUMN_MEAN_QUANTITY = 5;
/** Only the last search may use any number of stages, so that extra stages always save material. */
const EASY_STAGE_COUNT = 3;
const MODERATE_STAGE_COUNT = 4;

/** The work without a saving that ends a search, per instance and at most. */
const SHORT_SEARCH = { workPerInstance: 100, maxWork: 8_000 };
const LONG_SEARCH = { workPerInstance: 3_000, maxWork: 150_000 };
const CHUNK_PASS_WORK = 40_000;

type SearchLength = typeof SHORT_SEARCH;

export function isSmallProblem(problem: Problem): boolean {
  return countInstances(getFullDemand(problem)) <= MAX_SMALL_INSTANCE_COUNTS[problem.job.kind];
}

function repackIncumbent(
  packer: Packer,
  incumbent: Incumbent,
  length: SearchLength,
  estimatedMinCost = 0,
): void {
  const demand = getFullDemand(packer.problem);
  const instanceCount = countInstances(demand);
  const maxIdleWork = Math.min(length.maxWork, length.workPerInstance * instanceCount);
  if (!incumbent.isComplete()) {
    incumbent.offerSolution(placeExcludedItems(packer, incumbent.getSolution(), maxIdleWork));
  }
  const solution = incumbent.getSolution();
  // Bounds hold only for solutions that place every item.
  const bounds = incumbent.isComplete() ? incumbent.getBounds() : { cost: 0n, stockCount: 0 };
  const minCost = Math.max(estimatedMinCost, Number(bounds.cost));
  if (instanceCount <= MAX_WHOLE_INSTANCE_COUNT) {
    reduceCost(packer, solution, {
      stockCounts: demand.stockCounts,
      maxIdleWork,
      minCost,
      minNewStockCount: bounds.stockCount,
      onImproved: incumbent.offerSolution,
    });
  } else if (length === LONG_SEARCH && minCost <= getCost(solution) - 1) {
    incumbent.offerSolution(reduceInChunks(packer, solution, CHUNK_PASS_WORK));
  }
}

function suitsColumnGeneration(problem: Problem): boolean {
  return (
    problem.items.length <= MAX_COLUMN_ITEM_COUNT &&
    getMeanQuantity(problem) >= MIN_COLUMN_MEAN_QUANTITY
  );
}

function improveSheetSolution(packer: Packer, incumbent: Incumbent): void {
  const { problem, control } = packer;
  repackIncumbent(limitStages(packer, EASY_STAGE_COUNT), incumbent, SHORT_SEARCH);
  if (isSmallProblem(problem) && searchSheetsExactly(problem, incumbent, control)) return;
  repackIncumbent(limitStages(packer, MODERATE_STAGE_COUNT), incumbent, SHORT_SEARCH);
  const shouldUseColumns = !incumbent.isCostProven() && suitsColumnGeneration(problem);
  const estimatedMinCost = shouldUseColumns
    ? searchColumns(limitStages(packer, MODERATE_STAGE_COUNT), incumbent)
    : 0;
  if (!incumbent.isCostProven()) tightenBounds(problem, incumbent, control);
  repackIncumbent(packer, incumbent, LONG_SEARCH, estimatedMinCost);
}

/** Searches for less material and stronger bounds until they meet or no search makes progress. */
export function improveSolution(packer: Packer, incumbent: Incumbent): void {
  const { problem, control } = packer;
  if (problem.job.kind === 'sheet') {
    improveSheetSolution(packer, incumbent);
    return;
  }
  searchLinear(problem, incumbent, control);
  if (!incumbent.isCostProven()) repackIncumbent(packer, incumbent, LONG_SEARCH);
}
