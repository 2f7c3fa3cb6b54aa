import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../Button';
import { DoubleTapBlocker } from '../DoubleTapBlocker';

export interface FormActionHandlers {
  onSave: () => void;
  onSaveAndAddNext?: () => void;
}

interface FormActionsProps extends FormActionHandlers {
  placement: 'bar' | 'header';
}

export function FormActions({ placement, onSave, onSaveAndAddNext }: FormActionsProps) {
  const isFocused = useIsFocused();
  const isInHeader = placement === 'header';
  const size = isInHeader ? 'small' : 'medium';
  return (
    <View style={[styles.row, styles[placement]]}>
      {onSaveAndAddNext && (
        <Button
          label="Save and add next"
          variant="secondary"
          size={size}
          shouldIgnoreDoubleTap
          style={[styles.addNextButton, isInHeader && styles.headerButton]}
          onPress={onSaveAndAddNext}
        />
      )}
      <Button
        label="Save"
        size={size}
        style={[styles.saveButton, isInHeader && styles.headerButton]}
        onPress={onSave}
      />
      {/* A double tap on the Save of a form opened from this one must not save this one too. */}
      {isFocused && <DoubleTapBlocker />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  bar: { flex: 1 },
  header: { marginRight: 8 },
  addNextButton: { flexGrow: 0.5, flexShrink: 1 },
  saveButton: { flexGrow: 1 },
  headerButton: { paddingHorizontal: 20 },
});
