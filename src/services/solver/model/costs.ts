import type { Job, JobStock, Objective } from '../../../types';
import { toUnits } from './lengthUnits';

/** Returns the objective to apply: `area` in a cost job where some new stock has no price. */
export function getAppliedObjective(job: Job): Objective {
  return hasAllPrices(job) ? job.objective : 'area';
}

function hasAllPrices(job: Job): boolean {
  return job.stock.every(stock => stock.isOffcut || stock.priceMinor !== null);
}

/** Returns the objective value of one piece of `stock`, and the value that breaks ties. */
export function getStockCosts(job: Job, stock: JobStock): { cost: bigint; tieBreakCost: bigint } {
  if (stock.isOffcut) return { cost: 0n, tieBreakCost: 0n };
  const area = BigInt(toUnits(stock.lengthMm)) * BigInt(toUnits(stock.widthMm ?? 1));
  const price = BigInt(hasAllPrices(job) ? Math.round(stock.priceMinor ?? 0) : 0);
  return getAppliedObjective(job) === 'area'
    ? { cost: area, tieBreakCost: price }
    : { cost: price, tieBreakCost: area };
}
