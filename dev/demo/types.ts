import type { ProjectChanges } from '../../src/store/projects/projectThunks';
import type { BandEdge, BandType, PartGrain } from '../../src/types';
import type { MaterialValues } from '../../src/utils/materials';

/** `[length, width]` in the project's units. A linear size has no width. */
export type DemoSize = [number, number?];

export interface DemoPart {
  name: string;
  size: DemoSize;
  quantity: number;
  /** Defaults to the material's. */
  grain?: PartGrain;
  edges?: BandEdge[];
}

interface DemoStock {
  size: DemoSize;
  priceMinor?: number;
  count?: number;
}

export interface DemoMaterial {
  material: MaterialValues;
  bandType?: Omit<BandType, 'id'>;
  parts: DemoPart[];
  stock: DemoStock[];
  /** Put on the rack, and left free. */
  offcuts?: DemoSize[];
}

/** How far the user has taken a project. Every stage but `entered` has a plan. */
export type DemoStage = 'entered' | 'optimized' | 'cutting' | 'offcuts-saved' | 'out-of-date';

export interface DemoProject {
  name: string;
  settings: ProjectChanges;
  materials: DemoMaterial[];
  stage: DemoStage;
  ageDays: number;
}
