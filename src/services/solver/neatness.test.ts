import { buildJob, buildJobPart, buildJobStock } from '../../../tests/support/builders/jobs';
import { countStock, solveChecked } from '../../../tests/support/solveChecked';

it.each(['rip', 'best'])(
  'cuts four equal parts from one strip with the first cut %s',
  cutDirection => {
    const [layout] = solveChecked(buildJob([buildJobPart(4, 600, 500)], { cutDirection })).layouts;
    expect(layout.cuts).toHaveLength(5);
    expect(layout.remainders).toContainEqual({ x: 0, y: 503, width: 2440, height: 717 });
  },
);

it('makes all full-length cuts before it cuts strip by strip', () => {
  const job = buildJob([buildJobPart(2, 1100, 500), buildJobPart(3, 800, 300)], {
    cutDirection: 'rip',
  });
  const { cuts } = solveChecked(job).layouts[0];
  expect(cuts.map(cut => `${cut.kind} ${cut.pieceMm}`)).toEqual([
    'rip 300',
    'rip 500',
    'cross 800',
    'cross 800',
    'cross 800',
    'cross 1100',
    'cross 1100',
  ]);
});

it('gathers the remainder on the last sheet', () => {
  const { layouts } = solveChecked(buildJob([buildJobPart(13, 800, 400)]));
  expect(layouts.map(layout => layout.placements.length)).toEqual([9, 4]);
});

it('gathers the remainder on the last length', () => {
  const parts = [buildJobPart(2, 1500), buildJobPart(3, 490), buildJobPart(1, 450)];
  const { layouts } = solveChecked(
    buildJob(parts, { kind: 'linear', stock: [buildJobStock(3000)] }),
  );
  expect(layouts[1].placements.map(placement => placement.width)).toEqual([1500, 450]);
});

it('repeats a few layouts in a batch', () => {
  const parts = [
    buildJobPart(200, 720, 560),
    buildJobPart(300, 564, 520),
    buildJobPart(100, 716, 396),
  ];
  const plan = solveChecked(buildJob(parts));
  expect(countStock(plan)).toBeGreaterThan(60);
  expect(plan.layouts.length).toBeLessThanOrEqual(5);
});

it('keeps parts of one size but different rows on repeated layouts', () => {
  const plan = solveChecked(buildJob([buildJobPart(30, 1200, 600), buildJobPart(10, 1200, 600)]));
  expect(plan.layouts.map(layout => layout.repeatCount)).toEqual([10]);
});
