/** Wording that the PDF, the labels and the text export share. */
import type { DisplayFormat, Job } from '../../types';
import { groupBy } from '../../utils/collections';
import { SHEET_EDGES, sortBands } from '../../utils/edges';
import { describeUnplacedPart } from '../../utils/jobs';
import {
  formatBandTypeName,
  formatLength,
  formatMaterialName,
  formatSize,
} from '../../utils/length';
import {
  describeRecutSource,
  formatMaterialAmount,
  formatPercent,
  formatStockCount,
} from '../../utils/report';
import type { MaterialReport, Report, ReportLayout, ReportPart } from '../../utils/report';
import { formatCount, formatPartLabel } from '../../utils/text';

/** What every export is built from. */
export interface ExportSource {
  report: Report;
  format: DisplayFormat;
}

/** One entry per band type, such as "L1 L2: White ABS · 1 × 23 mm". */
export function describeBands(part: ReportPart, { report, format }: ExportSource): string[] {
  const bands = sortBands(part.bands);
  return [...groupBy(bands, band => band.bandTypeId)].map(([bandTypeId, typeBands]) => {
    const edges = typeBands.map(band => band.edge).join(' ');
    if (bandTypeId === null) return edges;
    return `${edges}: ${formatBandTypeName(report.bandTypesById[bandTypeId], format)}`;
  });
}

/** "5 sheets + 1 rack offcut" */
export function describeStockUsed(material: MaterialReport): string {
  const { newStockCount, rackOffcutsUsed } = material;
  const newStock = formatStockCount(newStockCount, material.material.kind);
  if (rackOffcutsUsed.length === 0) return newStock;
  const offcuts = formatCount(rackOffcutsUsed.length, 'rack offcut');
  return newStockCount === 0 ? offcuts : `${newStock} + ${offcuts}`;
}

export function describeBadge({ badge }: MaterialReport): string | null {
  if (!badge) return null;
  return badge.condition ? `${badge.label} ${badge.condition}` : badge.label;
}

export function listMaterialFigures(
  material: MaterialReport,
  format: DisplayFormat,
): { label: string; value: string }[] {
  const { kind } = material.material;
  const offcutAmount = formatMaterialAmount(material.offcutArea, kind, format);
  const offcutCount = material.offcuts.length;
  return [
    { label: 'Yield', value: formatPercent(material.yieldPercent) },
    { label: 'Offcuts', value: offcutCount === 0 ? 'None' : `${offcutCount} (${offcutAmount})` },
    { label: 'Waste', value: formatMaterialAmount(material.wasteArea, kind, format) },
    { label: 'Cuts', value: String(material.cutCount) },
  ];
}

/** "Kerf 3 mm · trim 10 mm on all edges" */
export function describeSawSettings(job: Job, format: DisplayFormat): string {
  const kerf = `Kerf ${formatLength(job.kerfMm, format)}`;
  if (job.trimMm === 0) return `${kerf} · no trim`;
  const trim = `${kerf} · trim ${formatLength(job.trimMm, format)}`;
  if (job.kind === 'linear') return `${trim} on both ends`;
  return `${trim} on ${job.trimmedEdges.length === SHEET_EDGES.length ? 'all edges' : job.trimmedEdges.join(', ')}`;
}

/** "Birch plywood · 18 mm · 2440 × 1220 mm", and where the piece is to be found. */
export function describeLayoutStock(
  layout: ReportLayout,
  { report, format }: ExportSource,
): string {
  const { material, stock, recut } = layout;
  const size = formatSize(stock.lengthMm, stock.widthMm, format);
  const description = `${formatMaterialName(material, format)} · ${size}`;
  if (recut) return `${description} · ${describeRecutSource(layout, report)}`;
  return stock.isOffcut ? `${description} · Offcut from the rack` : description;
}

export function formatLayoutName({ layoutNumber, recut }: ReportLayout): string {
  return recut ? `Layout ${layoutNumber} (recut)` : `Layout ${layoutNumber}`;
}

export function listUnplacedParts({
  report,
  format,
}: ExportSource): { label: string; quantity: number; explanation: string }[] {
  return report.materials.flatMap(({ job, unplacedParts }) =>
    unplacedParts.map(({ partId, quantity, reason }) => {
      const part = report.partsById[partId];
      const explanation = describeUnplacedPart(reason, part, job, format);
      return { label: formatPartLabel(part), quantity, explanation };
    }),
  );
}

/** The parts of one copy of `layout`, by part number. */
export function countLayoutParts(
  { layout }: ReportLayout,
  report: Report,
): { part: ReportPart; count: number }[] {
  return [...groupBy(layout.placements, placement => placement.partId)]
    .map(([partId, placements]) => ({ part: report.partsById[partId], count: placements.length }))
    .sort((first, second) => first.part.partNumber - second.part.partNumber);
}

export const NO_CUTS_TEXT = 'No cuts: the part is the whole piece of stock.';
