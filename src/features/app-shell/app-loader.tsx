import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import type { LoadFailure } from '@/persistence/load-state';
import { FONT_SOURCES } from '@/theme/fonts';

import { usePersistence } from './use-persistence';

type AppLoaderProps = {
  children: ReactNode;
  /** Rendered instead of `children` while the stored data cannot be loaded. */
  renderFailure: (failure: LoadFailure, loadData: () => Promise<boolean>) => ReactNode;
};

// Expo's docs call this at module scope: from an effect it can be too late.
void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the fonts and the stored data are loaded. */
export function AppLoader({ children, renderFailure }: AppLoaderProps): ReactNode {
  const [hasLoadedFonts, fontError] = useFonts(FONT_SOURCES);
  const { loadOutcome, loadData } = usePersistence();
  // After a font error the app is still usable, in the system font.
  const isReady = (hasLoadedFonts || fontError !== null) && loadOutcome !== null;

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return loadOutcome.status === 'ok' ? children : renderFailure(loadOutcome, loadData);
}
