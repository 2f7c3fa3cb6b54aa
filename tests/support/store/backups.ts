import { createBackup, restoreBackup } from '../../../src/store/backup/backupThunks';
import { createBandType } from '../../../src/store/materials/materialThunks';
import { optimizeProject } from '../../../src/store/optimization/optimizationThunks';
import { updatePart } from '../../../src/store/parts/partThunks';
import { recutPiece } from '../../../src/store/recuts/recutThunks';
import { setStepChecked } from '../../../src/store/results/cutProgressSlice';
import type { AppStore } from '../../../src/store/types';
import { buildBands, buildBandType } from '../builders/records';
import type { TestServices } from '../createTestServices';
import { unwrapValue } from '../unwrapValue';
import { createFaultyServices } from './faults';
import { startStore } from './lifecycle';
import { createCabinet, createOffcut } from './projects';

export async function createBackupText(store: AppStore): Promise<string> {
  return unwrapValue(await store.dispatch(createBackup())).content;
}

export function restoreFile(store: AppStore, services: TestServices, content: string | Uint8Array) {
  services.setPickedFile('backup.json', content);
  return store.dispatch(restoreBackup());
}

/** Creates a project with every kind of record: banding, a rack offcut, a recut, a checked step. */
export async function createCabinetInProgress(store: AppStore) {
  const { projectId, materialId, parts } = createCabinet(store);
  const bandTypeId = store.dispatch(createBandType(buildBandType({ thicknessMm: 1 }))).id;
  store.dispatch(updatePart(projectId, parts[0].id, { bands: buildBands(bandTypeId, ['L1']) }));
  const offcutId = createOffcut(store, materialId, projectId).id;
  await store.dispatch(optimizeProject(projectId));
  const copy = { layoutId: '0-0', copyIndex: 0 };
  unwrapValue(await store.dispatch(recutPiece(projectId, { ...copy, placementIndex: 0 })));
  store.dispatch(setStepChecked({ projectId, ...copy, stepNumber: 1, isChecked: true }));
  return { projectId, materialId, offcutId, parts };
}

export async function startPhone() {
  const services = createFaultyServices();
  const store = await startStore(services);
  const restore = async (text: string) => unwrapValue(await restoreFile(store, services, text));
  return { services, store, restore };
}

/** Returns a phone with one project, and a backup of it. */
export async function startBackedUpPhone() {
  const phone = await startPhone();
  const cabinet = await createCabinetInProgress(phone.store);
  return { ...phone, ...cabinet, backupText: await createBackupText(phone.store) };
}
