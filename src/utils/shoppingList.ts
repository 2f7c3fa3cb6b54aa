import type { DisplayFormat, JobStock } from '../types';
import { getBandPriceUnit, toUnitPriceMinor } from './bandPrice';
import { sumBy } from './collections';
import { formatBandTypeName, formatLongLength, formatMaterialName, formatSize } from './length';
import { STOCK_GRAIN_LABELS } from './materials';
import { formatMoney } from './money';
import { countUnplacedParts, formatStockCount } from './report';
import type { BandingTotal, MaterialReport, Report, StockUsage } from './report';
import { formatCount } from './text';

/** One product, worded for the user. */
export interface ShoppingLine {
  /** The id of the stock item or band type. Null for banding with no type. */
  id: string | null;
  /** Null for banding. */
  stock: JobStock | null;
  /** "Birch plywood · 18 mm" */
  name: string;
  /** "2440 × 1220 mm" or "12 edges" */
  detail: string;
  /** "5 sheets" or "6.84 m" */
  quantity: string;
  /** "£68.00 each". Null without a price. */
  unitPrice: string | null;
  costMinor: number | null;
}

export interface ShoppingTotal {
  /** "Subtotal" while some line has no price. */
  label: 'Total' | 'Subtotal';
  /** Null when no line has a price. */
  amount: string | null;
  /** Says what `amount` omits. */
  note: string | null;
}

export interface ShoppingList {
  stock: ShoppingLine[];
  banding: ShoppingLine[];
  /** Offcuts from the rack, which are outside the total. */
  owned: ShoppingLine[];
  /** Null when there is nothing to buy. */
  total: ShoppingTotal | null;
  /** Set when `stock` does not cover every part. */
  unplacedWarning: string | null;
}

export function buildShoppingList(report: Report, format: DisplayFormat): ShoppingList {
  const stock = report.materials.flatMap(material =>
    material.newStock.map(usage => buildStockLine(material, usage, format)),
  );
  const owned = report.materials.flatMap(material =>
    material.rackOffcutsUsed.map(usage => buildStockLine(material, usage, format)),
  );
  const banding = report.banding.map(total => buildBandingLine(total, format));
  return {
    stock,
    banding,
    owned,
    total: buildTotal([...stock, ...banding], format),
    unplacedWarning: describeUnplacedCount(report),
  };
}

export function formatLineCost({ costMinor }: ShoppingLine, format: DisplayFormat): string {
  return costMinor === null ? 'No price' : formatMoney(costMinor, format);
}

function buildStockLine(
  { material, newStock }: MaterialReport,
  { stock, count, costMinor }: StockUsage,
  format: DisplayFormat,
): ShoppingLine {
  const size = formatSize(stock.lengthMm, stock.widthMm, format);
  const hasMixedGrain = newStock.some(usage => usage.stock.grain !== stock.grain);
  const isGrainStated = !stock.isOffcut && (stock.grain === 'width' || hasMixedGrain);
  const grain = STOCK_GRAIN_LABELS[stock.grain].toLowerCase();
  return {
    id: stock.id,
    stock,
    name: formatMaterialName(material, format),
    detail: isGrainStated ? `${size}, ${grain}` : size,
    quantity: stock.isOffcut
      ? formatCount(count, 'offcut')
      : formatStockCount(count, material.kind),
    unitPrice: costMinor === null ? null : `${formatMoney(costMinor / count, format)} each`,
    costMinor,
  };
}

function buildBandingLine(total: BandingTotal, format: DisplayFormat): ShoppingLine {
  const { bandType, costMinor } = total;
  const priceMinor = costMinor === null ? null : (bandType?.pricePerMeterMinor ?? null);
  return {
    id: bandType?.id ?? null,
    stock: null,
    name: formatBandTypeName(bandType, format),
    detail: formatCount(total.edgeCount, 'edge'),
    quantity: formatLongLength(total.lengthMm, format),
    unitPrice:
      priceMinor === null
        ? null
        : `${formatMoney(toUnitPriceMinor(priceMinor, format), format)} per ${getBandPriceUnit(format).symbol}`,
    costMinor,
  };
}

function buildTotal(lines: ShoppingLine[], format: DisplayFormat): ShoppingTotal | null {
  if (lines.length === 0) return null;
  const costs = lines.flatMap(line => line.costMinor ?? []);
  if (costs.length === 0) {
    return { label: 'Total', amount: null, note: 'Add prices to see a total.' };
  }
  const amount = formatMoney(sumBy(costs, Number), format);
  const unpricedCount = lines.length - costs.length;
  if (unpricedCount === 0) return { label: 'Total', amount, note: null };
  const note = `Leaves out ${formatCount(unpricedCount, 'item')} with no price.`;
  return { label: 'Subtotal', amount, note };
}

function describeUnplacedCount(report: Report): string | null {
  const count = countUnplacedParts(report);
  if (count === 0) return null;
  const parts = formatCount(count, 'part is', 'parts are');
  return `${parts} not in the plan, so this list has no stock for ${count === 1 ? 'it' : 'them'}.`;
}
