import fc from 'fast-check';
import { buildJob, buildJobPart, buildJobStock } from '../../../tests/support/builders/jobs';
import { generateTinyJobs } from '../../../tests/support/builders/tinyJobs';
import { createTickingClock, solveChecked } from '../../../tests/support/solveChecked';
import { checkPlan } from '../checker';
import { solveJobs } from '.';

const KITCHEN = buildJob(
  Array.from({ length: 20 }, (_, index) => buildJobPart(3, 300 + 37 * index, 580 - 23 * index)),
);

function generateLengths(minMm, maxMm) {
  return fc
    .tuple(fc.noBias(fc.integer({ min: minMm, max: maxMm })), fc.constantFrom(1, 0.5, 25.4 / 16))
    .map(([lengthMm, stepMm]) => Math.ceil(lengthMm / stepMm) * stepMm);
}

/** Takes the settings, counts and prices of tiny jobs, and gives them the sizes of real work. */
function generateWorkshopJobs(kind) {
  const generateWidths = (minMm, maxMm) =>
    kind === 'sheet' ? generateLengths(minMm, maxMm) : fc.constant(null);
  const partSizes = fc.record({
    lengthMm: generateLengths(40, 2000),
    widthMm: generateWidths(40, 900),
  });
  const stockSizes = fc.record({
    lengthMm: generateLengths(900, 3100),
    widthMm: generateWidths(500, 2100),
  });
  const resize = (records, sizes) =>
    fc.tuple(...records.map(record => sizes.map(size => ({ ...record, ...size }))));
  return generateTinyJobs(kind, { maxRowCount: 10, minQuantity: 1, maxQuantity: 12 }).chain(job =>
    fc
      .record({
        kerfMm: fc.constantFrom(0, 2.2, 3, 3.175),
        trimMm: fc.constantFrom(0, 1, 10, 12.7),
        parts: resize(job.parts, partSizes),
        stock: resize(job.stock, stockSizes),
      })
      .map(fields => ({ ...job, ...fields })),
  );
}

describe('random jobs', () => {
  const tinyLimits = { maxRowCount: 5, minQuantity: 1, maxQuantity: 9 };

  it.each([
    ['workshop sheet', generateWorkshopJobs('sheet')],
    ['workshop linear', generateWorkshopJobs('linear')],
    ['tiny sheet', generateTinyJobs('sheet', tinyLimits)],
    ['tiny linear', generateTinyJobs('linear', tinyLimits)],
  ])('of the kind %s pass the checker wherever the time limit falls', (_, jobs) => {
    const timeLimits = fc.constantFrom(0, 50, 1000, 5000);
    const property = fc.property(jobs, timeLimits, (job, timeLimitMs) => {
      const options = {
        timeLimitMs,
        getTimeMs: createTickingClock(),
        isStopRequested: () => false,
      };
      expect(checkPlan(job, solveJobs([job], options)[0])).toEqual([]);
    });
    fc.assert(property, { seed: 1, numRuns: 60 });
  });
});

describe('stopping', () => {
  it.each([
    ['ten equal parts', buildJob([buildJobPart(10, 300, 200)])],
    ['a kitchen', KITCHEN],
  ])('gives the same plan for %s on every run', (_, job) => {
    expect(solveChecked(job)).toEqual(solveChecked(job));
  });

  it('has the status ok when the search ends by itself', () => {
    expect(solveChecked(KITCHEN).status).toBe('ok');
  });

  it.each([
    ['the time limit', { timeLimitMs: 20, getTimeMs: createTickingClock() }],
    ['a stop request', { isStopRequested: () => true }],
  ])('returns a whole plan with the status partial after %s', (_, options) => {
    expect(solveChecked(KITCHEN, options)).toMatchObject({ status: 'partial', unplacedParts: [] });
  });

  it('returns an empty plan for a job without parts', () => {
    expect(solveChecked(buildJob([]))).toMatchObject({ status: 'ok', layouts: [] });
  });
});

describe('progress', () => {
  const reports = [];
  let plans;

  beforeAll(() => {
    const linearJob = buildJob([buildJobPart(7, 900)], {
      kind: 'linear',
      stock: [buildJobStock(2400)],
    });
    plans = solveJobs([KITCHEN, linearJob], {
      getTimeMs: createTickingClock(),
      isStopRequested: () => false,
      onProgress: ({ fraction, jobs }) =>
        reports.push({
          fraction,
          jobs: jobs.map(job => job && { isFinished: job.isFinished, plan: job.getPlan() }),
        }),
    });
  });

  it('has a plan for every job before any is finished', () => {
    expect(reports[1].jobs).toMatchObject([{ isFinished: false }, { isFinished: false }]);
  });

  it('rises to 1 without ever falling', () => {
    const fractions = reports.map(report => report.fraction);
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  });

  it('ends with the plan objects that are returned', () => {
    reports.at(-1).jobs.forEach(({ plan }, index) => expect(plan).toBe(plans[index]));
  });
});
