import { createMaterial } from '../../../src/store/materials/materialThunks';
import { addOffcut } from '../../../src/store/offcuts/offcutThunks';
import { addParts } from '../../../src/store/parts/partThunks';
import { createProject } from '../../../src/store/projects/projectThunks';
import { addStockItem, reserveOffcut } from '../../../src/store/stock/stockThunks';
import type { AppStore } from '../../../src/store/types';
import type { Offcut, PartValues } from '../../../src/types';
import { PLYWOOD } from '../builders/records';
import { unwrapValue } from '../unwrapValue';

export function buildPartValues(
  materialId: string,
  overrides: Partial<PartValues> = {},
): PartValues {
  return {
    name: 'Shelf',
    materialId,
    lengthMm: 560,
    widthMm: 300,
    quantity: 1,
    grain: 'fixed',
    bands: [],
    ...overrides,
  };
}

/** Creates a project with the parts Side, Shelf and Rail, and unlimited sheets of a new plywood. */
export function createCabinet(store: AppStore, name = 'Cabinet') {
  const materialId = store.dispatch(createMaterial(PLYWOOD)).id;
  const projectId = store.dispatch(createProject(name)).id;
  const partValues = ['Side', 'Shelf', 'Rail'].map(partName =>
    buildPartValues(materialId, { name: partName }),
  );
  const parts = unwrapValue(store.dispatch(addParts(projectId, partValues)));
  const stockItem = store.dispatch(
    addStockItem(projectId, {
      materialId,
      lengthMm: 2440,
      widthMm: 1220,
      grain: 'length',
      count: null,
      priceMinor: 4550,
    }),
  );
  return { projectId, materialId, parts, stockItem };
}

/** Adds a 900 × 700 offcut to the rack, and to the stock of `projectId` if that is given. */
export function createOffcut(store: AppStore, materialId: string, projectId?: string): Offcut {
  const { id } = store.dispatch(
    addOffcut({ materialId, lengthMm: 900, widthMm: 700, grain: 'length' }),
  );
  if (projectId) {
    unwrapValue(store.dispatch(reserveOffcut(projectId, id)));
  }
  return store.getState().offcuts[id];
}
