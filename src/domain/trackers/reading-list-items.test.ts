import { buildReading } from '@testing/builders';
import { buildReadings } from '@testing/tracker-fixtures';

import { createReadingListItems } from './reading-list-items';

test('lists the newest readings first, up to the item count', () => {
  const readings = buildReadings({ '2027-01-01': 1, '2027-01-02': 2, '2027-01-03': 3 });

  expect(createReadingListItems(readings, 2).map(({ reading }) => reading.valueBase)).toEqual([
    3, 2,
  ]);
});

test('starts a group for each month of each year', () => {
  const readings = buildReadings({ '2026-01-20': 1, '2027-01-02': 2, '2027-01-03': 3 });

  const items = createReadingListItems(readings, 10);

  expect(items.map((item) => item.isFirstInGroup)).toEqual([true, false, true]);
});

test('groups a reading by the month where it was taken', () => {
  const readings = [
    buildReading({ takenAt: '2026-12-31T22:00:00Z', utcOffsetMinutes: 540 }),
    buildReading({ takenAt: '2027-01-02T07:00:00Z' }),
  ];

  expect(createReadingListItems(readings, 10).map((item) => item.isFirstInGroup)).toEqual([
    true,
    false,
  ]);
});
