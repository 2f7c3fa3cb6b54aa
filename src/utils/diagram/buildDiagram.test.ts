import {
  buildCrosscut,
  buildGridLayoutSource,
  buildLayoutSource,
  buildRip,
} from '../../../tests/support/builders/layouts';
import {
  buildBands,
  buildBandType,
  MILLIMETRE_FORMAT,
} from '../../../tests/support/builders/records';
import { buildSolvedReport } from '../../../tests/support/builders/solved';
import type { BandEdge, Part } from '../../types';
import { buildDiagram } from './buildDiagram';
import { getCentre, measureDistance } from './geometry';
import type { Diagram, DiagramOptions } from './types';

const LANDSCAPE = { width: 612, height: 400 };
const PORTRAIT = { width: 400, height: 612 };

function drawLayout(
  { source, partsById }: ReturnType<typeof buildLayoutSource>,
  options: Partial<DiagramOptions> = {},
) {
  const defaults = {
    frame: LANDSCAPE,
    canTurn: true,
    format: MILLIMETRE_FORMAT,
    fontSizes: [12, 8],
  };
  return buildDiagram(source, { ...defaults, partsById, ...options });
}

/** One part in the top left corner, `alongMm` long along the sheet's length. */
function buildCornerPart(alongMm: number, acrossMm: number, part: Partial<Part> = {}) {
  return buildLayoutSource({
    cuts: [buildRip(acrossMm), buildCrosscut(alongMm, 1)],
    parts: [{ lengthMm: alongMm, widthMm: acrossMm, ...part }],
  });
}

function listTexts(diagram: Diagram, surface: string) {
  return diagram.texts.filter(text => text.surface === surface).map(text => text.text);
}

function getBandSide({ parts: [part], bands: [band] }: Diagram) {
  if (band.width > band.height) return band.y < getCentre(part).y ? 'top' : 'bottom';
  return band.x < getCentre(part).x ? 'left' : 'right';
}

describe('geometry', () => {
  it('draws the stock and its parts to one scale', () => {
    const { stock, parts } = drawLayout(buildCornerPart(800, 400));
    expect(stock).toMatchObject({ width: 610, height: 305 });
    expect(parts[0]).toMatchObject({ x: stock.x, y: stock.y, width: 200, height: 100 });
  });

  it('turns the sheet anticlockwise in a portrait frame, without mirroring it', () => {
    const { stock, parts } = drawLayout(buildCornerPart(800, 400), { frame: PORTRAIT });
    expect(parts[0]).toMatchObject({ x: stock.x, y: stock.y + 410, width: 100, height: 200 });
  });

  it('keeps a bar horizontal in a portrait frame', () => {
    const bar = buildLayoutSource({
      stock: { widthMm: null },
      cuts: [buildCrosscut(1220)],
      parts: [{ lengthMm: 1220, widthMm: null }],
    });
    const { stock, parts } = drawLayout(bar, { frame: PORTRAIT });
    expect(parts[0]).toMatchObject({ width: 199, height: stock.height });
  });

  it('draws one kerf line per cut', () => {
    expect(drawLayout(buildCornerPart(800, 400)).kerfs).toHaveLength(2);
  });

  it('draws a trim along its edge', () => {
    const { stock, trims } = drawLayout(
      buildLayoutSource({
        cuts: [{ kind: 'trim', edge: 'bottom', remainingMm: 1197 }],
        parts: [{ lengthMm: 2440, widthMm: 1197 }],
      }),
    );
    expect(trims).toEqual([{ x: stock.x, y: stock.y + 300, width: 610, height: 5 }]);
  });

  it('hatches and sizes an offcut, and leaves waste plain', () => {
    const diagram = drawLayout(buildCornerPart(2400, 400));
    const [offcut] = diagram.offcuts;
    const hatchEnds = diagram.hatchLines.flatMap(line => [line.start, line.end]);
    expect(listTexts(diagram, 'offcut')).toEqual(['Offcut', '2440 × 817']);
    expect(hatchEnds.length).toBeGreaterThan(0);
    expect(hatchEnds.filter(point => measureDistance(point, offcut) > 1e-9)).toEqual([]);
  });

  it('omits the parts that the camera moves out of the frame', () => {
    const grid = buildGridLayoutSource({ lengthMm: 20, widthMm: 8 }, 101, 99);
    const { parts } = drawLayout(grid, { camera: { zoom: 20, x: -2000, y: -2000 } });
    expect(parts.length).toBeLessThan(80);
    expect(parts.some(part => part.labelTier === 'size')).toBe(true);
  });
});

