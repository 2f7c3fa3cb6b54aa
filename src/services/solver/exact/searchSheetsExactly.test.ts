import { buildJob, buildJobPart, buildJobStock } from '../../../../tests/support/builders/jobs';
import { buildProblem } from '../model/buildProblem';
import { createIncumbent } from '../model/incumbent';
import { countNewStock } from '../model/solution';
import { searchSheetsExactly } from '.';

/** Two columns that fill the sheet. No rip runs through both. */
const COLUMN_PARTS = [
  buildJobPart(1, 1200, 817),
  buildJobPart(1, 1200, 400),
  buildJobPart(2, 1237, 608.5),
];

/** A full-length strip, and under it a tall part beside two stacked ones. */
const THREE_STAGE_PARTS = [
  buildJobPart(1, 2440, 217),
  buildJobPart(1, 1000, 1000),
  buildJobPart(2, 1437, 498.5),
];

function searchJob(job, shouldStop = () => false) {
  const problem = buildProblem(job);
  const incumbent = createIncumbent(problem);
  const isComplete = searchSheetsExactly(problem, incumbent, { shouldStop });
  return { isComplete, solution: incumbent.getSolution(), ...incumbent.getBounds() };
}

describe('searchSheetsExactly', () => {
  it.each([
    ['a first cut that costs nothing', COLUMN_PARTS, { cutDirection: 'cross' }, 1, []],
    ['a first cut that costs a sheet', COLUMN_PARTS, { cutDirection: 'rip' }, 2, ['first-cut']],
    ['a first cut that a part rules out', THREE_STAGE_PARTS, { cutDirection: 'cross' }, 1, []],
    ['a stage limit that costs nothing', THREE_STAGE_PARTS, { maxStageCount: 3 }, 1, []],
    [
      'a stage limit that costs a sheet',
      THREE_STAGE_PARTS,
      { maxStageCount: 2 },
      2,
      ['stage-limit'],
    ],
  ])('names the conditions of its bound under %s', (_, parts, fields, stockCount, conditions) => {
    expect(searchJob(buildJob(parts, fields))).toMatchObject({ stockCount, conditions });
  });

  it('bounds the count by the fewest sheets, although the cheapest plan has more', () => {
    const stock = [
      buildJobStock(2440, 1220, { priceMinor: 100 }),
      buildJobStock(1000, 1000, { priceMinor: 30 }),
    ];
    const result = searchJob(buildJob([buildJobPart(2, 900, 900)], { stock, objective: 'cost' }));
    expect([countNewStock(result.solution), result.stockCount]).toEqual([2, 1]);
  });

  it('places the most area when the stock runs out', () => {
    const parts = [buildJobPart(1, 2000, 1000), buildJobPart(2, 1200, 1200)];
    const { solution } = searchJob(
      buildJob(parts, { stock: [buildJobStock(2440, 1220, { count: 1 })] }),
    );
    expect(solution[0].root.children).toHaveLength(2);
  });

  it('proves nothing when it is stopped', () => {
    const result = searchJob(buildJob(COLUMN_PARTS), () => true);
    expect(result).toMatchObject({ isComplete: false, stockCount: 0, cost: 0n });
  });
});
