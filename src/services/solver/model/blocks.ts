import type { Axis, Block, Item, ItemBlock, Pattern, Problem, Stock } from './types';

export function getOtherAxis(axis: Axis): Axis {
  return axis === 'x' ? 'y' : 'x';
}

export function getSizeAlong(size: { width: number; height: number }, axis: Axis): number {
  return axis === 'x' ? size.width : size.height;
}

export function createItemBlock(item: Item, isRotated: boolean): ItemBlock {
  const width = isRotated ? item.height : item.width;
  const height = isRotated ? item.width : item.height;
  return { axis: null, width, height, item };
}

/** Returns the distinct orientations that `item` may have on stock with or without grain. */
export function listGrainOrientations(
  problem: Problem,
  item: Item,
  hasGrain: boolean,
): ItemBlock[] {
  const canRotate =
    problem.job.kind === 'sheet' && item.width !== item.height && !(item.isGrainFixed && hasGrain);
  return (canRotate ? [false, true] : [false]).map(isRotated => createItemBlock(item, isRotated));
}

export function fitsOnStock(block: Block, stock: Stock): boolean {
  return block.width <= stock.width && block.height <= stock.height;
}

/** Returns the distinct orientations in which `item` can be placed on `stock`. */
export function listOrientations(problem: Problem, item: Item, stock: Stock): ItemBlock[] {
  return listGrainOrientations(problem, item, stock.hasGrain).filter(block =>
    fitsOnStock(block, stock),
  );
}

/** Whether `item` fits on a stock of unlimited count. */
export function isAlwaysPlaceable(problem: Problem, item: Item): boolean {
  return problem.stocks.some(
    stock => stock.count === Infinity && listOrientations(problem, item, stock).length > 0,
  );
}

function listChildrenAlong(axis: Axis, blocks: Block[]): Block[] {
  const children: Block[] = [];
  for (let index = 0; index < blocks.length; index++) {
    const block = blocks[index];
    if (block.axis === axis) children.push(...block.children);
    else children.push(block);
  }
  return children;
}

/** Like `joinBlocks`, but reorders and keeps `children`, which saves the searches an allocation. */
export function joinBlocksInPlace(axis: Axis, children: Block[]): Block {
  const childCount = children.length;
  if (childCount === 1) return children[0];
  const isRow = axis === 'x';
  let size = 0;
  let minCrossSize = Infinity;
  for (let count = 0; count < childCount; count++) {
    const child = children[count];
    if (child.axis === axis) return joinBlocksInPlace(axis, listChildrenAlong(axis, children));
    size += isRow ? child.width : child.height;
    const crossSize = isRow ? child.height : child.width;
    if (crossSize <= minCrossSize) {
      minCrossSize = crossSize;
      continue;
    }
    let index = count;
    for (
      ;
      index > 0 && (isRow ? children[index - 1].height : children[index - 1].width) < crossSize;
      index--
    ) {
      children[index] = children[index - 1];
    }
    children[index] = child;
  }
  return isRow
    ? { axis, width: size, height: children[0].height, children }
    : { axis, width: children[0].width, height: size, children };
}

/** Puts `blocks`, which must not be empty, side by side along `axis`, the longest across it first. */
export function joinBlocks(axis: Axis, blocks: Block[]): Block {
  return joinBlocksInPlace(axis, blocks.slice());
}

export function repeatBlock(axis: Axis, block: Block, count: number): Block {
  return joinBlocks(axis, new Array<Block>(count).fill(block));
}

/** Appends the item blocks of `block` to `leaves`, in cutting order, and returns `leaves`. */
export function listLeaves(block: Block, leaves: ItemBlock[] = []): ItemBlock[] {
  if (block.axis === null) {
    leaves.push(block);
    return leaves;
  }
  for (let index = 0; index < block.children.length; index++) {
    listLeaves(block.children[index], leaves);
  }
  return leaves;
}

export function getItemArea(block: Block): number {
  return listLeaves(block).reduce((area, leaf) => area + leaf.item.area, 0);
}

/** Returns the number of instances in `block` by item index. */
export function countItems(block: Block): Map<number, number> {
  const counts = new Map<number, number>();
  listLeaves(block).forEach(({ item }) =>
    counts.set(item.index, (counts.get(item.index) ?? 0) + 1),
  );
  return counts;
}

/** Returns `block` with only the leaves that `shouldKeep` accepts, or null if it accepts none. */
export function filterLeaves(block: Block, shouldKeep: (leaf: ItemBlock) => boolean): Block | null {
  if (block.axis === null) return shouldKeep(block) ? block : null;
  // The array is allocated only when a child changes.
  let children: Block[] | null = null;
  for (let index = 0; index < block.children.length; index++) {
    const child = filterLeaves(block.children[index], shouldKeep);
    if (child !== block.children[index]) children ??= block.children.slice(0, index);
    if (child !== null) children?.push(child);
  }
  if (children === null) return block;
  return children.length === 0 ? null : joinBlocksInPlace(block.axis, children);
}

/** Returns `block` without the instances that exceed `quantities`, which are by item index. */
export function truncateBlock(block: Block, quantities: number[]): Block | null {
  const remaining = quantities.slice();
  return filterLeaves(block, ({ item }) => {
    remaining[item.index]--;
    return remaining[item.index] >= 0;
  });
}

/** Returns the nesting depth of groups, which is 0 for a single item. */
export function getDepth(block: Block): number {
  if (block.axis === null) return 0;
  let depth = 0;
  for (let index = 0; index < block.children.length; index++) {
    depth = Math.max(depth, getDepth(block.children[index]));
  }
  return depth + 1;
}

/**
 * Returns the axis of the first stage. A forced axis is dropped only where one item spans the stock
 * along it. A root of the other axis is otherwise cut off as a single strip.
 */
export function getFirstAxis(problem: Problem, { stock, root }: Pattern): Axis {
  const { firstAxis } = problem;
  if (firstAxis === null) return root.axis ?? 'y';
  const isCutPossible =
    root.axis === firstAxis || getSizeAlong(root, firstAxis) < getSizeAlong(stock, firstAxis);
  return isCutPossible ? firstAxis : getOtherAxis(firstAxis);
}

/** Whether a pattern that fits on its stock can be cut with the first cut and stage limit given. */
export function isPatternAllowed(problem: Problem, pattern: Pattern): boolean {
  const { stock, root } = pattern;
  const { firstAxis, maxStageCount } = problem;
  if (firstAxis === null) return maxStageCount === Infinity || getDepth(root) <= maxStageCount;
  const axis = getFirstAxis(problem, pattern);
  if (getDepth(root) + (root.axis === axis ? 0 : 1) > maxStageCount) return false;
  if (axis === firstAxis) return true;
  const stockSize = getSizeAlong(stock, firstAxis);
  return listLeaves(root).some(leaf => getSizeAlong(leaf, firstAxis) === stockSize);
}
