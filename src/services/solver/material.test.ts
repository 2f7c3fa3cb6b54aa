import { buildJob, buildJobPart, buildJobStock } from '../../../tests/support/builders/jobs';
import { countStock, solveChecked } from '../../../tests/support/solveChecked';
import { sumBy } from '../../utils/collections';
import { comparePlans } from '.';

const SHEET = buildJobStock(2440, 1220);

function buildOffcut(lengthMm, widthMm, count = 1) {
  return buildJobStock(lengthMm, widthMm, { count, isOffcut: true });
}

describe('stock count', () => {
  it('places no more parts than were ordered', () => {
    const plan = solveChecked(buildJob([buildJobPart(5, 1200, 600)]));
    expect(plan.layouts).toMatchObject([
      { repeatCount: 1, placements: { length: 4 } },
      { repeatCount: 1, placements: { length: 1 } },
    ]);
  });

  it.each([3, 200])(
    'finds the %d sheets that the parts were sawn from without waste',
    sheetCount => {
      const sizes = [
        [1500, 700],
        [940, 700],
        [800, 520],
        [1640, 300],
        [900, 220],
        [740, 220],
      ];
      const job = buildJob(
        sizes.map(size => buildJobPart(sheetCount, ...size)),
        { kerfMm: 0 },
      );
      expect(countStock(solveChecked(job))).toBe(sheetCount);
    },
  );

  it('plans one row of 9,999 small parts', () => {
    expect(countStock(solveChecked(buildJob([buildJobPart(9999, 20, 20)])))).toBe(2);
  });

  it('leaves the least area unplaced when the stock runs out', () => {
    const job = buildJob([buildJobPart(1, 1300, 1220), buildJobPart(14, 1218, 170)], {
      stock: [buildJobStock(2440, 1220, { count: 1 })],
    });
    expect(solveChecked(job).unplacedParts).toMatchObject([{ partId: 'part-0', quantity: 1 }]);
  });

  it('leaves the least length unplaced when linear stock runs out', () => {
    const exactFills = [
      [424, 457, 2119],
      [939, 1140, 921],
      [1048, 993, 959],
      [451, 895, 1654],
      [797, 563, 1640],
    ];
    const lengthsMm = [...exactFills.flat(), 1382, 475, 1283, 561, 429];
    const job = buildJob(
      lengthsMm.map(lengthMm => buildJobPart(1, lengthMm, null)),
      { kind: 'linear', kerfMm: 0, stock: [buildJobStock(3000, null, { count: 5 })] },
    );
    const placements = solveChecked(job).layouts.flatMap(layout => layout.placements);
    expect(sumBy(placements, placement => placement.width)).toBe(5 * 3000);
  });

  it('keeps limited stock for the parts that fit on nothing else', () => {
    const job = buildJob([buildJobPart(2, 3000, 500), buildJobPart(20, 1000, 600)], {
      stock: [SHEET, buildJobStock(3050, 1220, { count: 1 })],
    });
    expect(solveChecked(job).unplacedParts).toEqual([]);
  });
});

describe('jobs of many rows', () => {
  const parts = Array.from({ length: 300 }, (_, index) =>
    buildJobPart(2, 400 + index, 600 - index),
  );

  it('keep limited stock for the parts that fit on nothing else', () => {
    const job = buildJob([...parts, buildJobPart(24, 3000, 100)], {
      stock: [SHEET, buildJobStock(3050, 1300, { count: 2 })],
    });
    expect(solveChecked(job).unplacedParts).toEqual([]);
  });

  it('break a tie in area by price', () => {
    const stock = [
      { ...SHEET, priceMinor: 9000 },
      { ...SHEET, priceMinor: 5000 },
    ];
    expect(countStock(solveChecked(buildJob(parts, { stock })), 'stock-0')).toBe(0);
  });
});

describe('objective', () => {
  const parts = [buildJobPart(2, 1200, 600)];
  const fullSheet = buildJobStock(2440, 1220, { priceMinor: 5000 });

  it.each([
    ['area', 'stock-1'],
    ['cost', 'stock-0'],
  ])('by %s chooses %s', (objective, stockItemId) => {
    const stock = [fullSheet, buildJobStock(1220, 1220, { priceMinor: 6000 })];
    expect(solveChecked(buildJob(parts, { objective, stock })).layouts).toMatchObject([
      { stockItemId },
    ]);
  });

  it('falls back to area when a price is missing', () => {
    const stock = [fullSheet, buildJobStock(1220, 1220)];
    expect(solveChecked(buildJob(parts, { objective: 'cost', stock })).objective).toBe('area');
  });

  it('breaks a tie in area by price', () => {
    const stock = [buildJobStock(2440, 1220, { priceMinor: 9000 }), fullSheet];
    const plan = solveChecked(buildJob([buildJobPart(16, 1200, 600)], { stock }));
    expect(countStock(plan, 'stock-1')).toBe(4);
  });

  it('finishes on a small sheet when that is cheaper', () => {
    const stock = [fullSheet, buildJobStock(1220, 610, { priceMinor: 2000 })];
    const plan = solveChecked(
      buildJob([buildJobPart(17, 1200, 600)], { objective: 'cost', stock }),
    );
    expect([countStock(plan, 'stock-0'), countStock(plan, 'stock-1')]).toEqual([4, 1]);
  });
});

describe('rack offcuts', () => {
  it('are used although one of them is too small for any part', () => {
    const stock = [SHEET, buildOffcut(600, 400), buildOffcut(200, 200), buildOffcut(600, 400)];
    const { layouts } = solveChecked(buildJob([buildJobPart(2, 580, 380)], { stock }));
    expect(layouts.map(layout => layout.stockItemId).sort()).toEqual(['stock-1', 'stock-3']);
  });

  it('get no layout when nothing fits on them', () => {
    const job = buildJob([buildJobPart(1, 800, 500)], { stock: [SHEET, buildOffcut(200, 200)] });
    expect(solveChecked(job).layouts).toMatchObject([{ stockItemId: 'stock-0' }]);
  });

  it('are chosen over a smaller area of new stock', () => {
    const job = buildJob([buildJobPart(2, 1100, 900)], {
      stock: [SHEET, buildOffcut(1800, 1000, 2)],
    });
    expect(countStock(solveChecked(job), 'stock-0')).toBe(0);
  });

  it('take what they can even when that saves no sheet', () => {
    const job = buildJob([buildJobPart(15, 500, 300)], { stock: [SHEET, buildOffcut(1010, 310)] });
    expect(solveChecked(job).layouts[0]).toMatchObject({
      stockItemId: 'stock-1',
      placements: { length: 2 },
    });
  });
});

describe('comparePlans', () => {
  const parts = [buildJobPart(5, 1200, 600)];
  const job = buildJob(parts);
  const plan = solveChecked(job);

  it('ranks fewer sheets first', () => {
    expect(comparePlans(job, plan, solveChecked(buildJob(parts, { trimMm: 100 })))).toBeLessThan(0);
  });

  it('ranks a plan that places every part above one with fewer sheets', () => {
    const shortPlan = solveChecked(buildJob(parts, { stock: [{ ...SHEET, count: 1 }] }));
    expect(comparePlans(job, shortPlan, plan)).toBeGreaterThan(0);
  });

  it('ranks fewer cuts first at equal material', () => {
    expect(comparePlans(job, plan, solveChecked(buildJob(parts, { trimMm: 1 })))).toBeLessThan(0);
  });
});
