import type { Material, MaterialPlan } from '../../types';
import { groupBy, sumBy } from '../collections';
import { hasSawSize } from '../jobs';
import { getBadge } from './badge';
import { getPlacedArea, getStockArea } from './layouts';
import { listReportOffcuts } from './offcuts';
import type {
  BandingTotal,
  MaterialReport,
  ReportLayout,
  ReportPart,
  ReportUnplacedPart,
  StockUsage,
} from './types';

interface MaterialRecords {
  material: Material;
  parts: ReportPart[];
  /** Recuts included. */
  layouts: ReportLayout[];
  banding: BandingTotal[];
}

function getStockUsage(layouts: ReportLayout[]): StockUsage[] {
  // An offcut of this plan is part of stock that is already counted.
  const countedLayouts = layouts.filter(({ recut }) => recut?.source.kind !== 'plan-offcut');
  return [...groupBy(countedLayouts, ({ stock }) => stock.id).values()].map(stockLayouts => {
    const { stock } = stockLayouts[0];
    const count = sumBy(stockLayouts, ({ layout }) => layout.repeatCount);
    const costMinor = stock.isOffcut || stock.priceMinor === null ? null : count * stock.priceMinor;
    return { stock, count, costMinor };
  });
}

function listUnplacedParts({ plan }: MaterialPlan, parts: ReportPart[]): ReportUnplacedPart[] {
  const partsWithoutSawSize = parts
    .filter(part => !hasSawSize(part))
    .map(({ id, quantity }) => ({ partId: id, quantity, reason: 'banding-too-thick' as const }));
  return [...plan.unplacedParts, ...partsWithoutSawSize];
}

export function buildMaterialReport(
  materialPlan: MaterialPlan,
  { material, parts, layouts, banding }: MaterialRecords,
): MaterialReport {
  const { job, plan } = materialPlan;
  const usage = getStockUsage(layouts);
  const newStock = usage.filter(({ stock }) => !stock.isOffcut);
  const newStockCount = sumBy(newStock, ({ count }) => count);
  const offcuts = listReportOffcuts(layouts);

  const stockArea = sumBy(usage, ({ stock, count }) => count * getStockArea(stock));
  const partArea = sumBy(
    plan.layouts,
    layout => layout.repeatCount * getPlacedArea(layout.placements),
  );
  const offcutArea = sumBy(offcuts, getStockArea);

  const isProofApplicable =
    layouts.length > 0 &&
    !plan.unplacedParts.some(({ reason }) => reason === 'stock-ran-out') &&
    !layouts.some(({ recut }) => recut?.source.kind === 'new-stock');

  return {
    material,
    job,
    plan,
    layouts,
    newStock,
    rackOffcutsUsed: usage.filter(({ stock }) => stock.isOffcut),
    newStockCount,
    stockArea,
    partArea,
    offcutArea,
    wasteArea: Math.max(0, stockArea - partArea - offcutArea),
    yieldPercent: stockArea > 0 ? (100 * partArea) / stockArea : 0,
    offcuts,
    cutCount: sumBy(layouts, ({ layout }) => layout.repeatCount * layout.cuts.length),
    stockCostMinor: newStock.some(({ costMinor }) => costMinor === null)
      ? null
      : sumBy(newStock, ({ costMinor }) => costMinor ?? 0),
    banding,
    badge: isProofApplicable ? getBadge(job, plan.proof, newStockCount) : null,
    unplacedParts: listUnplacedParts(materialPlan, parts),
  };
}
