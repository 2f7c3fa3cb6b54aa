import { buildDiagram, getFrameHeight } from '../../../utils/diagram';
import { CAPTION_MARGIN } from '../../../utils/diagram/projection';
import { formatPercent, formatStockCount, type ReportLayout } from '../../../utils/report';
import { formatCount } from '../../../utils/text';
import {
  describeLayoutStock,
  describeSawSettings,
  formatLayoutName,
  NO_CUTS_TEXT,
  type ExportSource,
} from '../wording';
import { addDetails } from './addDetails';
import { addMeasuredTable, getTableHeight } from './addTable';
import { drawDiagram } from './drawDiagram';
import { createCutTable, createKeyTable } from './layoutTables';
import { LINE_HEIGHT, measureTable, type MeasuredTable } from './measureTable';
import type { PageFlow } from './PageFlow';
import { COLORS, TEXT } from './styles';

const FONT_SIZES = [9, 7.5, 6];
const MAX_SHEET_FRAME_HEIGHT = 420;
const BAR_FRAME_HEIGHT = 84;
/** The captions stand in the page margin by this much, which leaves more width for the stock. */
const CAPTION_OVERHANG = 18;
const HEADING_HEIGHT = 44;
const TABLE_GAP = 10;

/**
 * Adds the drawing, key and cuts of `layout`. It starts a page, unless `canSharePage` is true and
 * all of it fits on the current one.
 */
export async function addLayout(
  flow: PageFlow,
  layout: ReportLayout,
  source: ExportSource,
  canSharePage: boolean,
): Promise<void> {
  const isLinear = layout.job.kind === 'linear';
  const width = flow.frame.width + 2 * CAPTION_OVERHANG;
  const maxHeight = isLinear ? BAR_FRAME_HEIGHT : MAX_SHEET_FRAME_HEIGHT;
  const frame = { width, height: getFrameHeight(layout, { width, maxHeight, hasCaptions: true }) };
  const diagram = buildDiagram(layout, {
    frame,
    hasCaptions: true,
    partsById: source.report.partsById,
    format: source.format,
    fontSizes: FONT_SIZES,
  });
  // A bar has no captions below it.
  const drawingHeight = frame.height - (isLinear ? CAPTION_MARGIN - 6 : 0);
  const key = await measureTable(flow, createKeyTable(layout, source));
  const cuts = await measureTable(flow, createCutTable(layout, source, 'compact'));

  const tablesHeight = getTableHeight(key) + TABLE_GAP + getTableHeight(cuts);
  const minHeight = canSharePage ? HEADING_HEIGHT + drawingHeight + tablesHeight : Infinity;
  await flow.task.yieldIfDue();
  flow.startSection(formatLayoutName(layout), minHeight);
  addHeading(flow, layout, source);
  drawDiagram(flow.canvas, diagram, { ...frame, x: flow.frame.x - CAPTION_OVERHANG, y: flow.y });
  flow.y += drawingHeight;

  // A number alone identifies a part only while the whole key is on the same page.
  const isKeyOnPage = getTableHeight(key) <= flow.getFreeHeight();
  const unidentifiedPlacements = diagram.parts
    .filter(({ labelTier }) => (isKeyOnPage ? labelTier === 'none' : labelTier !== 'size'))
    .map(({ placementIndex }) => layout.layout.placements[placementIndex]);
  await addMeasuredTable(flow, key);
  await addDetails(flow, layout, unidentifiedPlacements, source);

  flow.y += TABLE_GAP;
  if (cuts.rows.length === 0) flow.addParagraph([{ text: NO_CUTS_TEXT, style: TEXT.body }]);
  await addMeasuredTable(flow, (await measureSpaciousCuts(flow, layout, source)) ?? cuts);
}

/** Null unless a sheet's cuts fit on the rest of its page with one to a line. */
async function measureSpaciousCuts(
  flow: PageFlow,
  layout: ReportLayout,
  source: ExportSource,
): Promise<MeasuredTable | null> {
  const freeHeight = flow.getFreeHeight();
  if (layout.job.kind === 'linear' || layout.layout.cuts.length * LINE_HEIGHT > freeHeight)
    return null;
  const table = await measureTable(flow, createCutTable(layout, source, 'spacious'));
  return getTableHeight(table) <= freeHeight ? table : null;
}

function addHeading(flow: PageFlow, layout: ReportLayout, source: ExportSource): void {
  const { repeatCount, cuts } = layout.layout;
  const { canvas, frame } = flow;
  const figures = `${formatCount(cuts.length, 'cut')} · ${formatPercent(layout.yieldPercent)} yield`;
  canvas.drawText(
    [{ text: figures, style: TEXT.secondary }],
    frame.x + frame.width,
    flow.y + TEXT.heading.size,
    {
      align: 'right',
    },
  );
  const copies = `  cut ${formatStockCount(repeatCount, layout.job.kind)} this way`;
  flow.addParagraph([
    { text: formatLayoutName(layout), style: TEXT.heading },
    { text: `  ×${repeatCount}`, style: { ...TEXT.heading, color: COLORS.primary } },
    { text: repeatCount > 1 ? copies : '', style: TEXT.secondary },
  ]);
  const job = layout.stock.isOffcut ? { ...layout.job, trimMm: 0 } : layout.job;
  flow.addParagraph([
    { text: describeLayoutStock(layout, source), style: TEXT.strong },
    { text: `   ${describeSawSettings(job, source.format)}`, style: TEXT.secondary },
  ]);
}
