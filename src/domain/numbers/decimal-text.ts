// Decimal text is locale-independent: ASCII digits, "." and no grouping.

/** A double always holds this many significant decimal digits. */
const RELIABLE_DIGIT_COUNT = 15;
/** Up to this many displayed digits, the 15th can be discarded as accumulated error too. */
const SHORT_RESULT_DIGIT_COUNT = 11;

export function removeFloatingPointNoise(value: number): number {
  return Number(value.toPrecision(RELIABLE_DIGIT_COUNT));
}

function splitExponential(
  value: number,
  digitCount: number,
): { mantissa: number; exponent: number } {
  const [mantissaText, exponentText] = value.toExponential(digitCount - 1).split('e');
  return { mantissa: Number(mantissaText), exponent: Number(exponentText) };
}

/** The power of ten of the leading digit: 2 for 180, -3 for 0.004, and 0 for 0. */
export function getDecimalExponent(value: number): number {
  return splitExponential(value, RELIABLE_DIGIT_COUNT).exponent;
}

/**
 * Rounds the non-negative `magnitude` half up, in decimal, to exactly `decimalCount` decimals.
 * `toFixed` rounds the binary value instead, and so turns 1.905 into "1.90".
 */
export function formatFixedDecimal(magnitude: number, decimalCount: number): string {
  const isShortResult =
    getDecimalExponent(magnitude) + 1 + decimalCount <= SHORT_RESULT_DIGIT_COUNT;
  const digitCount = isShortResult ? RELIABLE_DIGIT_COUNT - 1 : RELIABLE_DIGIT_COUNT;
  const { mantissa, exponent } = splitExponential(magnitude, digitCount);

  // The decimal point moves by parsing, which is exact where a multiplication is not.
  const shift = exponent + decimalCount;
  const significantShift = Math.min(shift, digitCount - 1);
  const significantDigits = String(Math.round(Number(`${mantissa}e${significantShift}`)));
  const trailingZeros = '0'.repeat(shift - significantShift);
  const digits = `${significantDigits}${trailingZeros}`.padStart(decimalCount + 1, '0');

  if (decimalCount === 0) {
    return digits;
  }
  return `${digits.slice(0, -decimalCount)}.${digits.slice(-decimalCount)}`;
}

/** Formats the positive `magnitude` with `decimalCount` decimals in its mantissa: "1.50e15". */
export function formatScientific(magnitude: number, decimalCount: number): string {
  const { mantissa, exponent } = splitExponential(magnitude, RELIABLE_DIGIT_COUNT);
  const mantissaText = formatFixedDecimal(mantissa, decimalCount);
  if (Number(mantissaText) === 10) {
    return `${formatFixedDecimal(1, decimalCount)}e${exponent + 1}`;
  }
  return `${mantissaText}e${exponent}`;
}

/** "1.50" becomes "1.5", "2.00" becomes "2", and "1.50e15" becomes "1.5e15". */
export function trimTrailingZeros(decimalText: string): string {
  return decimalText.replace(/(\.\d*?)0+(?=e|$)/, '$1').replace(/\.(?=e|$)/, '');
}
