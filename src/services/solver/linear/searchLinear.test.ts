import { buildJob, buildJobPart, buildJobStock } from '../../../../tests/support/builders/jobs';
import { buildProblem } from '../model/buildProblem';
import { createIncumbent } from '../model/incumbent';
import { createRandom } from '../model/random';
import { countNewStock, scoreSolution, getMix } from '../model/solution';
import { searchLinear } from '.';

function createLength(lengthMm, overrides) {
  return buildJobStock(lengthMm, null, overrides);
}

/** `rows` holds pairs of length and quantity. */
function searchJob(rows, stock, overrides = {}) {
  const parts = rows.map(([lengthMm, quantity]) => buildJobPart(quantity, lengthMm, null));
  const problem = buildProblem(buildJob(parts, { kind: 'linear', stock, ...overrides }));
  const incumbent = createIncumbent(problem);
  searchLinear(problem, incumbent, { shouldStop: () => false });
  return { problem, incumbent, solution: incumbent.getSolution() };
}

describe('searchLinear', () => {
  it('proves a count that is above the total length', () => {
    const rows = [
      [1150, 50],
      [700, 80],
    ];
    const { incumbent, solution } = searchJob(rows, [createLength(2400)]);
    expect([countNewStock(solution), incumbent.getBounds().stockCount]).toEqual([52, 52]);
  });

  it('puts lengths that were sawn without waste back together', () => {
    const random = createRandom();
    const rows = Array.from({ length: 12 }).flatMap(() => {
      const [first, second] = [random(), random()].map(value => 800 + Math.round(300 * value));
      return [first, second, 3000 - first - second - 6].map(lengthMm => [lengthMm, 5]);
    });
    expect(countNewStock(searchJob(rows, [createLength(3000)]).solution)).toBe(60);
  });

  it('uses cheap stock up to its count', () => {
    const stock = [
      createLength(2100, { priceMinor: 100, count: 7 }),
      createLength(3100, { priceMinor: 300 }),
    ];
    const { problem, solution } = searchJob([[1000, 44]], stock, { objective: 'cost' });
    expect(getMix(problem, solution)).toEqual([7, 10]);
  });

  it('takes the lower price among mixes of equal length', () => {
    const stock = [
      createLength(3000, { priceMinor: 100 }),
      createLength(6000, { priceMinor: 250 }),
    ];
    const { problem, solution } = searchJob([[1400, 24]], stock);
    expect(getMix(problem, solution)).toEqual([12, 0]);
  });

  it('takes as much as it can from an offcut', () => {
    const rows = [700, 500, 480, 300].map(lengthMm => [lengthMm, 1]);
    const stock = [createLength(3000), createLength(990, { count: 1, isOffcut: true })];
    const { problem, solution } = searchJob(rows, stock, { kerfMm: 0 });
    const offcutItemArea = scoreSolution(problem, solution).offcutItemArea;
    expect(offcutItemArea / problem.items[0].area).toBeCloseTo(980 / 700);
  });
});
