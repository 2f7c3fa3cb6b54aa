import type { DisplayFormat, MaterialKind } from '../../types';
import { STOCK_NOUNS } from '../jobs';
import { formatArea, formatLongLength } from '../length';
import { formatCount } from '../text';

export const OUT_OF_DATE_TEXT = 'Out of date — re-optimize';
export const RACK_SOURCE_TEXT = 'From an offcut on your rack';

/** For example "5 sheets" or "1 length". */
export function formatStockCount(count: number, kind: MaterialKind): string {
  return formatCount(count, STOCK_NOUNS[kind]);
}

/** Formats an area of `MaterialReport`, which is a length for a linear material. */
export function formatMaterialAmount(
  area: number,
  kind: MaterialKind,
  format: DisplayFormat,
): string {
  return kind === 'sheet' ? formatArea(area, format) : formatLongLength(area, format);
}

export function formatPercent(percent: number): string {
  return `${Math.round(percent)}%`;
}
