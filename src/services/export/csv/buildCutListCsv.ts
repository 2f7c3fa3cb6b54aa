import type { LengthFormat } from '../../../types';
import { buildCutSteps, describeCutStep } from '../../../utils/cutSteps';
import { formatLengthValue, formatMaterialName, formatSize } from '../../../utils/length';
import type { Report, ReportLayout } from '../../../utils/report';
import { formatPartLabel } from '../../../utils/text';
import { guardText } from '../../import/cells/textGuard';
import type { ExportTask } from '../exportTask';
import { formatLengthHeader } from './lengthFields';
import { writeCsv, writeCsvLines } from './writeCsv';

/** The columns from Step onwards. */
function listStepFields(layout: ReportLayout, report: Report, format: LengthFormat): string[][] {
  const steps = buildCutSteps(layout);
  if (steps.length === 0) {
    const part = report.partsById[layout.layout.placements[0].partId];
    return [['', 'No cut is needed', '', formatPartLabel(part), '']];
  }
  return steps.map(step => {
    const { instruction, gives, leaves } = describeCutStep(step, report.partsById, format);
    const size = formatLengthValue(step.sizeMm, format);
    return [String(step.stepNumber), instruction, size, gives, leaves ?? ''];
  });
}

function listLayoutRows(layout: ReportLayout, report: Report, format: LengthFormat): string[][] {
  const { stock } = layout;
  const stockSize = formatSize(stock.lengthMm, stock.widthMm, format);
  const layoutFields = [
    `${layout.layoutNumber}${layout.recut ? ' (recut)' : ''}`,
    guardText(formatMaterialName(layout.material, format)),
    stock.isOffcut ? `Offcut ${stockSize}` : stockSize,
    String(layout.layout.repeatCount),
  ];
  return listStepFields(layout, report, format).map(fields => [...layoutFields, ...fields]);
}

/** A list that lacked these rows would look complete. */
function listUnplacedRows(report: Report, format: LengthFormat): string[][] {
  return report.materials.flatMap(({ material, unplacedParts }) =>
    unplacedParts.map(({ partId, quantity }) => [
      '',
      guardText(formatMaterialName(material, format)),
      '',
      String(quantity),
      '',
      'Not placed',
      '',
      formatPartLabel(report.partsById[partId]),
      '',
    ]),
  );
}

/** One row per numbered cut, worded as on screen, and one per part that the plan leaves out. */
export async function buildCutListCsv(
  report: Report,
  format: LengthFormat,
  task: ExportTask,
): Promise<string> {
  const sizeHeader = formatLengthHeader('Size', format);
  const header = [
    'Layout',
    'Material',
    'Stock',
    'Count',
    'Step',
    'Cut',
    sizeHeader,
    'Gives',
    'Leaves',
  ];
  const sections = [writeCsv([header], format)];
  for (const [index, layout] of report.layouts.entries()) {
    await task.yieldIfDue(index / report.layouts.length);
    sections.push(writeCsvLines(listLayoutRows(layout, report, format), format));
  }
  sections.push(writeCsvLines(listUnplacedRows(report, format), format));
  return sections.join('');
}
