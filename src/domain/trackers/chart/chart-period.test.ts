import { buildReadings, TODAY } from '@testing/tracker-fixtures';

import { getDefaultView } from './chart-period';

const LONG_HISTORY = { '2024-03-15': 90, '2026-12-11': 81, '2027-01-09': 80 };

test.each([
  ['one recent reading', '1m', { '2027-01-09': 80 }],
  ['a history with two recent readings', '1m', LONG_HISTORY],
  ['a history with one recent reading', 'all', { '2026-12-10': 81, '2027-01-09': 80 }],
  ['a history with no recent reading', 'all', { '2024-03-15': 90 }],
])('opens %s at %s', (_description, expectedRange, valueBaseByDate) => {
  expect(getDefaultView(buildReadings(valueBaseByDate), TODAY).range).toBe(expectedRange);
});

test('shows all of a history on the day it was imported', () => {
  const readings = buildReadings(LONG_HISTORY).map((reading) => ({
    ...reading,
    createdAt: '2027-01-09T09:00:00.000Z',
  }));

  expect(getDefaultView(readings, TODAY).range).toBe('all');
});
