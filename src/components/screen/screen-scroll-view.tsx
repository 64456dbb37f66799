import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SCREEN_MARGIN } from '@/theme/metrics';

import { useBottomInset } from '../use-window-layout';

type ScreenScrollViewProps = {
  /** Sections, which are spaced evenly. */
  children: ReactNode;
  /** True when an `ActionBar` follows, which then clears the home indicator. */
  hasActionBar?: boolean;
};

/** The offset between the caret and the keyboard for the field's error and an `ActionBar`. */
const KEYBOARD_CLEARANCE = 124;

export function ScreenScrollView({
  children,
  hasActionBar = false,
}: ScreenScrollViewProps): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, !hasActionBar && { paddingBottom: bottomInset + 8 }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: 20,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: 12,
  },
});
