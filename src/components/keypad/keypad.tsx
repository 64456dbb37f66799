import { memo, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DigitKey, FunctionKey, KeypadKey } from '@/domain/keypad/keypad-state';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

import { hideToast } from '../toast/show-toast';
import { KeypadButton } from './keypad-button';

type KeypadProps = {
  /** At least `MIN_TOUCH_SIZE`. */
  keyHeight: number;
  decimalSeparator: string;
  canEnterFraction: boolean;
  hasNextField: boolean;
  /** Keep its identity stable, so that a key press does not render the keypad again. */
  onPressKey: (key: KeypadKey) => void;
};

const KEY_GAP = 8;
const COMPACT_KEY_GAP = 5;
const KEY_ROWS: readonly (readonly (DigitKey | FunctionKey)[])[] = [
  ['7', '8', '9', 'backspace'],
  ['4', '5', '6', 'clear'],
  ['1', '2', '3', 'sign'],
  ['decimal', '0', 'fraction', 'next-field'],
];

export const Keypad = memo(function Keypad({
  keyHeight,
  decimalSeparator,
  canEnterFraction,
  hasNextField,
  onPressKey,
}: KeypadProps): ReactElement {
  // A toast from the previous screen would put its Undo button over the bottom row of keys.
  useEffect(hideToast, []);

  const gap = keyHeight > MIN_TOUCH_SIZE ? KEY_GAP : COMPACT_KEY_GAP;
  return (
    <View style={{ gap }}>
      {KEY_ROWS.map((keys, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap, height: keyHeight }]}>
          {keys.map((key) => (
            <KeypadButton
              key={key}
              keypadKey={key}
              decimalSeparator={decimalSeparator}
              isDisabled={
                (key === 'fraction' && !canEnterFraction) || (key === 'next-field' && !hasNextField)
              }
              onPressKey={onPressKey}
            />
          ))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
