import { createTestServices } from '../../tests/support';
import {
  createBackupText,
  createCabinetInProgress,
  createFaultyServices,
  createOffcut,
  loadAllRecords,
  restartStore,
  restoreFile,
  startStore,
  unwrapValue,
} from '../../tests/support/store';
import { createBackup, restoreBackup } from './backupThunks';
import { updateMaterial } from './materialThunks';
import { selectFreeOffcuts, selectRackOffcuts } from './offcutsSlice';
import { deleteOffcut } from './offcutThunks';
import { updatePart } from './partThunks';
import { selectProjectList } from './projectSelectors';
import { deleteProject, renameProject } from './projectThunks';
import { saveOffcuts, undoSaveOffcuts } from './saveOffcutsThunks';
import type { AppStore } from './types';

async function startPhone() {
  const services = createFaultyServices();
  const store = await startStore(services);
  const restore = async (text: string) => unwrapValue(await restoreFile(store, services, text));
  return { services, store, restore };
}

/** Returns a phone with one project, and a backup of it. */
async function setUp() {
  const phone = await startPhone();
  const cabinet = await createCabinetInProgress(phone.store);
  return { ...phone, ...cabinet, backupText: await createBackupText(phone.store) };
}

const listRackIds = (store: AppStore) => selectRackOffcuts(store.getState()).map(({ id }) => id);
const listNames = (store: AppStore) =>
  selectProjectList(store.getState()).map(({ project }) => project.name);

describe('createBackup', () => {
  it('names the file after the date', async () => {
    const { store } = await startPhone();
    const file = unwrapValue(await store.dispatch(createBackup()));
    expect(file.fileName).toMatch(/^Ripwise backup 2026-03-0[12]\.json$/);
  });

  it('includes projects that are not loaded', async () => {
    const { services, store, backupText } = await setUp();
    const laterText = await createBackupText(await restartStore(store, services));
    expect(JSON.parse(laterText).projects).toEqual(JSON.parse(backupText).projects);
  });

  it('includes an edit that could not be saved', async () => {
    const { services, store, projectId } = await setUp();
    services.faults.isWriteFailing = true;
    store.dispatch(renameProject(projectId, 'Unsaved'));
    const backupText = await createBackupText(store);
    services.faults.isWriteFailing = false;
    expect(JSON.parse(backupText).projects[0].project.name).toBe('Unsaved');
  });
});

describe('restoreBackup', () => {
  it('lists a restored project with its current result', async () => {
    const { backupText } = await setUp();
    const { store, restore } = await startPhone();
    await restore(backupText);
    const [{ overview }] = selectProjectList(store.getState());
    expect(overview).toMatchObject({ partCount: 3, isOutOfDate: false, result: expect.anything() });
  });

  it('adds everything in one transaction', async () => {
    const { backupText } = await setUp();
    const { services, restore } = await startPhone();
    services.committedTransactions.length = 0;
    await restore(backupText);
    expect(services.committedTransactions).toHaveLength(1);
  });

  it('adds nothing when the transaction fails halfway', async () => {
    const { backupText } = await setUp();
    const { services, store, restore } = await startPhone();
    services.faults.isWriteFailing = true;
    await expect(restore(backupText)).rejects.toThrow('missing_table');
    expect([listNames(store), listNames(await startStore(services))]).toEqual([[], []]);
  });

  it('skips an identical project', async () => {
    const { restore, backupText } = await setUp();
    expect(await restore(backupText)).toMatchObject({
      addedProjectCount: 0,
      skippedProjectCount: 1,
    });
  });

  it('adds a project that differs as a copy', async () => {
    const { store, restore, backupText, projectId, parts } = await setUp();
    store.dispatch(updatePart(projectId, parts[0].id, { quantity: 9 }));
    await restore(backupText);
    expect(listNames(store)).toEqual(['Cabinet', 'Cabinet (restored)']);
  });

  it('leaves a reserved offcut with the project that holds it', async () => {
    const { store, restore, backupText, projectId } = await setUp();
    store.dispatch(renameProject(projectId, 'Desk'));
    await restore(backupText);
    const { contents } = await loadAllRecords(store);
    const offcutStock = Object.values(contents).flatMap(({ stock }) =>
      stock.filter(item => item.offcutId !== null),
    );
    expect(offcutStock.map(item => item.projectId)).toEqual([projectId]);
  });

  it('brings back a deleted project under its own name', async () => {
    const { store, restore, backupText, projectId } = await setUp();
    store.dispatch(deleteProject(projectId));
    await restore(backupText);
    expect(listNames(store)).toEqual(['Cabinet']);
  });

  it('keeps a material that has been edited, and counts it', async () => {
    const { store, restore, backupText, materialId } = await setUp();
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

describe('the rack after a restore', () => {
  it('lacks an offcut that has been used since', async () => {
    const { store, restore, backupText, projectId, materialId, offcutId } = await setUp();
    store.dispatch(saveOffcuts(projectId, materialId));
    await restore(backupText);
    expect(listRackIds(store)).not.toContain(offcutId);
  });

  it('lacks an offcut that has been deleted since', async () => {
    const { store, restore, backupText, offcutId } = await setUp();
    store.dispatch(deleteOffcut(offcutId));
    await restore(backupText);
    expect(listRackIds(store)).toEqual([]);
  });

  it('lacks the offcuts of a save that has been undone since', async () => {
    const { store, restore, projectId, materialId, offcutId } = await setUp();
    store.dispatch(saveOffcuts(projectId, materialId));
    const backupText = await createBackupText(store);
    store.dispatch(undoSaveOffcuts(projectId, materialId));
    await restore(backupText);
    expect(listRackIds(store)).toEqual([offcutId]);
  });

  it('lacks an offcut that a later backup, restored first, knows as deleted', async () => {
    const { store, backupText, offcutId } = await setUp();
    store.dispatch(deleteOffcut(offcutId));
    const newPhone = await startPhone();
    await newPhone.restore(await createBackupText(store));
    await newPhone.restore(backupText);
    expect(listRackIds(newPhone.store)).toEqual([]);
  });

  it('does not hold both a piece and the offcuts that were cut from it', async () => {
    const { store, backupText, projectId, materialId, offcutId } = await setUp();
    store.dispatch(saveOffcuts(projectId, materialId));
    const newPhone = await startPhone();
    await newPhone.restore(backupText);
    await newPhone.restore(await createBackupText(store));
    expect(listRackIds(newPhone.store)).toEqual([offcutId]);
  });

  it('frees an offcut that a copy puts back after its original was deleted', async () => {
    const { store, restore, projectId, materialId, offcutId } = await setUp();
    store.dispatch(saveOffcuts(projectId, materialId));
    const backupText = await createBackupText(store);
    store.dispatch(renameProject(projectId, 'Desk'));
    await restore(backupText);
    store.dispatch(deleteProject(projectId));
    const [copyId] = Object.keys(await loadAllRecords(store).then(records => records.projects));
    store.dispatch(undoSaveOffcuts(copyId, materialId));
    expect(selectFreeOffcuts(store.getState()).map(({ id }) => id)).toEqual([offcutId]);
  });

  it('holds two offcuts of one size that are two pieces', async () => {
    const { store, materialId } = await setUp();
    createOffcut(store, materialId);
    const newPhone = await startPhone();
    await newPhone.restore(await createBackupText(store));
    expect(listRackIds(newPhone.store)).toHaveLength(2);
  });
});
