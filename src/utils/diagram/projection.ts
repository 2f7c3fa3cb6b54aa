import type { JobStock, Rectangle } from '../../types';
import type { LayoutSource } from '../cutSteps';
import type { Camera, FrameOptions, Size } from './types';

export const FITTED_CAMERA: Camera = { zoom: 1, x: 0, y: 0 };
export const CAPTION_MARGIN = 24;
/** Leaves room for the stock's outline. */
const PLAIN_MARGIN = 1;
/** A bar's thickness is not to scale. It grows with the bar's length on the page, within these. */
const MIN_BAR_THICKNESS = 32;
const MAX_BAR_THICKNESS = 72;
const BAR_ASPECT_RATIO = 7;

/** Maps a layout's millimetres to the points of a frame. */
export interface Projection {
  isTurned: boolean;
  /** The untrimmed stock, in points. */
  stock: Rectangle;
  /** Points per millimetre along the stock's length. */
  lengthScale: number;
  /** Points per millimetre across it. */
  widthScale: number;
}

export function createProjection({ stock }: LayoutSource, options: FrameOptions): Projection {
  const { frame, canTurn = false, hasCaptions = false, camera = FITTED_CAMERA } = options;
  const margin = getMargin(hasCaptions);
  const area = {
    width: Math.max(frame.width - 2 * margin, 1),
    height: Math.max(frame.height - 2 * margin, 1),
  };
  const isLinear = stock.widthMm === null;
  const isTurned =
    canTurn && !isLinear && fitStock(stock, swapSides(area)).width > fitStock(stock, area).width;
  const fitted = isTurned ? swapSides(fitStock(stock, swapSides(area))) : fitStock(stock, area);
  const verticalZoom = isLinear ? 1 : camera.zoom;
  const size = { width: fitted.width * camera.zoom, height: fitted.height * verticalZoom };
  const unturnedSize = isTurned ? swapSides(size) : size;
  return {
    isTurned,
    stock: {
      x: ((frame.width - fitted.width) / 2) * camera.zoom + camera.x,
      y: ((frame.height - fitted.height) / 2) * verticalZoom + camera.y,
      ...size,
    },
    lengthScale: unturnedSize.width / stock.lengthMm,
    widthScale: unturnedSize.height / (stock.widthMm ?? 1),
  };
}

export function projectRectangle(projection: Projection, rectangle: Rectangle): Rectangle {
  const { isTurned, stock, lengthScale, widthScale } = projection;
  const x = rectangle.x * lengthScale;
  const y = rectangle.y * widthScale;
  const width = rectangle.width * lengthScale;
  const height = rectangle.height * widthScale;
  return isTurned
    ? { x: stock.x + y, y: stock.y + stock.height - x - width, width: height, height: width }
    : { x: stock.x + x, y: stock.y + y, width, height };
}

/** The frame height that an unturned drawing fills at `width`. */
export function getFrameHeight(
  { stock }: LayoutSource,
  options: { width: number; maxHeight: number; hasCaptions?: boolean },
): number {
  const margins = 2 * getMargin(options.hasCaptions ?? false);
  const area = { width: options.width - margins, height: options.maxHeight - margins };
  return fitStock(stock, area).height + margins;
}

function getMargin(hasCaptions: boolean): number {
  return hasCaptions ? CAPTION_MARGIN : PLAIN_MARGIN;
}

function fitStock({ lengthMm, widthMm }: JobStock, area: Size): Size {
  if (widthMm === null) {
    const thickness = Math.max(area.width / BAR_ASPECT_RATIO, MIN_BAR_THICKNESS);
    return { width: area.width, height: Math.min(thickness, MAX_BAR_THICKNESS, area.height) };
  }
  const scale = Math.min(area.width / lengthMm, area.height / widthMm);
  return { width: lengthMm * scale, height: widthMm * scale };
}

export function swapSides({ width, height }: Size): Size {
  return { width: height, height: width };
}
