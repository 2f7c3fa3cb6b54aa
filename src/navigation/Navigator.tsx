import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../views/theme';
import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

export function Navigator() {
  const { colors, isDark } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );
  return <Navigation theme={theme} documentTitle={{ enabled: false }} />;
}
