import { convertWithIngredient } from '../ingredients/convert-with-ingredient';
import type { IngredientId } from '../ingredients/ingredients';
import { isBelowAbsoluteZero } from '../units/absolute-zero';
import { getCategory } from '../units/category';
import type { CategoryId } from '../units/category-id';
import { convertToBase } from '../units/convert-value';
import { createInputFieldTexts, parseFieldTexts } from '../units/field-texts';
import { getRegionalUnitId } from '../units/regional-units';
import { getUnit, type UnitId } from '../units/units';

/** A quantity as it was typed. Both sides derive from it, so no rounding error accumulates. */
export type QuantityInput = { unitId: UnitId; fieldTexts: string[] };

/** All three units belong to `categoryId`; with an ingredient, each is a volume or a weight. */
export type Conversion = {
  categoryId: CategoryId;
  fromUnitId: UnitId;
  toUnitId: UnitId;
  ingredientId: IngredientId | null;
  /** Its unit can be that of either side, or of neither after a swap and a change of unit. */
  input: QuantityInput;
};

export type ConversionSide = 'from' | 'to';

export type ConversionRequest = {
  value: number;
  fromUnitId: UnitId;
  toUnitId: UnitId;
  ingredientId?: IngredientId;
};

export function createConversion(request: ConversionRequest): Conversion {
  const fromUnit = getUnit(request.fromUnitId);
  return {
    categoryId: fromUnit.categoryId,
    fromUnitId: request.fromUnitId,
    toUnitId: request.toUnitId,
    ingredientId: request.ingredientId ?? null,
    input: { unitId: fromUnit.id, fieldTexts: createInputFieldTexts(request.value, fromUnit) },
  };
}

export function createDefaultConversion(categoryId: CategoryId, regionCode: string): Conversion {
  const { example } = getCategory(categoryId);
  return createConversion({
    ...example,
    toUnitId: getRegionalUnitId(example.toUnitId, regionCode),
  });
}

/** Copies the conversion out of a larger object, such as a card. */
export function pickConversion(source: Conversion): Conversion {
  const { categoryId, fromUnitId, toUnitId, ingredientId, input } = source;
  return { categoryId, fromUnitId, toUnitId, ingredientId, input };
}

export function getSideUnitId(conversion: Conversion, side: ConversionSide): UnitId {
  return side === 'from' ? conversion.fromUnitId : conversion.toUnitId;
}

function parseInput(input: QuantityInput): number {
  return parseFieldTexts(input.fieldTexts, getUnit(input.unitId));
}

/** Not finite where the quantity has no value in `unitId`, as 0 mpg has none in any other unit. */
export function getValueInUnit({ input, ingredientId }: Conversion, unitId: UnitId): number {
  const value = parseInput(input);
  if (unitId !== input.unitId && !Number.isFinite(convertToBase(value, input.unitId))) {
    return NaN;
  }
  return convertWithIngredient(value, input.unitId, unitId, ingredientId);
}

/** The quantity in the base unit of `categoryId`, or null where that would be infinite. */
export function computeBaseValue(conversion: Conversion): number | null {
  const { categoryId, input } = conversion;
  const isInputInCategory = getUnit(input.unitId).categoryId === categoryId;
  const unitId = isInputInCategory ? input.unitId : getCategory(categoryId).example.fromUnitId;
  const baseValue = convertToBase(getValueInUnit(conversion, unitId), unitId);
  return Number.isFinite(baseValue) ? baseValue : null;
}

export function isConversionBelowAbsoluteZero(conversion: Conversion): boolean {
  return (
    conversion.categoryId === 'temperature' &&
    isBelowAbsoluteZero(getValueInUnit(conversion, 'kelvin'))
  );
}
