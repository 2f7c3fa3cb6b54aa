export { buildDiagram } from './buildDiagram';
export { buildThumbnail } from './buildThumbnail';
export { describeLayout, groupPlacementIndexes } from './describeLayout';
export { toLinesPath, toPartPaths, toRectanglesPath } from './paths';
export {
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
