import { listLeaves } from '../model/blocks';
import { sumBy } from '../model/solution';
import type { Block, Item, Solution, Stock } from '../model/types';
import type { Packer } from './packer';
import { listSlots, type Slot } from './slots';

/** One piece of stock during a search. It is immutable, so undoing a move costs nothing. */
export interface Bin {
  stock: Stock;
  root: Block | null;
  instanceCount: number;
  freeArea: number;
  slots: Slot | null;
  maxSlotArea: number;
}

/** Refilling a bin takes quadratic time, so one with more instances than this is left as it is. */
export const MAX_MOVABLE_COUNT = 300;

const WORK_PER_INSTANCE = 0.04;
const WORK_PER_BIN = 0.7;

export function createBin(
  packer: Packer,
  stock: Stock,
  root: Block | null,
  instanceCount: number,
  freeArea: number,
): Bin {
  const slots = instanceCount > MAX_MOVABLE_COUNT ? null : listSlots(packer.rules, stock, root);
  let maxSlotArea = 0;
  for (let slot = slots; slot !== null; slot = slot.next) {
    const area = slot.width * slot.height;
    if (area > maxSlotArea) maxSlotArea = area;
  }
  packer.work.count += WORK_PER_BIN + WORK_PER_INSTANCE * instanceCount;
  return { stock, root, instanceCount, freeArea, slots, maxSlotArea };
}

export function listItems(root: Block | null): Item[] {
  return root === null ? [] : listLeaves(root).map(leaf => leaf.item);
}

export function loadBin(packer: Packer, stock: Stock, root: Block | null): Bin {
  const items = listItems(root);
  return createBin(packer, stock, root, items.length, stock.area - sumBy(items, item => item.area));
}

export function createEmptyBins(packer: Packer, stock: Stock, count: number): Bin[] {
  return Array.from({ length: count }, () => loadBin(packer, stock, null));
}

/** Returns one bin per copy of each pattern. */
export function toBins(packer: Packer, solution: Solution): Bin[] {
  return solution.flatMap(({ stock, root, repeatCount }) =>
    new Array<Bin>(repeatCount).fill(loadBin(packer, stock, root)),
  );
}

/** Drops the empty bins, and counts those that share a tree as copies of one pattern. */
export function toSolution(bins: Bin[]): Solution {
  const repeatCounts = new Map<Bin, number>();
  bins.forEach(bin => repeatCounts.set(bin, (repeatCounts.get(bin) ?? 0) + 1));
  return [...repeatCounts].flatMap(([{ stock, root }, repeatCount]) =>
    root === null ? [] : [{ stock, root, repeatCount }],
  );
}
