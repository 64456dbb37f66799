import { trimTrailingZeros } from '../numbers/decimal-text';
import {
  completeFieldText,
  createDecimalFieldTexts,
  dropZeroWholeNumber,
  MAX_INPUT_DECIMAL_COUNT,
  parseFieldText,
  parseFieldTexts,
  setMinusSign,
} from '../units/field-texts';
import { getUnitFields, type DisplayUnit } from '../units/unit-definition';

const TRAILING_FRACTION_PATTERN = /\d+\/\d+$/;

/** True if an upper field is not whole, or the field below it holds a whole unit of it. */
function hasCarry(fieldTexts: readonly string[], unit: DisplayUnit): boolean {
  const fields = getUnitFields(unit);
  return fields.some((field, fieldIndex) => {
    const lowerField = fields[fieldIndex + 1];
    if (lowerField === undefined) {
      return false;
    }
    const lowerTotal = parseFieldText(fieldTexts[fieldIndex + 1] ?? '') * lowerField.size;
    return /\D/.test(fieldTexts[fieldIndex] ?? '') || lowerTotal >= field.size;
  });
}

function splitUnroundedValue(value: number, unit: DisplayUnit): string[] {
  return createDecimalFieldTexts(value, unit, MAX_INPUT_DECIMAL_COUNT).map(trimTrailingZeros);
}

/** A fraction in the last field stays as typed: 14 3/8 in becomes 1 ft 2 3/8 in. */
function applyCarry(fieldTexts: readonly string[], unit: DisplayUnit): string[] {
  const lastText = fieldTexts.at(-1) ?? '';
  const fractionText = TRAILING_FRACTION_PATTERN.exec(lastText)?.[0] ?? '';
  const lastTextWithoutFraction = lastText.replace(TRAILING_FRACTION_PATTERN, '').trim();
  const total = parseFieldTexts([...fieldTexts.slice(0, -1), lastTextWithoutFraction], unit);
  if (fractionText !== '' && !Number.isInteger(total)) {
    // One field cannot hold both decimals and a fraction, as 0.7 ft 2/3 in would need.
    return splitUnroundedValue(parseFieldTexts(fieldTexts, unit), unit);
  }

  const carriedTexts = splitUnroundedValue(total, unit);
  const carriedLastText = dropZeroWholeNumber(`${carriedTexts.at(-1)} ${fractionText}`.trim());
  return [...carriedTexts.slice(0, -1), carriedLastText];
}

/** Completes unfinished text, and carries between compound fields: 5 ft 14 in is 6 ft 2 in. */
export function normalizeFieldTexts(fieldTexts: readonly string[], unit: DisplayUnit): string[] {
  const completeTexts = getUnitFields(unit).map((_, fieldIndex) =>
    completeFieldText(fieldTexts[fieldIndex] ?? ''),
  );
  const normalizedTexts = hasCarry(completeTexts, unit)
    ? applyCarry(completeTexts, unit)
    : completeTexts;
  return setMinusSign(normalizedTexts, parseFieldTexts(fieldTexts, unit) < 0);
}
