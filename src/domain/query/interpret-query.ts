import { diagnoseQuery, type QueryError } from './diagnose-query';
import { matchQuery, type QueryLocale, type QueryMatch } from './match-query';
import { CONNECTING_WORDS } from './split-query';
import { listPhraseCompletions } from './vocabulary';

type QueryInterpretation =
  | {
      status: 'matched';
      matches: QueryMatch[];
      /** What the unfinished end of the query was completed to. The screen has to show it. */
      assumedName: string | null;
    }
  | { status: 'error'; error: QueryError };

type Completion = { phrase: string; completedQuery: string };

/** The last three words, the last two and the last one. */
const ENDING_PATTERNS = [/(?:[a-z]+[ -]){2}[a-z]*$/i, /[a-z]+[ /-][a-z]*$/i, /[a-z]+$/i];
/** Whole symbols of units that the app lacks: "kW" is not an unfinished "kWh". */
const UNSUPPORTED_SYMBOL_PATTERN = /(?:^|[^a-z])(?:k?w|nm?|therm|(?:kilo)?watt) ?$/i;
/** Bounds the work for one keystroke. */
const MAX_COMPLETION_COUNT = 5;

function listCompletions(query: string): Completion[] {
  return ENDING_PATTERNS.flatMap((pattern) => {
    const match = pattern.exec(query);
    if (match === null) {
      return [];
    }
    const textBefore = query.slice(0, match.index);
    return listPhraseCompletions(match[0].replaceAll('-', ' ')).map((phrase) => ({
      phrase,
      completedQuery: textBefore + phrase,
    }));
  }).slice(0, MAX_COMPLETION_COUNT);
}

/** "180 cm to f" is a prefix of "180 cm to ft", while "5 kg to km" is finished. */
function canBeUnfinished(query: string, { reason }: QueryError): boolean {
  if (reason === 'category-mismatch') {
    return / [a-z]$/i.test(query);
  }
  return (
    (reason === 'unknown-word' || reason === 'syntax') && !UNSUPPORTED_SYMBOL_PATTERN.test(query)
  );
}

/** Answers a query as it is being typed, or says why it has no answer. */
export function interpretQuery(query: string, locale: QueryLocale): QueryInterpretation {
  const matches = matchQuery(query, locale);
  if (matches.length > 0) {
    return { status: 'matched', matches, assumedName: null };
  }
  const error = diagnoseQuery(query, locale);
  const completions = canBeUnfinished(query, error) ? listCompletions(query) : [];
  for (const { phrase, completedQuery } of completions) {
    const completedMatches = matchQuery(completedQuery, locale);
    if (completedMatches.length > 0) {
      const assumedName = CONNECTING_WORDS.includes(phrase) ? null : phrase;
      return { status: 'matched', matches: completedMatches, assumedName };
    }
  }
  return { status: 'error', error };
}
