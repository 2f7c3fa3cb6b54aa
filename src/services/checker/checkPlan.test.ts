import fc from 'fast-check';
import { checkPlan } from './checkPlan';

function createTrim(stepNumber, edge, remainingMm) {
  return { kind: 'trim', stepNumber, edge, remainingMm };
}

function createRip(stepNumber, sourcePieceNumber, pieceMm) {
  return { kind: 'rip', stepNumber, sourcePieceNumber, edge: 'top', pieceMm };
}

function createCrosscut(stepNumber, sourcePieceNumber, pieceMm) {
  return { kind: 'cross', stepNumber, sourcePieceNumber, edge: 'left', pieceMm };
}

function createPlacement(partId, x, y, width, height) {
  return { partId, x, y, width, height, isRotated: false };
}

/** A valid plan on a 1000 × 500 sheet with kerf 3. Each part is ordered as it is placed. */
function createCase({ placements, remainders, cuts }, jobFields = {}, stockFields = {}) {
  const stock = {
    id: 'sheet',
    lengthMm: 1000,
    widthMm: 500,
    grain: 'length',
    count: null,
    priceMinor: null,
    isOffcut: false,
    ...stockFields,
  };
  const job = {
    kind: 'sheet',
    kerfMm: 3,
    trimMm: 0,
    trimmedEdges: ['top', 'left'],
    cutDirection: 'best',
    maxStageCount: null,
    objective: 'area',
    stock: [stock],
    parts: placements.map(({ partId, width, height }) => ({
      id: partId,
      lengthMm: width,
      widthMm: stock.widthMm === null ? null : height,
      quantity: 1,
      grain: 'fixed',
    })),
    ...jobFields,
  };
  const layout = { stockItemId: 'sheet', repeatCount: 1, placements, remainders, cuts };
  const plan = { layouts: [layout], unplacedParts: [] };
  return { job, stock, plan, layout };
}

/** Two trims, one strip, and two parts from that strip. */
function createStripCase() {
  return createCase(
    {
      placements: [createPlacement('a', 10, 10, 400, 200), createPlacement('b', 413, 10, 300, 200)],
      remainders: [
        { x: 716, y: 10, width: 284, height: 200 },
        { x: 10, y: 213, width: 990, height: 287 },
      ],
      cuts: [
        createTrim(1, 'top', 490),
        createTrim(2, 'left', 990),
        createRip(3, 0, 200),
        createCrosscut(4, 3, 400),
        createCrosscut(5, 3, 300),
      ],
    },
    { trimMm: 10 },
  );
}

/** A strip, a column from that strip, and two parts from that column. */
function createThreeStageCase() {
  return createCase({
    placements: [createPlacement('a', 0, 0, 400, 100), createPlacement('b', 0, 103, 400, 97)],
    remainders: [
      { x: 403, y: 0, width: 597, height: 200 },
      { x: 0, y: 203, width: 1000, height: 297 },
    ],
    cuts: [createRip(1, 0, 200), createCrosscut(2, 1, 400), createRip(3, 2, 100)],
  });
}

function createLinearCase() {
  return createCase(
    {
      placements: [createPlacement('a', 0, 0, 1200, 1), createPlacement('b', 1203, 0, 1197, 1)],
      remainders: [],
      cuts: [createCrosscut(1, 0, 1200)],
    },
    { kind: 'linear', cutDirection: 'rip' },
    { lengthMm: 2400, widthMm: null },
  );
}

function listBrokenRules({ job, plan }) {
  return checkPlan(job, plan).map(violation => violation.rule);
}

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

