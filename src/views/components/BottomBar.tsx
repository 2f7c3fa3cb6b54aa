import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_STYLE, createThemedStyles, SCREEN_MARGIN } from '../theme';

interface BottomBarProps {
  /** The row of buttons. */
  children: ReactNode;
  /** Shown above the buttons. */
  accessory?: ReactNode;
}

export function BottomBar({ children, accessory }: BottomBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={styles.column}>
        {accessory}
        <View style={styles.buttons}>{children}</View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  column: { ...COLUMN_STYLE, gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
  buttons: { flexDirection: 'row', gap: 8 },
}));
