import { fitsOnStock, isPatternAllowed, truncateBlock } from '../model/blocks';
import { pickRandom } from '../model/random';
import { sumBy } from '../model/solution';
import type { Block, Item, Pattern } from '../model/types';
import { listItems, loadBin, type Bin } from '../packing/bin';
import { getGapArea, insertItem } from '../packing/insertItem';
import { createBudget, getOrientations, type Packer } from '../packing/packer';
import { removeSubtrees } from '../packing/ruin';
import { buildStripPattern } from './buildStripPattern';
import type { SampleRequest } from './types';

interface ValuedBin {
  bin: Bin;
  value: number;
  /** The instances that are not in `bin`, by item index. */
  quantities: number[];
}

const ORDER_COUNT = 4;
const MAX_ORDER_NOISE = 0.4;
const MOVES_PER_SEED = 10;
/** As a share of the pattern's value. */
const TEMPERATURE = 0.004;
const STRIP_SEED_PROBABILITY = 0.2;
const MIN_STRIP_MEAN_QUANTITY = 5;
/** With more items than this a strip seed takes longer, so fewer are built. */
const MAX_STRIP_ITEM_COUNT = 20;
const WORK_PER_ORDERED_ITEM = 0.2;
const WORK_PER_SCANNED_ITEM = 0.01;

export function getPatternValue(root: Block | null, itemValues: number[]): number {
  return sumBy(listItems(root), item => itemValues[item.index]);
}

/** Orders the items by value per area, by value, or by something between, with noise. */
function createOrder({ random, work }: Packer, items: Item[], itemValues: number[]): Item[] {
  const exponent = 1 - random() ** 2;
  const noise = MAX_ORDER_NOISE * random();
  work.count += WORK_PER_ORDERED_ITEM * items.length;
  return items
    .map(item => ({
      item,
      key: (itemValues[item.index] / item.area ** exponent) * (1 + noise * random()),
    }))
    .sort((a, b) => b.key - a.key)
    .map(({ item }) => item);
}

/** Returns a bin with as much of `seed` as `request` allows and values. */
function loadSeed(packer: Packer, request: SampleRequest, seed: Block | null): ValuedBin {
  const { stock, itemValues } = request;
  const valuedQuantities = request.quantities.map((quantity, index) =>
    itemValues[index] > 0 ? quantity : 0,
  );
  const root = seed && truncateBlock(seed, valuedQuantities);
  if (root !== null && !isPatternAllowed(packer.problem, { stock, root })) {
    return loadSeed(packer, request, null);
  }
  const quantities = request.quantities.slice();
  listItems(root).forEach(item => quantities[item.index]--);
  return {
    bin: loadBin(packer, stock, root),
    value: getPatternValue(root, itemValues),
    quantities,
  };
}

/** Removes a few subtrees, inserts one random item, and then fills the bin in `order`. */
function refillBin(
  packer: Packer,
  start: ValuedBin,
  order: Item[],
  itemValues: number[],
): ValuedBin {
  const removed: Item[] = [];
  const bins = [removeSubtrees(packer, start.bin, removed)];
  const quantities = start.quantities.slice();
  let { value } = start;
  for (let index = 0; index < removed.length; index++) {
    quantities[removed[index].index]++;
    value -= itemValues[removed[index].index];
  }

  function insertCopies(item: Item, maxCount: number): void {
    for (let count = Math.min(maxCount, quantities[item.index]); count > 0; count--) {
      if (!insertItem(packer, bins, item, getGapArea)) return;
      quantities[item.index]--;
      value += itemValues[item.index];
    }
  }

  insertCopies(pickRandom(order, packer.random), packer.random() < 0.5 ? 1 : Infinity);
  for (let index = 0; index < order.length; index++) {
    if (order[index].area <= bins[0].maxSlotArea) insertCopies(order[index], Infinity);
  }
  packer.work.count += WORK_PER_SCANNED_ITEM * order.length;
  return { bin: bins[0], value, quantities };
}

function improveSeed(packer: Packer, seed: ValuedBin, orders: Item[][], itemValues: number[]): Bin {
  const { random, control } = packer;
  let current = seed;
  let best = seed;
  for (let move = 0; move < MOVES_PER_SEED && !control.shouldStop(); move++) {
    const candidate = refillBin(packer, current, pickRandom(orders, random), itemValues);
    if (candidate.value >= current.value * (1 + TEMPERATURE * Math.log(random())))
      current = candidate;
    if (candidate.value > best.value) best = candidate;
  }
  return best.bin;
}

/**
 * Returns patterns of high value, as many as `maxWork` yields. Each starts from a basis pattern,
 * from a strip pattern or from nothing, and is improved by ruin and recreate.
 */
export function samplePatterns(packer: Packer, request: SampleRequest, maxWork: number): Pattern[] {
  const { problem, random } = packer;
  const { stock, itemValues, quantities } = request;
  const hasBudget = createBudget(packer, maxWork);
  const leaves = problem.items
    .filter(item => itemValues[item.index] > 0 && quantities[item.index] > 0)
    .flatMap(item => getOrientations(packer, item, stock))
    .filter(leaf => fitsOnStock(leaf, stock));
  if (leaves.length === 0) return [];
  const items = [...new Set(leaves.map(leaf => leaf.item))];
  const orders = Array.from({ length: ORDER_COUNT }, () => createOrder(packer, items, itemValues));
  const basisSeeds = request.basisPatterns
    .filter(
      pattern => pattern.stock.hasGrain === stock.hasGrain && fitsOnStock(pattern.root, stock),
    )
    .map(pattern => pattern.root);
  const seeds = [null, ...basisSeeds];
  const meanQuantity = sumBy(items, item => quantities[item.index]) / items.length;
  const canUseStrips = problem.job.kind === 'sheet' && meanQuantity >= MIN_STRIP_MEAN_QUANTITY;

  const patterns: Pattern[] = [];
  do {
    const isStripSeed =
      canUseStrips &&
      random() < STRIP_SEED_PROBABILITY * Math.min(1, MAX_STRIP_ITEM_COUNT / items.length);
    const seed = isStripSeed
      ? buildStripPattern(packer, request, leaves)
      : pickRandom(seeds, random);
    const { root } = improveSeed(packer, loadSeed(packer, request, seed), orders, itemValues);
    if (root !== null) patterns.push({ stock, root });
  } while (hasBudget());
  return patterns;
}