describe('banded edges', () => {
  it.each([
    { edge: 'L1', isRotated: false, frame: LANDSCAPE, expected: 'top' },
    { edge: 'L2', isRotated: false, frame: LANDSCAPE, expected: 'bottom' },
    { edge: 'W1', isRotated: false, frame: LANDSCAPE, expected: 'left' },
    { edge: 'W2', isRotated: false, frame: LANDSCAPE, expected: 'right' },
    { edge: 'L1', isRotated: true, frame: LANDSCAPE, expected: 'left' },
    { edge: 'W1', isRotated: true, frame: LANDSCAPE, expected: 'bottom' },
    { edge: 'L1', isRotated: false, frame: PORTRAIT, expected: 'left' },
    { edge: 'W1', isRotated: false, frame: PORTRAIT, expected: 'bottom' },
    { edge: 'L1', isRotated: true, frame: PORTRAIT, expected: 'bottom' },
    { edge: 'W1', isRotated: true, frame: PORTRAIT, expected: 'right' },
  ])(
    'puts $edge on the $expected (rotated: $isRotated, frame width: $frame.width)',
    ({ edge, isRotated, frame, expected }) => {
      const size = isRotated ? { lengthMm: 400, widthMm: 800 } : {};
      const built = buildCornerPart(800, 400, {
        ...size,
        bands: buildBands(null, [edge as BandEdge]),
      });
      expect(getBandSide(drawLayout(built, { frame }))).toBe(expected);
    },
  );
});

describe('labels', () => {
  it.each([
    { alongMm: 800, acrossMm: 400, expected: ['#1 Shelf', '800 × 400'] },
    { alongMm: 200, acrossMm: 60, expected: ['#1 Shelf'] },
    { alongMm: 70, acrossMm: 60, expected: ['#1'] },
    { alongMm: 45, acrossMm: 45, expected: ['1'] },
    { alongMm: 800, acrossMm: 10, expected: [] },
  ])('shows $expected on a $alongMm × $acrossMm part', ({ alongMm, acrossMm, expected }) => {
    expect(listTexts(drawLayout(buildCornerPart(alongMm, acrossMm)), 'part')).toEqual(expected);
  });

  it('shortens a long name to keep the size', () => {
    const built = buildCornerPart(300, 200, { name: 'Left-hand upper cabinet side panel' });
    expect(listTexts(drawLayout(built), 'part')).toEqual(['#1 Left-han…', '300 × 200']);
  });

  it('runs the label along a tall, narrow part', () => {
    const { texts } = drawLayout(buildCornerPart(80, 900));
    const partTexts = texts.filter(text => text.surface === 'part');
    expect(partTexts.map(text => text.isVertical)).toEqual([true, true]);
  });

  it('labels the visible area of a part that overflows the frame', () => {
    const diagram = drawLayout(buildCornerPart(2000, 1000), { camera: { zoom: 8, x: 0, y: -600 } });
    expect(diagram.texts[0]).toMatchObject({ text: '#1 Shelf', x: expect.closeTo(310, -1) });
  });
});

describe('captions', () => {
  const strips = buildGridLayoutSource({ lengthMm: 700, widthMm: 400 }, 2, 1);

  it('gives the sizes, the strip letters and the grain', () => {
    const captions = listTexts(drawLayout(strips, { hasCaptions: true }), 'page');
    expect(captions).toEqual(['2440 mm', '1220 mm', 'A', 'B', 'Grain']);
  });

  it('marks the top edge of a turned sheet', () => {
    const captions = listTexts(drawLayout(strips, { hasCaptions: true, frame: PORTRAIT }), 'page');
    expect(captions).toContain('2440 mm · top edge');
  });

  it.each([
    { grain: 'length', frame: LANDSCAPE, expected: true },
    { grain: 'length', frame: PORTRAIT, expected: false },
    { grain: 'width', frame: LANDSCAPE, expected: false },
    { grain: 'width', frame: PORTRAIT, expected: true },
  ] as const)(
    'points the arrow along $grain grain at frame width $frame.width',
    ({ grain, frame, expected }) => {
      const built = buildLayoutSource({
        stock: { grain },
        cuts: [],
        parts: [{ lengthMm: 2440, widthMm: 1220 }],
      });
      const [shaft] = drawLayout(built, { hasCaptions: true, frame }).captionLines;
      expect(shaft.start.y === shaft.end.y).toBe(expected);
    },
  );
});

describe('drawings of solved plans', () => {
  function drawSolvedLayout(overrides: Parameters<typeof buildSolvedReport>[0]) {
    const { layouts, partsById } = buildSolvedReport(overrides);
    return drawLayout({ source: layouts[0], partsById });
  }

  it('leads with the side along the sheet, and bands the short side, of a rotated part', () => {
    const diagram = drawSolvedLayout({
      parts: [{ lengthMm: 600, widthMm: 2000, grain: 'free', bands: buildBands(null, ['L1']) }],
    });
    expect(listTexts(diagram, 'part')).toContain('2000 × 600');
    expect(diagram.bands[0].height).toBeCloseTo(diagram.parts[0].height, -1);
  });

  it('keeps half millimetres', () => {
    const diagram = drawSolvedLayout({ parts: [{ lengthMm: 562.5, widthMm: 300 }] });
    expect(listTexts(diagram, 'part')).toContain('562.5 × 300');
  });

  it('shows the saw size of a banded part', () => {
    const diagram = drawSolvedLayout({
      bandTypes: [buildBandType({ thicknessMm: 2 })],
      parts: [{ lengthMm: 716, widthMm: 396, bands: buildBands('band') }],
    });
    expect(listTexts(diagram, 'part')).toContain('712 × 392');
  });
});
