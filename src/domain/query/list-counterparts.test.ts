import { getUnit, UNITS } from '../units/units';
import { listCounterparts } from './list-counterparts';

test.each([
  [180, 'centimeter', 'GB', 'foot-inch'],
  [30, 'centimeter', 'GB', 'inch'],
  [29, 'millimeter', 'GB', 'fractional-inch'],
  [0.2, 'millimeter', 'GB', 'inch'],
  [2440, 'millimeter', 'GB', 'foot-fractional-inch'],
  [8848, 'meter', 'GB', 'foot'],
  [0.375, 'inch', 'GB', 'millimeter'],
  [6, 'foot', 'GB', 'centimeter'],
  [30, 'foot', 'GB', 'meter'],
  [80, 'kilogram', 'GB', 'stone-pound'],
  [80, 'kilogram', 'US', 'pound'],
  [23, 'kilogram', 'GB', 'pound'],
  [8, 'ounce', 'GB', 'gram'],
  [150, 'pound', 'GB', 'kilogram'],
  [2, 'liter', 'GB', 'uk-pint'],
  [50, 'liter', 'GB', 'uk-gallon'],
  [50, 'liter', 'US', 'us-gallon'],
  [90, 'minute', 'GB', 'hour-minute'],
] as const)('the counterpart of %d %s in %s is %s', (value, unitId, regionCode, expectedUnitId) => {
  expect(listCounterparts({ value, unitId, fieldTexts: [] }, null, regionCode)[0]).toBe(
    expectedUnitId,
  );
});

test.each([
  [5, 'us-teaspoon'],
  [20, 'us-tablespoon'],
  [250, 'us-cup'],
])('the counterpart of %d g of flour is %s', (value, expectedUnitId) => {
  expect(listCounterparts({ value, unitId: 'gram', fieldTexts: [] }, 'plain-flour', 'GB')[0]).toBe(
    expectedUnitId,
  );
});

test.each(UNITS)('$id has counterparts of its own category at every size', ({ id, categoryId }) => {
  for (const value of [0, 0.01, 1, 40, 500, 5000, 1e7, 1e15]) {
    const unitIds = listCounterparts({ value, unitId: id, fieldTexts: [] }, null, 'GB');

    expect(new Set(unitIds.map((unitId) => getUnit(unitId).categoryId))).toEqual(
      new Set([categoryId]),
    );
  }
});
