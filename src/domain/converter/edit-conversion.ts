import { isSameCategory, KITCHEN_UNIT_IDS } from '../ingredients/convert-with-ingredient';
import type { IngredientId } from '../ingredients/ingredients';
import { normalizeFieldTexts } from '../keypad/normalize-field-texts';
import {
  createInputFieldTexts,
  hasMinusSign,
  MAX_INPUT_MAGNITUDE,
  parseFieldText,
  setMinusSign,
} from '../units/field-texts';
import { getUnitFields } from '../units/unit-definition';
import { getCategoryUnits, getUnit, type Unit, type UnitId } from '../units/units';
import {
  getSideUnitId,
  getValueInUnit,
  type Conversion,
  type ConversionSide,
  type QuantityInput,
} from './conversion';

/** The units that the pickers of `conversion` list. */
export function getSelectableUnits(conversion: Conversion): Unit[] {
  if (conversion.ingredientId === null) {
    return getCategoryUnits(conversion.categoryId);
  }
  return [...new Set([...KITCHEN_UNIT_IDS, conversion.fromUnitId, conversion.toUnitId])].map(
    getUnit,
  );
}

export function swapUnits(conversion: Conversion): Conversion {
  return { ...conversion, fromUnitId: conversion.toUnitId, toUnitId: conversion.fromUnitId };
}

/** Keeps the quantity. Choosing the unit of the opposite side exchanges the two units. */
export function changeUnitKeepingQuantity(
  conversion: Conversion,
  side: ConversionSide,
  unitId: UnitId,
): Conversion {
  if (unitId === getSideUnitId(swapUnits(conversion), side)) {
    return swapUnits(conversion);
  }
  return side === 'from'
    ? { ...conversion, fromUnitId: unitId }
    : { ...conversion, toUnitId: unitId };
}

/** Returns `input` itself where its numbers do not fit the fields of `unit`: 5 ft 11 in as cm. */
function relabelInput(input: QuantityInput, unit: Unit): QuantityInput {
  const hasSameFieldCount = getUnitFields(unit).length === input.fieldTexts.length;
  const nonZeroTexts = input.fieldTexts.filter((fieldText) => parseFieldText(fieldText) > 0);
  if (!hasSameFieldCount && nonZeroTexts.length > 1) {
    return input;
  }
  const fieldTexts = hasSameFieldCount
    ? input.fieldTexts
    : setMinusSign(nonZeroTexts, hasMinusSign(input.fieldTexts));
  return { unitId: unit.id, fieldTexts: normalizeFieldTexts(fieldTexts, unit) };
}

/** Keeps the number if it was typed on `side`, so that 60 kg becomes 60 lb. Otherwise converts. */
export function changeUnitKeepingNumber(
  conversion: Conversion,
  side: ConversionSide,
  unitId: UnitId,
): Conversion {
  const changedConversion = changeUnitKeepingQuantity(conversion, side, unitId);
  if (conversion.input.unitId !== getSideUnitId(conversion, side)) {
    return changedConversion;
  }
  return { ...changedConversion, input: relabelInput(conversion.input, getUnit(unitId)) };
}

function addIngredient(conversion: Conversion, ingredientId: IngredientId): Conversion {
  if (conversion.ingredientId !== null) {
    return { ...conversion, ingredientId };
  }
  // An ingredient changes nothing between two volumes or two weights.
  const toUnitId = conversion.categoryId === 'volume' ? 'gram' : 'us-cup';
  return { ...conversion, ingredientId, toUnitId };
}

function getCounterpartUnitId(unit: Unit): UnitId {
  if (unit.categoryId === 'volume') {
    return unit.system === 'metric' ? 'us-cup' : 'milliliter';
  }
  return unit.system === 'metric' ? 'ounce' : 'gram';
}

/** Keeps the top quantity, and brings the other units into its category. */
function removeIngredient(conversion: Conversion): Conversion {
  const { fromUnitId, toUnitId, input } = conversion;
  const fromUnit = getUnit(fromUnitId);
  const fromValue = getValueInUnit(conversion, fromUnitId);
  const inputValue = Math.min(Math.max(fromValue, -MAX_INPUT_MAGNITUDE), MAX_INPUT_MAGNITUDE);
  return {
    categoryId: fromUnit.categoryId,
    fromUnitId,
    toUnitId: isSameCategory(fromUnitId, toUnitId) ? toUnitId : getCounterpartUnitId(fromUnit),
    ingredientId: null,
    input: isSameCategory(fromUnitId, input.unitId)
      ? input
      : { unitId: fromUnitId, fieldTexts: createInputFieldTexts(inputValue, fromUnit) },
  };
}

export function changeIngredient(
  conversion: Conversion,
  ingredientId: IngredientId | null,
): Conversion {
  return ingredientId === null
    ? removeIngredient(conversion)
    : addIngredient(conversion, ingredientId);
}

/** Makes `value` the typed quantity of `side`, as a ruler step does. */
export function setSideValue(
  conversion: Conversion,
  side: ConversionSide,
  value: number,
): Conversion {
  const unitId = getSideUnitId(conversion, side);
  return {
    ...conversion,
    input: { unitId, fieldTexts: createInputFieldTexts(value, getUnit(unitId)) },
  };
}
