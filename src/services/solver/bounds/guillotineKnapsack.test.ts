import { buildJob, buildJobPart } from '../../../../tests/support/builders/jobs';
import { fitsOnStock } from '../model/blocks';
import { buildProblem } from '../model/buildProblem';
import { createGuillotineKnapsack } from './guillotineKnapsack';

const PROBLEM = buildProblem(
  buildJob([
    buildJobPart(99, 721, 563),
    buildJobPart(99, 596, 397, 'free'),
    buildJobPart(99, 353, 211, 'free'),
  ]),
);

function solveByArea(maxCellCount, rounding, shouldStop = () => false) {
  const resolution = { maxCellCount, rounding };
  const knapsack = createGuillotineKnapsack(PROBLEM, PROBLEM.stocks[0], resolution, { shouldStop });
  return knapsack.solve(PROBLEM.items.map(item => item.area));
}

describe('createGuillotineKnapsack', () => {
  const exactValue = solveByArea(Infinity, 'down').upperBound;

  it.each([200, 500, 1000])('is no lower than the exact value on %i cells', maxCellCount => {
    expect(solveByArea(maxCellCount, 'down').upperBound).toBeGreaterThanOrEqual(exactValue);
  });

  it('keeps a valid upper bound when it is stopped', () => {
    expect(solveByArea(1000, 'down', () => true).upperBound).toBeGreaterThanOrEqual(exactValue);
  });

  it('gives patterns that fit when it rounds up', () => {
    const { patterns } = solveByArea(500, 'up');
    expect(new Set(patterns.map(({ root, stock }) => fitsOnStock(root, stock)))).toEqual(
      new Set([true]),
    );
  });
});
