import type { Separators } from '../numbers/format-options';
import { localizeNumberText, MINUS_SIGN } from '../numbers/localize-number-text';
import { parseFieldText, setMinusSign } from './field-texts';
import { getUnitFields, type DisplayUnit, type UnitLabel } from './unit-definition';

export type QuantityPart = {
  /** With the device's separators and a typographic minus. */
  numberText: string;
  /** The standard symbol, as Copy gives it: "cup". */
  symbol: string;
  /** The symbol on screen: "cups". */
  displaySymbol: string;
};

export type FormattedQuantity = {
  parts: QuantityPart[];
  /** The locale-independent text behind `parts`; empty for an undefined value. */
  fieldTexts: readonly string[];
  isApproximate: boolean;
  /** With units in full and without "about": use `getSpokenText`. */
  spokenValue: string;
};

/** Stands for a value that is infinite or undefined. */
export const UNDEFINED_QUANTITY: FormattedQuantity = {
  parts: [{ numberText: '—', symbol: '', displaySymbol: '' }],
  fieldTexts: [],
  isApproximate: false,
  spokenValue: 'no value',
};

export const APPROXIMATION_SIGN = '≈';

/** These follow their number with no space. */
const ATTACHED_SYMBOLS = ['°', '′', '%'];

export function isAttachedSymbol(symbol: string): boolean {
  return ATTACHED_SYMBOLS.includes(symbol);
}

/** "Feet" becomes "feet"; "US pints" stays. */
export function lowercaseUnitName(name: string): string {
  return name.replace(/^[A-Z](?=[a-z])/, (initial) => initial.toLowerCase());
}

function formatField(
  fieldText: string,
  label: UnitLabel,
  separators: Separators,
): QuantityPart & { spokenValue: string } {
  const magnitude = parseFieldText(fieldText);
  const isSingular = magnitude === 1 || (magnitude < 1 && fieldText.includes('/'));
  const numberText = localizeNumberText(fieldText, separators);
  const unitName = lowercaseUnitName(isSingular ? label.singularName : label.name);
  return {
    numberText,
    symbol: label.symbol,
    displaySymbol: isSingular ? label.symbol : (label.pluralSymbol ?? label.symbol),
    spokenValue: `${numberText} ${unitName}`.trim(),
  };
}

/** Pads the integer part of a minutes or seconds field to two digits: "3.5" becomes "03.5". */
function padClockField(numberText: string): string {
  return numberText.replace(/^\d(?!\d)/, '0$&');
}

/** Joins localized fields with colons: ["1", "52", "8"] is "1:52:08". */
export function joinClockFields(numberTexts: readonly string[]): string {
  return numberTexts.map((text, index) => (index === 0 ? text : padClockField(text))).join(':');
}

/** Formats complete field texts with no rounding. */
export function formatFieldTexts(
  fieldTexts: readonly string[],
  unit: DisplayUnit,
  separators: Separators,
): FormattedQuantity {
  // The sign cannot stand before a zero field, so −6 in is not "−0 ft 6 in".
  if (fieldTexts[0] === '-0' && fieldTexts.length > 1 && unit.notation !== 'pace') {
    const lowerUnit = { ...unit, compoundFields: getUnitFields(unit).slice(1) };
    return {
      ...formatFieldTexts(setMinusSign(fieldTexts.slice(1), true), lowerUnit, separators),
      fieldTexts,
    };
  }
  const fields = getUnitFields(unit).map((field, fieldIndex) =>
    formatField(fieldTexts[fieldIndex] ?? '0', field, separators),
  );
  const spokenValue = fields.map((field) => field.spokenValue).join(' ');
  if (unit.notation !== 'pace') {
    return { parts: fields, fieldTexts, isApproximate: false, spokenValue };
  }
  const numberText = joinClockFields(fields.map((field) => field.numberText));
  return {
    parts: [{ numberText, symbol: unit.symbol, displaySymbol: unit.symbol }],
    fieldTexts,
    isApproximate: false,
    spokenValue: unit.name.replace('Minutes', spokenValue),
  };
}

function joinParts(quantity: FormattedQuantity, symbolKey: 'symbol' | 'displaySymbol'): string {
  const partTexts = quantity.parts.map((part) => {
    const separator = isAttachedSymbol(part.symbol) ? '' : ' ';
    return `${part.numberText}${separator}${part[symbolKey]}`.trim();
  });
  return (quantity.isApproximate ? [APPROXIMATION_SIGN, ...partTexts] : partTexts).join(' ');
}

/** The quantity as one string for the screen: "−2 ft 6 in". */
export function getDisplayText(quantity: FormattedQuantity): string {
  return joinParts(quantity, 'displaySymbol');
}

/** Uses an ASCII minus, so that the text pastes into other apps. */
export function getClipboardText(quantity: FormattedQuantity): string {
  return joinParts(quantity, 'symbol').replaceAll(MINUS_SIGN, '-');
}

/** The quantity for a screen reader: "5 feet 11 inches". */
export function getSpokenText(quantity: FormattedQuantity): string {
  return quantity.isApproximate ? `about ${quantity.spokenValue}` : quantity.spokenValue;
}
