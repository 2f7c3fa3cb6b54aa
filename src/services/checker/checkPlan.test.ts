import {
  createCase,
  createLinearCase,
  createPlacement,
  createRip,
  createStripCase,
  createThreeStageCase,
  listBrokenRules,
} from '../../../tests/support/builders/checkerCases';

describe('checkPlan accepts', () => {
  it('a trimmed sheet', () => {
    expect(listBrokenRules(createStripCase())).toEqual([]);
  });

  it('a linear layout whose last part needs no kerf', () => {
    expect(listBrokenRules(createLinearCase())).toEqual([]);
  });

  it('a rest that is thinner than the kerf and leaves no remainder', () => {
    const placements = [createPlacement('a', 0, 0, 1000, 498)];
    const testCase = createCase({ placements, remainders: [], cuts: [createRip(1, 0, 498)] });
    expect(listBrokenRules(testCase)).toEqual([]);
  });

  it('inch strips that fit exactly, although their floating-point sum overflows', () => {
    const inch = 25.4;
    const placements = [0, 1, 2, 3, 4].map(index =>
      createPlacement(`strip-${index}`, 0, index * 9.625 * inch, 96 * inch, 9.5 * inch),
    );
    const cuts = [1, 2, 3, 4].map(stepNumber => createRip(stepNumber, 0, 9.5 * inch));
    const testCase = createCase(
      { placements, remainders: [], cuts },
      { kerfMm: inch / 8 },
      { lengthMm: 96 * inch, widthMm: 48 * inch },
    );
    expect(listBrokenRules(testCase)).toEqual([]);
  });

  it('an unplaced part that makes up the quantity', () => {
    const testCase = createStripCase();
    testCase.job.parts[0].quantity = 3;
    testCase.plan.unplacedParts.push({ partId: 'a', quantity: 2, reason: 'stock-ran-out' });
    expect(listBrokenRules(testCase)).toEqual([]);
  });

  it.each([
    ['a free part', 'free', 'length'],
    ['a fixed part on stock without grain', 'fixed', 'none'],
  ])('the rotation of %s', (_, partGrain, stockGrain) => {
    const testCase = createStripCase();
    Object.assign(testCase.job.parts[0], { lengthMm: 200, widthMm: 400, grain: partGrain });
    testCase.layout.placements[0].isRotated = true;
    testCase.stock.grain = stockGrain;
    expect(listBrokenRules(testCase)).toEqual([]);
  });

  it('a rip first under crosscut first, when a part spans the length of the stock', () => {
    const testCase = createCase(
      {
        placements: [createPlacement('a', 0, 0, 1000, 200)],
        remainders: [{ x: 0, y: 203, width: 1000, height: 297 }],
        cuts: [createRip(1, 0, 200)],
      },
      { cutDirection: 'cross' },
    );
    expect(listBrokenRules(testCase)).toEqual([]);
  });

  it('three stages under a limit of 3', () => {
    const testCase = createThreeStageCase();
    testCase.job.maxStageCount = 3;
    expect(listBrokenRules(testCase)).toEqual([]);
  });

  it('a third change of direction that only frees one part, under a limit of 2', () => {
    const testCase = createThreeStageCase();
    testCase.job.maxStageCount = 2;
    testCase.job.parts.pop();
    testCase.layout.remainders.push(testCase.layout.placements.pop());
    expect(listBrokenRules(testCase)).toEqual([]);
  });
});
