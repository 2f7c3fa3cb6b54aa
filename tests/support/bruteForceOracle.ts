import type { Job, JobPart, JobStock, SheetEdge } from '../../src/types';
import { sumBy } from '../../src/utils/collections';

/**
 * A reference solver for tiny jobs in whole millimetres. It shares nothing with the app's solver: it
 * tries every cut at every millimetre, and every assignment of parts to stock.
 */

/** The number of instances of each part of the job. */
type Counts = number[];
type Axis = 'x' | 'y';
type Size = Record<Axis, number>;

const AXES: Axis[] = ['x', 'y'];

function listSubsets(counts: Counts): Counts[] {
  return counts.reduce<Counts[]>(
    (subsets, count) =>
      subsets.flatMap(subset => Array.from({ length: count + 1 }, (_, size) => [...subset, size])),
    [[]],
  );
}

function subtractCounts(counts: Counts, subset: Counts): Counts {
  return counts.map((count, index) => count - subset[index]);
}

function countAll(counts: Counts): number {
  return sumBy(counts, count => count);
}

/** The total area of sheet parts, or the total length of linear ones. */
function sumSizes({ parts }: Job, counts: Counts): number {
  return countAll(parts.map((part, index) => counts[index] * part.lengthMm * (part.widthMm ?? 1)));
}

function getArea({ x, y }: Size): number {
  return Math.max(x, 0) * Math.max(y, 0);
}

function memoize<Arguments extends unknown[], Value>(compute: (...values: Arguments) => Value) {
  const cache = new Map<string, Value>();
  return (...values: Arguments): Value => {
    const key = JSON.stringify(values);
    if (!cache.has(key)) cache.set(key, compute(...values));
    return cache.get(key)!;
  };
}

function getUsableSize(job: Job, stock: JobStock): Size {
  const getTrim = (edges: SheetEdge[]) =>
    stock.isOffcut ? 0 : job.trimMm * edges.filter(edge => job.trimmedEdges.includes(edge)).length;
  return {
    x: stock.lengthMm - getTrim(['left', 'right']),
    y: stock.widthMm === null ? 1 : stock.widthMm - getTrim(['top', 'bottom']),
  };
}

function listPlacedSizes(part: JobPart, stock: JobStock): Size[] {
  const unrotated = { x: part.lengthMm, y: part.widthMm! };
  const rotated = { x: part.widthMm!, y: part.lengthMm };
  if (part.grain === 'free' || stock.grain === 'none') return [unrotated, rotated];
  return [stock.grain === 'length' ? unrotated : rotated];
}

function createSheetTest(job: Job, stock: JobStock): (counts: Counts) => boolean {
  const usable = getUsableSize(job, stock);
  const ripAxis = stock.grain === 'width' ? 'x' : 'y';
  const forcedAxis = AXES.find(axis => job.cutDirection === (axis === ripAxis ? 'rip' : 'cross'));

  /** With `mustSpan`, some part must be as large as the usable stock along `forcedAxis`. */
  const canYield = memoize(
    (counts: Counts, size: Size, axis: Axis, stage: number, mustSpan: boolean): boolean => {
      if (countAll(counts) === 0) return !mustSpan;
      if (countAll(counts) > 1) {
        return AXES.some(next =>
          canSplit(
            counts,
            size,
            next,
            job.maxStageCount ? stage + Number(next !== axis) : 0,
            mustSpan,
          ),
        );
      }
      return listPlacedSizes(job.parts[counts.indexOf(1)], stock).some(
        placed =>
          placed.x <= size.x &&
          placed.y <= size.y &&
          (!mustSpan || placed[forcedAxis!] === usable[forcedAxis!]),
      );
    },
  );

  function canSplit(counts: Counts, size: Size, axis: Axis, stage: number, mustSpan: boolean) {
    if (stage > (job.maxStageCount ?? Infinity)) return false;
    const positions = Array.from({ length: size[axis] - 1 }, (_, index) => index + 1);
    const area = sumSizes(job, counts);
    return listSubsets(counts).some(subset => {
      const removedArea = sumSizes(job, subset);
      return positions.some(position => {
        const removed = { ...size, [axis]: position };
        const rest = { ...size, [axis]: size[axis] - position - job.kerfMm };
        if (removedArea > getArea(removed) || area - removedArea > getArea(rest)) return false;
        return (mustSpan ? [false, true] : [false]).some(
          isSpanRemoved =>
            canYield(subset, removed, axis, stage, mustSpan && isSpanRemoved) &&
            canYield(subtractCounts(counts, subset), rest, axis, stage, mustSpan && !isSpanRemoved),
        );
      });
    });
  }

  return counts => {
    if (countAll(counts) === 1) return canYield(counts, usable, 'x', 0, false);
    if (usable.x <= 0 || usable.y <= 0) return false;
    return AXES.some(axis =>
      canSplit(counts, usable, axis, 1, forcedAxis !== undefined && axis !== forcedAxis),
    );
  };
}

function createLinearTest(job: Job, stock: JobStock): (counts: Counts) => boolean {
  return counts =>
    sumSizes(job, counts) + (countAll(counts) - 1) * job.kerfMm <= getUsableSize(job, stock).x;
}

/** Returns the least total `getCost` of stock that yields every part, or `Infinity` if none does. */
export function createOracle(job: Job): (getCost: (stock: JobStock) => number) => number {
  const createTest = job.kind === 'sheet' ? createSheetTest : createLinearTest;
  const tests = job.stock.map(stock => memoize(createTest(job, stock)));
  return getCost => {
    const findMinimum = memoize((counts: Counts, stockCounts: (number | null)[]): number => {
      const firstIndex = counts.findIndex(count => count > 0);
      if (firstIndex < 0) return 0;
      const subsets = listSubsets(counts).filter(subset => subset[firstIndex] > 0);
      const costs = job.stock.flatMap((stock, index) => {
        if (stockCounts[index] === 0) return [];
        const remainingCounts = stockCounts.map(
          (count, other) => count && count - Number(other === index),
        );
        return subsets
          .filter(subset => tests[index](subset))
          .map(
            subset => getCost(stock) + findMinimum(subtractCounts(counts, subset), remainingCounts),
          );
      });
      return Math.min(...costs);
    });
    return findMinimum(
      job.parts.map(part => part.quantity),
      job.stock.map(stock => stock.count),
    );
  };
}