describe('checkPlan rejects', () => {
  it.each([
    ['structure', 'an unknown stock id', ({ layout }) => (layout.stockItemId = 'other')],
    ['structure', 'an unknown part id', ({ layout }) => (layout.placements[0].partId = 'other')],
    ['structure', 'a fractional repeatCount', ({ layout }) => (layout.repeatCount = 0.5)],
    ['structure', 'a position given as text', ({ layout }) => (layout.placements[0].x = '10')],
    ['structure', 'a gap in the step numbers', ({ layout }) => (layout.cuts[4].stepNumber = 6)],
    ['structure', 'an absent source', ({ layout }) => (layout.cuts[4].sourcePieceNumber = 9)],
    ['quantity', 'too many parts', ({ layout }) => (layout.repeatCount = 2)],
    ['quantity', 'too few parts', ({ job }) => (job.parts[0].quantity = 2)],
    ['stock-count', 'more stock than exists', ({ stock }) => (stock.count = 0)],
    ['empty-layout', 'a layout without parts', ({ layout }) => (layout.placements = [])],
    ['size', 'a part 0.001 mm short', ({ job }) => (job.parts[0].lengthMm = 400.001)],
    ['size', 'a false isRotated', ({ layout }) => (layout.placements[0].isRotated = true)],
    ['grain', 'a fixed part across the grain', ({ stock }) => (stock.grain = 'width')],
    ['bounds', 'a part in the trim', ({ layout }) => (layout.placements[0].x = 9)],
    ['bounds', 'a part beyond the edge', ({ layout }) => (layout.placements[1].y = 301)],
    ['overlap', 'overlapping parts', ({ layout }) => (layout.placements[1].x = 409)],
    ['kerf', 'parts less than a kerf apart', ({ layout }) => (layout.placements[1].x = 412.9)],
    ['trim-cuts', 'an untrimmed edge', ({ job }) => job.trimmedEdges.push('bottom')],
    ['trim-cuts', 'a trim of another size', ({ job }) => (job.trimMm = 8)],
    ['trim-cuts', 'a trim cut at trim 0', ({ job }) => (job.trimMm = 0)],
    ['trim-cuts', 'a trimmed offcut', ({ stock }) => (stock.isOffcut = true)],
    ['cut-kind', 'a rip called a crosscut', ({ layout }) => (layout.cuts[2].kind = 'cross')],
    ['cut-size', 'a cut of nothing', ({ layout }) => layout.cuts.push(createRip(6, 0, 0))],
    ['cut-size', 'a cut of everything', ({ layout }) => layout.cuts.push(createRip(6, 0, 287))],
    ['replay', 'a part that no cut frees', ({ layout }) => layout.cuts.pop()],
    ['replay', 'a displaced remainder', ({ layout }) => (layout.remainders[0].x = 715)],
    ['replay', 'an unlisted piece', ({ layout }) => layout.remainders.pop()],
    ['area-balance', 'an enlarged remainder', ({ layout }) => (layout.remainders[0].width = 285)],
    ['first-cut', 'a rip under crosscut first', ({ job }) => (job.cutDirection = 'cross')],
  ])('%s: %s', (rule, _, breakCase) => {
    const testCase = createStripCase();
    breakCase(testCase);
    expect(listBrokenRules(testCase)).toContain(rule);
  });

  it('trim-cuts: a trim after another cut', () => {
    const testCase = createStripCase();
    const cuts = [createTrim(1, 'top', 490), createRip(2, 0, 200), createTrim(3, 'left', 990)];
    testCase.layout.cuts = cuts;
    expect(listBrokenRules(testCase)).toContain('trim-cuts');
  });

  it('cut-kind: a rip of linear stock', () => {
    const testCase = createLinearCase();
    testCase.layout.cuts[0].kind = 'rip';
    expect(listBrokenRules(testCase)).toEqual(['cut-kind']);
  });

  it('stage-limit: three stages under a limit of 2', () => {
    const testCase = createThreeStageCase();
    testCase.job.maxStageCount = 2;
    expect(listBrokenRules(testCase)).toEqual(['stage-limit']);
  });

  it('overlap: exactly the layouts in which some pair of parts overlaps', () => {
    const coordinate = fc.integer({ min: 0, max: 20 });
    const size = fc.integer({ min: 1, max: 9 });
    const rectangles = fc.array(fc.tuple(coordinate, coordinate, size, size), { maxLength: 8 });
    const overlaps = (a, b) =>
      a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
    fc.assert(
      fc.property(rectangles, values => {
        const placements = values.map((value, index) => createPlacement(`${index}`, ...value));
        const expected = placements.some(a => placements.some(b => a !== b && overlaps(a, b)));
        const rules = listBrokenRules(createCase({ placements, remainders: [], cuts: [] }));
        expect(rules.includes('overlap')).toBe(expected);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('structure: any value that is no plan, without throwing', () => {
    const { job } = createStripCase();
    const malformedPlans = fc.oneof(
      fc.jsonValue(),
      fc.record({ layouts: fc.tuple(fc.jsonValue()), unplacedParts: fc.constant([]) }),
    );
    fc.assert(
      fc.property(malformedPlans, plan => {
        expect(listBrokenRules({ job, plan })).toEqual(['structure']);
      }),
      { seed: 1 },
    );
  });
});
