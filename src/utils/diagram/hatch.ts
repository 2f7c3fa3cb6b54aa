import type { Rectangle } from '../../types';
import type { Line, Point } from './types';

interface HatchOptions {
  spacing: number;
  /** One line passes through this point, so that neighbouring areas share their lines. */
  origin: Point;
  /** Left clear. */
  gap?: Rectangle;
}

/** Lines at 45°, each of the form x + y = `sum`. */
export function buildHatchLines(area: Rectangle, { spacing, origin, gap }: HatchOptions): Line[] {
  const lines: Line[] = [];
  const originSum = origin.x + origin.y;
  const firstSum = originSum + Math.ceil((area.x + area.y - originSum) / spacing) * spacing;
  const lastSum = area.x + area.y + area.width + area.height;
  for (let sum = firstSum; sum < lastSum; sum += spacing) {
    const [startX, endX] = findCrossing(area, sum);
    const [gapStartX, gapEndX] = gap ? findCrossing(gap, sum) : [0, 0];
    const spans =
      gapStartX < gapEndX
        ? [
            [startX, gapStartX],
            [gapEndX, endX],
          ]
        : [[startX, endX]];
    for (const [fromX, toX] of spans) {
      if (fromX < toX) {
        lines.push({ start: { x: fromX, y: sum - fromX }, end: { x: toX, y: sum - toX } });
      }
    }
  }
  return lines;
}

/** The range of x in which the line lies inside the rectangle. Empty if it misses. */
function findCrossing({ x, y, width, height }: Rectangle, sum: number): [number, number] {
  return [Math.max(x, sum - y - height), Math.min(x + width, sum - y)];
}
