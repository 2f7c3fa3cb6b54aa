import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { flushChanges } from '../../store/persistence/autosave';
import { selectHasSaveFailed } from '../../store/persistence/autosaveSlice';
import { Button, Icon, PinnedContent, Text, useAnnouncement, useIsLargeText } from '../components';
import { COLUMN_STYLE, createThemedStyles, SCREEN_MARGIN } from '../theme';

const MESSAGE = 'Changes not saved yet. Keep Ripwise open and free up storage.';

/** Sits above `children` for as long as edits exist only in memory. */
export function SaveFailureBanner({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const hasSaveFailed = useAppSelector(selectHasSaveFailed);
  const hasIcon = !useIsLargeText();
  const padding = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  useAnnouncement(hasSaveFailed ? MESSAGE : null);
  return (
    <>
      {hasSaveFailed && (
        <View role="alert" style={[styles.banner, padding]}>
          <View style={styles.content}>
            <PinnedContent>
              {hasIcon && <Icon name="content-save-alert-outline" color="error" />}
              <Text variant="secondary" style={styles.message}>
                {MESSAGE}
              </Text>
              <Button
                label="Retry"
                variant="outlined"
                size="small"
                onPress={() => dispatch(flushChanges())}
              />
            </PinnedContent>
          </View>
        </View>
      )}
      {/* This provider measures its own frame, so screens drop the top inset under the banner. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: { backgroundColor: colors.errorContainer },
  content: {
    ...COLUMN_STYLE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
  },
  message: { flex: 1 },
}));
