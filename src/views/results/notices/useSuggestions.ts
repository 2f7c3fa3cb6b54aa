import { useEffect } from 'react';
import type { Suggestion } from '../../../services/suggestions';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  selectCanSuggest,
  selectSuggestions,
} from '../../../store/suggestions/suggestionsSelectors';
import { stopSuggestionSearch } from '../../../store/suggestions/suggestionsSlice';
import { searchSuggestions } from '../../../store/suggestions/suggestionsThunks';
import type { Report } from '../../../utils/report';

/** Searches in the background for as long as the caller shows `report`. */
export function useSuggestions({ project, resultId }: Report): Suggestion[] {
  const dispatch = useAppDispatch();
  const canSuggest = useAppSelector(state => selectCanSuggest(state, project.id));

  useEffect(() => {
    if (!canSuggest) {
      return;
    }
    dispatch(searchSuggestions(project.id));
    return () => {
      dispatch(stopSuggestionSearch());
    };
  }, [dispatch, project.id, resultId, canSuggest]);

  return useAppSelector(state => selectSuggestions(state, project.id));
}
