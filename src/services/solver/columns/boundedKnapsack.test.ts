import { solveBoundedKnapsack } from './boundedKnapsack';

const ENTRIES = [
  { content: 'dense', size: 6, value: 7, maxCount: 1 },
  { content: 'half', size: 5, value: 5, maxCount: 2 },
];

describe('solveBoundedKnapsack', () => {
  it('passes over the densest entry when that gives more value', () => {
    const { picks } = solveBoundedKnapsack(ENTRIES, 10, Infinity);
    expect(picks).toMatchObject([{ entry: { content: 'half' }, count: 2 }]);
  });

  it('keeps its upper bound above the optimum when the node limit ends the search', () => {
    expect(solveBoundedKnapsack(ENTRIES, 10, 1).upperBound).toBeCloseTo(11);
  });
});
