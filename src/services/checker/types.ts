import type { Job, JobPart, JobStock, Layout } from '../../types';
import type { UnitRectangle } from '../../utils/replayCuts';

type Rule =
  | 'structure'
  | 'quantity'
  | 'stock-count'
  | 'empty-layout'
  | 'size'
  | 'grain'
  | 'bounds'
  | 'overlap'
  | 'kerf'
  | 'trim-cuts'
  | 'cut-kind'
  | 'cut-size'
  | 'replay'
  | 'area-balance'
  | 'stage-limit'
  | 'first-cut';

export interface Violation {
  rule: Rule;
  message: string;
}

/** A layout with its references resolved and its rectangles in integer units. */
export interface ResolvedLayout {
  job: Job;
  stock: JobStock;
  partsById: Map<string, JobPart>;
  layout: Layout;
  /** The stock less its trim. */
  usable: UnitRectangle;
  placements: UnitRectangle[];
  remainders: UnitRectangle[];
}
