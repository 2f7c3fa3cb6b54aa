import { getSizeAlong } from '../model/blocks';
import { sumBy } from '../model/solution';
import type { Axis, ItemBlock, Stock } from '../model/types';
import { createStepFunction } from './dualFeasible';

/** The piece sizes along one axis that the guillotine knapsack has to consider. */
export interface Raster {
  /** In ascending order, from 0. */
  points: number[];
  /** The size of each block in the unit of `points`. It is 0 for a block that is rounded away. */
  blockSizes: number[];
}

const MAX_SUM_COUNT = 2000;
const MAX_POINT_COUNT = 600;

/**
 * Returns rasters with at most `maxCellCount` pairs of points. Where the exact rasters are too fine,
 * sizes are rounded down, so every real pattern still fits, and some others do too.
 */
export function createRasters(
  stock: Stock,
  blocks: ItemBlock[],
  maxCellCount: number,
): Record<Axis, Raster> {
  const fairShareOfY = Math.sqrt((maxCellCount * stock.height) / stock.width);
  const firstY = createRaster(stock, blocks, 'y', fairShareOfY);
  const x = createRaster(stock, blocks, 'x', maxCellCount / firstY.points.length);
  return { x, y: createRaster(stock, blocks, 'y', maxCellCount / x.points.length) };
}

function createRaster(stock: Stock, blocks: ItemBlock[], axis: Axis, pointBudget: number): Raster {
  const maxPointCount = Math.max(2, Math.min(Math.floor(pointBudget), MAX_POINT_COUNT));
  const capacity = getSizeAlong(stock, axis);
  const sizes = blocks.map(block => getSizeAlong(block, axis));
  const points = listRasterPoints(sizes, capacity);
  if (points !== null && points.length <= maxPointCount) return { points, blockSizes: sizes };

  const stepCount = chooseStepCount(blocks, sizes, capacity, maxPointCount - 1);
  const blockSizes = sizes.map(createStepFunction(capacity, stepCount));
  return { points: listRasterPoints(blockSizes, stepCount)!, blockSizes };
}

/** Returns the number of steps at which rounding down loses the least item area. */
function chooseStepCount(
  blocks: ItemBlock[],
  sizes: number[],
  capacity: number,
  maxStepCount: number,
): number {
  let best = { stepCount: maxStepCount, keptArea: 0 };
  for (let stepCount = maxStepCount; stepCount > maxStepCount / 2; stepCount--) {
    const roundSize = createStepFunction(capacity, stepCount);
    const keptArea = sumBy(
      blocks,
      ({ item }, index) =>
        (item.quantity * item.area * roundSize(sizes[index])) / (sizes[index] * stepCount),
    );
    if (keptArea > best.keptArea) best = { stepCount, keptArea };
  }
  return best.stepCount;
}

/**
 * Returns, for each sum of `sizes`, the largest sum that fits beside it. Some best pattern has only
 * pieces of these sizes (Scheithauer's reduced raster points). Null if there are too many sums.
 */
function listRasterPoints(sizes: number[], capacity: number): number[] | null {
  const sums = listSums(sizes, capacity);
  if (sums === null) return null;
  const points = new Set([0]);
  let floorIndex = 0;
  for (let index = sums.length - 1; index >= 0; index--) {
    while (sums[floorIndex + 1] <= capacity - sums[index]) floorIndex++;
    points.add(sums[floorIndex]);
  }
  return [...points];
}

/** Returns every sum of `sizes` up to `capacity`, with repetition, in ascending order. */
function listSums(sizes: number[], capacity: number): number[] | null {
  const steps = [...new Set(sizes)].filter(size => size > 0);
  // `cursors[i]` indexes the smallest sum to which `steps[i]` has not yet been added.
  const cursors = steps.map(() => 0);
  const sums = [0];
  while (sums.length <= MAX_SUM_COUNT) {
    const lastSum = sums[sums.length - 1];
    let nextSum = Infinity;
    for (let index = 0; index < steps.length; index++) {
      if (sums[cursors[index]] + steps[index] === lastSum) cursors[index]++;
      const sum = sums[cursors[index]] + steps[index];
      if (sum < nextSum) nextSum = sum;
    }
    if (nextSum > capacity) return sums;
    sums.push(nextSum);
  }
  return null;
}
