import { sumBy } from '../../utils/collections';
import type { Report } from '../../utils/report';
import { formatInteger } from '../../utils/text';
import type { ExportRequest } from './createExportFile';

/** For the PDF and the text. A repeated layout counts once. */
export const MAX_LAYOUT_COUNT = 1_000;
export const MAX_CUT_COUNT = 20_000;
export const MAX_LABEL_COUNT = 10_000;

/** One per physical piece, recuts included. */
export function countLabels(report: Report): number {
  return sumBy(report.layouts, ({ layout }) => layout.repeatCount * layout.placements.length);
}

/** Words for the user why `report` cannot be exported as `kind`, or returns null if it can. */
export function findExportProblem(report: Report, kind: ExportRequest['kind']): string | null {
  if (kind === 'pdf' || kind === 'text') {
    const cutCount = sumBy(report.layouts, ({ layout }) => layout.cuts.length);
    const excess =
      describeExcess(report.layouts.length, MAX_LAYOUT_COUNT, 'layouts') ??
      describeExcess(cutCount, MAX_CUT_COUNT, 'cuts');
    return excess && `${excess} Export it as CSV, or split the project.`;
  }
  if (kind === 'labels') {
    const labelCount = countLabels(report);
    if (labelCount === 0) return 'No part is in the plan, so there are no labels to print.';
    const excess = describeExcess(labelCount, MAX_LABEL_COUNT, 'labels');
    return excess && `${excess} Split the project to print them.`;
  }
  return null;
}

function describeExcess(count: number, maxCount: number, noun: string): string | null {
  if (count <= maxCount) return null;
  return `This plan has ${formatInteger(count)} ${noun}, and this export holds up to ${formatInteger(maxCount)}.`;
}
