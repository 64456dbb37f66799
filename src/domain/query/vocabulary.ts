import { UNITS } from '../units/units';
import { INGREDIENT_NAMES } from './extract-ingredient';
import { TARGET_NAMES } from './find-target-unit-ids';
import { CONNECTING_WORDS } from './split-query';
import { UNIT_ALIASES } from './unit-aliases';
import { createUnitKey } from './unit-key';

const WORD_PATTERN = /[a-z]+/g;

const UNIT_NAMES = [
  // An id supplies the US spelling: "meter" for "Metres".
  ...UNITS.flatMap(({ name, symbol, singularName, id }) => [name, symbol, singularName, id]),
  ...Object.keys(UNIT_ALIASES),
];

function listWords(names: readonly string[]): string[] {
  return [...new Set(names.join(' ').toLowerCase().match(WORD_PATTERN))];
}

let vocabulary: { knownWords: string[]; keys: Set<string> } | undefined;

/** Built on first use, to keep it out of the app's start-up. */
function getVocabulary(): NonNullable<typeof vocabulary> {
  if (vocabulary === undefined) {
    const unitWords = listWords([...CONNECTING_WORDS, ...UNIT_NAMES, ...TARGET_NAMES]);
    vocabulary = {
      knownWords: listWords([...unitWords, ...INGREDIENT_NAMES]).sort(
        (first, second) => first.length - second.length,
      ),
      keys: new Set(unitWords.map(createUnitKey)),
    };
  }
  return vocabulary;
}

/** True for a connecting word, and for any word in the name of a unit. */
export function isKnownWord(word: string): boolean {
  return getVocabulary().keys.has(createUnitKey(word));
}

/** The words of units and ingredients that continue `prefix`, shortest first. */
export function listWordCompletions(prefix: string): string[] {
  const lowercasePrefix = prefix.toLowerCase();
  return getVocabulary().knownWords.filter(
    (word) => word !== lowercasePrefix && word.startsWith(lowercasePrefix),
  );
}
