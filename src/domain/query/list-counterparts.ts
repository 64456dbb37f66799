import { convertWithIngredient } from '../ingredients/convert-with-ingredient';
import type { IngredientId } from '../ingredients/ingredients';
import { removeFloatingPointNoise } from '../numbers/decimal-text';
import { convertValue } from '../units/convert-value';
import { getRegionalUnitId } from '../units/regional-units';
import { getUnit, type UnitId } from '../units/units';
import { COUNTERPART_RULES } from './counterpart-rules';
import type { ParsedQuantity } from './parsed-quantity';

/** Regions where people give their weight in stones. */
const STONE_REGION_CODES = ['GB', 'IE', 'IM', 'JE', 'GG'];
/** For each unit, a region that prefers its matching targets, such as minutes per mile for mph. */
const IMPLIED_REGION_CODES: Partial<Record<UnitId, string>> = {
  'mile-per-hour': 'US',
  'kilometer-per-hour': 'NZ',
  'metric-cup': 'NZ',
  'metric-tablespoon': 'NZ',
  'metric-teaspoon': 'NZ',
};
const TABLESPOONS_PER_QUARTER_CUP = 4;

/** A UK or US unit sets the region, so that a US gallon is 8 pints on any device. */
export function getUnitRegionCode(unitId: UnitId, deviceRegionCode: string): string {
  if (getUnit(unitId).system === 'us') {
    return 'US';
  }
  const isUkUnit = getRegionalUnitId(unitId, 'US') !== unitId;
  return isUkUnit ? 'GB' : (IMPLIED_REGION_CODES[unitId] ?? deviceRegionCode);
}

function listKitchenCounterparts(
  { value, unitId }: ParsedQuantity,
  ingredientId: IngredientId,
): UnitId[] {
  if (getUnit(unitId).categoryId === 'volume') {
    return ['gram', 'ounce', 'us-cup', 'us-tablespoon', 'milliliter'];
  }
  const tablespoons = convertWithIngredient(Math.abs(value), unitId, 'us-tablespoon', ingredientId);
  if (tablespoons < 1) {
    return ['us-teaspoon', 'milliliter', 'ounce', 'gram'];
  }
  if (tablespoons < TABLESPOONS_PER_QUARTER_CUP) {
    return ['us-tablespoon', 'us-teaspoon', 'milliliter', 'ounce', 'gram'];
  }
  return [
    'us-cup',
    ingredientId === 'butter' ? 'butter-stick' : 'milliliter',
    'us-tablespoon',
    'ounce',
    'gram',
  ];
}

function listRegionalCounterparts({ value, unitId }: ParsedQuantity, regionCode: string): UnitId[] {
  const rule = COUNTERPART_RULES.find(
    ({ from, below }) =>
      from.includes(unitId) &&
      (below === undefined ||
        removeFloatingPointNoise(convertValue(Math.abs(value), unitId, from[0] ?? unitId)) < below),
  );
  const unitRegionCode = getUnitRegionCode(unitId, regionCode);
  const unitIds = (rule?.to ?? []).map((toUnitId) => getRegionalUnitId(toUnitId, unitRegionCode));
  if (unitIds[0] === 'stone-pound' && !STONE_REGION_CODES.includes(regionCode)) {
    return [...new Set<UnitId>(['pound', ...unitIds])];
  }
  return unitIds;
}

/** The units that suit the size of `quantity`, its natural counterpart first. */
export function listCounterparts(
  quantity: ParsedQuantity,
  ingredientId: IngredientId | null,
  regionCode: string,
): UnitId[] {
  const unitIds =
    ingredientId === null
      ? listRegionalCounterparts(quantity, regionCode)
      : listKitchenCounterparts(quantity, ingredientId);
  return unitIds.filter((unitId) => unitId !== quantity.unitId);
}
