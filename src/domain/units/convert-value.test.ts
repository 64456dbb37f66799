import { convertFromBase, convertToBase, convertValue } from './convert-value';
import { getCategoryUnits, UNITS } from './units';

test.each(UNITS)('$id round-trips through every unit of its category', (unit) => {
  for (const otherUnit of getCategoryUnits(unit.categoryId)) {
    const otherValue = convertValue(123.456, unit.id, otherUnit.id);

    expect(convertValue(otherValue, otherUnit.id, unit.id)).toBeCloseTo(123.456, 11);
  }
});

test.each(UNITS)('$id round-trips through its base unit', (unit) => {
  expect(convertFromBase(convertToBase(123.456, unit.id), unit.id)).toBeCloseTo(123.456, 11);
});

test.each([
  [32, 'fahrenheit', 'celsius', 0],
  [212, 'fahrenheit', 'celsius', 100],
  [-40, 'celsius', 'fahrenheit', -40],
  [0, 'celsius', 'kelvin', 273.15],
  [1, 'mebibyte', 'byte', 1_048_576],
  [1, 'uk-gallon', 'uk-pint', 8],
])('converts %d %s to %s exactly', (value, fromUnitId, toUnitId, expectedValue) => {
  expect(convertValue(value, fromUnitId, toUnitId)).toBe(expectedValue);
});

test('converts a speed of 0 to an infinite pace', () => {
  expect(convertValue(0, 'kilometer-per-hour', 'pace-per-kilometer')).toBe(Infinity);
});

test('throws for units of different categories', () => {
  expect(() => convertValue(1, 'meter', 'gram')).toThrow(
    'fromUnitId meter and toUnitId gram have different categories',
  );
});
