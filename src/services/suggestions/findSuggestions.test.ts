import { buildProjectInput, type InputOverrides } from '../../../tests/support/builders/records';
import { buildSolvedResult } from '../../../tests/support/builders/solved';
import type { Plan } from '../../types';
import { findSuggestions } from './findSuggestions';
import { countSavedStock } from './savings';

const TRIM = { edgeTrimMm: 10 };

/** Counts the solver runs that a search starts when each gives the solved plan. */
async function countTrials(
  overrides: InputOverrides,
  changePlan = (plan: Plan) => plan,
): Promise<number> {
  const input = buildProjectInput(overrides);
  const [solved] = buildSolvedResult(input).materialPlans;
  const solveJob = jest.fn(async () => solved.plan);
  await findSuggestions(input, [{ ...solved, plan: changePlan(solved.plan) }], solveJob, () => {});
  return solveJob.mock.calls.length;
}

describe('findSuggestions', () => {
  const twoSheets = { project: TRIM, parts: [{ lengthMm: 1210, widthMm: 600, quantity: 2 }] };

  it('tries each kind of relaxation once while none saves stock', async () => {
    expect(await countTrials(twoSheets)).toBe(3);
  });

  it('first tries the unchanged job against a plan whose search was cut short', async () => {
    expect(await countTrials(twoSheets, plan => ({ ...plan, status: 'partial' }))).toBe(4);
  });

  it('tries no relaxation when more search time alone saves stock', async () => {
    const addSheet = (plan: Plan): Plan => ({
      ...plan,
      status: 'partial',
      layouts: [...plan.layouts, { ...plan.layouts[0], repeatCount: 1 }],
    });
    expect(await countTrials(twoSheets, addSheet)).toBe(1);
  });

  it('tries nothing when the area of the parts rules out a saving', async () => {
    const parts = [{ lengthMm: 2000, widthMm: 1000, quantity: 2 }];
    expect(await countTrials({ project: TRIM, parts })).toBe(0);
  });
});

it('does not count one whole sheet in place of two halves as a saving', () => {
  const [baseline] = buildSolvedResult(
    buildProjectInput({
      parts: [{ lengthMm: 1220, widthMm: 1220, quantity: 2 }],
      stock: [{}, { lengthMm: 1220 }],
    }),
  ).materialPlans;
  const layouts = [{ ...baseline.plan.layouts[0], stockItemId: 'stock-1', repeatCount: 1 }];
  expect(countSavedStock({ ...baseline.plan, layouts }, baseline)).toBe(0);
});
