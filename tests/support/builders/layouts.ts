import type { Cut, Job, JobStock, Part, Placement, Rectangle } from '../../../src/types';
import { indexById } from '../../../src/utils/collections';
import type { LayoutSource } from '../../../src/utils/cutSteps';
import { replayCuts, toMillimetreRectangle } from '../../../src/utils/replayCuts';
import { buildJob, buildJobStock } from './jobs';
import { buildPart } from './records';

type WithoutStepNumber<Step> = Step extends Cut ? Omit<Step, 'stepNumber'> : never;
type UnnumberedCut = WithoutStepNumber<Cut>;

const MIN_OFFCUT_SIZE_MM = 150;

/** On stock with its grain along its length. */
export function buildRip(pieceMm: number, sourcePieceNumber = 0): UnnumberedCut {
  return { kind: 'rip', edge: 'top', pieceMm, sourcePieceNumber };
}

export function buildCrosscut(pieceMm: number, sourcePieceNumber = 0): UnnumberedCut {
  return { kind: 'cross', edge: 'left', pieceMm, sourcePieceNumber };
}

interface LayoutOverrides {
  cuts: UnnumberedCut[];
  parts: Partial<Part>[];
  stock?: Partial<JobStock>;
}

/**
 * Applies `cuts` to a 2440 × 1220 sheet with kerf 3. Each final piece of a part's size becomes a
 * placement of that part, and every other piece a remainder.
 */
export function buildLayoutSource(overrides: LayoutOverrides) {
  const parts = overrides.parts.map((part, index) => buildPart({ partNumber: index + 1, ...part }));
  const stock: JobStock = { id: 'stock', ...buildJobStock(2440, 1220, overrides.stock) };
  const isLinear = stock.widthMm === null;
  const job: Job = {
    ...buildJob([], { kind: isLinear ? 'linear' : 'sheet', trimmedEdges: [] }),
    stock: [stock],
    parts,
  };
  const cuts = overrides.cuts.map((cut, index) => ({ ...cut, stepNumber: index + 1 }));
  const placements: Placement[] = [];
  const remainders: Rectangle[] = [];
  for (const unitPiece of replayCuts(job, stock, cuts).pieces.values()) {
    const piece = toMillimetreRectangle(unitPiece);
    const part = parts.find(
      candidate =>
        hasSize(candidate, piece.width, piece.height) ||
        hasSize(candidate, piece.height, piece.width),
    );
    if (part) {
      placements.push({ ...piece, partId: part.id, isRotated: part.lengthMm !== piece.width });
    } else {
      remainders.push(piece);
    }
  }
  const source: LayoutSource = {
    job,
    stock,
    layout: { stockItemId: stock.id, repeatCount: 1, placements, remainders, cuts },
    isOffcutByRemainder: remainders.map(
      ({ width, height }) => (isLinear ? width : Math.min(width, height)) >= MIN_OFFCUT_SIZE_MM,
    ),
  };
  return { source, partsById: indexById(parts) };
}

/** `rowCount` strips of `columnCount` parts each. */
export function buildGridLayoutSource(
  part: Pick<Part, 'lengthMm'> & { widthMm: number },
  rowCount: number,
  columnCount: number,
) {
  const rips = Array.from({ length: rowCount }, () => buildRip(part.widthMm));
  const crosscuts = rips.flatMap((_, rowIndex) =>
    Array.from({ length: columnCount }, () => buildCrosscut(part.lengthMm, rowIndex + 1)),
  );
  return buildLayoutSource({ cuts: [...rips, ...crosscuts], parts: [part] });
}

function hasSize(part: Part, lengthMm: number, widthMm: number): boolean {
  return part.lengthMm === lengthMm && (part.widthMm ?? 1) === widthMm;
}
