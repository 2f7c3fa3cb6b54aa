import { createTestServices, unwrapValue } from '../../../tests/support';
import { METRIC_LOCALE } from '../../../tests/support/builders/records';
import {
  createCabinet,
  createFaultyServices,
  createOffcut,
  restartStore,
  startStore,
} from '../../../tests/support/store';
import { selectFreeOffcuts } from '../offcuts/offcutsSlice';
import { selectParts } from '../parts/partsSlice';
import { deletePart } from '../parts/partThunks';
import { selectStock } from '../stock/stockSlice';
import { selectProjectLoadStatus } from './projectLoadsSlice';
import { selectProjectList } from './projectSelectors';
import {
  createProject,
  deleteProject,
  duplicateProject,
  loadProject,
  renameProject,
  updateProject,
} from './projectThunks';

describe('createProject', () => {
  it('gives a metric project a 3 mm kerf', async () => {
    const store = await startStore();
    expect(store.dispatch(createProject('Desk'))).toMatchObject({ units: 'mm', kerfMm: 3 });
  });

  it('takes inches, a 1/8 inch kerf and the currency from a US locale', async () => {
    const locale = { ...METRIC_LOCALE, currency: 'USD', usesMetricSystem: false };
    const store = await startStore(createTestServices({ locale }));
    expect(store.dispatch(createProject('Desk'))).toMatchObject({
      units: 'in_frac',
      kerfMm: 3.175,
      currency: 'USD',
    });
  });
});

describe('updateProject', () => {
  it('leaves stored lengths as they are when the units change', async () => {
    const store = await startStore();
    const { projectId, parts } = createCabinet(store);
    store.dispatch(updateProject(projectId, { units: 'in_frac' }));
    expect(store.getState().projects[projectId].kerfMm).toBe(3);
    expect(selectParts(store.getState(), projectId)).toEqual(parts);
  });

  it.each([
    ['EUR', 4550],
    ['KWD', 45500],
    ['JPY', 46],
  ])('keeps the figure 45.50 in %s', async (currency, expectedPriceMinor) => {
    const store = await startStore();
    const { projectId } = createCabinet(store);
    store.dispatch(updateProject(projectId, { currency }));
    expect(selectStock(store.getState(), projectId)[0].priceMinor).toBe(expectedPriceMinor);
  });

  it('moves the edited project to the top of the list', async () => {
    const store = await startStore();
    const { id } = store.dispatch(createProject('First'));
    store.dispatch(createProject('Second'));
    store.dispatch(renameProject(id, 'Renamed'));
    const names = selectProjectList(store.getState()).map(({ project }) => project.name);
    expect(names).toEqual(['Renamed', 'Second']);
  });
});

describe('duplicateProject', () => {
  it('copies the parts of a project that is not loaded', async () => {
    const services = createTestServices();
    const firstStore = await startStore(services);
    const { projectId, parts } = createCabinet(firstStore);
    const store = await restartStore(firstStore, services);
    const copy = unwrapValue(await store.dispatch(duplicateProject(projectId)));
    const expectedParts = parts.map(part => ({ ...part, projectId: copy.id }));
    expect(selectParts(store.getState(), copy.id)).toEqual(expectedParts);
  });

  it('gives each copy its own name', async () => {
    const store = await startStore();
    const { projectId } = createCabinet(store);
    const first = unwrapValue(await store.dispatch(duplicateProject(projectId)));
    const second = unwrapValue(await store.dispatch(duplicateProject(projectId)));
    expect([first.name, second.name]).toEqual(['Cabinet (copy)', 'Cabinet (copy 2)']);
  });

  it('does not pass on a reserved offcut', async () => {
    const store = await startStore();
    const { projectId, materialId } = createCabinet(store);
    createOffcut(store, materialId, projectId);
    const copy = unwrapValue(await store.dispatch(duplicateProject(projectId)));
    expect(selectStock(store.getState(), copy.id).map(item => item.offcutId)).toEqual([null]);
  });
});

it('releases the offcuts of a deleted project', async () => {
  const store = await startStore();
  const { projectId, materialId } = createCabinet(store);
  createOffcut(store, materialId, projectId);
  store.dispatch(deleteProject(projectId));
  expect(selectFreeOffcuts(store.getState())).toHaveLength(1);
});

describe('loadProject', () => {
  async function restartWithCabinet() {
    const services = createFaultyServices();
    const firstStore = await startStore(services);
    const cabinet = createCabinet(firstStore);
    return { services, store: await restartStore(firstStore, services), ...cabinet };
  }

  it('reports a failed read', async () => {
    const { services, store, projectId } = await restartWithCabinet();
    services.faults.isReadFailing = true;
    await store.dispatch(loadProject(projectId));
    expect(selectProjectLoadStatus(store.getState(), projectId)).toBe('failed');
  });

  it('succeeds when it is retried after a failed read', async () => {
    const { services, store, projectId, parts } = await restartWithCabinet();
    services.faults.isReadFailing = true;
    await store.dispatch(loadProject(projectId));
    services.faults.isReadFailing = false;
    await store.dispatch(loadProject(projectId));
    expect(selectParts(store.getState(), projectId)).toEqual(parts);
  });

  it('keeps an edit made between the ends of two overlapping loads', async () => {
    const { store, projectId, parts } = await restartWithCabinet();
    const loads = [store.dispatch(loadProject(projectId)), store.dispatch(loadProject(projectId))];
    await loads[0];
    store.dispatch(deletePart(projectId, parts[0].id));
    await loads[1];
    expect(selectParts(store.getState(), projectId)).toHaveLength(2);
  });

  it('drops the content of a project that was deleted during the read', async () => {
    const { store, projectId } = await restartWithCabinet();
    const load = store.dispatch(loadProject(projectId));
    store.dispatch(deleteProject(projectId));
    expect(await load).toBe(false);
  });
});
