import type { UnitScale } from './unit-definition';
import { getUnit, UNITS_BY_ID, type Unit, type UnitId } from './units';

const IDENTITY_SCALE: UnitScale = { factor: 1, offset: 0, isInverse: false };

function convertScale(value: number, from: UnitScale, to: UnitScale): number {
  const baseUnitsFromOrigin = from.isInverse
    ? from.factor / value
    : (value - from.offset) * from.factor;
  return to.isInverse
    ? to.factor / baseUnitsFromOrigin
    : baseUnitsFromOrigin / to.factor + to.offset;
}

function getBaseScale(unit: Unit): UnitScale {
  return unit.categoryId === 'temperature' ? getUnit('kelvin') : IDENTITY_SCALE;
}

/**
 * A compound value is one number in the unit of its last field: 5 ft 11 in is 71.
 * The result is infinite where an inverse unit meets 0, as from 0 km/h to a pace.
 */
export function convertValue(value: number, fromUnitId: UnitId, toUnitId: UnitId): number {
  if (fromUnitId === toUnitId) {
    return value;
  }
  const fromUnit = UNITS_BY_ID[fromUnitId];
  const toUnit = UNITS_BY_ID[toUnitId];
  if (fromUnit.categoryId !== toUnit.categoryId) {
    throw new Error(`fromUnitId ${fromUnitId} and toUnitId ${toUnitId} have different categories`);
  }
  return convertScale(value, fromUnit, toUnit);
}

export function convertToBase(value: number, unitId: UnitId): number {
  const unit = getUnit(unitId);
  return convertScale(value, unit, getBaseScale(unit));
}

export function convertFromBase(valueBase: number, unitId: UnitId): number {
  const unit = getUnit(unitId);
  return convertScale(valueBase, getBaseScale(unit), unit);
}
