import { canBeNegative } from '../units/category';
import { convertFromBase, convertToBase } from '../units/convert-value';
import type { DisplayUnit } from '../units/unit-definition';
import { getUnit } from '../units/units';

import type { TrackerUnit } from './tracker';

export function getDisplayUnit(trackerUnit: TrackerUnit): DisplayUnit {
  if (trackerUnit.displayUnitId !== null) {
    return getUnit(trackerUnit.displayUnitId);
  }
  const { unitLabel } = trackerUnit;
  return { symbol: unitLabel, name: unitLabel, singularName: unitLabel, rulerStep: 1 };
}

/** Infinite for a speed of 0 that is displayed as a pace. */
export function convertToDisplayValue(valueBase: number, { displayUnitId }: TrackerUnit): number {
  return displayUnitId === null ? valueBase : convertFromBase(valueBase, displayUnitId);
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
