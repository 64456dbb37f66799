import { UNITS } from '../units/units';
import { INGREDIENT_NAMES } from './extract-ingredient';
import { TARGET_NAMES } from './find-target-unit-ids';
import { getUnitIndex } from './find-unit-ids';
import { CONNECTING_WORDS } from './split-query';
import { UNIT_ALIASES } from './unit-aliases';
import { getUnitKey } from './unit-key';

type Vocabulary = {
  /** Lower-case names of units and ingredients, and connecting words. Shortest first. */
  phrases: string[];
  /** The unit key of each word that can stand beside a number or an ingredient. */
  wordKeys: Set<string>;
};

function createVocabulary(): Vocabulary {
  const unitPhrases = [
    ...CONNECTING_WORDS,
    // An id supplies the US spelling: "meter" for "Metres".
    ...UNITS.flatMap((unit) => [
      unit.singularName,
      unit.name,
      unit.symbol,
      unit.id.replaceAll('-', ' '),
    ]),
    ...Object.keys(UNIT_ALIASES),
    ...TARGET_NAMES,
  ].map((phrase) => phrase.toLowerCase());
  const unitWords = new Set(unitPhrases.join(' ').match(/[a-z]+/g));
  return {
    phrases: [...new Set([...unitPhrases, ...INGREDIENT_NAMES])].sort(
      (first, second) => first.length - second.length,
    ),
    wordKeys: new Set([...unitWords].map(getUnitKey)),
  };
}

let vocabulary: Vocabulary | undefined;

/** Built on first use, to keep it out of the app's start-up. */
function getVocabulary(): Vocabulary {
  vocabulary ??= createVocabulary();
  return vocabulary;
}

/** Builds the lookup tables ahead of the first keystroke. */
export function preloadVocabulary(): void {
  getUnitIndex();
  getVocabulary();
}

/** True for a connecting word, and for any word in the name of a unit. */
export function isKnownWord(word: string): boolean {
  return getVocabulary().wordKeys.has(getUnitKey(word));
}

/** The phrases that continue `prefix`, shortest first. */
export function listPhraseCompletions(prefix: string): string[] {
  const lowercasePrefix = prefix.toLowerCase();
  return getVocabulary().phrases.filter(
    (phrase) => phrase.startsWith(lowercasePrefix) && phrase !== lowercasePrefix,
  );
}
