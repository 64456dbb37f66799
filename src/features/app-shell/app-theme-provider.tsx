import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useServices } from '@/services/use-services';
import { selectSettings } from '@/store/settings-slice';
import { useAppSelector } from '@/store/store-hooks';
import { DARK_THEME, LIGHT_THEME } from '@/theme/themes';
import { ThemeContext } from '@/theme/use-theme';

export function AppThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const appearanceService = useServices().appearance;
  const appearance = useAppSelector((state) => selectSettings(state).appearance);
  const systemColorScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemColorScheme : appearance) === 'dark';
  const theme = isDark ? DARK_THEME : LIGHT_THEME;

  useEffect(() => {
    appearanceService.setColorScheme(appearance);
  }, [appearance, appearanceService]);

  useEffect(() => {
    appearanceService.setRootBackgroundColor(theme.colors.background);
  }, [appearanceService, theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
