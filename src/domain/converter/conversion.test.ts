import { computeBaseValue, createConversion, createDefaultConversion } from './conversion';
import { setSideValue } from './edit-conversion';

test('computes the base value in SI units', () => {
  const conversion = createConversion({
    value: 71,
    fromUnitId: 'foot-inch',
    toUnitId: 'centimeter',
  });

  expect(computeBaseValue(conversion)).toBeCloseTo(1.8034, 12);
});

test('has no base value where it would be infinite', () => {
  const conversion = createConversion({
    value: 0,
    fromUnitId: 'mile-per-us-gallon',
    toUnitId: 'kilometer-per-liter',
  });

  expect(computeBaseValue(conversion)).toBeNull();
});

test('keeps the base value of a volume in cubic meters when a weight is typed', () => {
  const conversion = createConversion({
    value: 2,
    fromUnitId: 'us-cup',
    toUnitId: 'gram',
    ingredientId: 'plain-flour',
  });

  expect(computeBaseValue(setSideValue(conversion, 'to', 125))).toBeCloseTo(0.0002365882365, 15);
});

test('starts fuel economy with the gallon of the region', () => {
  expect(createDefaultConversion('fuel-economy', 'GB').toUnitId).toBe('mile-per-uk-gallon');
});
