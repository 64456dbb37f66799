import { useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';

import { createStore } from '@/store/create-store';

import { AppThemeProvider } from './app-theme-provider';
import { LocaleProvider } from './locale-provider';

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState(createStore);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StoreProvider store={store}>
          <LocaleProvider>
            <AppThemeProvider>{children}</AppThemeProvider>
          </LocaleProvider>
        </StoreProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
