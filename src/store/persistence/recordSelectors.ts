import type { ProjectContent, Records } from '../../services/database/types';
import { selectParts } from '../parts/partsSlice';
import { selectLoadedProjectIds } from '../projects/projectLoadsSlice';
import { selectCutProgress } from '../results/cutProgressSlice';
import { selectResult } from '../results/resultsSlice';
import { selectStock } from '../stock/stockSlice';
import type { RootState } from '../types';

const STORED_SLICE_NAMES = [
  'projects',
  'overviews',
  'materials',
  'bandTypes',
  'offcuts',
  'parts',
  'stock',
  'results',
  'cutProgress',
] as const;

export function haveRecordsChanged(previousState: RootState, state: RootState): boolean {
  return STORED_SLICE_NAMES.some(name => previousState[name] !== state[name]);
}

function selectContent(state: RootState, projectId: string): ProjectContent {
  return {
    parts: selectParts(state, projectId),
    stock: selectStock(state, projectId),
    result: selectResult(state, projectId),
    cutProgress: selectCutProgress(state, projectId),
  };
}

/** Everything in the state that belongs in the database. */
export function selectRecords(state: RootState): Records {
  const { projects, overviews, materials, bandTypes, offcuts } = state;
  const contents = Object.fromEntries(
    selectLoadedProjectIds(state).map(projectId => [projectId, selectContent(state, projectId)]),
  );
  return { projects, overviews, materials, bandTypes, offcuts, contents };
}
