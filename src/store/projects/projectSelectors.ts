import { createSelector } from '@reduxjs/toolkit';
import type { ProjectOverview } from '../../services/database/types';
import type { DisplayFormat, Project, ProjectInput } from '../../types';
import { createResultOverview } from '../../utils/report/resultOverview';
import { selectBandTypesById } from '../materials/bandTypesSlice';
import { selectMaterialsById } from '../materials/materialsSlice';
import { selectOffcutsById } from '../offcuts/offcutsSlice';
import { selectParts } from '../parts/partsSlice';
import { selectResult } from '../results/resultsSlice';
import { selectLocale, selectSettings } from '../settings/settingsSlice';
import { selectStock } from '../stock/stockSlice';
import type { RootState } from '../types';
import { buildOverview } from './buildOverview';
import { buildProjectInput, isResultCurrent } from './projectInput';
import { selectIsProjectLoaded } from './projectLoadsSlice';
import { selectProject } from './projectsSlice';

export interface ProjectListItem {
  project: Project;
  overview: ProjectOverview;
}

/** Most recently edited first. Autosave brings the overviews up to date. */
export const selectProjectList = createSelector(
  [(state: RootState) => state.projects, (state: RootState) => state.overviews],
  (projects, overviews): ProjectListItem[] =>
    Object.values(projects)
      .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt))
      .map(project => ({ project, overview: overviews[project.id] })),
);

function selectLoadedProject(state: RootState, projectId: string): Project | undefined {
  return selectIsProjectLoaded(state, projectId) ? selectProject(state, projectId) : undefined;
}

/** The project's stock without its consumed offcuts. */
export const selectAvailableStock = createSelector(
  [selectStock, selectOffcutsById],
  (stock, offcuts) =>
    stock.filter(({ offcutId }) => offcutId === null || !offcuts[offcutId].consumedByResultId),
);

function createInputSelector(selectInputStock: typeof selectStock) {
  return createSelector(
    [selectLoadedProject, selectParts, selectInputStock, selectMaterialsById, selectBandTypesById],
    (project, parts, stock, materials, bandTypes): ProjectInput | null =>
      project ? buildProjectInput(project, parts, stock, materials, bandTypes) : null,
  );
}

/**
 * Null unless the project is loaded. It includes the offcuts that the project's result consumed,
 * so that this result stays current.
 */
export const selectProjectInput = createInputSelector(selectStock);

/** The input of the next run, which must not use a consumed offcut. */
export const selectOptimizationInput = createInputSelector(selectAvailableStock);

export const selectIsResultCurrent = createSelector(
  [selectResult, selectProjectInput, selectOffcutsById],
  (result, input, offcuts) =>
    result !== null && input !== null && isResultCurrent(result, input, offcuts),
);

const selectResultOverview = createSelector(
  [selectResult],
  result => result && createResultOverview(result),
);

/** The overview that a loaded project has now, or null for a project that is not loaded. */
export const selectLoadedOverview = createSelector(
  [selectProjectInput, selectResultOverview, selectIsResultCurrent],
  (input, resultOverview, isCurrent) => input && buildOverview(input, resultOverview, isCurrent),
);

function selectOptionalProject(state: RootState, projectId: string | null): Project | undefined {
  return projectId === null ? undefined : selectProject(state, projectId);
}

/** Without a project, the format has the app's default units and the locale's currency. */
export const selectDisplayFormat = createSelector(
  [
    selectLocale,
    (state: RootState, projectId: string | null) =>
      selectOptionalProject(state, projectId)?.units ?? selectSettings(state).defaultUnits,
    (state: RootState, projectId: string | null) =>
      selectOptionalProject(state, projectId)?.fractionDenominator ?? 16,
    (state: RootState, projectId: string | null) =>
      selectOptionalProject(state, projectId)?.currency ?? selectLocale(state).currency,
  ],
  ({ decimalSeparator, languageTag }, units, fractionDenominator, currency): DisplayFormat => ({
    units,
    fractionDenominator,
    decimalSeparator,
    languageTag,
    currency,
  }),
);
