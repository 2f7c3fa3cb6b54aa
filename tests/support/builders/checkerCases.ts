import { checkPlan } from '../../../src/services/checker';
import { buildJobStock } from './jobs';

export function createTrim(stepNumber, edge, remainingMm) {
  return { kind: 'trim', stepNumber, edge, remainingMm };
}

export function createRip(stepNumber, sourcePieceNumber, pieceMm) {
  return { kind: 'rip', stepNumber, sourcePieceNumber, edge: 'top', pieceMm };
}

export function createCrosscut(stepNumber, sourcePieceNumber, pieceMm) {
  return { kind: 'cross', stepNumber, sourcePieceNumber, edge: 'left', pieceMm };
}

export function createPlacement(partId, x, y, width, height) {
  return { partId, x, y, width, height, isRotated: false };
}

/** A valid plan on a 1000 × 500 sheet with kerf 3. Each part is ordered as it is placed. */
export function createCase({ placements, remainders, cuts }, jobFields = {}, stockFields = {}) {
  const stock = { id: 'sheet', ...buildJobStock(1000, 500, stockFields) };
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
export function createStripCase() {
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
export function createThreeStageCase() {
  return createCase({
    placements: [createPlacement('a', 0, 0, 400, 100), createPlacement('b', 0, 103, 400, 97)],
    remainders: [
      { x: 403, y: 0, width: 597, height: 200 },
      { x: 0, y: 203, width: 1000, height: 297 },
    ],
    cuts: [createRip(1, 0, 200), createCrosscut(2, 1, 400), createRip(3, 2, 100)],
  });
}

export function createLinearCase() {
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

export function listBrokenRules({ job, plan }) {
  return checkPlan(job, plan).map(violation => violation.rule);
}
