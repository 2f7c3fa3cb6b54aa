import type { Placement, Rectangle } from '../../../types';
import { formatPieceSize } from '../../../utils/cutSteps';
import { buildDiagram, createProjection, type DiagramPartsById } from '../../../utils/diagram';
import { intersectRectangles } from '../../../utils/diagram/geometry';
import type { ReportLayout } from '../../../utils/report';
import { countLayoutParts, type ExportSource } from '../wording';
import { drawDiagram } from './drawDiagram';
import type { PageFlow } from './PageFlow';
import { planDetails, type Enlargement } from './planDetails';
import { COLORS, TEXT } from './styles';

const FONT_SIZES = [9, 7.5, 6.5];
const LABEL_FONT_SIZE = FONT_SIZES[FONT_SIZES.length - 1];
const LABEL_LINE_HEIGHT = 1.3 * LABEL_FONT_SIZE;
/** Banding stripes take up to this share of a part's short side away from its label. */
const BAND_SHARE = 0.32;
/** A longer part is labelled on this many points at its middle. */
const MAX_TARGET_LENGTH = 160;
/** Three details of this height fill an A4 page. */
const MAX_DETAIL_HEIGHT = 185;
const BAR_HEIGHT = 36;
const PADDING = 10;
const HEADER_HEIGHT = 26;
const LOCATOR_SIZE = { width: 60, height: 18 };

/** Adds enlarged views in which each of `placements` shows its number and size. */
export async function addDetails(
  flow: PageFlow,
  layout: ReportLayout,
  placements: Placement[],
  source: ExportSource,
): Promise<void> {
  // The key has the names, and without them far less enlargement is needed.
  const enlargedPartIds = new Set(placements.map(placement => placement.partId));
  const partsById: DiagramPartsById = {};
  for (const { part } of countLayoutParts(layout, source.report)) {
    partsById[part.id] = enlargedPartIds.has(part.id) ? { ...part, name: '' } : part;
  }

  const details = planDetails(
    placements.map(placement => getTarget(flow, layout, placement, source)),
    { width: flow.frame.width - 2 * PADDING, height: MAX_DETAIL_HEIGHT },
  );
  for (const [index, detail] of details.entries()) {
    await flow.task.yieldIfDue();
    const viewport = getViewport(layout, detail, flow.frame.width);
    const frame = { width: viewport.width, height: viewport.height };
    const fitted = createProjection(layout, { frame });
    const zoom = detail.scale / fitted.lengthScale;
    const camera = {
      zoom,
      x: -viewport.x - fitted.stock.x * zoom,
      y: layout.job.kind === 'linear' ? 0 : -viewport.y - fitted.stock.y * zoom,
    };
    const options = { frame, camera, partsById, format: source.format, fontSizes: FONT_SIZES };

    flow.reserveHeight(HEADER_HEIGHT + frame.height + PADDING);
    flow.y += HEADER_HEIGHT;
    const title = details.length > 1 ? `Detail ${index + 1} of ${details.length}` : 'Detail';
    flow.canvas.drawText(
      [
        { text: title, style: TEXT.strong },
        { text: '  Small parts, enlarged', style: TEXT.caption },
      ],
      flow.frame.x,
      flow.y - 6,
    );
    drawLocator(flow, layout, viewport, detail.scale);
    drawDiagram(flow.canvas, buildDiagram(layout, options), {
      ...frame,
      x: flow.frame.x,
      y: flow.y,
    });
    flow.y += frame.height + PADDING;
  }
}

/** The least enlargement at which the label of `placement` fits, on two lines or on one. */
function getTarget(
  { typefaces }: PageFlow,
  layout: ReportLayout,
  placement: Placement,
  { report, format }: ExportSource,
): Enlargement {
  const { partNumber, bands } = report.partsById[placement.partId];
  const isLinear = layout.job.kind === 'linear';
  const [numberWidth, sizeWidth] = [
    `#${partNumber}`,
    formatPieceSize(placement, isLinear, format),
  ].map(text => typefaces.semiBold.measureText(text, LABEL_FONT_SIZE) + LABEL_FONT_SIZE);
  const twoLineWidth = Math.max(numberWidth, sizeWidth);
  if (isLinear) return { area: placement, scale: twoLineWidth / placement.width };

  const bandsMm = bands.length > 0 ? BAND_SHARE * Math.min(placement.width, placement.height) : 0;
  const longSide = Math.max(placement.width, placement.height) - bandsMm;
  const shortSide = Math.min(placement.width, placement.height) - bandsMm;
  const scale = Math.min(
    Math.max(twoLineWidth / longSide, (2 * LABEL_LINE_HEIGHT) / shortSide),
    Math.max((numberWidth + sizeWidth) / longSide, LABEL_LINE_HEIGHT / shortSide),
  );
  const width = Math.min(placement.width, MAX_TARGET_LENGTH / scale);
  const height = Math.min(placement.height, MAX_TARGET_LENGTH / scale);
  const x = placement.x + (placement.width - width) / 2;
  const y = placement.y + (placement.height - height) / 2;
  return { area: { x, y, width, height }, scale };
}

/** The part of the enlarged stock that a detail shows, in points from the stock's corner. */
function getViewport(
  { stock }: ReportLayout,
  { area, scale }: Enlargement,
  width: number,
): Rectangle {
  const centredX = (area.x + area.width / 2) * scale - width / 2;
  const x = Math.max(0, Math.min(centredX, stock.lengthMm * scale - width));
  if (stock.widthMm === null) return { x, y: 0, width, height: BAR_HEIGHT };
  const y = Math.max(0, area.y * scale - PADDING);
  const bottom = Math.min(stock.widthMm * scale, (area.y + area.height) * scale + PADDING);
  return { x, y, width, height: bottom - y };
}

/** A miniature of the stock, above the detail, with `viewport` marked on it. */
function drawLocator(
  { canvas, frame, y: detailTop }: PageFlow,
  { stock }: ReportLayout,
  viewport: Rectangle,
  scale: number,
): void {
  const fitScale = Math.min(
    LOCATOR_SIZE.width / stock.lengthMm,
    LOCATOR_SIZE.height / (stock.widthMm ?? 1),
  );
  const width = stock.lengthMm * fitScale;
  const height = stock.widthMm === null ? 6 : stock.widthMm * fitScale;
  const outline = { x: frame.x + frame.width - width, y: detailTop - 5 - height, width, height };
  const ratio = fitScale / scale;
  const marker = intersectRectangles(outline, {
    x: outline.x + viewport.x * ratio,
    y: outline.y + viewport.y * ratio,
    width: viewport.width * ratio,
    height: stock.widthMm === null ? height : viewport.height * ratio,
  });
  canvas.drawRectangle(outline, { fill: COLORS.sheet, stroke: COLORS.kerf });
  if (marker) canvas.drawRectangle(marker, { fill: COLORS.primary, stroke: COLORS.primary });
  canvas.drawText([{ text: 'Position', style: TEXT.caption }], outline.x - 5, detailTop - 6, {
    align: 'right',
  });
}
