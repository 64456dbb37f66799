import fc from 'fast-check';

import { parseKeySequence } from '@testing/key-sequence';

import { parseFieldTexts } from '../units/field-texts';
import { getUnitFields } from '../units/unit-definition';
import { getUnit } from '../units/units';
import { applyKey } from './apply-key';
import { createKeypadState } from './keypad-state';
import { normalizeFieldTexts } from './normalize-field-texts';

/** Every field starts as 9. A rejected key leaves the state unchanged. */
function applyKeySequence(keySequence, unitId = 'meter') {
  const unit = getUnit(unitId);
  const initialState = createKeypadState(getUnitFields(unit).map(() => '9'));
  return parseKeySequence(keySequence).reduce(
    (state, { key }) => applyKey(state, key, unit) ?? state,
    initialState,
  );
}

test.each([
  ['the first digit replaces the value', '12', '12'],
  ['a leading zero is dropped', '007', '7'],
  ['.5 means 0.5', '.5', '0.5'],
  ['trailing zeros stay as typed', '1.50', '1.50'],
  ['± works before any digit', '±40', '-40'],
  ['± works after Clear', 'C±40', '-40'],
  ['± negates the selected value', '±', '-9'],
  ['± twice cancels out', '4±±', '4'],
  ['Backspace deletes one digit', '123⌫', '12'],
  ['Backspace removes a lone sign', '±4⌫⌫', ''],
  ['Clear empties the value', '123C', ''],
  ['1e15 can be typed', '1000000000000000', '1000000000000000'],
  ['leading decimal zeros are not significant', '.000123456789012', '0.000123456789012'],
  ['a/b enters a fraction', '2/3', '2/3'],
  ['a/b twice enters a mixed number', '7/3/8', '7 3/8'],
  ['a common fraction replaces the selected value', '/⅔', '2/3'],
  ['a common fraction follows a whole number', '7/⅜', '7 3/8'],
  ['Backspace undoes the second a/b', '7/3/⌫', '7/3'],
])('%s', (_, keySequence, expectedText) => {
  expect(applyKeySequence(keySequence).fieldTexts).toEqual([expectedText]);
});

test.each([
  ['a 13th significant digit', '123456789012', '3'],
  ['a 13th significant digit after the decimal point', '1.23456789012', '0'],
  ['a magnitude over 1e15', '200000000000000', '0'],
  ['a second decimal point', '1.5', 'decimal'],
  ['a decimal point in a fraction', '1/2', 'decimal'],
  ['a fraction after decimals', '1.5', 'fraction'],
  ['a denominator of 0', '1/', '0'],
  ['a denominator of four digits', '1/128', '0'],
])('rejects %s', (_, keySequence, key) => {
  expect(applyKey(applyKeySequence(keySequence), key, getUnit('meter'))).toBeNull();
});

describe('in a compound unit', () => {
  test.each([
    ['the first digit replaces all fields', '5', ['5', '']],
    ['Next field moves to the lower field', '5→11', ['5', '11']],
    ['the first digit after a change of focus replaces that field alone', '→3', ['9', '3']],
    ['the lower field does not carry while it is typed', '0→140', ['0', '140']],
    ['the lower field carries when it loses focus', '5→14→', ['6', '2']],
    ['the sign applies to the whole value', '2→6±', ['-2', '6']],
    ['Backspace continues in the upper field', '15→1⌫⌫⌫', ['1', '']],
  ])('%s', (_, keySequence, expectedTexts) => {
    expect(applyKeySequence(keySequence, 'foot-inch').fieldTexts).toEqual(expectedTexts);
  });

  test('rejects a fraction of a second', () => {
    const state = applyKeySequence('5→3', 'pace-per-kilometer');

    expect(applyKey(state, 'fraction', getUnit('pace-per-kilometer'))).toBeNull();
  });
});

describe('for any key sequence', () => {
  const keySequenceArbitrary = fc.string({
    unit: fc.constantFrom(...'00123456789.±⌫C//→½⅔'),
    maxLength: 40,
    size: 'max',
  });
  const unitIdArbitrary = fc.constantFrom(
    'meter',
    'stone-pound',
    'foot-fractional-inch',
    'hour-minute-second',
  );

  function assertForAnySequence(checkTexts) {
    fc.assert(
      fc.property(keySequenceArbitrary, unitIdArbitrary, (keySequence, unitId) => {
        const unit = getUnit(unitId);
        const { fieldTexts } = applyKeySequence(keySequence, unitId);
        checkTexts({ unit, fieldTexts, normalizedTexts: normalizeFieldTexts(fieldTexts, unit) });
      }),
      { numRuns: 3000 },
    );
  }

  test('each normalized field is a complete decimal or fraction', () => {
    assertForAnySequence(({ normalizedTexts }) => {
      for (const fieldText of normalizedTexts) {
        expect(fieldText).toMatch(/^-?(\d+(\.\d+)?|(\d+ )?\d+\/[1-9]\d*)$/);
      }
    });
  });

  test('normalizing keeps the value', () => {
    assertForAnySequence(({ unit, fieldTexts, normalizedTexts }) => {
      const value = parseFieldTexts(fieldTexts, unit);

      expect(Math.abs(parseFieldTexts(normalizedTexts, unit) - value)).toBeLessThanOrEqual(
        Math.abs(value) * 1e-13,
      );
    });
  });
});
