import type { DisplayUnit } from '../units/unit-definition';
import { normalizeFieldTexts } from './normalize-field-texts';

/** Most used first, since a narrow screen scrolls to the last ones. */
export const COMMON_FRACTIONS = [
  '1/2',
  '1/3',
  '2/3',
  '1/4',
  '3/4',
  '1/8',
  '3/8',
  '5/8',
  '7/8',
] as const;

export type CommonFraction = (typeof COMMON_FRACTIONS)[number];
export type DigitKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type FunctionKey = 'decimal' | 'sign' | 'backspace' | 'clear' | 'fraction' | 'next-field';
export type KeypadKey = DigitKey | FunctionKey | CommonFraction;

export type KeypadState = {
  /** May be unfinished ("5.", "7 3/", "") or not normalized ("0", "140"). */
  fieldTexts: string[];
  focusedFieldIndex: number;
  /** What the next digit replaces. */
  selection: 'value' | 'field' | 'none';
  /** The sign of the number that will replace a selected value, since ± works before any digit. */
  isReplacementNegative: boolean;
  /** True from the a/b key to the next key, while the common fractions are offered. */
  isChoosingFraction: boolean;
};

/** The first digit replaces the whole value. */
export function createKeypadState(fieldTexts: string[]): KeypadState {
  return {
    fieldTexts,
    focusedFieldIndex: 0,
    selection: 'value',
    isReplacementNegative: false,
    isChoosingFraction: false,
  };
}

/** Normalizes the value. The first digit replaces the field at `fieldIndex` alone. */
export function focusField(state: KeypadState, fieldIndex: number, unit: DisplayUnit): KeypadState {
  return {
    ...createKeypadState(normalizeFieldTexts(state.fieldTexts, unit)),
    focusedFieldIndex: fieldIndex,
    selection: unit.compoundFields === undefined ? 'value' : 'field',
  };
}

/** Only the last field takes a fraction, and seconds take none. */
export function canEnterFraction(state: KeypadState, unit: DisplayUnit): boolean {
  const isLastField = state.focusedFieldIndex === state.fieldTexts.length - 1;
  return isLastField && unit.notation !== 'pace' && unit.notation !== 'duration';
}
