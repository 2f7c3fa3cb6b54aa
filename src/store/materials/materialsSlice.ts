import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ById } from '../../services/database/types';
import type { Material } from '../../types';
import { sortByName } from '../../utils/names';
import { catalogLoaded } from '../recordActions';
import type { RootState } from '../types';

export const materialsSlice = createSlice({
  name: 'materials',
  initialState: (): ById<Material> => ({}),
  reducers: {
    materialSaved(state, { payload: material }: PayloadAction<Material>) {
      state[material.id] = material;
    },
    materialDeleted(state, { payload: materialId }: PayloadAction<string>) {
      delete state[materialId];
    },
  },
  extraReducers: builder =>
    builder.addCase(catalogLoaded, (state, { payload }) => {
      Object.assign(state, payload.materials);
    }),
});

export const { materialDeleted, materialSaved } = materialsSlice.actions;

export function selectMaterialsById(state: RootState): ById<Material> {
  return state.materials;
}

export const selectMaterials = createSelector([selectMaterialsById], materials =>
  sortByName(Object.values(materials)),
);
