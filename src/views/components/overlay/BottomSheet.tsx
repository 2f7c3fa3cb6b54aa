import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_STYLE, createThemedStyles } from '../../theme';
import { IconButton } from '../IconButton';
import { PinnedContent } from '../PinnedContent';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';
import { OVERLAY_ANIMATION_MS, Scrim } from './Scrim';

interface BottomSheetProps {
  title: string;
  message?: string;
  onDismiss: () => void;
  children: ReactNode;
}

export function BottomSheet({ title, message, onDismiss, children }: BottomSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = { paddingLeft: insets.left, paddingRight: insets.right };
  useAnnouncement(title);
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.container, padding]}
      onAccessibilityEscape={onDismiss}
    >
      <Scrim onDismiss={onDismiss} />
      <Animated.View
        role="dialog"
        aria-label={title}
        entering={FadeInDown.duration(OVERLAY_ANIMATION_MS)}
        style={styles.sheet}
      >
        <View style={styles.header}>
          <PinnedContent>
            <Text role="heading" variant="header" style={styles.title}>
              {title}
            </Text>
          </PinnedContent>
          <IconButton icon="close" label="Close" color="textSecondary" onPress={onDismiss} />
        </View>
        <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom + 12 }}>
          {message !== undefined && (
            <Text variant="secondary" color="textSecondary" style={styles.message}>
              {message}
            </Text>
          )}
          {children}
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { justifyContent: 'flex-end' },
  sheet: {
    ...COLUMN_STYLE,
    maxHeight: '85%',
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: 20,
    paddingRight: 8,
    paddingTop: 12,
    paddingBottom: 4,
  },
  title: { flex: 1, paddingTop: 10, paddingBottom: 4 },
  message: { paddingHorizontal: 20, paddingBottom: 8 },
}));
