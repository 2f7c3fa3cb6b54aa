import { StyleSheet, View } from 'react-native';
import { endExport, selectActiveExport, type ActiveExport } from '../../store/export/exportSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { formatPercent } from '../../utils/report';
import { Button, ProgressBar, Text } from '../components';

const LABELS: Record<ActiveExport['kind'], string> = {
  pdf: 'Making the PDF',
  labels: 'Making the labels',
  csv: 'Making the CSV file',
  text: 'Making the text',
  'shopping-list': 'Making the shopping list',
};

/** Progress and Cancel. An export other than a PDF shows them only once it reports progress. */
export function ExportProgress() {
  const dispatch = useAppDispatch();
  const activeExport = useAppSelector(selectActiveExport);
  if (!activeExport) return null;
  const { kind, fraction } = activeExport;
  const isPdf = kind === 'pdf' || kind === 'labels';
  if (fraction === 1 || (fraction === 0 && !isPdf)) return null;
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <Text variant="secondary" weight="semiBold">
          {`${LABELS[kind]}… ${formatPercent(100 * fraction)}`}
        </Text>
        <ProgressBar label={LABELS[kind]} fraction={fraction} />
      </View>
      <Button
        label="Cancel"
        accessibilityLabel="Cancel export"
        variant="text"
        size="small"
        onPress={() => dispatch(endExport())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  progress: { flex: 1, gap: 6 },
});
