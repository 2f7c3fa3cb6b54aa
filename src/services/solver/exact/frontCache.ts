import { getOtherAxis, listOrientations } from '../model/blocks';
import type { Axis, Problem, SearchControl, Stock } from '../model/types';
import { addBox, addJoinedBoxes, createBox, type Front } from './fronts';
import { exceedsArea, getSoleInstance, type Subsets } from './subsets';

/** The blocks that take at most `stageCount` stages, of which the first is along `axis`. */
export interface Shape {
  axis: Axis;
  stageCount: number;
}

/** Returns the smallest boxes of one shape that hold the instances in `mask` and fit the stock. */
export type FrontReader = (mask: number) => Front;

/** The shape of the strips that the first stage of `shape` yields. */
export function getStripShape({ axis, stageCount }: Shape): Shape {
  return { axis: getOtherAxis(axis), stageCount: stageCount - 1 };
}

/** Computes each front once, on demand. Fronts are incomplete once `control` has stopped. */
export function createFrontCache(
  problem: Problem,
  stock: Stock,
  subsets: Subsets,
  control: SearchControl,
): (shape: Shape) => FrontReader {
  const readersByKey = new Map<string, FrontReader>();

  function getReader(shape: Shape): FrontReader {
    const key = shape.stageCount === Infinity ? 'any' : `${shape.axis} ${shape.stageCount}`;
    if (!readersByKey.has(key)) {
      const fronts = new Array<Front | null>(subsets.fullMask + 1).fill(null);
      readersByKey.set(key, mask => {
        const canonicalMask = subsets.canonicalMasks[mask];
        return (fronts[canonicalMask] ??= computeFront(canonicalMask, shape));
      });
    }
    return readersByKey.get(key)!;
  }

  function computeFront(mask: number, shape: Shape): Front {
    const front: Front = [];
    const item = getSoleInstance(subsets, mask);
    if (item) {
      listOrientations(problem, item, stock).forEach(block => addBox(front, createBox(block)));
      return front;
    }
    if (shape.stageCount === 0 || exceedsArea(subsets, mask, stock) || control.shouldStop()) {
      return front;
    }
    const isStaged = shape.stageCount < Infinity;
    if (isStaged) front.push(...getReader(getStripShape(shape))(mask));
    const getFront = getReader(shape);
    for (const first of subsets.listSplits(mask)) {
      const firsts = getFront(first);
      const seconds = getFront(mask ^ first);
      // If a part of `mask` does not fit, neither does the whole.
      if (firsts.length === 0 || seconds.length === 0) return [];
      addJoinedBoxes(front, shape.axis, firsts, seconds, stock);
      if (!isStaged) addJoinedBoxes(front, getOtherAxis(shape.axis), firsts, seconds, stock);
    }
    return front;
  }

  return getReader;
}
