import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { readTable, type Delimiter, type ImportTarget, type Table } from '../../services/import';
import { useAppDispatch, useAppSelector, useAppStore } from '../../store/hooks';
import { selectImportTarget } from '../../store/import/importSelectors';
import { importParts, undoImport } from '../../store/import/importThunks';
import { selectDisplayFormat } from '../../store/projects/projectSelectors';
import type { PartValues } from '../../types';
import { sumBy } from '../../utils/collections';
import { getDefaultUnit } from '../../utils/length';
import { formatCount } from '../../utils/text';
import {
  BottomBar,
  Button,
  EmptyState,
  LoadingState,
  Screen,
  ScreenHeader,
  showProblem,
  showToast,
} from '../components';
import { MappingList } from './MappingList';
import type { DelimiterControl } from './MappingSettings';
import { useImportDraft } from './useImportDraft';
import type { ListSource } from './usePartsTransfer';

type ImportMappingScreenProps = StaticScreenProps<{
  projectId: string;
  text: string;
  source: ListSource;
}>;

interface MappingEditorProps {
  projectId: string;
  table: Table;
  target: ImportTarget;
  delimiterControl: DelimiterControl;
}

const REFUSAL_TITLES: Record<ListSource, string> = {
  clipboard: 'These rows can’t be pasted',
  file: 'This file can’t be imported',
};

/** "11 rows (200 parts)". The total lets the user see that the quantities are read. */
function describeAddition(parts: PartValues[]): string {
  const partCount = sumBy(parts, part => part.quantity);
  const partText = formatCount(partCount, 'part');
  return partCount === parts.length
    ? partText
    : `${formatCount(parts.length, 'row')} (${partText})`;
}

function MappingEditor({ projectId, table, target, delimiterControl }: MappingEditorProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const format = useAppSelector(state => selectDisplayFormat(state, projectId));
  const draft = useImportDraft(table, getDefaultUnit(format.units), target);
  const isAdded = useRef(false);
  const parts = draft.plan.isValid ? draft.plan.value.parts : [];

  function addParts() {
    if (!draft.plan.isValid || isAdded.current) return;
    const receipt = dispatch(importParts(projectId, draft.plan.value));
    if (!receipt.isValid) {
      showProblem(receipt);
      return;
    }
    isAdded.current = true;
    navigation.goBack();
    const invalidCount = draft.invalidRows.length;
    const omission = invalidCount > 0 ? ` · ${formatCount(invalidCount, 'row')} left out` : '';
    showToast(`Added ${describeAddition(parts)}${omission}`, {
      action: { label: 'Undo', onPress: () => dispatch(undoImport(receipt.value)) },
    });
  }

  return (
    <>
      <MappingList draft={draft} delimiterControl={delimiterControl} format={format} />
      <BottomBar>
        <Button
          label={parts.length === 0 ? 'Add parts' : `Add ${describeAddition(parts)}`}
          isBusy={draft.isUpdating}
          isDisabled={parts.length === 0}
          isStretched
          onPress={addParts}
        />
      </BottomBar>
    </>
  );
}

export function ImportMappingScreen({ route }: ImportMappingScreenProps) {
  const { projectId, text, source } = route.params;
  const navigation = useNavigation();
  const store = useAppStore();
  // Read once, so that adding the parts does not plan the import again while the screen closes.
  const [target] = useState(() => selectImportTarget(store.getState(), projectId));
  const [delimiter, setDelimiter] = useState<Delimiter | null>(null);
  // Reading a long list blocks the thread, so the screen first renders as loading.
  const request = useMemo(() => ({ text, delimiter }), [text, delimiter]);
  const isLoading = useDeferredValue<typeof request | null>(request, null) !== request;
  const table = useMemo(
    () => (isLoading ? null : readTable(text, delimiter)),
    [isLoading, text, delimiter],
  );

  if (table === null) {
    return (
      <Screen hasBottomBar={false}>
        <ScreenHeader title="Check the columns" exit="close" />
        <LoadingState label="Reading your list" />
      </Screen>
    );
  }

  const isReadable = table.isValid && target !== null;

  return (
    <Screen hasBottomBar={isReadable}>
      <ScreenHeader title={isReadable ? 'Check the columns' : 'Import parts'} exit="close" />
      {isReadable ? (
        <MappingEditor
          key={delimiter}
          projectId={projectId}
          table={table.value}
          target={target}
          delimiterControl={{ isDetected: delimiter === null, onChange: setDelimiter }}
        />
      ) : (
        <EmptyState
          illustration="table-alert"
          tone="error"
          title={REFUSAL_TITLES[source]}
          message={table.isValid ? 'This project has been deleted.' : table.problem}
        >
          <Button label="Back to parts" onPress={navigation.goBack} shouldIgnoreDoubleTap />
        </EmptyState>
      )}
    </Screen>
  );
}
