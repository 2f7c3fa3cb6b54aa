import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { endExport, selectActiveExport, type ActiveExport } from '../../store/exportSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { formatPercent } from '../../utils/report';
import { BottomBar, Button, ProgressBar, Text } from '../components';
import { useExport } from './useExport';

const PROGRESS_LABELS: Record<ActiveExport['kind'], string> = {
  pdf: 'Making the PDF',
  labels: 'Making the labels',
  csv: 'Making the CSV file',
  text: 'Making the text',
  'shopping-list': 'Making the shopping list',
};

/** The bottom bar of a current result. Unmounting it cancels the export in progress. */
export function ExportBar({ projectId }: { projectId: string }) {
  const dispatch = useAppDispatch();
  const activeExport = useAppSelector(selectActiveExport);
  const { exportPdf, exportCsv, exportText } = useExport(projectId);

  useEffect(
    () => () => {
      dispatch(endExport());
    },
    [dispatch],
  );

  // Progress and Cancel appear above the buttons, so the second tap of a double tap misses Cancel.
  const isBuilding =
    activeExport !== null && activeExport.fraction > 0 && activeExport.fraction < 1;
  const progress = isBuilding && (
    <View style={styles.progressRow}>
      <View style={styles.progress}>
        <Text variant="secondary" weight="semiBold">
          {`${PROGRESS_LABELS[activeExport.kind]}… ${formatPercent(100 * activeExport.fraction)}`}
        </Text>
        <ProgressBar label={PROGRESS_LABELS[activeExport.kind]} fraction={activeExport.fraction} />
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

  const isDisabled = activeExport !== null;
  return (
    <BottomBar accessory={progress}>
      <Button
        label="Export PDF"
        icon="tray-arrow-up"
        isStretched
        isBusy={activeExport?.kind === 'pdf'}
        isDisabled={isDisabled}
        onPress={exportPdf}
      />
      <Button
        label="CSV"
        accessibilityLabel="Export CSV"
        variant="secondary"
        isDisabled={isDisabled}
        onPress={exportCsv}
      />
      <Button
        label="Text"
        accessibilityLabel="Export text"
        variant="secondary"
        isDisabled={isDisabled}
        onPress={exportText}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  progressRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  progress: { flex: 1, gap: 6 },
});
