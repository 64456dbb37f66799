// Each function takes the unsigned text of one field, and returns null to reject the key.
import {
  dropZeroWholeNumber,
  MAX_INPUT_DECIMAL_COUNT,
  MAX_INPUT_MAGNITUDE,
  MAX_SIGNIFICANT_DIGIT_COUNT,
} from '../units/field-texts';

const DENOMINATOR_PATTERN = /\/[1-9]\d{0,2}$/;

function isWithinInputLimits(decimalText: string): boolean {
  const [integerDigits = '', decimalDigits = ''] = decimalText.split('.');
  const digits =
    decimalDigits === '' ? integerDigits.replace(/0+$/, '') : integerDigits + decimalDigits;
  const significantDigitCount = digits.replace(/^0+/, '').length;
  return (
    significantDigitCount <= MAX_SIGNIFICANT_DIGIT_COUNT &&
    decimalDigits.length <= MAX_INPUT_DECIMAL_COUNT &&
    Number(decimalText) <= MAX_INPUT_MAGNITUDE
  );
}

export function appendDigit(fieldText: string, digit: string): string | null {
  const nextText = fieldText === '0' ? digit : fieldText + digit;
  const isValid = nextText.includes('/')
    ? DENOMINATOR_PATTERN.test(nextText)
    : isWithinInputLimits(nextText);
  return isValid ? nextText : null;
}

export function appendDecimalPoint(fieldText: string): string | null {
  return /^\d*$/.test(fieldText) ? `${fieldText || '0'}.` : null;
}

/** As on a scientific calculator: 2, a/b, 3 is 2/3, and 7, a/b, 3, a/b, 8 is 7 3/8. */
export function appendFractionBar(fieldText: string): string | null {
  if (fieldText === '' || fieldText === '0') {
    return '';
  }
  if (/^\d+$/.test(fieldText)) {
    return `${fieldText}/`;
  }
  return /^\d+\/\d+$/.test(fieldText) ? `${fieldText.replace('/', ' ')}/` : null;
}

/** Keeps the whole number, and replaces what follows it with `fractionText`. */
export function setFraction(fieldText: string, fractionText: string): string {
  const isSimpleFraction = /^\d+\/\d+$/.test(fieldText);
  const wholeDigits = isSimpleFraction ? undefined : /^\d+/.exec(fieldText)?.[0];
  return dropZeroWholeNumber(`${wholeDigits ?? '0'} ${fractionText}`);
}

/** Undoes the last key, so "7 3/" returns to "7/3". */
export function deleteLastKey(fieldText: string): string {
  const shortenedText = fieldText.slice(0, -1);
  return fieldText.endsWith('/') ? shortenedText.replace(' ', '/') : shortenedText;
}
