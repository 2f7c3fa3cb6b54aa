import {
  buildBands,
  buildBandType,
  buildProjectInput,
  INCH_FORMAT,
  MILLIMETRE_FORMAT,
  type InputOverrides,
} from '../../../tests/support/builders/records';
import { indexById } from '../collections';
import { buildJobs, describeUnplacedPart, findPartProblems, getSawSize } from '.';

const WIDE_PART = { lengthMm: 600, widthMm: 2000 };
const FULL_LENGTH_PART = { lengthMm: 2440, widthMm: 100 };

function findProblem(overrides: InputOverrides) {
  return findPartProblems(buildProjectInput(overrides)).get('part-1');
}

function describeProblem(overrides: InputOverrides, format = MILLIMETRE_FORMAT): string {
  const input = buildProjectInput(overrides);
  const [part] = input.parts;
  const sawSize = getSawSize(part, input.project, indexById(input.bandTypes));
  const reason = findProblem(overrides) ?? 'stock-ran-out';
  return describeUnplacedPart(reason, { ...part, ...sawSize }, buildJobs(input)[0].job, format);
}

describe('findPartProblems', () => {
  it.each<[string, InputOverrides]>([
    ['a full-length part without trim', { parts: [FULL_LENGTH_PART] }],
    ['a wide part on a sheet without grain', { parts: [WIDE_PART], stock: [{ grain: 'none' }] }],
    [
      'a wide part on a sheet with grain along its width',
      { parts: [WIDE_PART], stock: [{ grain: 'width' }] },
    ],
    ['a wide part that may rotate', { parts: [{ ...WIDE_PART, grain: 'free' }] }],
    [
      'a full-length part on an offcut, which is not trimmed',
      { project: { edgeTrimMm: 10 }, parts: [FULL_LENGTH_PART], stock: [{ offcutId: 'offcut' }] },
    ],
    [
      'a full-length part when only the top edge is trimmed',
      { project: { edgeTrimMm: 10, trimmedEdges: ['top'] }, parts: [FULL_LENGTH_PART] },
    ],
  ])('accepts %s', (_name, overrides) => {
    expect(findProblem(overrides)).toBeUndefined();
  });

  it.each<[string, InputOverrides]>([
    ['too-large', { parts: [{ lengthMm: 2500, widthMm: 100 }] }],
    ['grain', { parts: [WIDE_PART] }],
    ['no-stock', { stock: [] }],
  ])('reports %s', (problem, overrides) => {
    expect(findProblem(overrides)).toBe(problem);
  });
});

describe('describeUnplacedPart', () => {
  it.each<[string, InputOverrides, string]>([
    [
      'the trim and the usable size',
      { project: { edgeTrimMm: 10 }, parts: [FULL_LENGTH_PART] },
      'It is 2440 × 100 mm, and the 2440 × 1220 mm sheet leaves 2420 × 1200 mm after 10 mm of trim.',
    ],
    [
      'a trim that consumes the sheet',
      {
        project: { edgeTrimMm: 15 },
        parts: [{ lengthMm: 100, widthMm: 10 }],
        stock: [{ lengthMm: 2000, widthMm: 30 }],
      },
      'It is 100 × 10 mm, and the 2000 × 30 mm sheet leaves nothing after 15 mm of trim.',
    ],
    [
      'the length that comes closest',
      {
        parts: [{ lengthMm: 3100, widthMm: null }],
        stock: [{ widthMm: null }, { lengthMm: 3000, widthMm: null }],
      },
      'It is 3100 mm, and the 3000 mm length is too short.',
    ],
    [
      'the room along the grain',
      { parts: [WIDE_PART] },
      'It is 600 × 2000 mm, and with the grain there is room for 2440 × 1220 mm. It fits if it may rotate.',
    ],
    [
      'the count of the stock that ran out',
      { parts: [{ quantity: 99 }], stock: [{ count: 2 }] },
      'Stock ran out. The 2 sheets that could hold it are full.',
    ],
    [
      'banding that leaves nothing',
      {
        bandTypes: [buildBandType({ thicknessMm: 2 })],
        parts: [{ widthMm: 4, bands: buildBands('band') }],
      },
      'Its edge banding takes up all of 560 × 4 mm, which leaves nothing to saw.',
    ],
  ])('names %s', (_name, overrides, expected) => {
    expect(describeProblem(overrides)).toBe(expected);
  });

  it("uses the project's units", () => {
    const overrides = { parts: [{ lengthMm: 2540, widthMm: 101.6 }] };
    expect(describeProblem(overrides, INCH_FORMAT)).toContain('100" × 4"');
  });
});
