import { useAppSelector } from '../../store/hooks';
import { selectParts } from '../../store/parts/partsSlice';
import { Button } from '../components';
import { useOptimize } from '../results/useOptimize';
import type { ProjectTabProps } from './projectTab';

export function OptimizeButton({
  projectId,
  onShowTab,
  isDisabled = false,
}: ProjectTabProps & { isDisabled?: boolean }) {
  const hasParts = useAppSelector(state => selectParts(state, projectId).length > 0);
  const { startOptimization } = useOptimize(projectId, () => onShowTab('results'));
  return (
    <Button
      label="Optimize"
      icon="view-quilt-outline"
      isStretched
      isDisabled={isDisabled || !hasParts}
      shouldIgnoreDoubleTap
      onPress={startOptimization}
    />
  );
}
