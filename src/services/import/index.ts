export { countColumns } from './columns/profileColumn';
export {
  assignColumn,
  findColumnField,
  getDataRows,
  hasLengthColumn,
  proposeMapping,
} from './columns/proposeMapping';

export { readPartList } from './parts/readPartList';
export type { MaterialChoices, MaterialGroup } from './records/matchMaterials';
export { planImport, type ImportPlan, type ImportTarget } from './records/planImport';
export { readTable } from './table/readTable';
export type * from './types';
