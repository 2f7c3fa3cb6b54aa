import type { Job, Plan } from '../../types';
import type { Violation } from './types';

export function checkQuantities(job: Job, plan: Plan): Violation | null {
  const quantities = new Map<string, number>();
  for (const { placements, repeatCount } of plan.layouts) {
    for (const { partId } of placements) addCount(quantities, partId, repeatCount);
  }
  for (const { partId, quantity } of plan.unplacedParts) addCount(quantities, partId, quantity);

  const part = job.parts.find(({ id, quantity }) => (quantities.get(id) ?? 0) !== quantity);
  if (!part) return null;
  const actual = quantities.get(part.id) ?? 0;
  return {
    rule: 'quantity',
    message: `Part ${part.id} has quantity ${part.quantity}, but placed + unplaced is ${actual}`,
  };
}

export function checkStockCounts(job: Job, plan: Plan): Violation | null {
  const usedCounts = new Map<string, number>();
  for (const layout of plan.layouts) addCount(usedCounts, layout.stockItemId, layout.repeatCount);

  const stock = job.stock.find(({ id, count }) => (usedCounts.get(id) ?? 0) > (count ?? Infinity));
  if (!stock) return null;
  return {
    rule: 'stock-count',
    message: `Stock ${stock.id} has count ${stock.count}, but ${usedCounts.get(stock.id)} are used`,
  };
}

function addCount(counts: Map<string, number>, id: string, count: number): void {
  counts.set(id, (counts.get(id) ?? 0) + count);
}
