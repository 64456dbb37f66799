import { KITCHEN_UNIT_IDS } from '../ingredients/convert-with-ingredient';
import type { IngredientId } from '../ingredients/ingredients';
import type { CategoryId } from '../units/category-id';
import { getUnit, type UnitId } from '../units/units';

const LIQUID_INGREDIENT_IDS: readonly IngredientId[] = [
  'water',
  'milk',
  'buttermilk',
  'double-cream',
  'vegetable-oil',
  'olive-oil',
];

/** The usual measure first: 8 oz of milk is a volume, and 8 oz of flour is a weight. */
export function getKitchenCategoryIds(ingredientId: IngredientId): CategoryId[] {
  return LIQUID_INGREDIENT_IDS.includes(ingredientId) ? ['volume', 'weight'] : ['weight', 'volume'];
}

/** Orders the meanings of one name for a recipe, where "2 t salt" is teaspoons and never tonnes. */
export function rankKitchenUnitIds(
  unitIds: readonly UnitId[],
  ingredientId: IngredientId,
): UnitId[] {
  const kitchenIds = unitIds.filter((unitId) => KITCHEN_UNIT_IDS.includes(unitId));
  const candidateIds = kitchenIds.length > 0 ? kitchenIds : unitIds;
  return getKitchenCategoryIds(ingredientId).flatMap((categoryId) =>
    candidateIds.filter((unitId) => getUnit(unitId).categoryId === categoryId),
  );
}
