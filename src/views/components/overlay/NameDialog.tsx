import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_NAME_LENGTH } from '../../../utils/limits';
import { Button } from '../Button';
import { TextField } from '../form/TextField';
import { useIsShortWindow } from '../windowSize';
import { Dialog } from './Dialog';

export interface NameDialogOptions {
  title: string;
  label: string;
  confirmLabel: string;
  initialName?: string;
  placeholder?: string;
}

interface NameDialogProps extends NameDialogOptions {
  onClose: (name: string | null) => void;
}

export function NameDialog({
  title,
  label,
  confirmLabel,
  initialName = '',
  placeholder,
  onClose,
}: NameDialogProps) {
  // Above the keyboard, a short window has room for one row.
  const isSingleRow = useIsShortWindow();
  const [name, setName] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isBlank = name.trim() === '';

  function submitName() {
    setHasSubmitted(true);
    if (!isBlank) onClose(name.trim());
  }

  // A stray tap outside the dialog must not discard typed text.
  function dismissIfUnchanged() {
    if (name === initialName) onClose(null);
  }

  return (
    <Dialog title={title} onDismiss={dismissIfUnchanged}>
      <View style={isSingleRow ? styles.row : styles.column}>
        <TextField
          label={label}
          isLabelHidden={isSingleRow}
          value={name}
          onChangeText={setName}
          onSubmitEditing={submitName}
          placeholder={placeholder}
          problem={hasSubmitted && isBlank ? 'Enter a name' : undefined}
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
          autoFocus
          selectTextOnFocus
          style={isSingleRow && styles.fieldInRow}
        />
        <View style={[styles.row, isSingleRow && styles.buttonsInRow]}>
          <Button label="Cancel" variant="secondary" isStretched onPress={() => onClose(null)} />
          <Button label={confirmLabel} isStretched onPress={submitName} />
        </View>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  column: { gap: 16 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  fieldInRow: { flex: 1, marginTop: 2 },
  buttonsInRow: { width: 224 },
});
