import type { Job, Plan } from '../../types';
import { computeBounds } from './bounds';
import { offerFirstSolution } from './construct/offerFirstSolution';
import { improveSolution } from './improveSolution';
import { buildProblem } from './model/buildProblem';
import { createIncumbent } from './model/incumbent';
import { countInstances, getFullDemand } from './model/solution';
import type { Incumbent, Problem, SearchControl } from './model/types';
import { createPacker } from './packing/packer';
import { createPlanCache } from './plan/planCache';
import { tidySolution } from './tidy/tidySolution';

export interface JobSearch {
  problem: Problem;
  incumbent: Incumbent;
  instanceCount: number;
  status: Plan['status'];
  isFinished: boolean;
  getPlan(): Plan;
}

export interface JobControl {
  /** The share of the job's time that has passed. It is 1 when none is left. */
  getTimeShare(): number;
  isStopRequested(): boolean;
}

/** The share of a job's time that may go to saving material. Tidying has the rest. */
const MATERIAL_TIME_SHARE = 0.9;

/** Returns a search that already has a whole plan and its quick bounds. */
export function startSearch(job: Job): JobSearch {
  const problem = buildProblem(job);
  const incumbent = createIncumbent(problem);
  offerFirstSolution(problem, incumbent);
  incumbent.raiseBounds(computeBounds(problem));
  const getCachedPlan = createPlanCache(problem, incumbent);
  const search: JobSearch = {
    problem,
    incumbent,
    instanceCount: countInstances(getFullDemand(problem)),
    status: 'partial',
    isFinished: false,
    getPlan: () => getCachedPlan(search.status),
  };
  return search;
}

/** Improves and then tidies the plan of `search`. */
export function finishSearch(
  search: JobSearch,
  { getTimeShare, isStopRequested }: JobControl,
): void {
  const { problem } = search;
  let wasStopped = false;
  function createControl(maxTimeShare: number): SearchControl {
    let hasStopped = false;
    return {
      shouldStop() {
        hasStopped ||= isStopRequested() || getTimeShare() >= maxTimeShare;
        wasStopped ||= hasStopped;
        return hasStopped;
      },
    };
  }
  // After a stop request the plan is returned as it is, since a large one takes seconds to build.
  const incumbent: Incumbent = {
    ...search.incumbent,
    offerSolution: solution => !isStopRequested() && search.incumbent.offerSolution(solution),
  };

  if (problem.items.length > 0) {
    const packer = createPacker(problem, createControl(MATERIAL_TIME_SHARE));
    if (!packer.control.shouldStop()) improveSolution(packer, incumbent);
    const tidyingPacker = { ...packer, control: createControl(1) };
    incumbent.offerTidiedSolution(tidySolution(tidyingPacker, incumbent.getSolution()));
  }
  search.status = wasStopped ? 'partial' : 'ok';
  search.isFinished = true;
}
