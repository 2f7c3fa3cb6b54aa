import type { Rectangle } from '../../types';
import type { LayoutSource } from '../cutSteps';
import { getCentre } from './geometry';
import { createProjection, FITTED_CAMERA, projectRectangle } from './projection';
import type { Camera, Size } from './types';

/** A piece whose long side is shorter than this, in points, is too small to see the cut on. */
const MIN_VISIBLE_SIZE = 24;
const FOCUSED_SIZE = 64;

/** The fitted camera, or a closer one centred on `piece` if that would be too small to see. */
export function getFocusCamera(source: LayoutSource, frame: Size, piece: Rectangle): Camera {
  const isLinear = source.job.kind === 'linear';
  const projection = createProjection(source, { frame });
  const { stock } = projection;
  const fitted = projectRectangle(projection, piece);
  const longSide = isLinear ? fitted.width : Math.max(fitted.width, fitted.height);
  if (longSide >= MIN_VISIBLE_SIZE) return FITTED_CAMERA;
  const zoom = FOCUSED_SIZE / longSide;
  const centre = getCentre(fitted);
  return {
    zoom,
    x: getCentringOffset(centre.x * zoom, stock.x * zoom, stock.width * zoom, frame.width),
    y: isLinear
      ? 0
      : getCentringOffset(centre.y * zoom, stock.y * zoom, stock.height * zoom, frame.height),
  };
}

/** The offset that centres `target` in the frame, clamped so that the stock still covers it. */
function getCentringOffset(
  target: number,
  stockStart: number,
  stockSize: number,
  frameSize: number,
): number {
  const startAligned = 1 - stockStart;
  const endAligned = frameSize - 1 - stockStart - stockSize;
  return Math.min(Math.max(frameSize / 2 - target, endAligned), startAligned);
}
