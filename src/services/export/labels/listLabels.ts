import { listPartsInCuttingOrder } from '../../../utils/cutSteps';
import type { Report, ReportLayout, ReportPart } from '../../../utils/report';
import type { TimeSlicer } from '../../TimeSlicer';

/** One physical piece. */
export interface Label {
  part: ReportPart;
  layout: ReportLayout;
  copyIndex: number;
  isRotated: boolean;
}

function listLayoutLabels(layout: ReportLayout, report: Report): Label[] {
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
}

/** One label per piece, in the order in which the saw frees them. */
export async function listLabels(report: Report, slicer: TimeSlicer): Promise<Label[]> {
  return (await slicer.mapItems(report.layouts, layout => listLayoutLabels(layout, report))).flat();
}
