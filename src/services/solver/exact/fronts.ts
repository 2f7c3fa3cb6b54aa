import { joinBlocks } from '../model/blocks';
import type { Axis, Block, Stock } from '../model/types';

/** The bounding box of one item, or of two boxes side by side along `axis`. */
export interface Box {
  width: number;
  height: number;
  content: Block | { axis: Axis; first: Box; second: Box };
}

/** Boxes of which none fits inside another, by increasing width and so by decreasing height. */
export type Front = Box[];

export function createBox(block: Block): Box {
  return { width: block.width, height: block.height, content: block };
}

export function buildBlock({ content }: Box): Block {
  if (!('first' in content)) return content;
  return joinBlocks(content.axis, [buildBlock(content.first), buildBlock(content.second)]);
}

/** Whether a box of `front` fits inside `width` × `height`. */
function isDominated(front: Front, width: number, height: number): boolean {
  let low = 0;
  let high = front.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (front[middle].width <= width) low = middle + 1;
    else high = middle;
  }
  return low > 0 && front[low - 1].height <= height;
}

export function addBox(front: Front, box: Box): void {
  if (isDominated(front, box.width, box.height)) return;
  let start = 0;
  while (start < front.length && front[start].width < box.width) start++;
  let end = start;
  while (end < front.length && front[end].height >= box.height) end++;
  front.splice(start, end - start, box);
}

/**
 * Adds to `front` the useful ways to put a box of `firsts` beside one of `seconds` within `stock`.
 * It starts from the shortest pair along `axis`. Only replacing the box that sets the size across
 * `axis` can give a box that the last one does not dominate.
 */
export function addJoinedBoxes(
  front: Front,
  axis: Axis,
  firsts: Front,
  seconds: Front,
  stock: Stock,
): void {
  const isAlongX = axis === 'x';
  const step = isAlongX ? 1 : -1;
  let firstIndex = isAlongX ? 0 : firsts.length - 1;
  let secondIndex = isAlongX ? 0 : seconds.length - 1;
  let firstCount = firsts.length;
  let secondCount = seconds.length;
  while (firstCount > 0 && secondCount > 0) {
    const first = firsts[firstIndex];
    const second = seconds[secondIndex];
    let width: number;
    let height: number;
    let isFirstLarger: boolean;
    if (isAlongX) {
      width = first.width + second.width;
      if (width > stock.width) return;
      isFirstLarger = first.height > second.height;
      height = isFirstLarger ? first.height : second.height;
    } else {
      height = first.height + second.height;
      if (height > stock.height) return;
      isFirstLarger = first.width > second.width;
      width = isFirstLarger ? first.width : second.width;
    }
    if (!isDominated(front, width, height)) {
      addBox(front, { width, height, content: { axis, first, second } });
    }
    if (isFirstLarger) {
      firstIndex += step;
      firstCount--;
    } else {
      secondIndex += step;
      secondCount--;
    }
  }
}
