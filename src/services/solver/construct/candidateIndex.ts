import { getOtherAxis, getSizeAlong } from '../model/blocks';
import type { Axis, Item, ItemBlock } from '../model/types';

/**
 * Finds, in logarithmic time, the item orientation that is largest along `axis` among those that
 * fit in a rectangle. It is a segment tree of the minimum size across `axis`.
 */
export interface CandidateIndex {
  axis: Axis;
  /** Ordered by decreasing size along `axis`, then across it. */
  blocks: ItemBlock[];
  sizes: number[];
  positionsByItemIndex: Map<number, number[]>;
  leafOffset: number;
  /** Node `n` has the children `2n` and `2n + 1`. An unavailable block has the size `Infinity`. */
  minCrossSizes: number[];
}

export function createCandidateIndex(candidates: ItemBlock[], axis: Axis): CandidateIndex {
  const crossAxis = getOtherAxis(axis);
  const blocks = candidates
    .slice()
    .sort(
      (a, b) =>
        getSizeAlong(b, axis) - getSizeAlong(a, axis) ||
        getSizeAlong(b, crossAxis) - getSizeAlong(a, crossAxis),
    );
  const leafOffset = 2 ** Math.ceil(Math.log2(blocks.length + 1));
  const minCrossSizes = new Array<number>(2 * leafOffset).fill(Infinity);
  const positionsByItemIndex = new Map<number, number[]>();
  blocks.forEach((block, position) => {
    minCrossSizes[leafOffset + position] = getSizeAlong(block, crossAxis);
    const positions = positionsByItemIndex.get(block.item.index) ?? [];
    positionsByItemIndex.set(block.item.index, [...positions, position]);
  });
  for (let node = leafOffset - 1; node > 0; node--) {
    minCrossSizes[node] = Math.min(minCrossSizes[2 * node], minCrossSizes[2 * node + 1]);
  }
  const sizes = blocks.map(block => getSizeAlong(block, axis));
  return { axis, blocks, sizes, positionsByItemIndex, leafOffset, minCrossSizes };
}

export function setAvailability(index: CandidateIndex, item: Item, isAvailable: boolean): void {
  const { minCrossSizes } = index;
  index.positionsByItemIndex.get(item.index)?.forEach(position => {
    let node = index.leafOffset + position;
    let size = isAvailable
      ? getSizeAlong(index.blocks[position], getOtherAxis(index.axis))
      : Infinity;
    while (node > 0 && minCrossSizes[node] !== size) {
      minCrossSizes[node] = size;
      size = Math.min(size, minCrossSizes[node % 2 === 0 ? node + 1 : node - 1]);
      node = Math.floor(node / 2);
    }
  });
}

function findFirstPosition(sizes: number[], maxSize: number): number {
  let low = 0;
  let high = sizes.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (sizes[middle] > maxSize) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function findCandidate(
  index: CandidateIndex,
  width: number,
  height: number,
): ItemBlock | null {
  const { minCrossSizes, leafOffset } = index;
  const maxCrossSize = index.axis === 'x' ? height : width;
  if (minCrossSizes[1] > maxCrossSize) return null;
  let node = leafOffset + findFirstPosition(index.sizes, index.axis === 'x' ? width : height);
  while (minCrossSizes[node] > maxCrossSize) {
    while (node % 2 === 1) node = (node - 1) / 2;
    if (node === 0) return null;
    node++;
  }
  while (node < leafOffset)
    node = minCrossSizes[2 * node] <= maxCrossSize ? 2 * node : 2 * node + 1;
  return index.blocks[node - leafOffset];
}
