import { selectBandTypes } from '../../src/store/materials/bandTypesSlice';
import { createBandType } from '../../src/store/materials/materialThunks';
import { addOffcut } from '../../src/store/offcuts/offcutThunks';
import { enterMaterial } from '../../src/store/projects/enterMaterialThunks';
import { createProject } from '../../src/store/projects/projectThunks';
import type { AppThunk } from '../../src/store/types';
import type { Project } from '../../src/types';
import { getDefaultStockGrain } from '../../src/utils/materials';
import { convertSizeToMm } from '../../src/utils/stockSizes';
import type { DemoMaterial, DemoProject } from './types';

function enterDemoMaterial(project: Project, demo: DemoMaterial): AppThunk {
  return (dispatch, getState) => {
    const bandType =
      selectBandTypes(getState()).find(existing => existing.name === demo.bandType?.name) ??
      (demo.bandType && dispatch(createBandType(demo.bandType)));
    const outcome = dispatch(enterMaterial(project, demo, bandType?.id));
    if (!outcome.isValid) throw new Error(`enterMaterial refused the demo: ${outcome.problem}`);

    const source = { materialId: outcome.value.id, grain: getDefaultStockGrain(outcome.value) };
    for (const size of demo.offcuts ?? []) {
      dispatch(addOffcut({ ...source, ...convertSizeToMm(size, project.units) }));
    }
  };
}

/** Creates the project with its parts, stock and offcuts, through the thunks that the forms use. */
export function enterProject({ name, settings, materials }: DemoProject): AppThunk<Project> {
  return dispatch => {
    const project = dispatch(createProject(name, settings));
    materials.forEach(material => dispatch(enterDemoMaterial(project, material)));
    return project;
  };
}
