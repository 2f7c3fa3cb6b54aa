import { createTestServices } from '../../../tests/support';
import { buildBands, buildBandType } from '../../../tests/support/builders/records';
import {
  createCabinet,
  createOffcut,
  restartStore,
  startStore,
} from '../../../tests/support/store';
import { updatePart } from '../parts/partThunks';
import { deleteProject, duplicateProject } from '../projects/projectThunks';
import { selectMaterials } from './materialsSlice';
import { createBandType, deleteBandType, deleteMaterial } from './materialThunks';

it('refuses to delete a material in use, naming the projects', async () => {
  const store = await startStore();
  const { projectId, materialId } = createCabinet(store);
  await store.dispatch(duplicateProject(projectId));
  expect(store.dispatch(deleteMaterial(materialId))).toEqual({
    isValid: false,
    problem: 'Birch plywood can’t be deleted while it is used in “Cabinet (copy)” and “Cabinet”.',
  });
});

it('refuses to delete a band type that an unloaded project uses', async () => {
  const services = createTestServices();
  const firstStore = await startStore(services);
  const { projectId, parts } = createCabinet(firstStore);
  const bandType = firstStore.dispatch(createBandType(buildBandType()));
  firstStore.dispatch(updatePart(projectId, parts[0].id, { bands: buildBands(bandType.id) }));
  const store = await restartStore(firstStore, services);
  expect(store.dispatch(deleteBandType(bandType.id))).toEqual({
    isValid: false,
    problem: 'White ABS can’t be deleted while it is used in “Cabinet”.',
  });
});

it('refuses to delete a material that has offcuts on the rack', async () => {
  const store = await startStore();
  const { projectId, materialId } = createCabinet(store);
  createOffcut(store, materialId);
  store.dispatch(deleteProject(projectId));
  expect(store.dispatch(deleteMaterial(materialId))).toEqual({
    isValid: false,
    problem: 'Birch plywood can’t be deleted while the rack has offcuts of it.',
  });
});

it('deletes a material that nothing uses', async () => {
  const store = await startStore();
  const { projectId, materialId } = createCabinet(store);
  store.dispatch(deleteProject(projectId));
  store.dispatch(deleteMaterial(materialId));
  expect(selectMaterials(store.getState())).toEqual([]);
});
