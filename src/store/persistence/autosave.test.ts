import { createTestServices } from '../../../tests/support';
import {
  createCabinet,
  createFaultyServices,
  loadAllRecords,
  startStore,
} from '../../../tests/support/store';
import { saveOffcuts } from '../offcuts/saveOffcutsThunks';
import { optimizeProject } from '../optimization/optimizationThunks';
import { copyPart, movePart, updatePart } from '../parts/partThunks';
import { deleteProject, renameProject } from '../projects/projectThunks';
import { selectSettings, updateSettings } from '../settings/settingsSlice';
import { flushChanges, flushChangesWithoutYielding } from './autosave';
import { selectHasSaveFailed } from './autosaveSlice';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

/** Returns a store with a saved project, and an empty transaction log. */
async function createSavedStore() {
  const services = createFaultyServices();
  const store = await startStore(services);
  const cabinet = createCabinet(store);
  await jest.runAllTimersAsync();
  const transactions = services.committedTransactions;
  transactions.length = 0;
  const readStoredRecords = async () => loadAllRecords(await startStore(services));
  const countWrites = (table: string) =>
    transactions.flat().filter(({ sql }) => sql.includes(` ${table} `)).length;
  return { services, store, ...cabinet, transactions, readStoredRecords, countWrites };
}

it('writes 500 ms after the last edit, and not before', async () => {
  const { store, projectId, transactions } = await createSavedStore();
  store.dispatch(renameProject(projectId, 'D'));
  await jest.advanceTimersByTimeAsync(400);
  store.dispatch(renameProject(projectId, 'Desk'));
  await jest.advanceTimersByTimeAsync(499);
  expect(transactions).toHaveLength(0);
  await jest.advanceTimersByTimeAsync(1);
  expect(transactions).toHaveLength(1);
});

it('keeps an edit when the app is closed right after it', async () => {
  const { store, projectId, readStoredRecords } = await createSavedStore();
  store.dispatch(renameProject(projectId, 'Desk'));
  await store.dispatch(flushChanges());
  expect((await readStoredRecords()).projects[projectId].name).toBe('Desk');
});

it.each([
  ['an edit', (projectId: string, id: string) => updatePart(projectId, id, { quantity: 2 })],
  ['a copy', copyPart],
  ['a move', (projectId: string, id: string) => movePart(projectId, id, 1)],
])('writes one part row for %s', async (_name, createEdit) => {
  const { store, projectId, parts, countWrites } = await createSavedStore();
  store.dispatch(createEdit(projectId, parts[0].id));
  await store.dispatch(flushChanges());
  expect(countWrites('parts')).toBe(1);
});

it('does not write the result again for an edit of a part', async () => {
  const { store, projectId, parts, countWrites } = await createSavedStore();
  await store.dispatch(optimizeProject(projectId));
  await store.dispatch(flushChanges());
  store.dispatch(updatePart(projectId, parts[0].id, { quantity: 2 }));
  await store.dispatch(flushChanges());
  expect(countWrites('results')).toBe(1);
});

it('writes nothing when a project is only opened', async () => {
  const { transactions, readStoredRecords } = await createSavedStore();
  await readStoredRecords();
  await jest.runAllTimersAsync();
  expect(transactions).toEqual([]);
});

it('leaves no rows of a deleted project', async () => {
  const { services, store, projectId } = await createSavedStore();
  store.dispatch(deleteProject(projectId));
  await store.dispatch(flushChanges());
  const connection = await services.openDatabase();
  const sql = 'SELECT id FROM parts UNION SELECT id FROM stock_items';
  expect(await connection.queryRows({ sql })).toEqual([]);
});

it('saves an edit that is made while a write is in progress', async () => {
  const { store, projectId, readStoredRecords } = await createSavedStore();
  store.dispatch(renameProject(projectId, 'First'));
  const flush = store.dispatch(flushChanges());
  await Promise.resolve();
  store.dispatch(renameProject(projectId, 'Second'));
  await flush;
  await jest.runAllTimersAsync();
  expect((await readStoredRecords()).projects[projectId].name).toBe('Second');
});

describe('when a result outlasts a time slice', () => {
  afterEach(() => jest.restoreAllMocks());

  /** Starts a save that then waits for a timer. Each reading of the clock takes 20 ms. */
  async function createStoreWithSlicedSave() {
    const context = await createSavedStore();
    await context.store.dispatch(optimizeProject(context.projectId));
    let clockMs = Date.now();
    jest.spyOn(Date, 'now').mockImplementation(() => (clockMs += 20));
    void context.store.dispatch(flushChanges());
    await new Promise(process.nextTick);
    return context;
  }

  it('yields before it writes', async () => {
    const { countWrites } = await createStoreWithSlicedSave();
    expect(countWrites('results')).toBe(0);
    await jest.runAllTimersAsync();
    expect(countWrites('results')).toBe(1);
  });

  it('stores the result and a later edit with no timer once the app leaves the foreground', async () => {
    const { store, projectId, readStoredRecords } = await createStoreWithSlicedSave();
    store.dispatch(renameProject(projectId, 'Desk'));
    await store.dispatch(flushChangesWithoutYielding());
    jest.restoreAllMocks();
    expect(await readStoredRecords()).toEqual(await loadAllRecords(store));
  });
});

describe('when a write fails', () => {
  async function createStoreWithFailedWrite() {
    const context = await createSavedStore();
    context.services.faults.isWriteFailing = true;
    context.store.dispatch(renameProject(context.projectId, 'Desk'));
    await jest.advanceTimersByTimeAsync(500);
    return context;
  }

  it('reports the failure and keeps the edit', async () => {
    const { store, projectId } = await createStoreWithFailedWrite();
    expect(selectHasSaveFailed(store.getState())).toBe(true);
    expect(store.getState().projects[projectId].name).toBe('Desk');
  });

  it('retries until the write succeeds', async () => {
    const { services, store, projectId, readStoredRecords } = await createStoreWithFailedWrite();
    await jest.advanceTimersByTimeAsync(20_000);
    services.faults.isWriteFailing = false;
    await jest.runAllTimersAsync();
    expect(selectHasSaveFailed(store.getState())).toBe(false);
    expect((await readStoredRecords()).projects[projectId].name).toBe('Desk');
  });

  it('stores none of a Save offcuts that fails in mid-transaction', async () => {
    const { services, store, projectId, materialId, readStoredRecords } = await createSavedStore();
    await store.dispatch(optimizeProject(projectId));
    await store.dispatch(flushChanges());
    const recordsBefore = await readStoredRecords();
    services.faults.isWriteFailing = true;
    store.dispatch(saveOffcuts(projectId, materialId));
    expect(await store.dispatch(flushChanges())).toBe(false);
    expect(await readStoredRecords()).toEqual(recordsBefore);
  });
});

describe('settings', () => {
  it('are stored when they change', async () => {
    const { services, store } = await createSavedStore();
    store.dispatch(updateSettings({ theme: 'dark' }));
    await jest.runAllTimersAsync();
    expect(selectSettings((await startStore(services)).getState()).theme).toBe('dark');
  });

  it('are written again after a failed write', async () => {
    const setItem = jest.fn().mockRejectedValueOnce(new Error('disk full'));
    const settingsStorage = { getItem: async () => null, setItem };
    const store = await startStore(createTestServices({ settingsStorage }));
    store.dispatch(updateSettings({ theme: 'dark' }));
    await jest.runAllTimersAsync();
    expect(setItem).toHaveBeenCalledTimes(2);
  });
});
