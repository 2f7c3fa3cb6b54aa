export { buildDiagram } from './buildDiagram';
export { buildThumbnail } from './buildThumbnail';
export { describeLayout, groupPlacementIndexes } from './describeLayout';
export { toLinesPath, toPartPaths, toRectanglesPath } from './paths';
export {
  CAPTION_MARGIN,
  createProjection,
  FITTED_CAMERA,
  getFrameHeight,
  projectRectangle,
  type Projection,
} from './projection';
export type {
  Camera,
  Diagram,
  DiagramPartsById,
  DiagramText,
  Point,
  Size,
  Thumbnail,
} from './types';
export { findPieceAt, getPieceRectangle, type PieceReference } from './findPieceAt';
export {
  ensureMinimumSize,
  insetRectangle,
  intersectRectangles,
  measureDistance,
} from './geometry';
export { mergeNumberTexts } from './mergeNumberTexts';
export { estimateTextWidth } from './textMetrics';
export { getFocusCamera } from './focusCamera';
