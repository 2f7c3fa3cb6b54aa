import { useState } from 'react';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { recutPiece, undoRecut as undoRecutInStore } from '../../store/recuts/recutThunks';
import { selectReport } from '../../store/results/reportSelectors';
import type { LayoutCopy, SpoiledPiece } from '../../types';
import {
  describeRecutSource,
  findRecutOfPiece,
  listRecutsOfCopy,
  type Report,
} from '../../utils/report';
import { showProblem, showToast } from '../components';
import { useExclusiveRunner } from '../useExclusiveRunner';

/** Where the replacement of a spoiled piece went. */
interface Replacement {
  /** The id of the recut, and of its layout. */
  id: string;
  layoutNumber: number;
  /** For example "From an offcut of Layout 2". */
  description: string;
}

export interface RecutActions {
  canRecut: boolean;
  isRecutting: boolean;
  /** Tells the user the outcome, and resolves with the id of the added layout or with null. */
  markSpoiled(piece: SpoiledPiece): Promise<string | null>;
  findRecut(piece: SpoiledPiece): Replacement | null;
  getSpoiledPlacementIndexes(copy: LayoutCopy): number[];
  undoRecut(recutId: string): void;
}

function findReplacement(report: Report | null, piece: SpoiledPiece): Replacement | null {
  const recut = report && findRecutOfPiece(report.recuts, piece);
  const layout = recut && report.layouts.find(({ id }) => id === recut.id);
  if (!layout) {
    return null;
  }
  const description = describeRecutSource(layout, report) ?? '';
  return { id: layout.id, layoutNumber: layout.layoutNumber, description };
}

export function useRecut(projectId: string): RecutActions {
  const store = useAppStore();
  const report = useAppSelector(state => selectReport(state, projectId));
  const [isRecutting, setIsRecutting] = useState(false);
  const runExclusively = useExclusiveRunner();

  function undoRecut(recutId: string): void {
    if (showProblem(store.dispatch(undoRecutInStore(projectId, recutId)))) {
      showToast('Recut undone');
    }
  }

  async function markSpoiled(piece: SpoiledPiece): Promise<string | null> {
    const outcome = await runExclusively(() => {
      setIsRecutting(true);
      return store.dispatch(recutPiece(projectId, piece)).finally(() => setIsRecutting(false));
    });
    if (outcome === null || !showProblem(outcome)) {
      return null;
    }
    const { id, layoutNumber, description } = findReplacement(
      selectReport(store.getState(), projectId),
      piece,
    )!;
    showToast(`Recut added as Layout ${layoutNumber}. ${description}.`, {
      action: { label: 'Undo', onPress: () => undoRecut(id) },
    });
    return id;
  }

  return {
    canRecut: report?.isCurrent ?? false,
    isRecutting,
    markSpoiled,
    findRecut: piece => findReplacement(report, piece),
    getSpoiledPlacementIndexes: copy =>
      listRecutsOfCopy(report?.recuts ?? [], copy).map(recut => recut.spoiledPiece.placementIndex),
    undoRecut,
  };
}
