import { buildJob, buildJobPart, buildJobStock } from '../../../tests/support/builders/jobs';
import { countStock, solveChecked } from '../../../tests/support/solveChecked';

const INCH_MM = 25.4;

describe('kerf', () => {
  it('needs none after the last piece', () => {
    const parts = [buildJobPart(1, 1200), buildJobPart(1, 1197)];
    const plan = solveChecked(buildJob(parts, { kind: 'linear', stock: [buildJobStock(2400)] }));
    expect(countStock(plan)).toBe(1);
  });

  it('keeps an exact fit in inches on one sheet', () => {
    const job = buildJob([buildJobPart(5, 96 * INCH_MM, 9.5 * INCH_MM)], {
      kerfMm: INCH_MM / 8,
      stock: [buildJobStock(96 * INCH_MM, 48 * INCH_MM)],
    });
    const plan = solveChecked(job);
    expect(countStock(plan)).toBe(1);
    expect(plan.layouts[0].cuts).toHaveLength(4);
  });

  it('leaves no remainder that is thinner than itself', () => {
    const [layout] = solveChecked(buildJob([buildJobPart(1, 2440, 1218)])).layouts;
    expect(layout).toMatchObject({ cuts: [{ pieceMm: 1218 }], remainders: [] });
  });

  it('does not leak into the size of a step', () => {
    const [layout] = solveChecked(buildJob([buildJobPart(5, 2440, 99)], { kerfMm: 3.2 })).layouts;
    expect(layout.cuts.map(cut => cut.pieceMm)).toEqual([99, 99, 99, 99, 99]);
  });
});

it('keeps half millimetres', () => {
  const [layout] = solveChecked(buildJob([buildJobPart(1, 562.5, 300)])).layouts;
  expect(layout.placements[0].width).toBe(562.5);
  expect(layout.cuts.map(cut => cut.pieceMm)).toContain(562.5);
});

describe('trim', () => {
  it('is not cut when it is 0', () => {
    const plan = solveChecked(buildJob([buildJobPart(3, 2440, 100)]));
    expect(plan.layouts).toMatchObject([{ repeatCount: 1, cuts: { length: 3 } }]);
  });

  it('is listed as the first cuts, with the size that each leaves', () => {
    const [layout] = solveChecked(buildJob([buildJobPart(1, 2420, 1200)], { trimMm: 10 })).layouts;
    expect(layout.cuts).toEqual([
      { kind: 'trim', stepNumber: 1, edge: 'top', remainingMm: 1210 },
      { kind: 'trim', stepNumber: 2, edge: 'bottom', remainingMm: 1200 },
      { kind: 'trim', stepNumber: 3, edge: 'left', remainingMm: 2430 },
      { kind: 'trim', stepNumber: 4, edge: 'right', remainingMm: 2420 },
    ]);
  });

  it.each([
    [1210, ['top', 'left'], 1],
    [1210, ['top', 'bottom', 'left', 'right'], 2],
    [1208, ['top', 'bottom', 'left', 'right'], 1],
  ])(
    'puts two parts of %d × 600 with trim on %j on %d sheets',
    (length, trimmedEdges, expected) => {
      const job = buildJob([buildJobPart(2, length, 600)], { trimMm: 10, trimmedEdges });
      expect(countStock(solveChecked(job))).toBe(expected);
    },
  );
});

describe('grain', () => {
  it.each(['none', 'width'])('turns a wide fixed part on a sheet with grain %s', grain => {
    const job = buildJob([buildJobPart(1, 600, 2000)], {
      stock: [buildJobStock(2440, 1220, { grain })],
    });
    expect(solveChecked(job).layouts[0].placements).toMatchObject([
      { width: 2000, isRotated: true },
    ]);
  });

  it('marks a square part as rotated where the grain runs along the width', () => {
    const job = buildJob([buildJobPart(1, 500, 500)], {
      stock: [buildJobStock(2440, 1220, { grain: 'width' })],
    });
    expect(solveChecked(job).layouts[0].placements[0].isRotated).toBe(true);
  });
});

describe('unplaced parts', () => {
  it.each([
    ['too-large', 'trim makes it too long', buildJobPart(3, 2440, 100), { trimMm: 10 }],
    [
      'too-large',
      'trim consumes the stock',
      buildJobPart(3, 100, 10),
      { trimMm: 15, stock: [buildJobStock(2000, 30)] },
    ],
    ['grain', 'it fits only across the grain', buildJobPart(3, 600, 2000), {}],
    ['no-stock', 'the material has no stock', buildJobPart(3, 600, 400), { stock: [] }],
  ])('gives the reason %s when %s', (reason, _, part, overrides) => {
    const plan = solveChecked(buildJob([part], overrides));
    expect(plan.unplacedParts).toEqual([{ partId: 'part-0', quantity: 3, reason }]);
  });

  it('proves nothing when the stock runs out', () => {
    const job = buildJob([buildJobPart(5, 1200, 600)], {
      stock: [buildJobStock(2440, 1220, { count: 1 })],
    });
    expect(solveChecked(job)).toMatchObject({
      unplacedParts: [{ quantity: 1, reason: 'stock-ran-out' }],
      proof: { isCountProven: false, isObjectiveProven: false },
    });
  });
});

describe('first cut', () => {
  it.each(['rip', 'cross'])('is a %s when that is forced', cutDirection => {
    const job = buildJob([buildJobPart(14, 720, 560), buildJobPart(9, 764, 300)], { cutDirection });
    const firstKinds = solveChecked(job).layouts.map(layout => layout.cuts[0].kind);
    expect(new Set(firstKinds)).toEqual(new Set([cutDirection]));
  });

  it('is skipped when it would remove nothing', () => {
    const job = buildJob([buildJobPart(2, 2440, 400)], { cutDirection: 'cross' });
    expect(solveChecked(job).layouts[0].cuts.map(cut => cut.kind)).toEqual(['rip', 'rip']);
  });

  it('costs a sheet when only the other direction fits on one', () => {
    const parts = [
      buildJobPart(1, 1200, 817),
      buildJobPart(1, 1200, 400),
      buildJobPart(2, 1200, 608.5),
    ];
    expect(countStock(solveChecked(buildJob(parts, { cutDirection: 'rip' })))).toBe(2);
  });
});
