import { chooseRecutSource, type RecutChoice } from '../../services/recut/chooseRecutSource';
import type { Offcut, Parsed, SpoiledPiece } from '../../types';
import { acceptValue, rejectValue } from '../../utils/parsed';
import {
  findOffcutSave,
  findRecutOfPiece,
  findUsedOffcutIds,
  getSavedOffcutId,
} from '../../utils/report';
import { formatPartLabel } from '../../utils/text';
import { selectOffcutsById } from '../offcuts/offcutsSlice';
import { selectReport } from '../results/reportSelectors';
import { selectResult } from '../results/resultsSlice';
import type { RootState } from '../types';

/** Chooses where the replacement of `piece` would be cut, or says why it cannot be. */
export function selectRecutChoice(
  state: RootState,
  projectId: string,
  piece: SpoiledPiece,
): Parsed<RecutChoice & { materialId: string }> {
  const result = selectResult(state, projectId);
  const report = selectReport(state, projectId);
  const reportLayout = report?.layouts.find(({ id }) => id === piece.layoutId);
  if (!result || !reportLayout || !report?.isCurrent) {
    return rejectValue('This plan is out of date. Optimize again first');
  }
  if (findRecutOfPiece(result.recuts, piece)) {
    return rejectValue('This piece already has a replacement');
  }

  const materialId = reportLayout.material.id;
  const materialReport = report.materials.find(({ material }) => material.id === materialId)!;
  const { partId } = reportLayout.layout.placements[piece.placementIndex];
  const part = reportLayout.job.parts.find(({ id }) => id === partId)!;
  const offcutsById = selectOffcutsById(state);
  const usedOffcutIds = findUsedOffcutIds(materialReport, result);
  const isSaved = findOffcutSave(result, materialId) !== undefined;

  function isAvailable(offcut: Offcut): boolean {
    return (
      offcut.consumedByResultId === null &&
      (offcut.reservedByProjectId ?? projectId) === projectId &&
      !usedOffcutIds.includes(offcut.id)
    );
  }

  const choice = chooseRecutSource(part, materialReport, {
    // Once saved, an offcut of the plan can be deleted from the rack or reserved by another project.
    planOffcuts: materialReport.offcuts.filter(offcut => {
      const savedOffcut = offcutsById[getSavedOffcutId(result.id, offcut)];
      return savedOffcut ? isAvailable(savedOffcut) : !isSaved;
    }),
    rackOffcuts: Object.values(offcutsById).filter(
      offcut =>
        offcut.materialId === materialId &&
        offcut.sourceResultId !== result.id &&
        isAvailable(offcut),
    ),
  });
  const partLabel = formatPartLabel(report.partsById[partId]);
  return choice
    ? acceptValue({ ...choice, materialId })
    : rejectValue(
        `No offcut or spare stock is large enough for ${partLabel}. Add a piece to the offcut rack and try again`,
      );
}
