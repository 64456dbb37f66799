import * as v from 'valibot';

import {
  createConversion,
  createDefaultConversion,
  type Conversion,
  type ConversionRequest,
} from '@/domain/converter/conversion';
import { canTakeIngredient, isSameCategory } from '@/domain/ingredients/convert-with-ingredient';
import { INGREDIENT_IDS } from '@/domain/ingredients/ingredients';
import { MAX_INPUT_MAGNITUDE } from '@/domain/units/field-texts';
import { getUnit } from '@/domain/units/units';
import { CATEGORY_ID_SCHEMA, UNIT_ID_SCHEMA } from '@/persistence/validation/field-schemas';

function hasConvertibleUnits({ fromUnitId, toUnitId, ingredientId }: ConversionRequest): boolean {
  return ingredientId === undefined
    ? isSameCategory(fromUnitId, toUnitId)
    : [fromUnitId, toUnitId].every((unitId) => canTakeIngredient(getUnit(unitId).categoryId));
}

const PARAMS_SCHEMA = v.union([
  v.pipe(
    v.object({
      value: v.pipe(
        v.string(),
        v.transform(Number),
        v.check((value) => Math.abs(value) <= MAX_INPUT_MAGNITUDE),
      ),
      fromUnitId: UNIT_ID_SCHEMA,
      toUnitId: UNIT_ID_SCHEMA,
      ingredientId: v.optional(v.picklist(INGREDIENT_IDS)),
    }),
    v.check((request) => hasConvertibleUnits(request)),
  ),
  v.object({ categoryId: CATEGORY_ID_SCHEMA }),
]);

/** Returns null for invalid `params`, which a link from outside the app can carry. */
export function parseConverterParams(params: unknown, regionCode: string): Conversion | null {
  const { success, output } = v.safeParse(PARAMS_SCHEMA, params);
  if (!success) {
    return null;
  }
  return 'categoryId' in output
    ? createDefaultConversion(output.categoryId, regionCode)
    : createConversion(output);
}
