import type { Rectangle } from '../../types';
import type { Camera, Point, Size } from '../../utils/diagram';

// A worklet captures the functions that it calls when it is defined, so callees come first.

export interface CameraLimits {
  frame: Size;
  /** The fitted stock with its captions. */
  content: Rectangle;
  maxZoom: number;
  doubleTapZoom: number;
  /** False for a bar, whose thickness is not to scale. */
  zoomsVertically: boolean;
}

function clampNumber(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Content larger than the frame must cover it, and smaller content must stay inside it. */
function clampOffset(
  offset: number,
  zoom: number,
  frameSize: number,
  contentStart: number,
  contentSize: number,
): number {
  'worklet';
  const startAligned = -contentStart * zoom;
  const endAligned = frameSize - (contentStart + contentSize) * zoom;
  return clampNumber(
    offset,
    Math.max(Math.min(startAligned, endAligned), frameSize * (1 - zoom)),
    Math.min(Math.max(startAligned, endAligned), 0),
  );
}

export function panCamera(camera: Camera, change: Point, limits: CameraLimits): Camera {
  'worklet';
  const { frame, content, zoomsVertically } = limits;
  const { zoom } = camera;
  return {
    zoom,
    x: clampOffset(camera.x + change.x, zoom, frame.width, content.x, content.width),
    y: zoomsVertically
      ? clampOffset(camera.y + change.y, zoom, frame.height, content.y, content.height)
      : 0,
  };
}

/** The point of the drawing under `focus` stays under it, as far as the limits allow. */
export function zoomCamera(
  camera: Camera,
  requestedZoom: number,
  focus: Point,
  limits: CameraLimits,
): Camera {
  'worklet';
  const zoom = clampNumber(requestedZoom, 1, limits.maxZoom);
  const growth = zoom / camera.zoom - 1;
  const change = { x: (camera.x - focus.x) * growth, y: (camera.y - focus.y) * growth };
  return panCamera({ ...camera, zoom }, change, limits);
}

/** The view transform that applies `camera`. A view is scaled about its centre. */
export function getCameraTransform(camera: Camera, { frame, zoomsVertically }: CameraLimits) {
  'worklet';
  const verticalZoom = zoomsVertically ? camera.zoom : 1;
  return [
    { translateX: camera.x + ((camera.zoom - 1) * frame.width) / 2 },
    { translateY: camera.y + ((verticalZoom - 1) * frame.height) / 2 },
    { scaleX: camera.zoom },
    { scaleY: verticalZoom },
  ];
}

export function invertCamera({ zoom, x, y }: Camera): Camera {
  return { zoom: 1 / zoom, x: -x / zoom, y: -y / zoom };
}
