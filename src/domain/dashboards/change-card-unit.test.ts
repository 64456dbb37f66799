import { createConversion, getValueInUnit } from '../converter/conversion';
import { changeCardUnit } from './change-card-unit';

test.each([
  ['keeps the typed number', 20, 20],
  ['converts a number that would be below absolute zero', -40, 233.15],
])('changing from celsius to kelvin %s', (_, value, expectedKelvin) => {
  const conversion = createConversion({ value, fromUnitId: 'celsius', toUnitId: 'fahrenheit' });

  const changedConversion = changeCardUnit(conversion, 'from', 'kelvin');

  expect(getValueInUnit(changedConversion, 'kelvin')).toBeCloseTo(expectedKelvin, 9);
});
