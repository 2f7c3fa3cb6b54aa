import { filterLeaves, isPatternAllowed, joinBlocksInPlace, listLeaves } from '../model/blocks';
import { pickIndex, type Random } from '../model/random';
import type { Block, Item, ItemBlock } from '../model/types';
import { MAX_MOVABLE_COUNT, createBin, type Bin } from './bin';
import type { Packer } from './packer';

const MAX_SUBTREE_COUNT = 4;
const WHOLE_BIN_PROBABILITY = 0.05;
const WHOLE_GROUP_PROBABILITY = 0.55;

function removeSubtree(
  block: Block,
  random: Random,
  probability: number,
  removed: ItemBlock[],
): Block | null {
  if (block.axis === null || random() < probability) {
    listLeaves(block, removed);
    return null;
  }
  const children = block.children.slice();
  const index = pickIndex(children.length, random);
  const child = removeSubtree(children[index], random, WHOLE_GROUP_PROBABILITY, removed);
  if (child === null) children.splice(index, 1);
  else children[index] = child;
  return joinBlocksInPlace(block.axis, children);
}

/** Returns `bin` with `root`, which lacks `leaves`, and appends the items that left to `removed`. */
function replaceRoot(
  packer: Packer,
  bin: Bin,
  root: Block | null,
  leaves: ItemBlock[],
  removed: Item[],
): Bin {
  const { problem } = packer;
  const { stock } = bin;
  // Losing the item that spanned the stock can make a forced first cut impossible.
  if (root !== null && problem.firstAxis !== null && !isPatternAllowed(problem, { stock, root })) {
    return replaceRoot(packer, bin, null, listLeaves(root, leaves), removed);
  }
  let { freeArea } = bin;
  for (let index = 0; index < leaves.length; index++) {
    removed.push(leaves[index].item);
    freeArea += leaves[index].item.area;
  }
  return createBin(packer, stock, root, bin.instanceCount - leaves.length, freeArea);
}

/** Returns `bin` without a few random subtrees, and appends their items to `removed`. */
export function removeSubtrees(packer: Packer, bin: Bin, removed: Item[]): Bin {
  const { random, work } = packer;
  if (bin.instanceCount > MAX_MOVABLE_COUNT) {
    work.count++;
    return bin;
  }
  const leaves: ItemBlock[] = [];
  let { root } = bin;
  for (let count = pickIndex(MAX_SUBTREE_COUNT, random); count >= 0 && root !== null; count--) {
    root = removeSubtree(root, random, WHOLE_BIN_PROBABILITY, leaves);
  }
  return replaceRoot(packer, bin, root, leaves, removed);
}

/** Returns `bin` without the instances that `shouldRemove` selects, and appends them to `removed`. */
export function removeItems(
  packer: Packer,
  bin: Bin,
  shouldRemove: (item: Item) => boolean,
  removed: Item[],
): Bin {
  if (bin.root === null || bin.instanceCount > MAX_MOVABLE_COUNT) return bin;
  const leaves: ItemBlock[] = [];
  const root = filterLeaves(bin.root, leaf => {
    const isRemoved = shouldRemove(leaf.item);
    if (isRemoved) leaves.push(leaf);
    return !isRemoved;
  });
  return leaves.length === 0 ? bin : replaceRoot(packer, bin, root, leaves, removed);
}

/** Returns the index of the emptier of two random bins. */
function pickEmptierBin(bins: Bin[], random: Random): number {
  const first = pickIndex(bins.length, random);
  const second = pickIndex(bins.length, random);
  return bins[second].freeArea > bins[first].freeArea ? second : first;
}

/** Removes subtrees from up to `maxBinCount` of `bins`, and appends their items to `removed`. */
export function ruinBins(packer: Packer, bins: Bin[], maxBinCount: number, removed: Item[]): void {
  for (let count = pickIndex(maxBinCount, packer.random); count >= 0; count--) {
    const index = pickEmptierBin(bins, packer.random);
    bins[index] = removeSubtrees(packer, bins[index], removed);
  }
}
