import { diagnoseQuery, type QueryError } from './diagnose-query';
import { matchQuery, type QueryLocale, type QueryMatch } from './match-query';
import { CONNECTING_WORDS } from './split-query';
import { listWordCompletions } from './vocabulary';

export type QueryInterpretation =
  | {
      status: 'matched';
      matches: QueryMatch[];
      /** What an unfinished last word was completed to. The screen has to show it. */
      assumedWord: string | null;
    }
  | { status: 'error'; error: QueryError };

const LAST_WORD_PATTERN = /[a-z]+$/i;
/** Whole symbols of units that the app lacks: "kW" is not an unfinished "kWh". */
const UNSUPPORTED_SYMBOLS = ['w', 'kw', 'n', 'nm', 'therm'];
/** Bounds the work for one keystroke. */
const MAX_COMPLETION_COUNT = 6;

/** "80 kg to l" is on its way to "lb", while "1 cup to g" and "5 kg to km" are finished. */
function isUnfinishedWord(lastWord: string, error: QueryError): boolean {
  if (UNSUPPORTED_SYMBOLS.includes(lastWord.toLowerCase())) {
    return false;
  }
  if (error.reason === 'unknown-word') {
    return error.word === lastWord;
  }
  return (
    error.reason === 'syntax' || (error.reason === 'category-mismatch' && lastWord.length === 1)
  );
}

/** Answers a query as it is being typed, or says why it has no answer. */
export function interpretQuery(query: string, locale: QueryLocale): QueryInterpretation {
  const matches = matchQuery(query, locale);
  if (matches.length > 0) {
    return { status: 'matched', matches, assumedWord: null };
  }
  const error = diagnoseQuery(query, locale);
  const [lastWord] = LAST_WORD_PATTERN.exec(query) ?? [];
  if (lastWord === undefined || !isUnfinishedWord(lastWord, error)) {
    return { status: 'error', error };
  }
  for (const completion of listWordCompletions(lastWord).slice(0, MAX_COMPLETION_COUNT)) {
    const completedMatches = matchQuery(query.replace(LAST_WORD_PATTERN, completion), locale);
    if (completedMatches.length > 0) {
      const assumedWord = CONNECTING_WORDS.includes(completion) ? null : completion;
      return { status: 'matched', matches: completedMatches, assumedWord };
    }
  }
  return { status: 'error', error };
}
