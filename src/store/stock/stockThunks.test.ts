import { createCabinet, createOffcut, startStore } from '../../../tests/support/store';
import { selectFreeOffcuts } from '../offcuts/offcutsSlice';
import { deleteOffcut } from '../offcuts/offcutThunks';
import { createProject } from '../projects/projectThunks';
import { selectStock } from './stockSlice';
import { deleteStockItem, reserveOffcut, restoreStockItem } from './stockThunks';

/** The cabinet's stock is a new sheet followed by a reserved offcut. */
async function createCabinetWithOffcut() {
  const store = await startStore();
  const { projectId, materialId } = createCabinet(store);
  const offcut = createOffcut(store, materialId, projectId);
  const getStock = () => selectStock(store.getState(), projectId);
  return { store, projectId, offcut, stock: getStock(), getStock };
}

it('adds a reserved offcut as one piece of stock', async () => {
  const { offcut, stock } = await createCabinetWithOffcut();
  expect(stock[1]).toMatchObject({ offcutId: offcut.id, lengthMm: 900, widthMm: 700, count: 1 });
});

it('refuses an offcut that another project has reserved', async () => {
  const { store, offcut } = await createCabinetWithOffcut();
  const otherProject = store.dispatch(createProject('Desk'));
  expect(store.dispatch(reserveOffcut(otherProject.id, offcut.id)).isValid).toBe(false);
});

it('adds an offcut once when it is tapped twice', async () => {
  const { store, projectId, offcut, stock, getStock } = await createCabinetWithOffcut();
  store.dispatch(reserveOffcut(projectId, offcut.id));
  expect(getStock()).toEqual(stock);
});

it('releases the offcut of a deleted stock item', async () => {
  const { store, projectId, offcut, stock } = await createCabinetWithOffcut();
  store.dispatch(deleteStockItem(projectId, stock[1].id));
  expect(selectFreeOffcuts(store.getState()).map(({ id }) => id)).toEqual([offcut.id]);
});

it('restores a deleted stock item at its index', async () => {
  const { store, projectId, stock, getStock } = await createCabinetWithOffcut();
  store.dispatch(restoreStockItem(store.dispatch(deleteStockItem(projectId, stock[0].id))!));
  expect(getStock()).toEqual(stock);
});

it('reserves the offcut of a restored stock item again', async () => {
  const { store, projectId, offcut, stock } = await createCabinetWithOffcut();
  store.dispatch(restoreStockItem(store.dispatch(deleteStockItem(projectId, stock[1].id))!));
  expect(store.getState().offcuts[offcut.id].reservedByProjectId).toBe(projectId);
});

it('refuses to restore a stock item whose offcut has been deleted', async () => {
  const { store, projectId, offcut, stock } = await createCabinetWithOffcut();
  const deletedItem = store.dispatch(deleteStockItem(projectId, stock[1].id))!;
  store.dispatch(deleteOffcut(offcut.id));
  expect(store.dispatch(restoreStockItem(deletedItem)).isValid).toBe(false);
});

it('removes a deleted offcut from the stock that holds it', async () => {
  const { store, offcut, stock, getStock } = await createCabinetWithOffcut();
  store.dispatch(deleteOffcut(offcut.id));
  expect(getStock()).toEqual([stock[0]]);
});
