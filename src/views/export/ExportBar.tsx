import { useEffect } from 'react';
import { endExport, selectActiveExport } from '../../store/export/exportSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { BottomBar, Button } from '../components';
import { ExportProgress } from './ExportProgress';
import { useExport } from './useExport';

/** The bottom bar of a current result. Unmounting it cancels the export in progress. */
export function ExportBar({ projectId }: { projectId: string }) {
  const dispatch = useAppDispatch();
  const activeKind = useAppSelector(state => selectActiveExport(state)?.kind);
  const { exportPdf, exportCsv, exportText } = useExport(projectId);

  useEffect(
    () => () => {
      dispatch(endExport());
    },
    [dispatch],
  );

  const isDisabled = activeKind !== undefined;
  return (
    <BottomBar accessory={<ExportProgress />}>
      <Button
        label="Export PDF"
        icon="tray-arrow-up"
        isStretched
        isBusy={activeKind === 'pdf'}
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
