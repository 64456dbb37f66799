import { buildReading, buildTracker } from '@testing/builders';
import { setTimeZone } from '@testing/time-zone';
import { buildReadings, buildTrackerInUnit } from '@testing/tracker-fixtures';

import { createReadingTime } from '../local-time';
import { computeDailySlope } from './regression';
import { createSeries } from './series';

function computeLocalSlope(firstLocalTime, lastLocalTime) {
  const readings = [firstLocalTime, lastLocalTime].map((localTime) =>
    buildReading(createReadingTime(new Date(localTime))),
  );
  return computeDailySlope(createSeries(readings, buildTracker()));
}

// The expected slopes are from Python's statistics.linear_regression.
test.each([
  [
    {
      '2026-12-01': 82.3,
      '2026-12-04': 81.9,
      '2026-12-08': 82.1,
      '2026-12-13': 81.2,
      '2026-12-21': 80.6,
    },
    -0.08523274478331,
  ],
  [{ '2026-12-01': 80, '2026-12-02': 83, '2026-12-11': 81 }, -0.02747252747253],
])('fits the least-squares slope of %j', (valueBaseByDate, expectedSlope) => {
  const series = createSeries(buildReadings(valueBaseByDate), buildTracker());

  expect(computeDailySlope(series)).toBeCloseTo(expectedSlope, 12);
});

test('gives equal readings a slope of exactly 0', () => {
  const readings = buildReadings({ '2026-12-01': 80.1, '2026-12-04': 80.1, '2026-12-19': 80.1 });

  expect(computeDailySlope(createSeries(readings, buildTrackerInUnit('pound')))).toBe(0);
});

test.each([
  ['Europe/London', '2027-03-22T07:00', '2027-03-29T07:00'],
  ['America/Los_Angeles', '2027-03-08T07:00', '2027-03-15T07:00'],
  ['Asia/Tokyo', '2027-03-22T23:59', '2027-03-29T00:00'],
])('counts 7 calendar days in %s from %s to %s', (timeZone, firstTime, lastTime) => {
  setTimeZone(timeZone);

  expect(computeLocalSlope(firstTime, lastTime)).toBe(0);
});

test.each(['Europe/London', 'America/Los_Angeles', 'Asia/Tokyo'])(
  'gives no slope for 6 calendar days in %s',
  (timeZone) => {
    setTimeZone(timeZone);

    expect(computeLocalSlope('2027-10-25T00:00', '2027-10-31T23:59')).toBeNull();
  },
);
