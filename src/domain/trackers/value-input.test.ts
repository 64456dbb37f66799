import { buildTrackerInUnit } from '@testing/tracker-fixtures';

import { createInitialFieldTexts, getInputUnit, parseValueInput } from './value-input';

test.each([
  [80, 'stone-pound', ['12', '8.4']],
  [42_195, 'kilometer', ['42.195']],
  [1477, 'hour-minute-second', ['0', '24', '37']],
  [273.15, 'celsius', ['0']],
  [255.37222222222223, 'fahrenheit', ['0']],
  [0.187325, 'fractional-inch', ['7 3/8']],
  [null, 'foot-inch', ['', '']],
  [0, 'pace-per-mile', ['', '']],
] as const)('prefills the base value %d in %s as %j', (valueBase, unitId, expectedTexts) => {
  expect(createInitialFieldTexts(valueBase, buildTrackerInUnit(unitId))).toEqual(expectedTexts);
});

test('keeps the exact base value while the fields show its rounded form', () => {
  const result = parseValueInput(['12', '8.4'], buildTrackerInUnit('stone-pound'), 80);

  expect(result.valueBase).toBe(80);
});

test('converts an edited value to the base unit', () => {
  const result = parseValueInput(['12', '7'], buildTrackerInUnit('stone-pound'), 80);

  expect(result.valueBase).toBeCloseTo(79.37866475, 9);
});

test.each([
  [[''], 'kilogram', 'Enter a value'],
  [['-'], 'celsius', 'Enter a value'],
  [['-1'], 'kilogram', 'The value can’t be negative'],
  [['-273.16'], 'celsius', 'Below absolute zero'],
  [['0'], 'mile-per-us-gallon', 'Enter a value above 0'],
  [['0'], 'liter-per-100-kilometers', 'Enter a value above 0'],
  [['0', '0'], 'pace-per-kilometer', 'Enter a value above 0'],
  [['1000000000000000', '0'], 'stone-pound', 'That value is too large'],
] as const)('rejects %j in %s with "%s"', (fieldTexts, unitId, errorMessage) => {
  const result = parseValueInput(fieldTexts, buildTrackerInUnit(unitId), null);

  expect(result).toEqual({ valueBase: null, errorMessage });
});

test.each([
  [['0'], 'kilometer', 0],
  [['-40'], 'celsius', 233.15],
  [['-459.67'], 'fahrenheit', 0],
  [['-1'], 'radian', -1],
  [['-5'], null, -5],
  [['', '24', '37'], 'hour-minute-second', 1477],
] as const)('accepts %j in %s', (fieldTexts, unitId, expectedValueBase) => {
  const result = parseValueInput(fieldTexts, buildTrackerInUnit(unitId), null);

  expect(result.valueBase).toBeCloseTo(expectedValueBase, 9);
});

test.each([
  ['kilogram', 80, 0.1],
  ['celsius', 310, 0.1],
  ['meter', 1.8, 0.01],
  [null, 62, 1],
  [null, 18.4, 0.1],
] as const)('steps the ruler of %s from %d by %d', (unitId, valueBase, expectedStep) => {
  expect(getInputUnit(buildTrackerInUnit(unitId), valueBase).rulerStep).toBe(expectedStep);
});
