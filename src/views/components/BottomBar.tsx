import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_STYLE, createThemedStyles, SCREEN_MARGIN } from '../theme';
import { PinnedContent } from './PinnedContent';
import { useIsShortWindow } from './windowSize';

interface BottomBarProps {
  /** The row of buttons. */
  children: ReactNode;
  /** Shown above the buttons. */
  accessory?: ReactNode;
}

export function BottomBar({ children, accessory }: BottomBarProps) {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const { bottom, left, right } = useSafeAreaInsets();
  // The background reaches the display's edges, through the side padding of `Screen`.
  const insetStyle = {
    marginLeft: -left,
    marginRight: -right,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: bottom,
  };
  return (
    <View style={[styles.bar, insetStyle]}>
      <View style={[styles.column, isShortWindow && styles.shortColumn]}>
        <PinnedContent>
          {accessory}
          <View style={styles.buttons}>{children}</View>
        </PinnedContent>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  column: { ...COLUMN_STYLE, gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
  shortColumn: { gap: 6, paddingVertical: 6 },
  buttons: { flexDirection: 'row', gap: 8 },
}));
