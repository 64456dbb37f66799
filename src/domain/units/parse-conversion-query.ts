import type { ConversionRequest } from '../converter/conversion';
import { matchQuery, type QueryLocale } from '../query/match-query';

/**
 * Reads text such as `5'11" in cm`, "350f" or "1 1/2 cups flour to g". The best match is first.
 * The result is empty for an unknown word, a number over the input limits, a temperature below
 * absolute zero, or a `query` of more than 200 characters.
 */
export function parseConversionQuery(query: string, locale: QueryLocale): ConversionRequest[] {
  return matchQuery(query, locale).map(({ source, toUnitId, ingredientId }) => ({
    value: source.value,
    fromUnitId: source.unitId,
    toUnitId,
    ...(ingredientId !== null && { ingredientId }),
  }));
}
