import {
  buildCrosscut,
  buildGridLayoutSource,
  buildLayoutSource,
  buildRip,
} from '../../../tests/support/builders/layouts';
import { INCH_FORMAT, MILLIMETRE_FORMAT } from '../../../tests/support/builders/records';
import { buildSolvedReport } from '../../../tests/support/builders/solved';
import { buildCutSteps, describeCutStep, listPartsInCuttingOrder } from '.';

type BuiltLayout = ReturnType<typeof buildLayoutSource>;

function describeSteps({ source, partsById }: BuiltLayout, format = MILLIMETRE_FORMAT) {
  return buildCutSteps(source).map(step => describeCutStep(step, partsById, format));
}

function listLines(built: BuiltLayout, format = MILLIMETRE_FORMAT) {
  return describeSteps(built, format).map(text => `${text.instruction}: ${text.summary}`);
}

function solveFirstLayout(overrides: Parameters<typeof buildSolvedReport>[0]) {
  const { layouts, partsById } = buildSolvedReport(overrides);
  return { source: layouts[0], partsById };
}

describe('wording', () => {
  it('names the piece to pick up and what comes off it', () => {
    const built = buildLayoutSource({
      cuts: [buildRip(500), buildCrosscut(876, 1), buildCrosscut(876, 1)],
      parts: [{ lengthMm: 876, widthMm: 500 }],
    });
    expect(listLines(built)).toEqual([
      'Rip 500 mm off the sheet: Strip A · leaves offcut 2440 × 717',
      'Crosscut 876 mm off strip A: #1 Shelf',
      'Crosscut 876 mm off strip A: #1 Shelf · leaves offcut 682 × 500 · same setting',
    ]);
  });

  it('names the rest of the sheet as the last strip before a step cuts it', () => {
    const built = buildLayoutSource({
      cuts: [buildRip(600), buildCrosscut(2400, 1), buildCrosscut(2400)],
      parts: [
        { lengthMm: 2400, widthMm: 600 },
        { lengthMm: 2400, widthMm: 617 },
      ],
    });
    const [rip, , lastCut] = describeSteps(built);
    expect([rip.leaves, lastCut.object]).toEqual(['strip B', 'off strip B']);
  });

  it('numbers the pieces of a strip that are cut again', () => {
    const built = buildLayoutSource({
      cuts: [buildRip(500), buildCrosscut(600, 1), buildRip(450, 2)],
      parts: [{ lengthMm: 600, widthMm: 450 }],
    });
    expect(listLines(built).slice(1)).toEqual([
      'Crosscut 600 mm off strip A: Piece A1 · leaves offcut 1837 × 500',
      'Rip 450 mm off piece A1: #1 Shelf · leaves waste',
    ]);
  });

  it('names a remainder that is a part without a cut of its own', () => {
    const built = buildLayoutSource({
      stock: { lengthMm: 2400, widthMm: null },
      cuts: [buildCrosscut(1200)],
      parts: [
        { name: 'Leg', lengthMm: 1200, widthMm: null },
        { name: 'Rail', lengthMm: 1197, widthMm: null },
      ],
    });
    expect(listLines(built)).toEqual(['Cut 1200 mm off the length: #1 Leg · leaves #2 Rail']);
  });

  it('leaves nothing when the kerf consumes the rest', () => {
    const built = buildLayoutSource({
      cuts: [buildRip(1218)],
      parts: [{ lengthMm: 2440, widthMm: 1218 }],
    });
    expect(describeSteps(built)[0].leaves).toBeNull();
  });

  it.each([
    { widthMm: 1220, expected: 'Trim the left edge, leaving 2438 mm: Waste · leaves #1 Shelf' },
    { widthMm: null, expected: 'Trim the left end, leaving 2438 mm: Waste · leaves #1 Shelf' },
  ])('words a trim thinner than the kerf on stock of width $widthMm', ({ widthMm, expected }) => {
    const built = buildLayoutSource({
      stock: { widthMm },
      cuts: [{ kind: 'trim', edge: 'left', remainingMm: 2438 }],
      parts: [{ lengthMm: 2438, widthMm }],
    });
    expect(listLines(built)).toEqual([expected]);
  });

  it('calls stock from the rack an offcut', () => {
    const built = buildLayoutSource({
      stock: { isOffcut: true },
      cuts: [buildRip(500)],
      parts: [{ lengthMm: 2440, widthMm: 500 }],
    });
    expect(describeSteps(built)[0].object).toBe('off the offcut');
  });

  it('continues the strip letters past Z', () => {
    const texts = describeSteps(buildGridLayoutSource({ lengthMm: 100, widthMm: 15 }, 53, 1));
    expect([25, 26, 27, 52].map(index => texts[index].gives)).toEqual([
      'strip Z',
      'strip AA',
      'strip AB',
      'strip BA',
    ]);
  });

  it('gives sizes in the units of the project', () => {
    const built = buildLayoutSource({
      cuts: [buildRip(590.55)],
      parts: [{ lengthMm: 2440, widthMm: 590.55 }],
    });
    expect(describeSteps(built, INCH_FORMAT)[0].size).toBe('23-1/4"');
  });
});

