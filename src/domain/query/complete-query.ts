import { canTakeIngredient } from '../ingredients/convert-with-ingredient';
import { getUnit } from '../units/units';
import { INGREDIENT_NAMES } from './extract-ingredient';
import { findTargetUnitIds } from './find-target-unit-ids';
import { matchQuery, type QueryLocale, type QueryMatch } from './match-query';
import { CONNECTING_WORDS } from './split-query';
import { listPhraseCompletions } from './vocabulary';

type Completion = { phrase: string; matches: QueryMatch[] };

/** The last three words, the last two and the last one. */
const ENDING_PATTERNS = [/(?:[a-z]+[ -]){2}[a-z]*$/i, /[a-z]+[ /-][a-z]*$/i, /[a-z]+$/i];
/** For each ending. It bounds the work for one keystroke. */
const MAX_ATTEMPT_COUNT = 4;

/** Much cheaper than matching the completed query. */
function canAppendPhrase(
  phrase: string,
  { source, ingredientId }: QueryMatch,
  regionCode: string,
): boolean {
  if (INGREDIENT_NAMES.includes(phrase)) {
    return canTakeIngredient(getUnit(source.unitId).categoryId);
  }
  return (
    CONNECTING_WORDS.includes(phrase) ||
    findTargetUnitIds(phrase, source, ingredientId, regionCode).length > 0
  );
}

function completeEnding(
  textBefore: string,
  ending: string,
  locale: QueryLocale,
): Completion | null {
  const phrases = listPhraseCompletions(ending.replaceAll('-', ' '));
  // The phrase after a number is its unit, and can change the category: "5:30" and "5:30 min/km".
  const canFilter = phrases.length > 1 && !/\d ?$/.test(textBefore);
  const [matchBefore] = canFilter ? matchQuery(textBefore, locale) : [];
  let attemptCount = 0;
  for (const phrase of phrases) {
    if (
      attemptCount < MAX_ATTEMPT_COUNT &&
      (!matchBefore || canAppendPhrase(phrase, matchBefore, locale.regionCode))
    ) {
      attemptCount += 1;
      const matches = matchQuery(textBefore + phrase, locale);
      if (matches.length > 0) {
        return { phrase, matches };
      }
    }
  }
  return null;
}

/** Completes the unfinished end of `query` with the shortest phrase that gives a match. */
export function completeQuery(query: string, locale: QueryLocale): Completion | null {
  for (const pattern of ENDING_PATTERNS) {
    const match = pattern.exec(query);
    const completion = match && completeEnding(query.slice(0, match.index), match[0], locale);
    if (completion !== null) {
      return completion;
    }
  }
  return null;
}
