import fc from 'fast-check';
import { createOracle } from '../../../../tests/support/bruteForceOracle';
import { buildJob, buildJobPart, buildJobStock } from '../../../../tests/support/builders/jobs';
import { generateTinyJobs } from '../../../../tests/support/builders/tinyJobs';
import { buildProblem } from '../model/buildProblem';
import { createIncumbent } from '../model/incumbent';
import { createRandom } from '../model/random';
import { computeBounds, tightenBounds } from '.';

function getQuickBounds(job) {
  return computeBounds(buildProblem(job));
}

function getTightBounds(job) {
  const problem = buildProblem(job);
  const incumbent = createIncumbent(problem);
  incumbent.raiseBounds(computeBounds(problem));
  tightenBounds(problem, incumbent, { shouldStop: () => false });
  return incumbent.getBounds();
}

/** Saws a piece into parts at random, leaving no waste. */
function sawIntoParts(length, width, depth, random) {
  if (depth === 0) return [buildJobPart(1, length, width, random() < 0.5 ? 'fixed' : 'free')];
  const size = depth % 2 ? length : width;
  const first = Math.round(size * (0.3 + 0.4 * random()));
  return [first, size - first - 3].flatMap(rest =>
    depth % 2
      ? sawIntoParts(rest, width, depth - 1, random)
      : sawIntoParts(length, rest, depth - 1, random),
  );
}

describe('computeBounds', () => {
  it.each([
    ['the kerf between parts', [buildJobPart(4, 1220, 610)], 4],
    ['no kerf at the edge of the stock', [buildJobPart(4, 1218.5, 608.5)], 1],
    ['waste that no part can use', [buildJobPart(9, 820, 410)], 3],
    ['rotation', [buildJobPart(3, 1220, 700, 'free')], 1],
    [
      'parts that cannot share a sheet',
      [buildJobPart(1, 2400, 300), buildJobPart(1, 100, 1000)],
      2,
    ],
  ])('allows for %s', (_, parts, expectedCount) => {
    expect(getQuickBounds(buildJob(parts)).stockCount).toBe(expectedCount);
  });

  it('allows for what offcuts can hold', () => {
    const stock = [
      buildJobStock(2440, 1220),
      buildJobStock(2100, 1100, { count: 2, isOffcut: true }),
    ];
    expect(getQuickBounds(buildJob([buildJobPart(3, 2000, 1000)], { stock })).stockCount).toBe(1);
  });

  it('rounds the cost up to that of a real mix of stock', () => {
    const stock = [
      buildJobStock(1000, 1000, { priceMinor: 10, count: 1 }),
      buildJobStock(500, 1000, { priceMinor: 7 }),
    ];
    const job = buildJob([buildJobPart(160, 100, 100)], { stock, objective: 'cost', kerfMm: 0 });
    expect(getQuickBounds(job).cost).toBe(24n);
  });

  it('claims nothing when the stock cannot hold the parts', () => {
    const stock = [buildJobStock(2440, 1220, { count: 1 })];
    expect(getQuickBounds(buildJob([buildJobPart(2, 2000, 1000)], { stock })).stockCount).toBe(0);
  });
});

describe('tightenBounds', () => {
  it('proves what only the guillotine patterns of a rotating part show', () => {
    const job = buildJob([buildJobPart(8, 3, 2, 'free')], {
      stock: [buildJobStock(5, 5)],
      kerfMm: 0,
    });
    expect([getQuickBounds(job).stockCount, getTightBounds(job).stockCount]).toEqual([2, 3]);
  });

  it.each([1, 2, 3, 4])('equals the count of the %i sheet(s) that were sawn up', sheetCount => {
    const random = createRandom();
    const parts = Array.from({ length: sheetCount }, () => sawIntoParts(2440, 1220, 3, random));
    expect(getTightBounds(buildJob(parts.flat())).stockCount).toBe(sheetCount);
  });

  it('never exceeds the count that brute force finds', () => {
    const jobs = generateTinyJobs('sheet', { maxRowCount: 3, minQuantity: 1, maxQuantity: 2 });
    const property = fc.property(jobs, job => {
      const findMinimum = createOracle({ ...job, cutDirection: 'best', maxStageCount: null });
      expect(getTightBounds(job).stockCount).toBeLessThanOrEqual(
        findMinimum(stock => (stock.isOffcut ? 0 : 1)),
      );
    });
    fc.assert(property, { seed: 1, numRuns: 50 });
  });
});
