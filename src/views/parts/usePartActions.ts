import { useMemo } from 'react';
import { useAppStore } from '../../store/hooks';
import { selectParts } from '../../store/parts/partsSlice';
import { copyPart, deletePart, movePart, restorePart } from '../../store/parts/partThunks';
import type { Part } from '../../types';
import { formatPartLabel } from '../../utils/text';
import { showProblem, showToast } from '../components';
import { getMoveTargetIndex } from './partListItems';

interface PartActions {
  copyRow(part: Part): void;
  deleteRow(part: Part): void;
  moveRow(part: Part, offset: number): void;
}

export function usePartActions(): PartActions {
  const { dispatch, getState } = useAppStore();
  return useMemo(
    () => ({
      copyRow(part) {
        showProblem(dispatch(copyPart(part.projectId, part.id)));
      },
      deleteRow(part) {
        const deletedPart = dispatch(deletePart(part.projectId, part.id));
        if (deletedPart === null) return;
        showToast(`Deleted ${formatPartLabel(part)}`, {
          action: { label: 'Undo', onPress: () => showProblem(dispatch(restorePart(deletedPart))) },
        });
      },
      moveRow(part, offset) {
        const targetIndex = getMoveTargetIndex(
          selectParts(getState(), part.projectId),
          part,
          offset,
        );
        dispatch(movePart(part.projectId, part.id, targetIndex));
      },
    }),
    [dispatch, getState],
  );
}
