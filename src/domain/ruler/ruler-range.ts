import { removeFloatingPointNoise } from '../numbers/decimal-text';
import { canBeNegative } from '../units/category';
import { convertFromBase } from '../units/convert-value';
import { MAX_SIGNIFICANT_DIGIT_COUNT } from '../units/field-texts';
import { getUnit, type UnitId } from '../units/units';

/** A ruler position counts steps from 0. It is fractional for a value between two steps. */
export type RulerRange = { minimumPosition: number; maximumPosition: number };

export function getRulerPosition(value: number, rulerStep: number): number {
  return Number.isFinite(value) ? removeFloatingPointNoise(value / rulerStep) : 0;
}

/** Multiplies rather than accumulates, so that 1,000 steps of 0.1 are exactly 100. */
export function getRulerValue(position: number, rulerStep: number): number {
  return removeFloatingPointNoise(position * rulerStep);
}

/** The lowest value that the ruler reaches from `value`. A `unitId` of null is a plain number. */
export function getRulerMinimumValue(unitId: UnitId | null, value: number): number {
  if (unitId === null) {
    return -Infinity;
  }
  const { categoryId } = getUnit(unitId);
  if (categoryId === 'temperature') {
    return convertFromBase(0, unitId);
  }
  return canBeNegative(categoryId) || value < 0 ? -Infinity : 0;
}

/** The whole positions from `minimumValue` up to the last one that the keypad could enter. */
export function getRulerRange(minimumValue: number, rulerStep: number): RulerRange {
  const stepDecimalCount = String(rulerStep).split('.')[1]?.length ?? 0;
  const valueLimit = 10 ** (MAX_SIGNIFICANT_DIGIT_COUNT - stepDecimalCount);
  const maximumPosition = getRulerPosition(valueLimit, rulerStep) - 1;
  const minimumPosition = Number.isFinite(minimumValue)
    ? Math.ceil(getRulerPosition(minimumValue, rulerStep))
    : -maximumPosition;
  return { minimumPosition, maximumPosition };
}
