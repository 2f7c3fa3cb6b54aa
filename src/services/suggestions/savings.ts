import type { Job, MaterialPlan, Plan } from '../../types';
import { indexById, sumBy } from '../../utils/collections';
import { getObjectiveValue, getPlacedArea, getStockArea } from '../../utils/report';

interface PlanTotals {
  newStockCount: number;
  /** The area or the price of the new stock, whichever `plan.objective` names. */
  objectiveValue: number;
  unplacedCount: number;
}

export function getPlanTotals(job: Job, plan: Plan): PlanTotals {
  const stockById = indexById(job.stock);
  const layouts = plan.layouts.filter(layout => !stockById[layout.stockItemId].isOffcut);
  return {
    newStockCount: sumBy(layouts, layout => layout.repeatCount),
    objectiveValue: sumBy(
      layouts,
      layout => layout.repeatCount * getObjectiveValue(stockById[layout.stockItemId], plan),
    ),
    unplacedCount: sumBy(plan.unplacedParts, part => part.quantity),
  };
}

/** Whether `plan`, for a relaxation of `baseline.job`, is no worse in unplaced parts or objective. */
export function isNoWorse(plan: Plan, baseline: MaterialPlan): boolean {
  const totals = getPlanTotals(baseline.job, plan);
  const baselineTotals = getPlanTotals(baseline.job, baseline.plan);
  return (
    totals.unplacedCount <= baselineTotals.unplacedCount &&
    totals.objectiveValue <= baselineTotals.objectiveValue
  );
}

/**
 * Counts the pieces of new stock that `plan` saves. Trading small pieces for a few large ones also
 * lowers the count, so the objective must fall by at least half the value of the least piece.
 */
export function countSavedStock(plan: Plan, baseline: MaterialPlan): number {
  const { job } = baseline;
  const before = getPlanTotals(job, baseline.plan);
  const after = getPlanTotals(job, plan);
  const leastValue = Math.min(
    ...job.stock.filter(stock => !stock.isOffcut).map(stock => getObjectiveValue(stock, plan)),
  );
  const isSaving = before.objectiveValue - after.objectiveValue >= leastValue / 2;
  return isSaving && isNoWorse(plan, baseline) ? before.newStockCount - after.newStockCount : 0;
}

/** False when the placed parts have more area than one piece of stock fewer could offer. */
export function canSaveStock({ job, plan }: MaterialPlan): boolean {
  const { newStockCount } = getPlanTotals(job, plan);
  const partArea = sumBy(
    plan.layouts,
    layout => layout.repeatCount * getPlacedArea(layout.placements),
  );
  const offcutArea = sumBy(job.stock, stock => (stock.isOffcut ? getStockArea(stock) : 0));
  const largestArea = Math.max(0, ...job.stock.filter(stock => !stock.isOffcut).map(getStockArea));
  return newStockCount > 0 && partArea <= (newStockCount - 1) * largestArea + offcutArea;
}
