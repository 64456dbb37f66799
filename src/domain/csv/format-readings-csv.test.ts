import { buildReading, buildTracker } from '@testing/builders';
import { parseValidCsv } from '@testing/csv-results';
import { buildTrackerInUnit } from '@testing/tracker-fixtures';

import { convertToBase } from '../units/convert-value';
import { UNIT_IDS } from '../units/units';
import { findNewReadings } from './find-new-readings';
import { formatReadingsCsv } from './format-readings-csv';

function formatFirstRow(tracker, reading, decimalSeparator = '.') {
  return formatReadingsCsv(tracker, [reading], decimalSeparator).split('\r\n')[1];
}

function exportAndParse(tracker, readings, decimalSeparator = '.') {
  const csvText = formatReadingsCsv(tracker, readings, decimalSeparator);
  const { type: trackerType, name: trackerName, categoryId } = tracker;
  return parseValidCsv(csvText, { trackerType, trackerName, categoryId }).readings;
}

test('writes a byte order mark, a header and the wall clock of each reading', () => {
  const reading = buildReading({
    takenAt: '2026-07-01T06:00:00Z',
    utcOffsetMinutes: 60,
    valueBase: 80.5,
    note: 'morning',
  });

  expect(formatReadingsCsv(buildTracker(), [reading], '.')).toBe(
    '\uFEFFDate,Time of day,Weight (kg),Note,UTC offset\r\n2026-07-01,07:00:00,80.5,morning,UTC+01:00\r\n',
  );
});

test('separates cells with semicolons where the decimal separator is a comma', () => {
  expect(formatFirstRow(buildTracker(), buildReading({ valueBase: 80.5 }), ',')).toBe(
    '2027-01-01;08:00:00;"80,5";;UTC+00:00',
  );
});

test.each([
  ['stone-pound', 176.4, '176.4'],
  ['celsius', -0.1, '-0.1'],
  ['hour-minute-second', 1477, '0:24:37'],
  ['pace-per-kilometer', 330, '0:05:30'],
])('writes %s %d as %s', (unitId, value, expectedCell) => {
  const reading = buildReading({ valueBase: convertToBase(value, unitId) });

  expect(formatFirstRow(buildTrackerInUnit(unitId), reading).split(',')[2]).toBe(expectedCell);
});

test.each(['=1+1', '+1', '-1 since Monday', '@home', '=A1\nsecond line', '\t=1'])(
  'keeps the note %j as text',
  (note) => {
    expect(formatReadingsCsv(buildTracker(), [buildReading({ note })], '.')).toContain(`'${note}`);
  },
);

describe('importing an export', () => {
  test.each(['=1+1', "'=1", '--', "'tis", 'a, b; "c"\nd', 'Date', 'nüchtern 🙂'])(
    'restores the note %j',
    (note) => {
      expect(exportAndParse(buildTracker(), [buildReading({ note })])).toMatchObject([{ note }]);
    },
  );

  test.each([0, 60, -480, 345])('restores the instant and the offset %d', (utcOffsetMinutes) => {
    const readingTime = { takenAt: '2026-07-01T23:30:15.000Z', utcOffsetMinutes };

    expect(exportAndParse(buildTracker(), [buildReading(readingTime)])).toMatchObject([
      readingTime,
    ]);
  });

  describe.each(['.', ','])('with the decimal separator "%s"', (decimalSeparator) => {
    test.each(UNIT_IDS)('restores a value in %s', (unitId) => {
      const valueBase = convertToBase(42.195, unitId);

      const [reading] = exportAndParse(
        buildTrackerInUnit(unitId),
        [buildReading({ valueBase })],
        decimalSeparator,
      );

      expect(reading.valueBase / valueBase).toBeCloseTo(1, 12);
    });
  });

  test.each([
    ['Note', ''],
    ['Time of day', '%'],
    ['Goals', 'goals'],
    ['Dose', 'mg (daily)'],
  ])('restores a plain number in a tracker named "%s" with the label "%s"', (name, unitLabel) => {
    const tracker = buildTracker({
      type: 'custom',
      categoryId: null,
      displayUnitId: null,
      name,
      unitLabel,
    });

    expect(exportAndParse(tracker, [buildReading({ valueBase: -1.125, note: '7' })])).toMatchObject(
      [{ valueBase: -1.125 }],
    );
  });

  test('restores a speed of 0 from a tracker that shows a pace', () => {
    const tracker = buildTrackerInUnit('pace-per-mile');

    expect(exportAndParse(tracker, [buildReading({ valueBase: 0 })])).toMatchObject([
      { valueBase: 0 },
    ]);
  });

  test.each(['pound', 'stone-pound', 'gram'])('adds nothing when it was made in %s', (unitId) => {
    const readings = [buildReading({ takenAt: '2026-03-14T07:02:11.456Z', valueBase: 80.37 })];
    const fileReadings = exportAndParse(buildTracker({ displayUnitId: unitId }), readings);

    expect(findNewReadings(fileReadings, readings, 'weight')).toEqual([]);
  });
});
