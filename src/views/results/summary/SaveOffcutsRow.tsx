import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { saveOffcuts, undoSaveOffcuts } from '../../../store/offcuts/saveOffcutsThunks';
import { selectResult } from '../../../store/results/resultsSlice';
import type { MaterialReport } from '../../../utils/report';
import { formatCount } from '../../../utils/text';
import {
  ActionRow,
  Button,
  Icon,
  ROW_STYLE,
  showProblem,
  Text,
  useIsPastDoubleTap,
} from '../../components';

interface SaveOffcutsRowProps {
  projectId: string;
  materialReport: MaterialReport;
}

function getLabels({ offcuts, rackOffcutsUsed }: MaterialReport): { save: string; saved: string } {
  const made = formatCount(offcuts.length, 'offcut');
  const used = formatCount(rackOffcutsUsed.length, 'used offcut');
  if (offcuts.length === 0) {
    return { save: `Take ${used} off the rack`, saved: `${used} taken off the rack` };
  }
  return rackOffcutsUsed.length === 0
    ? { save: `Save ${made} to the rack`, saved: `${made} saved to the rack` }
    : {
        save: `Save ${made} to the rack and take ${used} off`,
        saved: `${made} saved to the rack, ${used} taken off`,
      };
}

export function SaveOffcutsRow({ projectId, materialReport }: SaveOffcutsRowProps) {
  const dispatch = useAppDispatch();
  const materialId = materialReport.material.id;
  const isSaved = useAppSelector(state =>
    selectResult(state, projectId)?.offcutSaves.some(save => save.materialId === materialId),
  );
  const labels = getLabels(materialReport);

  function saveToRack(): void {
    if (showProblem(dispatch(saveOffcuts(projectId, materialId)))) {
      AccessibilityInfo.announceForAccessibility(labels.saved);
    }
  }

  if (!isSaved) {
    return <ActionRow label={labels.save} icon="bookshelf" onPress={saveToRack} />;
  }
  return (
    <SavedRow
      label={labels.saved}
      onUndo={() => showProblem(dispatch(undoSaveOffcuts(projectId, materialId)))}
    />
  );
}

function SavedRow({ label, onUndo }: { label: string; onUndo: () => void }) {
  const isPastDoubleTap = useIsPastDoubleTap();
  return (
    <View style={styles.row}>
      <Icon name="check-circle" color="success" size={20} />
      <Text variant="secondary" weight="semiBold" color="success" style={styles.label}>
        {label}
      </Text>
      <Button
        label="Undo"
        accessibilityLabel="Undo saving offcuts"
        variant="text"
        size="small"
        isDisabled={!isPastDoubleTap}
        onPress={onUndo}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...ROW_STYLE, paddingVertical: 4, paddingRight: 2 },
  label: { flex: 1 },
});
