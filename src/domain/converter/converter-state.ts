import { applyKey } from '../keypad/apply-key';
import {
  createKeypadState,
  focusField,
  type KeypadKey,
  type KeypadState,
} from '../keypad/keypad-state';
import { normalizeFieldTexts } from '../keypad/normalize-field-texts';
import type { FormatOptions } from '../numbers/format-options';
import type { FormattedQuantity } from '../units/formatted-quantity';
import { getUnitFields } from '../units/unit-definition';
import { getUnit, type Unit, type UnitId } from '../units/units';
import { getSideUnitId, type Conversion, type ConversionSide } from './conversion';
import { changeUnitKeepingNumber, changeUnitKeepingQuantity } from './edit-conversion';
import { formatInUnit } from './format-conversion';

export type ConverterState = {
  /** Its input is always normalized, so it can be saved after any key. */
  conversion: Conversion;
  /** The side that the keypad and the ruler change. */
  activeSide: ConversionSide;
  keypad: KeypadState;
};

/** False for "—" and scientific notation, which the keypad can only replace. */
export function isEditableQuantity({ fieldTexts }: FormattedQuantity): boolean {
  return fieldTexts.length > 0 && !fieldTexts.some((fieldText) => fieldText.includes('e'));
}

/** Selects the value of `activeSide`, so that the first digit replaces it. */
export function createConverterState(
  conversion: Conversion,
  activeSide: ConversionSide,
  formatOptions: FormatOptions,
): ConverterState {
  const unitId = getSideUnitId(conversion, activeSide);
  const quantity = formatInUnit(conversion, unitId, formatOptions);
  const fieldTexts = isEditableQuantity(quantity)
    ? [...quantity.fieldTexts]
    : getUnitFields(getUnit(unitId)).map(() => '');
  return { conversion, activeSide, keypad: createKeypadState(fieldTexts) };
}

export function getActiveUnit(state: ConverterState): Unit {
  return getUnit(getSideUnitId(state.conversion, state.activeSide));
}

/** Returns null when `key` is rejected. */
export function applyConverterKey(state: ConverterState, key: KeypadKey): ConverterState | null {
  const unit = getActiveUnit(state);
  const keypad = applyKey(state.keypad, key, unit);
  if (keypad === null) {
    return null;
  }
  // Moving the focus over a computed value must not make its rounded text the input.
  if (key === 'next-field') {
    return { ...state, keypad };
  }
  const input = { unitId: unit.id, fieldTexts: normalizeFieldTexts(keypad.fieldTexts, unit) };
  return { ...state, keypad, conversion: { ...state.conversion, input } };
}

export function focusConverterField(state: ConverterState, fieldIndex: number): ConverterState {
  return { ...state, keypad: focusField(state.keypad, fieldIndex, getActiveUnit(state)) };
}

/** The side being typed in keeps its number; the other side converts. */
export function changeSideUnit(
  state: ConverterState,
  side: ConversionSide,
  unitId: UnitId,
): Conversion {
  const changeUnit =
    side === state.activeSide ? changeUnitKeepingNumber : changeUnitKeepingQuantity;
  return changeUnit(state.conversion, side, unitId);
}
