import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_NAME_LENGTH } from '../../../utils/limits';
import { Button } from '../Button';
import { TextField } from '../form/TextField';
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
      <TextField
        label={label}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitName}
        placeholder={placeholder}
        problem={hasSubmitted && isBlank ? 'Enter a name' : undefined}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
      <View style={styles.buttons}>
        <Button label="Cancel" variant="secondary" isStretched onPress={() => onClose(null)} />
        <Button label={confirmLabel} isStretched onPress={submitName} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: 8, marginTop: 8 } });
