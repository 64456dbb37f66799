import { buildTracker } from '@testing/builders';
import { NOW } from '@testing/now';
import { buildReadings, buildTrackerInUnit, parseDay, TODAY } from '@testing/tracker-fixtures';

import { generateReadings } from '../../../../dev/demo-data/generate-readings';
import { createPeriodSeries, createSeries, findNearestPoint } from './series';

test.each([
  ['2027-01-02', 80.2662],
  ['2027-01-08', 81.2642],
])('moves a trend of 80 on 1 January towards 82 on %s', (isoDate, expectedTrend) => {
  const series = createSeries(buildReadings({ '2027-01-01': 80, [isoDate]: 82 }), buildTracker());

  expect(series[1]?.trendValue).toBeCloseTo(expectedTrend, 4);
});

test('spaces points by time', () => {
  const readings = buildReadings({ '2027-01-01': 80, '2027-01-02': 80, '2027-01-09': 80 });

  const days = createSeries(readings, buildTracker()).map(({ day }) => Math.floor(day) - TODAY);

  expect(days).toEqual([-8, -7, 0]);
});

test('omits a value that is infinite in the display unit', () => {
  const readings = buildReadings({ '2027-01-01': 0, '2027-01-02': 4 });

  const series = createSeries(readings, buildTrackerInUnit('pace-per-kilometer'));

  expect(series).toMatchObject([{ value: 250, trendValue: 250, readingIndex: 1 }]);
});

test('starts a period with the trend of the whole history', () => {
  const readings = generateReadings({
    trackerId: 'tracker-1',
    readingCount: 1000,
    now: new Date(NOW),
    getTrendValue: (daysAgo) => 80 + daysAgo / 20,
    noiseAmplitude: 1,
  });

  const [firstPoint] = createPeriodSeries(readings, buildTracker(), TODAY - 29, Infinity);

  expect(firstPoint.trendValue).toBeCloseTo(
    createSeries(readings, buildTracker())[970].trendValue,
    7,
  );
});

test('finds the point nearest to a day', () => {
  const readings = buildReadings({ '2027-01-01': 80, '2027-01-05': 81, '2027-01-09': 82 });

  const point = findNearestPoint(createSeries(readings, buildTracker()), parseDay('2027-01-04'));

  expect(point?.value).toBe(81);
});
