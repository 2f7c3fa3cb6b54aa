import type { Job, Plan } from '../../types';
import { computeBounds } from './bounds';
import { constructSolution } from './construct/constructSolution';
import { improveSolution, isSmallProblem } from './improveSolution';
import { buildProblem } from './model/buildProblem';
import { createIncumbent } from './model/incumbent';
import { countInstances, getFullDemand, sumBy } from './model/solution';
import type { Incumbent, Problem, SearchControl } from './model/types';
import { createPacker } from './packing/packer';
import { createPlanCache } from './plan/planCache';
import { tidySolution } from './tidy/tidySolution';

export interface SolveProgress {
  /** From 0 to 1, never decreasing. */
  fraction: number;
  activeJobIndex: number;
  /** Parallel to the jobs. `getPlan` returns the same object until the plan changes. */
  jobs: ({ isFinished: boolean; getPlan(): Plan } | null)[];
}

export interface SolveOptions {
  /** Replaces the default limit on all jobs together. */
  timeLimitMs?: number;
  getTimeMs(): number;
  isStopRequested(): boolean;
  onProgress?(progress: SolveProgress): void;
}

interface JobSearch {
  jobIndex: number;
  problem: Problem;
  incumbent: Incumbent;
  instanceCount: number;
  status: Plan['status'];
  isFinished: boolean;
  getPlan(): Plan;
}

const DEFAULT_TIME_LIMIT_MS = 30_000;
const SMALL_PROBLEM_TIME_LIMIT_MS = 5_000;
const PROGRESS_INTERVAL_MS = 100;
/** The share of a job's time that may go to saving material. Tidying has the rest. */
const MATERIAL_TIME_SHARE = 0.9;
/** Kept back from the time limit for building and checking the final plans. */
const RESERVED_MS_PER_INSTANCE = 0.1;

function startSearch(job: Job, jobIndex: number): JobSearch {
  const problem = buildProblem(job);
  const demand = getFullDemand(problem);
  const incumbent = createIncumbent(problem);
  incumbent.offerSolution(constructSolution(problem, demand));
  incumbent.raiseBounds(computeBounds(problem));
  const getCachedPlan = createPlanCache(problem, incumbent);
  const search: JobSearch = {
    jobIndex,
    problem,
    incumbent,
    instanceCount: countInstances(demand),
    status: 'partial',
    isFinished: false,
    getPlan: () => getCachedPlan(search.status),
  };
  return search;
}

/** Returns one plan per job. Every job has a first plan before any is improved. */
export function solveJobs(jobs: Job[], options: SolveOptions): Plan[] {
  const { getTimeMs, isStopRequested, onProgress } = options;
  const startMs = getTimeMs();
  const searches: JobSearch[] = [];
  let nextProgressMs = startMs;

  function reportProgress(activeJobIndex: number, fraction: number): void {
    onProgress?.({
      fraction,
      activeJobIndex,
      jobs: jobs.map((_, index) => searches[index] ?? null),
    });
    nextProgressMs = getTimeMs() + PROGRESS_INTERVAL_MS;
  }

  function finishSearch(search: JobSearch, finishedCount: number, durationMs: number): void {
    const searchStartMs = getTimeMs();
    let wasStopped = false;
    function createControl(timeShare: number): SearchControl {
      let hasStopped = false;
      return {
        shouldStop() {
          if (hasStopped) return true;
          const nowMs = getTimeMs();
          hasStopped = nowMs >= searchStartMs + timeShare * durationMs || isStopRequested();
          if (hasStopped) {
            wasStopped = true;
          } else if (nowMs >= nextProgressMs) {
            const jobFraction = (nowMs - searchStartMs) / durationMs;
            reportProgress(search.jobIndex, (finishedCount + jobFraction) / jobs.length);
          }
          return hasStopped;
        },
      };
    }
    const { problem } = search;
    // After a stop request the plan on screen is returned as it is, without building another.
    const incumbent: Incumbent = {
      ...search.incumbent,
      offerSolution: solution => !isStopRequested() && search.incumbent.offerSolution(solution),
    };
    if (problem.items.length > 0) {
      const packer = createPacker(problem, createControl(MATERIAL_TIME_SHARE));
      improveSolution(packer, incumbent);
      incumbent.offerTidiedSolution(
        tidySolution({ ...packer, control: createControl(1) }, incumbent.getSolution()),
      );
    }
    search.status = wasStopped ? 'partial' : 'ok';
    search.isFinished = true;
    reportProgress(search.jobIndex, (finishedCount + 1) / jobs.length);
  }

  jobs.forEach((job, jobIndex) => {
    searches.push(startSearch(job, jobIndex));
    reportProgress(jobIndex, 0);
  });

  const reservedMs = RESERVED_MS_PER_INSTANCE * sumBy(searches, search => search.instanceCount);
  const deadlineMs = startMs + (options.timeLimitMs ?? DEFAULT_TIME_LIMIT_MS) - reservedMs;
  // Small jobs go first, so that the time they leave unused passes to the large ones.
  const queue = searches.slice().sort((a, b) => a.instanceCount - b.instanceCount);
  queue.forEach((search, finishedCount) => {
    const shareMs = (deadlineMs - getTimeMs()) / (queue.length - finishedCount);
    const maxMs = isSmallProblem(search.problem) ? SMALL_PROBLEM_TIME_LIMIT_MS : Infinity;
    finishSearch(search, finishedCount, Math.min(shareMs, maxMs));
  });
  return searches.map(search => search.getPlan());
}
