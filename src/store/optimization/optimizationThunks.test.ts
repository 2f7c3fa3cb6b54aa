import { createManualSolver } from '../../../tests/support/createManualSolver';
import { startInProcessSolver } from '../../../tests/support/startInProcessSolver';
import { createProjectStore } from '../../../tests/support/store/projectStore';
import type { SolverOutcome, SolverRequest } from '../../services/types';
import type { Plan } from '../../types';
import { updatePart } from '../parts/partThunks';
import { deleteProject } from '../projects/projectThunks';
import { selectCutProgress, setStepChecked } from '../results/cutProgressSlice';
import { selectIsResultFinal } from './optimizationSelectors';
import { acceptBestPlan, endRun, selectRun, selectRunFailure } from './optimizationSlice';
import { optimizeProject } from './optimizationThunks';

const PROGRESS = { fraction: 0.5, activeJobIndex: 0, jobs: [null] };
const FIRST_STEP = { layoutId: '0-0', copyIndex: 0, stepNumber: 1, isChecked: true };

/** A project of two shelves whose first run is pending. */
async function startFirstRun() {
  const { runs, startSolver } = createManualSolver();
  const project = await createProjectStore({ parts: [{ quantity: 2 }] }, { startSolver });
  const startRun = () => project.dispatch(optimizeProject(project.projectId));
  return { ...project, runs, startRun, outcome: startRun() };
}

/** The same project with a result, and a second run pending. */
async function startSecondRun(createFirstOutcome?: typeof solveWastefully) {
  const project = await startFirstRun();
  project.runs[0].finish(await createFirstOutcome?.(project.runs[0].request));
  await project.outcome;
  return { ...project, firstResult: project.getResult(), outcome: project.startRun() };
}

/** Returns a valid plan that cuts each of the two shelves from its own sheet. */
async function solveWastefully({ jobs: [job] }: SolverRequest): Promise<SolverOutcome> {
  const jobs = [{ ...job, parts: [{ ...job.parts[0], quantity: 1 }] }];
  const { plans } = (await startInProcessSolver({ jobs }, () => {}).outcome) as { plans: Plan[] };
  const layouts = [{ ...plans[0].layouts[0], repeatCount: 2 }];
  return { status: 'solved', plans: [{ ...plans[0], status: 'partial', layouts }] };
}

describe('a run', () => {
  it('stores a current result and ends', async () => {
    const { runs, outcome, getReport, getState, projectId } = await startFirstRun();
    runs[0].finish();
    expect(await outcome).toBe('replaced');
    expect(getReport()).toMatchObject({ isCurrent: true, materials: [{ newStockCount: 1 }] });
    expect(selectRun(getState(), projectId)).toBeNull();
  });

  it("publishes the solver's progress", async () => {
    const { runs, getState, projectId } = await startFirstRun();
    runs[0].reportProgress(PROGRESS);
    expect(selectRun(getState(), projectId)?.progress).toEqual(PROGRESS);
  });

  it('is not started twice by a double tap', async () => {
    const { runs, startRun } = await startFirstRun();
    expect(await startRun()).toBe('not-started');
    expect(runs).toHaveLength(1);
  });

  it('stops the solver and stores its best plan on "Use this plan"', async () => {
    const { runs, outcome, dispatch, getResult, projectId } = await startFirstRun();
    dispatch(acceptBestPlan(projectId));
    expect(runs[0].isStopped).toBe(true);
    runs[0].finish(await solveWastefully(runs[0].request));
    await outcome;
    expect(getResult()?.materialPlans[0].plan.status).toBe('partial');
  });

  it('gives an out-of-date result when the project is edited meanwhile', async () => {
    const { runs, outcome, dispatch, getReport, projectId, partIds } = await startFirstRun();
    dispatch(updatePart(projectId, partIds[0], { quantity: 5 }));
    runs[0].finish();
    await outcome;
    expect(getReport()).toMatchObject({ isCurrent: false, parts: [{ quantity: 2 }] });
  });

  it('stops and stores nothing when the project is deleted meanwhile', async () => {
    const { runs, outcome, dispatch, getResult, getState, projectId } = await startFirstRun();
    dispatch(deleteProject(projectId));
    expect(runs[0].isStopped).toBe(true);
    runs[0].finish();
    await outcome;
    expect(getResult()).toBeNull();
    expect(selectRun(getState(), projectId)).toBeNull();
  });
});

