import type {
  JobStock,
  LayoutCopy,
  MaterialKind,
  MaterialPlan,
  MinimumOffcutSize,
  Plan,
  OffcutSave,
  ProjectInput,
  Rectangle,
  Recut,
  Result,
} from '../../types';
import { indexById, sumBy } from '../collections';
import { toLengthUnits } from '../length';
import type { ReportLayout } from './types';

export const DEFAULT_MINIMUM_OFFCUT_SIZE: MinimumOffcutSize = {
  lengthMm: 150,
  widthMm: 150,
  linearLengthMm: 300,
};

/** The id of `result.materialPlans[planIndex].plan.layouts[layoutIndex]`. */
export function getLayoutId(planIndex: number, layoutIndex: number): string {
  return `${planIndex}-${layoutIndex}`;
}

/** Identifies one physical sheet or length within a result. */
export function getCopyKey({ layoutId, copyIndex }: LayoutCopy): string {
  return `${layoutId}/${copyIndex}`;
}

/** Linear stock counts as 1 mm wide. */
export function getStockArea(stock: Pick<JobStock, 'lengthMm' | 'widthMm'>): number {
  return stock.lengthMm * (stock.widthMm ?? 1);
}

/** The price or the area of one piece of new `stock`, whichever `plan.objective` names. */
export function getObjectiveValue(stock: JobStock, plan: Plan): number {
  return plan.objective === 'cost' ? (stock.priceMinor ?? 0) : getStockArea(stock);
}

export function getPlacedArea(placements: Rectangle[]): number {
  return sumBy(placements, ({ width, height }) => width * height);
}

/** Whether `remainder` is large enough to keep. */
export function isOffcut(
  remainder: Rectangle,
  kind: MaterialKind,
  minimum: MinimumOffcutSize,
): boolean {
  function coversSize(lengthMm: number, widthMm: number): boolean {
    return (
      toLengthUnits(remainder.width) >= toLengthUnits(lengthMm) &&
      toLengthUnits(remainder.height) >= toLengthUnits(widthMm)
    );
  }
  return kind === 'linear'
    ? coversSize(minimum.linearLengthMm, 0)
    : coversSize(minimum.lengthMm, minimum.widthMm) ||
        coversSize(minimum.widthMm, minimum.lengthMm);
}

export function findOffcutSave(result: Result, materialId: string): OffcutSave | undefined {
  return result.offcutSaves.find(save => save.materialId === materialId);
}

/** Returns every layout of `result`, numbered from 1, with recuts last, at the prices of `input`. */
export function buildReportLayouts(
  result: Result,
  input: ProjectInput,
  minimumOffcutSize: MinimumOffcutSize,
): ReportLayout[] {
  const materialsById = indexById(input.materials);
  const pricesByStockId = new Map(input.stock.map(item => [item.id, item.priceMinor]));
  const layouts: ReportLayout[] = [];

  function addLayouts(materialPlan: MaterialPlan, planIndex: number, recut: Recut | null): void {
    const { materialId, job, plan } = materialPlan;
    const minimum = findOffcutSave(result, materialId)?.minimumOffcutSize ?? minimumOffcutSize;
    const stockById = indexById(
      job.stock.map(stock => ({ ...stock, priceMinor: pricesByStockId.get(stock.id) ?? null })),
    );
    plan.layouts.forEach((layout, layoutIndex) => {
      const stock = stockById[layout.stockItemId];
      layouts.push({
        id: recut?.id ?? getLayoutId(planIndex, layoutIndex),
        layoutNumber: layouts.length + 1,
        material: materialsById[materialId],
        job,
        stock,
        layout,
        isOffcutByRemainder: layout.remainders.map(remainder =>
          isOffcut(remainder, job.kind, minimum),
        ),
        yieldPercent: (100 * getPlacedArea(layout.placements)) / getStockArea(stock),
        recut,
      });
    });
  }

  result.materialPlans.forEach((materialPlan, index) => addLayouts(materialPlan, index, null));
  result.recuts.forEach((recut, index) => addLayouts(recut, index, recut));
  return layouts;
}
