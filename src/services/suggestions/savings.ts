import type { Job, MaterialPlan, Plan } from '../../types';
import { indexById, sumBy } from '../../utils/collections';
import { getPlacedArea, getStockArea } from '../../utils/report';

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
    objectiveValue: sumBy(layouts, ({ repeatCount, stockItemId }) => {
      const stock = stockById[stockItemId];
      return (
        repeatCount * (plan.objective === 'cost' ? (stock.priceMinor ?? 0) : getStockArea(stock))
      );
    }),
    unplacedCount: sumBy(plan.unplacedParts, part => part.quantity),
  };
}

/** Whether `plan`, for a relaxation of `baseline.job`, places as much at no greater expense. */
export function isNoWorse(plan: Plan, baseline: MaterialPlan): boolean {
  const totals = getPlanTotals(baseline.job, plan);
  const baselineTotals = getPlanTotals(baseline.job, baseline.plan);
  return (
    totals.unplacedCount <= baselineTotals.unplacedCount &&
    totals.objectiveValue <= baselineTotals.objectiveValue
  );
}

export function countSavedStock(plan: Plan, baseline: MaterialPlan): number {
  const { job } = baseline;
  return isNoWorse(plan, baseline)
    ? getPlanTotals(job, baseline.plan).newStockCount - getPlanTotals(job, plan).newStockCount
    : 0;
}

/** False when the placed parts have more area than one piece of stock fewer could offer. */
export function canSaveStock({ job, plan }: MaterialPlan): boolean {
  const { newStockCount } = getPlanTotals(job, plan);
  const partArea = sumBy(plan.layouts, l => l.repeatCount * getPlacedArea(l.placements));
  const offcutArea = sumBy(job.stock, stock => (stock.isOffcut ? getStockArea(stock) : 0));
  const largestArea = Math.max(0, ...job.stock.filter(s => !s.isOffcut).map(getStockArea));
  return newStockCount > 0 && partArea <= (newStockCount - 1) * largestArea + offcutArea;
}