describe('equal settings', () => {
  it('counts the cuts ahead that keep the setting, across strips', () => {
    const { source } = buildGridLayoutSource({ lengthMm: 600, widthMm: 300 }, 2, 2);
    expect(buildCutSteps(source).map(step => step.sameSettingCountAhead)).toEqual([
      1, 0, 3, 2, 1, 0,
    ]);
  });

  it('does not treat a rip and a crosscut of one size as the same setting', () => {
    const { source } = buildGridLayoutSource({ lengthMm: 300, widthMm: 300 }, 1, 1);
    expect(buildCutSteps(source)[1].isSameSetting).toBe(false);
  });
});

describe('listPartsInCuttingOrder', () => {
  it('lists a part when the cut that frees it is made', () => {
    const { source } = buildLayoutSource({
      cuts: [buildRip(500), buildRip(400), buildCrosscut(1200, 1)],
      parts: [
        { lengthMm: 1200, widthMm: 500 },
        { lengthMm: 1237, widthMm: 500 },
        { lengthMm: 2440, widthMm: 400 },
      ],
    });
    const partIds = listPartsInCuttingOrder(source).map(part => part.partId);
    expect(partIds).toEqual(['part-3', 'part-1', 'part-2']);
  });

  it('lists a part that is the whole sheet', () => {
    const { source } = buildLayoutSource({ cuts: [], parts: [{ lengthMm: 2440, widthMm: 1220 }] });
    expect(listPartsInCuttingOrder(source)).toHaveLength(1);
  });
});

describe('steps of solved plans', () => {
  it('reads 99 in every step for 99 mm strips at kerf 3.2', () => {
    const solved = solveFirstLayout({
      project: { kerfMm: 3.2 },
      parts: [{ lengthMm: 2440, widthMm: 99, quantity: 5 }],
    });
    expect(describeSteps(solved).map(text => text.size)).toEqual(Array(5).fill('99 mm'));
  });

  it('keeps half millimetres', () => {
    const solved = solveFirstLayout({ parts: [{ lengthMm: 562.5, widthMm: 300 }] });
    expect(describeSteps(solved).map(text => text.size)).toContain('562.5 mm');
  });

  it('lists the four trim cuts of a part that fills the trimmed sheet', () => {
    const solved = solveFirstLayout({
      project: { edgeTrimMm: 10 },
      parts: [{ lengthMm: 2420, widthMm: 1200 }],
    });
    expect(buildCutSteps(solved.source).map(step => step.kind)).toEqual(Array(4).fill('trim'));
  });

  it('rips full-length parts in two steps although crosscuts are to come first', () => {
    const solved = solveFirstLayout({
      project: { cutDirection: 'cross' },
      parts: [{ lengthMm: 2440, widthMm: 400, quantity: 2 }],
    });
    expect(describeSteps(solved).map(text => text.action)).toEqual(['Rip', 'Rip']);
  });

  it('frees four parts from one strip in five steps', () => {
    const solved = solveFirstLayout({
      project: { cutDirection: 'rip' },
      parts: [{ lengthMm: 600, widthMm: 500, quantity: 4 }],
    });
    expect(describeSteps(solved).map(text => text.instruction)).toEqual([
      'Rip 500 mm off the sheet',
      ...Array(4).fill('Crosscut 600 mm off strip A'),
    ]);
  });
});
