import { isSameCategory } from '../ingredients/convert-with-ingredient';
import { getIngredientName } from '../ingredients/ingredients';
import { getDecimalExponent } from '../numbers/decimal-text';
import type { FormatOptions } from '../numbers/format-options';
import { getCategory } from '../units/category';
import { formatComputedValue, getAutoDecimalCount } from '../units/format-quantity';
import {
  formatFieldTexts,
  UNDEFINED_QUANTITY,
  type FormattedQuantity,
} from '../units/formatted-quantity';
import type { DisplayUnit } from '../units/unit-definition';
import { getUnit, type UnitId } from '../units/units';
import { getValueInUnit, isConversionBelowAbsoluteZero, type Conversion } from './conversion';

/** An ingredient's weight is a typical figure, so 2 decimals or 2 significant digits suffice. */
function getIngredientDecimalCount(value: number, unit: DisplayUnit): number {
  return Math.min(getAutoDecimalCount(value, unit), Math.max(2, 1 - getDecimalExponent(value)));
}

/** The quantity of `conversion` in `unitId`: in full if it was typed in that unit, else rounded. */
export function formatInUnit(
  conversion: Conversion,
  unitId: UnitId,
  formatOptions: FormatOptions,
): FormattedQuantity {
  const unit = getUnit(unitId);
  if (unitId === conversion.input.unitId) {
    return formatFieldTexts(conversion.input.fieldTexts, unit, formatOptions);
  }
  if (isConversionBelowAbsoluteZero(conversion)) {
    return UNDEFINED_QUANTITY;
  }
  const value = getValueInUnit(conversion, unitId);
  if (isSameCategory(conversion.input.unitId, unitId)) {
    return formatComputedValue(value, unit, formatOptions);
  }
  const quantity = formatComputedValue(value, unit, formatOptions, getIngredientDecimalCount);
  return { ...quantity, isApproximate: true };
}

/** The name of the ingredient or, without one, of the category. */
export function getConversionName(conversion: Conversion, regionCode: string): string {
  return conversion.ingredientId === null
    ? getCategory(conversion.categoryId).name
    : getIngredientName(conversion.ingredientId, regionCode);
}
