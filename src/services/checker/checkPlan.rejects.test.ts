import fc from 'fast-check';
import {
  createCase,
  createLinearCase,
  createPlacement,
  createRip,
  createStripCase,
  createThreeStageCase,
  createTrim,
  listBrokenRules,
} from '../../../tests/support/builders/checkerCases';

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
