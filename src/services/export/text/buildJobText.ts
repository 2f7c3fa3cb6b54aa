import { groupBy } from '../../../utils/collections';
import { buildCutSteps, describeCutStep } from '../../../utils/cutSteps';
import { hasDistinctSawSize } from '../../../utils/jobs';
import { formatMaterialName, formatSize } from '../../../utils/length';
import type { MaterialReport, ReportLayout, ReportPart } from '../../../utils/report';
import { SAFETY_NOTICE } from '../../../utils/safetyNotice';
import { formatPartLabel } from '../../../utils/text';
import type { ExportTask } from '../exportTask';
import {
  countLayoutParts,
  describeBadge,
  describeBands,
  describeLayoutStock,
  describeSawSettings,
  describeStockUsed,
  formatLayoutName,
  listMaterialFigures,
  listUnplacedParts,
  NO_CUTS_TEXT,
  type ExportSource,
} from '../wording';
import { listShoppingParagraphs } from './buildShoppingListText';

/** The whole job in short lines, with no columns that would depend on a fixed-width font. */
export async function buildJobText(source: ExportSource, task: ExportTask): Promise<string> {
  const { report, format } = source;
  const paragraphs = [
    `${report.project.name}\nCutting plan`,
    ...describeUnplacedParts(source),
    'SUMMARY',
    ...report.materials.map(material => describeMaterial(material, source)),
    'SHOPPING LIST',
    ...listShoppingParagraphs(source),
    'PARTS',
  ];

  const partsByMaterialId = groupBy(report.parts, part => part.materialId);
  for (const { material } of report.materials) {
    const parts = partsByMaterialId.get(material.id) ?? [];
    const lines = await task.mapItems(parts, part => describePart(part, source));
    paragraphs.push([formatMaterialName(material, format), ...lines].join('\n'));
  }

  for (const [index, layout] of report.layouts.entries()) {
    await task.yieldIfDue(index / report.layouts.length);
    paragraphs.push(await describeLayout(layout, source, task));
  }
  return `${[...paragraphs, SAFETY_NOTICE].join('\n\n')}\n`;
}

function describeUnplacedParts(source: ExportSource): string[] {
  const lines = listUnplacedParts(source).map(
    ({ label, quantity, explanation }) => `• ${label} ×${quantity}. ${explanation}`,
  );
  return lines.length === 0 ? [] : ['NOT IN THIS PLAN', lines.join('\n')];
}

function describeMaterial(material: MaterialReport, { format }: ExportSource): string {
  const figures = listMaterialFigures(material, format);
  return [
    formatMaterialName(material.material, format),
    [describeStockUsed(material), describeBadge(material)].filter(Boolean).join(' · '),
    figures.map(({ label, value }) => `${label}: ${value}`).join(' · '),
    describeSawSettings(material.job, format),
  ].join('\n');
}

function describePart(part: ReportPart, source: ExportSource): string {
  const { format } = source;
  const size = formatSize(part.lengthMm, part.widthMm, format);
  const isRotatable = part.widthMm !== null && part.grain === 'free';
  const lines = [`${formatPartLabel(part)}: ${size}, qty ${part.quantity}`];
  if (isRotatable) lines[0] += ', may rotate';
  if (hasDistinctSawSize(part)) {
    lines.push(`Saw size ${formatSize(part.sawLengthMm, part.sawWidthMm, format)}`);
  }
  lines.push(...describeBands(part, source).map(bands => `Band ${bands}`));
  return lines.join('\n  ');
}

async function describeLayout(
  layout: ReportLayout,
  source: ExportSource,
  task: ExportTask,
): Promise<string> {
  const { report, format } = source;
  const parts = countLayoutParts(layout, report).map(
    ({ part, count }) => `${formatPartLabel(part)} ×${count}`,
  );
  const steps = await task.mapItems(buildCutSteps(layout), step => {
    const { instruction, summary } = describeCutStep(step, report.partsById, format);
    return `${step.stepNumber}. ${instruction} → ${summary}`;
  });
  return [
    `${formatLayoutName(layout).toUpperCase()} ×${layout.layout.repeatCount}`,
    describeLayoutStock(layout, source),
    `Parts: ${parts.join(', ')}`,
    steps.length === 0 ? NO_CUTS_TEXT : steps.join('\n'),
  ].join('\n');
}
