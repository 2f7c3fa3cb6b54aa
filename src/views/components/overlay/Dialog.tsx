import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme';
import { PinnedContent } from '../PinnedContent';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';
import { useIsShortWindow } from '../windowSize';
import { Scrim } from './Scrim';

interface DialogProps {
  title: string;
  message?: string;
  onDismiss: () => void;
  /** Fields and buttons, stacked. They stay visible while the title and message scroll. */
  children: ReactNode;
}

export function Dialog({ title, message, onDismiss, children }: DialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const edgeDistance = isShortWindow ? 8 : 16;
  const margin = {
    marginTop: insets.top + edgeDistance,
    marginBottom: insets.bottom + edgeDistance,
  };
  useAnnouncement(title);
  return (
    <View style={StyleSheet.absoluteFill} onAccessibilityEscape={onDismiss}>
      <Scrim onDismiss={onDismiss} />
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.container}>
        <View
          role="dialog"
          aria-label={title}
          style={[styles.dialog, isShortWindow && styles.shortDialog, margin]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.texts}>
            <PinnedContent>
              <Text role="heading" variant="heading">
                {title}
              </Text>
            </PinnedContent>
            {message !== undefined && <Text color="textSecondary">{message}</Text>}
          </ScrollView>
          <View style={styles.controls}>
            <PinnedContent>{children}</PinnedContent>
          </View>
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
    gap: 16,
    padding: 20,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  shortDialog: { maxWidth: 560, gap: 10, paddingVertical: 14 },
  texts: { gap: 8 },
  controls: { gap: 8 },
}));
