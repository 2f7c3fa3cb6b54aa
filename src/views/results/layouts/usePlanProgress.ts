import { useCallback } from 'react';
import { selectCutProgress } from '../../../store/results/cutProgressSlice';
import type { CutProgress } from '../../../types';
import { useFocusedSelector } from '../../useFocusedSelector';

/** The checked steps of every layout. Results catches up when Cut steps stops covering it. */
export function usePlanProgress(projectId: string): CutProgress[] {
  return useFocusedSelector(useCallback(state => selectCutProgress(state, projectId), [projectId]));
}
