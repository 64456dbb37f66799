import { AUTO_FORMAT } from '@testing/format-options';
import { parseKeySequence } from '@testing/key-sequence';

import { getDisplayText } from '../units/formatted-quantity';
import { createConversion } from './conversion';
import { applyConverterKey, changeSideUnit, createConverterState } from './converter-state';
import { changeIngredient, getSelectableUnits, swapUnits } from './edit-conversion';
import { formatInUnit } from './format-conversion';

function applyKeySequence(conversion, keySequence, side = 'from') {
  const initialState = createConverterState(conversion, side, AUTO_FORMAT);
  return parseKeySequence(keySequence).reduce(
    (state, { key }) => applyConverterKey(state, key),
    initialState,
  );
}

function buildConverterState(keySequence, fromUnitId, toUnitId, ingredientId) {
  return applyKeySequence(
    createConversion({ value: 1, fromUnitId, toUnitId, ingredientId }),
    keySequence,
  );
}

function formatSides(conversion, formatOptions = AUTO_FORMAT) {
  return [conversion.fromUnitId, conversion.toUnitId].map((unitId) =>
    getDisplayText(formatInUnit(conversion, unitId, formatOptions)),
  );
}

test.each([
  ['5→11', 'foot-inch', 'centimeter', ['5 ft 11 in', '180.34 cm']],
  ['/⅔', 'us-cup', 'milliliter', ['2/3 cup', '157.73 mL']],
  ['9→7/3/8', 'foot-fractional-inch', 'millimeter', ['9 ft 7 3/8 in', '2,930.53 mm']],
  ['5→0', 'pace-per-kilometer', 'kilometer-per-hour', ['5:00 /km', '12 km/h']],
  ['0', 'mile-per-us-gallon', 'liter-per-100-kilometers', ['0 US mpg', '—']],
  ['0', 'mile-per-us-gallon', 'mile-per-uk-gallon', ['0 US mpg', '—']],
  ['0', 'liter-per-100-kilometers', 'mile-per-us-gallon', ['0 L/100 km', '—']],
  ['±459.67', 'fahrenheit', 'kelvin', ['−459.67 °F', '0 K']],
  ['±459.68', 'fahrenheit', 'kelvin', ['−459.68 °F', '—']],
])('typing %s from %s to %s shows %j', (keySequence, fromUnitId, toUnitId, expectedTexts) => {
  expect(formatSides(buildConverterState(keySequence, fromUnitId, toUnitId).conversion)).toEqual(
    expectedTexts,
  );
});

test('shows a typed value in full whatever the decimal places', () => {
  const { conversion } = buildConverterState('1.23456789012', 'meter', 'centimeter');

  expect(formatSides(conversion, { ...AUTO_FORMAT, decimalPlaces: 0 })).toEqual([
    '1.23456789012 m',
    '123 cm',
  ]);
});

test('types into the bottom value', () => {
  const { conversion } = buildConverterState('', 'kilogram', 'gram');

  expect(formatSides(applyKeySequence(conversion, '250', 'to').conversion)).toEqual([
    '0.25 kg',
    '250 g',
  ]);
});

describe('swapping', () => {
  const { conversion } = buildConverterState('60', 'kilogram', 'stone-pound');

  test('keeps the quantity', () => {
    expect(formatSides(swapUnits(conversion))).toEqual(['9 st 6.3 lb', '60 kg']);
  });

  test('ten times gives exactly the typed value', () => {
    const swappedConversion = Array.from({ length: 10 }).reduce(swapUnits, conversion);

    expect(formatSides(swappedConversion)[0]).toBe('60 kg');
  });

  test('lets the first digit replace the new top value', () => {
    expect(formatSides(applyKeySequence(swapUnits(conversion), '7').conversion)).toEqual([
      '7 st 0 lb',
      '44.45 kg',
    ]);
  });

  test('and moving the focus leaves the input untouched', () => {
    expect(applyKeySequence(swapUnits(conversion), '→').conversion.input).toEqual({
      unitId: 'kilogram',
      fieldTexts: ['60'],
    });
  });

  test('to a value in scientific notation leaves nothing to edit', () => {
    const scientificConversion = swapUnits(
      buildConverterState('9999', 'terabyte', 'byte').conversion,
    );

    expect(formatSides(applyKeySequence(scientificConversion, '⌫').conversion)).toEqual([
      '0 B',
      '0 TB',
    ]);
  });
});

describe('changing a unit', () => {
  test.each([
    ['on the typed side keeps the number', 'from', 'stone', ['60 st', '840 lb']],
    ['on the other side converts', 'to', 'gram', ['60 kg', '60,000 g']],
    [
      'on the typed side to the other unit keeps the number',
      'from',
      'pound',
      ['60 lb', '27.22 kg'],
    ],
    ['on the other side to the typed unit swaps', 'to', 'kilogram', ['132.28 lb', '60 kg']],
    [
      'to a compound unit moves the number to its first field',
      'from',
      'pound-ounce',
      ['60 lb 0 oz', '60 lb'],
    ],
  ])('%s', (_, side, unitId, expectedTexts) => {
    const state = buildConverterState('60', 'kilogram', 'pound');

    expect(formatSides(changeSideUnit(state, side, unitId))).toEqual(expectedTexts);
  });

  test('converts two typed fields that do not fit into one', () => {
    const state = buildConverterState('5→11', 'foot-inch', 'centimeter');

    expect(formatSides(changeSideUnit(state, 'from', 'inch'))).toEqual(['71 in', '180.34 cm']);
  });
});

describe('an ingredient', () => {
  const flourConversion = buildConverterState('1', 'us-cup', 'gram', 'plain-flour').conversion;

  test('turns a volume into an approximate weight', () => {
    const { conversion } = buildConverterState('1', 'us-cup', 'milliliter');

    expect(formatSides(changeIngredient(conversion, 'plain-flour'))).toEqual(['1 cup', '≈ 125 g']);
  });

  test('limits the result to 2 decimals', () => {
    expect(
      formatSides(buildConverterState('111', 'gram', 'us-cup', 'plain-flour').conversion)[1],
    ).toBe('≈ 0.89 cups');
  });

  test('adds the other category to the pickers', () => {
    const categoryIds = getSelectableUnits(flourConversion).map((unit) => unit.categoryId);

    expect(new Set(categoryIds)).toEqual(new Set(['volume', 'weight']));
  });

  test('when removed, leaves two units of one category', () => {
    expect(formatSides(changeIngredient(flourConversion, null))).toEqual(['1 cup', '236.59 mL']);
  });

  test('when removed after a swap, keeps the top quantity', () => {
    expect(formatSides(changeIngredient(swapUnits(flourConversion), null))).toEqual([
      '125 g',
      '4.40925 oz',
    ]);
  });
});
