export { computeBounds } from './computeBounds';
export { tightenBounds } from './tightenBounds';
