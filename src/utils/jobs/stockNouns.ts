import type { JobStock, MaterialKind } from '../../types';

/** What the user calls one piece of stock. */
export const STOCK_NOUNS: Record<MaterialKind, string> = { sheet: 'sheet', linear: 'length' };

export function getStockNoun(stock: JobStock): string {
  if (stock.isOffcut) return 'offcut';
  return STOCK_NOUNS[stock.widthMm === null ? 'linear' : 'sheet'];
}
