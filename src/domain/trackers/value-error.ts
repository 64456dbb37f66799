import { isBelowAbsoluteZero } from '../units/absolute-zero';
import { canBeNegative } from '../units/category';
import { convertToBase } from '../units/convert-value';
import { MAX_INPUT_MAGNITUDE } from '../units/field-texts';
import { getUnit, type UnitId } from '../units/units';

/** Says why `value` cannot be a reading or a goal. A `unitId` of null is a plain number. */
export function getValueError(value: number, unitId: UnitId | null): string | null {
  if (Math.abs(value) > MAX_INPUT_MAGNITUDE) {
    return 'That value is too large';
  }
  if (unitId === null) {
    return null;
  }
  const { categoryId, notation } = getUnit(unitId);
  if ((categoryId === 'fuel-economy' || notation === 'pace') && value <= 0) {
    return 'Enter a value above 0';
  }
  if (categoryId === 'temperature' && isBelowAbsoluteZero(convertToBase(value, unitId))) {
    return 'Below absolute zero';
  }
  return value < 0 && !canBeNegative(categoryId) ? 'The value can’t be negative' : null;
}
