import fc from 'fast-check';
import { MILLIMETRE_FORMAT, type InputOverrides } from '../../../tests/support/builders/records';
import { buildSolvedReport } from '../../../tests/support/builders/solved';
import { getStockNoun } from '../jobs';
import type { Report, ReportLayout } from '../report';
import { buildCutSteps, describeCutStep, listOffcuts } from '.';

const SOLVER_TIME_LIMIT_MS = 30;
const PROPERTY_OPTIONS = { seed: 4, numRuns: 120 };

/** Every generated size is a multiple of 0.5 mm, so floating-point sums are exact. */
type PieceSize = { length: number; width: number };

const generateSize = (min: number, max: number) =>
  fc.integer({ min: 2 * min, max: 2 * max }).map(halves => halves / 2);

function generateInput(isLinear: boolean): fc.Arbitrary<InputOverrides> {
  return fc.record({
    project: fc.record({
      kerfMm: fc.constantFrom(0, 2.5, 3),
      edgeTrimMm: fc.constantFrom(0, 2, 10),
      endTrimMm: fc.constantFrom(0, 2, 10),
      trimmedEdges: fc.subarray(['top', 'bottom', 'left', 'right'] as const),
      cutDirection: fc.constantFrom('rip', 'cross', 'best'),
      maxStageCount: fc.constantFrom(null, 2, 3),
    }),
    stock: fc.tuple(
      fc.record({
        widthMm: fc.constant(isLinear ? null : 1220),
        grain: isLinear ? fc.constant('none') : fc.constantFrom('length', 'width', 'none'),
      }),
    ),
    parts: fc.array(
      fc.record({
        // 607 and 608.5 tile the sheet at kerf 3, so some remainders are strips or parts.
        lengthMm: fc.oneof(generateSize(40, 1190), fc.constant(607)),
        widthMm: isLinear ? fc.constant(null) : fc.oneof(generateSize(20, 900), fc.constant(608.5)),
        quantity: fc.integer({ min: 1, max: 6 }),
        grain: fc.constantFrom('fixed', 'free'),
      }),
      { minLength: 1, maxLength: 8 },
    ),
  });
}

const inputArbitrary = fc.oneof(
  { arbitrary: generateInput(false), weight: 4 },
  { arbitrary: generateInput(true), weight: 1 },
);

/**
 * Simulates the steps from their text alone: parses each instruction, and applies it to the named
 * workpiece. Returns the finished pieces as "label: length × width".
 */
function followSteps(report: Report, reportLayout: ReportLayout): string[] {
  const { stock, job } = reportLayout;
  const stockName = `the ${getStockNoun(stock)}`;
  const workpieces = new Map([[stockName, { length: stock.lengthMm, width: stock.widthMm ?? 1 }]]);
  const finishedPieces: string[] = [];

  function labelPiece(label: string, size: PieceSize) {
    expect(workpieces.has(label)).toBe(false);
    if (/^(strip|piece) /.test(label)) workpieces.set(label, size);
    else if (label !== 'waste') finishedPieces.push(`${label}: ${size.length} × ${size.width}`);
  }

  for (const step of buildCutSteps(reportLayout)) {
    const { instruction, gives, leaves } = describeCutStep(
      step,
      report.partsById,
      MILLIMETRE_FORMAT,
    );
    const [, action, sizeText, sourceName = stockName] = /^(.+) ([\d.]+) mm(?: off (.+))?$/.exec(
      instruction,
    )!;
    const size = Number(sizeText);
    const piece = workpieces.get(sourceName);
    if (!piece) throw new Error(`No earlier step made the source of "${instruction}"`);
    const side = getMeasuredSide(action, stock.grain);
    expect(size).toBeLessThan(piece[side]);
    const restSize = action.startsWith('Trim') ? size : piece[side] - size - job.kerfMm;
    labelPiece(gives, { ...piece, [side]: size });
    workpieces.delete(sourceName);
    if (leaves) labelPiece(leaves, { ...piece, [side]: restSize });
    else if (restSize > 0) workpieces.set(sourceName, { ...piece, [side]: restSize });
  }
  expect([...workpieces.keys()]).toEqual([]);
  return finishedPieces;
}

function getMeasuredSide(action: string, grain: string): keyof PieceSize {
  if (action.startsWith('Trim')) return /top|bottom/.test(action) ? 'width' : 'length';
  if (action === 'Cut') return 'length';
  return (action === 'Rip') === (grain === 'width') ? 'length' : 'width';
}

function listExpectedPieces(report: Report, reportLayout: ReportLayout): string[] {
  const parts = reportLayout.layout.placements.map(({ partId, isRotated }) => {
    const { partNumber, name, sawLengthMm, sawWidthMm } = report.partsById[partId];
    const sides = [sawLengthMm, sawWidthMm ?? 1];
    return `#${partNumber} ${name}: ${(isRotated ? sides.reverse() : sides).join(' × ')}`;
  });
  const offcuts = listOffcuts(reportLayout).map(({ width, height }) => {
    const size = `${width} × ${height}`;
    return `offcut ${reportLayout.job.kind === 'linear' ? width : size}: ${size}`;
  });
  return [...parts, ...offcuts];
}

function assertForEveryLayout(assertLayout: (report: Report, layout: ReportLayout) => void) {
  fc.assert(
    fc.property(inputArbitrary, input => {
      const report = buildSolvedReport(input, SOLVER_TIME_LIMIT_MS);
      expect(report.layouts.length).toBeGreaterThan(0);
      report.layouts.forEach(layout => assertLayout(report, layout));
    }),
    PROPERTY_OPTIONS,
  );
}

it('ends with exactly the parts and offcuts when the wording of each step is followed', () => {
  assertForEveryLayout((report, layout) => {
    expect(followSteps(report, layout).sort()).toEqual(listExpectedPieces(report, layout).sort());
  });
});

it('trims first, then makes the full-length cuts, then finishes one strip after another', () => {
  assertForEveryLayout((_, layout) => {
    const phases = buildCutSteps(layout).map(({ kind, source: { stripLetter } }) => {
      if (kind === 'trim') return '0';
      return stripLetter === null ? '1' : `2 ${stripLetter.padStart(3)}`;
    });
    expect(phases).toEqual([...phases].sort());
  });
});

it('keeps the full-length cuts of one size next to each other', () => {
  assertForEveryLayout((_, layout) => {
    const newSettings = buildCutSteps(layout)
      .filter(step => step.kind !== 'trim' && step.source.stripLetter === null)
      .filter(step => !step.isSameSetting)
      .map(step => step.sizeMm);
    expect(newSettings).toEqual([...new Set(newSettings)]);
  });
});
