import { completeQuery } from './complete-query';
import { diagnoseQuery, type QueryError } from './diagnose-query';
import { matchQuery, type QueryLocale, type QueryMatch } from './match-query';
import { CONNECTING_WORDS } from './split-query';

type QueryInterpretation =
  | {
      status: 'matched';
      matches: QueryMatch[];
      /** What the unfinished end of the query was completed to. The screen has to show it. */
      assumedName: string | null;
    }
  | { status: 'error'; error: QueryError };

/** Whole symbols of units that the app lacks: "kW" is not an unfinished "kWh". */
const UNSUPPORTED_SYMBOL_PATTERN = /(?:^|[^a-z])(?:k?w|nm?|therm|(?:kilo)?watt) ?$/i;

/** "180 cm to f" is a prefix of "180 cm to ft", while "5 kg to km" is finished. */
function canBeUnfinished(query: string, { reason }: QueryError): boolean {
  if (reason === 'category-mismatch') {
    return / [a-z]$/i.test(query);
  }
  return (
    (reason === 'unknown-word' || reason === 'syntax') && !UNSUPPORTED_SYMBOL_PATTERN.test(query)
  );
}

/** Returns the matches of a `query` that may be incomplete, or the reason why it has none. */
export function interpretQuery(query: string, locale: QueryLocale): QueryInterpretation {
  const matches = matchQuery(query, locale);
  if (matches.length > 0) {
    return { status: 'matched', matches, assumedName: null };
  }
  const error = diagnoseQuery(query, locale);
  const completion = canBeUnfinished(query, error) ? completeQuery(query, locale) : null;
  if (completion === null) {
    return { status: 'error', error };
  }
  const assumedName = CONNECTING_WORDS.includes(completion.phrase) ? null : completion.phrase;
  return { status: 'matched', matches: completion.matches, assumedName };
}
