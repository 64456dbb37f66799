import { canTakeIngredient } from '../ingredients/convert-with-ingredient';
import type { QueryLocale } from '../query/match-query';
import type { CategoryId } from '../units/category-id';
import { parseConversionQuery } from '../units/parse-conversion-query';
import { getUnit, type Unit } from '../units/units';
import { createConversion, type Conversion, type ConversionRequest } from './conversion';
import { getActiveUnit, type ConverterState } from './converter-state';
import { changeUnitKeepingQuantity, getSelectableUnits, setSideValue } from './edit-conversion';

type PasteResult =
  | { status: 'ok'; conversion: Conversion }
  | { status: 'no-quantity' }
  | { status: 'other-category'; categoryId: CategoryId };

const BARE_NUMBER_PATTERN = /^[-−+\d\s.,:/e¼-¾⅓-⅞]+$/i;

/** A number with no unit is in `activeUnit`, and goes to its first field as a typed one does. */
function parsePastedText(text: string, activeUnit: Unit, locale: QueryLocale): ConversionRequest[] {
  if (!BARE_NUMBER_PATTERN.test(text)) {
    return parseConversionQuery(text, locale);
  }
  const firstField = activeUnit.notation === 'pace' ? undefined : activeUnit.compoundFields?.[0];
  const { symbol } = firstField ?? activeUnit;
  // A duration such as "1:52:08" takes no symbol.
  return [`${text} ${symbol}`, text].flatMap((query) => parseConversionQuery(query, locale));
}

/** Puts the quantity in `text`, with its own unit, on the active side. */
export function pasteQuantity(
  state: ConverterState,
  text: string,
  locale: QueryLocale,
): PasteResult {
  const { conversion, activeSide } = state;
  const activeUnit = getActiveUnit(state);
  const requests = parsePastedText(text.trim(), activeUnit, locale);
  const [bestRequest] = requests;
  if (bestRequest === undefined) {
    return { status: 'no-quantity' };
  }
  if (bestRequest.ingredientId !== undefined && canTakeIngredient(conversion.categoryId)) {
    return { status: 'ok', conversion: createConversion(bestRequest) };
  }

  const selectableUnits = getSelectableUnits(conversion);
  const request =
    requests.find(({ fromUnitId }) => fromUnitId === activeUnit.id) ??
    requests.find(({ fromUnitId }) => selectableUnits.includes(getUnit(fromUnitId)));
  if (request === undefined) {
    return { status: 'other-category', categoryId: getUnit(bestRequest.fromUnitId).categoryId };
  }
  const changedConversion = changeUnitKeepingQuantity(conversion, activeSide, request.fromUnitId);
  return { status: 'ok', conversion: setSideValue(changedConversion, activeSide, request.value) };
}
