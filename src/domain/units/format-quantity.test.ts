import fc from 'fast-check';

import { AUTO_FORMAT, GERMAN_FORMAT } from '@testing/format-options';

import { convertValue } from './convert-value';
import { formatComputedValue, formatQuantity } from './format-quantity';
import { getDisplayText, getSpokenText } from './formatted-quantity';
import { getUnit, UNIT_IDS } from './units';

const DECIMAL_PLACES_ARBITRARY = fc.constantFrom('auto', 0, 1, 2, 3, 4, 5, 6);

test.each([
  [1, 'kilogram', 'pound', '2.20462 lb'],
  [20.3, 'kilogram', 'pound', '44.75 lb'],
  [1, 'mebibyte', 'byte', '1,048,576 B'],
  [1, 'millimeter', 'kilometer', '0.000001 km'],
  [32, 'fahrenheit', 'celsius', '0 °C'],
  [273, 'kelvin', 'celsius', '-0.15 °C'],
  [273.155, 'kelvin', 'celsius', '0.01 °C'],
  [-459.67, 'fahrenheit', 'kelvin', '0 K'],
  [96, 'inch', 'foot-inch', '8 ft 0 in'],
  [182.87, 'centimeter', 'foot-inch', '6 ft 0 in'],
  [87, 'kilogram', 'stone-pound', '13 st 9.8 lb'],
  [-30, 'inch', 'foot-inch', '-2 ft 6 in'],
  [-6, 'inch', 'foot-inch', '-6 in'],
  [500, 'gram', 'pound-ounce', '1 lb 1.6 oz'],
  [1.5, 'hour', 'hour-minute', '1 h 30 min'],
  [6728.4, 'second', 'hour-minute-second', '1 h 52 min 8 s'],
  [1500, 'millisecond', 'second', '1.5 s'],
  [1, 'uk-gallon', 'us-gallon', '1.20095 US gal'],
  [0.25, 'turn', 'degree', '90°'],
  [900, 'tebibyte', 'byte', '989,560,464,998,400 B'],
  [1024, 'tebibyte', 'byte', '1.1259e15 B'],
  [1, 'byte', 'gigabyte', '0.000000001 GB'],
  [1, 'bit', 'terabyte', '1.25e-13 TB'],
  [0, 'mile-per-us-gallon', 'liter-per-100-kilometers', '—'],
  [29, 'centimeter', 'fractional-inch', '≈ 11 13/32 in'],
  [19.05, 'millimeter', 'fractional-inch', '3/4 in'],
  [304.7, 'millimeter', 'foot-fractional-inch', '≈ 1 ft 0 in'],
  [115.375, 'inch', 'foot-fractional-inch', '9 ft 7 3/8 in'],
  [12, 'kilometer-per-hour', 'pace-per-kilometer', '5:00 /km'],
  [12, 'kilometer-per-hour', 'pace-per-mile', '8:03 /mi'],
  [0, 'kilometer-per-hour', 'pace-per-kilometer', '—'],
])('formats %d %s in %s as %s', (value, fromUnitId, toUnitId, expectedText) => {
  expect(formatQuantity(convertValue(value, fromUnitId, toUnitId), toUnitId, AUTO_FORMAT)).toBe(
    expectedText,
  );
});

test.each([
  [convertValue(0.75, 'inch', 'centimeter'), 'centimeter', 2, '1.91 cm'],
  [2.5, 'meter', 0, '3 m'],
  [2, 'meter', 3, '2.000 m'],
  [-0.001, 'meter', 2, '0.00 m'],
  [71, 'foot-inch', 2, '5 ft 11.00 in'],
  [123456789012.1, 'meter', 6, '123,456,789,012.100000 m'],
  [9.999e15, 'meter', 2, '1.00e16 m'],
])('formats %d %s at %d decimal places as %s', (value, unitId, decimalPlaces, expectedText) => {
  expect(formatQuantity(value, unitId, { ...AUTO_FORMAT, decimalPlaces })).toBe(expectedText);
});

test.each([
  [1500, '1.500 g'],
  [1234567.891, '1.234.567,89 g'],
  [0.12345, '0,12345 g'],
])('formats %d g with German separators as %s', (value, expectedText) => {
  expect(formatQuantity(value, 'gram', GERMAN_FORMAT)).toBe(expectedText);
});

test.each([
  [-0.15, 'celsius', '−0.15 °C'],
  [2, 'us-cup', '2 cups'],
  [1, 'us-cup', '1 cup'],
])('shows %d %s on screen as %s', (value, unitId, expectedText) => {
  expect(getDisplayText(formatComputedValue(value, getUnit(unitId), AUTO_FORMAT))).toBe(
    expectedText,
  );
});

test.each([
  [61, 'foot-inch', '5 feet 1 inch'],
  [2, 'us-pint', '2 US pints'],
  [483, 'pace-per-mile', '8 minutes 3 seconds per mile'],
  [1.51, 'fractional-inch', 'about 1 1/2 fractional inches'],
])('speaks %d %s as "%s"', (value, unitId, expectedText) => {
  expect(getSpokenText(formatComputedValue(value, getUnit(unitId), AUTO_FORMAT))).toBe(
    expectedText,
  );
});

test('never shows NaN or Infinity', () => {
  fc.assert(
    fc.property(
      fc.double(),
      fc.constantFrom(...UNIT_IDS),
      DECIMAL_PLACES_ARBITRARY,
      (value, unitId, decimalPlaces) => {
        expect(formatQuantity(value, unitId, { ...AUTO_FORMAT, decimalPlaces })).not.toMatch(
          /NaN|Infinity|e\+/,
        );
      },
    ),
    { numRuns: 5000 },
  );
});

test('never shows a minus before a value that rounds to 0', () => {
  fc.assert(
    fc.property(
      fc.double({ min: -1, max: 0 }),
      fc.constantFrom(...UNIT_IDS),
      DECIMAL_PLACES_ARBITRARY,
      (value, unitId, decimalPlaces) => {
        const quantity = formatComputedValue(value, getUnit(unitId), {
          ...AUTO_FORMAT,
          decimalPlaces,
        });

        expect(quantity.fieldTexts.join('')).not.toMatch(/^-[0.]+$/);
      },
    ),
    { numRuns: 5000 },
  );
});

test('rounds inches to centimeters as exact integer arithmetic does', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e7 }), (quarterInchCount) => {
      const expectedHundredths = Math.floor((quarterInchCount * 635 + 5) / 10);
      const centimeters = convertValue(quarterInchCount / 4, 'inch', 'centimeter');

      const text = formatQuantity(centimeters, 'centimeter', { ...AUTO_FORMAT, decimalPlaces: 2 });

      expect(Number(text.replace(/\D/g, ''))).toBe(expectedHundredths);
    }),
    { numRuns: 5000 },
  );
});

test('never shows 12 or more in the inches of feet and inches', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 100_000 }),
      DECIMAL_PLACES_ARBITRARY,
      (thousandthCount, decimalPlaces) => {
        const quantity = formatComputedValue(thousandthCount / 1000, getUnit('foot-inch'), {
          ...AUTO_FORMAT,
          decimalPlaces,
        });

        expect(Number(quantity.fieldTexts[1])).toBeLessThan(12);
      },
    ),
    { numRuns: 5000 },
  );
});
