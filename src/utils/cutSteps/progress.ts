import type { CutProgress, LayoutCopy } from '../../types';
import type { ReportLayout } from '../report/types';

type PlannedLayout = Pick<ReportLayout, 'id' | 'layout'>;

/** The first unchecked step after `afterStepNumber`, wrapping to step 1. Null if all are checked. */
export function findOpenStepNumber(
  stepCount: number,
  checkedStepNumbers: ReadonlySet<number>,
  afterStepNumber = 0,
): number | null {
  for (let offset = 0; offset < stepCount; offset++) {
    const stepNumber = ((afterStepNumber + offset) % stepCount) + 1;
    if (!checkedStepNumbers.has(stepNumber)) return stepNumber;
  }
  return null;
}

/** The number of checked steps by copy index. A copy without one is absent. */
export function countCheckedSteps(layoutId: string, progress: CutProgress[]): Map<number, number> {
  return new Map(
    progress
      .filter(entry => entry.layoutId === layoutId)
      .map(entry => [entry.copyIndex, entry.checkedStepNumbers.length]),
  );
}

/** The first copy with an unchecked step. Null if there is none. */
export function findOpenCopyIndex(
  { id, layout }: PlannedLayout,
  progress: CutProgress[],
): number | null {
  const checkedCounts = countCheckedSteps(id, progress);
  for (let copyIndex = 0; copyIndex < layout.repeatCount; copyIndex++) {
    if ((checkedCounts.get(copyIndex) ?? 0) < layout.cuts.length) return copyIndex;
  }
  return null;
}

/** The first open copy of layout `layoutId` or of a later one, wrapping to the first layout. */
export function findNextOpenCopy(
  layouts: PlannedLayout[],
  layoutId: string,
  progress: CutProgress[],
): LayoutCopy | null {
  const startIndex = layouts.findIndex(layout => layout.id === layoutId);
  for (const layout of [...layouts.slice(startIndex), ...layouts.slice(0, startIndex)]) {
    const copyIndex = findOpenCopyIndex(layout, progress);
    if (copyIndex !== null) return { layoutId: layout.id, copyIndex };
  }
  return null;
}
