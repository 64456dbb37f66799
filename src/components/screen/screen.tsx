import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/use-theme';

type ScreenProps = {
  children: ReactNode;
  /** VoiceOver's escape gesture, which iOS handles by itself only on a pushed screen. */
  onEscape?: () => void;
};

/** A full screen, clear of the status bar. `ScreenScrollView` or `ActionBar` clears the bottom. */
export function Screen({ children, onEscape }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View
      collapsable={false}
      onAccessibilityEscape={onEscape}
      style={[styles.screen, { paddingTop: top, backgroundColor: colors.background }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
