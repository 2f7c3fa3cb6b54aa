import { sumBy } from '../../utils/collections';
import type { Report } from '../../utils/report';
import { formatInteger } from '../../utils/text';
import type { ExportRequest } from './createExportFile';

/** Over distinct layouts. About 400 pages. */
export const MAX_PDF_CUT_COUNT = 20_000;
export const MAX_LABEL_COUNT = 10_000;

/** One per physical piece, recuts included. */
export function countLabels(report: Report): number {
  return sumBy(report.layouts, ({ layout }) => layout.repeatCount * layout.placements.length);
}

/** Words for the user why `report` cannot be exported as `kind`, or returns null if it can. */
export function findExportProblem(report: Report, kind: ExportRequest['kind']): string | null {
  if (kind === 'pdf') {
    const cutCount = sumBy(report.layouts, ({ layout }) => layout.cuts.length);
    if (cutCount <= MAX_PDF_CUT_COUNT) return null;
    return `This plan lists ${formatInteger(cutCount)} cuts, and a PDF holds up to ${formatInteger(MAX_PDF_CUT_COUNT)}. Export it as CSV, or split the project.`;
  }
  if (kind === 'labels') {
    const labelCount = countLabels(report);
    if (labelCount === 0) return 'No part is in the plan, so there are no labels to print.';
    if (labelCount <= MAX_LABEL_COUNT) return null;
    return `This plan needs ${formatInteger(labelCount)} labels, and a PDF holds up to ${formatInteger(MAX_LABEL_COUNT)}. Split the project to print them.`;
  }
  return null;
}
