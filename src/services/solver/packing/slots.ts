import { getDepth, getOtherAxis, getSizeAlong, joinBlocksInPlace } from '../model/blocks';
import type { Axis, Block, ItemBlock, Problem, Stock } from '../model/types';

/** A group of the cut tree, with the path back to the root. */
interface GroupPath {
  axis: Axis;
  children: Block[];
  stageNumber: number;
  /** How far the group can grow along `axis` before the pattern overflows its stock. */
  slack: number;
  parent: GroupPath | null;
  indexInParent: number;
}

/**
 * A position where an item fits if it is no larger than `width` and `height`, counting the room
 * that the enclosing groups can grow into. The item goes across the ends of the children from
 * `startIndex` up to `endIndex`, or after the last child when that range is empty.
 */
export interface Slot {
  width: number;
  height: number;
  path: GroupPath;
  startIndex: number;
  endIndex: number;
  /** Slots form a linked list, which Hermes builds and walks faster than an array. */
  next: Slot | null;
}

export interface SlotRules extends Pick<Problem, 'firstAxis' | 'maxStageCount'> {
  /** A slot that is narrower than this holds no item. */
  minSize: number;
}

export function createSlotRules({ items, firstAxis, maxStageCount }: Problem): SlotRules {
  const minSize = items.reduce((size, item) => Math.min(size, item.width, item.height), Infinity);
  return { firstAxis, maxStageCount, minSize };
}

function createSlot(
  path: GroupPath,
  size: number,
  crossSize: number,
  startIndex: number,
  endIndex: number,
  next: Slot | null,
): Slot {
  return path.axis === 'x'
    ? { width: size, height: crossSize, path, startIndex, endIndex, next }
    : { width: crossSize, height: size, path, startIndex, endIndex, next };
}

/**
 * Collects the slots beside and inside the children of a group. The children get shorter towards
 * the end, so the room beside them is a staircase, and each step of it is a slot.
 */
function collectChildSlots(
  rules: SlotRules,
  path: GroupPath,
  maxCrossSize: number,
  otherSlots: Slot | null,
): Slot | null {
  const { children, slack, stageNumber } = path;
  const { minSize, maxStageCount } = rules;
  const isRow = path.axis === 'x';
  const childCount = children.length;
  const groupCrossSize = isRow ? children[0].height : children[0].width;
  // Under a forced first cut, a strip is as wide as one of its items: stacks do not widen it,
  // and no item joins two strips into one.
  const crossLimit = stageNumber === 2 && rules.firstAxis !== null ? groupCrossSize : maxCrossSize;
  const canSpan = stageNumber !== 1 || rules.firstAxis === null;
  let slots = otherSlots;
  let stepSize = slack;
  let stepDepth = 0;

  for (let index = childCount - 1; index >= 0; index--) {
    const child = children[index];
    const size = isRow ? child.width : child.height;
    const crossSize = isRow ? child.height : child.width;
    const crossSlack = crossLimit - crossSize;
    if (child.axis !== null) {
      const childPath = {
        axis: child.axis,
        children: child.children,
        stageNumber: stageNumber + 1,
        slack: crossSlack,
        parent: path,
        indexInParent: index,
      };
      if (crossSlack >= minSize) {
        slots = createSlot(
          childPath,
          crossSlack,
          size + slack,
          child.children.length,
          child.children.length,
          slots,
        );
      }
      slots = collectChildSlots(rules, childPath, size + slack, slots);
    }
    // The room beside the longest children belongs to a slot of the parent group.
    if (crossSlack < minSize || (crossSize === groupCrossSize && path.parent !== null)) continue;

    stepSize += size;
    if (maxStageCount !== Infinity) stepDepth = Math.max(stepDepth, getDepth(child));
    if (canSpan && index < childCount - 1 && stageNumber + 2 + stepDepth <= maxStageCount) {
      const isStepStart =
        index === 0 ||
        crossSize !== (isRow ? children[index - 1].height : children[index - 1].width);
      if (isStepStart) slots = createSlot(path, stepSize, crossSlack, index, childCount, slots);
    } else if (child.axis === null && stageNumber < maxStageCount) {
      slots = createSlot(path, slack + size, crossSlack, index, index + 1, slots);
    }
  }
  return slots;
}

/** Lists every position at which an item can join `root` on `stock`. Slots overlap. */
export function listSlots(rules: SlotRules, stock: Stock, root: Block | null): Slot | null {
  const { firstAxis, maxStageCount, minSize } = rules;
  // The root is wrapped in a group, so that an item can also go beside the whole of it.
  const isWrapperOptional = firstAxis === null && root !== null && root.axis !== null;
  const axis = firstAxis ?? (root?.axis === 'y' ? 'x' : 'y');
  const children = root === null ? [] : root.axis === axis ? root.children : [root];
  const slack = getSizeAlong(stock, axis) - (root === null ? 0 : getSizeAlong(root, axis));
  const stageNumber = isWrapperOptional ? 0 : 1;
  const path = { axis, children, stageNumber, slack, parent: null, indexInParent: 0 };
  const crossSize = getSizeAlong(stock, getOtherAxis(axis));

  let slots: Slot | null = null;
  const isAtStageLimit =
    isWrapperOptional && maxStageCount !== Infinity && getDepth(root) >= maxStageCount;
  if (slack >= minSize && !isAtStageLimit) {
    slots = createSlot(path, slack, crossSize, children.length, children.length, slots);
  }
  return root === null ? slots : collectChildSlots(rules, path, crossSize, slots);
}

/**
 * Returns the root that results from putting `leaf` in `slot`, across as few children as it needs.
 * With `shouldUseSlack` the group grows rather than have the leaf span one more child.
 */
export function fillSlot(slot: Slot, leaf: ItemBlock, shouldUseSlack: boolean): Block {
  const { startIndex } = slot;
  let { path } = slot;
  const { axis } = path;
  const children = path.children.slice();
  if (startIndex === slot.endIndex) {
    children.push(leaf);
  } else {
    let uncoveredSize = getSizeAlong(leaf, axis) - (shouldUseSlack ? path.slack : 0);
    let endIndex = startIndex;
    do {
      uncoveredSize -= getSizeAlong(children[endIndex++], axis);
    } while (uncoveredSize > 0 && endIndex < slot.endIndex);
    const covered = joinBlocksInPlace(axis, children.splice(startIndex, endIndex - startIndex));
    children.push(joinBlocksInPlace(getOtherAxis(axis), [covered, leaf]));
  }

  let block = joinBlocksInPlace(axis, children);
  for (; path.parent !== null; path = path.parent) {
    const siblings = path.parent.children.slice();
    siblings[path.indexInParent] = block;
    block = joinBlocksInPlace(path.parent.axis, siblings);
  }
  return block;
}
