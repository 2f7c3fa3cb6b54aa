import { getOtherAxis, getSizeAlong, isPatternAllowed, listOrientations } from '../model/blocks';
import type { Axis, Pattern, Problem, SearchControl, Stock } from '../model/types';
import { addBox, addJoinedBoxes, buildBlock, createBox, type Front } from './fronts';
import { getSoleInstance, type Subsets } from './subsets';

/** Returns an allowed pattern of exactly the instances in `mask`, or null if there is none. */
export type PatternFinder = (mask: number) => Pattern | null;

/** The blocks that take at most `stageCount` stages, of which the first is along `axis`. */
interface Shape {
  axis: Axis;
  stageCount: number;
}

const AXES: Axis[] = ['y', 'x'];
/** Areas are inexact above 2^53. */
const AREA_MARGIN = 1 + 1e-9;

/**
 * Searches all guillotine arrangements on `stock`. For each subset it keeps only the smallest
 * bounding boxes, and it computes those on demand. Answers are unreliable once `control` stops.
 */
export function createPatternFinder(
  problem: Problem,
  stock: Stock,
  subsets: Subsets,
  control: SearchControl,
): PatternFinder {
  const { firstAxis, maxStageCount } = problem;
  const { areas, canonicalMasks, listSplits } = subsets;
  const patternsByMask = new Map<number, Pattern | null>();
  const frontReaders = new Map<string, (mask: number) => Front>();

  function getFrontReader(shape: Shape): (mask: number) => Front {
    const key = shape.stageCount === Infinity ? 'any' : `${shape.axis} ${shape.stageCount}`;
    if (!frontReaders.has(key)) {
      const fronts = new Array<Front | null>(areas.length).fill(null);
      frontReaders.set(key, mask => {
        const canonicalMask = canonicalMasks[mask];
        return (fronts[canonicalMask] ??= computeFront(canonicalMask, shape));
      });
    }
    return frontReaders.get(key)!;
  }

  function computeFront(mask: number, shape: Shape): Front {
    const front: Front = [];
    const item = getSoleInstance(subsets, mask);
    if (item) {
      listOrientations(problem, item, stock).forEach(block => addBox(front, createBox(block)));
      return front;
    }
    if (shape.stageCount === 0 || areas[mask] > stock.area * AREA_MARGIN || control.shouldStop()) {
      return front;
    }
    const isStaged = shape.stageCount < Infinity;
    if (isStaged) front.push(...getFrontReader(getInnerShape(shape))(mask));
    const getFront = getFrontReader(shape);
    for (const first of listSplits(mask)) {
      const firsts = getFront(first);
      const seconds = getFront(mask ^ first);
      // Removing items never makes a block larger or deeper.
      if (firsts.length === 0 || seconds.length === 0) return [];
      addJoinedBoxes(front, shape.axis, firsts, seconds, stock);
      if (!isStaged) addJoinedBoxes(front, getOtherAxis(shape.axis), firsts, seconds, stock);
    }
    return front;
  }

  function findAllowedPattern(front: Front): Pattern | null {
    const patterns = front.map(box => ({ stock, root: buildBlock(box) }));
    return patterns.find(pattern => isPatternAllowed(problem, pattern)) ?? null;
  }

  function findJoinedPattern(axis: Axis, firsts: Front, seconds: Front): Pattern | null {
    const front: Front = [];
    addJoinedBoxes(front, axis, firsts, seconds, stock);
    return front.length > 0 ? findAllowedPattern(front) : null;
  }

  /** Stops at the first division that fits, so a loose subset needs only the fronts of its halves. */
  function findSplitPattern(mask: number, axes: Axis[]): Pattern | null {
    const readers = axes.map(axis => getFrontReader({ axis, stageCount: maxStageCount }));
    const splits = listSplits(mask);
    let openCount = axes.length;
    const isClosed = axes.map(() => false);
    for (let splitIndex = 0; splitIndex < splits.length && openCount > 0; splitIndex++) {
      for (let index = 0; index < axes.length; index++) {
        if (isClosed[index]) continue;
        const firsts = readers[index](splits[splitIndex]);
        const seconds = readers[index](mask ^ splits[splitIndex]);
        const pattern = findJoinedPattern(axes[index], firsts, seconds);
        if (pattern) return pattern;
        if (firsts.length === 0 || seconds.length === 0) {
          isClosed[index] = true;
          openCount--;
        }
      }
    }
    return null;
  }

  /** A forced first cut along `axis` gives way where an item spans the stock along it. */
  function findSpannedPattern(mask: number, axis: Axis): Pattern | null {
    const otherAxis = getOtherAxis(axis);
    const getFront = getFrontReader({ axis: otherAxis, stageCount: maxStageCount });
    for (let bit = 1; bit <= mask; bit <<= 1) {
      if ((mask & bit) === 0) continue;
      const spanning = getFront(bit).filter(
        box => getSizeAlong(box, axis) === getSizeAlong(stock, axis),
      );
      const pattern =
        spanning.length > 0 && findJoinedPattern(otherAxis, spanning, getFront(mask ^ bit));
      if (pattern) return pattern;
    }
    return null;
  }

  function findPattern(mask: number): Pattern | null {
    const shape = { axis: firstAxis ?? 'y', stageCount: maxStageCount };
    if (getSoleInstance(subsets, mask)) return findAllowedPattern(getFrontReader(shape)(mask));
    if (areas[mask] > stock.area * AREA_MARGIN || control.shouldStop()) return null;
    if (firstAxis === null) return findSplitPattern(mask, AXES);
    return (
      findSplitPattern(mask, [firstAxis]) ??
      findAllowedPattern(getFrontReader(getInnerShape(shape))(mask)) ??
      findSpannedPattern(mask, firstAxis)
    );
  }

  return mask => {
    const canonicalMask = canonicalMasks[mask];
    if (!patternsByMask.has(canonicalMask)) {
      patternsByMask.set(canonicalMask, findPattern(canonicalMask));
    }
    return patternsByMask.get(canonicalMask)!;
  };
}

function getInnerShape({ axis, stageCount }: Shape): Shape {
  return { axis: getOtherAxis(axis), stageCount: stageCount - 1 };
}
