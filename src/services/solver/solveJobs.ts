import type { Job, Plan } from '../../types';
import { isSmallProblem, sumBy } from './model/solution';
import { finishSearch, startSearch, type JobSearch } from './searchJob';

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

const DEFAULT_TIME_LIMIT_MS = 30_000;
const SMALL_PROBLEM_TIME_LIMIT_MS = 5_000;
const PROGRESS_INTERVAL_MS = 100;
/** Kept back from the time limit for building and checking the final plans. */
const RESERVED_MS_PER_INSTANCE = 0.1;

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

  /** Returns a clock for one search that also reports progress whenever that is due. */
  function startTimer(jobIndex: number, finishedCount: number, durationMs: number): () => number {
    const searchStartMs = getTimeMs();
    return () => {
      const nowMs = getTimeMs();
      const timeShare = durationMs > 0 ? Math.min(1, (nowMs - searchStartMs) / durationMs) : 1;
      if (nowMs >= nextProgressMs)
        reportProgress(jobIndex, (finishedCount + timeShare) / jobs.length);
      return timeShare;
    };
  }

  jobs.forEach((job, jobIndex) => {
    searches.push(startSearch(job));
    reportProgress(jobIndex, 0);
  });

  const reservedMs = RESERVED_MS_PER_INSTANCE * sumBy(searches, search => search.instanceCount);
  const deadlineMs = startMs + (options.timeLimitMs ?? DEFAULT_TIME_LIMIT_MS) - reservedMs;
  // Small jobs go first, so that the time they leave unused passes to the large ones.
  const queue = searches.slice().sort((a, b) => a.instanceCount - b.instanceCount);
  queue.forEach((search, finishedCount) => {
    const shareMs = (deadlineMs - getTimeMs()) / (queue.length - finishedCount);
    const maxMs = isSmallProblem(search.problem) ? SMALL_PROBLEM_TIME_LIMIT_MS : Infinity;
    const jobIndex = searches.indexOf(search);
    const getTimeShare = startTimer(jobIndex, finishedCount, Math.min(shareMs, maxMs));
    finishSearch(search, { getTimeShare, isStopRequested });
    reportProgress(jobIndex, (finishedCount + 1) / jobs.length);
  });
  return searches.map(search => search.getPlan());
}
