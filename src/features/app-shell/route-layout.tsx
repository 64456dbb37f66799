import { useIsFocused, type NativeStackNavigationOptions } from 'expo-router';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/toast/toast-host';
import { selectHasSaveFailed } from '@/store/save-status-slice';
import { useAppSelector } from '@/store/store-hooks';

import { SaveFailureBanner } from './save-failure-banner';
import { useTimeZoneReload } from './use-time-zone-reload';

type RouteLayoutProps = {
  presentation: NativeStackNavigationOptions['presentation'];
  children: ReactNode;
};

/** Wraps the content of every route: a native modal would cover a toast or banner at the root. */
export function RouteLayout({ presentation, children }: RouteLayoutProps): ReactElement {
  const isFocused = useIsFocused();
  const hasSaveFailed = useAppSelector(selectHasSaveFailed);
  const insets = useSafeAreaInsets();
  const [bannerHeight, setBannerHeight] = useState(0);
  // A page sheet starts below the status bar and ignores the top inset, so there the banner is
  // laid out above the screen. Elsewhere it covers the top, and counts as part of the inset.
  const isPageSheet = presentation === 'modal' && Platform.OS !== 'android';
  const statusBarInset = isPageSheet ? 0 : insets.top;
  const topInset = hasSaveFailed ? Math.max(statusBarInset, bannerHeight) : statusBarInset;
  const contentInsets = useMemo(() => ({ ...insets, top: topInset }), [insets, topInset]);
  // Only a route with a presentation has a form.
  useTimeZoneReload(isFocused && presentation === undefined);

  return (
    <SafeAreaInsetsContext value={contentInsets}>
      {hasSaveFailed && (
        <View
          onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}
          style={!isPageSheet && styles.overlay}
        >
          <SaveFailureBanner topInset={statusBarInset} isFocused={isFocused} />
        </View>
      )}
      {children}
      {isFocused && <ToastHost />}
    </SafeAreaInsetsContext>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
});
