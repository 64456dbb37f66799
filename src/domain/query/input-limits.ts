import { isBelowAbsoluteZero } from '../units/absolute-zero';
import { convertToBase } from '../units/convert-value';
import { MAX_INPUT_DECIMAL_COUNT, MAX_INPUT_MAGNITUDE } from '../units/field-texts';
import { getUnit } from '../units/units';
import type { ParsedQuantity } from './parsed-quantity';

export type LimitViolation = 'too-large' | 'too-small' | 'too-many-digits' | 'below-absolute-zero';

/** More than the keypad takes, since Copy writes this many: 1 TiB is 1,099,511,627,776 B. */
export const MAX_QUERY_DIGIT_COUNT = 15;

function countSignificantDigits(fieldText: string): number {
  const [decimalText = ''] = fieldText.split(' ');
  return decimalText.replace(/\D/g, '').replace(/^0+|0+$/g, '').length;
}

function countDecimals(fieldText: string): number {
  const [, decimalDigits = ''] = fieldText.split('.');
  return decimalDigits.length;
}

export function findLimitViolation({
  value,
  unitId,
  fieldTexts,
}: ParsedQuantity): LimitViolation | null {
  if (Math.abs(value) > MAX_INPUT_MAGNITUDE) {
    return 'too-large';
  }
  if (fieldTexts.some((fieldText) => countSignificantDigits(fieldText) > MAX_QUERY_DIGIT_COUNT)) {
    return 'too-many-digits';
  }
  if (fieldTexts.some((fieldText) => countDecimals(fieldText) > MAX_INPUT_DECIMAL_COUNT)) {
    return 'too-small';
  }
  const isTemperature = getUnit(unitId).categoryId === 'temperature';
  return isTemperature && isBelowAbsoluteZero(convertToBase(value, unitId))
    ? 'below-absolute-zero'
    : null;
}
