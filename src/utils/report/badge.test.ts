import { buildProjectInput, type InputOverrides } from '../../../tests/support/builders/records';
import { buildSolvedReport } from '../../../tests/support/builders/solved';
import type { Proof } from '../../types';
import { buildJobs } from '../jobs';
import { getBadge } from './badge';

const UNPROVEN: Proof = {
  lowerBound: 4,
  isCountProven: false,
  isObjectiveProven: false,
  conditions: [],
};
const PRICED_SIZES = [{ priceMinor: 6800 }, { lengthMm: 1525, priceMinor: 5500 }];

function getBadgeOfFive(proof: Partial<Proof>, overrides: InputOverrides = {}) {
  return getBadge(buildJobs(buildProjectInput(overrides))[0].job, { ...UNPROVEN, ...proof }, 5);
}

it.each<[string, Partial<Proof>, InputOverrides]>([
  ['Within 1 of lower bound', {}, {}],
  ['Fewest possible', { isCountProven: true, isObjectiveProven: true }, {}],
  ['Least material possible', { isObjectiveProven: true }, { stock: PRICED_SIZES }],
  [
    'Lowest cost possible',
    { isObjectiveProven: true },
    { stock: PRICED_SIZES, project: { objective: 'cost' } },
  ],
])('reads "%s"', (label, proof, overrides) => {
  expect(getBadgeOfFive(proof, overrides)?.label).toBe(label);
});

it('claims no lowest cost when a size has no price', () => {
  const overrides: InputOverrides = {
    stock: [PRICED_SIZES[0], {}],
    project: { objective: 'cost' },
  };
  expect(getBadgeOfFive({ isObjectiveProven: true }, overrides)?.label).toBe(
    'Least material possible',
  );
});

it('names the settings that a proof depends on', () => {
  const badge = getBadgeOfFive(
    { isCountProven: true, conditions: ['first-cut', 'stage-limit'] },
    { project: { cutDirection: 'rip', maxStageCount: 2 } },
  );
  expect(badge?.condition).toBe('with rip cuts first and at most 2 cutting stages');
});

it('claims nothing when the count meets the bound without a proof', () => {
  expect(getBadgeOfFive({ lowerBound: 5 })).toBeNull();
});

it('claims nothing when stock ran out', () => {
  const report = buildSolvedReport({
    parts: [{ lengthMm: 2000, widthMm: 1000, quantity: 3 }],
    stock: [{ count: 2 }],
  });
  expect(report.materials[0].badge).toBeNull();
});
