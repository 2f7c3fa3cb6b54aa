import type { Job, Layout, Plan } from '../types';
import { checkPlan, type Violation } from './checker';
import { solveJobs, type SolveProgress } from './solver';
import type { JobProgress, SolverOutcome, SolverProgress, SolverRequest } from './types';

interface SolverControl {
  isStopRequested(): boolean;
  reportProgress(progress: SolverProgress): void;
}

type PlanChecker = (plan: Plan) => Violation[];

/** The pause after a throttled task, as a multiple of that task's duration. */
const PAUSE_TO_DURATION_RATIO = 15;

/** Solves `request` synchronously. Every plan that it reports or returns has passed the checker. */
export function runSolverRequest(request: SolverRequest, control: SolverControl): SolverOutcome {
  const checkers = request.jobs.map(createPlanChecker);
  const plans = solveJobs(request.jobs, {
    timeLimitMs: request.timeLimitMs,
    getTimeMs: Date.now,
    isStopRequested: () => control.isStopRequested(),
    onProgress: createProgressHandler(request.jobs, checkers, control),
  });
  const violations = plans.flatMap((plan, index) =>
    checkers[index](plan).map(({ rule, message }) => `jobs[${index}] ${rule}: ${message}`),
  );
  return violations.length === 0
    ? { status: 'solved', plans }
    : { status: 'check-failed', violations };
}

/** The solver keeps the identity of `plan.layouts` while only the proof or the status changes. */
function createPlanChecker(job: Job): PlanChecker {
  let checkedLayouts: Layout[] | null = null;
  let violations: Violation[] = [];
  return plan => {
    if (plan.layouts !== checkedLayouts) violations = checkPlan(job, plan);
    checkedLayouts = plan.layouts;
    return violations;
  };
}

/** Checks are throttled apart from reports, so `fraction` advances between two slow checks. */
function createProgressHandler(
  jobs: Job[],
  checkers: PlanChecker[],
  control: SolverControl,
): (progress: SolveProgress) => void {
  const checkedJobs: (JobProgress | null)[] = jobs.map(() => null);

  const updateCheckedJobs = throttleByDuration((progress: SolveProgress) => {
    progress.jobs.forEach((job, index) => {
      if (job === null || checkedJobs[index]?.isFinished) return;
      const plan = job.getPlan();
      if (checkers[index](plan).length > 0) return;
      checkedJobs[index] = summarizePlan(jobs[index], plan, job.isFinished);
    });
  });
  const reportProgress = throttleByDuration(({ fraction, activeJobIndex }: SolveProgress) =>
    control.reportProgress({ fraction, activeJobIndex, jobs: [...checkedJobs] }),
  );

  return progress => {
    updateCheckedJobs(progress);
    reportProgress(progress);
  };
}

/** Drops calls so that `task` takes a fixed, small share of the time, however slow it is. */
function throttleByDuration<Argument>(
  task: (argument: Argument) => void,
): (argument: Argument) => void {
  let nextStartMs = 0;
  return argument => {
    const startMs = Date.now();
    if (startMs < nextStartMs) return;
    task(argument);
    const endMs = Date.now();
    nextStartMs = endMs + (endMs - startMs) * PAUSE_TO_DURATION_RATIO;
  };
}

function summarizePlan(job: Job, plan: Plan, isFinished: boolean): JobProgress {
  const offcutIds = new Set(job.stock.filter(stock => stock.isOffcut).map(stock => stock.id));
  let newStockCount = 0;
  let offcutStockCount = 0;
  for (const { stockItemId, repeatCount } of plan.layouts) {
    if (offcutIds.has(stockItemId)) offcutStockCount += repeatCount;
    else newStockCount += repeatCount;
  }
  const previewLayout =
    plan.layouts.find(layout => !offcutIds.has(layout.stockItemId)) ?? plan.layouts[0] ?? null;
  return { isFinished, newStockCount, offcutStockCount, proof: plan.proof, previewLayout };
}
