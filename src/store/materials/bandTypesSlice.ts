import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ById } from '../../services/database/types';
import type { BandType } from '../../types';
import { sortByName } from '../../utils/names';
import { catalogLoaded } from '../recordActions';
import type { RootState } from '../types';

export const bandTypesSlice = createSlice({
  name: 'bandTypes',
  initialState: (): ById<BandType> => ({}),
  reducers: {
    bandTypeSaved(state, { payload: bandType }: PayloadAction<BandType>) {
      state[bandType.id] = bandType;
    },
    bandTypeDeleted(state, { payload: bandTypeId }: PayloadAction<string>) {
      delete state[bandTypeId];
    },
  },
  extraReducers: builder =>
    builder.addCase(catalogLoaded, (state, { payload }) => {
      Object.assign(state, payload.bandTypes);
    }),
});

export const { bandTypeDeleted, bandTypeSaved } = bandTypesSlice.actions;

export function selectBandTypesById(state: RootState): ById<BandType> {
  return state.bandTypes;
}

export const selectBandTypes = createSelector([selectBandTypesById], bandTypes =>
  sortByName(Object.values(bandTypes)),
);
