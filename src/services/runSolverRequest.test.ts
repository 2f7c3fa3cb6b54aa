import { buildJob, buildJobPart, buildJobStock } from '../../tests/support/builders/jobs';
import { runSolverRequest } from './runSolverRequest';

const SHELF_JOB = buildJob([buildJobPart(5, 1200, 600)]);

/** The checker cannot attribute placements to two parts of one id, so every plan fails. */
const AMBIGUOUS_JOB = { ...SHELF_JOB, parts: [...SHELF_JOB.parts, ...SHELF_JOB.parts] };

function runJobs(jobs, isStopRequested = () => false) {
  const reports = [];
  const reportProgress = progress => reports.push(progress);
  return { outcome: runSolverRequest({ jobs }, { isStopRequested, reportProgress }), reports };
}

describe('runSolverRequest', () => {
  it('returns one plan per job, in order', () => {
    const { outcome } = runJobs([SHELF_JOB, buildJob([])]);
    expect(outcome.plans.map(plan => plan.layouts.length)).toEqual([2, 0]);
  });

  it('reports the first plan with new stock and offcuts counted apart', () => {
    const offcut = buildJobStock(2100, 1100, { count: 1, isOffcut: true });
    const job = buildJob([buildJobPart(3, 2000, 1000)], { stock: [offcut, ...SHELF_JOB.stock] });
    expect(runJobs([job]).reports[0].jobs).toMatchObject([
      { newStockCount: 2, offcutStockCount: 1 },
    ]);
  });

  it('returns a whole plan when it is stopped at once', () => {
    expect(runJobs([SHELF_JOB], () => true).outcome.plans[0].unplacedParts).toEqual([]);
  });

  it('returns the violations in place of plans when one plan fails the checker', () => {
    expect(runJobs([SHELF_JOB, AMBIGUOUS_JOB]).outcome).toEqual({
      status: 'check-failed',
      violations: [expect.stringContaining('jobs[1] quantity')],
    });
  });

  it('never reports an interim plan that fails the checker', () => {
    const { reports } = runJobs([AMBIGUOUS_JOB]);
    expect(new Set(reports.map(report => report.jobs[0]))).toEqual(new Set([null]));
  });
});
