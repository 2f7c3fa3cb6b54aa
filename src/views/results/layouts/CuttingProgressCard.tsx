import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { selectCutProgress } from '../../../store/cutProgressSlice';
import { useAppSelector } from '../../../store/hooks';
import type { CutProgress, LayoutCopy } from '../../../types';
import { sumBy } from '../../../utils/collections';
import { getCopyKey, type Report } from '../../../utils/report';
import { formatCount, formatInteger } from '../../../utils/text';
import { ActionRow, ProgressBar, RowCard, Text } from '../../components';

/** Returns a copy that is partly cut, or else the first that has not been started. */
function findNextCopy(report: Report, progress: CutProgress[]): LayoutCopy | null {
  const checkedCounts = new Map(
    progress.map(entry => [getCopyKey(entry), entry.checkedStepNumbers.length]),
  );
  let firstUnstarted: LayoutCopy | null = null;
  for (const { id: layoutId, layout } of report.layouts) {
    for (let copyIndex = 0; copyIndex < layout.repeatCount; copyIndex++) {
      const copy = { layoutId, copyIndex };
      const checkedCount = checkedCounts.get(getCopyKey(copy)) ?? 0;
      if (checkedCount < layout.cuts.length) {
        if (checkedCount > 0) {
          return copy;
        }
        firstUnstarted ??= copy;
      }
    }
  }
  return firstUnstarted;
}

/** Shows nothing until a step is checked. */
export function CuttingProgressCard({ report }: { report: Report }) {
  const navigation = useNavigation();
  const projectId = report.project.id;
  const progress = useAppSelector(state => selectCutProgress(state, projectId));
  const checkedCount = sumBy(progress, entry => entry.checkedStepNumbers.length);
  if (checkedCount === 0) {
    return null;
  }
  const cutCount = sumBy(report.materials, material => material.cutCount);
  const isFinished = checkedCount === cutCount;

  function continueCutting(): void {
    const copy = findNextCopy(report, progress);
    if (copy !== null) {
      navigation.navigate('CutSteps', { projectId, ...copy });
    }
  }

  return (
    <RowCard>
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
  body: { gap: 10, padding: 14 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
