import { getFullDemand, subtractSolution } from '../model/solution';
import type { Item, Solution } from '../model/types';
import { createEmptyBins, toBins, toSolution } from '../packing/bin';
import type { Packer } from '../packing/packer';
import { continueAttempt, startAttempt } from '../packing/packItems';

const MAX_EXCLUDED_COUNT = 60;
const MAX_SPARE_BIN_COUNT = 20;

/** Returns up to `MAX_EXCLUDED_COUNT` instances, spread evenly over the items. */
function sampleItems(items: Item[], quantities: number[]): Item[] {
  const excluded = items.filter(item => quantities[item.index] > 0);
  const stride = Math.ceil(excluded.length / MAX_EXCLUDED_COUNT);
  const sample = excluded.filter((_, index) => index % stride === 0);
  const maxCount = Math.floor(MAX_EXCLUDED_COUNT / sample.length);
  return sample.flatMap(item =>
    new Array<Item>(Math.min(quantities[item.index], maxCount)).fill(item),
  );
}

/** For a solution whose stock ran out: returns one that leaves no more item area unplaced. */
export function placeExcludedItems(packer: Packer, solution: Solution, maxWork: number): Solution {
  const { problem } = packer;
  const { quantities, stockCounts } = subtractSolution(getFullDemand(problem), solution);
  const spareBins = problem.stocks.flatMap(stock =>
    createEmptyBins(packer, stock, Math.min(stockCounts[stock.index], MAX_SPARE_BIN_COUNT)),
  );
  const bins = toBins(packer, solution).concat(spareBins);
  const attempt = startAttempt(bins, sampleItems(problem.items, quantities));
  continueAttempt(packer, attempt, maxWork);
  return toSolution(attempt.best.bins);
}
