import type { Conversion } from '../converter/conversion';
import type { IngredientId } from '../ingredients/ingredients';
import { getUnit, type UnitId } from '../units/units';
import { findTargetUnitIds } from './find-target-unit-ids';
import { findUnitIds } from './find-unit-ids';
import { findLimitViolation } from './input-limits';
import { getKitchenCategoryIds, rankKitchenUnitIds } from './kitchen-units';
import { normalizeQuery, type NormalizedQuery } from './normalize-query';
import { parseQuantity } from './parse-quantity';
import type { ParsedQuantity } from './parsed-quantity';
import { splitQuery, type QuerySplit } from './split-query';

export const MAX_QUERY_LENGTH = 200;

export type QueryLocale = { regionCode: string; decimalSeparator: string };

export type QueryMatch = {
  source: ParsedQuantity;
  toUnitId: UnitId;
  ingredientId: IngredientId | null;
};

function parseKitchenQuantity(
  sourceText: string,
  ingredientId: IngredientId,
  locale: QueryLocale,
): ParsedQuantity[] {
  const categoryIds = getKitchenCategoryIds(ingredientId);
  const sources = parseQuantity(sourceText, { ...locale, categoryIds });
  const unitIds = sources.map((source) => source.unitId);
  return rankKitchenUnitIds(unitIds, ingredientId).flatMap((unitId) =>
    sources.filter((source) => source.unitId === unitId),
  );
}

/** A target that only repeats the source, as in "5 kg to kg", counts as no target. */
function matchTargets(
  sources: readonly ParsedQuantity[],
  targetText: string,
  ingredientId: IngredientId | null,
  regionCode: string,
): QueryMatch[] {
  const matches = sources.flatMap((source) =>
    findTargetUnitIds(targetText, source, ingredientId, regionCode).map((toUnitId) => ({
      source,
      toUnitId,
      ingredientId,
    })),
  );
  const conversions = matches.filter((match) => match.toUnitId !== match.source.unitId);
  const isIdentity = matches.length > 0 && conversions.length === 0;
  return isIdentity ? matchTargets(sources, '', ingredientId, regionCode) : conversions;
}

function matchSplit(
  split: QuerySplit,
  ingredientId: IngredientId | null,
  locale: QueryLocale,
): QueryMatch[] {
  const { sourceText, targetText } = split;
  const { regionCode } = locale;
  if (ingredientId !== null) {
    const kitchenSources = parseKitchenQuantity(sourceText, ingredientId, locale);
    return matchTargets(kitchenSources, targetText, ingredientId, regionCode);
  }
  const sources = parseQuantity(sourceText, locale);
  if (sources.length === 0) {
    return [];
  }
  const targetIds = findUnitIds(targetText, locale);
  if ([...sources.map((source) => source.unitId), ...targetIds].includes('butter-stick')) {
    return matchSplit(split, 'butter', locale);
  }
  const matches = matchTargets(sources, targetText, null, regionCode);
  if (matches.length > 0) {
    return matches;
  }
  // The target can give an abbreviation another meaning: "2 c to ml".
  const categoryIds = targetIds.map((unitId) => getUnit(unitId).categoryId);
  return matchTargets(
    parseQuantity(sourceText, { ...locale, categoryIds }),
    targetText,
    null,
    regionCode,
  );
}

/** The matches of the first split that has any, whether or not they are within the limits. */
export function listCandidateMatches(query: NormalizedQuery, locale: QueryLocale): QueryMatch[] {
  for (const split of splitQuery(query)) {
    const matches = matchSplit(split, query.ingredientId, locale);
    if (matches.length > 0) {
      return matches;
    }
  }
  return [];
}

/** The best match for each meaning of the source, then further targets for the first meaning. */
export function matchQuery(query: string, locale: QueryLocale): QueryMatch[] {
  if (query.length > MAX_QUERY_LENGTH) {
    return [];
  }
  const matches = listCandidateMatches(normalizeQuery(query), locale);
  const firstSource = matches[0]?.source;
  // "-5 K" is below absolute zero, and does not fall back to kilometers.
  if (firstSource === undefined || findLimitViolation(firstSource) !== null) {
    return [];
  }
  const bestMatches = matches.filter(
    ({ source }, index) =>
      source !== matches[index - 1]?.source && findLimitViolation(source) === null,
  );
  return [...bestMatches, ...matches.slice(1).filter(({ source }) => source === firstSource)];
}

/** Takes the field texts of `match`, so that 2/3 does not become 0.666667. */
export function createMatchConversion({ source, toUnitId, ingredientId }: QueryMatch): Conversion {
  const { unitId, fieldTexts } = source;
  const { categoryId } = getUnit(unitId);
  return { categoryId, fromUnitId: unitId, toUnitId, ingredientId, input: { unitId, fieldTexts } };
}
