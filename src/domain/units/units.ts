import { ANGLE_UNITS } from './categories/angle';
import { AREA_UNITS } from './categories/area';
import { DATA_UNITS } from './categories/data';
import { ENERGY_UNITS } from './categories/energy';
import { FUEL_ECONOMY_UNITS } from './categories/fuel-economy';
import { LENGTH_UNITS } from './categories/length';
import { PRESSURE_UNITS } from './categories/pressure';
import { SPEED_UNITS } from './categories/speed';
import { TEMPERATURE_UNITS } from './categories/temperature';
import { TIME_UNITS } from './categories/time';
import { VOLUME_UNITS } from './categories/volume';
import { WEIGHT_UNITS } from './categories/weight';
import { CATEGORY_IDS, type CategoryId } from './category-id';
import type { UnitDefinition, UnitScale } from './unit-definition';

const DEFINITIONS_BY_CATEGORY_ID = {
  length: LENGTH_UNITS,
  weight: WEIGHT_UNITS,
  volume: VOLUME_UNITS,
  temperature: TEMPERATURE_UNITS,
  speed: SPEED_UNITS,
  area: AREA_UNITS,
  time: TIME_UNITS,
  data: DATA_UNITS,
  energy: ENERGY_UNITS,
  pressure: PRESSURE_UNITS,
  'fuel-economy': FUEL_ECONOMY_UNITS,
  angle: ANGLE_UNITS,
} satisfies Record<CategoryId, Record<string, UnitDefinition>>;

export type UnitId = {
  [Id in CategoryId]: keyof (typeof DEFINITIONS_BY_CATEGORY_ID)[Id];
}[CategoryId];

export type Unit = UnitDefinition & UnitScale & { id: UnitId; categoryId: CategoryId };

export const UNITS: readonly Unit[] = CATEGORY_IDS.flatMap((categoryId) =>
  Object.entries<UnitDefinition>(DEFINITIONS_BY_CATEGORY_ID[categoryId]).map(
    ([id, { factor, offset = 0, isInverse = false, ...displayProperties }]) => ({
      id: id as UnitId,
      categoryId,
      factor,
      offset,
      isInverse,
      ...displayProperties,
    }),
  ),
);

export const UNIT_IDS: readonly UnitId[] = UNITS.map((unit) => unit.id);

export const UNITS_BY_ID = Object.fromEntries(UNITS.map((unit) => [unit.id, unit])) as Record<
  UnitId,
  Unit
>;

export function getUnit(unitId: UnitId): Unit {
  return UNITS_BY_ID[unitId];
}

export function getCategoryUnits(categoryId: CategoryId): Unit[] {
  return UNITS.filter((unit) => unit.categoryId === categoryId);
}

export function isMetricUnit(unitId: UnitId): boolean {
  return getUnit(unitId).system === 'metric';
}
