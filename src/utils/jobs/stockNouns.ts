import type { MaterialKind } from '../../types';

/** What the user calls one piece of stock. */
export const STOCK_NOUNS: Record<MaterialKind, string> = { sheet: 'sheet', linear: 'length' };
