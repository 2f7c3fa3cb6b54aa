import {
  createCabinet,
  createFaultyServices,
  loadAllRecords,
  restartStore,
  startStore,
} from '../../../tests/support/store';
import { optimizeProject } from '../optimization/optimizationThunks';
import { selectParts } from '../parts/partsSlice';
import { selectIsResultDamaged } from '../projects/projectLoadsSlice';
import { loadProject } from '../projects/projectThunks';
import { selectCutProgress, setStepChecked } from '../results/cutProgressSlice';
import { selectResult } from '../results/resultsSlice';
import { flushChanges } from './autosave';
import { selectStartup } from './startupSlice';
import { startApp } from './startupThunks';

/** Returns services whose database holds an optimized project with one checked step. */
async function createStoredProject() {
  const services = createFaultyServices();
  const store = await startStore(services);
  const { projectId, parts } = createCabinet(store);
  await store.dispatch(optimizeProject(projectId));
  store.dispatch(
    setStepChecked({ projectId, layoutId: '0-0', copyIndex: 0, stepNumber: 1, isChecked: true }),
  );
  await store.dispatch(flushChanges());
  const connection = await services.openDatabase();
  const executeSql = (sql: string) => connection.executeTransaction([{ sql }]);
  return { services, projectId, parts, executeSql, records: await loadAllRecords(store) };
}

it('reads no parts, stock, result or progress', async () => {
  const { services } = await createStoredProject();
  services.queries.length = 0;
  await startStore(services);
  const tables = services.queries.flatMap(({ sql }) => /FROM (\w+)/.exec(sql)?.[1] ?? []);
  expect(tables).toEqual(['projects', 'overviews', 'materials', 'band_types', 'offcuts']);
});

describe.each(['isOpenFailing', 'isReadFailing'] as const)('when the database has %s', fault => {
  it('fails with the cause', async () => {
    const { services } = await createStoredProject();
    services.faults[fault] = true;
    const store = await startStore(services);
    expect(selectStartup(store.getState())).toMatchObject({
      status: 'failed',
      cause: 'unreadable',
    });
  });

  it('finds every record on a retry', async () => {
    const { services, records } = await createStoredProject();
    services.faults[fault] = true;
    const store = await startStore(services);
    await store.dispatch(flushChanges());
    services.faults[fault] = false;
    await store.dispatch(startApp());
    expect(await loadAllRecords(store)).toEqual(records);
  });
});

describe('with a database from a newer version', () => {
  it('fails with that cause', async () => {
    const { services, executeSql } = await createStoredProject();
    await executeSql('PRAGMA user_version = 999');
    const store = await startStore(services);
    expect(selectStartup(store.getState())).toMatchObject({ cause: 'newer-version' });
  });

  it('writes nothing', async () => {
    const { services, executeSql } = await createStoredProject();
    await executeSql('PRAGMA user_version = 999');
    services.committedTransactions.length = 0;
    await (await startStore(services)).dispatch(flushChanges());
    expect(services.committedTransactions).toEqual([]);
  });
});

it('creates the schema on a retry after the first migration failed halfway', async () => {
  const services = createFaultyServices();
  services.faults.isWriteFailing = true;
  const store = await startStore(services);
  services.faults.isWriteFailing = false;
  await store.dispatch(startApp());
  expect(selectStartup(store.getState()).status).toBe('ready');
});

describe.each([
  ['is cut short', 'substr(json, 1, 100)'],
  ['has a changed digit', "replace(json, '560', '561')"],
])('when a result row %s', (_name, damagedJsonSql) => {
  async function openDamagedProject() {
    const context = await createStoredProject();
    await context.executeSql(`UPDATE results SET json = ${damagedJsonSql}`);
    const store = await startStore(context.services);
    await store.dispatch(loadProject(context.projectId));
    return { ...context, store };
  }

  it('reports the damage and shows no plan', async () => {
    const { store, projectId } = await openDamagedProject();
    expect(selectIsResultDamaged(store.getState(), projectId)).toBe(true);
    expect(selectResult(store.getState(), projectId)).toBeNull();
  });

  it('keeps the parts', async () => {
    const { store, projectId, parts } = await openDamagedProject();
    expect(selectParts(store.getState(), projectId)).toEqual(parts);
  });

  it('stores the next result without the old progress', async () => {
    const { services, store, projectId } = await openDamagedProject();
    await store.dispatch(optimizeProject(projectId));
    const restartedStore = await restartStore(store, services);
    await restartedStore.dispatch(loadProject(projectId));
    expect(selectResult(restartedStore.getState(), projectId)).not.toBeNull();
    expect(selectCutProgress(restartedStore.getState(), projectId)).toEqual([]);
  });
});
