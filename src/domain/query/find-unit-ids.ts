import type { CategoryId } from '../units/category-id';
import { getRegionalUnitId } from '../units/regional-units';
import { getUnit, UNITS, type UnitId } from '../units/units';
import {
  CASE_SENSITIVE_ALIASES,
  CONTEXTUAL_ALIASES,
  UNIT_ALIASES,
  type UnitAliases,
} from './unit-aliases';
import { getUnitKey } from './unit-key';

export type UnitLookupOptions = {
  /** Decides which meaning of "pint" or "ton" comes first. */
  regionCode: string;
  /** Restricts the result to these categories. */
  categoryIds?: readonly CategoryId[];
};

type UnitIndex = Map<string, readonly UnitId[]>;

const METRIC_KITCHEN_REGION_CODES = ['AU', 'NZ', 'CA', 'ZA'];
const METRIC_KITCHEN_UNIT_IDS: readonly UnitId[] = [
  'metric-cup',
  'metric-tablespoon',
  'metric-teaspoon',
];
const NON_METRIC_REGION_CODES = ['US', 'GB'];
/** A 2 or 3 is a power only directly after a unit, yet "2 ft" and "ft 2" have the key of "ft2". */
const DETACHED_POWER_PATTERN = /(?:^|[^a-z.^\d])[23²³]|^\^/i;

function indexAliases(aliases: UnitAliases): UnitIndex {
  return new Map(Object.entries(aliases).map(([name, unitIds]) => [getUnitKey(name), unitIds]));
}

function createUnitIndex(): UnitIndex {
  const index = indexAliases(UNIT_ALIASES);
  for (const { id, symbol, name, singularName } of UNITS) {
    for (const key of [symbol, name, singularName].map(getUnitKey)) {
      // Inches and fractional inches share a symbol, which stays with the first.
      index.set(key, index.get(key) ?? [id]);
    }
  }
  return index;
}

const CASE_SENSITIVE_INDEX: UnitIndex = new Map(Object.entries(CASE_SENSITIVE_ALIASES));
const CONTEXTUAL_INDEX = indexAliases(CONTEXTUAL_ALIASES);
let unitIndex: UnitIndex | undefined;

/** Built on first use, to keep it out of the app's start-up. */
export function getUnitIndex(): UnitIndex {
  unitIndex ??= createUnitIndex();
  return unitIndex;
}

function isPreferredInRegion(unitId: UnitId, regionCode: string): boolean {
  if (unitId === 'tonne') {
    return !NON_METRIC_REGION_CODES.includes(regionCode);
  }
  if (unitId === 'pace-per-mile') {
    return regionCode === 'US';
  }
  return (
    METRIC_KITCHEN_UNIT_IDS.includes(unitId) && METRIC_KITCHEN_REGION_CODES.includes(regionCode)
  );
}

function sortByRegion(unitIds: readonly UnitId[], regionCode: string): UnitId[] {
  const preferredIds = unitIds.filter((unitId) => isPreferredInRegion(unitId, regionCode));
  const regionalFirstIds = unitIds
    .flatMap((unitId) => [getRegionalUnitId(unitId, regionCode), unitId])
    .filter((unitId) => unitIds.includes(unitId));
  return [...new Set([...preferredIds, ...regionalFirstIds])];
}

export function isInCategories(unitId: UnitId, categoryIds?: readonly CategoryId[]): boolean {
  return categoryIds?.includes(getUnit(unitId).categoryId) ?? true;
}

/** Every unit that `unitName` can mean, the most likely first: "lbs", "Sq. ft", "pints". */
export function findUnitIds(
  unitName: string,
  { regionCode, categoryIds }: UnitLookupOptions,
): UnitId[] {
  if (DETACHED_POWER_PATTERN.test(unitName)) {
    return [];
  }
  const key = getUnitKey(unitName);
  const unitIds = [
    ...(CASE_SENSITIVE_INDEX.get(unitName.trim()) ?? getUnitIndex().get(key) ?? []),
    ...((categoryIds && CONTEXTUAL_INDEX.get(key)) ?? []),
  ];
  return sortByRegion(
    unitIds.filter((unitId) => isInCategories(unitId, categoryIds)),
    regionCode,
  );
}
