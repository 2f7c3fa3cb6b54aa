import type { BandEdge, SheetEdge } from '../types';

/** In the order in which edges are listed everywhere. */
export const BAND_EDGES: BandEdge[] = ['L1', 'L2', 'W1', 'W2'];

export const SHEET_EDGES: SheetEdge[] = ['top', 'bottom', 'left', 'right'];

/** Returns a copy of `bands` in the order of `BAND_EDGES`. */
export function sortBands<Band extends { edge: BandEdge }>(bands: Band[]): Band[] {
  return BAND_EDGES.flatMap(edge => bands.filter(band => band.edge === edge));
}
