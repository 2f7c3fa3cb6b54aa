import type { Services } from '../../../src/services/types';
import { createBandType, createMaterial } from '../../../src/store/materials/materialThunks';
import { selectRackOffcuts } from '../../../src/store/offcuts/offcutsSlice';
import { addOffcut, type OffcutValues } from '../../../src/store/offcuts/offcutThunks';
import { optimizeProject } from '../../../src/store/optimization/optimizationThunks';
import { addParts } from '../../../src/store/parts/partThunks';
import { createProject } from '../../../src/store/projects/projectThunks';
import { selectReport } from '../../../src/store/results/reportSelectors';
import { selectResult } from '../../../src/store/results/resultsSlice';
import { addStockItem } from '../../../src/store/stock/stockThunks';
import { buildProjectInput, type InputOverrides } from '../builders/records';
import { createTestServices } from '../createTestServices';
import { startStore } from './lifecycle';

function omitKeys<Value extends object, Key extends keyof Value>(value: Value, keys: Key[]) {
  const entries = Object.entries(value).filter(([key]) => !keys.includes(key as Key));
  return Object.fromEntries(entries) as Omit<Value, Key>;
}

/** Starts a store and enters the project of `buildProjectInput(overrides)` through its thunks. */
export async function createProjectStore(
  overrides: InputOverrides = {},
  serviceOverrides: Partial<Services> = {},
) {
  const input = buildProjectInput(overrides);
  const services = createTestServices(serviceOverrides);
  const store = await startStore(services);
  const { dispatch, getState } = store;

  const storeIds = new Map<string | null, string>();
  for (const { id, ...values } of input.materials) {
    storeIds.set(id, dispatch(createMaterial(values)).id);
  }
  for (const { id, ...values } of input.bandTypes) {
    storeIds.set(id, dispatch(createBandType(values)).id);
  }
  const projectId = dispatch(createProject(input.project.name, overrides.project)).id;
  const partValues = input.parts.map(part => ({
    ...omitKeys(part, ['id', 'projectId', 'partNumber', 'sortIndex']),
    materialId: storeIds.get(part.materialId)!,
    bands: part.bands.map(band => ({ ...band, bandTypeId: storeIds.get(band.bandTypeId) ?? null })),
  }));
  const addedParts = dispatch(addParts(projectId, partValues));
  for (const item of input.stock) {
    const values = omitKeys(item, ['id', 'projectId', 'offcutId']);
    dispatch(addStockItem(projectId, { ...values, materialId: storeIds.get(item.materialId)! }));
  }
  const materialId = partValues[0]?.materialId;

  return {
    services,
    store,
    dispatch,
    getState,
    projectId,
    /** The material of the first part. */
    materialId,
    partIds: addedParts.isValid ? addedParts.value.map(part => part.id) : [],
    getResult: () => selectResult(getState(), projectId),
    getReport: () => selectReport(getState(), projectId)!,
    getRack: () => selectRackOffcuts(getState()),
    addRackOffcut: (values: Partial<OffcutValues> = {}) =>
      dispatch(addOffcut({ materialId, lengthMm: 900, widthMm: 600, grain: 'length', ...values })),
  };
}

export type ProjectStore = Awaited<ReturnType<typeof createProjectStore>>;

export async function createOptimizedStore(
  ...parameters: Parameters<typeof createProjectStore>
): Promise<ProjectStore> {
  const projectStore = await createProjectStore(...parameters);
  await projectStore.dispatch(optimizeProject(projectStore.projectId));
  return projectStore;
}
