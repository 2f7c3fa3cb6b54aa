import type { Cut, Rectangle, SheetEdge, TrimCut } from '../../../types';
import { getOtherAxis, getSizeAlong } from '../model/blocks';
import { toMillimetres, toUnits } from '../model/lengthUnits';
import type { Axis, Block, ItemBlock, Pattern, Problem, Stock } from '../model/types';
import { getTrimUnits, getUsableArea } from '../model/usableArea';

/** A numbered piece of stock, in model lengths from the corner of the usable area. */
interface Piece extends Rectangle {
  pieceNumber: number;
}

export interface CutPattern {
  cuts: Cut[];
  remainders: Rectangle[];
  placedLeaves: { leaf: ItemBlock; rectangle: Rectangle }[];
}

const TRIM_ORDER: SheetEdge[] = ['top', 'bottom', 'left', 'right'];

function listTrimCuts({ job }: Problem, { source }: Stock): TrimCut[] {
  const size = { x: toUnits(source.lengthMm), y: toUnits(source.widthMm ?? 1) };
  return TRIM_ORDER.filter(edge => getTrimUnits(job, source, edge) > 0).map((edge, index) => {
    const axis = edge === 'left' || edge === 'right' ? 'x' : 'y';
    size[axis] -= getTrimUnits(job, source, edge);
    return { kind: 'trim', stepNumber: index + 1, edge, remainingMm: toMillimetres(size[axis]) };
  });
}

/** Converts a pattern to millimetres and numbered cuts: all strips first, then strip by strip. */
export function cutPattern(problem: Problem, pattern: Pattern, firstAxis: Axis): CutPattern {
  const { job, lengthScale } = problem;
  const { stock, root } = pattern;
  const usableArea = getUsableArea(job, stock.source);
  const kerf = toUnits(job.kerfMm);
  const result: CutPattern = {
    cuts: listTrimCuts(problem, stock),
    remainders: [],
    placedLeaves: [],
  };

  function toSizeMm(size: number): number {
    return toMillimetres(size * lengthScale - kerf);
  }

  function toRectangle({ x, y, width, height }: Piece): Rectangle {
    const { isTransposed } = stock;
    return {
      x: toMillimetres(usableArea.x + (isTransposed ? y : x) * lengthScale),
      y: toMillimetres(usableArea.y + (isTransposed ? x : y) * lengthScale),
      width: toSizeMm(isTransposed ? height : width),
      height: job.kind === 'linear' ? 1 : toSizeMm(isTransposed ? width : height),
    };
  }

  /** Cuts one piece per block off `source`, and records what is left as a remainder. */
  function splitPiece(source: Piece, axis: Axis, blocks: Block[]): Piece[] {
    let offset = 0;
    const sourceSize = getSizeAlong(source, axis);
    function slicePiece(size: number, pieceNumber: number): Piece {
      const { x, y, width, height } = source;
      return axis === 'x'
        ? { x: x + offset, y, width: size, height, pieceNumber }
        : { x, y: y + offset, width, height: size, pieceNumber };
    }
    const pieces = blocks.map(block => {
      const size = getSizeAlong(block, axis);
      const isRest = offset + size === sourceSize;
      const piece = slicePiece(size, isRest ? source.pieceNumber : result.cuts.length + 1);
      offset += size;
      if (isRest) return piece;
      result.cuts.push({
        kind: axis === 'y' ? 'rip' : 'cross',
        stepNumber: piece.pieceNumber,
        sourcePieceNumber: source.pieceNumber,
        edge: (axis === 'y') === stock.isTransposed ? 'left' : 'top',
        pieceMm: toSizeMm(size),
      });
      return piece;
    });
    if (toSizeMm(sourceSize - offset) > 0) {
      result.remainders.push(toRectangle(slicePiece(sourceSize - offset, source.pieceNumber)));
    }
    return pieces;
  }

  function cutBlock(source: Piece, block: Block, axis: Axis): void {
    if (block.axis === null) {
      const [strip] = splitPiece(source, axis, [block]);
      const [piece] = splitPiece(strip, getOtherAxis(axis), [block]);
      result.placedLeaves.push({ leaf: block, rectangle: toRectangle(piece) });
      return;
    }
    const children = block.axis === axis ? block.children : [block];
    splitPiece(source, axis, children).forEach((piece, index) =>
      cutBlock(piece, children[index], getOtherAxis(axis)),
    );
  }

  const usablePiece = { x: 0, y: 0, width: stock.width, height: stock.height, pieceNumber: 0 };
  cutBlock(usablePiece, root, firstAxis);
  return result;
}
