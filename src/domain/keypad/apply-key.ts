import { hasMinusSign, setMinusSign } from '../units/field-texts';
import type { DisplayUnit } from '../units/unit-definition';
import {
  appendDecimalPoint,
  appendDigit,
  appendFractionBar,
  deleteLastKey,
  setFraction,
} from './edit-field-text';
import {
  canEnterFraction,
  createKeypadState,
  focusField,
  type KeypadKey,
  type KeypadState,
} from './keypad-state';

type FieldEdit = (unsignedText: string) => string | null;

function getFocusedText(state: KeypadState): string {
  return setMinusSign(state.fieldTexts, false)[state.focusedFieldIndex] ?? '';
}

function setFocusedText(state: KeypadState, unsignedText: string): KeypadState {
  const fieldTexts = state.fieldTexts.map((fieldText, fieldIndex) =>
    fieldIndex === state.focusedFieldIndex ? unsignedText : fieldText,
  );
  return {
    ...state,
    fieldTexts: setMinusSign(fieldTexts, hasMinusSign(state.fieldTexts)),
    selection: 'none',
    isChoosingFraction: false,
  };
}

function clearValue(state: KeypadState): KeypadState {
  return { ...createKeypadState(state.fieldTexts.map(() => '')), selection: 'none' };
}

function deleteSelection(state: KeypadState): KeypadState {
  if (state.selection === 'value') {
    const emptyTexts = state.fieldTexts.map(() => '');
    return { ...state, fieldTexts: setMinusSign(emptyTexts, state.isReplacementNegative) };
  }
  return state.selection === 'field' ? setFocusedText(state, '') : state;
}

function typeOverSelection(state: KeypadState, editField: FieldEdit): KeypadState | null {
  const clearedState = deleteSelection(state);
  const editedText = editField(getFocusedText(clearedState));
  return editedText === null ? null : setFocusedText(clearedState, editedText);
}

function toggleSign(state: KeypadState): KeypadState {
  return {
    ...state,
    fieldTexts: setMinusSign(state.fieldTexts, !hasMinusSign(state.fieldTexts)),
    isReplacementNegative: !state.isReplacementNegative,
  };
}

/** In an empty field, moves to the field before it, and finally removes the sign. */
function applyBackspace(state: KeypadState): KeypadState {
  const focusedText = getFocusedText(state);
  const nextState = setFocusedText(state, deleteLastKey(focusedText));
  if (focusedText !== '') {
    return nextState;
  }
  return state.focusedFieldIndex > 0
    ? { ...nextState, focusedFieldIndex: state.focusedFieldIndex - 1 }
    : { ...nextState, fieldTexts: setMinusSign(state.fieldTexts, false) };
}

function startFraction(state: KeypadState): KeypadState | null {
  const nextState = typeOverSelection(state, appendFractionBar);
  return nextState === null ? null : { ...nextState, isChoosingFraction: true };
}

/** Returns null when `key` is rejected. */
export function applyKey(
  state: KeypadState,
  key: KeypadKey,
  unit: DisplayUnit,
): KeypadState | null {
  const isCommonFraction = key.includes('/');
  if ((key === 'fraction' || isCommonFraction) && !canEnterFraction(state, unit)) {
    return null;
  }
  if (isCommonFraction) {
    return typeOverSelection(state, (fieldText) => setFraction(fieldText, key));
  }
  switch (key) {
    case 'clear':
      return clearValue(state);
    case 'backspace':
      return applyBackspace(state);
    case 'sign':
      return toggleSign(state);
    case 'next-field':
      return focusField(state, (state.focusedFieldIndex + 1) % state.fieldTexts.length, unit);
    case 'fraction':
      return startFraction(state);
    case 'decimal':
      return typeOverSelection(state, appendDecimalPoint);
    default:
      return typeOverSelection(state, (fieldText) => appendDigit(fieldText, key));
  }
}
