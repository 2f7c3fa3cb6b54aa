import { useCallback, useRef } from 'react';
import type { SharedFile } from '../../services/types';
import { shareFile } from '../../store/export/exportThunks';
import { useAppDispatch } from '../../store/hooks';
import { showExportOutcome } from './showExportOutcome';

type CreateFile = () => SharedFile | Promise<SharedFile>;

/**
 * Returns a function that builds a file and opens the share sheet with it. The function shows any
 * failure as a toast, and ignores a call while the previous one is in progress.
 */
export function useShareFile(): (createFile: CreateFile) => Promise<void> {
  const dispatch = useAppDispatch();
  const isSharing = useRef(false);
  return useCallback(
    async createFile => {
      if (isSharing.current) return;
      isSharing.current = true;
      try {
        showExportOutcome({ status: await dispatch(shareFile(await createFile())) });
      } catch {
        showExportOutcome({ status: 'failed' });
      } finally {
        isSharing.current = false;
      }
    },
    [dispatch],
  );
}
