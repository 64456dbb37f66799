import { useIsFocused, type NativeStackNavigationOptions } from 'expo-router';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/toast/toast-host';
import { selectHasSaveFailed } from '@/store/save-status-slice';
import { useAppSelector } from '@/store/store-hooks';

import { SaveFailureBanner } from './save-failure-banner';

type RouteLayoutProps = {
  presentation: NativeStackNavigationOptions['presentation'];
  children: ReactNode;
};

/** Wraps the content of every route: a native modal would cover a toast or banner at the root. */
export function RouteLayout({ presentation, children }: RouteLayoutProps): ReactElement {
  const isFocused = useIsFocused();
  const hasSaveFailed = useAppSelector(selectHasSaveFailed);
  const insets = useSafeAreaInsets();
  // The banner clears the status bar, so the screen below it must not.
  const contentInsets = useMemo(
    () => (hasSaveFailed ? { ...insets, top: 0 } : insets),
    [hasSaveFailed, insets],
  );
  const isPageSheet = Platform.OS === 'ios' && presentation === 'modal';

  return (
    <>
      {hasSaveFailed && (
        <SaveFailureBanner topInset={isPageSheet ? 0 : insets.top} isFocused={isFocused} />
      )}
      <SafeAreaInsetsContext value={contentInsets}>
        <View style={styles.content}>
          {children}
          {isFocused && <ToastHost />}
        </View>
      </SafeAreaInsetsContext>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
