import { setTimeZone } from '@testing/time-zone';
import { BRITISH_DATE_OPTIONS, parseDay } from '@testing/tracker-fixtures';

import { formatDateRange, formatReadingTime, formatRelativeDate } from './format-date';

const LONDON_MORNING = { takenAt: '2026-07-01T06:00:00.000Z', utcOffsetMinutes: 60 };

test.each(['Europe/London', 'America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Kiritimati'])(
  'shows 1 July 07:00 in London unchanged in %s',
  (timeZone) => {
    setTimeZone(timeZone);

    expect(formatReadingTime(LONDON_MORNING, BRITISH_DATE_OPTIONS)).toBe('1 Jul 2026, 07:00');
  },
);

test('shows a clock time that the time zone of the device skips', () => {
  const tokyoNight = { takenAt: '2027-03-27T16:30:00.000Z', utcOffsetMinutes: 540 };

  expect(formatReadingTime(tokyoNight, BRITISH_DATE_OPTIONS)).toBe('28 Mar, 01:30');
});

test('follows the date order and clock of a US device', () => {
  const dateOptions = { ...BRITISH_DATE_OPTIONS, regionCode: 'US', is24HourClock: false };

  expect(formatReadingTime(LONDON_MORNING, dateOptions)).toBe('Jul 1, 2026, 7:00 AM');
});

test.each([
  ['2027-01-10', 'Tomorrow'],
  ['2027-01-09', 'Today'],
  ['2027-01-08', 'Yesterday'],
  ['2027-01-01', '1 Jan'],
  ['2026-12-31', '31 Dec 2026'],
])('formats %s as "%s" on 9 January 2027', (isoDate, expectedText) => {
  expect(formatRelativeDate(parseDay(isoDate), BRITISH_DATE_OPTIONS)).toBe(expectedText);
});

test.each([
  ['2024-03-02', '2024-03-31', '2 Mar – 31 Mar 2024'],
  ['2026-12-11', '2027-01-09', '11 Dec 2026 – 9 Jan 2027'],
])('formats the range from %s to %s', (firstDate, lastDate, expectedText) => {
  const text = formatDateRange(parseDay(firstDate), parseDay(lastDate), BRITISH_DATE_OPTIONS);

  expect(text).toBe(expectedText);
});
