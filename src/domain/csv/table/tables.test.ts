import { describeCsvReadings, parseCsv } from '@testing/csv-results';

describe('columns', () => {
  test.each([
    'Weight trend',
    'Weight (trend)',
    'Weight (7-day avg)',
    'Weight (muscle)',
    'Weight change (kg)',
    'Fat-free Body Weight(kg)',
    'Goal weight',
    'Fat mass (kg)',
    'Peso corporal sin grasa(kg)',
  ])('never chooses "%s" as the weight', (header) => {
    expect(parseCsv(`Date,${header}\n2026-03-14,60`).status).toBe('needs-columns');
  });

  test('asks when two columns name the measurement equally', () => {
    expect(parseCsv('Date,Weight (AM),Weight (PM)\n2026-03-14,80,81').status).toBe('needs-columns');
  });

  test('prefers "Date" to an earlier "Start date"', () => {
    expect(describeCsvReadings('Start date,Date,kg\n2026-01-01,2026-03-14,80')).toEqual([
      '2026-03-14 00:00 80',
    ]);
  });

  test('follows the chosen columns', () => {
    const csvText = 'Date,Anna (kg),Ben (kg),Note\n2026-03-14,60,80,holiday';

    expect(describeCsvReadings(csvText, { columnIndexes: { value: 2, note: null } })).toEqual([
      '2026-03-14 00:00 80',
    ]);
  });

  test('chooses the column that has the name of a custom tracker', () => {
    const options = { trackerType: 'custom', categoryId: null, trackerName: 'Body fat' };

    expect(describeCsvReadings('Date,Weight,Body Fat(%)\n2026-03-14,80,21.5', options)).toEqual([
      '2026-03-14 00:00 21.5',
    ]);
  });

  test('finds dates under an unknown header', () => {
    expect(
      describeCsvReadings('Exported,2026-05-01\nWeighed on,Weight (kg)\n14 Mar 2026,80'),
    ).toEqual(['2026-03-14 00:00 80']);
  });

  test('reads a file with no header from its first row', () => {
    expect(describeCsvReadings('2026-03-14,80 kg\n2026-03-15,81 kg')).toEqual([
      '2026-03-14 00:00 80',
      '2026-03-15 00:00 81',
    ]);
  });

  test('does not take the duration of a run for its time of day', () => {
    const options = { trackerType: 'distance', categoryId: 'length' };

    expect(describeCsvReadings('Date,Distance (km),Time\n2026-03-14,5,00:24:37', options)).toEqual([
      '2026-03-14 00:00 5000',
    ]);
  });

  test.each(['Elapsed time', 'Minutes'])(
    'asks for the run time where "Time" can be a time of day beside "%s"',
    (header) => {
      const options = { trackerType: 'run-time', categoryId: 'time' };

      expect(parseCsv(`Date,Time,${header}\n2026-03-14,07:30,24:37`, options).status).toBe(
        'needs-columns',
      );
    },
  );

  test('prefers a duration to a time of day as the run time', () => {
    const options = { trackerType: 'run-time', categoryId: 'time' };

    expect(describeCsvReadings('Date,Time,Duration\n2026-03-14,07:30,24:37', options)).toEqual([
      '2026-03-14 07:30 1477',
    ]);
  });
});

describe('rows', () => {
  test('continues after a repeated header', () => {
    expect(describeCsvReadings('Date,kg\n2026-03-14,80\nDate,kg\n2026-03-15,81')).toEqual([
      '2026-03-14 00:00 80',
      '2026-03-15 00:00 81',
    ]);
  });

  test('does not take a row whose note is a header name for a header', () => {
    expect(describeCsvReadings('Date,Weight,Note\nMar 14 2026,80kg,start')).toEqual([
      '2026-03-14 00:00 80 start',
    ]);
  });

  test('reads quoted cells after a space', () => {
    expect(describeCsvReadings('"Date", "Weight (kg)"\n"2026-03-14", "80"')).toEqual([
      '2026-03-14 00:00 80',
    ]);
  });

  test.each([
    ['a total', 'Total,161,', 'summary-row'],
    ['no date', ',80,', 'missing-date'],
    ['an unquoted decimal comma', '2026-03-14,68,4,', 'extra-cells'],
    ['decimals in place of its note', '2026-03-14,68,4', 'extra-cells'],
    ['an unquoted comma in its note', '2026-03-14,68.4,tired, slept badly', 'extra-cells'],
  ])('skips a row with %s', (_, rowText, skipReason) => {
    expect(parseCsv(`Date,Weight (kg),Note\n2026-03-13,81,\n${rowText}`).skippedRows).toEqual([
      { lineNumber: 3, skipReason },
    ]);
  });

  test('keeps a note of 280 characters whole', () => {
    expect(
      parseCsv(`Date,kg,Note\n2026-03-14,80,${'x'.repeat(280)}`).readings[0].note,
    ).toHaveLength(280);
  });

  test('keeps a reading whose note is too long, and reports the cut', () => {
    expect(parseCsv(`Date,kg,Note\n2026-03-14,80,${'x'.repeat(281)}`)).toMatchObject({
      readings: [{ valueBase: 80, note: `${'x'.repeat(279)}…` }],
      skippedRows: [{ lineNumber: 2, skipReason: 'note-too-long' }],
    });
  });

  test('does not cut a note inside an emoji', () => {
    expect(parseCsv(`Date,kg,Note\n2026-03-14,80,${'🙂'.repeat(141)}`).readings[0].note).toBe(
      `${'🙂'.repeat(139)}…`,
    );
  });

  test('reads a number as a note where the delimiter is no comma', () => {
    expect(describeCsvReadings('Date;kg;Note\n2026-03-14;80;5')).toEqual(['2026-03-14 00:00 80 5']);
  });

  test('counts blank lines and line breaks in notes in a line number', () => {
    const csvText = '\nDate,kg,Note\n2026-03-14,80,"one\ntwo"\n\nsoon,81,';

    expect(parseCsv(csvText).skippedRows).toEqual([{ lineNumber: 6, skipReason: 'invalid-date' }]);
  });
});

test.each([
  ['an empty file', '', { cause: 'no-rows' }],
  ['a header alone', 'Date,Weight (kg)\n', { cause: 'no-rows' }],
  ['JSON', '{"schemaVersion":1,"trackers":[]}', { cause: 'no-table' }],
  ['blank values', 'Date,Weight (kg)\n2026-03-14,--', { cause: 'no-usable-rows' }],
  [
    'a quote that hides later rows',
    'Date,kg,Note\n2026-03-14,80,"big" meal\n2026-03-15,81,',
    { cause: 'unclosed-quote', lineNumber: 2 },
  ],
])('names the cause for %s', (_, csvText, expectedError) => {
  expect(parseCsv(csvText)).toMatchObject({ status: 'error', ...expectedError });
});
