import type { ExportRequest } from '../../services/export/createExportFile';
import { countLabels, findExportProblem } from '../../services/export/exportLimits';
import type { LabelSheet } from '../../services/export/labels/labelSheets';
import { yieldToEventLoop } from '../../services/TimeSlicer';
import { exportPlan } from '../../store/export/exportThunks';
import { useAppStore } from '../../store/hooks';
import { selectReport } from '../../store/results/reportSelectors';
import { useOverlay } from '../components';
import { LabelSheetPicker } from './LabelSheetPicker';
import { showExportOutcome } from './showExportOutcome';

interface ExportActions {
  exportPdf(): Promise<void>;
  exportCsv(): Promise<void>;
  exportText(): Promise<void>;
  /** Asks which label sheet to print on first. */
  exportLabels(): Promise<void>;
  shareShoppingList(): Promise<void>;
}

/** `ExportBar` shows the progress of these actions. */
export function useExport(projectId: string): ExportActions {
  const store = useAppStore();
  const { showOverlay } = useOverlay();

  async function runExport(request: ExportRequest): Promise<void> {
    showExportOutcome(await store.dispatch(exportPlan(projectId, request)));
  }

  async function exportLabels(): Promise<void> {
    const report = selectReport(store.getState(), projectId);
    if (!report) return;
    const problem = findExportProblem(report, 'labels');
    if (problem) return showExportOutcome({ status: 'refused', problem });
    const sheet = await showOverlay<LabelSheet>(close => (
      <LabelSheetPicker labelCount={countLabels(report)} onClose={close} />
    ));
    if (!sheet) return;
    // The picker closes in one frame, and the progress bar appears in the next.
    await yieldToEventLoop();
    await runExport({ kind: 'labels', sheet });
  }

  return {
    exportPdf: () => runExport({ kind: 'pdf' }),
    exportCsv: () => runExport({ kind: 'csv' }),
    exportText: () => runExport({ kind: 'text' }),
    exportLabels,
    shareShoppingList: () => runExport({ kind: 'shopping-list' }),
  };
}
