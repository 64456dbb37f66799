import { dropZeroWholeNumber } from '../units/field-texts';

/** "1 234", "1'234" or "1٬234": these separators only ever group. */
const GROUPED_INTEGER = String.raw`[1-9]\d{0,2}(?:[ '٬]\d{3}(?!\d|/\d))+`;
const DECIMAL = String.raw`(?:${GROUPED_INTEGER}|[.,]?\d+)(?:[.,٫]\d+)*`;
const FRACTION = String.raw`\d+ ?/ ?\d+`;

/** Source of a pattern, with no capturing group, for one unsigned number in normalized text. */
export const NUMBER_SOURCE = String.raw`(?:${DECIMAL}(?: |- ?)${FRACTION}|${FRACTION}|${DECIMAL}(?:[eE][-+]?\d{1,3}(?!\d))?)`;

/** Finds every number in normalized text. */
export const NUMBER_PATTERN = new RegExp(NUMBER_SOURCE, 'g');

const FRACTION_PARTS_PATTERN = /^(?:(.*\d)[ -]+)?(\d+) ?\/ ?(\d+)$/;
/** "1,234,567", or "12,34,567" as in India. */
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}([.,])(?:\d{2,3}\1)*\d{3}$/;
const DECIMAL_PARTS_PATTERN = /^(.*)([.,٫])(\d+)$/;

function removeLeadingZeros(digits: string): string {
  return digits.replace(/^0+/, '') || '0';
}

/** Only "1,234" and "1.234" depend on `decimalSeparator`. Any other text has one valid reading. */
function splitDecimal(
  text: string,
  decimalSeparator: string,
): { integerDigits: string; decimalDigits: string } | null {
  const [, integerText = text, separator = '', decimalDigits = ''] =
    DECIMAL_PARTS_PATTERN.exec(text) ?? [];
  const isSeparatorRepeated = separator !== '' && integerText.includes(separator);
  if (THOUSANDS_PATTERN.test(text) && (isSeparatorRepeated || separator !== decimalSeparator)) {
    return { integerDigits: text.replace(/\D/g, ''), decimalDigits: '' };
  }
  const isValidInteger = /^\d*$/.test(integerText) || THOUSANDS_PATTERN.test(integerText);
  if (isSeparatorRepeated || !isValidInteger) {
    return null;
  }
  return { integerDigits: integerText.replace(/\D/g, ''), decimalDigits };
}

/** Applies an exponent by moving the decimal point, which keeps every digit as typed. */
function parseDecimalText(text: string, decimalSeparator: string): string | null {
  const [mantissaText = '', exponentText = '0'] = text.replace(/[ '٬]/g, '').split(/e/i);
  const mantissa = splitDecimal(mantissaText, decimalSeparator);
  if (mantissa === null) {
    return null;
  }
  const shiftedPointIndex = mantissa.integerDigits.length + Number(exponentText);
  const pointIndex = Math.max(shiftedPointIndex, 0);
  const leadingZeros = '0'.repeat(pointIndex - shiftedPointIndex);
  const digits = leadingZeros + mantissa.integerDigits + mantissa.decimalDigits;
  const integerDigits = removeLeadingZeros(digits.slice(0, pointIndex).padEnd(pointIndex, '0'));
  const decimalDigits = digits.slice(pointIndex);
  return decimalDigits === '' ? integerDigits : `${integerDigits}.${decimalDigits}`;
}

/**
 * Turns a match of `NUMBER_SOURCE` into a field text: "1.234,5" into "1234.5", and "1-1/2" into
 * "1 1/2". Returns null for misplaced separators or a denominator of 0.
 */
export function parseNumberText(numberText: string, decimalSeparator: string): string | null {
  const fractionMatch = FRACTION_PARTS_PATTERN.exec(numberText);
  if (fractionMatch === null) {
    return parseDecimalText(numberText, decimalSeparator);
  }
  const [, wholeText = '0', numerator = '', denominator = ''] = fractionMatch;
  const wholeDigits = parseDecimalText(wholeText, decimalSeparator);
  if (wholeDigits === null || wholeDigits.includes('.') || Number(denominator) === 0) {
    return null;
  }
  return dropZeroWholeNumber(
    `${wholeDigits} ${removeLeadingZeros(numerator)}/${removeLeadingZeros(denominator)}`,
  );
}
