import { StyleSheet } from 'react-native';
import type { LayoutCopy } from '../../types';
import { getStockNoun } from '../../utils/jobs';
import { BottomBar, Button, IconButton } from '../components';
import type { OpenLayout } from '../layout/LayoutGate';
import { useShowResults } from '../layout/useShowResults';
import type { CutProgressControl } from './useCutProgress';

interface CutStepsBarProps extends OpenLayout {
  progress: CutProgressControl;
  nextCopy: LayoutCopy | null;
  onShowCopy: (copy: LayoutCopy) => void;
}

export function CutStepsBar({
  report,
  reportLayout,
  progress,
  nextCopy,
  onShowCopy,
}: CutStepsBarProps) {
  const showResults = useShowResults(report.project.id);

  function getMainAction() {
    const { currentStepNumber, checkedStepNumbers, completeCurrentStep } = progress;
    if (currentStepNumber !== null) {
      return checkedStepNumbers.has(currentStepNumber)
        ? ({ label: 'Continue', icon: 'arrow-right', onPress: completeCurrentStep } as const)
        : ({ label: 'Done, next cut', icon: 'check', onPress: completeCurrentStep } as const);
    }
    if (nextCopy === null) return { label: 'Back to results', onPress: showResults };
    const noun =
      nextCopy.layoutId === reportLayout.id ? getStockNoun(reportLayout.stock) : 'layout';
    return {
      label: `Next ${noun}`,
      icon: 'arrow-right',
      onPress: () => onShowCopy(nextCopy),
    } as const;
  }

  return (
    <BottomBar>
      <IconButton
        icon="undo"
        label="Undo last cut"
        isFilled
        isDisabled={progress.checkedStepNumbers.size === 0}
        onPress={progress.undoStep}
        style={styles.undo}
      />
      <Button {...getMainAction()} size="large" isStretched />
    </BottomBar>
  );
}

const styles = StyleSheet.create({ undo: { minWidth: 68 } });
