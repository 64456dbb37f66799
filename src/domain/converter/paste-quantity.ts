import { canTakeIngredient } from '../ingredients/convert-with-ingredient';
import {
  createMatchConversion,
  matchQuery,
  type QueryLocale,
  type QueryMatch,
} from '../query/match-query';
import type { CategoryId } from '../units/category-id';
import { getUnit, type Unit } from '../units/units';
import type { Conversion } from './conversion';
import { getActiveUnit, type ConverterState } from './converter-state';
import { changeUnitKeepingQuantity, getSelectableUnits } from './edit-conversion';

type PasteResult =
  | { status: 'ok'; conversion: Conversion }
  | { status: 'no-quantity' }
  | { status: 'other-category'; categoryId: CategoryId };

const BARE_NUMBER_PATTERN = /^[-−+\d\s.,:/e¼-¾⅓-⅞]+$/i;

/** A number with no unit is in `activeUnit`, and goes to its first field as a typed one does. */
function parsePastedText(text: string, activeUnit: Unit, locale: QueryLocale): QueryMatch[] {
  if (!BARE_NUMBER_PATTERN.test(text)) {
    return matchQuery(text, locale);
  }
  const firstField = activeUnit.notation === 'pace' ? undefined : activeUnit.compoundFields?.[0];
  const { symbol } = firstField ?? activeUnit;
  // A duration such as "1:52:08" takes no symbol.
  return [`${text} ${symbol}`, text].flatMap((query) => matchQuery(query, locale));
}

/** Puts the quantity in `text`, with its own unit, on the active side. */
export function pasteQuantity(
  state: ConverterState,
  text: string,
  locale: QueryLocale,
): PasteResult {
  const { conversion, activeSide } = state;
  const activeUnit = getActiveUnit(state);
  const matches = parsePastedText(text.trim(), activeUnit, locale);
  const pastedConversions = matches.map(createMatchConversion);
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
  const changedConversion = changeUnitKeepingQuantity(conversion, activeSide, input.unitId);
  return { status: 'ok', conversion: { ...changedConversion, input } };
}
