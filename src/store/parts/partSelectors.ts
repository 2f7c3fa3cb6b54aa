import { createSelector } from '@reduxjs/toolkit';
import type { Part } from '../../types';
import { findPartProblems, type PartProblem } from '../../utils/jobs';
import { selectBandTypesById } from '../materials/bandTypesSlice';
import { selectMaterialsById } from '../materials/materialsSlice';
import { buildProjectInput } from '../projects/projectInput';
import { selectProject } from '../projects/projectsSlice';
import { selectStock } from '../stock/stockSlice';
import type { RootState } from '../types';

/** Why no plan could place `part`. It reads no other part, so an edit costs the same in any list. */
export const selectPartProblem = createSelector(
  [
    (_state: RootState, part: Part) => part,
    (state: RootState, part: Part) => selectProject(state, part.projectId),
    (state: RootState, part: Part) => selectStock(state, part.projectId),
    selectMaterialsById,
    selectBandTypesById,
  ],
  (part, project, stock, materials, bandTypes): PartProblem | undefined =>
    project &&
    findPartProblems(buildProjectInput(project, [part], stock, materials, bandTypes)).get(part.id),
);
