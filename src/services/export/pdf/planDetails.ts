import type { Rectangle } from '../../../types';
import type { Size } from '../../../utils/diagram';

/** Parts with more than this many points between them get separate details. */
const MAX_VERTICAL_GAP = 50;

/** An area of the stock, in millimetres, and the points per millimetre that make it legible. */
export interface Enlargement {
  area: Rectangle;
  scale: number;
}

/** Merges `targets` into few enlargements, each of which fits in `maxSize` points. */
export function planDetails(targets: Enlargement[], maxSize: Size): Enlargement[] {
  return groupAlongAxis(targets, 'x', maxSize.width, Infinity)
    .flatMap(column => groupAlongAxis(column, 'y', maxSize.height, MAX_VERTICAL_GAP))
    .map(group => group.reduce(mergeEnlargements));
}

function groupAlongAxis(
  targets: Enlargement[],
  axis: 'x' | 'y',
  maxExtent: number,
  maxGap: number,
): Enlargement[][] {
  const extent = axis === 'x' ? 'width' : 'height';
  const [first, ...others] = [...targets].sort((a, b) => a.area[axis] - b.area[axis]);
  if (!first) return [];
  const groups = [[first]];
  let current = first;
  for (const target of others) {
    const merged = mergeEnlargements(current, target);
    const gap = target.area[axis] - current.area[axis] - current.area[extent];
    if (merged.area[extent] * merged.scale <= maxExtent && gap * merged.scale <= maxGap) {
      groups[groups.length - 1].push(target);
      current = merged;
    } else {
      groups.push([target]);
      current = target;
    }
  }
  return groups;
}

function mergeEnlargements(first: Enlargement, second: Enlargement): Enlargement {
  const x = Math.min(first.area.x, second.area.x);
  const y = Math.min(first.area.y, second.area.y);
  const right = Math.max(first.area.x + first.area.width, second.area.x + second.area.width);
  const bottom = Math.max(first.area.y + first.area.height, second.area.y + second.area.height);
  return {
    area: { x, y, width: right - x, height: bottom - y },
    scale: Math.max(first.scale, second.scale),
  };
}
