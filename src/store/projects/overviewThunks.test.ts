import { buildBands, buildBandType } from '../../../tests/support/builders/records';
import {
  createCabinet,
  createFaultyServices,
  createOffcut,
  restartStore,
  startStore,
} from '../../../tests/support/store';
import { createBandType, updateBandType, updateMaterial } from '../materials/materialThunks';
import { deleteOffcut } from '../offcuts/offcutThunks';
import { optimizeProject } from '../optimization/optimizationThunks';
import { updatePart } from '../parts/partThunks';
import type { AppStore } from '../types';
import { selectProjectList } from './projectSelectors';

/** Returns a restarted store with an optimized project that is not loaded. */
async function restartWithResult() {
  const services = createFaultyServices();
  const firstStore = await startStore(services);
  const { projectId, materialId, parts } = createCabinet(firstStore);
  const bandTypeId = firstStore.dispatch(createBandType(buildBandType())).id;
  firstStore.dispatch(updatePart(projectId, parts[0].id, { bands: buildBands(bandTypeId) }));
  const offcutId = createOffcut(firstStore, materialId, projectId).id;
  await firstStore.dispatch(optimizeProject(projectId));
  const store = await restartStore(firstStore, services);
  return { services, store, materialId, bandTypeId, offcutId };
}

/** The refresh runs in the background, and the test database answers in microtasks. */
async function getSettledOverview(store: AppStore) {
  await new Promise(resolve => setImmediate(resolve));
  return selectProjectList(store.getState())[0].overview;
}

it('describes a project that is not loaded', async () => {
  const { store } = await restartWithResult();
  expect(await getSettledOverview(store)).toMatchObject({
    partCount: 3,
    isOutOfDate: false,
    result: { thumbnail: expect.anything() },
  });
});

it('marks an unloaded project out of date when its material’s kerf changes', async () => {
  const { store, materialId } = await restartWithResult();
  store.dispatch(updateMaterial(materialId, { kerfMm: 0 }));
  expect((await getSettledOverview(store)).isOutOfDate).toBe(true);
});

it('marks an unloaded project current again when the change is reverted', async () => {
  const { store, materialId } = await restartWithResult();
  store.dispatch(updateMaterial(materialId, { kerfMm: 0 }));
  await getSettledOverview(store);
  store.dispatch(updateMaterial(materialId, { kerfMm: null }));
  expect((await getSettledOverview(store)).isOutOfDate).toBe(false);
});

it('marks an unloaded project out of date when its band’s thickness changes', async () => {
  const { store, bandTypeId } = await restartWithResult();
  store.dispatch(updateBandType(bandTypeId, { thicknessMm: 2 }));
  expect((await getSettledOverview(store)).isOutOfDate).toBe(true);
});

it('marks an unloaded project out of date when its offcut is deleted', async () => {
  const { store, offcutId } = await restartWithResult();
  store.dispatch(deleteOffcut(offcutId));
  expect((await getSettledOverview(store)).isOutOfDate).toBe(true);
});

it('reads no project when a material is only renamed', async () => {
  const { services, store, materialId } = await restartWithResult();
  services.queries.length = 0;
  store.dispatch(updateMaterial(materialId, { name: 'Plywood' }));
  await getSettledOverview(store);
  expect(services.queries).toEqual([]);
});

it('finishes an interrupted refresh at the next start-up', async () => {
  const { services, store, materialId } = await restartWithResult();
  services.faults.isReadFailing = true;
  store.dispatch(updateMaterial(materialId, { kerfMm: 0 }));
  await getSettledOverview(store);
  services.faults.isReadFailing = false;
  const restartedStore = await restartStore(store, services);
  expect((await getSettledOverview(restartedStore)).isOutOfDate).toBe(true);
});

it('derives a damaged overview again', async () => {
  const { services, store } = await restartWithResult();
  const expectedOverview = await getSettledOverview(store);
  const connection = await services.openDatabase();
  await connection.executeTransaction([{ sql: 'UPDATE overviews SET json = substr(json, 1, 9)' }]);
  expect(await getSettledOverview(await startStore(services))).toEqual(expectedOverview);
});
