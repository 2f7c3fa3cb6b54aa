import type { Services } from '../../src/services/types';
import { createStore } from '../../src/store/createStore';
import { saveOffcuts } from '../../src/store/offcuts/saveOffcutsThunks';
import { optimizeProject } from '../../src/store/optimization/optimizationThunks';
import { flushChanges } from '../../src/store/persistence/autosave';
import { startApp } from '../../src/store/persistence/startupThunks';
import { selectProjectList } from '../../src/store/projects/projectSelectors';
import { updateProject } from '../../src/store/projects/projectThunks';
import { setStepChecked } from '../../src/store/results/cutProgressSlice';
import { selectReport } from '../../src/store/results/reportSelectors';
import type { AppStore, AppThunk } from '../../src/store/types';
import type { Project } from '../../src/types';
import { enterProject } from './enterProject';
import type { DemoProject, DemoStage } from './types';

const DAY_MS = 24 * 60 * 60 * 1000;
const SOLVER_TIME_LIMIT_MS = 3000;
const CHECKED_STEP_COUNT = 4;

function advanceProject({ id: projectId, kerfMm }: Project, stage: DemoStage): AppThunk {
  return (dispatch, getState) => {
    const [layout] = selectReport(getState(), projectId)!.layouts;
    if (stage === 'cutting') {
      const copy = { projectId, layoutId: layout.id, copyIndex: 0 };
      for (let stepNumber = 1; stepNumber <= CHECKED_STEP_COUNT; stepNumber++) {
        dispatch(setStepChecked({ ...copy, stepNumber, isChecked: true }));
      }
    } else if (stage === 'offcuts-saved') {
      dispatch(saveOffcuts(projectId, layout.material.id));
    } else if (stage === 'out-of-date') {
      dispatch(updateProject(projectId, { kerfMm: kerfMm + 1 }));
    }
  };
}

async function startStore(services: Services): Promise<AppStore> {
  const store = createStore(services);
  await store.dispatch(startApp());
  return store;
}

/** Each project gets a store of its own, whose clock is set back by the project's age. */
async function seedProject(services: Services, demo: DemoProject): Promise<void> {
  const { dispatch } = await startStore({
    ...services,
    getCurrentDate: () => new Date(Date.now() - demo.ageDays * DAY_MS),
    startSolver: (request, onProgress) =>
      services.startSolver({ ...request, timeLimitMs: SOLVER_TIME_LIMIT_MS }, onProgress),
  });
  const project = dispatch(enterProject(demo));
  if (demo.stage !== 'entered') {
    await dispatch(optimizeProject(project.id));
    dispatch(advanceProject(project, demo.stage));
  }
  if (!(await dispatch(flushChanges()))) throw new Error(`Saving "${demo.name}" failed`);
}

/** Stores the projects of `listProjects`, unless the database already has a project. */
export async function seedDatabase(
  services: Services,
  listProjects: () => DemoProject[],
): Promise<void> {
  const store = await startStore(services);
  if (selectProjectList(store.getState()).length > 0) return;
  for (const demo of listProjects()) {
    await seedProject(services, demo);
  }
}
