import type { BandEdge } from '../types';

/** In the order in which edges are listed everywhere. */
export const BAND_EDGES: BandEdge[] = ['L1', 'L2', 'W1', 'W2'];
