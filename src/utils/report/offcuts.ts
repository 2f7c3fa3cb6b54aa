import type { JobStock, LayoutCopy, Rectangle, StockGrain } from '../../types';
import { getCopyKey } from './layouts';
import type { ReportLayout, ReportOffcut } from './types';

const ROTATED_GRAIN: Record<StockGrain, StockGrain> = {
  length: 'width',
  width: 'length',
  none: 'none',
};

/** Identifies one physical remainder within a result. */
export function getRemainderKey(remainder: LayoutCopy & { remainderIndex: number }): string {
  return `${getCopyKey(remainder)}/${remainder.remainderIndex}`;
}

function getOffcutShape(
  { width, height }: Rectangle,
  stock: JobStock,
): Pick<ReportOffcut, 'lengthMm' | 'widthMm' | 'grain'> {
  if (stock.widthMm === null) {
    return { lengthMm: width, widthMm: null, grain: stock.grain };
  }
  return width >= height
    ? { lengthMm: width, widthMm: height, grain: stock.grain }
    : { lengthMm: height, widthMm: width, grain: ROTATED_GRAIN[stock.grain] };
}

/** Lists the offcuts of every copy of `layouts`, except those that a recut among them uses. */
export function listReportOffcuts(layouts: ReportLayout[]): ReportOffcut[] {
  const usedKeys = new Set(
    layouts.flatMap(({ recut }) =>
      recut?.source.kind === 'plan-offcut' ? [getRemainderKey(recut.source)] : [],
    ),
  );
  const offcuts: ReportOffcut[] = [];
  for (const { id: layoutId, layout, stock, isOffcutByRemainder } of layouts) {
    layout.remainders.forEach((remainder, remainderIndex) => {
      if (isOffcutByRemainder[remainderIndex]) {
        const shape = getOffcutShape(remainder, stock);
        for (let copyIndex = 0; copyIndex < layout.repeatCount; copyIndex++) {
          offcuts.push({ layoutId, copyIndex, remainderIndex, ...shape });
        }
      }
    });
  }
  return usedKeys.size === 0
    ? offcuts
    : offcuts.filter(offcut => !usedKeys.has(getRemainderKey(offcut)));
}
