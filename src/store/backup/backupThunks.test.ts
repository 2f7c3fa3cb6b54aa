import { createTestServices, unwrapValue } from '../../../tests/support';
import {
  createBackupText,
  loadAllRecords,
  restartStore,
  startBackedUpPhone,
  startPhone,
  startStore,
} from '../../../tests/support/store';
import { createOptimizedStore } from '../../../tests/support/store/projectStore';
import { updateMaterial } from '../materials/materialThunks';
import { updatePart } from '../parts/partThunks';
import { selectProjectList } from '../projects/projectSelectors';
import { deleteProject, renameProject } from '../projects/projectThunks';
import { createSampleProject } from '../projects/sampleProjectThunks';
import { selectSuggestions } from '../suggestions/suggestionsSelectors';
import { applySuggestion, searchSuggestions } from '../suggestions/suggestionsThunks';
import type { AppStore } from '../types';
import { createBackup, restoreBackup } from './backupThunks';

const listNames = (store: AppStore) =>
  selectProjectList(store.getState()).map(({ project }) => project.name);

describe('createBackup', () => {
  it('names the file after the date', async () => {
    const { store } = await startPhone();
    const file = unwrapValue(await store.dispatch(createBackup()));
    expect(file.fileName).toMatch(/^Ripwise backup 2026-03-0[12]\.json$/);
  });

  it('includes projects that are not loaded', async () => {
    const { services, store, backupText } = await startBackedUpPhone();
    const laterText = await createBackupText(await restartStore(store, services));
    expect(JSON.parse(laterText).projects).toEqual(JSON.parse(backupText).projects);
  });

  it('includes an edit that could not be saved', async () => {
    const { services, store, projectId } = await startBackedUpPhone();
    services.faults.isWriteFailing = true;
    store.dispatch(renameProject(projectId, 'Unsaved'));
    const backupText = await createBackupText(store);
    services.faults.isWriteFailing = false;
    expect(JSON.parse(backupText).projects[0].project.name).toBe('Unsaved');
  });
});

describe('restoreBackup', () => {
  it('lists a restored project with its current result', async () => {
    const { backupText } = await startBackedUpPhone();
    const { store, restore } = await startPhone();
    await restore(backupText);
    const [{ overview }] = selectProjectList(store.getState());
    expect(overview).toMatchObject({ partCount: 3, isOutOfDate: false, result: expect.anything() });
  });

  it('accepts a backup of the sample project', async () => {
    const { store } = await startPhone();
    store.dispatch(createSampleProject());
    const { restore } = await startPhone();
    expect(await restore(await createBackupText(store))).toMatchObject({ addedProjectCount: 1 });
  });

  it('accepts a backup of a plan that a suggestion made', async () => {
    const { store, dispatch, projectId } = await createOptimizedStore({
      project: { edgeTrimMm: 10 },
      parts: [{ lengthMm: 1210, widthMm: 600, quantity: 2 }],
    });
    await dispatch(searchSuggestions(projectId));
    dispatch(applySuggestion(projectId, selectSuggestions(store.getState(), projectId)[0]));
    const { restore } = await startPhone();
    expect(await restore(await createBackupText(store))).toMatchObject({ addedProjectCount: 1 });
  });

  it('adds everything in one transaction', async () => {
    const { backupText } = await startBackedUpPhone();
    const { services, restore } = await startPhone();
    services.committedTransactions.length = 0;
    await restore(backupText);
    expect(services.committedTransactions).toHaveLength(1);
  });

  it('adds nothing when the transaction fails halfway', async () => {
    const { backupText } = await startBackedUpPhone();
    const { services, store, restore } = await startPhone();
    services.faults.isWriteFailing = true;
    await expect(restore(backupText)).rejects.toThrow('missing_table');
    expect([listNames(store), listNames(await startStore(services))]).toEqual([[], []]);
  });

  it('skips an identical project', async () => {
    const { restore, backupText } = await startBackedUpPhone();
    expect(await restore(backupText)).toMatchObject({
      addedProjectCount: 0,
      skippedProjectCount: 1,
    });
  });

  it('adds a project that differs as a copy', async () => {
    const { store, restore, backupText, projectId, parts } = await startBackedUpPhone();
    store.dispatch(updatePart(projectId, parts[0].id, { quantity: 9 }));
    await restore(backupText);
    expect(listNames(store)).toEqual(['Cabinet', 'Cabinet (restored)']);
  });

  it('leaves a reserved offcut with the project that holds it', async () => {
    const { store, restore, backupText, projectId } = await startBackedUpPhone();
    store.dispatch(renameProject(projectId, 'Desk'));
    await restore(backupText);
    const { contents } = await loadAllRecords(store);
    const offcutStock = Object.values(contents).flatMap(({ stock }) =>
      stock.filter(item => item.offcutId !== null),
    );
    expect(offcutStock.map(item => item.projectId)).toEqual([projectId]);
  });

  it('brings back a deleted project under its own name', async () => {
    const { store, restore, backupText, projectId } = await startBackedUpPhone();
    store.dispatch(deleteProject(projectId));
    await restore(backupText);
    expect(listNames(store)).toEqual(['Cabinet']);
  });

  it('keeps a material that has been edited, and counts it', async () => {
    const { store, restore, backupText, materialId } = await startBackedUpPhone();
    store.dispatch(updateMaterial(materialId, { name: 'Poplar' }));
    expect(await restore(backupText)).toMatchObject({ differingMaterialCount: 1 });
    expect(store.getState().materials[materialId].name).toBe('Poplar');
  });

  it('changes nothing when the picker is cancelled', async () => {
    const { store } = await startPhone();
    expect(await store.dispatch(restoreBackup())).toBeNull();
  });

  it('refuses a file over the size limit', async () => {
    const store = await startStore(
      createTestServices({ pickFile: async () => ({ status: 'too-large' }) }),
    );
    expect(await store.dispatch(restoreBackup())).toEqual({
      isValid: false,
      problem: 'This file is over 100 MB, the limit for a backup.',
    });
  });
});
