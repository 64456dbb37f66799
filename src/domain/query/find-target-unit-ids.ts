import type { IngredientId } from '../ingredients/ingredients';
import { getRegionalUnitId } from '../units/regional-units';
import { getUnit, isMetricUnit, type UnitId } from '../units/units';
import { findUnitIds, getUnitIndex, isInCategories } from './find-unit-ids';
import { getKitchenCategoryIds, rankKitchenUnitIds } from './kitchen-units';
import { getUnitRegionCode, listCounterparts } from './list-counterparts';
import type { ParsedQuantity } from './parsed-quantity';
import { getUnitKey } from './unit-key';

/** By unit key. These name a unit only as a target: "0.375 in to fraction", "60 mph in km". */
const TARGET_ALIASES = new Map<string, readonly UnitId[]>([
  ['fraction', ['fractional-inch']],
  ['decimal', ['inch', 'hour', 'degree']],
  ['km', ['kilometer-per-hour', 'pace-per-kilometer']],
  ['mi', ['mile-per-hour', 'pace-per-mile']],
  ['speed', ['kilometer-per-hour', 'mile-per-hour']],
]);
/** Unit keys that name a system. The key of "imperial" is "uk". */
const SYSTEM_KEYS = ['metric', 'uk', 'us'];

export const TARGET_NAMES = [...TARGET_ALIASES.keys(), 'metric', 'imperial'];

/** Listed after a target where they suit the size: 180 cm in feet, then in feet and inches. */
const RELATED_UNIT_IDS: Partial<Record<UnitId, readonly UnitId[]>> = {
  inch: ['fractional-inch'],
  foot: ['foot-inch', 'foot-fractional-inch'],
  stone: ['stone-pound'],
  pound: ['pound-ounce'],
  hour: ['hour-minute', 'hour-minute-second'],
};

function findNamedUnitIds(
  targetText: string,
  source: ParsedQuantity,
  ingredientId: IngredientId | null,
  deviceRegionCode: string,
): UnitId[] {
  const regionCode = getUnitRegionCode(source.unitId, deviceRegionCode);
  if (ingredientId !== null) {
    const categoryIds = getKitchenCategoryIds(ingredientId);
    return rankKitchenUnitIds(findUnitIds(targetText, { regionCode, categoryIds }), ingredientId);
  }
  const { categoryId, notation } = getUnit(source.unitId);
  const aliasIds = (TARGET_ALIASES.get(getUnitKey(targetText)) ?? []).filter((unitId) =>
    isInCategories(unitId, [categoryId]),
  );
  if (aliasIds.length === 0) {
    return findUnitIds(targetText, { regionCode, categoryIds: [categoryId] });
  }
  const sameNotationIds = aliasIds.filter((unitId) => getUnit(unitId).notation === notation);
  return sameNotationIds.length > 0 ? sameNotationIds : aliasIds;
}

/** True if `targetText` is a target for some quantity. */
export function isTargetName(targetText: string): boolean {
  const key = getUnitKey(targetText);
  return getUnitIndex().has(key) || TARGET_ALIASES.has(key) || SYSTEM_KEYS.includes(key);
}

/** The units that `targetText` can mean for `source`. An empty text gives its counterparts. */
export function findTargetUnitIds(
  targetText: string,
  source: ParsedQuantity,
  ingredientId: IngredientId | null,
  regionCode: string,
): UnitId[] {
  if (targetText === '') {
    return listCounterparts(source, ingredientId, regionCode);
  }
  const key = getUnitKey(targetText);
  if (SYSTEM_KEYS.includes(key)) {
    const isMetricTarget = key === 'metric';
    const systemRegionCode = key === 'us' ? 'US' : 'GB';
    return [
      getRegionalUnitId(source.unitId, systemRegionCode),
      ...listCounterparts(source, ingredientId, systemRegionCode),
    ].filter((unitId) => isMetricUnit(unitId) === isMetricTarget);
  }
  return findNamedUnitIds(targetText, source, ingredientId, regionCode).flatMap((unitId) => {
    const relatedIds = (RELATED_UNIT_IDS[unitId] ?? []).filter((relatedId) =>
      listCounterparts(source, ingredientId, regionCode).includes(relatedId),
    );
    return [unitId, ...relatedIds];
  });
}
