import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Part } from '../../types';
import { groupBy, sumBy } from '../../utils/collections';

export interface HeaderItem {
  type: 'header';
  key: string;
  materialId: string;
  partCount: number;
}

interface PartItem {
  type: 'part';
  key: string;
  part: Part;
  isFirst: boolean;
  isLast: boolean;
}

export type PartListItem = HeaderItem | PartItem;

/** An unchanged row keeps its item, so that the list does not render it again. */
const getPartItem = weakMapMemoize((part: Part, isFirst: boolean, isLast: boolean): PartItem => ({
  type: 'part',
  key: part.id,
  part,
  isFirst,
  isLast,
}));

function getLowestPartNumber(parts: Part[]): number {
  return parts.reduce((lowest, part) => Math.min(lowest, part.partNumber), Infinity);
}

/** Groups `parts` by material. Groups are ordered by part number, so a reorder never moves one. */
export function buildPartListItems(parts: Part[]): PartListItem[] {
  return [...groupBy(parts, part => part.materialId)]
    .map(([materialId, group]) => ({ materialId, group, order: getLowestPartNumber(group) }))
    .sort((first, second) => first.order - second.order)
    .flatMap(({ materialId, group }): PartListItem[] => [
      {
        type: 'header',
        key: `material-${materialId}`,
        materialId,
        partCount: sumBy(group, part => part.quantity),
      },
      ...group.map((part, index) => getPartItem(part, index === 0, index === group.length - 1)),
    ]);
}

/** The index in `parts` that moves `part` by `offset` rows, stopping at the ends of its group. */
export function getMoveTargetIndex(parts: Part[], part: Part, offset: number): number {
  const group = parts.filter(other => other.materialId === part.materialId);
  const groupIndex = group.findIndex(other => other.id === part.id) + offset;
  return parts.indexOf(group[Math.min(group.length - 1, Math.max(0, groupIndex))]);
}
