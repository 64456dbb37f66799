import type { Separators } from '@/domain/numbers/format-options';
import { localizeNumberText } from '@/domain/numbers/localize-number-text';
import type { QueryError } from '@/domain/query/diagnose-query';
import { MAX_QUERY_DIGIT_COUNT } from '@/domain/query/input-limits';
import { getCategory } from '@/domain/units/category';
import { MAX_INPUT_DECIMAL_COUNT } from '@/domain/units/field-texts';

export type ErrorDescription = { title: string; message: string };

/** Returns null for "missing-unit", which shows only suggestions. */
export function describeQueryError(
  error: QueryError,
  separators: Separators,
): ErrorDescription | null {
  switch (error.reason) {
    case 'missing-unit':
      return null;
    case 'missing-quantity':
      return { title: 'How much?', message: 'Add a number and a unit, such as 2 cups.' };
    case 'missing-ingredient':
      return {
        title: 'Which ingredient?',
        message: 'A cup of flour and a cup of honey don’t weigh the same.',
      };
    case 'unknown-word':
      return {
        title: 'No match',
        message: `“${error.word}” isn’t a known unit or ingredient.`,
      };
    case 'syntax':
      return {
        title: 'No match',
        message: 'Type one number and its unit, then “to” and the unit you want.',
      };
    case 'category-mismatch': {
      const { name } = getCategory(error.fromCategoryId);
      const targetName = getCategory(error.toCategoryId).name.toLowerCase();
      return {
        title: 'Units don’t match',
        message: `${name} can’t be converted to ${targetName}. Change a unit.`,
      };
    }
    case 'below-absolute-zero':
      return {
        title: 'Below absolute zero',
        message: `Nothing is colder than ${localizeNumberText('-273.15', separators)}\u00a0°C. Check the number.`,
      };
    case 'too-large':
      return {
        title: 'Number too large',
        message: 'The limit is 1e15, a 1 with 15 zeros. Try a larger unit.',
      };
    case 'too-small':
      return {
        title: 'Too many decimals',
        message: `The limit is ${MAX_INPUT_DECIMAL_COUNT} decimal places. Try a smaller unit.`,
      };
    case 'too-many-digits':
      return {
        title: 'Too many digits',
        message: `Round the number to ${MAX_QUERY_DIGIT_COUNT} digits or fewer.`,
      };
  }
}
