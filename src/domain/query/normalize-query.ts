import type { IngredientId } from '../ingredients/ingredients';
import { extractIngredient } from './extract-ingredient';
import { normalizeCharacters } from './normalize-characters';
import { replaceNumberWords } from './replace-number-words';

export type NormalizedQuery = {
  /** Numbers in digits, units and connecting words, with single spaces. */
  text: string;
  ingredientId: IngredientId | null;
  /** The ingredient as it was typed; empty if there is none. */
  ingredientText: string;
  /** True for "how many cups in gallon". */
  isTargetFirst: boolean;
};

const STOP_WORD_PATTERN =
  /\b(?:how(?: (?:many?|much?|long|far|tall|high|heavy|hot|cold|fast|big))?|what(?:'?s)?|convert(?:er|ed)?|conversion|from|please|about|around|roughly|approx(?:imately)?|there|do(?:es)?|weighs?)\b\.?|[?!≈~•]|\.$/gi;
/** Words in a recipe that leave the weight as it is, unlike "sifted" or "heaped". */
const PREPARATION_PATTERN =
  /,? ?\b(?:softened|melted|chilled|level|(?:hot|cold|(?:luke)?warm)(?= water| milk| butter| unsalted)|(?:at )?room temperature|packed(?= light| dark))\b/gi;
const ARROW_PATTERN = /[-=]*>|[=→➔➡]/g;
const PARENTHESIZED_PATTERN = /^\(([^()]*)\)$/;
/** The second quantity in "350°F (175°C)". */
const EQUIVALENT_PATTERN = /\(\d[^()]*\)/g;
/** "kg to lb 80", but not the unfinished "cm in 5". */
const TRAILING_NUMBER_PATTERN = /^(?!an? )(\D+)(?<!\b(?:in|is|to|are)) (-?\d[\d.,]*)$/i;

export function normalizeQuery(query: string): NormalizedQuery {
  const plainQuery = normalizeCharacters(query);
  const filteredText = plainQuery
    .replace(PARENTHESIZED_PATTERN, '$1')
    .replace(EQUIVALENT_PATTERN, ' ')
    .replace(STOP_WORD_PATTERN, ' ')
    .replace(PREPARATION_PATTERN, ' ')
    .replace(ARROW_PATTERN, ' to ')
    .replace(/ +/g, ' ')
    .trim();
  const { remainingText, ...ingredient } = extractIngredient(filteredText);
  return {
    text: replaceNumberWords(remainingText).replace(TRAILING_NUMBER_PATTERN, '$2 $1'),
    ...ingredient,
    isTargetFirst: /^how many [a-z]/i.test(plainQuery),
  };
}
