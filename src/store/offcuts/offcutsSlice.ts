import { createSelector, createSlice } from '@reduxjs/toolkit';
import type { ById } from '../../services/database/types';
import type { Offcut } from '../../types';
import { getStockArea } from '../../utils/report';
import { catalogLoaded, offcutsChanged } from '../recordActions';
import type { RootState } from '../types';

export const offcutsSlice = createSlice({
  name: 'offcuts',
  initialState: (): ById<Offcut> => ({}),
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(catalogLoaded, (state, { payload }) => {
        Object.assign(state, payload.offcuts);
      })
      .addCase(offcutsChanged, (state, { payload }) => {
        payload.savedOffcuts?.forEach(offcut => {
          state[offcut.id] = offcut;
        });
        payload.deletedOffcutIds?.forEach(offcutId => {
          delete state[offcutId];
        });
      }),
});

/** Includes consumed offcuts. */
export function selectOffcutsById(state: RootState): ById<Offcut> {
  return state.offcuts;
}

/** The offcuts that are not consumed, largest first. */
export const selectRackOffcuts = createSelector([selectOffcutsById], offcuts =>
  Object.values(offcuts)
    .filter(offcut => offcut.consumedByResultId === null)
    .sort((first, second) => getStockArea(second) - getStockArea(first)),
);

/** The rack offcuts that no project has reserved. */
export const selectFreeOffcuts = createSelector([selectRackOffcuts], offcuts =>
  offcuts.filter(offcut => offcut.reservedByProjectId === null),
);

/** Whether a project has reserved or cut up one of the stored offcuts `offcutIds`. */
export function selectIsAnyOffcutTaken({ offcuts }: RootState, offcutIds: string[]): boolean {
  return offcutIds.some(
    id => offcuts[id].reservedByProjectId !== null || offcuts[id].consumedByResultId !== null,
  );
}
