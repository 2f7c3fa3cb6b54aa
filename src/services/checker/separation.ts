import { toLengthUnits } from '../../utils/length';
import type { UnitRectangle } from '../../utils/replayCuts';
import type { ResolvedLayout, Violation } from './types';

interface Box {
  index: number;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Any two placements must be at least one kerf apart, along x or along y. */
export function checkSeparation({ job, placements }: ResolvedLayout): Violation | null {
  const closePair = findClosePair(placements, toLengthUnits(job.kerfMm));
  if (!closePair) return null;
  const overlappingPair = findClosePair(placements, 0);
  const [first, second] = overlappingPair ?? closePair;
  const subject = `placements[${first}] and placements[${second}]`;
  return overlappingPair
    ? { rule: 'overlap', message: `${subject} overlap` }
    : { rule: 'kerf', message: `${subject} are closer than kerfMm ${job.kerfMm}` };
}

/**
 * Returns the indexes of two rectangles that are less than `gap` apart. Sweeps from left to right.
 * `frontier` holds boxes with disjoint y ranges, sorted by y, and includes every box that the sweep
 * line crosses.
 */
function findClosePair(rectangles: UnitRectangle[], gap: number): [number, number] | null {
  const boxes = rectangles
    .map(({ x, y, width, height }, index) => ({
      index,
      left: x,
      top: y,
      right: x + width + gap,
      bottom: y + height + gap,
    }))
    .sort((a, b) => a.left - b.left || a.top - b.top);

  const frontier: Box[] = [];
  for (const box of boxes) {
    const start = findFirstIndexBelow(frontier, box.top);
    let end = start;
    for (; end < frontier.length && frontier[end].top < box.bottom; end++) {
      if (frontier[end].right > box.left) return [frontier[end].index, box.index];
    }
    frontier.splice(start, end - start, box);
  }
  return null;
}

/** The index of the first box whose bottom is greater than `y`. */
function findFirstIndexBelow(frontier: Box[], y: number): number {
  let low = 0;
  let high = frontier.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (frontier[middle].bottom > y) high = middle;
    else low = middle + 1;
  }
  return low;
}
