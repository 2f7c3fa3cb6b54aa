import { useAppStore } from '../../store/hooks';
import {
  selectIsResultFinal,
  selectResultUsage,
  selectSavedOffcutUse,
  type ResultUsage,
} from '../../store/optimization/optimizationSelectors';
import { dismissRunFailure, selectRun } from '../../store/optimization/optimizationSlice';
import { optimizeProject, type OptimizeOptions } from '../../store/optimization/optimizationThunks';
import { formatCount } from '../../utils/text';
import { showToast, useOverlay } from '../components';
import { useRequestMissingStock } from '../stock/useRequestMissingStock';

/** For example "12 checked cuts and 1 recut". Empty when there are none. */
function describeWork({ checkedStepCount, recutCount }: ResultUsage): string {
  return [
    checkedStepCount > 0 && formatCount(checkedStepCount, 'checked cut'),
    recutCount > 0 && formatCount(recutCount, 'recut'),
  ]
    .filter(Boolean)
    .join(' and ');
}

/** `onShowResults` is called when there is something to see in Results, after any question. */
export function useOptimize(
  projectId: string,
  onShowResults?: () => void,
): { startOptimization(): Promise<void> } {
  const store = useAppStore();
  const { showDialog, requestConfirmation } = useOverlay();
  const requestMissingStock = useRequestMissingStock(projectId);

  /** Resolves with null if the user wants to keep the present plan. */
  async function askBeforeReplacing(usage: ResultUsage): Promise<OptimizeOptions | null> {
    const work = describeWork(usage);
    const loss = work && `A new plan clears your ${work}.`;
    const offcutUse = selectSavedOffcutUse(store.getState(), projectId);
    if (usage.hasSavedOffcuts && offcutUse !== 'consumed') {
      const reversal =
        offcutUse === 'reserved'
          ? 'they leave the rack, and the project that is holding some will need optimizing again'
          : 'the rack goes back to how it was';
      return showDialog<OptimizeOptions>({
        title: 'Did you cut this plan?',
        message: `Its offcuts are on your rack. If you did not cut it, ${reversal}. ${loss}`.trim(),
        choices: [
          { label: 'Yes, it was cut', value: { shouldReverseSave: false } },
          { label: 'No, it was not cut', value: { shouldReverseSave: true }, variant: 'outlined' },
        ],
      });
    }
    const isConfirmed = await requestConfirmation({
      title: 'Replace this plan?',
      message:
        `${usage.hasSavedOffcuts ? 'Its offcuts stay on the rack' : 'You have started cutting it'}. ${loss}`.trim(),
      confirmLabel: 'Replace plan',
      dismissLabel: 'Keep this plan',
    });
    return isConfirmed ? {} : null;
  }

  async function startOptimization(): Promise<void> {
    if (selectRun(store.getState(), projectId) !== null) {
      onShowResults?.();
      return;
    }
    if (!(await requestMissingStock())) {
      return;
    }
    const state = store.getState();
    if (selectIsResultFinal(state, projectId)) {
      store.dispatch(dismissRunFailure(projectId));
      onShowResults?.();
      showToast('Nothing has changed, so this plan still stands');
      return;
    }
    const usage = selectResultUsage(state, projectId);
    const isInUse = usage.hasSavedOffcuts || describeWork(usage) !== '';
    const options = isInUse ? await askBeforeReplacing(usage) : {};
    if (options === null) {
      return;
    }
    const outcome = store.dispatch(optimizeProject(projectId, options));
    onShowResults?.();
    if ((await outcome) === 'kept') {
      showToast('No better plan was found, so this one stays');
    }
  }

  return { startOptimization };
}
