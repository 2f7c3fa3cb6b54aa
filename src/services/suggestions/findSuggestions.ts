import type { Job, MaterialPlan, Plan, ProjectInput } from '../../types';
import { buildJobs, computeInputHash, isSameJob } from '../../utils/jobs';
import {
  applyRelaxation,
  listGrainRelaxations,
  listSettingRelaxations,
  listTrimRelaxations,
} from './relaxations';
import { canSaveStock, countSavedStock, getPlanTotals, isNoWorse } from './savings';
import type { Relaxation, SolveFunction, Suggestion } from './types';

const TRIAL_TIME_LIMIT_MS = 2000;
/** For the other materials that a relaxation affects, whose plans have to be made again. */
const REPLAN_TIME_LIMIT_MS = 8000;

interface Search {
  input: ProjectInput;
  /** Parallel to `buildJobs(input)`. */
  baselines: MaterialPlan[];
  /** The index in `baselines` of the material to save. */
  targetIndex: number;
  solveJob: SolveFunction;
}

interface Saving {
  relaxation: Relaxation;
  plan: Plan;
}

async function findSavingPlan(job: Job, search: Search): Promise<Plan | null> {
  const baseline = search.baselines[search.targetIndex];
  const plan = isSameJob(job, baseline.job)
    ? null
    : await search.solveJob(job, TRIAL_TIME_LIMIT_MS);
  return plan !== null && countSavedStock(plan, baseline) > 0 ? plan : null;
}

async function tryRelaxation(relaxation: Relaxation, search: Search): Promise<Saving | null> {
  const { job } = buildJobs(applyRelaxation(search.input, relaxation))[search.targetIndex];
  const plan = await findSavingPlan(job, search);
  return plan && { relaxation, plan };
}

/** Bisects for the greatest trim that saves stock. If no trim at all saves none, nothing does. */
async function findTrimSaving(job: Job, search: Search): Promise<Saving | null> {
  const relaxations = listTrimRelaxations(job, search.input.project.units);
  let best = relaxations.length > 0 ? await tryRelaxation(relaxations[0], search) : null;
  let lowIndex = 0;
  let highIndex = relaxations.length;
  while (best !== null && highIndex - lowIndex > 1) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const saving = await tryRelaxation(relaxations[middleIndex], search);
    if (saving === null) {
      highIndex = middleIndex;
    } else {
      best = saving;
      lowIndex = middleIndex;
    }
  }
  return best;
}

/** Tries single parts only if setting all of them free saves stock. */
async function findGrainSaving(job: Job, search: Search): Promise<Saving | null> {
  const relaxations = listGrainRelaxations(job);
  const freeJob: Job = { ...job, parts: job.parts.map(part => ({ ...part, grain: 'free' })) };
  if (relaxations.length > 1 && (await findSavingPlan(freeJob, search)) === null) {
    return null;
  }
  for (const relaxation of relaxations) {
    const saving = await tryRelaxation(relaxation, search);
    if (saving !== null) {
      return saving;
    }
  }
  return null;
}

/** Returns null if another material that the relaxation affects gets a worse plan. */
async function completeSuggestion(saving: Saving, search: Search): Promise<Suggestion | null> {
  const { baselines, targetIndex } = search;
  const relaxedInput = applyRelaxation(search.input, saving.relaxation);
  const materialPlans: MaterialPlan[] = [];
  for (const [index, { materialId, job }] of buildJobs(relaxedInput).entries()) {
    let plan: Plan | null = baselines[index].plan;
    if (index === targetIndex) {
      plan = saving.plan;
    } else if (!isSameJob(job, baselines[index].job)) {
      plan = await search.solveJob(job, REPLAN_TIME_LIMIT_MS);
    }
    if (plan === null || !isNoWorse(plan, baselines[index])) {
      return null;
    }
    materialPlans.push({ materialId, job, plan });
  }
  const target = baselines[targetIndex];
  return {
    materialId: target.materialId,
    relaxation: saving.relaxation,
    newStockCount: getPlanTotals(target.job, saving.plan).newStockCount,
    savedStockCount: countSavedStock(saving.plan, target),
    inputHash: computeInputHash(relaxedInput),
    materialPlans,
  };
}

/** Whether the unchanged job beats a partial plan in a trial's time, as any relaxation then would. */
async function canSearchAloneSave(
  baseline: MaterialPlan,
  solveJob: SolveFunction,
): Promise<boolean> {
  const plan = await solveJob(baseline.job, TRIAL_TIME_LIMIT_MS);
  return plan === null || countSavedStock(plan, baseline) > 0;
}

/**
 * Solves small relaxations of `input` one at a time, and calls `onSuggestion` for each whose
 * checked plan needs less new stock than its entry in `baselines`, the current plans of `input`.
 */
export async function findSuggestions(
  input: ProjectInput,
  baselines: MaterialPlan[],
  solveJob: SolveFunction,
  onSuggestion: (suggestion: Suggestion) => void,
): Promise<void> {
  for (const [targetIndex, baseline] of baselines.entries()) {
    const isPartial = baseline.plan.status === 'partial';
    if (!canSaveStock(baseline) || (isPartial && (await canSearchAloneSave(baseline, solveJob)))) {
      continue;
    }
    const { job } = baseline;
    const search: Search = { input, baselines, targetIndex, solveJob };
    const trials = [
      () => findTrimSaving(job, search),
      ...listSettingRelaxations(job).map(relaxation => () => tryRelaxation(relaxation, search)),
      () => findGrainSaving(job, search),
    ];
    for (const runTrial of trials) {
      const saving = await runTrial();
      const suggestion = saving && (await completeSuggestion(saving, search));
      if (suggestion) {
        onSuggestion(suggestion);
      }
    }
  }
}
