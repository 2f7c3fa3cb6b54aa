import { selectRackOffcuts } from '../../../src/store/offcuts/offcutsSlice';
import { selectReport } from '../../../src/store/results/reportSelectors';
import type { RootState } from '../../../src/store/types';
import type { Result } from '../../../src/types';
import { buildReport, getRemainderKey, type ReportLayout } from '../../../src/utils/report';

const NO_MINIMUM = { lengthMm: 0, widthMm: 0, linearLengthMm: 0 };

/** Returns the rack id of the piece that a layout is cut from, or null for new stock. */
function findSourceId({ recut, stock }: ReportLayout, result: Result): string | null {
  switch (recut?.source.kind) {
    case 'plan-offcut':
      return `${result.id}/${getRemainderKey(recut.source)}`;
    case 'rack-offcut':
      return recut.source.offcutId;
    default:
      return result.snapshot.stock.find(({ id }) => id === stock.id)?.offcutId ?? null;
  }
}

/** Remembers which piece each remainder was cut from, also after its result is gone. */
export function createAncestryTracker() {
  const parentIds = new Map<string, string | null>();

  function recordResults(state: RootState): void {
    for (const result of Object.values(state.results).filter(entry => entry !== null)) {
      for (const reportLayout of buildReport(result, result.snapshot, NO_MINIMUM).layouts) {
        const { id: layoutId, layout } = reportLayout;
        for (let copyIndex = 0; copyIndex < layout.repeatCount; copyIndex++) {
          layout.remainders.forEach((_, remainderIndex) => {
            const key = getRemainderKey({ layoutId, copyIndex, remainderIndex });
            parentIds.set(`${result.id}/${key}`, findSourceId(reportLayout, result));
          });
        }
      }
    }
  }

  function listAncestorIds(offcutId: string): string[] {
    const parentId = parentIds.get(offcutId);
    return parentId ? [parentId, ...listAncestorIds(parentId)] : [];
  }

  /** The offcuts that are on the rack together with a piece that they were cut from. */
  function listDoubledIds(state: RootState): string[] {
    const rackIds = selectRackOffcuts(state).map(({ id }) => id);
    return rackIds.filter(id => listAncestorIds(id).some(other => rackIds.includes(other)));
  }

  return { recordResults, listDoubledIds };
}

/** The rack offcuts that a project lists as stock or cuts up, although another project holds them. */
export function listConflictingIds(state: RootState): string[] {
  return Object.entries(state.stock).flatMap(([projectId, stock]) => {
    const report = selectReport(state, projectId);
    const layouts = report?.isCurrent ? report.layouts : [];
    const stockIds = stock.flatMap(({ offcutId }) => offcutId ?? []);
    const sourceIds = layouts
      .filter(({ recut }) => recut?.source.kind !== 'plan-offcut')
      .flatMap(layout => findSourceId(layout, state.results[projectId]!) ?? []);
    return [
      ...stockIds.filter(id => state.offcuts[id]?.reservedByProjectId !== projectId),
      ...sourceIds.filter(
        id => (state.offcuts[id]?.reservedByProjectId ?? projectId) !== projectId,
      ),
    ];
  });
}
