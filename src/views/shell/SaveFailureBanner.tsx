import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { flushChanges } from '../../store/persistence/autosave';
import { selectHasSaveFailed } from '../../store/persistence/autosaveSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Button, Icon, Text } from '../components';
import { COLUMN_STYLE, createThemedStyles, SCREEN_MARGIN } from '../theme';

/** Sits above `children` for as long as edits exist only in memory. */
export function SaveFailureBanner({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const hasSaveFailed = useAppSelector(selectHasSaveFailed);
  const padding = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <>
      {hasSaveFailed && (
        <View role="alert" aria-live="assertive" style={[styles.banner, padding]}>
          <View style={styles.content}>
            <Icon name="content-save-alert-outline" color="error" />
            <Text variant="secondary" maxFontSizeMultiplier={1.3} style={styles.message}>
              Your changes are not saved yet. Keep Ripwise open and free up some storage.
            </Text>
            <Button
              label="Retry"
              variant="outlined"
              size="small"
              onPress={() => dispatch(flushChanges())}
            />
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
