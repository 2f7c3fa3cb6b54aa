import type { Rectangle } from '../../../types';
import type { Line } from '../../../utils/diagram/types';
import type { Color, Span } from './styles';
import { measureLine, type Typefaces } from './textLayout';

interface Paint {
  fill?: Color;
  stroke?: Color;
  strokeWidth?: number;
}

interface TextOptions {
  align?: 'left' | 'centre' | 'right';
  /** Turns the text a quarter turn, so that it reads from bottom to top. */
  isVertical?: boolean;
}

const UNITS_PER_POINT = 100;
/** A content stream ends with the operator that takes it to this many characters. */
const STREAM_LENGTH = 16_000;
const ALIGNMENT_SHIFTS = { left: 0, centre: 0.5, right: 1 };
/** The distance of a Bézier control point from its corner, as a fraction of the radius. */
const CORNER_CONTROL = 0.448;

const operandsByColor = new Map<Color, string>();

/**
 * The content of one page, in points from the top left corner. It writes operators as
 * text because pdf-lib's drawing methods allocate and validate dozens of objects for each shape.
 */
export class Canvas {
  private readonly operators: string[] = [];

  constructor(
    readonly typefaces: Typefaces,
    pageHeight: number,
  ) {
    const unit = 1 / UNITS_PER_POINT;
    this.operators.push(`${unit} 0 0 ${-unit} 0 ${pageHeight.toFixed(2)} cm`);
  }

  drawRectangle(rectangle: Rectangle, paint: Paint): void {
    this.paintPath(traceRectangle(rectangle), paint);
  }

  drawRectangles(rectangles: Rectangle[], paint: Paint): void {
    this.paintPath(rectangles.map(traceRectangle).join(' '), paint);
  }

  drawRoundedRectangle({ x, y, width, height }: Rectangle, radius: number, paint: Paint): void {
    const right = x + width;
    const bottom = y + height;
    const control = radius * CORNER_CONTROL;
    const path = [
      `${formatPoint(x + radius, y)} m ${formatPoint(right - radius, y)} l`,
      `${formatPoint(right - control, y)} ${formatPoint(right, y + control)} ${formatPoint(right, y + radius)} c`,
      `${formatPoint(right, bottom - radius)} l ${formatPoint(right, bottom - control)}`,
      `${formatPoint(right - control, bottom)} ${formatPoint(right - radius, bottom)} c`,
      `${formatPoint(x + radius, bottom)} l`,
      `${formatPoint(x + control, bottom)} ${formatPoint(x, bottom - control)} ${formatPoint(x, bottom - radius)} c`,
      `${formatPoint(x, y + radius)} l ${formatPoint(x, y + control)}`,
      `${formatPoint(x + control, y)} ${formatPoint(x + radius, y)} c h`,
    ];
    this.paintPath(path.join(' '), paint);
  }

  drawLines(lines: Line[], stroke: Color, strokeWidth: number): void {
    const path = lines.map(
      ({ start, end }) => `${formatPoint(start.x, start.y)} m ${formatPoint(end.x, end.y)} l`,
    );
    this.paintPath(path.join(' '), { stroke, strokeWidth });
  }

  drawRule(x: number, y: number, width: number, color: Color, thickness = 0.5): void {
    this.drawRectangle({ x, y: y - thickness / 2, width, height: thickness }, { fill: color });
  }

  /** Draws one line of text with its baseline through (`x`, `y`). */
  drawText(spans: Span[], x: number, y: number, options: TextOptions = {}): void {
    const { align = 'left', isVertical = false } = options;
    const shift =
      align === 'left' ? 0 : ALIGNMENT_SHIFTS[align] * measureLine(this.typefaces, spans);
    let operator = isVertical
      ? `BT 0 -1 -1 0 ${formatPoint(x, y + shift)} Tm`
      : `BT 1 0 0 -1 ${formatPoint(x - shift, y)} Tm`;
    for (const { text, style } of spans) {
      const font = `/${style.weight} ${toUnits(style.size)} Tf`;
      const hexCodes = this.typefaces[style.weight].encodeText(text);
      operator += ` ${font} ${encodeColor(style.color)} rg <${hexCodes}> Tj`;
    }
    this.operators.push(`${operator} ET`);
  }

  /** Runs `draw` with the origin at the corner of `frame`, and clips its output to `frame`. */
  drawInFrame(frame: Rectangle, draw: () => void): void {
    this.operators.push(
      `q ${traceRectangle(frame)} W n 1 0 0 1 ${formatPoint(frame.x, frame.y)} cm`,
    );
    draw();
    this.operators.push('Q');
  }

  /** The page's content streams. Each is short enough to compress in about one time slice. */
  listStreams(): string[] {
    const streams = [''];
    for (const operator of this.operators) {
      if (streams[streams.length - 1].length >= STREAM_LENGTH) streams.push('');
      streams[streams.length - 1] += `${operator}\n`;
    }
    return streams;
  }

  private paintPath(path: string, { fill, stroke, strokeWidth = 0.5 }: Paint): void {
    if (path === '') return;
    const fillState = fill ? `${encodeColor(fill)} rg ` : '';
    const strokeState = stroke ? `${encodeColor(stroke)} RG ${toUnits(strokeWidth)} w ` : '';
    const strokeOperator = fill ? 'B' : 'S';
    this.operators.push(`${fillState}${strokeState}${path} ${stroke ? strokeOperator : 'f'}`);
  }
}

function toUnits(points: number): number {
  return Math.round(points * UNITS_PER_POINT);
}

function formatPoint(x: number, y: number): string {
  return `${toUnits(x)} ${toUnits(y)}`;
}

function traceRectangle({ x, y, width, height }: Rectangle): string {
  return `${formatPoint(x, y)} ${formatPoint(width, height)} re`;
}

function encodeColor(color: Color): string {
  let operands = operandsByColor.get(color);
  if (!operands) {
    const channels = [1, 3, 5].map(index => parseInt(color.slice(index, index + 2), 16));
    operands = channels.map(channel => (channel / 255).toFixed(3)).join(' ');
    operandsByColor.set(color, operands);
  }
  return operands;
}
