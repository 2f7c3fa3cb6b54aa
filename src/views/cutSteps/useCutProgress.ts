import { useMemo, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCheckedStepNumbers, setStepChecked } from '../../store/results/cutProgressSlice';
import type { LayoutCopy } from '../../types';
import { findOpenStepNumber } from '../../utils/cutSteps';
import { useServices } from '../ServicesContext';

export interface CutProgressControl {
  checkedStepNumbers: ReadonlySet<number>;
  /** The step that the user picked, or else the first open one. Null when the copy is cut. */
  currentStepNumber: number | null;
  selectStep(stepNumber: number): void;
  toggleStep(stepNumber: number): void;
  /** Checks the current step, and moves to the next open one. */
  completeCurrentStep(): void;
  /** Unchecks the nearest checked step up to the current one, and moves to it. */
  undoStep(): void;
}

export function useCutProgress(
  projectId: string,
  copy: LayoutCopy,
  stepCount: number,
): CutProgressControl {
  const dispatch = useAppDispatch();
  const { triggerHapticTap } = useServices();
  const checkedList = useAppSelector(state =>
    selectCheckedStepNumbers(state, projectId, copy.layoutId, copy.copyIndex),
  );
  const checkedStepNumbers = useMemo(() => new Set(checkedList), [checkedList]);
  const [selectedStepNumber, selectStep] = useState<number | null>(null);
  const currentStepNumber = selectedStepNumber ?? findOpenStepNumber(stepCount, checkedStepNumbers);

  function setChecked(stepNumber: number, isChecked: boolean) {
    triggerHapticTap();
    dispatch(setStepChecked({ projectId, ...copy, stepNumber, isChecked }));
  }

  function completeCurrentStep() {
    if (currentStepNumber === null) return;
    setChecked(currentStepNumber, true);
    const checkedAfter = new Set([...checkedList, currentStepNumber]);
    selectStep(findOpenStepNumber(stepCount, checkedAfter, currentStepNumber));
  }

  function toggleStep(stepNumber: number) {
    const isChecked = checkedStepNumbers.has(stepNumber);
    if (!isChecked && stepNumber === currentStepNumber) {
      completeCurrentStep();
      return;
    }
    setChecked(stepNumber, !isChecked);
    if (isChecked) selectStep(stepNumber);
  }

  function undoStep() {
    const earlierSteps = checkedList.filter(number => number <= (currentStepNumber ?? stepCount));
    const stepNumber = earlierSteps.at(-1) ?? checkedList.at(-1);
    if (stepNumber !== undefined) toggleStep(stepNumber);
  }

  return {
    checkedStepNumbers,
    currentStepNumber,
    selectStep,
    toggleStep,
    completeCurrentStep,
    undoStep,
  };
}
