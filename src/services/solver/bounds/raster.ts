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

/** How to simplify sizes whose exact rasters would have more than `maxCellCount` pairs of points. */
export interface Resolution {
  maxCellCount: number;
  /** Rounding down keeps every real pattern and adds others. Rounding up leaves only real ones. */
  rounding: 'down' | 'up';
}

const MAX_SUM_COUNT = 2000;
const MAX_POINT_COUNT = 600;

export function createRasters(
  stock: Stock,
  blocks: ItemBlock[],
  { maxCellCount, rounding }: Resolution,
): Record<Axis, Raster> {
  const createX = prepareRaster(stock, blocks, 'x', rounding);
  const createY = prepareRaster(stock, blocks, 'y', rounding);
  // Either axis may need fewer points than its share, which leaves more for the other.
  const firstY = createY(Math.sqrt((maxCellCount * stock.height) / stock.width));
  const x = createX(maxCellCount / firstY.points.length);
  return { x, y: createY(maxCellCount / x.points.length) };
}

function prepareRaster(
  stock: Stock,
  blocks: ItemBlock[],
  axis: Axis,
  rounding: Resolution['rounding'],
): (pointBudget: number) => Raster {
  const capacity = getSizeAlong(stock, axis);
  const sizes = blocks.map(block => getSizeAlong(block, axis));
  const exactPoints = listRasterPoints(sizes, capacity);
  const totalArea = sumBy(blocks, ({ item }) => item.quantity * item.area);
  const areaPerSize = blocks.map(({ item }, index) => (item.quantity * item.area) / sizes[index]);

  function roundSizes(stepCount: number): number[] {
    return rounding === 'down'
      ? sizes.map(createStepFunction(capacity, stepCount))
      : sizes.map(size => Math.ceil((size * stepCount) / capacity));
  }

  /** The factor by which rounding changes the share of the stock that the items cover. */
  function getAreaFactor(stepCount: number): number {
    const area = sumBy(roundSizes(stepCount), (size, index) => size * areaPerSize[index]);
    return (area * capacity) / (totalArea * stepCount);
  }

  return pointBudget => {
    const maxPointCount = Math.max(2, Math.min(Math.floor(pointBudget), MAX_POINT_COUNT));
    if (exactPoints !== null && exactPoints.length <= maxPointCount) {
      return { points: exactPoints, blockSizes: sizes };
    }
    const stepCounts = Array.from(
      { length: maxPointCount / 2 },
      (_, index) => maxPointCount - 1 - index,
    );
    const areaFactors = stepCounts.map(getAreaFactor);
    const bestFactor = rounding === 'down' ? Math.max(...areaFactors) : Math.min(...areaFactors);
    const stepCount = stepCounts[areaFactors.indexOf(bestFactor)];
    const blockSizes = roundSizes(stepCount);
    return { points: listRasterPoints(blockSizes, stepCount)!, blockSizes };
  };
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
