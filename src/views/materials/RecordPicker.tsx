import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ActionRow,
  BottomSheet,
  IconButton,
  MenuItem,
  SectionHeader,
  useIsCompactWindow,
} from '../components';

export interface PickerEntry {
  label: string;
  description?: string;
  swatch?: ReactNode;
  isSelected?: boolean;
  onSelect: () => void;
  onEdit?: () => void;
}

interface RecordPickerProps {
  title: string;
  sections: { title: string | null; entries: PickerEntry[] }[];
  createLabel: string;
  onCreate: () => void;
  /** Receives the chosen handler, to be called once the picker has closed. */
  onClose: (handler: (() => void) | null) => void;
}

/** A bottom sheet that selects, edits or creates a record that all projects share. */
export function RecordPicker({
  title,
  sections,
  createLabel,
  onCreate,
  onClose,
}: RecordPickerProps) {
  const hasSwatches = !useIsCompactWindow();
  return (
    <BottomSheet title={title} onDismiss={() => onClose(null)}>
      <View style={styles.createRow}>
        <ActionRow label={createLabel} icon="plus" onPress={() => onClose(onCreate)} />
      </View>
      {sections.map(section => (
        <View key={section.title}>
          {section.title !== null && section.entries.length > 0 && (
            <View style={styles.sectionHeader}>
              <SectionHeader title={section.title} />
            </View>
          )}
          {section.entries.map(({ onSelect, onEdit, swatch, ...content }, index) => (
            <MenuItem
              key={index}
              {...content}
              leading={hasSwatches && swatch}
              onPress={() => onClose(onSelect)}
              action={
                onEdit && (
                  <IconButton
                    icon="pencil-outline"
                    label={`Edit ${content.label}`}
                    color="textSecondary"
                    onPress={() => onClose(onEdit)}
                  />
                )
              }
            />
          ))}
        </View>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  createRow: { paddingLeft: 4 },
  sectionHeader: { marginTop: -8, paddingHorizontal: 18 },
});
