import { fireEvent, screen } from '@testing-library/react-native';

import { parseKeySequence } from './key-sequence';

/** Presses the on-screen keypad. `parseKeySequence` describes `keySequence`. */
export function pressKeys(keySequence: string): void {
  for (const { label } of parseKeySequence(keySequence)) {
    fireEvent.press(screen.getByLabelText(label));
  }
}
