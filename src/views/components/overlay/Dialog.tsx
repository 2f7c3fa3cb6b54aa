import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme';
import { PinnedContent } from '../PinnedContent';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';
import { Scrim } from './Scrim';

interface DialogProps {
  title: string;
  message?: string;
  onDismiss: () => void;
  /** Fields and buttons, stacked. */
  children: ReactNode;
}

export function Dialog({ title, message, onDismiss, children }: DialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const margin = { marginTop: insets.top + 16, marginBottom: insets.bottom + 16 };
  useAnnouncement(title);
  return (
    <View style={StyleSheet.absoluteFill} onAccessibilityEscape={onDismiss}>
      <Scrim onDismiss={onDismiss} />
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.container}>
        <View role="dialog" aria-label={title} style={[styles.dialog, margin]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <PinnedContent>
              <Text role="heading" variant="heading">
                {title}
              </Text>
            </PinnedContent>
            {message !== undefined && <Text color="textSecondary">{message}</Text>}
            <View style={styles.controls}>
              <PinnedContent>{children}</PinnedContent>
            </View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 20,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    borderRadius: 24,
    borderWidth: 1,
    overflow: 'hidden',
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: 8, padding: 20 },
  controls: { gap: 8, marginTop: 8 },
}));
