import { buildReadings, buildTrackerInUnit, parseDay, TODAY } from '@testing/tracker-fixtures';

import { computeProjection, createRecentSeries } from './projection';

function projectReadings(valueBaseByDate, { unitId = 'kilogram', horizon = '2w' } = {}) {
  const tracker = buildTrackerInUnit(unitId);
  const recentSeries = createRecentSeries(buildReadings(valueBaseByDate), tracker, TODAY);
  return computeProjection(recentSeries, tracker, horizon);
}

function buildTenDays(firstValue, middleValue, lastValue) {
  return { '2026-12-30': firstValue, '2027-01-04': middleValue, '2027-01-09': lastValue };
}

test.each([
  ['2 readings', { '2026-12-01': 81, '2027-01-09': 80 }],
  ['a span of 6 days', { '2027-01-03': 81, '2027-01-05': 81, '2027-01-09': 80 }],
  ['a third reading 90 days ago', { '2026-10-11': 82, '2027-01-01': 81, '2027-01-09': 80 }],
])('gives no projection for %s', (_description, valueBaseByDate) => {
  expect(projectReadings(valueBaseByDate)).toBeNull();
});

test.each([
  ['a span of 7 days', { '2027-01-02': 81, '2027-01-05': 81, '2027-01-09': 80 }],
  ['a third reading dated tomorrow', { '2027-01-02': 81, '2027-01-09': 81, '2027-01-10': 80 }],
  ['a third reading 89 days ago', { '2026-10-12': 82, '2027-01-01': 81, '2027-01-09': 80 }],
])('projects 3 readings with %s', (_description, valueBaseByDate) => {
  expect(projectReadings(valueBaseByDate)).not.toBeNull();
});

test('leaves a reading that a wrong clock dated years ahead out of the fit', () => {
  const projection = projectReadings({ ...buildTenDays(81, 80.5, 80), '2037-01-09': 80 });

  expect(projection.dailySlope).toBeCloseTo(-0.1, 12);
});

test('leaves readings older than 90 days out of the fit', () => {
  const projection = projectReadings({ '2026-09-01': 120, ...buildTenDays(81, 80.5, 80) });

  expect(projection.dailySlope).toBeCloseTo(-0.1, 12);
});

test.each([
  ['2w', '2027-01-23', 78.6],
  ['1m', '2027-02-08', 77],
  ['3m', '2027-04-10', 70.9],
])('extends the slope from the last reading by %s, to %s', (horizon, isoDate, expectedValue) => {
  const { end } = projectReadings(buildTenDays(81, 84, 80), { horizon });

  expect([Math.floor(end.day), end.value]).toEqual([
    parseDay(isoDate),
    expect.closeTo(expectedValue, 9),
  ]);
});

test('fits an inverse unit in the display unit', () => {
  const projection = projectReadings(buildTenDays(1e-6 / 10, 1e-6 / 15, 1e-6 / 20), {
    unitId: 'kilometer-per-liter',
  });

  expect(projection.end.value).toBeCloseTo(34, 9);
});

test.each([
  ['kilogram', 0],
  ['celsius', -273.15],
  ['radian', -9],
  [null, -9],
])('ends a steep fall in %s at %d', (unitId, expectedValue) => {
  const projection = projectReadings(buildTenDays(15, 10, 5), { unitId });

  expect(projection.end.value).toBeCloseTo(expectedValue, 9);
});

test('keeps its slope until the day it reaches 0', () => {
  const { limitPoint } = projectReadings(buildTenDays(15, 10, 5));

  expect(Math.floor(limitPoint.day)).toBe(parseDay('2027-01-14'));
});
