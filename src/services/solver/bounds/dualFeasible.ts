import { getSizeAlong, listOrientations } from '../model/blocks';
import type { Axis, Item, ItemBlock, Problem } from '../model/types';
import { createConstraint, type CapacityConstraint } from './capacityConstraint';

/**
 * A dual feasible function: non-decreasing and superadditive up to the largest stock size. Items
 * that fit on a stock still fit after every width and every height is mapped through one.
 */
type SizeFunction = (size: number) => number;

interface MappedSizes {
  /** Two entries per item, one for each orientation. */
  itemSizes: number[];
  stockSizes: number[];
}

/** Limits the number of function pairs times the number of items. */
const MAX_EVALUATION_COUNT = 100_000;
const MAX_FUNCTION_COUNT = 40;
const KEPT_CONSTRAINT_COUNT = 3;

/** Maps sizes to the integers up to `stepCount`, rounding down (Fekete and Schepers, 2001). */
export function createStepFunction(capacity: number, stepCount: number): SizeFunction {
  return size => Math.ceil(((stepCount + 1) * size) / capacity) - 1;
}

/** Drops sizes below `threshold`, and fills the capacity with any that only they could join. */
function createThresholdFunction(capacity: number, threshold: number): SizeFunction {
  return size => {
    if (size > capacity - threshold) return capacity;
    return size < threshold ? 0 : size;
  };
}

/** Counts multiples of `unit`, crediting a large size with what it blocks (Carlier et al., 2007). */
function createMultipleFunction(capacity: number, unit: number): SizeFunction {
  const unitCount = Math.floor(capacity / unit);
  return size => {
    if (2 * size > capacity) return 2 * (unitCount - Math.floor((capacity - size) / unit));
    return 2 * size === capacity ? unitCount : 2 * Math.floor(size / unit);
  };
}

/** Returns the strongest constraints that pairs of functions give, one function per axis. */
export function findDualFeasibleConstraints(problem: Problem): CapacityConstraint[] {
  const { items, stocks } = problem;
  if (items.length === 0) return [];
  const blocks = items.flatMap(item => getOrientationPair(problem, item));
  const functionCount = Math.min(
    Math.floor(Math.sqrt(MAX_EVALUATION_COUNT / (items.length + stocks.length))),
    MAX_FUNCTION_COUNT,
  );
  const mappedWidths = mapSizes(problem, blocks, 'x', functionCount);
  const mappedHeights = mapSizes(problem, blocks, 'y', functionCount);

  const candidates = mappedWidths.flatMap(widths =>
    mappedHeights.map(heights => {
      const constraint = multiplySizes(items, widths, heights);
      return { constraint, strength: constraint.totalValue / Math.max(...constraint.capacities) };
    }),
  );
  return candidates
    .filter(({ strength }) => strength > 0)
    .sort((a, b) => b.strength - a.strength)
    .slice(0, KEPT_CONSTRAINT_COUNT)
    .map(({ constraint }) => constraint);
}

/** The orientations that fit on some stock. One that stands alone is given twice. */
function getOrientationPair(problem: Problem, item: Item): ItemBlock[] {
  const blocks = problem.stocks.flatMap(stock => listOrientations(problem, item, stock));
  return [blocks[0], blocks.find(block => block.width !== blocks[0].width) ?? blocks[0]];
}

function mapSizes(
  problem: Problem,
  blocks: ItemBlock[],
  axis: Axis,
  functionCount: number,
): MappedSizes[] {
  const itemSizes = blocks.map(block => getSizeAlong(block, axis));
  const stockSizes = problem.stocks.map(stock => getSizeAlong(stock, axis));
  return listFunctions(itemSizes, Math.max(...stockSizes), functionCount).map(mapSize => ({
    itemSizes: itemSizes.map(mapSize),
    stockSizes: stockSizes.map(mapSize),
  }));
}

/** `sizes` starts with the largest items, whose sizes make the most useful parameters. */
function listFunctions(sizes: number[], capacity: number, maxCount: number): SizeFunction[] {
  const parameters = new Set(sizes.map(size => (2 * size > capacity ? capacity - size + 1 : size)));
  const functions: SizeFunction[] = [size => size];
  if (capacity === 1) return functions;
  [...parameters].slice(0, maxCount).forEach((parameter, index) => {
    functions.push(createStepFunction(capacity, index + 1));
    if (2 * parameter > capacity) return;
    functions.push(createThresholdFunction(capacity, parameter));
    functions.push(createMultipleFunction(capacity, parameter));
  });
  return functions.slice(0, maxCount);
}

/** An item that may rotate is worth the smaller of its two mapped areas. */
function multiplySizes(
  items: Item[],
  widths: MappedSizes,
  heights: MappedSizes,
): CapacityConstraint {
  let totalValue = 0;
  for (let index = 0; index < items.length; index++) {
    const area = widths.itemSizes[2 * index] * heights.itemSizes[2 * index];
    const otherArea = widths.itemSizes[2 * index + 1] * heights.itemSizes[2 * index + 1];
    totalValue += items[index].quantity * (area < otherArea ? area : otherArea);
  }
  const capacities = widths.stockSizes.map((width, index) => width * heights.stockSizes[index]);
  return createConstraint(totalValue, capacities);
}
