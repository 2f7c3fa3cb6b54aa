import { pickIndex, pickRandom } from '../model/random';
import { sumBy } from '../model/solution';
import type { Item, ItemBlock } from '../model/types';
import type { Bin } from '../packing/bin';
import { getGapArea, insertItem, sortByNoisyArea } from '../packing/insertItem';
import type { Packer } from '../packing/packer';
import { removeItems, ruinBins } from '../packing/ruin';
import type { Slot } from '../packing/slots';
import { createEffortMeasure } from '../plan/sawingEffort';

const MAX_WINDOW_SIZE = 8;
const MAX_RUINED_BIN_COUNT = 2;
const START_TEMPERATURE = 2;
const WHOLE_ITEM_PROBABILITY = 0.6;
const BEST_FIT_PROBABILITY = 0.15;
/** Outweighs any effort, so that the use of material never gets worse. */
const MATERIAL_WEIGHT = 1e7;
const UNCUT_OFFCUT_VALUE = 20;
const MIN_IMPROVEMENT = 1e-3;

const GAP_COST = 3;
const NEW_STRIP_COST = 3;
const NEW_GROUP_COST = 2;
const TRIMMING_COST = 2;

/** Prefers a slot beside the same item, then one in a strip of the item's width, then an early stage. */
function getTidySlotCost(slot: Slot, leaf: ItemBlock, bin: Bin): number {
  const { axis, children, stageNumber } = slot.path;
  const isAppended = slot.startIndex === slot.endIndex;
  const cost =
    bin.freeArea / bin.stock.area + GAP_COST * Math.min(1, getGapArea(slot, leaf) / leaf.item.area);
  if (!isAppended) return cost + NEW_GROUP_COST + stageNumber;
  if (stageNumber <= 1 || children.length === 0) return cost + NEW_STRIP_COST;
  const isFlush =
    axis === 'x' ? children[0].height === leaf.height : children[0].width === leaf.width;
  return cost + (isFlush ? 0 : TRIMMING_COST) + (children.includes(leaf) ? 0 : 1) + stageNumber - 2;
}

/** Like items that are inserted one after another tend to land in one strip. */
const SORTERS: ((packer: Packer, items: Item[]) => void)[] = [
  (_, items) => items.sort((a, b) => a.index - b.index),
  (_, items) => items.sort((a, b) => b.height - a.height || b.width - a.width),
  (_, items) => items.sort((a, b) => b.width - a.width || b.height - a.height),
  (packer, items) => sortByNoisyArea(packer, items, 2 * packer.random()),
];

/** Moves some items within `bins`. Returns false if one of them no longer fits. */
function moveItems(packer: Packer, bins: Bin[]): boolean {
  const { random } = packer;
  const removed: Item[] = [];
  ruinBins(packer, bins, MAX_RUINED_BIN_COUNT, removed);
  if (removed.length > 0 && random() < WHOLE_ITEM_PROBABILITY) {
    const target = pickRandom(removed, random);
    bins.forEach((bin, index) => {
      bins[index] = removeItems(packer, bin, item => item === target, removed);
    });
  }
  const getSlotCost = random() < BEST_FIT_PROBABILITY ? getGapArea : getTidySlotCost;
  pickRandom(SORTERS, random)(packer, removed);
  return removed.every(item => insertItem(packer, bins, item, getSlotCost));
}

function pickBinIndexes(packer: Packer, binCount: number): number[] {
  const indexes: number[] = [];
  while (indexes.length < Math.min(binCount, MAX_WINDOW_SIZE)) {
    const index = binCount <= MAX_WINDOW_SIZE ? indexes.length : pickIndex(binCount, packer.random);
    if (!indexes.includes(index)) indexes.push(index);
  }
  return indexes;
}

/** Anneals the items of `startBins` towards the least sawing effort, with every item staying placed. */
export function rearrangeItems(packer: Packer, startBins: Bin[], maxWork: number): Bin[] {
  const { work, random, control } = packer;
  const measureEffort = createEffortMeasure(packer.problem);
  function rateBin(bin: Bin): number {
    const { stock, root, freeArea } = bin;
    if (root === null) return stock.isOffcut ? -UNCUT_OFFCUT_VALUE : -MATERIAL_WEIGHT;
    const materialGain = stock.isOffcut ? (stock.area - freeArea) / packer.meanItemArea : 0;
    return measureEffort({ stock, root }).effort - MATERIAL_WEIGHT * materialGain;
  }

  const bins = startBins.slice();
  const ratings = bins.map(rateBin);
  let best = startBins;
  let excessOverBest = 0;
  const endCount = work.count + maxWork;
  while (work.count < endCount && !control.shouldStop()) {
    const indexes = pickBinIndexes(packer, bins.length);
    const window = indexes.map(index => bins[index]);
    if (!moveItems(packer, window)) continue;
    const windowRatings = indexes.map((index, position) =>
      window[position] === bins[index] ? ratings[index] : rateBin(window[position]),
    );
    const change = sumBy(indexes, (index, position) => windowRatings[position] - ratings[index]);
    const temperature = (START_TEMPERATURE * (endCount - work.count)) / maxWork;
    if (change > -temperature * Math.log(random())) continue;
    indexes.forEach((index, position) => {
      bins[index] = window[position];
      ratings[index] = windowRatings[position];
    });
    excessOverBest += change;
    if (excessOverBest < -MIN_IMPROVEMENT) {
      best = bins.slice();
      excessOverBest = 0;
    }
  }
  return best;
}
