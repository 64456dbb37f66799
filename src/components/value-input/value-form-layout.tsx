import { useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { GRID_GAP, SCREEN_MARGIN } from '@/theme/metrics';

import { Button } from '../button';
import { ActionBar } from '../screen/action-bar';
import { useIsShortWindow } from '../use-window-layout';

type ValueFormLayoutProps = {
  /** A `ValuePanel` and any further fields. They scroll; the keypad and Save are fixed. */
  children: ReactNode;
  keypad: ReactNode;
  onSave: () => void;
};

/** The offset between the caret and the keyboard for the `ActionBar`. */
const KEYBOARD_CLEARANCE = 92;
const SHORT_WINDOW_GAP = 5;

export function ValueFormLayout({ children, keypad, onSave }: ValueFormLayoutProps): ReactElement {
  const gap = useIsShortWindow() ? SHORT_WINDOW_GAP : GRID_GAP;
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);

  // Typing a long note can scroll the value out of view.
  function scrollToValue(): void {
    scrollViewRef.current?.scrollTo({ y: 0 });
  }

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.fields, { gap }]}
      >
        {children}
      </KeyboardAwareScrollView>
      <View onTouchStart={scrollToValue} style={[styles.keypad, { paddingTop: gap }]}>
        {keypad}
      </View>
      <ActionBar isBelowScrollView={false}>
        <Button label="Save" onPress={onSave} />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
  // The bottom padding keeps the keys' shadow clear of the ActionBar.
  keypad: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 2 },
});
