import type { MaterialEntry } from '../../src/store/projects/enterMaterialThunks';
import type { ProjectChanges } from '../../src/store/projects/projectThunks';
import type { BandType } from '../../src/types';
import type { SizeInUnits } from '../../src/utils/stockSizes';

export interface DemoMaterial extends MaterialEntry {
  bandType?: Omit<BandType, 'id'>;
  /** Put on the rack, and left free. */
  offcuts?: SizeInUnits[];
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
