import type { SharedFile } from '../../services/types';
import { shareFile } from '../../store/export/exportThunks';
import { useAppDispatch } from '../../store/hooks';
import { useExclusiveRunner } from '../useExclusiveRunner';
import { showExportOutcome } from './showExportOutcome';

type CreateFile = () => SharedFile | Promise<SharedFile>;

/**
 * Returns a function that builds a file and opens the share sheet with it. The function shows any
 * failure as a toast, and ignores a call while the previous one is in progress.
 */
export function useShareFile(): (createFile: CreateFile) => Promise<void> {
  const dispatch = useAppDispatch();
  const runExclusively = useExclusiveRunner();
  return async createFile => {
    try {
      const status = await runExclusively(async () => dispatch(shareFile(await createFile())));
      if (status !== null) showExportOutcome({ status });
    } catch {
      showExportOutcome({ status: 'failed' });
    }
  };
}
