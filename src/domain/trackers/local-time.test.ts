import { setTimeZone } from '@testing/time-zone';
import { parseDay } from '@testing/tracker-fixtures';

import { createReadingTime, getLocalDay, getReadingDay } from './local-time';

test.each([
  ['Europe/London', '2027-01-09T12:00:00Z', 0],
  ['Europe/London', '2026-07-01T12:00:00Z', 60],
  ['America/Los_Angeles', '2026-07-01T12:00:00Z', -420],
  ['Asia/Kathmandu', '2026-07-01T12:00:00Z', 345],
])('stores the offset of %s at %s as %i minutes', (timeZone, instant, expectedOffset) => {
  setTimeZone(timeZone);

  expect(createReadingTime(new Date(instant)).utcOffsetMinutes).toBe(expectedOffset);
});

test.each([
  ['Pacific/Pago_Pago', '2027-01-08'],
  ['Europe/London', '2027-01-09'],
  ['Pacific/Kiritimati', '2027-01-10'],
])('finds the calendar day of one instant in %s', (timeZone, expectedDate) => {
  setTimeZone(timeZone);

  expect(getLocalDay(new Date('2027-01-09T10:30:00Z'))).toBe(parseDay(expectedDate));
});

test.each(['Asia/Tokyo', 'Europe/London', 'America/Los_Angeles'])(
  'keeps a Tokyo reading on its own calendar day in %s',
  (timeZone) => {
    setTimeZone(timeZone);

    const day = getReadingDay({ takenAt: '2027-01-08T15:30:00.000Z', utcOffsetMinutes: 540 });

    expect(day).toBe(parseDay('2027-01-09'));
  },
);
