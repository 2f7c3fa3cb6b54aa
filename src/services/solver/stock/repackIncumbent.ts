import { canSave } from '../model/incumbent';
import { countInstances, getFullDemand } from '../model/solution';
import type { Incumbent } from '../model/types';
import type { Packer } from '../packing/packer';
import { placeExcludedItems } from './placeExcludedItems';
import { reduceCost } from './reduceCost';
import { reduceInChunks } from './reduceInChunks';

/** The work without a saving that ends a search, per instance and at most. */
const SHORT_SEARCH = { workPerInstance: 100, maxWork: 8_000 };
const LONG_SEARCH = { workPerInstance: 3_000, maxWork: 150_000 };
/** With several stock sizes a saving is a small part of a sheet, and each one restarts the count. */
const LONG_MIXED_SEARCH = { workPerInstance: 1_500, maxWork: 100_000 };
/** A problem with more instances than this is searched in chunks. */
const MAX_WHOLE_INSTANCE_COUNT = 400;
const CHUNK_PASS_WORK = 40_000;

function repackWhole(
  packer: Packer,
  incumbent: Incumbent,
  length: typeof SHORT_SEARCH,
  estimatedMinCost: number,
): void {
  const demand = getFullDemand(packer.problem);
  const maxIdleWork = Math.min(length.maxWork, length.workPerInstance * countInstances(demand));
  if (!incumbent.isComplete()) {
    incumbent.offerSolution(placeExcludedItems(packer, incumbent.getSolution(), maxIdleWork));
  }
  // Bounds hold only for solutions that place every item.
  const bounds = incumbent.isComplete() ? incumbent.getBounds() : { cost: 0n, stockCount: 0 };
  reduceCost(packer, incumbent.getSolution(), {
    stockCounts: demand.stockCounts,
    maxIdleWork,
    minCost: Math.max(estimatedMinCost, Number(bounds.cost)),
    minNewStockCount: bounds.stockCount,
    onImproved: incumbent.offerSolution,
  });
}

function canRepackWhole({ problem }: Packer): boolean {
  return countInstances(getFullDemand(problem)) <= MAX_WHOLE_INSTANCE_COUNT;
}

/** Takes the savings that come easily. Does nothing for a large problem. */
export function repackBriefly(packer: Packer, incumbent: Incumbent): void {
  if (canRepackWhole(packer)) repackWhole(packer, incumbent, SHORT_SEARCH, 0);
}

/** Searches until the cost reaches its bound or `estimatedMinCost`, or savings stop coming. */
export function repackThoroughly(packer: Packer, incumbent: Incumbent, estimatedMinCost = 0): void {
  if (canRepackWhole(packer)) {
    const length = packer.problem.stocks.length > 1 ? LONG_MIXED_SEARCH : LONG_SEARCH;
    repackWhole(packer, incumbent, length, estimatedMinCost);
  } else if (canSave(incumbent, estimatedMinCost)) {
    incumbent.offerSolution(reduceInChunks(packer, incumbent.getSolution(), CHUNK_PASS_WORK));
  }
}
