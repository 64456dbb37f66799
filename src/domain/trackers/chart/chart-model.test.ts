import fc from 'fast-check';

import { buildReading, buildTracker } from '@testing/builders';
import { NOW } from '@testing/now';
import { setTimeZone } from '@testing/time-zone';
import { buildReadings, parseDay, TODAY } from '@testing/tracker-fixtures';

import { generateReadings } from '../../../../dev/demo-data/generate-readings';
import { createReadingTime } from '../local-time';
import { createChartModel } from './chart-model';
import { getViewContainingDay } from './chart-period';

function createModel(readings, { range = '1m', periodIndex = 0, ...request } = {}) {
  const view = { range, periodIndex };
  return createChartModel({
    tracker: buildTracker(),
    readings,
    view,
    today: TODAY,
    projection: null,
    ...request,
  });
}

function listValues({ plot }) {
  return plot.points.map((point) => point.value);
}

function buildLocalReading(localTime, valueBase) {
  return buildReading({ ...createReadingTime(new Date(localTime)), valueBase });
}

function generateDailyReadings(readingCount) {
  const now = new Date(NOW);
  return generateReadings({
    trackerId: 'tracker-1',
    readingCount,
    now,
    getTrendValue: () => 80,
    noiseAmplitude: 1,
  });
}

describe.each(['Europe/London', 'Pacific/Pago_Pago', 'Pacific/Kiritimati'])('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    ['1m', '2026-12-11', '2026-12-10'],
    ['3m', '2026-10-11', '2026-10-10'],
    ['1y', '2026-01-10', '2026-01-09'],
  ])('starts the range %s at midnight on %s', (range, firstDate, previousDate) => {
    const readings = [
      buildLocalReading(`${previousDate}T23:59`, 1),
      buildLocalReading(`${firstDate}T00:00`, 2),
    ];

    expect(listValues(createModel(readings, { range }))).toEqual([2]);
  });

  test('ends the previous period where the current one starts', () => {
    const readings = [
      buildLocalReading('2026-12-10T23:59', 1),
      buildLocalReading('2026-12-11T00:00', 2),
    ];

    expect(listValues(createModel(readings, { periodIndex: 1 }))).toEqual([1]);
  });
});

test('includes a reading that is dated tomorrow in the current period', () => {
  expect(listValues(createModel(buildReadings({ '2027-01-10': 80 })))).toEqual([80]);
});

test('includes every reading in All', () => {
  const readings = buildReadings({ '1999-01-01': 70, '2027-01-09': 80 });

  expect(listValues(createModel(readings, { range: 'all' }))).toEqual([70, 80]);
});

test('finds the 1M period of a day in March three years ago', () => {
  const view = getViewContainingDay('1m', parseDay('2024-03-15'), TODAY);

  expect(createModel([], view).period).toEqual({
    firstDay: parseDay('2024-02-25'),
    lastDay: parseDay('2024-03-25'),
  });
});

test('has no plot for a period with no readings', () => {
  expect(createModel(buildReadings({ '2026-06-01': 80 })).plot).toBeNull();
});

test('takes the statistics from the readings in range', () => {
  const readings = buildReadings({ '2026-11-01': 95, '2026-12-26': 81, '2027-01-09': 80 });

  expect(createModel(readings).plot).toMatchObject({
    lowest: { value: 80 },
    highest: { value: 81 },
    weeklyRate: expect.closeTo(-0.5, 9),
  });
});

test('has finite ticks for any finite readings', () => {
  const valueArbitrary = fc.double({ noNaN: true, noDefaultInfinity: true });
  fc.assert(
    fc.property(valueArbitrary, valueArbitrary, (firstValue, secondValue) => {
      const readings = buildReadings({
        '2027-01-01': firstValue,
        '2027-01-05': secondValue,
        '2027-01-09': 0,
      });

      const { tickValues } = createModel(readings).plot.valueAxis;

      expect(tickValues.filter(Number.isFinite).length).toBeGreaterThanOrEqual(2);
    }),
  );
});

test('draws at most 500 of 5,000 readings', () => {
  const { plot } = createModel(generateDailyReadings(5000), { range: 'all' });

  expect(plot.points).toHaveLength(500);
});

test('converts no reading from more than half a year before the period', () => {
  const readings = generateDailyReadings(2000);
  const getOldValue = jest.fn(() => 80);
  for (const reading of readings.slice(0, -210)) {
    Object.defineProperty(reading, 'valueBase', { get: getOldValue });
  }

  createModel(readings);

  expect(getOldValue).not.toHaveBeenCalled();
});

test('draws no projection in an earlier period', () => {
  const start = { day: TODAY, value: 80 };
  const projection = {
    dailySlope: 0,
    start,
    limitPoint: null,
    end: { day: TODAY + 14, value: 80 },
  };

  const { plot } = createModel(buildReadings({ '2026-12-01': 80 }), { periodIndex: 1, projection });

  expect(plot.projection).toBeNull();
});

test.each([
  [78, 'on-scale'],
  [60, 'below'],
  [100, 'above'],
])('places a goal of %d kg beside readings of 80 to 82 kg as %s', (goalValueBase, position) => {
  const readings = buildReadings({ '2027-01-01': 82, '2027-01-09': 80 });

  const { plot } = createModel(readings, { tracker: buildTracker({ goalValueBase }) });

  expect(plot.goal).toEqual({ value: goalValueBase, position });
});
