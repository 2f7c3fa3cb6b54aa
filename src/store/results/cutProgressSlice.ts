import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { EMPTY_CONTENT } from '../../services/database/emptyRecords';
import type { ById } from '../../services/database/types';
import type { CutProgress, LayoutCopy } from '../../types';
import { projectDeleted, projectLoaded, resultReplaced, resultUpdated } from '../recordActions';
import type { RootState } from '../types';

interface StepCheck extends LayoutCopy {
  projectId: string;
  stepNumber: number;
  isChecked: boolean;
}

const NO_STEP_NUMBERS: number[] = [];

function findProgress(entries: CutProgress[], copy: LayoutCopy): CutProgress | undefined {
  return entries.find(
    entry => entry.layoutId === copy.layoutId && entry.copyIndex === copy.copyIndex,
  );
}

/** A project has an entry per layout copy with at least one checked step. */
export const cutProgressSlice = createSlice({
  name: 'cutProgress',
  initialState: (): ById<CutProgress[]> => ({}),
  reducers: {
    setStepChecked(state, { payload }: PayloadAction<StepCheck>) {
      const { projectId, layoutId, copyIndex, stepNumber, isChecked } = payload;
      const entries = state[projectId] ?? [];
      const entry = findProgress(entries, payload);
      const otherNumbers = entry?.checkedStepNumbers.filter(number => number !== stepNumber) ?? [];
      const checkedStepNumbers = isChecked
        ? [...otherNumbers, stepNumber].sort((first, second) => first - second)
        : otherNumbers;
      if (checkedStepNumbers.length === 0) {
        state[projectId] = entries.filter(otherEntry => otherEntry !== entry);
      } else if (entry) {
        entry.checkedStepNumbers = checkedStepNumbers;
      } else {
        state[projectId] = [...entries, { layoutId, copyIndex, checkedStepNumbers }];
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(projectLoaded, (state, { payload }) => {
        state[payload.projectId] = payload.content.cutProgress;
      })
      .addCase(resultReplaced, (state, { payload }) => {
        delete state[payload.projectId];
      })
      .addCase(resultUpdated, (state, { payload: { projectId, removedRecutIds } }) => {
        state[projectId] = (state[projectId] ?? []).filter(
          entry => !removedRecutIds.includes(entry.layoutId),
        );
      })
      .addCase(projectDeleted, (state, { payload }) => {
        delete state[payload.projectId];
      }),
});

export const { setStepChecked } = cutProgressSlice.actions;

export function selectCutProgress(state: RootState, projectId: string): CutProgress[] {
  return state.cutProgress[projectId] ?? EMPTY_CONTENT.cutProgress;
}

/** In ascending order. */
export function selectCheckedStepNumbers(
  state: RootState,
  projectId: string,
  layoutId: string,
  copyIndex: number,
): number[] {
  const entry = findProgress(selectCutProgress(state, projectId), { layoutId, copyIndex });
  return entry?.checkedStepNumbers ?? NO_STEP_NUMBERS;
}
