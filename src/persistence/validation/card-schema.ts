import * as v from 'valibot';

import type { Conversion, QuantityInput } from '@/domain/converter/conversion';
import { CARD_SIZES, MAX_CARD_TITLE_LENGTH, type Card } from '@/domain/dashboards/card';
import { canTakeIngredient } from '@/domain/ingredients/convert-with-ingredient';
import { INGREDIENT_IDS } from '@/domain/ingredients/ingredients';
import { parseFieldTexts } from '@/domain/units/field-texts';
import { getUnitFields } from '@/domain/units/unit-definition';
import { getUnit, type UnitId } from '@/domain/units/units';

import {
  CATEGORY_ID_SCHEMA,
  createTextSchema,
  FINITE_NUMBER_SCHEMA,
  KEY_ID_SCHEMA,
  NON_NEGATIVE_INTEGER_SCHEMA,
  UNIT_ID_SCHEMA,
} from './field-schemas';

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

function canUseUnit({ categoryId, ingredientId }: Conversion, unitId: UnitId): boolean {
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

const PLACEMENT_ENTRIES = {
  id: KEY_ID_SCHEMA,
  dashboardId: KEY_ID_SCHEMA,
  size: v.picklist(CARD_SIZES),
  sortIndex: NON_NEGATIVE_INTEGER_SCHEMA,
};

const CONVERTER_CARD_SCHEMA = v.pipe(
  v.object({
    ...PLACEMENT_ENTRIES,
    kind: v.literal('converter'),
    title: createTextSchema(MAX_CARD_TITLE_LENGTH),
    categoryId: CATEGORY_ID_SCHEMA,
    fromUnitId: UNIT_ID_SCHEMA,
    toUnitId: UNIT_ID_SCHEMA,
    ingredientId: v.nullable(v.picklist(INGREDIENT_IDS)),
    input: INPUT_SCHEMA,
    lastValue: v.nullable(FINITE_NUMBER_SCHEMA),
  }),
  v.forward(
    v.check((card) => canUseUnit(card, card.fromUnitId)),
    ['fromUnitId'],
  ),
  v.forward(
    v.check((card) => canUseUnit(card, card.toUnitId)),
    ['toUnitId'],
  ),
  v.forward(
    v.check((card) => canUseUnit(card, card.input.unitId)),
    ['input'],
  ),
);

export const CARD_SCHEMA: v.GenericSchema<unknown, Card> = v.variant('kind', [
  CONVERTER_CARD_SCHEMA,
  v.object({ ...PLACEMENT_ENTRIES, kind: v.literal('tracker'), trackerId: KEY_ID_SCHEMA }),
]);
