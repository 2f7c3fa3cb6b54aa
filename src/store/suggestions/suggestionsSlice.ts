import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Suggestion } from '../../services/suggestions';
import { startRun } from '../optimization/optimizationSlice';

/** The latest search for ways to save stock. There is one at a time, and none is stored. */
export interface SuggestionsState {
  searchId: string | null;
  resultId: string | null;
  status: 'stopped' | 'searching' | 'finished';
  suggestions: Suggestion[];
}

const initialState: SuggestionsState = {
  searchId: null,
  resultId: null,
  status: 'stopped',
  suggestions: [],
};

function stopSearch(state: SuggestionsState): void {
  if (state.status === 'searching') {
    state.status = 'stopped';
  }
}

export const suggestionsSlice = createSlice({
  name: 'suggestions',
  initialState,
  reducers: {
    startSuggestionSearch(
      _state,
      action: PayloadAction<{ searchId: string; resultId: string }>,
    ): SuggestionsState {
      return { ...action.payload, status: 'searching', suggestions: [] };
    },
    addSuggestion(state, action: PayloadAction<Suggestion>) {
      state.suggestions.push(action.payload);
    },
    finishSuggestionSearch(state) {
      state.status = 'finished';
    },
    stopSuggestionSearch: stopSearch,
  },
  extraReducers: builder => builder.addCase(startRun, stopSearch),
});

export const {
  startSuggestionSearch,
  addSuggestion,
  finishSuggestionSearch,
  stopSuggestionSearch,
} = suggestionsSlice.actions;
