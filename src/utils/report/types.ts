import type {
  BandType,
  Job,
  JobStock,
  Layout,
  LayoutCopy,
  Material,
  Part,
  Plan,
  Project,
  Recut,
  StockGrain,
} from '../../types';
import type { PartProblem, SawSize } from '../jobs';

export type ReportPart = Part & SawSize;

export interface ReportUnplacedPart {
  partId: string;
  quantity: number;
  reason: PartProblem;
}

export interface ReportLayout {
  /** Stable for the life of the result. */
  id: string;
  /** Counted from 1 across all materials, with recuts last. */
  layoutNumber: number;
  material: Material;
  job: Job;
  stock: JobStock;
  layout: Layout;
  /** Parallel to `layout.remainders`: true for an offcut, false for waste. */
  isOffcutByRemainder: boolean[];
  yieldPercent: number;
  /** Set when this layout replaces a spoiled piece. */
  recut: Recut | null;
}

/** A physical offcut that is left after all cutting. `lengthMm` is its longer side. */
export interface ReportOffcut extends LayoutCopy {
  remainderIndex: number;
  lengthMm: number;
  widthMm: number | null;
  grain: StockGrain;
}

export interface BandingTotal {
  bandType: BandType | null;
  /** Includes the allowance of each edge. */
  lengthMm: number;
  edgeCount: number;
  costMinor: number | null;
}

export interface StockUsage {
  stock: JobStock;
  count: number;
  /** Null for a rack offcut and for stock without a price. */
  costMinor: number | null;
}

export interface Badge {
  isProven: boolean;
  /** For example "Fewest possible" or "Within 1 of lower bound". */
  label: string;
  /** For example "with rip cuts first". */
  condition: string | null;
}

/** Areas are mm² for a sheet material, and lengths in mm for a linear one. Recuts are included. */
export interface MaterialReport {
  material: Material;
  job: Job;
  plan: Plan;
  layouts: ReportLayout[];
  newStock: StockUsage[];
  rackOffcutsUsed: StockUsage[];
  newStockCount: number;
  stockArea: number;
  /** A spoiled piece counts as waste. */
  partArea: number;
  offcutArea: number;
  wasteArea: number;
  yieldPercent: number;
  offcuts: ReportOffcut[];
  cutCount: number;
  /** Null if any new stock in use has no price. */
  stockCostMinor: number | null;
  banding: BandingTotal[];
  /** Null when nothing can be claimed, as when stock ran out. */
  badge: Badge | null;
  unplacedParts: ReportUnplacedPart[];
}

/** A result joined with its input: the one source of the result screens and the exports. */
export interface Report {
  resultId: string;
  /** When false, the records below come from the result's snapshot. */
  isCurrent: boolean;
  project: Project;
  parts: ReportPart[];
  partsById: Record<string, ReportPart>;
  bandTypesById: Record<string, BandType>;
  materials: MaterialReport[];
  /** Ordered by `layoutNumber`. */
  layouts: ReportLayout[];
  recuts: Recut[];
  /** Per band type, over all materials. */
  banding: BandingTotal[];
}
