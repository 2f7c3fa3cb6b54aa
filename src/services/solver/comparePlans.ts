import type { Job, Layout, Plan } from '../../types';
import { getStockCosts } from './model/costs';
import { compareScores, sumBy, type Score } from './model/solution';

function sumOverCopies(plan: Plan, getTerm: (layout: Layout) => number): number {
  return sumBy(plan.layouts, layout => layout.repeatCount * getTerm(layout));
}

function scorePlan(job: Job, plan: Plan): Score {
  const partAreas = new Map(job.parts.map(part => [part.id, part.lengthMm * (part.widthMm ?? 1)]));
  const costs = new Map(job.stock.map(stock => [stock.id, getStockCosts(job, stock)]));
  const offcutIds = new Set(job.stock.filter(stock => stock.isOffcut).map(stock => stock.id));
  return {
    unplacedArea: sumBy(
      plan.unplacedParts,
      part => part.quantity * (partAreas.get(part.partId) ?? 0),
    ),
    cost: sumOverCopies(plan, layout => Number(costs.get(layout.stockItemId)?.cost)),
    tieBreakCost: sumOverCopies(plan, layout =>
      Number(costs.get(layout.stockItemId)?.tieBreakCost),
    ),
    offcutItemArea: sumOverCopies(plan, ({ stockItemId, placements }) =>
      offcutIds.has(stockItemId) ? sumBy(placements, ({ width, height }) => width * height) : 0,
    ),
  };
}

function countCuts(plan: Plan): number {
  return sumOverCopies(plan, layout => layout.cuts.length);
}

/** Ranks two plans of `job` by material, then by cuts and distinct layouts. Negative when `a` is better. */
export function comparePlans(job: Job, a: Plan, b: Plan): number {
  return (
    compareScores(scorePlan(job, a), scorePlan(job, b)) ||
    countCuts(a) - countCuts(b) ||
    a.layouts.length - b.layouts.length
  );
}
