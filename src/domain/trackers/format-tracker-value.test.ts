import { AUTO_FORMAT, GERMAN_FORMAT } from '@testing/format-options';
import { buildTrackerInUnit } from '@testing/tracker-fixtures';

import { getDisplayText, getSpokenText } from '../units/formatted-quantity';
import { formatDifference, formatReadingValue } from './format-tracker-value';

test.each([
  [80, 'kilogram', '80 kg'],
  [80, 'pound', '176.37 lb'],
  [1, 'pound', '2.2 lb'],
  [80, 'stone-pound', '12 st 8.4 lb'],
  [1.8287, 'foot-inch', '6 ft 0 in'],
  [42_195, 'kilometer', '42.195 km'],
  [42_195, 'mile', '26.22 mi'],
  [1.8, 'mile', '0.0011 mi'],
  [0, 'kilometer', '0 km'],
  [273.15, 'celsius', '0 °C'],
  [273.155, 'celsius', '0.005 °C'],
  [309.75, 'fahrenheit', '97.88 °F'],
  [1477, 'hour-minute-second', '24:37'],
  [6728, 'hour-minute-second', '1:52:08'],
  [9.58, 'hour-minute-second', '0:09.58'],
  [3, 'pace-per-kilometer', '5:33 /km'],
  [0, 'pace-per-kilometer', '—'],
  [-62.5, null, '−62.5 bpm'],
] as const)('shows the base value %d in %s as "%s"', (valueBase, unitId, expectedText) => {
  const quantity = formatReadingValue(valueBase, buildTrackerInUnit(unitId), AUTO_FORMAT);

  expect(getDisplayText(quantity)).toBe(expectedText);
});

test('shows exactly the number of decimals that is set', () => {
  const formatOptions = { ...AUTO_FORMAT, decimalPlaces: 1 };

  const quantity = formatReadingValue(42_000, buildTrackerInUnit('kilometer'), formatOptions);

  expect(getDisplayText(quantity)).toBe('42.0 km');
});

test('uses the separators of the device', () => {
  const quantity = formatReadingValue(1234.5, buildTrackerInUnit('kilogram'), GERMAN_FORMAT);

  expect(getDisplayText(quantity)).toBe('1.234,5 kg');
});

test('speaks a run time in words, without zero hours', () => {
  const quantity = formatReadingValue(1477, buildTrackerInUnit('hour-minute-second'), AUTO_FORMAT);

  expect(getSpokenText(quantity)).toBe('24 minutes 37 seconds');
});

test.each([
  [-1.2, 'stone-pound', '1.2 lb'],
  [15.2, 'stone-pound', '1 st 1.2 lb'],
  [13.97, 'stone-pound', '1 st 0 lb'],
  [0, 'stone-pound', '0 lb'],
  [0.375, 'foot-fractional-inch', '3/8 in'],
  [12, 'hour-minute-second', '12 s'],
  [65, 'hour-minute-second', '1:05'],
  [3665, 'hour-minute-second', '1:01:05'],
  [5, 'pace-per-kilometer', '0:05 /km'],
] as const)('shows a difference of %d in %s as "%s"', (difference, unitId, expectedText) => {
  const quantity = formatDifference(difference, buildTrackerInUnit(unitId), AUTO_FORMAT);

  expect(getDisplayText(quantity)).toBe(expectedText);
});
