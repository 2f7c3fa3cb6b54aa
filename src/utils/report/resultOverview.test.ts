import { buildProjectInput, type InputOverrides } from '../../../tests/support/builders/records';
import { buildSolvedResult } from '../../../tests/support/builders/solved';
import { createResultOverview } from './resultOverview';

const PANEL = { lengthMm: 2440, widthMm: 700 };

describe('createResultOverview', () => {
  const UNPROVEN = {
    lowerBound: 1,
    isCountProven: false,
    isObjectiveProven: false,
    conditions: [],
  };
  const TWO_MATERIALS = { parts: [{}, { widthMm: null }], stock: [{}, { widthMm: null }] };

  function buildResultWithUnprovenFirstPlan(overrides: InputOverrides) {
    const result = buildSolvedResult(buildProjectInput(overrides));
    result.materialPlans[0].plan.proof = UNPROVEN;
    return result;
  }

  it('shows the badge when every material has it', () => {
    const overview = createResultOverview(buildSolvedResult(buildProjectInput(TWO_MATERIALS)));
    expect(overview).toMatchObject({ status: 'proven', label: 'Fewest possible' });
  });

  it('shows the counts when one material lacks the badge', () => {
    const overview = createResultOverview(buildResultWithUnprovenFirstPlan(TWO_MATERIALS));
    expect(overview).toMatchObject({ status: 'planned', label: '1 sheet · 1 length' });
  });

  it('adds the yield when all materials are of one kind', () => {
    const result = buildResultWithUnprovenFirstPlan({ parts: [{ ...PANEL, quantity: 2 }] });
    expect(createResultOverview(result).label).toBe('2 sheets · 57% yield');
  });

  it('shows unplaced parts instead of the badge', () => {
    const input = buildProjectInput({ parts: [{}, { lengthMm: 2500, quantity: 2 }] });
    expect(createResultOverview(buildSolvedResult(input))).toMatchObject({
      status: 'incomplete',
      label: '2 parts not placed',
    });
  });
});
