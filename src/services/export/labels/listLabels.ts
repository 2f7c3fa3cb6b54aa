import { listPartsInCuttingOrder } from '../../../utils/cutSteps';
import type { Report, ReportLayout, ReportPart } from '../../../utils/report';

/** One physical piece. */
export interface Label {
  part: ReportPart;
  layout: ReportLayout;
  copyIndex: number;
  isRotated: boolean;
}

/** One label per piece, in the order in which the saw frees them. */
export function listLabels(report: Report): Label[] {
  return report.layouts.flatMap(layout => {
    const placements = listPartsInCuttingOrder(layout).map(
      ({ placementIndex }) => layout.layout.placements[placementIndex],
    );
    return Array.from({ length: layout.layout.repeatCount }, (_, copyIndex) =>
      placements.map(({ partId, isRotated }) => ({
        part: report.partsById[partId],
        layout,
        copyIndex,
        isRotated,
      })),
    ).flat();
  });
}
