import type { QuantityInput } from '../converter/conversion';
import type { CategoryId } from '../units/category-id';
import { convertValue } from '../units/convert-value';
import { createInputFieldTexts, parseFieldText } from '../units/field-texts';
import { getUnit, isMetricUnit, type UnitId } from '../units/units';
import { findUnitIds } from './find-unit-ids';
import { NUMBER_PATTERN, parseNumberText } from './parse-number-text';
import type { ParseOptions } from './parsed-quantity';

type TermText = { numberText: string; unitName: string };
type Term = { fieldText: string; unitId: UnitId };

/** "5 ft - 3 in" may be a subtraction, while `5' - 3"` is how a drawing gives one length. */
const SUBTRACTION_PATTERN = /[^'′] -/;

const COMPOUND_CATEGORY_IDS: readonly CategoryId[] = [
  'length',
  'weight',
  'time',
  'volume',
  'angle',
];

const COMPOUND_UNITS: readonly { unitId: UnitId; fieldUnitIds: readonly UnitId[] }[] = [
  { unitId: 'foot-inch', fieldUnitIds: ['foot', 'inch'] },
  { unitId: 'stone-pound', fieldUnitIds: ['stone', 'pound'] },
  { unitId: 'pound-ounce', fieldUnitIds: ['pound', 'ounce'] },
  { unitId: 'hour-minute', fieldUnitIds: ['hour', 'minute'] },
  { unitId: 'hour-minute-second', fieldUnitIds: ['hour', 'minute', 'second'] },
];

const SUBUNIT_IDS: Partial<Record<UnitId, UnitId>> = {
  foot: 'inch',
  stone: 'pound',
  pound: 'ounce',
  hour: 'minute',
  minute: 'second',
};

function splitTerms(text: string): TermText[] {
  const [, ...unitNames] = text.replace(NUMBER_PATTERN, '\n').split('\n');
  const numberTexts = text.match(NUMBER_PATTERN) ?? [];
  return numberTexts.map((numberText, index) => ({ numberText, unitName: unitNames[index] ?? '' }));
}

/** The unit of a last number that has none: inches in "5ft11", and centimeters in "1m80". */
function getImpliedUnitId(previousUnitId: UnitId, numberText: string): UnitId | undefined {
  const isCentimeterCount = previousUnitId === 'meter' && /^\d\d$/.test(numberText);
  return isCentimeterCount ? 'centimeter' : SUBUNIT_IDS[previousUnitId];
}

/** A smaller unit of another system is a target: `5'4 cm` is not 5 ft plus 4 cm. */
function isSubunit(unitId: UnitId, largerUnitId: UnitId): boolean {
  return (
    getUnit(unitId).factor < getUnit(largerUnitId).factor &&
    isMetricUnit(unitId) === isMetricUnit(largerUnitId)
  );
}

/** Returns no terms unless each is valid and is in a subunit of the one before it. */
function parseTerms(termTexts: readonly TermText[], options: ParseOptions): Term[] {
  const terms: Term[] = [];
  for (const { numberText, unitName } of termTexts) {
    const previousUnitId = terms.at(-1)?.unitId;
    const unitId =
      previousUnitId !== undefined && unitName === ''
        ? getImpliedUnitId(previousUnitId, numberText)
        : findUnitIds(unitName, options)[0];
    if (unitId === undefined || getUnit(unitId).compoundFields !== undefined) {
      return [];
    }
    const fieldText = parseNumberText(numberText, options.decimalSeparator);
    if (
      fieldText === null ||
      (previousUnitId !== undefined && !isSubunit(unitId, previousUnitId))
    ) {
      return [];
    }
    terms.push({ fieldText, unitId });
  }
  return terms;
}

/** Terms that are not the fields of a compound unit are summed in `lastUnitId`. */
function combineTerms(terms: readonly Term[], lastUnitId: UnitId): QuantityInput {
  const compoundUnit = COMPOUND_UNITS.find(({ fieldUnitIds }) =>
    terms.every((term) => fieldUnitIds.includes(term.unitId)),
  );
  if (compoundUnit !== undefined) {
    const fieldTexts = compoundUnit.fieldUnitIds.map(
      (unitId) => terms.find((term) => term.unitId === unitId)?.fieldText ?? '0',
    );
    return { unitId: compoundUnit.unitId, fieldTexts };
  }
  const total = terms.reduce(
    (sum, term) => sum + convertValue(parseFieldText(term.fieldText), term.unitId, lastUnitId),
    0,
  );
  return { unitId: lastUnitId, fieldTexts: createInputFieldTexts(total, getUnit(lastUnitId)) };
}

/** Reads two or more terms: `5'11"`, "12st 8", "1 cup + 2 tbsp". `text` starts with a number. */
export function parseCompoundQuantity(text: string, options: ParseOptions): QuantityInput[] {
  const termTexts = splitTerms(text);
  if (termTexts.length < 2 || SUBTRACTION_PATTERN.test(text)) {
    return [];
  }
  for (const categoryId of options.categoryIds ?? COMPOUND_CATEGORY_IDS) {
    const terms = parseTerms(termTexts, { ...options, categoryIds: [categoryId] });
    const lastTerm = terms.at(-1);
    if (lastTerm !== undefined && COMPOUND_CATEGORY_IDS.includes(categoryId)) {
      return [combineTerms(terms, lastTerm.unitId)];
    }
  }
  return [];
}
