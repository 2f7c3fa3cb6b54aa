import type { LayoutSource } from '../../utils/cutSteps';
import {
  CAPTION_MARGIN,
  insetRectangle,
  projectRectangle,
  type Projection,
  type Size,
} from '../../utils/diagram';
import type { CameraLimits } from './camera';

/** The size in points at which a part holds its whole label. */
const LABELLED_PART_SIZE = 110;
const MIN_DOUBLE_TAP_ZOOM = 2.5;
const MIN_ZOOM_LIMIT = 6;
/** Android ignores a transform that is too close to singular, as the inverse of a larger zoom is. */
const MAX_ZOOM_LIMIT = 100;

/** A double tap makes a typical part readable, and a pinch can do so for the thinnest. */
export function getCameraLimits(
  source: LayoutSource,
  fittedProjection: Projection,
  frame: Size,
): CameraLimits {
  const zoomsVertically = source.job.kind === 'sheet';
  const parts = source.layout.placements.map(placement => {
    const { width, height } = projectRectangle(fittedProjection, placement);
    return zoomsVertically
      ? { longSide: Math.max(width, height), shortSide: Math.min(width, height) }
      : { longSide: width, shortSide: width };
  });
  const longSides = parts.map(part => part.longSide).sort((first, second) => first - second);
  const medianLongSide = longSides[Math.floor(longSides.length / 2)];
  const shortestSide = parts.reduce((side, part) => Math.min(side, part.shortSide), Infinity);
  return {
    frame,
    content: insetRectangle(fittedProjection.stock, -CAPTION_MARGIN),
    maxZoom: getZoomForSide(shortestSide, MIN_ZOOM_LIMIT),
    doubleTapZoom: getZoomForSide(medianLongSide, MIN_DOUBLE_TAP_ZOOM),
    zoomsVertically,
  };
}

function getZoomForSide(side: number, minimumZoom: number): number {
  return Math.min(Math.max(LABELLED_PART_SIZE / side, minimumZoom), MAX_ZOOM_LIMIT);
}
