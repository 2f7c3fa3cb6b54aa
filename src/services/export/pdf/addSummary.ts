import type { DisplayFormat } from '../../../types';
import { sumBy } from '../../../utils/collections';
import { formatMaterialName } from '../../../utils/length';
import type { MaterialReport } from '../../../utils/report';
import { SAFETY_NOTICE } from '../../../utils/safetyNotice';
import { formatCount, formatInteger } from '../../../utils/text';
import {
  describeBadge,
  describeSawSettings,
  describeStockUsed,
  listMaterialFigures,
  listUnplacedParts,
  type ExportSource,
} from '../wording';
import { addShoppingList } from './addShoppingList';
import { addTable } from './addTable';
import type { PageFlow } from './PageFlow';
import { COLORS, getLineHeight, TEXT } from './styles';
import { wrapSpans } from './textLayout';

const READING_GUIDE =
  'A trim gives the size that is left. Every other cut gives the size of the piece to remove, ' +
  'measured from the top or left edge as drawn, with the kerf outside it. Letters beside a ' +
  'drawing name its strips. A dark stripe marks a banded edge, and hatching an offcut to keep.';

const CARD_PADDING = 12;
const FIGURES_HEIGHT = 52;
const FIGURE_WIDTHS = [50, 100, 70, 40];

export async function addSummary(flow: PageFlow, source: ExportSource, date: Date): Promise<void> {
  flow.sectionTitle = 'Summary';
  addTitle(flow, source, date);
  for (const material of source.report.materials) {
    await flow.task.yieldIfDue();
    addMaterialCard(flow, material, source.format);
  }
  await addShoppingList(flow, source);
  await addUnplacedParts(flow, source);
  flow.addHeading('Before you cut');
  flow.addParagraph([{ text: READING_GUIDE, style: TEXT.secondary }]);
  flow.y += 4;
  flow.addParagraph([{ text: SAFETY_NOTICE, style: TEXT.secondary }]);
}

function addTitle(flow: PageFlow, { report, format }: ExportSource, date: Date): void {
  const partCount = sumBy(report.parts, part => part.quantity);
  const facts = [
    formatCount(partCount, 'part'),
    formatCount(report.layouts.length, 'layout'),
    date.toLocaleDateString(format.languageTag, {
      day: '2-digit',
      month: '2-digit',
      year: 'numeric',
    }),
  ];
  flow.addParagraph([
    { text: 'Cutting plan', style: { ...TEXT.subheading, color: COLORS.primary } },
  ]);
  flow.addParagraph([{ text: report.project.name, style: TEXT.title }]);
  flow.addParagraph([{ text: facts.join(' · '), style: TEXT.secondary }]);
  flow.y += 6;
}

function addMaterialCard(flow: PageFlow, material: MaterialReport, format: DisplayFormat): void {
  const width = flow.frame.width - 2 * CARD_PADDING;
  const headerLines = wrapSpans(
    flow.typefaces,
    [
      { text: formatMaterialName(material.material, format), style: TEXT.strong },
      { text: `   ${describeSawSettings(material.job, format)}`, style: TEXT.secondary },
    ],
    width,
  );
  const headerHeight = headerLines.length * getLineHeight(TEXT.body);
  const height = CARD_PADDING + headerHeight + FIGURES_HEIGHT;
  flow.y += 8;
  flow.reserveHeight(height);

  const { canvas, frame, y: top } = flow;
  const left = frame.x + CARD_PADDING;
  canvas.drawRoundedRectangle({ ...frame, y: top, height }, 8, {
    stroke: COLORS.rule,
    strokeWidth: 0.75,
  });
  headerLines.forEach((line, index) => {
    canvas.drawText(line, left, top + CARD_PADDING + 7 + index * getLineHeight(TEXT.body));
  });

  const y = top + CARD_PADDING + headerHeight;
  canvas.drawText([{ text: describeStockUsed(material), style: TEXT.heading }], left, y + 14);
  canvas.drawText([{ text: describeBadge(material) ?? '', style: TEXT.caption }], left, y + 26);
  let x = left + width - sumBy(FIGURE_WIDTHS, Number);
  listMaterialFigures(material, format).forEach(({ label, value }, index) => {
    canvas.drawText([{ text: value, style: TEXT.subheading }], x, y + 14);
    canvas.drawText([{ text: label, style: TEXT.caption }], x, y + 26);
    x += FIGURE_WIDTHS[index];
  });
  drawUsageBar(flow, material, y + 35);
  flow.y += height;
}

/** The shares of the stock that become parts, offcuts and waste, from dark to light. */
function drawUsageBar({ canvas, frame }: PageFlow, material: MaterialReport, y: number): void {
  if (material.stockArea === 0) return;
  const segments = [
    { area: material.partArea, fill: COLORS.success },
    { area: material.offcutArea, fill: COLORS.hatch },
    { area: material.wasteArea, fill: COLORS.rule },
  ];
  let x = frame.x + CARD_PADDING;
  for (const { area, fill } of segments) {
    const width = ((frame.width - 2 * CARD_PADDING) * area) / material.stockArea;
    canvas.drawRectangle(
      { x, y, width, height: 5 },
      { fill, stroke: COLORS.paper, strokeWidth: 1 },
    );
    x += width;
  }
}

async function addUnplacedParts(flow: PageFlow, source: ExportSource): Promise<void> {
  const unplacedParts = listUnplacedParts(source);
  if (unplacedParts.length === 0) return;
  flow.addHeading('Not in this plan');
  await addTable(flow, {
    columns: [{ title: 'Part', width: 140 }, { title: 'Qty', width: 26 }, { title: 'Reason' }],
    items: unplacedParts,
    getCells: ({ label, quantity, explanation }) => [
      [{ text: label, style: TEXT.strong }],
      formatInteger(quantity),
      explanation,
    ],
  });
}
