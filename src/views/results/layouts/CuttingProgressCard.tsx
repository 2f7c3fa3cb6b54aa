import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { sumBy } from '../../../utils/collections';
import { findNextOpenCopy } from '../../../utils/cutSteps';
import type { Report } from '../../../utils/report';
import { formatCount, formatInteger } from '../../../utils/text';
import { ActionRow, ProgressBar, RowCard, Text } from '../../components';
import { usePlanProgress } from './usePlanProgress';

/** Shows nothing until a step is checked. */
export function CuttingProgressCard({ report }: { report: Report }) {
  const navigation = useNavigation();
  const projectId = report.project.id;
  const progress = usePlanProgress(projectId);
  const checkedCount = sumBy(progress, entry => entry.checkedStepNumbers.length);
  if (checkedCount === 0) {
    return null;
  }
  const cutCount = sumBy(report.materials, material => material.cutCount);
  const isFinished = checkedCount === cutCount;

  function continueCutting(): void {
    // The last entry belongs to the copy that was started most recently.
    const copy = findNextOpenCopy(report.layouts, progress[progress.length - 1].layoutId, progress);
    if (copy !== null) {
      navigation.navigate('CutSteps', { projectId, ...copy });
    }
  }

  return (
    <RowCard style={styles.card}>
      <View style={styles.body}>
        <View style={styles.header}>
          <Text role="heading" weight="semiBold">
            {isFinished ? 'Everything is cut' : 'At the saw'}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {`${formatInteger(checkedCount)} of ${formatCount(cutCount, 'cut')}`}
          </Text>
        </View>
        <ProgressBar label="Cuts done" fraction={checkedCount / cutCount} color="success" />
      </View>
      {!isFinished && (
        <ActionRow label="Continue cutting" icon="saw-blade" hasChevron onPress={continueCutting} />
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 8, marginBottom: 4 },
  body: { gap: 10, padding: 14 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
