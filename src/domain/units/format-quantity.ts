import {
  formatScientific,
  getDecimalExponent,
  removeFloatingPointNoise,
  trimTrailingZeros,
} from '../numbers/decimal-text';
import type { FormatOptions } from '../numbers/format-options';
import {
  createDecimalFieldTexts,
  createFractionFieldTexts,
  isExactFraction,
  setMinusSign,
} from './field-texts';
import {
  formatFieldTexts,
  getClipboardText,
  UNDEFINED_QUANTITY,
  type FormattedQuantity,
} from './formatted-quantity';
import type { DisplayUnit } from './unit-definition';
import { getUnit, type UnitId } from './units';

const AUTO_DECIMAL_COUNT = 2;
const AUTO_SIGNIFICANT_DIGIT_COUNT = 6;
const SCIENTIFIC_FROM_MAGNITUDE = 1e15;
const SCIENTIFIC_BELOW_MAGNITUDE = 1e-9;
const TEMPERATURE_NOISE_DECIMAL_COUNT = 9;

/** The converter's number of decimals for `value` when `decimalPlaces` is "auto". */
export function getAutoDecimalCount(value: number, unit: DisplayUnit): number {
  if (unit.notation === 'duration' || unit.notation === 'pace') {
    return 0;
  }
  if (unit.compoundFields !== undefined) {
    return 1;
  }
  const exponent = getDecimalExponent(value);
  if (unit.notation === 'temperature' || exponent >= 1) {
    return AUTO_DECIMAL_COUNT;
  }
  return AUTO_SIGNIFICANT_DIGIT_COUNT - 1 - exponent;
}

/** A temperature's offset leaves an error that is absolute, not relative to the value. */
function removeOffsetNoise(value: number, unit: DisplayUnit): number {
  return unit.notation === 'temperature'
    ? Number(value.toFixed(TEMPERATURE_NOISE_DECIMAL_COUNT))
    : value;
}

function isScientificValue(value: number, unit: DisplayUnit): boolean {
  const magnitude = removeFloatingPointNoise(Math.abs(value));
  const isPlainDecimal = unit.compoundFields === undefined && unit.notation === undefined;
  const isBelowDecimalRange =
    isPlainDecimal && magnitude > 0 && magnitude < SCIENTIFIC_BELOW_MAGNITUDE;
  return isBelowDecimalRange || magnitude >= SCIENTIFIC_FROM_MAGNITUDE;
}

function formatRoundedFieldTexts(
  fieldTexts: string[],
  unit: DisplayUnit,
  formatOptions: FormatOptions,
): FormattedQuantity {
  const isAuto = formatOptions.decimalPlaces === 'auto';
  return formatFieldTexts(
    isAuto ? fieldTexts.map(trimTrailingZeros) : fieldTexts,
    unit,
    formatOptions,
  );
}

/** A compound unit shows its largest field alone. */
function formatScientificValue(
  value: number,
  unit: DisplayUnit,
  formatOptions: FormatOptions,
): FormattedQuantity {
  const { decimalPlaces } = formatOptions;
  const decimalCount = decimalPlaces === 'auto' ? AUTO_SIGNIFICANT_DIGIT_COUNT - 1 : decimalPlaces;
  const compoundFields = unit.compoundFields?.slice(0, 1);
  const magnitude = Math.abs(value) / (compoundFields?.[0]?.size ?? 1);
  const fieldTexts = setMinusSign([formatScientific(magnitude, decimalCount)], value < 0);
  return formatRoundedFieldTexts(fieldTexts, { ...unit, compoundFields }, formatOptions);
}

/** Rounds a computed value for display. `getDecimalCount` applies when `decimalPlaces` is "auto". */
export function formatComputedValue(
  computedValue: number,
  unit: DisplayUnit,
  formatOptions: FormatOptions,
  getDecimalCount: (value: number, unit: DisplayUnit) => number = getAutoDecimalCount,
): FormattedQuantity {
  if (!Number.isFinite(computedValue)) {
    return UNDEFINED_QUANTITY;
  }
  const value = removeOffsetNoise(computedValue, unit);
  if (isScientificValue(value, unit)) {
    return formatScientificValue(value, unit, formatOptions);
  }
  if (unit.notation === 'fraction') {
    const quantity = formatFieldTexts(createFractionFieldTexts(value, unit), unit, formatOptions);
    return { ...quantity, isApproximate: !isExactFraction(value) };
  }
  const { decimalPlaces } = formatOptions;
  const decimalCount = decimalPlaces === 'auto' ? getDecimalCount(value, unit) : decimalPlaces;
  return formatRoundedFieldTexts(
    createDecimalFieldTexts(value, unit, decimalCount),
    unit,
    formatOptions,
  );
}

/** A computed converter value with its symbol, as Copy gives it. */
export function formatQuantity(
  value: number,
  unitId: UnitId,
  formatOptions: FormatOptions,
): string {
  return getClipboardText(formatComputedValue(value, getUnit(unitId), formatOptions));
}
