import { describeCsvReadings, parseCsv } from '@testing/csv-results';
import { setTimeZone } from '@testing/time-zone';

function buildCsv(...dateTexts) {
  return ['Date;Weight (kg)', ...dateTexts.map((dateText) => `${dateText};80`)].join('\n');
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T09:41:00Z') }));
afterEach(() => jest.useRealTimers());

test.each([
  '2026-03-14',
  '2026/3/14',
  '2026. 03. 14.',
  '20260314',
  '14/03/2026',
  '3/14/26',
  '14.03.2026',
  '14-Mar-26',
  '14 MARCH 2026',
  'Saturday, March 14th, 2026',
  '14. März 2026',
  'sam. 14 mars 2026',
  '14 de marzo de 2026',
  '14 mrt 2026',
  '2026年3月14日',
  '46095',
])('reads the date %s', (dateText) => {
  expect(describeCsvReadings(buildCsv(dateText))).toEqual(['2026-03-14 00:00 80']);
});

test.each([
  ['2026-03-14T19:05', '19:05'],
  ['2026-03-14 7:05pm', '19:05'],
  ['14/03/2026 7:05:30 p. m.', '19:05'],
  ['Mar 14, 2026 at 7:05\u202fPM', '19:05'],
  ['2026/3/14 下午7:05', '19:05'],
  ['14/03/2026 19h05', '19:05'],
  ['2026-03-14 12:05 AM', '00:05'],
  ['2026-03-14 12:05 PM', '12:05'],
  ['2026-03-14 19:05 EST', '19:05'],
  ['46095,75', '18:00'],
  ['1773515100', '19:05'],
  ['1773515100000', '19:05'],
])('reads the time of %s', (dateText, expectedTime) => {
  expect(describeCsvReadings(buildCsv(dateText))).toEqual([`2026-03-14 ${expectedTime} 80`]);
});

test.each([
  '2026-02-30',
  '2026-13-01',
  '31/04/2026',
  '14 March',
  'March 2026',
  '14/03',
  '14/03/026',
  '2026-03-14 25:00',
  '2026-03-14 7:05 evening',
  '80.5',
  '9 - 15 Mar 2026',
])('skips the date %s', (dateText) => {
  expect(parseCsv(buildCsv(dateText)).skippedRows).toEqual([
    { lineNumber: 2, skipReason: 'invalid-date' },
  ]);
});

describe('day and month order', () => {
  test('is asked for, with both meanings of a date, when no row determines it', () => {
    expect(parseCsv(buildCsv('01/01/2026', '01/04/2026'))).toMatchObject({
      status: 'needs-date-order',
      exampleText: '01/04/2026',
      exampleDates: [
        { dateOrder: 'day-first', month: 4, day: 1 },
        { dateOrder: 'month-first', month: 1, day: 4 },
      ],
    });
  });

  test('is asked for when rows imply both orders', () => {
    expect(parseCsv(buildCsv('13/04/2026', '04/14/2026', '01/04/2026')).status).toBe(
      'needs-date-order',
    );
  });

  test.each([
    ['day-first', '2026-04-01 00:00 80'],
    ['month-first', '2026-01-04 00:00 80'],
  ])('follows the answer %s', (dateOrder, expectedReading) => {
    expect(describeCsvReadings(buildCsv('01/04/2026'), { dateOrder })).toEqual([expectedReading]);
  });

  test('is determined for every row by a later one', () => {
    expect(describeCsvReadings(buildCsv('01/04/2026', '01/13/2026'))[0]).toBe(
      '2026-01-04 00:00 80',
    );
  });
});

describe('a two-digit year', () => {
  test.each([
    [['26/03/14']],
    [['26/03/14', '26/03/15']],
    [['25-12-31', '26-01-01']],
    [['20.03.25', '20.03.26']],
    [['22/11/25', '22/12/25']],
    [['26-Mar-14', '26-Mar-15']],
    [['26/04/29', '26/04/30', '26/04/31']],
  ])('is asked about in %j, where it can be first', (dateTexts) => {
    expect(parseCsv(buildCsv(...dateTexts))).toMatchObject({
      status: 'needs-date-order',
      exampleDates: [{ dateOrder: 'day-first' }, { dateOrder: 'year-first' }],
    });
  });

  test('is offered with an example that tells all three orders apart', () => {
    expect(parseCsv(buildCsv('12/03/12', '12/03/14')).exampleDates).toEqual([
      { dateOrder: 'day-first', year: 2014, month: 3, day: 12 },
      { dateOrder: 'month-first', year: 2014, month: 12, day: 3 },
      { dateOrder: 'year-first', year: 2012, month: 3, day: 14 },
    ]);
  });

  test('follows the answer year-first', () => {
    expect(describeCsvReadings(buildCsv('26/03/14'), { dateOrder: 'year-first' })).toEqual([
      '2026-03-14 00:00 80',
    ]);
  });

  test('is first where no other order is valid', () => {
    expect(describeCsvReadings(buildCsv('99/03/14'))).toEqual(['1999-03-14 00:00 80']);
  });

  test('is not made first by one mistyped date', () => {
    expect(parseCsv(buildCsv('14/04/26', '31/04/26')).skippedRows).toEqual([
      { lineNumber: 3, skipReason: 'invalid-date' },
    ]);
  });

  test('is last where the other order would scatter the dates over years', () => {
    expect(describeCsvReadings(buildCsv('14/03/26', '15/03/26'))).toEqual([
      '2026-03-14 00:00 80',
      '2026-03-15 00:00 80',
    ]);
  });
});

describe('time zones', () => {
  test.each(['America/Los_Angeles', 'Pacific/Auckland', 'America/Santiago'])(
    'a date with no time stays on its day in %s',
    (timeZone) => {
      setTimeZone(timeZone);

      expect(describeCsvReadings(buildCsv('2026-09-06'))[0]).toMatch(/^2026-09-06/);
    },
  );

  test.each([
    ['2026-07-01 07:00', '2026-07-01T06:00:00.000Z', 60],
    ['2026-03-29 07:00', '2026-03-29T06:00:00.000Z', 60],
    ['2026-07-01T23:30:00Z', '2026-07-01T23:30:00.000Z', 60],
    ['2026-07-01T07:00:00+05:30', '2026-07-01T01:30:00.000Z', 330],
    ['2026-07-01 07:00:00 -0400', '2026-07-01T11:00:00.000Z', -240],
  ])('%s is %s at offset %d in London', (dateText, takenAt, utcOffsetMinutes) => {
    expect(parseCsv(buildCsv(dateText)).readings).toMatchObject([{ takenAt, utcOffsetMinutes }]);
  });
});

test('reads today’s date with no time in the morning', () => {
  expect(describeCsvReadings(buildCsv('2027-01-09'))).toEqual(['2027-01-09 00:00 80']);
});

test.each(['2027-01-09 09:42', '2027-01-10'])('skips the future date %s', (dateText) => {
  expect(parseCsv(buildCsv(dateText)).skippedRows).toEqual([
    { lineNumber: 2, skipReason: 'future-date' },
  ]);
});

test.each([
  ['19:30', '19:30'],
  ['7.30 pm', '19:30'],
  ['7am', '07:00'],
  ['', '00:00'],
])('reads "%s" in a time column', (timeText, expectedTime) => {
  expect(describeCsvReadings(`Time,Date,Weight (kg)\n${timeText},2026-03-14,80`)).toEqual([
    `2026-03-14 ${expectedTime} 80`,
  ]);
});

test('a row with a time and no date takes the date above it', () => {
  const csvText = 'Date,Time,Weight (kg)\n2026-03-14,07:00,80\n,21:00,81';

  expect(describeCsvReadings(csvText)[1]).toBe('2026-03-14 21:00 81');
});

test('a time below an unreadable date does not take an earlier date', () => {
  const csvText = 'Time,Weight (kg)\n14 Mar 2026,\n07:00,80\n15 Mxr 2026,\n07:00,81';

  expect(describeCsvReadings(csvText)).toEqual(['2026-03-14 07:00 80']);
});

test('reads times under "Date (UTC)" as UTC', () => {
  expect(describeCsvReadings('Date (UTC),kg\n2026-07-14 23:30,80')).toEqual([
    '2026-07-15 00:30 80',
  ]);
});

test('reads times under "Time (UTC)" as UTC', () => {
  expect(describeCsvReadings('Date,Time (UTC),kg\n2026-07-14,23:30,80')).toEqual([
    '2026-07-15 00:30 80',
  ]);
});
