import type { Separators } from './format-options';

export const MINUS_SIGN = '−';

/** Excludes a numerator: grouped with a space, "1 250/3" would be a mixed number. */
const INTEGER_PART_PATTERN = /^-?\d+(?![\d/])/;
const THOUSANDS_BOUNDARY_PATTERN = /\B(?=(\d{3})+$)/g;

/** Applies the device's separators and a typographic minus to text such as "-1234.5" or "7 3/8". */
export function localizeNumberText(numberText: string, separators: Separators): string {
  return numberText
    .replace('.', separators.decimalSeparator)
    .replace(INTEGER_PART_PATTERN, (integerDigits) =>
      integerDigits.replace(THOUSANDS_BOUNDARY_PATTERN, separators.groupingSeparator),
    )
    .replaceAll('-', MINUS_SIGN);
}
