import { findUnitIds } from '../../query/find-unit-ids';
import { normalizeCharacters } from '../../query/normalize-characters';
import type { CategoryId } from '../../units/category-id';
import { getUnit, type UnitId } from '../../units/units';
import { normalizeHeaderName, separateIdentifier } from '../table/normalize-header-name';

/** `name` is normalized, and excludes the unit. */
type Header = { name: string; unitId: UnitId | null };

const BRACKETED_TEXT_PATTERN = /[([（]([^([（]+)[)\]）]/;
const MAX_UNIT_TERM_COUNT = 3;

/** For a duration, the unit of its first field. */
const DURATION_FORMATS: readonly { pattern: RegExp; unitId: UnitId }[] = [
  { pattern: /^h+:m+(in)?:s+$/i, unitId: 'hour-minute-second' },
  { pattern: /^h+:m+(in)?$/i, unitId: 'hour' },
  { pattern: /^m+(in)?:s+(ec)?$/i, unitId: 'minute' },
];

/** Returns null for a name with several meanings, such as "pints", unless it is a unit's symbol. */
export function parseUnitName(text: string, categoryId: CategoryId | null): UnitId | null {
  if (categoryId === null) {
    return null;
  }
  const unitName = (BRACKETED_TEXT_PATTERN.exec(text)?.[1] ?? text)
    .trim()
    .replace(/^in (?!hg)/i, '');
  const durationFormat = DURATION_FORMATS.find(({ pattern }) => pattern.test(unitName));
  if (categoryId === 'time' && durationFormat !== undefined) {
    return durationFormat.unitId;
  }
  const [unitId, ...otherUnitIds] = findUnitIds(normalizeCharacters(unitName), {
    regionCode: '',
    categoryIds: [categoryId],
  });
  if (unitId === undefined) {
    return null;
  }
  const isSymbol = getUnit(unitId).symbol.toLowerCase() === unitName.toLowerCase();
  return otherUnitIds.length === 0 || isSymbol ? unitId : null;
}

/** Reads "Weight (kg)", "Weight in kg", "weight_kg" or "kg". */
export function parseHeader(headerText: string, categoryId: CategoryId | null): Header {
  if (BRACKETED_TEXT_PATTERN.test(headerText)) {
    return { name: normalizeHeaderName(headerText), unitId: parseUnitName(headerText, categoryId) };
  }
  const terms = separateIdentifier(headerText).split(/\s+/);
  for (let count = Math.min(MAX_UNIT_TERM_COUNT, terms.length); count > 0; count -= 1) {
    const unitId = parseUnitName(terms.slice(-count).join(' '), categoryId);
    if (unitId !== null) {
      const name = normalizeHeaderName(terms.slice(0, -count).join(' '));
      return { name: name.replace(/ (in|en|em)$/, ''), unitId };
    }
  }
  return { name: normalizeHeaderName(headerText), unitId: null };
}
