import { useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../../store/hooks';
import { selectParts } from '../../store/parts/partsSlice';
import { selectIsResultDamaged } from '../../store/projects/projectLoadsSlice';
import { sumBy } from '../../utils/collections';
import { formatCount } from '../../utils/text';
import { BottomBar, Button, EmptyState, SheetIllustration } from '../components';
import { PartsIllustration } from '../parts/PartsIllustration';
import { OptimizeButton } from '../project/OptimizeButton';
import type { ProjectTabProps } from '../project/projectTab';

/** The empty state of Results: no parts, a damaged result, or ready to optimize. */
export function NoResult({ projectId, onShowTab }: ProjectTabProps) {
  const navigation = useNavigation();
  const parts = useAppSelector(state => selectParts(state, projectId));
  const isDamaged = useAppSelector(state => selectIsResultDamaged(state, projectId));
  const partCount = formatCount(
    sumBy(parts, part => part.quantity),
    'part',
  );

  if (parts.length === 0) {
    return (
      <EmptyState
        illustration={<PartsIllustration />}
        title="Nothing to cut yet"
        message="List the parts that you need, and their cutting plan appears here."
      >
        <Button
          label="Add part"
          icon="plus"
          onPress={() => navigation.navigate('PartForm', { projectId })}
        />
      </EmptyState>
    );
  }
  return (
    <>
      {isDamaged ? (
        <EmptyState
          illustration="file-alert-outline"
          tone="warning"
          title="The saved plan could not be read"
          message="Your parts, stock and settings are safe. Optimize to make the plan again."
        />
      ) : (
        <EmptyState
          illustration={<SheetIllustration />}
          title="Ready to optimize"
          message={`Ripwise lays out your ${partCount} on the least stock that it can, and numbers every cut.`}
        />
      )}
      <BottomBar>
        <OptimizeButton projectId={projectId} onShowTab={onShowTab} />
      </BottomBar>
    </>
  );
}
