import { isTargetName } from './find-target-unit-ids';
import type { NormalizedQuery } from './normalize-query';

/** `targetText` is empty where the query names no target. */
export type QuerySplit = { sourceText: string; targetText: string };

export const CONNECTING_WORDS = [
  'to',
  'in',
  'into',
  'as',
  'is',
  'are',
  'equal',
  'equals',
  'make',
  'makes',
];

/** In words, the most likely first: "to", "are in", or none. */
const CONNECTOR_LENGTHS = [1, 2, 0];
/** More than any valid query has. It bounds the number of splits. */
const MAX_WORD_COUNT = 16;
const LEADING_VERB_PATTERN = /^(?:is|are) /i;
const ARTICLE_PATTERN = /^an? /i;
const QUANTITY_START_PATTERN = /^(?:[-+]? ?[.,]?\d|an? )/i;
/** The digits in "m2" and "L/100 km". */
const UNIT_DIGITS_PATTERN = /[a-z^][23]$|(?:[a-z] ?\/ ?|per )100/i;

function isConnectingWord(word: string): boolean {
  return CONNECTING_WORDS.includes(word.toLowerCase());
}

/** "a cup" and "cup" are both "1 cup", but "lb 150" is not 1 lb 150 oz. */
function addImpliedNumber(sourceText: string): string {
  const hasNumber = /\d/.test(sourceText.replace(UNIT_DIGITS_PATTERN, ''));
  if (ARTICLE_PATTERN.test(sourceText)) {
    return sourceText.replace(ARTICLE_PATTERN, '1 ');
  }
  return hasNumber ? sourceText : `1 ${sourceText}`;
}

function isPossibleTarget(targetText: string): boolean {
  return !QUANTITY_START_PATTERN.test(targetText) && isTargetName(targetText);
}

/** Each way to split `queryWords` in two around `connectorLength` connecting words. */
function listPartitions(
  queryWords: readonly string[],
  connectorLength: number,
): [string, string][] {
  const partitions: [string, string][] = [];
  for (let index = 1; index < queryWords.length; index += 1) {
    const endIndex = index + connectorLength;
    if (
      endIndex <= queryWords.length &&
      queryWords.slice(index, endIndex).every(isConnectingWord)
    ) {
      partitions.push([queryWords.slice(0, index).join(' '), queryWords.slice(endIndex).join(' ')]);
    }
  }
  return partitions;
}

/**
 * Lists the ways to read a query as a quantity and a target, the most likely first. There are
 * several, since "in" is also a unit and a connecting word is optional: "5 in in cm", "5 in cm".
 */
export function splitQuery({ text, isTargetFirst }: NormalizedQuery): QuerySplit[] {
  // "how many feet per mile"
  const connectedText = isTargetFirst ? text.replace(/^(\S+) per (\S+)$/i, '$1 in $2') : text;
  const questionText = connectedText.replace(LEADING_VERB_PATTERN, '');
  const queryWords = questionText.split(' ');
  if (queryWords.length > MAX_WORD_COUNT) {
    return [];
  }
  const splits = CONNECTOR_LENGTHS.flatMap((length) => listPartitions(queryWords, length))
    .map(([leftText, rightText]) =>
      QUANTITY_START_PATTERN.test(rightText) || (isTargetFirst && rightText !== '')
        ? { sourceText: rightText, targetText: leftText }
        : { sourceText: leftText, targetText: rightText },
    )
    .filter(({ targetText }) => targetText === '' || isPossibleTarget(targetText));
  return [{ sourceText: questionText, targetText: '' }, ...splits].map((split) => ({
    ...split,
    sourceText: addImpliedNumber(split.sourceText),
  }));
}
