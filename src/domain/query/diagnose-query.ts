import { canTakeIngredient } from '../ingredients/convert-with-ingredient';
import type { CategoryId } from '../units/category-id';
import { MAX_INPUT_MAGNITUDE, parseFieldText } from '../units/field-texts';
import { getUnit } from '../units/units';
import { findUnitIds } from './find-unit-ids';
import { findLimitViolation, type LimitViolation } from './input-limits';
import { listCandidateMatches, type QueryLocale } from './match-query';
import { normalizeQuery } from './normalize-query';
import { NUMBER_PATTERN, parseNumberText } from './parse-number-text';
import { parseQuantity } from './parse-quantity';
import { splitQuery, type QuerySplit } from './split-query';
import { isKnownWord } from './vocabulary';

export type QueryError =
  | {
      reason:
        LimitViolation | 'missing-quantity' | 'missing-unit' | 'missing-ingredient' | 'syntax';
    }
  | { reason: 'unknown-word'; word: string }
  | { reason: 'category-mismatch'; fromCategoryId: CategoryId; toCategoryId: CategoryId };

/** Letters of any script: all but ASCII digits and punctuation, and the symbols of units. */
const WORD_PATTERN = /[^ -@[-`{-~°²³′]+/g;
/** A number, finished or not, with at most a target: "1 1/", "5 to cm", "cm in 5". */
const MISSING_UNIT_PATTERN = /(?:^|^\D+ i[ns] )[-\d.,:/ ]+(?:$|to\b(?! \d))/i;

/** In "1 cup rice flour", the unknown name is "rice flour" and not "flour". */
function joinIngredientText(word: string, ingredientText: string, query: string): string {
  const phrases = [`${word} ${ingredientText}`, `${ingredientText} ${word}`];
  return phrases.find((phrase) => query.includes(phrase))?.trim() ?? word;
}

function hasOversizedNumber(text: string, decimalSeparator: string): boolean {
  return (text.match(NUMBER_PATTERN) ?? []).some(
    (numberText) =>
      parseFieldText(parseNumberText(numberText, decimalSeparator) ?? '') > MAX_INPUT_MAGNITUDE,
  );
}

function findCategoryError(
  { sourceText, targetText }: QuerySplit,
  locale: QueryLocale,
): QueryError | null {
  const [toUnitId] = findUnitIds(targetText, locale);
  if (toUnitId === undefined) {
    return null;
  }
  const [source] = parseQuantity(sourceText, locale);
  if (source === undefined) {
    return null;
  }
  const fromCategoryId = getUnit(source.unitId).categoryId;
  const toCategoryId = getUnit(toUnitId).categoryId;
  if (fromCategoryId === toCategoryId) {
    return null;
  }
  return canTakeIngredient(fromCategoryId) && canTakeIngredient(toCategoryId)
    ? { reason: 'missing-ingredient' }
    : { reason: 'category-mismatch', fromCategoryId, toCategoryId };
}

/** Returns the reason why `matchQuery` has no match for `query`. */
export function diagnoseQuery(query: string, locale: QueryLocale): QueryError {
  const normalizedQuery = normalizeQuery(query);
  const { text, ingredientText } = normalizedQuery;
  const queryWords = text.replace(NUMBER_PATTERN, ' ').match(WORD_PATTERN) ?? [];
  const unknownWord = queryWords.find((word) => !isKnownWord(word));
  if (unknownWord !== undefined) {
    return { reason: 'unknown-word', word: joinIngredientText(unknownWord, ingredientText, query) };
  }
  if (hasOversizedNumber(text, locale.decimalSeparator)) {
    return { reason: 'too-large' };
  }
  const [candidateMatch] = listCandidateMatches(normalizedQuery, locale);
  const limitViolation = candidateMatch && findLimitViolation(candidateMatch.source);
  if (limitViolation) {
    return { reason: limitViolation };
  }
  for (const split of splitQuery(normalizedQuery)) {
    const categoryError = findCategoryError(split, locale);
    if (categoryError !== null) {
      return categoryError;
    }
  }
  if (text === '') {
    return { reason: 'missing-quantity' };
  }
  return { reason: MISSING_UNIT_PATTERN.test(text) ? 'missing-unit' : 'syntax' };
}
