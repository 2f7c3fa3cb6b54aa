import type {
  BandType,
  CutProgress,
  Material,
  Offcut,
  Part,
  Project,
  Result,
  StockItem,
} from '../../types';
import type { ResultOverview } from '../../utils/report/resultOverview';

export type ById<Value> = Record<string, Value>;

/** The records of a project that are read only when it is opened. */
export interface ProjectContent {
  parts: Part[];
  stock: StockItem[];
  result: Result | null;
  cutProgress: CutProgress[];
}

export interface StoredContent extends ProjectContent {
  /** The result row exists but failed its checksum, so `result` is null. */
  isResultDamaged: boolean;
}

/** What is known about a project without reading its content. */
export interface ProjectOverview {
  /** The sum of the parts' quantities. */
  partCount: number;
  materialIds: string[];
  bandTypeIds: string[];
  result: ResultOverview | null;
  isOutOfDate: boolean;
  /** A shared record has changed since this overview was derived. */
  needsRefresh: boolean;
}

/** The records that are read at start-up. */
export interface Catalog {
  projects: ById<Project>;
  overviews: ById<ProjectOverview>;
  materials: ById<Material>;
  bandTypes: ById<BandType>;
  offcuts: ById<Offcut>;
}

export interface Records extends Catalog {
  /** A project without an entry is not in memory, and its stored content is left as it is. */
  contents: ById<ProjectContent>;
}
