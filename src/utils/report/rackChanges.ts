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

function subtractIds(ids: string[], excludedIds: string[]): string[] {
  const excluded = new Set(excludedIds);
  return ids.filter(id => !excluded.has(id));
}

/**
 * Returns the changes that take the rack from having `before` cut to having `after` cut. `before`
 * is null when nothing of the material has been saved yet.
 */
export function getRackChanges(
  before: MaterialReport | null,
  after: MaterialReport,
  { result, offcutsById, createdAt }: RackContext,
): RackChanges {
  const idsBefore = (before?.offcuts ?? []).map(offcut => getSavedOffcutId(result.id, offcut));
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
  const knownIds = new Set(idsBefore);
  const usedIdsBefore = before ? findUsedOffcutIds(before, result) : [];
  const usedIdsAfter = findUsedOffcutIds(after, result);

  function setConsumer(ids: string[], consumedByResultId: string | null): Offcut[] {
    return ids
      .filter(id => id in offcutsById)
      .map(id => ({ ...offcutsById[id], consumedByResultId }));
  }

  return {
    savedOffcuts: [
      ...offcutsAfter.filter(({ id }) => !knownIds.has(id) && !(id in offcutsById)),
      ...setConsumer(subtractIds(usedIdsAfter, usedIdsBefore), result.id),
      ...setConsumer(subtractIds(usedIdsBefore, usedIdsAfter), null),
    ],
    deletedOffcutIds: subtractIds(
      idsBefore,
      offcutsAfter.map(({ id }) => id),
    ),
  };
}

/**
 * Returns the changes that reverse the saves of result `resultId` among `offcuts`. An offcut that
 * another result has consumed is left as it is.
 */
export function getReversalChanges(resultId: string, offcuts: Offcut[]): RackChanges {
  return {
    savedOffcuts: offcuts
      .filter(offcut => offcut.consumedByResultId === resultId)
      .map(offcut => ({ ...offcut, consumedByResultId: null })),
    deletedOffcutIds: offcuts
      .filter(offcut => offcut.sourceResultId === resultId && offcut.consumedByResultId === null)
      .map(({ id }) => id),
  };
}
