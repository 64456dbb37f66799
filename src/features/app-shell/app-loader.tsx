import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { FONT_SOURCES } from '@/theme/fonts';

import { usePersistence } from './use-persistence';

// Expo's docs call this at module scope: from an effect it can be too late.
void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the fonts and the stored data are loaded. */
export function AppLoader({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const { loadOutcome } = usePersistence();
  // After a font error the app is still usable, in the system font.
  const isReady = (areFontsLoaded || fontError !== null) && loadOutcome !== null;

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return isReady && loadOutcome.status === 'ok' ? children : null;
}
