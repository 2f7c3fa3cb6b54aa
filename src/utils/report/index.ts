export { getBadge } from './badge';
export { buildReport, countUnplacedParts } from './buildReport';
export {
  describeRecutSource,
  findRecutOfPiece,
  hasDependentRecut,
  listRecutsOfCopy,
} from './recuts';
export {
  findUsedOffcutIds,
  getRackChanges,
  getReversalChanges,
  getSavedOffcutId,
  type RackChanges,
} from './rackChanges';
export {
  DEFAULT_MINIMUM_OFFCUT_SIZE,
  findOffcutSave,
  getCopyKey,
  getLayoutId,
  getObjectiveValue,
  getPlacedArea,
  getStockArea,
  isOffcut,
} from './layouts';
export { getRemainderKey } from './offcuts';
export {
  formatMaterialAmount,
  formatPercent,
  formatStockCount,
  OUT_OF_DATE_TEXT,
  RACK_SOURCE_TEXT,
} from './wording';
export type * from './types';
