import { setTimeZone } from './time-zone';

const JULY_NOON_UTC = '2026-07-01T12:00:00Z';

test.each([
  ['America/New_York', 8],
  ['Asia/Tokyo', 21],
])('gives the local hour in %s', (timeZone, expectedHour) => {
  setTimeZone(timeZone);

  expect(new Date(JULY_NOON_UTC).getHours()).toBe(expectedHour);
});

test('starts each test in Europe/London', () => {
  expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe('Europe/London');
});
