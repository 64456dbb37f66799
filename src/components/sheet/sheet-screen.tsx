import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/use-theme';

import { useBackButton } from '../use-back-button';
import { SheetHeader, type SheetHeaderProps } from './sheet-header';

/**
 * The frame of a route with `presentation: 'modal'`. iOS shows that as a page sheet, which starts
 * below the status bar and closes with a swipe. Android shows it as a full screen.
 */
export function SheetScreen({
  children,
  ...headerProps
}: SheetHeaderProps & { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const isFullScreen = Platform.OS === 'android';
  useBackButton(headerProps.onBack);

  return (
    <View
      // A collapsable view is not its children's native parent, so it gets no escape gesture.
      collapsable={false}
      onAccessibilityEscape={headerProps.onBack ?? headerProps.onClose}
      style={[
        styles.screen,
        { paddingTop: isFullScreen ? top : 0, backgroundColor: colors.background },
      ]}
    >
      <SheetHeader {...headerProps} hasGrabber={!isFullScreen} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
