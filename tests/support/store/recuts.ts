import { saveOffcuts } from '../../../src/store/offcuts/saveOffcutsThunks';
import { createProject } from '../../../src/store/projects/projectThunks';
import { recutPiece, undoRecut } from '../../../src/store/recuts/recutThunks';
import { reserveOffcut } from '../../../src/store/stock/stockThunks';
import type { InputOverrides } from '../builders/records';
import { createOptimizedStore } from './projectStore';

export const PIECE = { layoutId: '0-0', copyIndex: 0, placementIndex: 0 };
/** Leaves a 2440 × 817 offcut, which holds the replacement and leaves 2440 × 414. */
export const NARROW_PANEL: InputOverrides = { parts: [{ lengthMm: 2440, widthMm: 400 }] };
/** Leaves a 2440 × 417 offcut, which is too small for the replacement. */
export const WIDE_PANEL: InputOverrides = { parts: [{ lengthMm: 2440, widthMm: 800 }] };
export const LARGE_OFFCUT = { lengthMm: 2440, widthMm: 1000 };

export async function createRecutStore(overrides: InputOverrides) {
  const project = await createOptimizedStore(overrides);
  const { dispatch, projectId, materialId } = project;
  return {
    ...project,
    markSpoiled: (piece = PIECE) => dispatch(recutPiece(projectId, piece)),
    removeRecut: (index = 0) =>
      dispatch(undoRecut(projectId, project.getReport().recuts[index].id)),
    savePlanOffcuts: () => dispatch(saveOffcuts(projectId, materialId)),
    getSummary: () => project.getReport().materials[0],
    getSources: () => project.getReport().recuts.map(({ source }) => source),
    getRackWidths: () => project.getRack().map(offcut => offcut.widthMm),
    reserveElsewhere: (offcutId: string) =>
      dispatch(reserveOffcut(dispatch(createProject('Bookcase')).id, offcutId)),
  };
}
