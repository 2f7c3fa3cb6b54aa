import { createRandom, pickIndex, pickRandom } from '../../src/services/solver/model/random';
import type { PartEntry } from '../../src/store/projects/enterMaterialThunks';
import { BIRCH_BAND, BIRCH_PLYWOOD, MDF, OAK } from './materials';
import type { DemoMaterial, DemoProject } from './types';

const PART_NAMES = ['Side', 'Shelf', 'Rail', 'Bottom', 'Door', 'Back', 'Divider', 'Drawer front'];

export interface GeneratorOptions {
  projectCount: number;
  /** Part rows in each project. */
  rowCount: number;
  /** How many of the projects, from the newest, get a plan. */
  planCount: number;
  /** Replaces `rowCount` in the projects without a plan. */
  unplannedRowCount?: number;
}

/** Returns "Project 1" (the newest) onwards, each in three materials. The output is repeatable. */
export function generateProjects(options: GeneratorOptions): DemoProject[] {
  const { projectCount, rowCount, planCount, unplannedRowCount = rowCount } = options;
  const random = createRandom();

  function generateParts(count: number, isLinear: boolean): PartEntry[] {
    return Array.from({ length: count }, (_, index) => ({
      name: `${pickRandom(PART_NAMES, random)} ${index + 1}`,
      size: [200 + pickIndex(1000, random), isLinear ? undefined : 80 + pickIndex(520, random)],
      quantity: 1 + pickIndex(4, random),
    }));
  }

  function generateMaterials(totalRowCount: number): DemoMaterial[] {
    const mdfRowCount = Math.floor(totalRowCount * 0.2);
    const oakRowCount = Math.floor(totalRowCount * 0.1);
    const plywoodRowCount = totalRowCount - mdfRowCount - oakRowCount;
    return [
      {
        material: BIRCH_PLYWOOD,
        bandType: BIRCH_BAND,
        parts: generateParts(plywoodRowCount, false).map(part => ({ ...part, edges: ['L1'] })),
        stock: [{ size: [2440, 1220], priceMinor: 6800 }],
      },
      {
        material: MDF,
        parts: generateParts(mdfRowCount, false),
        stock: [{ size: [2440, 1220], priceMinor: 1900 }],
      },
      {
        material: OAK,
        parts: generateParts(oakRowCount, true),
        stock: [{ size: [2400], priceMinor: 1150 }],
      },
    ];
  }

  return Array.from({ length: projectCount }, (_, index) => ({
    name: `Project ${index + 1}`,
    settings: { units: 'mm', currency: 'GBP' },
    stage: index < planCount ? 'optimized' : 'entered',
    ageDays: index,
    materials: generateMaterials(index < planCount ? rowCount : unplannedRowCount),
  }));
}
