import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme';

interface ScreenProps {
  children: ReactNode;
  /** False when the screen ends in no `BottomBar`, which otherwise covers the bottom inset. */
  hasBottomBar?: boolean;
}

/** The root of every screen. It keeps content clear of the status bar and display cutouts. */
export function Screen({ children, hasBottomBar = true }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasBottomBar ? 0 : insets.bottom,
  };
  return <View style={[styles.screen, padding]}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
