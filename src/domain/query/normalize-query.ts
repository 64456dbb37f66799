import type { IngredientId } from '../ingredients/ingredients';
import { extractIngredient } from './extract-ingredient';
import { normalizeCharacters } from './normalize-characters';
import { replaceNumberWords } from './replace-number-words';

export type NormalizedQuery = {
  /** Numbers in digits, units and connecting words, with single spaces. */
  text: string;
  ingredientId: IngredientId | null;
  /** True for "how many cups in gallon". */
  isTargetFirst: boolean;
};

const FILLER_PATTERN =
  /\b(?:how(?: (?:many?|much?|long|far|tall|high|heavy|hot|cold|fast|big))?|what(?:'?s)?|convert(?:er|ed)?|conversion|please|about|around|roughly|approx(?:imately)?|there|do(?:es)?|weighs?)\b\.?|[?!≈~•]|\.$/gi;
/** Words in a recipe that leave the weight as it is, unlike "sifted" or "heaped". */
const PREPARATION_PATTERN =
  /,? ?\b(?:softened|melted|chilled|cold|(?:luke)?warm|hot|level|(?:at )?room temperature|packed(?= light| dark))\b/gi;
const ARROW_PATTERN = /[-=]*>|[=→➔➡]/g;
/** The second quantity in "350°F (175°C)". */
const EQUIVALENT_PATTERN = /\(\d[^()]*\)/g;

export function normalizeQuery(query: string): NormalizedQuery {
  const plainQuery = normalizeCharacters(query);
  const essentialText = plainQuery
    .replace(EQUIVALENT_PATTERN, ' ')
    .replace(FILLER_PATTERN, ' ')
    .replace(PREPARATION_PATTERN, ' ')
    .replace(ARROW_PATTERN, ' to ')
    .replace(/ +/g, ' ')
    .trim();
  const { remainingText, ingredientId } = extractIngredient(essentialText);
  return {
    text: replaceNumberWords(remainingText),
    ingredientId,
    isTargetFirst: /^how many\b/i.test(plainQuery),
  };
}
