import { canBeNegative } from '../units/category';
import { convertFromBase, convertToBase } from '../units/convert-value';
import type { DisplayUnit } from '../units/unit-definition';
import { getUnit } from '../units/units';
import type { TrackerUnit } from './tracker';

const TEMPERATURE_ROUNDING_FACTOR = 1e9;

export function getDisplayUnit(trackerUnit: TrackerUnit): DisplayUnit {
  if (trackerUnit.displayUnitId !== null) {
    return getUnit(trackerUnit.displayUnitId);
  }
  const { unitLabel } = trackerUnit;
  return { symbol: unitLabel, name: unitLabel, singularName: unitLabel, rulerStep: 1 };
}

/** Infinite for a speed of 0 that is displayed as a pace. */
export function convertToDisplayValue(valueBase: number, trackerUnit: TrackerUnit): number {
  if (trackerUnit.displayUnitId === null) {
    return valueBase;
  }
  const value = convertFromBase(valueBase, trackerUnit.displayUnitId);
  // A temperature's offset leaves an absolute error: 0 °F can return from kelvin as 6e-14.
  return trackerUnit.categoryId === 'temperature'
    ? Math.round(value * TEMPERATURE_ROUNDING_FACTOR) / TEMPERATURE_ROUNDING_FACTOR
    : value;
}

export function convertToBaseValue(value: number, { displayUnitId }: TrackerUnit): number {
  return displayUnitId === null ? value : convertToBase(value, displayUnitId);
}

/** The lower limit of the quantity, in the display unit. */
export function getMinimumDisplayValue(trackerUnit: TrackerUnit): number {
  if (trackerUnit.categoryId === 'temperature') {
    return convertToDisplayValue(0, trackerUnit);
  }
  return canBeNegative(trackerUnit.categoryId) ? -Infinity : 0;
}
