import { getDecimalExponent } from '../numbers/decimal-text';
import type { FormatOptions, Separators } from '../numbers/format-options';
import { parseFieldText } from '../units/field-texts';
import { formatComputedValue, getAutoDecimalCount } from '../units/format-quantity';
import {
  formatFieldTexts,
  joinClockFields,
  type FormattedQuantity,
} from '../units/formatted-quantity';
import type { DisplayUnit } from '../units/unit-definition';
import type { TrackerUnit } from './tracker';
import { convertToDisplayValue, getDisplayUnit } from './tracker-unit';

const DECIMAL_COUNT = 2;
const EXACT_DECIMAL_COUNT = 3;
const EXACT_RELATIVE_TOLERANCE = 1e-12;
/** Minutes and seconds. */
const MIN_CLOCK_FIELD_COUNT = 2;

function getTrackerDecimalCount(value: number, unit: DisplayUnit): number {
  const decimalCount = unit.compoundFields ? getAutoDecimalCount(value, unit) : DECIMAL_COUNT;
  const isRoundedToZero = value !== 0 && Math.abs(value) < 0.5 / 10 ** decimalCount;
  // Two significant digits.
  return isRoundedToZero ? 1 - getDecimalExponent(value) : decimalCount;
}

/** A reading that is exact at 3 decimals shows them: 42.195 km. */
export function getReadingDecimalCount(value: number, unit: DisplayUnit): number {
  const roundingError = Math.abs(value - Number(value.toFixed(EXACT_DECIMAL_COUNT)));
  const isExact = roundingError <= Math.abs(value) * EXACT_RELATIVE_TOLERANCE;
  return isExact ? EXACT_DECIMAL_COUNT : getTrackerDecimalCount(value, unit);
}

/** "0 st 1.2 lb" becomes "1.2 lb". `quantity` is not negative. */
function dropLeadingZeroFields(
  quantity: FormattedQuantity,
  unit: DisplayUnit,
  separators: Separators,
  minFieldCount: number,
): FormattedQuantity {
  const { fieldTexts, isApproximate } = quantity;
  const startIndex = fieldTexts.findIndex(
    (fieldText, index) =>
      parseFieldText(fieldText) > 0 || index >= fieldTexts.length - minFieldCount,
  );
  if (startIndex <= 0) {
    return quantity;
  }
  const shortUnit = { ...unit, compoundFields: unit.compoundFields?.slice(startIndex) };
  const shortQuantity = formatFieldTexts(fieldTexts.slice(startIndex), shortUnit, separators);
  return { ...shortQuantity, isApproximate };
}

/** A duration reads "24:37" or "1:52:08". Any other quantity is returned unchanged. */
function applyClockNotation(
  quantity: FormattedQuantity,
  unit: DisplayUnit,
  separators: Separators,
): FormattedQuantity {
  if (unit.notation !== 'duration' || quantity.parts.length < MIN_CLOCK_FIELD_COUNT) {
    return quantity;
  }
  const duration = dropLeadingZeroFields(quantity, unit, separators, MIN_CLOCK_FIELD_COUNT);
  const numberText = joinClockFields(duration.parts.map((part) => part.numberText));
  return { ...duration, parts: [{ numberText, symbol: '', displaySymbol: '' }] };
}

/** Formats a reading's `value`, which is in the display unit. */
export function formatDisplayValue(
  value: number,
  trackerUnit: TrackerUnit,
  formatOptions: FormatOptions,
): FormattedQuantity {
  const unit = getDisplayUnit(trackerUnit);
  const quantity = formatComputedValue(value, unit, formatOptions, getReadingDecimalCount);
  return applyClockNotation(quantity, unit, formatOptions);
}

/** Formats a stored value, such as a reading or a goal, in the tracker's display unit. */
export function formatReadingValue(
  valueBase: number,
  trackerUnit: TrackerUnit,
  formatOptions: FormatOptions,
): FormattedQuantity {
  const value = convertToDisplayValue(valueBase, trackerUnit);
  return formatDisplayValue(value, trackerUnit, formatOptions);
}

/** Formats a trend or projected `value`, which is in the display unit. */
export function formatEstimate(
  value: number,
  trackerUnit: TrackerUnit,
  formatOptions: FormatOptions,
): FormattedQuantity {
  const unit = getDisplayUnit(trackerUnit);
  const quantity = formatComputedValue(value, unit, formatOptions, getTrackerDecimalCount);
  return applyClockNotation(quantity, unit, formatOptions);
}

/** Formats the size of `difference`, which is in the display unit: "1.2 lb", "12 s" or "1:05". */
export function formatDifference(
  difference: number,
  trackerUnit: TrackerUnit,
  formatOptions: FormatOptions,
): FormattedQuantity {
  const unit = getDisplayUnit(trackerUnit);
  const magnitude = Math.abs(difference);
  const quantity = formatComputedValue(magnitude, unit, formatOptions, getTrackerDecimalCount);
  if (unit.notation === 'pace') {
    return quantity;
  }
  const shortQuantity = dropLeadingZeroFields(quantity, unit, formatOptions, 1);
  return applyClockNotation(shortQuantity, unit, formatOptions);
}
