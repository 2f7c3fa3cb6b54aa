export { getBadge } from './badge';
export { buildReport } from './buildReport';
export { describeRecutSource } from './describeRecutSource';
export { DEFAULT_MINIMUM_OFFCUT_SIZE, getCopyKey, getLayoutId, getStockArea } from './layouts';
export { getRemainderKey } from './offcuts';
export { formatMaterialAmount, formatPercent, formatStockCount } from './wording';
export type * from './types';
