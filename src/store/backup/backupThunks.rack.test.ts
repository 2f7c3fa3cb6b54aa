import {
  createBackupText,
  createOffcut,
  loadAllRecords,
  startBackedUpPhone,
  startPhone,
} from '../../../tests/support/store';
import { selectFreeOffcuts, selectRackOffcuts } from '../offcuts/offcutsSlice';
import { deleteOffcut } from '../offcuts/offcutThunks';
import { saveOffcuts, undoSaveOffcuts } from '../offcuts/saveOffcutsThunks';
import { deleteProject, renameProject } from '../projects/projectThunks';
import type { AppStore } from '../types';

const listRackIds = (store: AppStore) => selectRackOffcuts(store.getState()).map(({ id }) => id);

describe('the rack after a restore', () => {
  it('lacks an offcut that has been used since', async () => {
    const { store, restore, backupText, projectId, materialId, offcutId } =
      await startBackedUpPhone();
    store.dispatch(saveOffcuts(projectId, materialId));
    await restore(backupText);
    expect(listRackIds(store)).not.toContain(offcutId);
  });

  it('lacks an offcut that has been deleted since', async () => {
    const { store, restore, backupText, offcutId } = await startBackedUpPhone();
    store.dispatch(deleteOffcut(offcutId));
    await restore(backupText);
    expect(listRackIds(store)).toEqual([]);
  });

  it('lacks the offcuts of a save that has been undone since', async () => {
    const { store, restore, projectId, materialId, offcutId } = await startBackedUpPhone();
    store.dispatch(saveOffcuts(projectId, materialId));
    const backupText = await createBackupText(store);
    store.dispatch(undoSaveOffcuts(projectId, materialId));
    await restore(backupText);
    expect(listRackIds(store)).toEqual([offcutId]);
  });

  it('lacks an offcut that a later backup, restored first, knows as deleted', async () => {
    const { store, backupText, offcutId } = await startBackedUpPhone();
    store.dispatch(deleteOffcut(offcutId));
    const newPhone = await startPhone();
    await newPhone.restore(await createBackupText(store));
    await newPhone.restore(backupText);
    expect(listRackIds(newPhone.store)).toEqual([]);
  });

  it('does not hold both a piece and the offcuts that were cut from it', async () => {
    const { store, backupText, projectId, materialId, offcutId } = await startBackedUpPhone();
    store.dispatch(saveOffcuts(projectId, materialId));
    const newPhone = await startPhone();
    await newPhone.restore(backupText);
    await newPhone.restore(await createBackupText(store));
    expect(listRackIds(newPhone.store)).toEqual([offcutId]);
  });

  it('frees an offcut that a copy puts back after its original was deleted', async () => {
    const { store, restore, projectId, materialId, offcutId } = await startBackedUpPhone();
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
    const { store, materialId } = await startBackedUpPhone();
    createOffcut(store, materialId);
    const newPhone = await startPhone();
    await newPhone.restore(await createBackupText(store));
    expect(listRackIds(newPhone.store)).toHaveLength(2);
  });
});
