import type { Offcut, Result } from '../../types';
import { getRemainderKey } from './offcuts';
import type { MaterialReport, ReportOffcut } from './types';

export interface RackChanges {
  /** Inserted, or replacing the record with the same id. */
  savedOffcuts: Offcut[];
  deletedOffcutIds: string[];
}

interface RackContext {
  result: Result;
  offcutsById: Record<string, Offcut>;
  createdAt: string;
}

/** The rack id of a saved offcut is derived, so that a recut can find it and no save doubles it. */
export function getSavedOffcutId(resultId: string, offcut: ReportOffcut): string {
  return `${resultId}/${getRemainderKey(offcut)}`;
}

/** Returns the ids of the rack offcuts that the layouts of `materialReport` are cut from. */
export function findUsedOffcutIds(materialReport: MaterialReport, result: Result): string[] {
  return materialReport.layouts.flatMap(({ stock, recut }) => {
    if (recut !== null) {
      return recut.source.kind === 'rack-offcut' ? [recut.source.offcutId] : [];
    }
    const item = stock.isOffcut ? result.snapshot.stock.find(({ id }) => id === stock.id) : null;
    return item?.offcutId ? [item.offcutId] : [];
  });
}

/**
 * Returns the changes that bring the rack in line with `after`. They also remove what a restored
 * copy of the result has saved. An offcut of `before` that the user has deleted stays deleted;
 * `before` is null when nothing of the material has been saved yet.
 */
export function getRackChanges(
  before: MaterialReport | null,
  after: MaterialReport,
  { result, offcutsById, createdAt }: RackContext,
): RackChanges {
  const idsBefore = new Set(before?.offcuts.map(offcut => getSavedOffcutId(result.id, offcut)));
  const offcutsAfter = after.offcuts.map((offcut): Offcut => ({
    id: getSavedOffcutId(result.id, offcut),
    materialId: after.material.id,
    lengthMm: offcut.lengthMm,
    widthMm: offcut.widthMm,
    grain: offcut.grain,
    sourceProjectId: result.projectId,
    sourceResultId: result.id,
    reservedByProjectId: null,
    consumedByResultId: null,
    createdAt,
  }));
  const idsAfter = new Set(offcutsAfter.map(({ id }) => id));
  const usedIds = new Set(findUsedOffcutIds(after, result));
  const storedOffcuts = Object.values(offcutsById).filter(
    ({ materialId }) => materialId === after.material.id,
  );
  const toggledOffcuts = storedOffcuts
    .filter(({ id, consumedByResultId }) => usedIds.has(id) !== (consumedByResultId === result.id))
    .map(offcut => ({ ...offcut, consumedByResultId: usedIds.has(offcut.id) ? result.id : null }));

  return {
    savedOffcuts: [
      ...offcutsAfter.filter(({ id }) => !idsBefore.has(id) && !(id in offcutsById)),
      ...toggledOffcuts,
    ],
    deletedOffcutIds: storedOffcuts
      .filter(({ id, sourceResultId }) => sourceResultId === result.id && !idsAfter.has(id))
      .map(({ id }) => id),
  };
}

/** Returns the changes that reverse the saves of result `resultId` among `offcuts`. */
export function getReversalChanges(resultId: string, offcuts: Offcut[]): RackChanges {
  return {
    savedOffcuts: offcuts
      .filter(offcut => offcut.consumedByResultId === resultId)
      .map(offcut => ({ ...offcut, consumedByResultId: null })),
    deletedOffcutIds: offcuts
      .filter(offcut => offcut.sourceResultId === resultId)
      .map(({ id }) => id),
  };
}
