import { useFocusEffect, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useAppStore } from '../../store/hooks';
import { selectCutProgress } from '../../store/results/cutProgressSlice';
import type { LayoutCopy } from '../../types';
import { countCheckedSteps, findOpenCopyIndex } from '../../utils/cutSteps';
import { formatCount, formatInteger } from '../../utils/text';
import { Screen, ScreenHeader } from '../components';
import { LayoutGate, type OpenLayout } from '../layout/LayoutGate';
import { OutOfDateBanner } from '../layout/OutOfDateBanner';
import { useCopyPicker } from '../layout/useCopyPicker';
import { formatCopyName } from '../layout/wording';
import { useServices } from '../ServicesContext';
import { CopyButton } from './CopyButton';
import { CopySteps } from './CopySteps';

export function CutStepsScreen({
  route,
}: StaticScreenProps<{ projectId: string; layoutId: string; copyIndex?: number }>) {
  const { projectId, layoutId, copyIndex } = route.params;
  const { setKeepAwake } = useServices();

  useFocusEffect(
    useCallback(() => {
      setKeepAwake(true);
      return () => setKeepAwake(false);
    }, [setKeepAwake]),
  );

  return (
    <LayoutGate projectId={projectId} layoutId={layoutId}>
      {openLayout => <CutSteps key={layoutId} {...openLayout} requestedCopyIndex={copyIndex} />}
    </LayoutGate>
  );
}

function CutSteps({
  requestedCopyIndex,
  ...openLayout
}: OpenLayout & { requestedCopyIndex?: number }) {
  const { report, reportLayout } = openLayout;
  const { id: layoutId, layoutNumber, layout } = reportLayout;
  const projectId = report.project.id;
  const navigation = useNavigation();
  const pickCopy = useCopyPicker(reportLayout);
  const store = useAppStore();
  const getProgress = () => selectCutProgress(store.getState(), projectId);
  // Fixed on opening, so that checking the last step does not switch to the next copy by itself.
  const [firstOpenCopyIndex] = useState(() => findOpenCopyIndex(reportLayout, getProgress()) ?? 0);
  const copyIndex = requestedCopyIndex ?? firstOpenCopyIndex;

  function showCopy(copy: LayoutCopy) {
    navigation.navigate('CutSteps', { projectId, ...copy });
  }

  async function switchCopy() {
    const checkedCounts = countCheckedSteps(layoutId, getProgress());
    const pickedIndex = await pickCopy({
      selectedCopyIndex: copyIndex,
      describeCopy: index => describeProgress(checkedCounts.get(index) ?? 0, layout.cuts.length),
    });
    if (pickedIndex !== null) showCopy({ layoutId, copyIndex: pickedIndex });
  }

  return (
    <Screen>
      <ScreenHeader title="Cuts" detail={`Layout\u00A0${layoutNumber}`}>
        {layout.repeatCount > 1 && (
          <CopyButton label={formatCopyName(reportLayout, copyIndex)} onPress={switchCopy} />
        )}
      </ScreenHeader>
      <OutOfDateBanner report={report} />
      <CopySteps key={copyIndex} {...openLayout} copyIndex={copyIndex} onShowCopy={showCopy} />
    </Screen>
  );
}

function describeProgress(checkedCount: number, stepCount: number): string {
  if (checkedCount === stepCount) return 'Done';
  if (checkedCount === 0) return 'Not started';
  return `${formatInteger(checkedCount)} of ${formatCount(stepCount, 'cut')} done`;
}
