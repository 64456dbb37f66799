import {
  DarkTheme,
  DefaultTheme,
  Stack,
  ThemeProvider,
  type NativeStackNavigationOptions,
} from 'expo-router';
import { useEffect, useMemo, type ReactElement } from 'react';

import { hideToast } from '@/components/toast/show-toast';
import { useTheme } from '@/theme/use-theme';

import { RouteLayout } from './route-layout';

const SHEET: NativeStackNavigationOptions = {
  presentation: 'modal',
  animation: 'slide_from_bottom',
};
const FULL_SCREEN: NativeStackNavigationOptions = {
  presentation: 'fullScreenModal',
  animation: 'slide_from_bottom',
};
/** For a route that draws and animates its own `SheetPanel`. */
const OVERLAY: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};

/** A route that is absent here is pushed. */
const OPTIONS_BY_ROUTE_NAME: Record<string, NativeStackNavigationOptions> = {
  'converter/[cardId]': FULL_SCREEN,
  'converter/index': FULL_SCREEN,
  dashboards: OVERLAY,
  'dashboard-editor': SHEET,
  templates: SHEET,
  'card-editor': SHEET,
  'quick-convert': SHEET,
  'tracker-editor': SHEET,
  'goal-editor': SHEET,
  'reading-editor': SHEET,
  'csv-import': SHEET,
  'backup-import': SHEET,
};

export function AppStack(): ReactElement {
  const { colors, colorScheme } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colorScheme, colors]);

  // A toast's action belongs to this stack's screens, and must not outlive them.
  useEffect(() => hideToast, []);

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          ...OPTIONS_BY_ROUTE_NAME[route.name],
        })}
        screenLayout={({ children, options }) => (
          <RouteLayout presentation={options.presentation}>{children}</RouteLayout>
        )}
      />
    </ThemeProvider>
  );
}
