import type { Parsed, StockItem } from '../../types';
import { acceptValue, rejectValue } from '../../utils/parsed';
import { selectFreeOffcuts } from '../offcuts/offcutsSlice';
import { releaseOffcuts } from '../offcuts/offcutThunks';
import { beginProjectEdit } from '../projects/projectEdit';
import { selectIsProjectLoaded } from '../projects/projectLoadsSlice';
import { offcutsChanged, stockChanged } from '../recordActions';
import type { AppThunk } from '../types';
import { selectStock, selectStockItem, type StockValues } from './stockSlice';

interface DeletedStockItem {
  stockItem: StockItem;
  index: number;
}

const OFFCUT_UNAVAILABLE = 'This offcut is no longer free on the rack.';

export function replaceStock(projectId: string, stock: StockItem[]): AppThunk {
  return dispatch => {
    dispatch(stockChanged({ ...dispatch(beginProjectEdit(projectId)), stock }));
  };
}

/** Inserts `stockItem` at `index`, and reserves its offcut if it has one. */
function insertStockItem(stockItem: StockItem, index = Infinity): AppThunk<Parsed<StockItem>> {
  return (dispatch, getState) => {
    const { projectId, offcutId } = stockItem;
    if (offcutId !== null) {
      const offcut = selectFreeOffcuts(getState()).find(({ id }) => id === offcutId);
      if (!offcut) {
        return rejectValue(OFFCUT_UNAVAILABLE);
      }
      dispatch(offcutsChanged({ savedOffcuts: [{ ...offcut, reservedByProjectId: projectId }] }));
    }
    const stock = selectStock(getState(), projectId);
    dispatch(replaceStock(projectId, [...stock.slice(0, index), stockItem, ...stock.slice(index)]));
    return acceptValue(stockItem);
  };
}

export function addStockItem(projectId: string, values: StockValues): AppThunk<StockItem> {
  return (dispatch, _getState, { createId }) => {
    const stockItem = { ...values, id: createId(), projectId, offcutId: null };
    dispatch(insertStockItem(stockItem));
    return stockItem;
  };
}

/** Adds a free rack offcut to the project's stock, which keeps other projects from using it. */
export function reserveOffcut(projectId: string, offcutId: string): AppThunk<Parsed<StockItem>> {
  return (dispatch, getState, { createId }) => {
    const offcut = getState().offcuts[offcutId];
    if (!offcut) {
      return rejectValue(OFFCUT_UNAVAILABLE);
    }
    const { materialId, lengthMm, widthMm, grain } = offcut;
    const values = { materialId, lengthMm, widthMm, grain, count: 1, priceMinor: null };
    return dispatch(insertStockItem({ ...values, id: createId(), projectId, offcutId }));
  };
}

export function updateStockItem(
  projectId: string,
  stockItemId: string,
  changes: Partial<StockValues>,
): AppThunk {
  return (dispatch, getState) => {
    const stock = selectStock(getState(), projectId).map(item =>
      item.id === stockItemId ? { ...item, ...changes } : item,
    );
    dispatch(replaceStock(projectId, stock));
  };
}

/** Returns what `restoreStockItem` needs, or null if the item is already gone. */
export function deleteStockItem(
  projectId: string,
  stockItemId: string,
): AppThunk<DeletedStockItem | null> {
  return (dispatch, getState) => {
    const stock = selectStock(getState(), projectId);
    const stockItem = selectStockItem(getState(), projectId, stockItemId);
    if (!stockItem) {
      return null;
    }
    const keptStock = stock.filter(item => item !== stockItem);
    dispatch(replaceStock(projectId, keptStock));
    dispatch(releaseOffcuts(offcut => offcut.id === stockItem.offcutId));
    return { stockItem, index: stock.indexOf(stockItem) };
  };
}

/** Undoes `deleteStockItem`. A second call changes nothing. */
export function restoreStockItem({
  stockItem,
  index,
}: DeletedStockItem): AppThunk<Parsed<StockItem>> {
  return (dispatch, getState) => {
    const state = getState();
    const hasMaterial = stockItem.materialId in state.materials;
    if (!hasMaterial || !selectIsProjectLoaded(state, stockItem.projectId)) {
      return rejectValue('The project or material of this stock has been deleted.');
    }
    const restoredItem = selectStockItem(state, stockItem.projectId, stockItem.id);
    return restoredItem ? acceptValue(restoredItem) : dispatch(insertStockItem(stockItem, index));
  };
}
