import { setTimeZone } from '@testing/time-zone';

import { applyPickedDate, getPickerDate, isFutureTime } from './edit-reading-time';
import { createReadingTime } from './local-time';

const LONDON_MORNING = { takenAt: '2026-07-01T06:00:00.000Z', utcOffsetMinutes: 60 };

test.each([
  ['Europe/London', '2026-07-01T06:00:00.000Z', 60],
  ['America/New_York', '2026-07-01T11:00:00.000Z', -240],
  ['Australia/Sydney', '2026-06-30T21:00:00.000Z', 600],
])(
  'gives a reading backdated to July the July offset of %s',
  (timeZone, takenAt, utcOffsetMinutes) => {
    setTimeZone(timeZone);
    const januaryTime = createReadingTime(new Date(2027, 0, 9, 7, 0));

    const readingTime = applyPickedDate(januaryTime, 'date', new Date(2026, 6, 1, 15, 20));

    expect(readingTime).toEqual({ takenAt, utcOffsetMinutes });
  },
);

test('keeps the date when the time is picked', () => {
  const readingTime = applyPickedDate(LONDON_MORNING, 'time', new Date(2027, 0, 9, 21, 5));

  expect(readingTime.takenAt).toBe('2026-07-01T20:05:00.000Z');
});

test('keeps the seconds when the picker confirms the same time', () => {
  const readingTime = { takenAt: '2027-01-09T09:41:27.500Z', utcOffsetMinutes: 0 };

  expect(applyPickedDate(readingTime, 'time', new Date(2027, 0, 9, 9, 41))).toBe(readingTime);
});

test('opens the picker at the clock time of a reading from another time zone', () => {
  setTimeZone('America/Los_Angeles');

  expect(getPickerDate(LONDON_MORNING)).toEqual(new Date(2026, 6, 1, 7, 0));
});

test('keeps a London reading in London when its time is edited in Los Angeles', () => {
  setTimeZone('America/Los_Angeles');

  const readingTime = applyPickedDate(LONDON_MORNING, 'time', new Date(2026, 6, 1, 7, 30));

  expect(readingTime).toEqual({ takenAt: '2026-07-01T06:30:00.000Z', utcOffsetMinutes: 60 });
});

test.each([
  ['2026-07-01T05:59:59Z', true],
  ['2026-07-01T06:00:00Z', false],
  ['2026-06-30T23:30:00-07:00', false],
])('compares instants to tell whether a reading is in the future at %s', (now, isFuture) => {
  setTimeZone('America/Los_Angeles');

  expect(isFutureTime(LONDON_MORNING, new Date(now))).toBe(isFuture);
});
