import type { JobPart } from '../../../types';
import { sumBy } from '../model/solution';
import type { Problem } from '../model/types';

interface PendingPart {
  part: JobPart;
  quantity: number;
}

/** The parts that still need a position, by item index. The next part of an item is the last. */
export type PartStacks = PendingPart[][];

export function createPartStacks({ job, items }: Problem): PartStacks {
  return items.map(item =>
    item.partIndexes
      .map(partIndex => ({ part: job.parts[partIndex], quantity: job.parts[partIndex].quantity }))
      .reverse(),
  );
}

/** Returns how many copies, up to `maxRepeatCount`, can hold the same `count` parts of `stack`. */
export function findRepeatCount(
  stack: PendingPart[],
  count: number,
  maxRepeatCount: number,
): number {
  const nextParts = stack.slice(-count);
  let low = 1;
  let high = maxRepeatCount;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (sumBy(nextParts, ({ quantity }) => Math.floor(quantity / middle)) >= count) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Takes `repeatCount` instances of the next part that has as many left. */
export function takePart(stack: PendingPart[], repeatCount: number): JobPart {
  let index = stack.length - 1;
  while (stack[index].quantity < repeatCount) index--;
  const pending = stack[index];
  pending.quantity -= repeatCount;
  if (pending.quantity === 0) stack.splice(index, 1);
  return pending.part;
}
