// Field texts hold a quantity as locale-independent text, one string for each field of its unit:
// ["20.3"], ["2/3"], ["-2", "6"], ["9", "7 3/8"]. A "-" before the first applies to all of them.
import { formatFixedDecimal, getDecimalExponent, trimTrailingZeros } from '../numbers/decimal-text';
import { getUnitFields, type DisplayUnit } from './unit-definition';

export const MAX_SIGNIFICANT_DIGIT_COUNT = 12;
export const MAX_INPUT_MAGNITUDE = 1e15;
export const MAX_INPUT_DECIMAL_COUNT = 18;

const FRACTION_DENOMINATOR = 32;
const FRACTION_TOLERANCE = 1e-7;
const FRACTION_PATTERN = /^(?:(\d+) )?(\d+)\/(\d+)$/;

export function hasMinusSign(fieldTexts: readonly string[]): boolean {
  return fieldTexts[0]?.startsWith('-') ?? false;
}

export function setMinusSign(fieldTexts: readonly string[], isNegative: boolean): string[] {
  return fieldTexts.map((fieldText, fieldIndex) => {
    const unsignedText = fieldText.replace(/^-/, '');
    return isNegative && fieldIndex === 0 ? `-${unsignedText}` : unsignedText;
  });
}

/** Drops the sign and any unfinished ending: "5." is "5", "7 3/" is "7", and "" is "0". */
export function completeFieldText(fieldText: string): string {
  return fieldText.replace(/^-/, '').replace(/( \d+)?\/$|\.$/, '') || '0';
}

/** Returns the magnitude of one field. */
export function parseFieldText(fieldText: string): number {
  const completeText = completeFieldText(fieldText);
  const fractionMatch = FRACTION_PATTERN.exec(completeText);
  if (fractionMatch === null) {
    return Number(completeText);
  }
  const [, whole = '0', numerator, denominator] = fractionMatch;
  return Number(whole) + Number(numerator) / Number(denominator);
}

/** Returns the signed total, in the unit of the last field. */
export function parseFieldTexts(fieldTexts: readonly string[], unit: DisplayUnit): number {
  const magnitude = getUnitFields(unit).reduce(
    (total, field, fieldIndex) => total + parseFieldText(fieldTexts[fieldIndex] ?? '') * field.size,
    0,
  );
  return hasMinusSign(fieldTexts) && magnitude > 0 ? -magnitude : magnitude;
}

/** Splits the whole number `total` over the fields, and appends `suffix` to the last. */
function splitTotal(total: number, suffix: string, unit: DisplayUnit): string[] {
  let remainder = total;
  return getUnitFields(unit).map((field) => {
    const count = Math.floor(remainder / field.size);
    remainder %= field.size;
    return field.size === 1 ? `${count}${suffix}` : String(count);
  });
}

/** Rounds the total first and splits it second, so that no field shows "12 in". */
export function createDecimalFieldTexts(
  value: number,
  unit: DisplayUnit,
  decimalCount: number,
): string[] {
  const roundedText = formatFixedDecimal(Math.abs(value), decimalCount);
  const [integerDigits, decimalDigits] = roundedText.split('.');
  const suffix = decimalDigits === undefined ? '' : `.${decimalDigits}`;
  const fieldTexts = splitTotal(Number(integerDigits), suffix, unit);
  return setMinusSign(fieldTexts, value < 0 && Number(roundedText) > 0);
}

/** Rounds to the nearest 1/32 and reduces the fraction. */
export function createFractionFieldTexts(value: number, unit: DisplayUnit): string[] {
  const partCount = Number(formatFixedDecimal(Math.abs(value) * FRACTION_DENOMINATOR, 0));
  let numerator = partCount % FRACTION_DENOMINATOR;
  let denominator = FRACTION_DENOMINATOR;
  while (numerator > 0 && numerator % 2 === 0) {
    numerator /= 2;
    denominator /= 2;
  }
  const suffix = numerator === 0 ? '' : ` ${numerator}/${denominator}`;
  const fieldTexts = splitTotal(Math.floor(partCount / FRACTION_DENOMINATOR), suffix, unit);
  return setMinusSign(fieldTexts.map(dropZeroWholeNumber), value < 0 && partCount > 0);
}

/** "0 3/4" becomes "3/4". */
export function dropZeroWholeNumber(fieldText: string): string {
  return fieldText.replace(/^0 /, '');
}

export function isExactFraction(value: number): boolean {
  const partCount = value * FRACTION_DENOMINATOR;
  return Math.abs(partCount - Math.round(partCount)) < FRACTION_TOLERANCE;
}

/** Returns `value` as the keypad would enter it, to the keypad's full precision. */
export function createInputFieldTexts(value: number, unit: DisplayUnit): string[] {
  if (unit.notation === 'fraction' && isExactFraction(value)) {
    return createFractionFieldTexts(value, unit);
  }
  const significantDecimalCount = MAX_SIGNIFICANT_DIGIT_COUNT - 1 - getDecimalExponent(value);
  const decimalCount = Math.min(Math.max(significantDecimalCount, 0), MAX_INPUT_DECIMAL_COUNT);
  return createDecimalFieldTexts(value, unit, decimalCount).map(trimTrailingZeros);
}
