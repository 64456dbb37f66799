import type { CategoryId } from '../units/category-id';
import { convertValue } from '../units/convert-value';
import { getUnit, type UnitId } from '../units/units';
import { getIngredient, type IngredientId } from './ingredients';

/** The volumes and weights that a conversion with an ingredient offers. */
export const KITCHEN_UNIT_IDS: readonly UnitId[] = [
  'gram',
  'kilogram',
  'ounce',
  'pound',
  'pound-ounce',
  'us-cup',
  'us-tablespoon',
  'us-teaspoon',
  'milliliter',
  'liter',
  'metric-cup',
  'metric-tablespoon',
  'metric-teaspoon',
  'us-fluid-ounce',
  'uk-fluid-ounce',
  'us-pint',
  'uk-pint',
  'us-quart',
  'butter-stick',
];

export function canTakeIngredient(categoryId: CategoryId): boolean {
  return categoryId === 'volume' || categoryId === 'weight';
}

export function isSameCategory(unitId: UnitId, otherUnitId: UnitId): boolean {
  return getUnit(unitId).categoryId === getUnit(otherUnitId).categoryId;
}

/** Like `convertValue`, and with an `ingredientId` also between a volume and a weight. */
export function convertWithIngredient(
  value: number,
  fromUnitId: UnitId,
  toUnitId: UnitId,
  ingredientId: IngredientId | null,
): number {
  if (ingredientId === null || isSameCategory(fromUnitId, toUnitId)) {
    return convertValue(value, fromUnitId, toUnitId);
  }
  const { gramsPerUsCup } = getIngredient(ingredientId);
  if (getUnit(fromUnitId).categoryId === 'volume') {
    const grams = convertValue(value, fromUnitId, 'us-cup') * gramsPerUsCup;
    return convertValue(grams, 'gram', toUnitId);
  }
  const usCups = convertValue(value, fromUnitId, 'gram') / gramsPerUsCup;
  return convertValue(usCups, 'us-cup', toUnitId);
}
