import { createKeypadState, type KeypadState } from '../keypad/keypad-state';
import { trimTrailingZeros } from '../numbers/decimal-text';
import {
  createDecimalFieldTexts,
  createFractionFieldTexts,
  MAX_INPUT_MAGNITUDE,
  parseFieldTexts,
} from '../units/field-texts';
import { getUnitFields, type DisplayUnit } from '../units/unit-definition';
import { getReadingDecimalCount } from './format-tracker-value';
import type { TrackerUnit } from './tracker';
import { convertToBaseValue, convertToDisplayValue, getDisplayUnit } from './tracker-unit';
import { getValueError } from './value-error';

export type ValueInputResult =
  { valueBase: number; errorMessage: null } | { valueBase: null; errorMessage: string };

/** The display unit, with a ruler step fine enough for a reading: 36.6 °C, 1.82 m, 18.4%. */
export function getInputUnit(trackerUnit: TrackerUnit, valueBase: number | null): DisplayUnit {
  const unit = getDisplayUnit(trackerUnit);
  const isDecimalNumber = trackerUnit.categoryId === null && !Number.isInteger(valueBase ?? 0);
  if (trackerUnit.categoryId === 'temperature' || isDecimalNumber) {
    return { ...unit, rulerStep: 0.1 };
  }
  return trackerUnit.displayUnitId === 'meter' ? { ...unit, rulerStep: 0.01 } : unit;
}

/** `valueBase` as the tracker shows it with decimals on auto. Null gives empty fields. */
export function createInitialFieldTexts(
  valueBase: number | null,
  trackerUnit: TrackerUnit,
): string[] {
  const unit = getDisplayUnit(trackerUnit);
  const value = convertToDisplayValue(valueBase ?? NaN, trackerUnit);
  if (!Number.isFinite(value) || Math.abs(value) > MAX_INPUT_MAGNITUDE) {
    return getUnitFields(unit).map(() => '');
  }
  if (unit.notation === 'fraction') {
    return createFractionFieldTexts(value, unit);
  }
  const decimalCount = getReadingDecimalCount(value, unit);
  return createDecimalFieldTexts(value, unit, decimalCount).map(trimTrailingZeros);
}

/** A time below one hour starts in its minutes field, so that 24:37 is 24, Next, 37. */
export function createValueKeypadState(fieldTexts: string[], unit: DisplayUnit): KeypadState {
  const isMinutesFirst = unit.notation === 'duration' && Number(fieldTexts[0]) === 0;
  return { ...createKeypadState(fieldTexts), focusedFieldIndex: isMinutesFirst ? 1 : 0 };
}

/** Null if no field has a digit. */
function parseTypedValue(fieldTexts: readonly string[], trackerUnit: TrackerUnit): number | null {
  const hasDigit = fieldTexts.some((fieldText) => /\d/.test(fieldText));
  return hasDigit ? parseFieldTexts(fieldTexts, getDisplayUnit(trackerUnit)) : null;
}

export function isValueEdited(
  fieldTexts: readonly string[],
  trackerUnit: TrackerUnit,
  initialValueBase: number | null,
): boolean {
  const initialTexts = createInitialFieldTexts(initialValueBase, trackerUnit);
  return parseTypedValue(fieldTexts, trackerUnit) !== parseTypedValue(initialTexts, trackerUnit);
}

/** Fields that still show `initialValueBase` give exactly that value, not its rounded form. */
export function parseValueInput(
  fieldTexts: readonly string[],
  trackerUnit: TrackerUnit,
  initialValueBase: number | null,
): ValueInputResult {
  if (initialValueBase !== null && !isValueEdited(fieldTexts, trackerUnit, initialValueBase)) {
    return { valueBase: initialValueBase, errorMessage: null };
  }
  const value = parseTypedValue(fieldTexts, trackerUnit);
  if (value === null) {
    return { valueBase: null, errorMessage: 'Enter a value' };
  }
  const errorMessage = getValueError(value, trackerUnit.displayUnitId);
  return errorMessage === null
    ? { valueBase: convertToBaseValue(value, trackerUnit), errorMessage }
    : { valueBase: null, errorMessage };
}
