import { sumBy } from '../model/solution';
import type { Item, Solution } from '../model/types';
import {
  MAX_MOVABLE_COUNT,
  createEmptyBins,
  listItems,
  toBins,
  toSolution,
  type Bin,
} from '../packing/bin';
import { createBudget, type Packer } from '../packing/packer';
import { continueAttempt, startAttempt, type Attempt } from '../packing/packItems';
import { listCheaperMixes, type Mix } from './stockMixes';

export interface ReductionOptions {
  /** The stock that the solution may use, by stock index. */
  stockCounts: number[];
  /** The search ends when it reaches these. */
  minCost?: number;
  minNewStockCount?: number;
  /** The search ends after this much work without a saving. */
  maxIdleWork: number;
  onImproved?(solution: Solution): void;
}

const BATCH_SIZE = 12;
const FIRST_ROUND_WORK = 100;
const MAX_ROUND_WORK = 10_000;
const FREE_AREA_WEIGHT = 0.5;
const MAX_SPARE_OFFCUT_COUNT = 10;
/** Sums of areas beyond 2^53 are inexact, and an exact fit must not be ruled out. */
const AREA_TOLERANCE = 1e-12;

/** Keeps the fullest of `bins` that `mix` has stock for, and excludes the items of the others. */
function startMixAttempt(packer: Packer, bins: Bin[], mix: Mix): Attempt {
  const freeCounts = mix.slice();
  const keptBins: Bin[] = [];
  const excludedItems: Item[] = [];
  bins.forEach(bin => {
    freeCounts[bin.stock.index]--;
    if (freeCounts[bin.stock.index] >= 0) keptBins.push(bin);
    else listItems(bin.root).forEach(item => excludedItems.push(item));
  });
  const emptyBins = packer.problem.stocks.flatMap(stock =>
    createEmptyBins(packer, stock, Math.max(0, freeCounts[stock.index])),
  );
  return startAttempt(keptBins.concat(emptyBins), excludedItems);
}

/** Lower is more promising: little is excluded, and much free area is left for it. */
function rateAttempt({ best }: Attempt): number {
  return best.excludedArea - FREE_AREA_WEIGHT * sumBy(best.bins, bin => bin.freeArea);
}

/** True when completing the attempt would mean losing more than half of the waste in its bins. */
function isUnlikelyToFit({ meanItemArea }: Packer, { best }: Attempt): boolean {
  return best.excludedArea > Math.max(meanItemArea, sumBy(best.bins, bin => bin.freeArea) / 2);
}

/**
 * Returns the bins of the first of `mixes` to hold the items of `bins`. Mixes are tried by successive
 * halving: each round drops the attempts that exclude most, and doubles the work of the others.
 */
function packAnyMix(packer: Packer, bins: Bin[], mixes: Mix[], maxWork: number): Bin[] | null {
  const hasBudget = createBudget(packer, maxWork);
  const untriedMixes = mixes.slice();
  let attempts: Attempt[] = [];
  let work = FIRST_ROUND_WORK;
  while (attempts.length + untriedMixes.length > 0 && hasBudget()) {
    if (attempts.length <= 1 && untriedMixes.length > 0) {
      attempts.push(
        ...untriedMixes.splice(0, BATCH_SIZE).map(mix => startMixAttempt(packer, bins, mix)),
      );
      work = FIRST_ROUND_WORK;
    }
    attempts = attempts.filter(({ best }) => best.excludedItems.length <= MAX_MOVABLE_COUNT);
    const completed = attempts.find(attempt => continueAttempt(packer, attempt, work));
    if (completed) return completed.best.bins.filter(bin => bin.root !== null);
    attempts = attempts
      .filter(attempt => work < MAX_ROUND_WORK || !isUnlikelyToFit(packer, attempt))
      .sort((a, b) => rateAttempt(a) - rateAttempt(b))
      .slice(0, Math.ceil(attempts.length / 2));
    work = Math.min(2 * work, MAX_ROUND_WORK);
  }
  return null;
}

/** Repacks the items of `solution` on ever cheaper mixes of stock, and returns the last success. */
export function reduceCost(
  packer: Packer,
  solution: Solution,
  options: ReductionOptions,
): Solution {
  const { problem, random } = packer;
  const { stockCounts, minCost = 0, minNewStockCount = 0 } = options;
  let bins = toBins(packer, solution);
  const minArea = sumBy(bins, bin => bin.stock.area - bin.freeArea) * (1 - AREA_TOLERANCE);
  const limits = { maxCounts: stockCounts, minArea, minCost, minNewStockCount };
  let hasImproved = false;
  for (;;) {
    const mix = problem.stocks.map(({ isOffcut }) => (isOffcut ? MAX_SPARE_OFFCUT_COUNT : 0));
    bins.forEach(bin => mix[bin.stock.index]++);
    const mixWithOffcuts = mix.map((count, index) => Math.min(count, stockCounts[index]));
    const mixes = listCheaperMixes(problem, mixWithOffcuts, limits, random);
    bins.sort((a, b) => a.freeArea - b.freeArea);
    const cheaperBins = packAnyMix(packer, bins, mixes, options.maxIdleWork);
    if (cheaperBins === null) return hasImproved ? toSolution(bins) : solution;
    bins = cheaperBins;
    hasImproved = true;
    options.onImproved?.(toSolution(bins));
  }
}
