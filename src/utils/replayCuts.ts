import type { Cut, Job, JobStock, Rectangle, SheetEdge } from '../types';
import { toLengthUnits, toMillimetres } from './length';

/** A rectangle in integer length units. See `toLengthUnits`. */
export type UnitRectangle = Rectangle;

/** `removed`, `kerf` and `remaining` tile `source`, in that order from the edge of the cut. */
export interface ReplayedCut {
  cut: Cut;
  source: UnitRectangle;
  /** Has no area when a trim is no thicker than the kerf. */
  removed: UnitRectangle;
  /** Thinner than the job's kerf where the blade overhangs the source. */
  kerf: UnitRectangle;
  /** Has no area when the kerf consumes the rest of the source. */
  remaining: UnitRectangle;
}

export interface CutReplay {
  /** Parallel to the cuts. */
  cuts: ReplayedCut[];
  /** The pieces after the last cut, by piece number. A piece without area is absent. */
  pieces: Map<number, UnitRectangle>;
}

const LINEAR_STOCK_WIDTH_MM = 1;

export function toUnitRectangle(rectangle: Rectangle): UnitRectangle {
  return convertRectangle(rectangle, toLengthUnits);
}

export function toMillimetreRectangle(rectangle: UnitRectangle): Rectangle {
  return convertRectangle(rectangle, toMillimetres);
}

/** The untrimmed stock. */
export function getStockRectangle(stock: JobStock): UnitRectangle {
  const height = stock.widthMm ?? LINEAR_STOCK_WIDTH_MM;
  return toUnitRectangle({ x: 0, y: 0, width: stock.lengthMm, height });
}

/** The size of `rectangle` measured from `edge` to the opposite edge. */
export function measureFromEdge(rectangle: Rectangle, edge: SheetEdge): number {
  return edge === 'left' || edge === 'right' ? rectangle.width : rectangle.height;
}

export function hasArea(rectangle: Rectangle): boolean {
  return rectangle.width > 0 && rectangle.height > 0;
}

export function getSourcePieceNumber(cut: Cut): number {
  return cut.kind === 'trim' ? 0 : cut.sourcePieceNumber;
}

/** Applies `cuts` to `stock` in order. Throws a `RangeError` if a source piece does not exist. */
export function replayCuts(job: Pick<Job, 'kerfMm'>, stock: JobStock, cuts: Cut[]): CutReplay {
  const kerf = toLengthUnits(job.kerfMm);
  const pieces = new Map([[0, getStockRectangle(stock)]]);
  const replayedCuts = cuts.map(cut => {
    const pieceNumber = getSourcePieceNumber(cut);
    const source = pieces.get(pieceNumber);
    if (!source) {
      throw new RangeError(`Step ${cut.stepNumber} cuts piece ${pieceNumber}, which is absent`);
    }
    const replayedCut = applyCut(cut, source, kerf);
    if (cut.kind !== 'trim') pieces.set(cut.stepNumber, replayedCut.removed);
    if (hasArea(replayedCut.remaining)) pieces.set(pieceNumber, replayedCut.remaining);
    else pieces.delete(pieceNumber);
    return replayedCut;
  });
  return { cuts: replayedCuts, pieces };
}

function applyCut(cut: Cut, source: UnitRectangle, kerf: number): ReplayedCut {
  const size = measureFromEdge(source, cut.edge);
  let kerfStart: number;
  let kerfEnd: number;
  if (cut.kind === 'trim') {
    kerfEnd = size - toLengthUnits(cut.remainingMm);
    kerfStart = Math.max(kerfEnd - kerf, 0);
  } else {
    kerfStart = toLengthUnits(cut.pieceMm);
    kerfEnd = Math.min(kerfStart + kerf, size);
  }
  return {
    cut,
    source,
    removed: sliceRectangle(source, cut.edge, 0, kerfStart),
    kerf: sliceRectangle(source, cut.edge, kerfStart, kerfEnd),
    remaining: sliceRectangle(source, cut.edge, kerfEnd, size),
  };
}

/** The band of `source` between the distances `start` and `end` from `edge`. */
function sliceRectangle(
  { x, y, width, height }: UnitRectangle,
  edge: SheetEdge,
  start: number,
  end: number,
): UnitRectangle {
  switch (edge) {
    case 'left':
      return { x: x + start, y, width: end - start, height };
    case 'right':
      return { x: x + width - end, y, width: end - start, height };
    case 'top':
      return { x, y: y + start, width, height: end - start };
    case 'bottom':
      return { x, y: y + height - end, width, height: end - start };
  }
}

function convertRectangle(rectangle: Rectangle, convert: (length: number) => number): Rectangle {
  return {
    x: convert(rectangle.x),
    y: convert(rectangle.y),
    width: convert(rectangle.width),
    height: convert(rectangle.height),
  };
}
