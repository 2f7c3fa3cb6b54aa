import { tightenBounds } from './bounds';
import { searchColumns } from './columns/searchColumns';
import { searchSheetsExactly } from './exact';
import { searchLinear, searchShortage } from './linear';
import { getMeanQuantity, isSmallProblem } from './model/solution';
import type { Incumbent, Problem } from './model/types';
import { limitStages, type Packer } from './packing/packer';
import { repackBriefly, repackThoroughly } from './stock/repackIncumbent';
import { substituteStock } from './stock/substituteStock';

/** Column generation needs few items, and saves most when they repeat. */
const MAX_COLUMN_ITEM_COUNT = 150;
const MIN_COLUMN_MEAN_QUANTITY = 5;
const MAX_QUICK_BOUND_ITEM_COUNT = 15;
/** Searches allow more stages one after another, so that extra stages always save material. */
const EASY_STAGE_COUNT = 3;
const MODERATE_STAGE_COUNT = 4;

function isSuitedToColumnGeneration(problem: Problem): boolean {
  return (
    problem.items.length <= MAX_COLUMN_ITEM_COUNT &&
    getMeanQuantity(problem) >= MIN_COLUMN_MEAN_QUANTITY
  );
}

function improveSheetSolution(packer: Packer, incumbent: Incumbent): void {
  const { problem, control } = packer;
  repackBriefly(limitStages(packer, EASY_STAGE_COUNT), incumbent);
  if (isSmallProblem(problem) && searchSheetsExactly(problem, incumbent, control)) return;

  const moderatePacker = limitStages(packer, MODERATE_STAGE_COUNT);
  repackBriefly(moderatePacker, incumbent);
  const estimatedMinCost = isSuitedToColumnGeneration(problem)
    ? searchColumns(moderatePacker, incumbent)
    : 0;
  // A quick bound can spare the long search. A slow one must not take that search's time.
  const isBoundQuick = problem.items.length <= MAX_QUICK_BOUND_ITEM_COUNT;
  if (isBoundQuick && !incumbent.isCostProven()) tightenBounds(problem, incumbent, control);
  repackThoroughly(packer, incumbent, estimatedMinCost);
  if (!isBoundQuick && !incumbent.isCostProven()) tightenBounds(problem, incumbent, control);
}

function improveLinearSolution(packer: Packer, incumbent: Incumbent): void {
  const { problem, control } = packer;
  searchLinear(problem, incumbent, control);
  if (!incumbent.isCostProven()) repackThoroughly(packer, incumbent);
  if (isSmallProblem(problem) && !incumbent.isComplete())
    searchShortage(problem, incumbent, control);
}

/** Searches for less material and stronger bounds until they meet or no search makes progress. */
export function improveSolution(packer: Packer, incumbent: Incumbent): void {
  const { problem } = packer;
  if (problem.job.kind === 'sheet') improveSheetSolution(packer, incumbent);
  else improveLinearSolution(packer, incumbent);
  incumbent.offerSolution(substituteStock(problem, incumbent.getSolution()));
}
