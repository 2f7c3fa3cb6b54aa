import type { Rectangle } from '../../types';
import { groupBy } from '../collections';
import type { Line, PartPath } from './types';

/** SVG path data. */
export function toRectanglesPath(rectangles: Rectangle[]): string {
  return rectangles
    .map(({ x, y, width, height }) => {
      const left = roundCoordinate(x);
      const right = roundCoordinate(x + width);
      return `M${left} ${roundCoordinate(y)}H${right}V${roundCoordinate(y + height)}H${left}Z`;
    })
    .join('');
}

/** SVG path data. */
export function toLinesPath(lines: Line[]): string {
  return lines
    .map(
      ({ start, end }) =>
        `M${roundCoordinate(start.x)} ${roundCoordinate(start.y)}` +
        `L${roundCoordinate(end.x)} ${roundCoordinate(end.y)}`,
    )
    .join('');
}

/** One path per fill, however many parts there are. */
export function toPartPaths(parts: (Rectangle & { fill: string })[]): PartPath[] {
  return [...groupBy(parts, part => part.fill)].map(([fill, rectangles]) => ({
    fill,
    path: toRectanglesPath(rectangles),
  }));
}

export function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * 100) / 100;
}
