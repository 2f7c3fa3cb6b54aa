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
  const labels = listLabels(source.report);
  const labelsPerPage = countLabelsPerPage(sheet);
  for (let startIndex = 0; startIndex < labels.length; startIndex += labelsPerPage) {
    await options.task.yieldIfDue((DRAWN_FRACTION * startIndex) / labels.length);
    const canvas = file.addPage();
    labels.slice(startIndex, startIndex + labelsPerPage).forEach((label, index) => {
      drawLabel(canvas, label, getLabelBounds(sheet, index), source);
    });
  }
  return file.saveAsBase64();
}
