import type { ExportOutcome } from '../../store/export/exportThunks';
import { showToast } from '../components';

/** Shows a toast unless the user shared the file or chose not to. */
export function showExportOutcome(outcome: ExportOutcome): void {
  if (outcome.status === 'no-app') {
    showToast('No app to share to', { isError: true });
  } else if (outcome.status === 'refused') {
    showToast(outcome.problem, { isError: true });
  } else if (outcome.status === 'failed') {
    showToast('The file could not be shared. Check your free storage and try again.', {
      isError: true,
    });
  }
}
