import { createExportFile, type ExportRequest } from '../../services/export/createExportFile';
import { findExportProblem } from '../../services/export/exportLimits';
import { ExportCancelledError } from '../../services/export/exportTask';
import type { SharedFile, ShareOutcome } from '../../services/types';
import { selectDisplayFormat } from '../projects/projectSelectors';
import { selectReport } from '../results/reportSelectors';
import type { AppThunk } from '../types';
import { endExport, selectActiveExport, setExportProgress, startExport } from './exportSlice';

const OUT_OF_DATE_PROBLEM = 'This plan is out of date. Optimize again before you export it.';

export type ExportOutcome =
  | { status: ShareOutcome | 'cancelled' | 'busy' | 'failed' }
  | { status: 'refused'; problem: string };

export function shareFile(file: SharedFile): AppThunk<Promise<ShareOutcome>> {
  return (_dispatch, _getState, services) => services.shareFile(file);
}

/** Builds one export of the project's current plan and opens the share sheet. Never rejects. */
export function exportPlan(
  projectId: string,
  request: ExportRequest,
): AppThunk<Promise<ExportOutcome>> {
  return async (dispatch, getState, services) => {
    if (selectActiveExport(getState())) return { status: 'busy' };
    const report = selectReport(getState(), projectId);
    if (!report?.isCurrent) return { status: 'refused', problem: OUT_OF_DATE_PROBLEM };
    const problem = findExportProblem(report, request.kind);
    if (problem) return { status: 'refused', problem };

    const id = services.createId();
    const isActive = () => selectActiveExport(getState())?.id === id;
    dispatch(startExport({ id, kind: request.kind }));
    try {
      const format = selectDisplayFormat(getState(), projectId);
      const file = await createExportFile(request, { report, format }, services, {
        isStopRequested: () => !isActive(),
        reportProgress: fraction => dispatch(setExportProgress(fraction)),
      });
      if (!isActive()) return { status: 'cancelled' };
      if (selectReport(getState(), projectId) !== report) {
        return {
          status: 'refused',
          problem: 'The plan changed during the export. Export it again.',
        };
      }
      dispatch(setExportProgress(1));
      return { status: await services.shareFile(file) };
    } catch (error) {
      return { status: error instanceof ExportCancelledError ? 'cancelled' : 'failed' };
    } finally {
      if (isActive()) dispatch(endExport());
    }
  };
}
