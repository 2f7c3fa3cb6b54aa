import type { Rectangle } from '../../types';
import type { Point } from './types';

/** Null if the rectangles share no area. */
export function intersectRectangles(first: Rectangle, second: Rectangle): Rectangle | null {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const width = Math.min(first.x + first.width, second.x + second.width) - x;
  const height = Math.min(first.y + first.height, second.y + second.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}

/** A negative `distance` enlarges the rectangle. */
export function insetRectangle({ x, y, width, height }: Rectangle, distance: number): Rectangle {
  return {
    x: x + distance,
    y: y + distance,
    width: width - 2 * distance,
    height: height - 2 * distance,
  };
}

/** Enlarges `rectangle` about its centre until each side is at least `minimumSize`. */
export function ensureMinimumSize(rectangle: Rectangle, minimumSize: number): Rectangle {
  const width = Math.max(rectangle.width, minimumSize);
  const height = Math.max(rectangle.height, minimumSize);
  const centre = getCentre(rectangle);
  return { x: centre.x - width / 2, y: centre.y - height / 2, width, height };
}

export function getCentre({ x, y, width, height }: Rectangle): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

/** 0 for a point inside `rectangle`. */
export function measureDistance(point: Point, { x, y, width, height }: Rectangle): number {
  return Math.hypot(
    Math.max(x - point.x, 0, point.x - x - width),
    Math.max(y - point.y, 0, point.y - y - height),
  );
}
