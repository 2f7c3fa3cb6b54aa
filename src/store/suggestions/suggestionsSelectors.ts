import type { Suggestion } from '../../services/suggestions';
import { selectResultUsage } from '../optimization/optimizationSelectors';
import { selectIsAnyRunActive } from '../optimization/optimizationSlice';
import { selectIsResultCurrent } from '../projects/projectSelectors';
import { selectResult } from '../results/resultsSlice';
import type { RootState } from '../types';

const NO_SUGGESTIONS: Suggestion[] = [];

/** Suggestions suit a current result on which cutting has not begun, while the solver is free. */
export function selectCanSuggest(state: RootState, projectId: string): boolean {
  const { checkedStepCount, recutCount, hasSavedOffcuts } = selectResultUsage(state, projectId);
  return (
    selectIsResultCurrent(state, projectId) &&
    checkedStepCount === 0 &&
    recutCount === 0 &&
    !hasSavedOffcuts &&
    !selectIsAnyRunActive(state)
  );
}

export function selectSuggestions(state: RootState, projectId: string): Suggestion[] {
  const isForResult = state.suggestions.resultId === selectResult(state, projectId)?.id;
  return isForResult && selectCanSuggest(state, projectId)
    ? state.suggestions.suggestions
    : NO_SUGGESTIONS;
}
