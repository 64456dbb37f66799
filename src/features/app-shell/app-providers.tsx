import { nanoid } from '@reduxjs/toolkit';
import { useFonts } from 'expo-font';
import { useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';

import { createInitialState } from '@/domain/persisted-state';
import { createStore } from '@/store/create-store';
import { replaceState } from '@/store/replace-state';
import { FONT_SOURCES } from '@/theme/fonts';

import { AppThemeProvider } from './app-theme-provider';
import { LocaleProvider } from './locale-provider';

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const [areFontsLoaded] = useFonts(FONT_SOURCES);
  const [store] = useState(() => {
    const newStore = createStore();
    newStore.dispatch(replaceState(createInitialState(nanoid(), new Date().toISOString())));
    return newStore;
  });

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StoreProvider store={store}>
          <LocaleProvider>
            <AppThemeProvider>{areFontsLoaded && children}</AppThemeProvider>
          </LocaleProvider>
        </StoreProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
