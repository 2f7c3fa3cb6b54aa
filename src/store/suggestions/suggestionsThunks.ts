import {
  applyRelaxation,
  findSuggestions,
  type SolveFunction,
  type Suggestion,
} from '../../services/suggestions';
import type { Parsed, Result } from '../../types';
import { computeInputHash } from '../../utils/jobs';
import { acceptValue, rejectValue } from '../../utils/parsed';
import { solveUntil } from '../optimization/solverThunks';
import { updatePart } from '../parts/partThunks';
import { selectOptimizationInput } from '../projects/projectSelectors';
import { updateProject } from '../projects/projectThunks';
import { selectResult } from '../results/resultsSlice';
import { createResult, setResult } from '../results/resultThunks';
import { skipDeepFreeze } from '../skipDeepFreeze';
import type { AppThunk, RootState } from '../types';
import { selectCanSuggest, selectSuggestions } from './suggestionsSelectors';
import { addSuggestion, finishSuggestionSearch, startSuggestionSearch } from './suggestionsSlice';

/** Looks for ways to save stock, once per result. `stopSuggestionSearch` or a run ends it at once. */
export function searchSuggestions(projectId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const result = selectResult(getState(), projectId);
    const input = selectOptimizationInput(getState(), projectId);
    const { resultId, status } = getState().suggestions;
    const isCovered = resultId === result?.id && status !== 'stopped';
    if (!result || !input || isCovered || !selectCanSuggest(getState(), projectId)) {
      return;
    }
    const searchId = services.createId();

    function isStopped({ suggestions }: RootState): boolean {
      return suggestions.searchId !== searchId || suggestions.status !== 'searching';
    }
    const solveJob: SolveFunction = async (job, timeLimitMs) => {
      if (isStopped(getState())) {
        return null;
      }
      // A trial that fails proves no saving, and takes nothing from the result on screen.
      const outcome = await dispatch(solveUntil({ jobs: [job], timeLimitMs }, isStopped)).catch(
        () => null,
      );
      return outcome?.status === 'solved' && !isStopped(getState()) ? outcome.plans[0] : null;
    };

    dispatch(startSuggestionSearch({ searchId, resultId: result.id }));
    await findSuggestions(input, result.materialPlans, solveJob, suggestion =>
      dispatch(addSuggestion(skipDeepFreeze(suggestion))),
    );
    if (!isStopped(getState())) {
      dispatch(finishSuggestionSearch());
    }
  };
}

/** Makes the suggested change and stores the plans that prove it. Returns false if it is stale. */
export function applySuggestion(projectId: string, suggestion: Suggestion): AppThunk<boolean> {
  return (dispatch, getState) => {
    const { relaxation, inputHash, materialPlans } = suggestion;
    const input = selectOptimizationInput(getState(), projectId);
    if (!input || !selectSuggestions(getState(), projectId).includes(suggestion)) {
      return false;
    }
    const relaxedInput = applyRelaxation(input, relaxation);
    if (computeInputHash(relaxedInput) !== inputHash) {
      return false;
    }
    if (relaxation.kind === 'grain') {
      dispatch(updatePart(projectId, relaxation.partId, { grain: 'free' }));
    } else {
      dispatch(updateProject(projectId, relaxation.changes));
    }
    dispatch(createResult(relaxedInput, materialPlans));
    return true;
  };
}

/** Reverses `applySuggestion`, which replaced `previousResult`, unless its plan is edited or in use. */
export function undoSuggestion(
  previousResult: Result,
  suggestion: Suggestion,
): AppThunk<Parsed<null>> {
  return (dispatch, getState) => {
    const { projectId, snapshot } = previousResult;
    const { relaxation, inputHash } = suggestion;
    const isApplied = selectResult(getState(), projectId)?.inputHash === inputHash;
    if (!isApplied || !selectCanSuggest(getState(), projectId)) {
      return rejectValue('The plan has changed or is being cut, so this cannot be undone');
    }
    if (relaxation.kind === 'grain') {
      dispatch(updatePart(projectId, relaxation.partId, { grain: 'fixed' }));
    } else {
      const oldSettings = Object.entries(snapshot.project).filter(
        ([key]) => key in relaxation.changes,
      );
      dispatch(updateProject(projectId, Object.fromEntries(oldSettings)));
    }
    dispatch(setResult(previousResult));
    return acceptValue(null);
  };
}
