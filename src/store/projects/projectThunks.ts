import { EMPTY_CONTENT } from '../../services/database/emptyRecords';
import { removeOrphans } from '../../services/database/removeOrphans';
import type { Parsed, Project, UnitSystem } from '../../types';
import { SHEET_EDGES } from '../../utils/edges';
import { getMinorDigitCount } from '../../utils/money';
import { createCopyName } from '../../utils/names';
import { acceptValue, rejectValue } from '../../utils/parsed';
import { releaseOffcuts } from '../offcuts/offcutThunks';
import { selectParts } from '../parts/partsSlice';
import { projectAdded, projectDeleted, projectLoaded } from '../recordActions';
import { selectSettings } from '../settings/settingsSlice';
import { selectStock } from '../stock/stockSlice';
import { replaceStock } from '../stock/stockThunks';
import type { AppThunk } from '../types';
import { updateLoadedOverviews } from './overviewThunks';
import { projectLoadFailed, projectLoadStarted, selectIsProjectLoaded } from './projectLoadsSlice';
import { projectUpdated, selectProject } from './projectsSlice';

export type ProjectChanges = Partial<
  Omit<Project, 'id' | 'nextPartNumber' | 'createdAt' | 'updatedAt'>
>;

const DEFAULT_KERF_MM: Record<UnitSystem, number> = { mm: 3, in_frac: 3.175, in_dec: 3.175 };

export function createProject(name: string, changes: ProjectChanges = {}): AppThunk<Project> {
  return (dispatch, getState, { createId, getCurrentDate, locale }) => {
    const units = changes.units ?? selectSettings(getState()).defaultUnits;
    const createdAt = getCurrentDate().toISOString();
    const project: Project = {
      id: createId(),
      name,
      units,
      fractionDenominator: 16,
      kerfMm: DEFAULT_KERF_MM[units],
      edgeTrimMm: 0,
      trimmedEdges: [...SHEET_EDGES],
      endTrimMm: 0,
      cutDirection: 'best',
      objective: 'area',
      maxStageCount: null,
      bandingAllowanceMm: 20,
      isBandingDeducted: true,
      currency: locale.currency,
      nextPartNumber: 1,
      createdAt,
      updatedAt: createdAt,
      ...changes,
    };
    dispatch(projectAdded({ project, content: EMPTY_CONTENT }));
    return project;
  };
}

/** Keeps each typed figure, such as 45.50, as far as the new currency has digits for it. */
function rescalePrices(projectId: string, oldCurrency: string, newCurrency: string): AppThunk {
  return (dispatch, getState) => {
    const scale = 10 ** (getMinorDigitCount(newCurrency) - getMinorDigitCount(oldCurrency));
    const stock = selectStock(getState(), projectId).map(item =>
      item.priceMinor === null
        ? item
        : { ...item, priceMinor: Math.round(item.priceMinor * scale) },
    );
    dispatch(replaceStock(projectId, stock));
  };
}

/** A change of currency requires a loaded project. */
export function updateProject(projectId: string, changes: ProjectChanges): AppThunk {
  return (dispatch, getState, { getCurrentDate }) => {
    const project = selectProject(getState(), projectId);
    if (!project) {
      return;
    }
    if (changes.currency && changes.currency !== project.currency) {
      dispatch(rescalePrices(projectId, project.currency, changes.currency));
    }
    dispatch(projectUpdated({ ...project, ...changes, updatedAt: getCurrentDate().toISOString() }));
  };
}

export function renameProject(projectId: string, name: string): AppThunk {
  return updateProject(projectId, { name });
}

/** Resolves to whether the project is loaded. Dispatch it again to retry after a failure. */
export function loadProject(projectId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { database }) => {
    const needsLoading = () =>
      projectId in getState().projects && !selectIsProjectLoaded(getState(), projectId);
    if (needsLoading()) {
      dispatch(projectLoadStarted(projectId));
      const content = await database.loadContent(projectId).catch(() => null);
      // The project may have been deleted, or loaded by another call, during the read.
      if (needsLoading()) {
        dispatch(
          content
            ? projectLoaded({ projectId, content: removeOrphans(content, getState().offcuts) })
            : projectLoadFailed(projectId),
        );
      }
    }
    return selectIsProjectLoaded(getState(), projectId);
  };
}

/** The duplicate has the settings, parts and stock, but no result and no rack offcut. */
export function duplicateProject(projectId: string): AppThunk<Promise<Parsed<Project>>> {
  return async (dispatch, getState, { createId, getCurrentDate }) => {
    if (!(await dispatch(loadProject(projectId)))) {
      return rejectValue('This project could not be read, so it was not duplicated. Try again.');
    }
    const state = getState();
    const source = state.projects[projectId];
    const createdAt = getCurrentDate().toISOString();
    const name = createCopyName(source.name, 'copy', Object.values(state.projects));
    const project = { ...source, id: createId(), name, createdAt, updatedAt: createdAt };
    const parts = selectParts(state, projectId).map(part => ({ ...part, projectId: project.id }));
    const stock = selectStock(state, projectId)
      .filter(item => item.offcutId === null)
      .map(item => ({ ...item, projectId: project.id }));
    dispatch(projectAdded({ project, content: { ...EMPTY_CONTENT, parts, stock } }));
    dispatch(updateLoadedOverviews());
    return acceptValue(project);
  };
}

export function deleteProject(projectId: string): AppThunk {
  return dispatch => {
    dispatch(projectDeleted({ projectId }));
    dispatch(releaseOffcuts(offcut => offcut.reservedByProjectId === projectId));
  };
}
