import { createSlice } from '@reduxjs/toolkit';
import { EMPTY_CONTENT } from '../../services/database/emptyRecords';
import type { ById } from '../../services/database/types';
import type { StockItem } from '../../types';
import {
  offcutsChanged,
  projectAdded,
  projectDeleted,
  projectLoaded,
  stockChanged,
} from '../recordActions';
import type { RootState } from '../types';

/** The fields of a stock item that a form supplies. */
export type StockValues = Omit<StockItem, 'id' | 'projectId' | 'offcutId'>;

export const stockSlice = createSlice({
  name: 'stock',
  initialState: (): ById<StockItem[]> => ({}),
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(projectLoaded, (state, { payload }) => {
        state[payload.projectId] = payload.content.stock;
      })
      .addCase(projectAdded, (state, { payload }) => {
        state[payload.project.id] = payload.content.stock;
      })
      .addCase(stockChanged, (state, { payload }) => {
        state[payload.projectId] = payload.stock;
      })
      .addCase(offcutsChanged, (state, { payload }) => {
        const deletedIds = new Set<string | null>(payload.deletedOffcutIds);
        for (const [projectId, stock] of Object.entries(state)) {
          if (stock.some(item => deletedIds.has(item.offcutId))) {
            state[projectId] = stock.filter(item => !deletedIds.has(item.offcutId));
          }
        }
      })
      .addCase(projectDeleted, (state, { payload }) => {
        delete state[payload.projectId];
      }),
});

export function selectStock(state: RootState, projectId: string): StockItem[] {
  return state.stock[projectId] ?? EMPTY_CONTENT.stock;
}

export function selectStockItem(
  state: RootState,
  projectId: string,
  stockItemId: string,
): StockItem | undefined {
  return selectStock(state, projectId).find(item => item.id === stockItemId);
}
