import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectCanSuggest } from '../../../store/suggestions/suggestionsSelectors';
import { stopSuggestionSearch } from '../../../store/suggestions/suggestionsSlice';
import { searchSuggestions } from '../../../store/suggestions/suggestionsThunks';
import type { Report } from '../../../utils/report';

/**
 * Searches in the background for as long as it is mounted. It is a component so that the first
 * checked step, which ends the search, renders it and not the whole list.
 */
export function SuggestionSearch({ report: { project, resultId } }: { report: Report }) {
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

  return null;
}
