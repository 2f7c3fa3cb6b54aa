import type { Rectangle } from '../../types';
import type { LayoutSource } from '../cutSteps';
import { measureDistance } from './geometry';
import { projectRectangle, type Projection } from './projection';
import type { Point } from './types';

/** How far a tap may miss, in points, so that a sliver can be hit. */
const TAP_TOLERANCE = 16;

/** `index` refers to the layout's placements for a part, and to its remainders for an offcut. */
export interface PieceReference {
  kind: 'part' | 'offcut';
  index: number;
}

export function getPieceRectangle({ layout }: LayoutSource, piece: PieceReference): Rectangle {
  return piece.kind === 'part' ? layout.placements[piece.index] : layout.remainders[piece.index];
}

/** The part or offcut nearest to `point`, if one lies within the tolerance. */
export function findPieceAt(
  source: LayoutSource,
  projection: Projection,
  point: Point,
): PieceReference | null {
  const pieces: PieceReference[] = [
    ...source.layout.placements.map((_, index) => ({ kind: 'part' as const, index })),
    ...source.layout.remainders
      .map((_, index) => ({ kind: 'offcut' as const, index }))
      .filter(({ index }) => source.isOffcutByRemainder[index]),
  ];
  let nearestPiece: PieceReference | null = null;
  let nearestDistance = TAP_TOLERANCE;
  for (const piece of pieces) {
    const rectangle = projectRectangle(projection, getPieceRectangle(source, piece));
    const distance = measureDistance(point, rectangle);
    if (distance < nearestDistance) {
      nearestPiece = piece;
      nearestDistance = distance;
    }
  }
  return nearestPiece;
}
