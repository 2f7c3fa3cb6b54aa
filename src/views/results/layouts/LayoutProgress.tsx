import { StyleSheet, View } from 'react-native';
import { sumBy } from '../../../utils/collections';
import { countCheckedSteps } from '../../../utils/cutSteps';
import { formatStockCount, type ReportLayout } from '../../../utils/report';
import { formatCount, formatInteger } from '../../../utils/text';
import { Icon, Text } from '../../components';
import { usePlanProgress } from './usePlanProgress';

/** How much of one layout has been cut. Shows nothing until a step is checked. */
export function LayoutProgress({ projectId, layout }: { projectId: string; layout: ReportLayout }) {
  const progress = usePlanProgress(projectId);
  const { cuts, repeatCount } = layout.layout;
  const checkedCounts = [...countCheckedSteps(layout.id, progress).values()];
  const checkedCount = sumBy(checkedCounts, count => count);
  if (checkedCount === 0) {
    return null;
  }
  const stepCount = cuts.length * repeatCount;
  const isFinished = checkedCount === stepCount;
  const finishedCount = checkedCounts.filter(count => count === cuts.length).length;
  const stepsText = `${formatInteger(checkedCount)} of ${formatCount(stepCount, 'cut')} done`;
  const copiesText =
    finishedCount > 0 ? ` · ${formatStockCount(finishedCount, layout.job.kind)} finished` : '';
  const color = isFinished ? 'success' : 'textSecondary';

  return (
    <View style={styles.row}>
      <Icon name={isFinished ? 'check-circle' : 'progress-check'} color={color} size={18} />
      <Text variant="secondary" weight="medium" color={color} style={styles.text}>
        {isFinished ? 'All cut' : stepsText + copiesText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
});
