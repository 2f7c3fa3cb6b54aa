import type { Services } from '../../../src/services/types';
import { createStore } from '../../../src/store/createStore';
import { flushChanges } from '../../../src/store/persistence/autosave';
import { selectRecords } from '../../../src/store/persistence/recordSelectors';
import { startApp } from '../../../src/store/persistence/startupThunks';
import { loadProject } from '../../../src/store/projects/projectThunks';
import type { AppStore } from '../../../src/store/types';
import { getCopyKey } from '../../../src/utils/report';
import { createTestServices } from '../createTestServices';

export async function startStore(services: Services = createTestServices()): Promise<AppStore> {
  const store = createStore(services);
  await store.dispatch(startApp());
  return store;
}

/** Saves, as leaving the foreground does, and starts a new store with no project loaded. */
export async function restartStore(store: AppStore, services: Services): Promise<AppStore> {
  await store.dispatch(flushChanges());
  return startStore(services);
}

/** Loads every project and returns all records, with cut progress in a fixed order. */
export async function loadAllRecords(store: AppStore) {
  for (const projectId of Object.keys(store.getState().projects)) {
    await store.dispatch(loadProject(projectId));
  }
  const { projects, materials, bandTypes, offcuts, contents } = selectRecords(store.getState());
  const sortedContents = Object.entries(contents).map(([projectId, content]) => {
    const cutProgress = [...content.cutProgress].sort((first, second) =>
      getCopyKey(first).localeCompare(getCopyKey(second)),
    );
    return [projectId, { ...content, cutProgress }] as const;
  });
  return { projects, materials, bandTypes, offcuts, contents: Object.fromEntries(sortedContents) };
}
