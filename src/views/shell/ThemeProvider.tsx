import { useEffect, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings/settingsSlice';
import { useServices } from '../ServicesContext';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '../theme';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const systemScheme = useColorScheme();
  const preference = useAppSelector(state => selectSettings(state).theme);
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';

  useEffect(() => services.applyColorScheme(preference), [services, preference]);

  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
