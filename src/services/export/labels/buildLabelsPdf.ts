import { DRAWN_FRACTION, PdfFile, type PdfOptions } from '../pdf/PdfFile';
import type { ExportSource } from '../wording';
import { drawLabel } from './drawLabel';
import { countLabelsPerPage, getLabelBounds, type LabelSheet } from './labelSheets';
import { listLabels } from './listLabels';

/** Returns one label per piece, laid out for `sheet`, as a base64 PDF. */
export async function buildLabelsPdf(
  source: ExportSource,
  sheet: LabelSheet,
  options: Omit<PdfOptions, 'paperName'>,
): Promise<string> {
  const title = `${source.report.project.name}: part labels`;
  const file = await PdfFile.create(title, { ...options, paperName: sheet.paperName });
  file.disablePrintScaling();
  const labels = await listLabels(source.report, options.task);
  const labelsPerPage = countLabelsPerPage(sheet);
  for (let startIndex = 0; startIndex < labels.length; startIndex += labelsPerPage) {
    await options.task.yieldIfDue((DRAWN_FRACTION * startIndex) / labels.length);
    const canvas = file.addPage();
    const pageLabels = labels.slice(startIndex, startIndex + labelsPerPage);
    for (const [index, label] of pageLabels.entries()) {
      drawLabel(canvas, label, getLabelBounds(sheet, index), source);
      await options.task.yieldIfDue();
    }
  }
  return file.saveAsBase64();
}
