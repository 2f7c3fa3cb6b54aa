import type { CutProgress, Job, Layout, LayoutCopy, Recut, Result } from '../../types';
import { buildJobs, computeInputHash } from '../../utils/jobs';
import { getCopyKey, getLayoutId } from '../../utils/report';
import { checkPlan } from '../checker';
import type { BackupProject } from './backupSchema';
import { findInputProblem, hasDuplicates, type BackupProblem } from './checkRecords';
import { isDeepEqual } from './isDeepEqual';

interface PlannedLayout {
  materialId: string;
  job: Job;
  layout: Layout;
}

type LayoutsById = Map<string, PlannedLayout>;

function findLayoutOfCopy(layouts: LayoutsById, copy: LayoutCopy): PlannedLayout | null {
  const planned = layouts.get(copy.layoutId);
  return planned && copy.copyIndex < planned.layout.repeatCount ? planned : null;
}

function matchesSnapshot(result: Result): boolean {
  const materialJobs = result.materialPlans.map(({ materialId, job }) => ({ materialId, job }));
  return (
    findInputProblem(result.snapshot) === null &&
    result.inputHash === computeInputHash(result.snapshot) &&
    isDeepEqual(materialJobs, buildJobs(result.snapshot))
  );
}

/** Whether `recut` cuts one piece like a placement of `layouts`, from a source that exists. */
function isValidRecut(recut: Recut, layouts: LayoutsById): boolean {
  const { spoiledPiece, source } = recut;
  const spoiled = findLayoutOfCopy(layouts, spoiledPiece);
  const partId = spoiled?.layout.placements[spoiledPiece.placementIndex]?.partId;
  const part = spoiled?.job.parts.find(({ id }) => id === partId);
  const hasSource =
    source.kind !== 'plan-offcut' ||
    findLayoutOfCopy(layouts, source)?.layout.remainders[source.remainderIndex] !== undefined;
  return (
    hasSource &&
    !layouts.has(recut.id) &&
    recut.materialId === spoiled?.materialId &&
    recut.plan.layouts.length === 1 &&
    recut.job.kerfMm === spoiled.job.kerfMm &&
    isDeepEqual(recut.job.parts, [{ ...part, quantity: 1 }])
  );
}

/** Returns null if a recut refers to anything but the plans and the recuts before it. */
function indexLayouts(result: Result): LayoutsById | null {
  const layouts: LayoutsById = new Map();
  result.materialPlans.forEach(({ materialId, job, plan }, planIndex) =>
    plan.layouts.forEach((layout, layoutIndex) =>
      layouts.set(getLayoutId(planIndex, layoutIndex), { materialId, job, layout }),
    ),
  );
  for (const recut of result.recuts) {
    if (!isValidRecut(recut, layouts)) {
      return null;
    }
    const { materialId, job, plan } = recut;
    layouts.set(recut.id, { materialId, job, layout: plan.layouts[0] });
  }
  return layouts;
}

function isValidProgress(progress: CutProgress, layouts: LayoutsById): boolean {
  const stepCount = findLayoutOfCopy(layouts, progress)?.layout.cuts.length;
  return (
    stepCount !== undefined &&
    !hasDuplicates(progress.checkedStepNumbers, stepNumber => stepNumber) &&
    progress.checkedStepNumbers.every(stepNumber => stepNumber <= stepCount)
  );
}

/** Checks a project's result as strictly as a new one, and the cut progress against it. */
export function findResultProblem({ project, result, cutProgress }: BackupProject): BackupProblem {
  if (result === null) {
    return cutProgress.length > 0 ? 'cuts are checked off, but there is no cutting plan' : null;
  }
  if (result.projectId !== project.id || !matchesSnapshot(result)) {
    return 'the cutting plan does not match the parts and stock that it was made for';
  }
  const plans = [...result.materialPlans, ...result.recuts];
  if (plans.some(({ job, plan }) => checkPlan(job, plan).length > 0)) {
    return 'the cutting plan fails the layout check';
  }
  const layouts = indexLayouts(result);
  if (layouts === null) {
    return 'a recut does not match the cutting plan';
  }
  const isProgressValid =
    !hasDuplicates(cutProgress, getCopyKey) &&
    cutProgress.every(progress => isValidProgress(progress, layouts));
  return isProgressValid ? null : 'the checked cuts do not match the cutting plan';
}