describe('Cancel', () => {
  it('ends the run without waiting for the solver', async () => {
    const { runs, dispatch, getState, projectId } = await startFirstRun();
    dispatch(endRun(projectId));
    expect(selectRun(getState(), projectId)).toBeNull();
    expect(runs[0].isStopped).toBe(true);
  });

  it('keeps the previous result, even over a better one', async () => {
    const { runs, outcome, dispatch, getResult, firstResult, projectId } =
      await startSecondRun(solveWastefully);
    dispatch(endRun(projectId));
    runs[1].finish();
    expect(await outcome).toBe('cancelled');
    expect(getResult()).toBe(firstResult);
  });

  it('keeps late messages of the cancelled run out of the next run', async () => {
    const { runs, outcome, startRun, dispatch, getState, projectId } = await startFirstRun();
    dispatch(endRun(projectId));
    startRun();
    runs[0].reportProgress(PROGRESS);
    runs[0].finish();
    await outcome;
    expect(selectRun(getState(), projectId)).toMatchObject({ progress: null });
  });
});

describe('a fault', () => {
  it('stores nothing when the plan fails the checker', async () => {
    const { runs, outcome, getResult, getState, projectId } = await startFirstRun();
    runs[0].finish({ status: 'check-failed', violations: ['Placements 0 and 1 overlap'] });
    await outcome;
    expect(selectRunFailure(getState(), projectId)?.cause).toBe('check-failed');
    expect(getResult()).toBeNull();
  });

  it('keeps the previous result when the solver throws', async () => {
    const { runs, outcome, getResult, getState, firstResult, projectId } = await startSecondRun();
    runs[1].fail(new Error('out of memory'));
    await outcome;
    expect(selectRunFailure(getState(), projectId)?.cause).toBe('solver-error');
    expect(getResult()).toBe(firstResult);
  });

  it('is reported when the solver thread cannot start', async () => {
    function startSolver(): never {
      throw new Error('no runtime');
    }
    const { dispatch, projectId } = await createProjectStore({}, { startSolver });
    expect(await dispatch(optimizeProject(projectId))).toBe('failed');
  });

  it('is cleared by the next run', async () => {
    const { runs, outcome, startRun, getState, projectId } = await startFirstRun();
    runs[0].fail(new Error('out of memory'));
    await outcome;
    startRun();
    expect(selectRunFailure(getState(), projectId)).toBeNull();
  });
});

describe('optimizing unchanged input', () => {
  it('never replaces a plan with a worse one', async () => {
    const { runs, outcome, getResult, firstResult } = await startSecondRun();
    runs[1].finish(await solveWastefully(runs[1].request));
    expect(await outcome).toBe('kept');
    expect(getResult()).toEqual(firstResult);
  });

  it('keeps the checked steps of a plan that stays', async () => {
    const { runs, outcome, dispatch, getState, projectId } = await startSecondRun();
    dispatch(setStepChecked({ projectId, ...FIRST_STEP }));
    runs[1].finish();
    await outcome;
    expect(selectCutProgress(getState(), projectId)).toHaveLength(1);
  });

  it('replaces a plan with a better one', async () => {
    const { runs, outcome, getReport } = await startSecondRun(solveWastefully);
    runs[1].finish();
    await outcome;
    expect(getReport().materials[0].newStockCount).toBe(1);
  });

  it.each([
    ['is needless after a search that ended by itself', undefined, true],
    ['is worthwhile after a search that was cut short', solveWastefully, false],
  ])('%s', async (_name, createFirstOutcome, isFinal) => {
    const { getState, projectId } = await startSecondRun(createFirstOutcome);
    expect(selectIsResultFinal(getState(), projectId)).toBe(isFinal);
  });
});
