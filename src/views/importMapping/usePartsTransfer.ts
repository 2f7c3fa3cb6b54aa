import { useNavigation } from '@react-navigation/native';
import { buildPartsCsv } from '../../services/export/csv';
import { useAppStore } from '../../store/hooks';
import { pickListFile, readClipboardList } from '../../store/import/importThunks';
import { selectDisplayFormat, selectProjectInput } from '../../store/projects/projectSelectors';
import type { AppThunk } from '../../store/types';
import type { Parsed } from '../../types';
import { createFileName } from '../../utils/text';
import { showToast } from '../components';
import { useShareFile } from '../export/useShareFile';
import { useExclusiveRunner } from '../useExclusiveRunner';

export type ListSource = 'clipboard' | 'file';

interface PartsTransfer {
  pasteParts(): Promise<void>;
  importCsv(): Promise<void>;
  exportCsv(): Promise<void>;
}

const READ_FAILURES: Record<ListSource, string> = {
  clipboard: 'The clipboard could not be read. Copy the rows again.',
  file: 'The file could not be opened. Save a copy on this device and try again.',
};

/** The Paste, Import CSV and Export CSV actions of a loaded project. None of them rejects. */
export function usePartsTransfer(projectId: string): PartsTransfer {
  const navigation = useNavigation();
  const store = useAppStore();
  const shareFile = useShareFile();
  const runExclusively = useExclusiveRunner();

  async function openMapping(
    source: ListSource,
    readList: AppThunk<Promise<Parsed<string> | null>>,
  ): Promise<void> {
    try {
      const text = await runExclusively(() => store.dispatch(readList));
      if (text?.isValid) {
        navigation.navigate('ImportMapping', { projectId, text: text.value, source });
      } else if (text) {
        showToast(text.problem, { isError: true });
      }
    } catch {
      showToast(READ_FAILURES[source], { isError: true });
    }
  }

  async function exportCsv(): Promise<void> {
    const state = store.getState();
    const input = selectProjectInput(state, projectId);
    if (input === null) return;
    await shareFile(async () => ({
      fileName: createFileName(input.project.name, 'parts', 'csv'),
      mimeType: 'text/csv',
      encoding: 'utf8',
      content: await buildPartsCsv(input, selectDisplayFormat(state, projectId)),
    }));
  }

  return {
    pasteParts: () => openMapping('clipboard', readClipboardList()),
    importCsv: () => openMapping('file', pickListFile()),
    exportCsv,
  };
}
