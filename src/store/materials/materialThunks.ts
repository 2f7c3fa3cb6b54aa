import type { BandType, Material, Parsed, Project } from '../../types';
import type { MaterialValues } from '../../utils/materials';
import { acceptValue, rejectValue } from '../../utils/parsed';
import { formatList } from '../../utils/text';
import { changeOffcuts } from '../offcuts/offcutThunks';
import { overviewsInvalidated } from '../projects/overviewsSlice';
import { selectLoadedOverview, selectProjectList } from '../projects/projectSelectors';
import type { AppThunk, RootState } from '../types';
import { bandTypeDeleted, bandTypeSaved } from './bandTypesSlice';
import { materialDeleted, materialSaved } from './materialsSlice';

type UsageField = 'materialIds' | 'bandTypeIds';

const MAX_NAMED_PROJECT_COUNT = 5;

function findProjectsUsing(state: RootState, field: UsageField, id: string): Project[] {
  return selectProjectList(state)
    .filter(({ project, overview }) =>
      (selectLoadedOverview(state, project.id) ?? overview)[field].includes(id),
    )
    .map(({ project }) => project);
}

function refuseDeletion(name: string, projects: Project[]): Parsed<never> {
  const names = projects.slice(0, MAX_NAMED_PROJECT_COUNT).map(project => `“${project.name}”`);
  const otherCount = projects.length - names.length;
  const list = formatList(otherCount > 0 ? [...names, `${otherCount} more`] : names);
  return rejectValue(`${name} can’t be deleted while it is used in ${list}.`);
}

function invalidateOverviewsUsing(field: UsageField, id: string): AppThunk {
  return (dispatch, getState) => {
    const projects = findProjectsUsing(getState(), field, id);
    dispatch(overviewsInvalidated(projects.map(project => project.id)));
  };
}

export function createMaterial(values: MaterialValues): AppThunk<Material> {
  return (dispatch, _getState, { createId }) =>
    dispatch(materialSaved({ ...values, id: createId() })).payload;
}

/** The kind is fixed, because it decides whether parts, stock and offcuts have a width. */
export function updateMaterial(
  materialId: string,
  changes: Partial<Omit<Material, 'id' | 'kind'>>,
): AppThunk {
  return (dispatch, getState) => {
    const oldMaterial = getState().materials[materialId];
    const material = { ...oldMaterial, ...changes, kind: oldMaterial.kind };
    dispatch(materialSaved(material));
    if (material.kerfMm !== oldMaterial.kerfMm || material.trimMm !== oldMaterial.trimMm) {
      dispatch(invalidateOverviewsUsing('materialIds', materialId));
    }
  };
}

export function deleteMaterial(materialId: string): AppThunk<Parsed<null>> {
  return (dispatch, getState) => {
    const state = getState();
    const projects = findProjectsUsing(state, 'materialIds', materialId);
    if (projects.length > 0) {
      return refuseDeletion(state.materials[materialId].name, projects);
    }
    const offcuts = Object.values(state.offcuts).filter(offcut => offcut.materialId === materialId);
    if (offcuts.some(offcut => offcut.consumedByResultId === null)) {
      const { name } = state.materials[materialId];
      return rejectValue(`${name} can’t be deleted while the rack has offcuts of it.`);
    }
    dispatch(changeOffcuts({ deletedOffcutIds: offcuts.map(offcut => offcut.id) }));
    dispatch(materialDeleted(materialId));
    return acceptValue(null);
  };
}

export function createBandType(values: Omit<BandType, 'id'>): AppThunk<BandType> {
  return (dispatch, _getState, { createId }) =>
    dispatch(bandTypeSaved({ ...values, id: createId() })).payload;
}

export function updateBandType(
  bandTypeId: string,
  changes: Partial<Omit<BandType, 'id'>>,
): AppThunk {
  return (dispatch, getState) => {
    const oldBandType = getState().bandTypes[bandTypeId];
    const bandType = { ...oldBandType, ...changes };
    dispatch(bandTypeSaved(bandType));
    if (bandType.thicknessMm !== oldBandType.thicknessMm) {
      dispatch(invalidateOverviewsUsing('bandTypeIds', bandTypeId));
    }
  };
}

export function deleteBandType(bandTypeId: string): AppThunk<Parsed<null>> {
  return (dispatch, getState) => {
    const projects = findProjectsUsing(getState(), 'bandTypeIds', bandTypeId);
    if (projects.length > 0) {
      return refuseDeletion(getState().bandTypes[bandTypeId].name, projects);
    }
    dispatch(bandTypeDeleted(bandTypeId));
    return acceptValue(null);
  };
}
