import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { SCREEN_MARGIN } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { useBottomInset } from '../use-window-layout';
import { ScrollEdgeFade } from './scroll-edge-fade';

type ActionBarProps = { children: ReactNode; isBelowScrollView?: boolean };

const VERTICAL_PADDING = 10;

/** Holds a screen's main action above the home indicator, or above the keyboard while it is open. */
export function ActionBar({ children, isBelowScrollView = true }: ActionBarProps): ReactElement {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset - VERTICAL_PADDING }}
      style={[styles.bar, { paddingBottom: bottomInset, backgroundColor: colors.background }]}
    >
      {isBelowScrollView && <ScrollEdgeFade />}
      {children}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 4, paddingHorizontal: SCREEN_MARGIN, paddingTop: VERTICAL_PADDING },
});
