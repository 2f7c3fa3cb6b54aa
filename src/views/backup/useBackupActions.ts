import { useState } from 'react';
import { createBackup, restoreBackup } from '../../store/backup/backupThunks';
import { useAppDispatch } from '../../store/hooks';
import { useOverlay } from '../components';
import { useShareFile } from '../export/useShareFile';
import { useExclusiveRunner } from '../useExclusiveRunner';
import { describeRestore } from './describeRestore';

const BACKUP_FAILURE_TITLE = 'Couldn’t back up';
const RESTORE_FAILURE_TITLE = 'Couldn’t restore';

interface Message {
  title: string;
  message: string;
}

interface BackupActions {
  startBackup(): Promise<void>;
  startRestore(): Promise<void>;
  /** While this is true, both actions ignore a call. */
  isBusy: boolean;
}

/** The actions show their own outcome and never reject. */
export function useBackupActions(): BackupActions {
  const dispatch = useAppDispatch();
  const shareFile = useShareFile();
  const { showDialog } = useOverlay();
  const [isBusy, setIsBusy] = useState(false);
  const runExclusively = useExclusiveRunner();

  async function runAction(action: () => Promise<Message | null>, failure: Message) {
    const message = await runExclusively(() => {
      setIsBusy(true);
      return action()
        .catch(() => failure)
        .finally(() => setIsBusy(false));
    });
    if (message) await showDialog(message);
  }

  async function shareBackup(): Promise<Message | null> {
    const file = await dispatch(createBackup());
    if (!file.isValid) return { title: BACKUP_FAILURE_TITLE, message: file.problem };
    await shareFile(() => file.value);
    return null;
  }

  async function restorePickedFile(): Promise<Message | null> {
    const outcome = await dispatch(restoreBackup());
    if (outcome === null) return null;
    return outcome.isValid
      ? describeRestore(outcome.value)
      : { title: RESTORE_FAILURE_TITLE, message: `${outcome.problem} Nothing was changed.` };
  }

  return {
    startBackup: () =>
      runAction(shareBackup, {
        title: BACKUP_FAILURE_TITLE,
        message: 'A project could not be read from this phone’s storage. Try again.',
      }),
    startRestore: () =>
      runAction(restorePickedFile, {
        title: RESTORE_FAILURE_TITLE,
        message:
          'The file could not be read, or there is no room to store it. Nothing was changed.',
      }),
    isBusy,
  };
}
