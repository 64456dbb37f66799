import type { DecimalSeparator } from '../csv-types';

/** "1,234" is either a decimal or a thousand, whatever unit follows. */
const AMBIGUOUS_NUMBER_PATTERN = /^[-+−]?[1-9]\d{0,2}([.,])\d{3}(?![\d.,]|[eE][-+\d])/;
/** The separator in "68,4", "0.125" and "1.234,5", but not in "1,234,567". */
const DECIMAL_SEPARATOR_PATTERN = /([.,])\d+[^.,]*$/;

/** The separator that spreadsheets pair with each delimiter. */
const CONVENTIONAL_SEPARATORS: Record<string, DecimalSeparator> = { ',': '.', ';': ',' };

export function findAmbiguousSeparator(valueText: string): DecimalSeparator | null {
  const separator = AMBIGUOUS_NUMBER_PATTERN.exec(valueText)?.[1];
  return separator === '.' || separator === ',' ? separator : null;
}

function findUnambiguousSeparator(valueText: string): string | null {
  const separator = DECIMAL_SEPARATOR_PATTERN.exec(valueText)?.[1];
  if (separator === undefined || findAmbiguousSeparator(valueText) !== null) {
    return null;
  }
  return valueText.indexOf(separator) === valueText.lastIndexOf(separator) ? separator : null;
}

/**
 * Returns the decimal separator that `valueTexts` determine. Otherwise `ambiguousSeparator` is
 * accepted if it is the conventional one for `delimiter`.
 */
export function detectDecimalSeparator(
  valueTexts: readonly string[],
  ambiguousSeparator: DecimalSeparator | null,
  delimiter: string,
): DecimalSeparator | null {
  const unambiguousSeparators = new Set(valueTexts.map(findUnambiguousSeparator));
  if (unambiguousSeparators.has('.') !== unambiguousSeparators.has(',')) {
    return unambiguousSeparators.has('.') ? '.' : ',';
  }
  return CONVENTIONAL_SEPARATORS[delimiter] === ambiguousSeparator ? ambiguousSeparator : null;
}
