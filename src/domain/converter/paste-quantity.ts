import { canTakeIngredient, isSameCategory } from '../ingredients/convert-with-ingredient';
import { normalizeFieldTexts } from '../keypad/normalize-field-texts';
import { createMatchConversion, matchQuery, type QueryLocale } from '../query/match-query';
import type { CategoryId } from '../units/category-id';
import { getUnit, type Unit } from '../units/units';
import type { Conversion, QuantityInput } from './conversion';
import { getActiveUnit, type ConverterState } from './converter-state';
import { changeUnitKeepingQuantity, getSelectableUnits } from './edit-conversion';

type PasteResult =
  | { status: 'ok'; conversion: Conversion }
  | { status: 'no-quantity' }
  | { status: 'other-category'; categoryId: CategoryId };

const BARE_NUMBER_PATTERN = /^[-−+\d\s.,:/e¼-¾⅓-⅞]+$/i;

/** A number with no unit is in `activeUnit`, and goes to its first field as a typed one does. */
function parseBareNumber(
  text: string,
  activeUnit: Unit,
  locale: QueryLocale,
): QuantityInput | null {
  if (!BARE_NUMBER_PATTERN.test(text)) {
    return null;
  }
  const firstField = activeUnit.notation === 'pace' ? undefined : activeUnit.compoundFields?.[0];
  const { symbol } = firstField ?? activeUnit;
  // A duration such as "1:52:08" takes no symbol.
  const sources = [`${text} ${symbol}`, text]
    .flatMap((query) => matchQuery(query, locale))
    .map(({ source }) => source)
    .filter(({ unitId }) => isSameCategory(unitId, activeUnit.id));
  const source = sources.find(({ unitId }) => unitId === activeUnit.id) ?? sources[0];
  if (source === undefined) {
    return null;
  }
  const unit = source.fieldTexts.length === 1 ? activeUnit : getUnit(source.unitId);
  return { unitId: unit.id, fieldTexts: normalizeFieldTexts(source.fieldTexts, unit) };
}

function pasteInput({ conversion, activeSide }: ConverterState, input: QuantityInput): PasteResult {
  const changedConversion = changeUnitKeepingQuantity(conversion, activeSide, input.unitId);
  return { status: 'ok', conversion: { ...changedConversion, input } };
}

/** Puts the quantity in `text`, with its own unit, on the active side. */
export function pasteQuantity(
  state: ConverterState,
  text: string,
  locale: QueryLocale,
): PasteResult {
  const { conversion } = state;
  const activeUnit = getActiveUnit(state);
  const bareInput = parseBareNumber(text.trim(), activeUnit, locale);
  if (bareInput !== null) {
    return pasteInput(state, bareInput);
  }

  const pastedConversions = matchQuery(text.trim(), locale).map(createMatchConversion);
  const [bestConversion] = pastedConversions;
  if (bestConversion === undefined) {
    return { status: 'no-quantity' };
  }
  if (bestConversion.ingredientId !== null && canTakeIngredient(conversion.categoryId)) {
    return { status: 'ok', conversion: bestConversion };
  }

  const selectableUnits = getSelectableUnits(conversion);
  const inputs = pastedConversions.map((pastedConversion) => pastedConversion.input);
  const input =
    inputs.find(({ unitId }) => unitId === activeUnit.id) ??
    inputs.find(({ unitId }) => selectableUnits.includes(getUnit(unitId)));
  if (input === undefined) {
    return { status: 'other-category', categoryId: bestConversion.categoryId };
  }
  return pasteInput(state, input);
}
