import type { ReactElement } from 'react';

import { canEnterFraction } from '@/domain/keypad/keypad-state';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

import { Keypad } from '../keypad/keypad';
import { useIsShortWindow } from '../use-window-layout';
import type { ValueInput } from './use-value-input';

type ValueKeypadProps = { input: ValueInput; decimalSeparator: string };

const KEY_HEIGHT = 54;

export function ValueKeypad({ input, decimalSeparator }: ValueKeypadProps): ReactElement {
  return (
    <Keypad
      keyHeight={useIsShortWindow() ? MIN_TOUCH_SIZE : KEY_HEIGHT}
      decimalSeparator={decimalSeparator}
      canEnterFraction={canEnterFraction(input.keypadState, input.unit)}
      hasNextField={input.keypadState.fieldTexts.length > 1}
      onPressKey={input.pressKey}
    />
  );
}
