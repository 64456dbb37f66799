import { formatFixedDecimal, getDecimalExponent } from '../numbers/decimal-text';
import type { FormatOptions } from '../numbers/format-options';
import { MINUS_SIGN } from '../numbers/localize-number-text';
import { MAX_SIGNIFICANT_DIGIT_COUNT } from '../units/field-texts';
import { getDisplayText, getSpokenText, type FormattedQuantity } from '../units/formatted-quantity';
import { formatDifference } from './format-tracker-value';
import type { Measurement } from './reading';
import type { TrackerUnit } from './tracker';
import { convertToDisplayValue } from './tracker-unit';

type ChangeTexts = { displayText: string; spokenText: string };

/** The difference of the two converted values, so +1 °C is +1.8 °F. Null if one is infinite. */
export function computeChange(
  fromValueBase: number,
  toValueBase: number,
  trackerUnit: TrackerUnit,
): number | null {
  const fromValue = convertToDisplayValue(fromValueBase, trackerUnit);
  const toValue = convertToDisplayValue(toValueBase, trackerUnit);
  const change = toValue - fromValue;
  if (!Number.isFinite(change)) {
    return null;
  }
  // The floating-point error of a difference is relative to its operands, not to its own size.
  const exponent = getDecimalExponent(Math.max(Math.abs(fromValue), Math.abs(toValue)));
  const decimalCount = Math.max(MAX_SIGNIFICANT_DIGIT_COUNT - exponent, 0);
  const magnitude = Number(formatFixedDecimal(Math.abs(change), decimalCount));
  return change < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/** The change from the second-last reading to the last: "↓ 0.4 kg". */
export function formatLatestChange(
  readings: readonly Measurement[],
  trackerUnit: TrackerUnit,
  formatOptions: FormatOptions,
): ChangeTexts | null {
  const [previous, latest] = readings.slice(-2);
  if (previous === undefined || latest === undefined) {
    return null;
  }
  const change = computeChange(previous.valueBase, latest.valueBase, trackerUnit);
  if (change === null) {
    return null;
  }
  if (change === 0) {
    return { displayText: 'No change', spokenText: 'no change' };
  }
  const quantity = formatDifference(change, trackerUnit, formatOptions);
  return {
    displayText: `${change > 0 ? '↑' : '↓'} ${getDisplayText(quantity)}`,
    spokenText: `${change > 0 ? 'up' : 'down'} ${getSpokenText(quantity)}`,
  };
}

/** Formats `change`, which is in the display unit, with its sign: "+0.5 kg" or "−1.2 lb". */
export function formatSignedChange(
  change: number,
  trackerUnit: TrackerUnit,
  formatOptions: FormatOptions,
): FormattedQuantity {
  const quantity = formatDifference(change, trackerUnit, formatOptions);
  if (!quantity.fieldTexts.some((fieldText) => /[1-9]/.test(fieldText))) {
    return quantity;
  }
  const sign = change > 0 ? '+' : MINUS_SIGN;
  return {
    ...quantity,
    parts: quantity.parts.map((part, partIndex) =>
      partIndex === 0 ? { ...part, numberText: `${sign}${part.numberText}` } : part,
    ),
    spokenValue: `${change > 0 ? 'plus' : 'minus'} ${quantity.spokenValue}`,
  };
}
