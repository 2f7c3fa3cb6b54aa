import { getStockRectangle, type CutReplay, type UnitRectangle } from '../../utils/replayCuts';
import type { ResolvedLayout, Violation } from './types';

/** The cuts must leave exactly the placements and the remainders. */
export function checkPieces(resolved: ResolvedLayout, replay: CutReplay): Violation | null {
  const unmatchedKeys = new Set(Array.from(replay.pieces.values(), getRectangleKey));
  for (const field of ['placements', 'remainders'] as const) {
    const index = resolved[field].findIndex(piece => !unmatchedKeys.delete(getRectangleKey(piece)));
    if (index >= 0) return { rule: 'replay', message: `The cuts do not yield ${field}[${index}]` };
  }
  if (unmatchedKeys.size === 0) return null;
  return { rule: 'replay', message: `The cuts yield ${unmatchedKeys.size} unlisted piece(s)` };
}

/** Parts, remainders, kerfs and trim must add up to the stock. The areas exceed 2^53. */
export function checkAreaBalance(resolved: ResolvedLayout, replay: CutReplay): Violation | null {
  const trimCuts = replay.cuts.filter(({ cut }) => cut.kind === 'trim');
  const totalArea =
    sumAreas(resolved.placements) +
    sumAreas(resolved.remainders) +
    sumAreas(replay.cuts.map(({ kerf }) => kerf)) +
    sumAreas(trimCuts.map(({ removed }) => removed));
  const stockArea = sumAreas([getStockRectangle(resolved.stock)]);
  if (totalArea === stockArea) return null;
  return {
    rule: 'area-balance',
    message: `Parts, remainders, kerf and trim cover ${totalArea} of ${stockArea} square units`,
  };
}

export function getRectangleKey({ x, y, width, height }: UnitRectangle): string {
  return `${x},${y},${width},${height}`;
}

function sumAreas(rectangles: UnitRectangle[]): bigint {
  return rectangles.reduce((sum, { width, height }) => sum + BigInt(width) * BigInt(height), 0n);
}
