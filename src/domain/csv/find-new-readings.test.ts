import { parseValidCsv } from '@testing/csv-results';
import { setTimeZone } from '@testing/time-zone';

import { findNewReadings } from './find-new-readings';

function parseWeights(...rowTexts) {
  return parseValidCsv(['Date,Weight (kg),Note', ...rowTexts].join('\n')).readings;
}

test.each([
  ['the same row', '2026-03-14 07:02:11,71.84'],
  ['the row without its seconds', '2026-03-14 07:02,71.84'],
  ['the row with another note', '2026-03-14 07:02:11,71.84,edited'],
  ['the row rounded in pounds', '2026-03-14 07:02:11,158.4 lb'],
])('%s is not new', (_, rowText) => {
  expect(
    findNewReadings(parseWeights(rowText), parseWeights('2026-03-14 07:02:11,71.84'), 'weight'),
  ).toEqual([]);
});

test.each([
  ['another value at the same time', '2026-03-14 07:02,80.1'],
  ['the same value a minute later', '2026-03-14 07:03,80'],
])('%s is new', (_, rowText) => {
  expect(
    findNewReadings(parseWeights(rowText), parseWeights('2026-03-14 07:02,80'), 'weight'),
  ).toHaveLength(1);
});

test('an overlapping file adds only its later readings', () => {
  const storedReadings = parseWeights('2026-03-14,80', '2026-03-15,81');
  const fileReadings = parseWeights('2026-03-15,81', '2026-03-16,82');

  expect(findNewReadings(fileReadings, storedReadings, 'weight')).toMatchObject([
    { valueBase: 82 },
  ]);
});

test('one stored reading accounts for only one of two equal rows', () => {
  const fileReadings = parseWeights('2026-03-14,80', '2026-03-14,80');

  expect(findNewReadings(fileReadings, parseWeights('2026-03-14,80'), 'weight')).toHaveLength(1);
});

test('two readings of one day are not new when both are rounded in pounds', () => {
  const storedReadings = parseWeights('2026-03-14,80', '2026-03-14,81');
  const fileReadings = parseWeights('2026-03-14,176.4 lb', '2026-03-14,178.6 lb');

  expect(findNewReadings(fileReadings, storedReadings, 'weight')).toEqual([]);
});

test('an exact match is preferred to a rounded one', () => {
  const fileReadings = parseWeights('2026-03-14,80.05', '2026-03-14,80');

  expect(findNewReadings(fileReadings, parseWeights('2026-03-14,80'), 'weight')).toMatchObject([
    { valueBase: 80.05 },
  ]);
});

test('a temperature that differs by 0.1 °C is new', () => {
  const [storedReading, fileReading] = parseValidCsv('Date,°C\n2026-03-14,36.6\n2026-03-14,36.7', {
    trackerType: 'temperature',
    categoryId: 'temperature',
  }).readings;

  expect(findNewReadings([fileReading], [storedReading], 'temperature')).toHaveLength(1);
});

test.each(['2026-03-14 07:02', '2026-03-14T07:02:00Z'])(
  '%s is not new after a change of time zone',
  (dateText) => {
    const storedReadings = parseWeights(`${dateText},80`);
    setTimeZone('Asia/Tokyo');

    expect(findNewReadings(parseWeights(`${dateText},80`), storedReadings, 'weight')).toEqual([]);
  },
);
