import type { LengthFormat, Part, Rectangle } from '../../types';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Line {
  start: Point;
  end: Point;
}

export type DiagramPartsById = Record<string, Pick<Part, 'partNumber' | 'name' | 'bands'>>;

/** Maps a point `p` of the fitted drawing to `p * zoom + (x, y)`. A bar zooms along x only. */
export interface Camera extends Point {
  zoom: number;
}

export interface FrameOptions {
  /** The stock is fitted into this area and centred. */
  frame: Size;
  /** Allows a quarter turn anticlockwise, so that a sheet's long side follows the frame's. */
  canTurn?: boolean;
  /** Adds the stock's size, the grain arrow and the strip letters around the stock. */
  hasCaptions?: boolean;
  /** Shapes and labels that the camera moves out of `frame` are omitted. */
  camera?: Camera;
}

export interface DiagramOptions extends FrameOptions {
  partsById: DiagramPartsById;
  format: LengthFormat;
  /** Label sizes to try, largest first. */
  fontSizes: number[];
}

/** One run of text. (`x`, `y`) is the centre of its baseline. */
export interface DiagramText extends Point {
  text: string;
  fontSize: number;
  isBold: boolean;
  /** Turned a quarter anticlockwise about (`x`, `y`), so that it reads from bottom to top. */
  isVertical: boolean;
  /** What the text lies on: a part's fill, a hatched offcut, or the page around the stock. */
  surface: 'part' | 'offcut' | 'page';
}

export interface DiagramPart extends Rectangle {
  placementIndex: number;
  partId: string;
  fill: string;
  /** How much of the label fits. */
  labelTier: 'size' | 'name' | 'number' | 'none';
}

/** Points from the top left corner of the frame, y downwards. Fields are in painting order. */
export interface Diagram {
  isTurned: boolean;
  stock: Rectangle;
  trims: Rectangle[];
  offcuts: Rectangle[];
  /** Already clipped to `offcuts`, and interrupted behind their labels. */
  hatchLines: Line[];
  parts: DiagramPart[];
  bands: Rectangle[];
  /** To scale, but never thinner than a hairline. */
  kerfs: Rectangle[];
  /** The grain arrow and the brackets of the strips. */
  captionLines: Line[];
  texts: DiagramText[];
}

export interface PartPath {
  fill: string;
  path: string;
}

/** SVG path data in a `width` × `height` view box. Plain JSON of a few kilobytes at most. */
export interface Thumbnail extends Size {
  stockPath: string;
  hatchPath: string;
  partPaths: PartPath[];
}
