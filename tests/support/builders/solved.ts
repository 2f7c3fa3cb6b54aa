import { runSolverRequest } from '../../../src/services/runSolverRequest';
import type { ProjectInput, Result } from '../../../src/types';
import { buildJobs, computeInputHash } from '../../../src/utils/jobs';
import { buildReport, DEFAULT_MINIMUM_OFFCUT_SIZE, type Report } from '../../../src/utils/report';
import { buildProjectInput, type InputOverrides } from './records';

/** Solves and checks `input` with the real solver. A small `timeLimitMs` keeps large jobs quick. */
export function buildSolvedResult(input: ProjectInput, timeLimitMs?: number): Result {
  const materialJobs = buildJobs(input);
  const outcome = runSolverRequest(
    { jobs: materialJobs.map(({ job }) => job), timeLimitMs },
    { isStopRequested: () => false, reportProgress: () => {} },
  );
  if (outcome.status !== 'solved') {
    throw new Error(`The plan failed the checker: ${outcome.violations.join('; ')}`);
  }
  return {
    id: 'result',
    projectId: input.project.id,
    inputHash: computeInputHash(input),
    snapshot: input,
    materialPlans: materialJobs.map((job, index) => ({ ...job, plan: outcome.plans[index] })),
    recuts: [],
    offcutSaves: [],
    createdAt: input.project.updatedAt,
  };
}

export function buildSolvedReport(overrides: InputOverrides = {}, timeLimitMs?: number): Report {
  const input = buildProjectInput(overrides);
  return buildReport(buildSolvedResult(input, timeLimitMs), input, DEFAULT_MINIMUM_OFFCUT_SIZE);
}
