import { buildTracker } from '@testing/builders';
import { AUTO_FORMAT } from '@testing/format-options';
import { buildReadings, buildTrackerInUnit } from '@testing/tracker-fixtures';

import { getDisplayText } from '../units/formatted-quantity';
import { formatLatestChange, formatSignedChange } from './change';

test.each([
  [79.4, 79, 'kilogram', '↓ 0.4 kg'],
  [310.15, 311.15, 'fahrenheit', '↑ 1.8 °F'],
  [80, 79.45, 'stone-pound', '↓ 1.2 lb'],
  [5e-8, 4e-8, 'kilometer-per-liter', '↑ 5 km/L'],
  [80.2, 80.205, 'kilogram', '↑ 0.01 kg'],
  [80, 80, 'pound', 'No change'],
  [0.3, 0.1 + 0.2, 'kilogram', 'No change'],
] as const)(
  'shows the change from %d to %d in %s as "%s"',
  (previous, latest, unitId, expectedText) => {
    const readings = buildReadings({ '2027-01-08': previous, '2027-01-09': latest });

    const change = formatLatestChange(readings, buildTrackerInUnit(unitId), AUTO_FORMAT);

    expect(change?.displayText).toBe(expectedText);
  },
);

test('gives no change for one reading', () => {
  const readings = buildReadings({ '2027-01-09': 80 });

  expect(formatLatestChange(readings, buildTracker(), AUTO_FORMAT)).toBeNull();
});

test('gives no change from an infinite pace', () => {
  const readings = buildReadings({ '2027-01-08': 0, '2027-01-09': 3 });

  expect(formatLatestChange(readings, buildTrackerInUnit('pace-per-mile'), AUTO_FORMAT)).toBeNull();
});

test.each([
  [0.5, 'auto', '+0.5 kg'],
  [-0.5, 'auto', '−0.5 kg'],
  [0, 'auto', '0 kg'],
  [-0.2, 0, '0 kg'],
] as const)('signs %d at %s decimals as "%s"', (change, decimalPlaces, expectedText) => {
  const quantity = formatSignedChange(change, buildTracker(), { ...AUTO_FORMAT, decimalPlaces });

  expect(getDisplayText(quantity)).toBe(expectedText);
});
