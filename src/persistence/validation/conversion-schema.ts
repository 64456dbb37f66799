import * as v from 'valibot';

import type { Conversion, QuantityInput } from '@/domain/converter/conversion';
import { canTakeIngredient } from '@/domain/ingredients/convert-with-ingredient';
import { INGREDIENT_IDS } from '@/domain/ingredients/ingredients';
import { parseFieldTexts } from '@/domain/units/field-texts';
import { getUnitFields } from '@/domain/units/unit-definition';
import { getUnit, type UnitId } from '@/domain/units/units';

import { CATEGORY_ID_SCHEMA, UNIT_ID_SCHEMA } from './field-schemas';

/**
 * A decimal or a fraction, which can be unfinished: "", "-", "5.", "7 3/". The keypad's limits do
 * not apply, because a carry between compound fields can exceed them.
 */
const FIELD_TEXT_PATTERN = /^-?(\d*(\.\d*)?|(\d+ )?\d+\/\d*)$/;

function isValidInput({ unitId, fieldTexts }: QuantityInput): boolean {
  const unit = getUnit(unitId);
  return (
    fieldTexts.length === getUnitFields(unit).length &&
    Number.isFinite(parseFieldTexts(fieldTexts, unit))
  );
}

export function canUseUnit({ categoryId, ingredientId }: Conversion, unitId: UnitId): boolean {
  const unitCategoryId = getUnit(unitId).categoryId;
  return ingredientId === null
    ? unitCategoryId === categoryId
    : canTakeIngredient(categoryId) && canTakeIngredient(unitCategoryId);
}

const INPUT_SCHEMA = v.pipe(
  v.object({
    unitId: UNIT_ID_SCHEMA,
    fieldTexts: v.array(v.pipe(v.string(), v.regex(FIELD_TEXT_PATTERN))),
  }),
  v.check(isValidInput),
);

export const CONVERSION_ENTRIES = {
  categoryId: CATEGORY_ID_SCHEMA,
  fromUnitId: UNIT_ID_SCHEMA,
  toUnitId: UNIT_ID_SCHEMA,
  ingredientId: v.nullable(v.picklist(INGREDIENT_IDS)),
  input: INPUT_SCHEMA,
};
