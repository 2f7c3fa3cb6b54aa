import type { Item, ItemBlock } from '../model/types';
import { createBin, type Bin } from './bin';
import { getOrientations, type Packer } from './packer';
import { fillSlot, type Slot } from './slots';

/** Returns a non-negative cost. The slot with the lowest after noise is chosen. */
export type SlotCostFunction = (slot: Slot, leaf: ItemBlock, bin: Bin) => number;

const COST_NOISE = 0.5;
const SKIP_PROBABILITY = 0.05;
const WORK_PER_SCANNED_BIN = 0.01;

/** Returns the area of the narrower of the two gaps that `leaf` leaves in `slot`. */
export function getGapArea(slot: Slot, { width, height }: ItemBlock): number {
  const rightArea = (slot.width - width) * height;
  const bottomArea = (slot.height - height) * width;
  return rightArea < bottomArea ? rightArea : bottomArea;
}

/** Puts `item` in the cheapest slot of `bins`, replacing that bin. Returns false if it fits none. */
export function insertItem(
  packer: Packer,
  bins: Bin[],
  item: Item,
  getSlotCost: SlotCostFunction,
): boolean {
  const { random } = packer;
  const { area } = item;
  const binCount = bins.length;
  let bestCost = Infinity;
  let bestBinIndex = 0;
  let bestSlot: Slot | null = null;
  let bestLeaf: ItemBlock | null = null;
  packer.work.count += WORK_PER_SCANNED_BIN * binCount;

  for (let binIndex = 0; binIndex < binCount; binIndex++) {
    const bin = bins[binIndex];
    if (bin.maxSlotArea < area) continue;
    const { slots } = bin;
    const leaves = getOrientations(packer, item, bin.stock);
    for (let leafIndex = leaves.length - 1; leafIndex >= 0; leafIndex--) {
      const leaf = leaves[leafIndex];
      const { width, height } = leaf;
      for (let slot = slots; slot !== null; slot = slot.next) {
        if (slot.width < width || slot.height < height) continue;
        const baseCost = getSlotCost(slot, leaf, bin);
        if (baseCost >= bestCost) continue;
        const cost = baseCost * (1 + COST_NOISE * random());
        if (cost >= bestCost || (bestSlot !== null && random() < SKIP_PROBABILITY)) continue;
        bestCost = cost;
        bestBinIndex = binIndex;
        bestSlot = slot;
        bestLeaf = leaf;
      }
    }
  }

  if (bestSlot === null || bestLeaf === null) return false;
  const { stock, instanceCount, freeArea } = bins[bestBinIndex];
  const root = fillSlot(bestSlot, bestLeaf, random() < 0.5);
  bins[bestBinIndex] = createBin(packer, stock, root, instanceCount + 1, freeArea - area);
  return true;
}

/** Orders `items` by decreasing area, each scaled by a random factor of up to `1 + noise`. */
export function sortByNoisyArea({ random, sortKeys }: Packer, items: Item[], noise: number): void {
  // The lists are short, and on Hermes an insertion sort beats a comparator call per pair.
  for (let count = 0; count < items.length; count++) {
    const item = items[count];
    const key = item.area * (1 + noise * random());
    let index = count;
    for (; index > 0 && sortKeys[index - 1] < key; index--) {
      sortKeys[index] = sortKeys[index - 1];
      items[index] = items[index - 1];
    }
    sortKeys[index] = key;
    items[index] = item;
  }
}
