import type { Rectangle } from '../../../types';
import { layOutBands } from '../../../utils/diagram/bands';
import { BAND_COLOR, getPartFill } from '../../../utils/diagram/partFills';
import { CAP_HEIGHT } from '../../../utils/diagram/textMetrics';
import { getStockNoun, hasDistinctSawSize } from '../../../utils/jobs';
import { formatMaterialName, formatSize } from '../../../utils/length';
import { STOCK_GRAIN_LABELS } from '../../../utils/materials';
import type { Canvas } from '../pdf/Canvas';
import { COLORS, TEXT, type Span, type TextStyle } from '../pdf/styles';
import { measureSpan, truncateSpan } from '../pdf/textLayout';
import { describeBands, formatLayoutName, type ExportSource } from '../wording';
import type { Label } from './listLabels';

/** The content is designed for this size, in points, and scaled to the label. */
const DESIGN_SIZE = { width: 160, height: 72 };
const SWATCH_SIZE = { width: 36, height: 25 };
const SWATCH_GAP = 6;
const FACT_LINE_HEIGHT = 9;
/** Most printers cannot print within 4 mm of the page's edge, which some labels reach. */
const HORIZONTAL_PADDING = 12;
const VERTICAL_PADDING = 4.5;
const MIN_FONT_SIZE = 6;

export function drawLabel(
  canvas: Canvas,
  label: Label,
  bounds: Rectangle,
  source: ExportSource,
): void {
  const { part } = label;
  const innerWidth = bounds.width - 2 * HORIZONTAL_PADDING;
  const scale = Math.min(
    innerWidth / DESIGN_SIZE.width,
    (bounds.height - 2 * VERTICAL_PADDING) / DESIGN_SIZE.height,
  );
  const left = bounds.x + HORIZONTAL_PADDING;
  const top = bounds.y + (bounds.height - DESIGN_SIZE.height * scale) / 2;

  /** `x` and `baseline` are in the units of `DESIGN_SIZE`. */
  function drawLine(text: string, style: TextStyle, x: number, baseline: number): void {
    const span = { text, style: { ...style, size: style.size * scale } };
    const fittedSpan = fitSpan(canvas, span, innerWidth - x * scale);
    canvas.drawText([fittedSpan], left + x * scale, top + baseline * scale);
  }

  const swatch = {
    x: left,
    y: top,
    width: SWATCH_SIZE.width * scale,
    height: SWATCH_SIZE.height * scale,
  };
  drawSwatch(canvas, label, swatch, scale);
  const textX = SWATCH_SIZE.width + SWATCH_GAP;
  const size = formatSize(part.lengthMm, part.widthMm, source.format);
  drawLine(part.name, { ...TEXT.strong, size: 9.5 }, textX, 8.5);
  drawLine(size, { ...TEXT.strong, size: 13 }, textX, 23);
  listFacts(label, source).forEach((fact, index) => {
    drawLine(fact, TEXT.small, 0, 35 + index * FACT_LINE_HEIGHT);
  });
  drawLine(describeOrigin(label, source), { ...TEXT.caption, size: 7 }, 0, DESIGN_SIZE.height - 1);
}

/** The part with its length across the label: its number, its colour and its banded edges. */
function drawSwatch(canvas: Canvas, { part }: Label, swatch: Rectangle, scale: number): void {
  const { stripes, labelBox } = layOutBands(swatch, part.bands, 0);
  canvas.drawRectangle(swatch, { fill: getPartFill(part.partNumber), stroke: COLORS.kerf });
  canvas.drawRectangles(stripes, { fill: BAND_COLOR });
  const text = `#${part.partNumber}`;
  const unitWidth = canvas.typefaces.semiBold.measureText(text, 1);
  const size = Math.min(12 * scale, (labelBox.width - 3) / unitWidth);
  canvas.drawText(
    [{ text, style: { ...TEXT.strong, size } }],
    labelBox.x + labelBox.width / 2,
    labelBox.y + (labelBox.height + size * CAP_HEIGHT) / 2,
    { align: 'centre' },
  );
}

/** At most four lines. */
function listFacts(label: Label, source: ExportSource): string[] {
  const { part, layout } = label;
  const sawSize = formatSize(part.sawLengthMm, part.sawWidthMm, source.format);
  const sawFacts = [hasDistinctSawSize(part) && `Saw ${sawSize}`, describeGrain(label)];
  const bands = describeBands(part, source);
  const bandLines =
    bands.length > 2
      ? [`${part.bands.map(band => band.edge).join(' ')}: see the parts list`]
      : bands;
  return [
    formatMaterialName(layout.material, source.format),
    sawFacts.filter(Boolean).join(' · '),
    ...bandLines.map(text => `Band ${text}`),
  ].filter(Boolean);
}

/** The grain of this piece as it is laid out, which for a free part can be either way. */
function describeGrain({ part, layout, isRotated }: Label): string | null {
  if (part.widthMm === null) return null;
  if (layout.stock.grain === 'none') return STOCK_GRAIN_LABELS.none;
  const isAlongLength = isRotated
    ? layout.stock.grain === 'width'
    : layout.stock.grain === 'length';
  return STOCK_GRAIN_LABELS[isAlongLength ? 'length' : 'width'];
}

function describeOrigin({ layout, copyIndex }: Label, { report }: ExportSource): string {
  const { repeatCount } = layout.layout;
  const copy =
    repeatCount > 1 ? `, ${getStockNoun(layout.stock)} ${copyIndex + 1} of ${repeatCount}` : '';
  return `${formatLayoutName(layout)}${copy} · ${report.project.name}`;
}

/** Shrinks `span` to fit `maxWidth`, and shortens it if it would become illegible. */
function fitSpan({ typefaces }: Canvas, span: Span, maxWidth: number): Span {
  const width = measureSpan(typefaces, span);
  if (width <= maxWidth) return span;
  const size = Math.max((span.style.size * maxWidth) / width, MIN_FONT_SIZE);
  const shrunkSpan = { ...span, style: { ...span.style, size } };
  return size > MIN_FONT_SIZE ? shrunkSpan : truncateSpan(typefaces, shrunkSpan, maxWidth);
}
