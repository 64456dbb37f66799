import type { QuantityInput } from '../converter/conversion';
import { normalizeFieldTexts } from '../keypad/normalize-field-texts';
import {
  createInputFieldTexts,
  parseFieldText,
  parseFieldTexts,
  setMinusSign,
} from '../units/field-texts';
import { getUnit, type UnitId } from '../units/units';
import { findUnitIds, isInCategories } from './find-unit-ids';
import { normalizeCharacters } from './normalize-characters';
import { parseClockQuantity } from './parse-clock-quantity';
import { parseCompoundQuantity } from './parse-compound-quantity';
import { NUMBER_SOURCE, parseNumberText } from './parse-number-text';
import type { ParsedQuantity, ParseOptions } from './parsed-quantity';
import { MILLILITER_MULTIPLES } from './unit-aliases';
import { getUnitKey } from './unit-key';

const QUANTITY_PATTERN = new RegExp(String.raw`^[≈~]? ?([-+]?) ?((${NUMBER_SOURCE})(.*))$`);
/** In "5ft.11in" and "5ft,11in", the mark ends the unit and is no decimal separator. */
const UNIT_PUNCTUATION_PATTERN = /([a-z'′])[.,](?=\d)/gi;
/** A person's height first, and an area or a volume second. "500 ft2" is an area only. */
const HEIGHT_OR_POWER_PATTERN = /^[1-7] ?(?:ft|foot|feet)[23]$/i;

const FRACTIONAL_UNIT_IDS: Partial<Record<UnitId, UnitId>> = {
  inch: 'fractional-inch',
  'foot-inch': 'foot-fractional-inch',
};

/** Of the compound units, only a pace takes a single number: "5 min/km". */
function canTakeSingleNumber(unitId: UnitId): boolean {
  const { compoundFields, notation } = getUnit(unitId);
  return compoundFields === undefined || notation === 'pace';
}

function parseSimpleQuantity(
  numberText: string,
  unitName: string,
  options: ParseOptions,
): QuantityInput[] {
  const fieldText = parseNumberText(numberText, options.decimalSeparator);
  if (fieldText === null) {
    return [];
  }
  const multiple = MILLILITER_MULTIPLES.get(getUnitKey(unitName));
  if (multiple !== undefined) {
    const fieldTexts = createInputFieldTexts(
      parseFieldText(fieldText) * multiple,
      getUnit('milliliter'),
    );
    return [{ unitId: 'milliliter', fieldTexts }];
  }
  return findUnitIds(unitName, options)
    .filter(canTakeSingleNumber)
    .map((unitId) => ({ unitId, fieldTexts: [fieldText] }));
}

function createParsedQuantity(input: QuantityInput, isNegative: boolean): ParsedQuantity {
  const hasFraction = input.fieldTexts.at(-1)?.includes('/');
  const fractionalUnitId = hasFraction ? FRACTIONAL_UNIT_IDS[input.unitId] : undefined;
  const unit = getUnit(fractionalUnitId ?? input.unitId);
  const fieldTexts = setMinusSign(input.fieldTexts, isNegative);
  return {
    value: parseFieldTexts(fieldTexts, unit),
    unitId: unit.id,
    fieldTexts: normalizeFieldTexts(fieldTexts, unit),
  };
}

/**
 * Reads a number with its unit, such as "90.6 kg", "12 st 8 lb" or "1:52:08", and returns each
 * meaning, the most likely first. All of `text` has to match. The value is finite, and is not
 * checked against the input limits or absolute zero.
 */
export function parseQuantity(text: string, options: ParseOptions): ParsedQuantity[] {
  const normalizedText = normalizeCharacters(text).replace(UNIT_PUNCTUATION_PATTERN, '$1 ');
  const match = QUANTITY_PATTERN.exec(normalizedText);
  if (match === null) {
    return [];
  }
  const [, sign, unsignedText = '', numberText = '', unitName = ''] = match;
  const simpleInputs = parseSimpleQuantity(numberText, unitName, options);
  const inputs =
    simpleInputs.length > 0 && !HEIGHT_OR_POWER_PATTERN.test(unsignedText)
      ? simpleInputs
      : [
          ...parseClockQuantity(unsignedText, options),
          ...parseCompoundQuantity(unsignedText, options),
          ...simpleInputs,
        ];
  return inputs
    .filter((input) => isInCategories(input.unitId, options.categoryIds))
    .map((input) => createParsedQuantity(input, sign === '-'))
    .filter((quantity) => Number.isFinite(quantity.value));
}
