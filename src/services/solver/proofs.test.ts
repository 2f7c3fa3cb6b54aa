import fc from 'fast-check';
import { createOracle } from '../../../tests/support/bruteForceOracle';
import { generateSawnJobs, generateTinyJobs } from '../../../tests/support/builders/tinyJobs';
import { solveChecked } from '../../../tests/support/solveChecked';
import { sumBy } from '../../utils/collections';

const SMALL_JOBS = [
  ['sheet', generateTinyJobs('sheet', { maxRowCount: 3, minQuantity: 1, maxQuantity: 2 })],
  ['wasteless sheet', generateSawnJobs(5)],
  ['linear', generateTinyJobs('linear', { maxRowCount: 4, minQuantity: 1, maxQuantity: 3 })],
];

/** More instances than the exhaustive searches take, in few enough sizes for the oracle. */
const LARGER_JOBS = [
  ['sheet', generateTinyJobs('sheet', { maxRowCount: 2, minQuantity: 7, maxQuantity: 7 })],
  ['linear', generateTinyJobs('linear', { maxRowCount: 2, minQuantity: 11, maxQuantity: 14 })],
];

function countNewStock(stock) {
  return stock.isOffcut ? 0 : 1;
}

/** The objective value of a stock, and that value with the other measure added as a tie-break. */
function createCostFunctions({ objective }) {
  const getArea = stock => countNewStock(stock) * stock.lengthMm * (stock.widthMm ?? 1);
  const getPrice = stock => countNewStock(stock) * stock.priceMinor;
  const [getCost, getTieBreak] = objective === 'area' ? [getArea, getPrice] : [getPrice, getArea];
  return { getCost, getRank: stock => 1e6 * getCost(stock) + getTieBreak(stock) };
}

function sumOverStock(job, plan, getCost) {
  return sumBy(plan.layouts, layout => layout.repeatCount * getCost(job.stock[layout.stockItemId]));
}

/** The job without the parts that fit on no stock, to which no proof refers. */
function dropUnfitParts(job, plan) {
  const unfitParts = plan.unplacedParts.filter(({ reason }) => reason !== 'stock-ran-out');
  return { ...job, parts: job.parts.filter(({ id }) => !unfitParts.some(p => p.partId === id)) };
}

/** The job with only the restrictions that the proof names as its conditions. */
function dropUnnamedConditions(job, { proof }) {
  return {
    ...job,
    cutDirection: proof.conditions.includes('first-cut') ? job.cutDirection : 'best',
    maxStageCount: proof.conditions.includes('stage-limit') ? job.maxStageCount : null,
  };
}

function assertForJobs(jobs, numRuns, assertPlan) {
  const property = fc.property(jobs, job => {
    const plan = solveChecked(job);
    assertPlan(dropUnfitParts(job, plan), plan);
  });
  fc.assert(property, { seed: 1, numRuns });
}

function assertProofIsTrue(job, plan) {
  const findMinimum = createOracle(dropUnnamedConditions(job, plan));
  const { getCost } = createCostFunctions(job);
  const { lowerBound, isCountProven, isObjectiveProven } = plan.proof;
  const minCount = findMinimum(countNewStock);
  expect(lowerBound).toBeLessThanOrEqual(minCount);
  if (isCountProven) expect(sumOverStock(job, plan, countNewStock)).toBe(minCount);
  if (isObjectiveProven) expect(sumOverStock(job, plan, getCost)).toBe(findMinimum(getCost));
}

describe.each(SMALL_JOBS)('a small %s job', (_, jobs) => {
  it('has a proof that brute force confirms', () => {
    assertForJobs(jobs, 50, assertProofIsTrue);
  });

  it('gets the best plan, proven, unless its stock runs out', () => {
    assertForJobs(jobs, 50, (job, plan) => {
      const findMinimum = createOracle(job);
      const { getRank } = createCostFunctions(job);
      const isWhole = plan.unplacedParts.every(({ reason }) => reason !== 'stock-ran-out');
      expect(isWhole ? sumOverStock(job, plan, getRank) : Infinity).toBe(findMinimum(getRank));
      expect(plan.proof.isObjectiveProven).toBe(isWhole);
      if (!isWhole) return;
      const minCount = createOracle(dropUnnamedConditions(job, plan))(countNewStock);
      expect(plan.proof.lowerBound).toBe(minCount);
    });
  });
});

describe.each(LARGER_JOBS)('a larger %s job', (_, jobs) => {
  it('has a proof that brute force confirms', () => {
    assertForJobs(jobs, 10, assertProofIsTrue);
  });
});
