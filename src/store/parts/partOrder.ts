import type { Part } from '../../types';

/** Leaves room between neighbours, so that an insertion rarely changes another row. */
const SORT_INDEX_STEP = 2 ** 20;

/** Numbers `parts` consecutively, to follow the last of `precedingParts`. */
export function assignSortIndexes(
  parts: Omit<Part, 'sortIndex'>[],
  precedingParts: Part[] = [],
): Part[] {
  const lastSortIndex = precedingParts.at(-1)?.sortIndex ?? 0;
  return parts.map((part, index) => ({
    ...part,
    sortIndex: lastSortIndex + (index + 1) * SORT_INDEX_STEP,
  }));
}

/** Returns `parts` with `part` at `index`, which is clamped to the list. */
export function insertPart(parts: Part[], part: Part, index: number): Part[] {
  const before = parts.slice(0, Math.max(index, 0));
  const after = parts.slice(before.length);
  const lowerBound = before.at(-1)?.sortIndex ?? (after[0]?.sortIndex ?? 0) - 2 * SORT_INDEX_STEP;
  const upperBound = after[0]?.sortIndex ?? lowerBound + 2 * SORT_INDEX_STEP;
  if (upperBound - lowerBound < 2) {
    return assignSortIndexes([...before, part, ...after]);
  }
  const isInOrder = lowerBound < part.sortIndex && part.sortIndex < upperBound;
  const sortIndex = isInOrder ? part.sortIndex : Math.floor((lowerBound + upperBound) / 2);
  return [...before, { ...part, sortIndex }, ...after];
}
