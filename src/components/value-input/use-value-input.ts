import { useMemo, useState } from 'react';
import type { ViewStyle } from 'react-native';
import type { AnimatedStyle } from 'react-native-reanimated';

import { applyKey } from '@/domain/keypad/apply-key';
import { focusField, type KeypadKey, type KeypadState } from '@/domain/keypad/keypad-state';
import type { TrackerUnit } from '@/domain/trackers/tracker';
import {
  createInitialFieldTexts,
  createValueKeypadState,
  getInputUnit,
  isValueEdited,
  parseValueInput,
} from '@/domain/trackers/value-input';
import { createInputFieldTexts, parseFieldTexts } from '@/domain/units/field-texts';
import type { DisplayUnit } from '@/domain/units/unit-definition';

import { useShake } from '../keypad/use-shake';
import { useStableCallback } from '../use-stable-callback';

export type ValueInput = {
  unit: DisplayUnit;
  keypadState: KeypadState;
  /** In the display unit. */
  value: number;
  /** Null while the value is not valid. */
  valueBase: number | null;
  isEdited: boolean;
  errorMessage: string | null;
  shakeStyle: AnimatedStyle<ViewStyle>;
  pressKey: (key: KeypadKey) => void;
  setFocusedField: (fieldIndex: number) => void;
  setRulerValue: (value: number) => void;
  /** Returns the value in the base unit, or shows the error and returns null. */
  submitValue: () => number | null;
};

/** The state of a reading's or goal's value while it is entered by keypad and ruler. */
export function useValueInput(
  trackerUnit: TrackerUnit,
  initialValueBase: number | null,
  playHaptic: (effect: 'tick' | 'key-press' | 'error') => void,
): ValueInput {
  const unit = useMemo(
    () => getInputUnit(trackerUnit, initialValueBase),
    [trackerUnit, initialValueBase],
  );
  const [keypadState, setKeypadState] = useState(() =>
    createValueKeypadState(createInitialFieldTexts(initialValueBase, trackerUnit), unit),
  );
  const [isSubmitRejected, setIsSubmitRejected] = useState(false);
  const [hasEnteredValue, setHasEnteredValue] = useState(false);
  const { shakeStyle, startShake } = useShake();
  const { fieldTexts } = keypadState;
  const value = parseFieldTexts(fieldTexts, unit);
  // An entered 1.23 is 1.23, even where an `initialValueBase` of 1.2345 has the same fields.
  const prefilledValueBase = hasEnteredValue ? null : initialValueBase;
  const { valueBase, errorMessage } = parseValueInput(fieldTexts, trackerUnit, prefilledValueBase);

  const pressKey = useStableCallback((key: KeypadKey) => {
    const nextState = applyKey(keypadState, key, unit);
    if (nextState === null) {
      playHaptic('error');
      startShake();
      return;
    }
    playHaptic('key-press');
    setKeypadState(nextState);
    if (key !== 'next-field') {
      setHasEnteredValue(true);
    }
    setIsSubmitRejected(false);
  });

  function setRulerValue(rulerValue: number): void {
    playHaptic('tick');
    setHasEnteredValue(true);
    setKeypadState(createValueKeypadState(createInputFieldTexts(rulerValue, unit), unit));
  }

  function submitValue(): number | null {
    if (valueBase === null) {
      playHaptic('error');
      setIsSubmitRejected(true);
    }
    return valueBase;
  }

  return {
    unit,
    keypadState,
    value,
    valueBase,
    isEdited: isValueEdited(fieldTexts, trackerUnit, initialValueBase),
    // An empty field or a 0 can be the start of a valid number, so its error waits for Save.
    errorMessage: value !== 0 || isSubmitRejected ? errorMessage : null,
    shakeStyle,
    pressKey,
    setFocusedField: (fieldIndex) => setKeypadState(focusField(keypadState, fieldIndex, unit)),
    setRulerValue,
    submitValue,
  };
}
