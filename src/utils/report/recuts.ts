import type { LayoutCopy, Recut, SpoiledPiece } from '../../types';
import { STOCK_NOUNS } from '../jobs';
import { getCopyKey } from './layouts';
import type { Report, ReportLayout } from './types';
import { RACK_SOURCE_TEXT } from './wording';

export function listRecutsOfCopy(recuts: Recut[], copy: LayoutCopy): Recut[] {
  return recuts.filter(({ spoiledPiece }) => getCopyKey(spoiledPiece) === getCopyKey(copy));
}

export function findRecutOfPiece(recuts: Recut[], piece: SpoiledPiece): Recut | undefined {
  return listRecutsOfCopy(recuts, piece).find(
    ({ spoiledPiece }) => spoiledPiece.placementIndex === piece.placementIndex,
  );
}

/** Whether another recut takes an offcut of recut `recutId`, or replaces its piece in turn. */
export function hasDependentRecut(recuts: Recut[], recutId: string): boolean {
  return recuts.some(
    ({ spoiledPiece, source }) =>
      spoiledPiece.layoutId === recutId ||
      (source.kind === 'plan-offcut' && source.layoutId === recutId),
  );
}

/** Says where the replacement in a recut layout is cut from. Returns null for any other layout. */
export function describeRecutSource({ recut, job }: ReportLayout, report: Report): string | null {
  if (recut === null) {
    return null;
  }
  const { source } = recut;
  const noun = STOCK_NOUNS[job.kind];
  if (source.kind === 'new-stock') {
    return `From a new ${noun}`;
  }
  if (source.kind === 'rack-offcut') {
    return RACK_SOURCE_TEXT;
  }
  const parent = report.layouts.find(layout => layout.id === source.layoutId)!;
  const copy = parent.layout.repeatCount > 1 ? `, ${noun} ${source.copyIndex + 1}` : '';
  return `From an offcut of Layout ${parent.layoutNumber}${copy}`;
}
