import { getOtherAxis, getSizeAlong, joinBlocks, repeatBlock } from '../model/blocks';
import { pickIndex, pickRandom } from '../model/random';
import { sumBy } from '../model/solution';
import type { Axis, Block, ItemBlock } from '../model/types';
import type { Packer } from '../packing/packer';
import { solveBoundedKnapsack, type KnapsackEntry } from './boundedKnapsack';
import type { SampleRequest } from './types';

const STRIP_COUNT = 24;
const MAX_STRIP_NODE_COUNT = 100;
const MAX_PATTERN_NODE_COUNT = 300;
const WORK_PER_STRIP = 5;
const WORK_PER_STACK = 0.3;

interface Stack {
  leaf: ItemBlock;
  count: number;
}

/** Returns the most valuable strip that is `size` along `axis`, made of stacks of one item each. */
function buildStrip(
  request: SampleRequest,
  leaves: ItemBlock[],
  axis: Axis,
  size: number,
  canStack: boolean,
): KnapsackEntry<Block> | null {
  const { stock, itemValues, quantities } = request;
  const stripAxis = getOtherAxis(axis);
  const stacks = leaves
    .filter(leaf => getSizeAlong(leaf, axis) <= size)
    .map((leaf): KnapsackEntry<Stack> => {
      const quantity = quantities[leaf.item.index];
      const count = canStack ? Math.min(quantity, Math.floor(size / getSizeAlong(leaf, axis))) : 1;
      return {
        content: { leaf, count },
        size: getSizeAlong(leaf, stripAxis),
        value: count * itemValues[leaf.item.index],
        maxCount: Math.floor(quantity / count),
      };
    });
  const { picks } = solveBoundedKnapsack(
    stacks,
    getSizeAlong(stock, stripAxis),
    MAX_STRIP_NODE_COUNT,
  );
  if (picks.length === 0) return null;
  const strip = joinBlocks(
    stripAxis,
    picks.map(({ entry, count }) =>
      repeatBlock(stripAxis, repeatBlock(axis, entry.content.leaf, entry.content.count), count),
    ),
  );
  return {
    content: strip,
    size: getSizeAlong(strip, axis),
    value: sumBy(picks, ({ entry, count }) => entry.value * count),
    maxCount: Math.min(...picks.map(({ entry, count }) => Math.floor(entry.maxCount / count))),
  };
}

/**
 * Builds a three-stage pattern with one knapsack along each of some random strips and one across
 * them. Strips are filled independently, so the result can exceed the quantities.
 */
export function buildStripPattern(
  packer: Packer,
  request: SampleRequest,
  leaves: ItemBlock[],
): Block | null {
  const { rules, random } = packer;
  const axis = rules.firstAxis ?? pickRandom<Axis>(['x', 'y'], random);
  const stockSize = getSizeAlong(request.stock, axis);
  const canStack = rules.maxStageCount > 2;
  const sizes = new Set<number>();
  for (let count = 0; count < STRIP_COUNT; count++) {
    const leafSize = getSizeAlong(pickRandom(leaves, random), axis);
    const isStacked = canStack && rules.firstAxis === null && random() < 0.5;
    const size =
      leafSize * (isStacked ? 1 + pickIndex(Math.floor(stockSize / leafSize), random) : 1);
    sizes.add(size);
  }
  packer.work.count += sizes.size * (WORK_PER_STRIP + WORK_PER_STACK * leaves.length);
  const strips = [...sizes]
    .map(size => buildStrip(request, leaves, axis, size, canStack))
    .filter(strip => strip !== null);
  const { picks } = solveBoundedKnapsack(strips, stockSize, MAX_PATTERN_NODE_COUNT);
  return picks.length === 0
    ? null
    : joinBlocks(
        axis,
        picks.map(({ entry, count }) => repeatBlock(axis, entry.content, count)),
      );
}
