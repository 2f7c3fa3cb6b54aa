import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ExportRequest } from '../../services/export/createExportFile';

/** Lasts from the tap until the share sheet closes. */
export interface ActiveExport {
  id: string;
  kind: ExportRequest['kind'];
  /** From 0 to 1. It is 1 exactly when the file is built. */
  fraction: number;
}

interface ExportState {
  active: ActiveExport | null;
}

const initialState: ExportState = { active: null };

export const exportSlice = createSlice({
  name: 'export',
  initialState,
  reducers: {
    startExport(state, action: PayloadAction<Omit<ActiveExport, 'fraction'>>) {
      state.active = { ...action.payload, fraction: 0 };
    },
    setExportProgress(state, action: PayloadAction<number>) {
      if (state.active) state.active.fraction = action.payload;
    },
    /** Also cancels an export that is still being built. */
    endExport(state) {
      state.active = null;
    },
  },
  selectors: {
    selectActiveExport: state => state.active,
  },
});

export const { startExport, setExportProgress, endExport } = exportSlice.actions;
export const { selectActiveExport } = exportSlice.selectors;
