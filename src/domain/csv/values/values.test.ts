import { parseCsv, parseValidCsv } from '@testing/csv-results';

const HEIGHT = { trackerType: 'height', categoryId: 'length' };
const RUN_TIME = { trackerType: 'run-time', categoryId: 'time' };
const TEMPERATURE = { trackerType: 'temperature', categoryId: 'temperature' };
const PLAIN_NUMBER = { trackerType: 'custom', categoryId: null };

function buildCsv(header, cells, delimiter = ',') {
  return [
    `Date${delimiter}${header}`,
    ...cells.map((cell) => `2026-03-14${delimiter}"${cell}"`),
  ].join('\n');
}

function parseValues(csvText, options) {
  return parseValidCsv(csvText, options).readings.map(({ valueBase }) =>
    Number(valueBase.toFixed(4)),
  );
}

test.each([
  ['Weight (lbs)', '200', {}, 90.7185],
  ['Weight [KG]', '80', {}, 80],
  ['Gewicht in kg', '80', {}, 80],
  ['weight_lb', '200', {}, 90.7185],
  ['WeightKg', '80', {}, 80],
  ['体重（kg）', '８０．５', {}, 80.5],
  ['kg', '8.05E+01', {}, 80.5],
  ['kg', '8,055E+01', {}, 80.55],
  ['Weight', '12 st 8,125 lb', {}, 79.889],
  ['Weight (kg)', '200 lb', {}, 90.7185],
  ['Weight (kg)', '80', { unitId: 'pound' }, 80],
  ['Weight (st)', '12.5', {}, 79.3787],
  ['Weight (g)', '80 500', {}, 80.5],
  ['Height', '5 ft 11 in', HEIGHT, 1.8034],
  ['Height (in)', '70 1/2', HEIGHT, 1.7907],
  ['Temp °F', '98.6', TEMPERATURE, 310.15],
  ['Temperature (°C)', '0', TEMPERATURE, 273.15],
  ['Temperature (°C)', '−5,5', TEMPERATURE, 267.65],
  ['Time', '24:37.5', RUN_TIME, 1477.5],
  ['Time (min)', '24.5', RUN_TIME, 1470],
  ['Duration (h:mm)', '1:52', RUN_TIME, 6720],
  ['Duration', '1h 52m 8s', RUN_TIME, 6728],
  ['Pace (min/km)', '5:00', { trackerType: 'custom', categoryId: 'speed' }, 3.3333],
  ['Body fat', '22.1 %', PLAIN_NUMBER, 22.1],
  ['Balance', '-3', PLAIN_NUMBER, -3],
])('reads "%s" with the cell "%s"', (header, cell, options, expectedValueBase) => {
  expect(parseValues(buildCsv(header, [cell]), options)).toEqual([expectedValueBase]);
});

test.each([
  ['a row of units', 'Date,Weight\n,lb\n2026-03-14,200', 90.7185],
  ['a column of units', 'Date,Value,Unit\n2026-03-14,200,lbs', 90.7185],
  ['stones and pounds in two columns', 'Date,Stones,Pounds\n2026-03-14,12,8', 79.8323],
  ['stones beside the total in pounds', 'Date,Weight (st),Weight (lb)\n2026-03-14,12,168', 76.2035],
])('reads %s', (_, csvText, expectedValueBase) => {
  expect(parseValues(csvText)).toEqual([expectedValueBase]);
});

test.each([
  ['', 'not-measured'],
  ['--', 'not-measured'],
  ['0.0', 'not-measured'],
  ['#DIV/0!', 'invalid-value'],
  ['about 80', 'invalid-value'],
  ['80-81', 'invalid-value'],
  ['120/80', 'invalid-value'],
  ['80 cm', 'invalid-value'],
  ['12:30', 'invalid-value'],
  ['8.0.5', 'invalid-value'],
  ['-80', 'out-of-range'],
  ['1e999', 'out-of-range'],
])('skips the weight "%s" as %s', (cell, skipReason) => {
  expect(parseCsv(buildCsv('Weight (kg)', [cell])).skippedRows).toEqual([
    { lineNumber: 2, skipReason },
  ]);
});

test('skips a temperature below absolute zero', () => {
  expect(parseCsv(buildCsv('°C', ['-274']), TEMPERATURE).skippedRows).toEqual([
    { lineNumber: 2, skipReason: 'out-of-range' },
  ]);
});

test.each([
  ['Weight (st lb)', '12.8', 'weight'],
  ['Water (pints)', '3', 'volume'],
  ['Water', '3 pints', 'volume'],
  ['Sleep', '7:30', 'time'],
  ['Pace', '5:30', 'speed'],
])('asks for the unit of "%s" with the cell "%s"', (header, cell, categoryId) => {
  expect(parseCsv(buildCsv(header, [cell]), { trackerType: 'custom', categoryId })).toMatchObject({
    status: 'needs-unit',
    exampleText: cell,
  });
});

describe('three digits after a separator', () => {
  test.each([
    [',', ['42.195'], [42.195]],
    [';', ['42,195'], [42.195]],
    [',', ['42,195', '5,5'], [42.195, 5.5]],
    [';', ['42.195', '0.125'], [42.195, 0.125]],
  ])('are decimals with the delimiter "%s" in %j', (delimiter, cells, expectedValues) => {
    expect(parseValues(buildCsv('Value', cells, delimiter), PLAIN_NUMBER)).toEqual(expectedValues);
  });

  test.each([
    [',', '8,123'],
    [';', '8.123'],
    ['\t', '8.123'],
  ])('are ambiguous with the delimiter "%s" in %s', (delimiter, cell) => {
    expect(parseCsv(buildCsv('Steps', [cell, '950'], delimiter), PLAIN_NUMBER)).toMatchObject({
      cause: 'ambiguous-decimal-separator',
      exampleText: cell,
    });
  });

  test.each([
    ['.', 8123],
    [',', 8.123],
  ])('follow the decimal separator "%s" as an answer', (decimalSeparator, expectedValue) => {
    expect(
      parseValues(buildCsv('Steps', ['8,123']), { ...PLAIN_NUMBER, decimalSeparator }),
    ).toEqual([expectedValue]);
  });
});

describe('a run time that a spreadsheet saved as 24:37:00', () => {
  const csvText = buildCsv('Run time', ['24:37:00', '1:52:08']);

  test('is asked about', () => {
    expect(parseCsv(csvText, RUN_TIME)).toMatchObject({
      status: 'needs-unit',
      unitIds: ['hour', 'minute'],
    });
  });

  test('is restored by the answer "minute"', () => {
    expect(parseValues(csvText, { ...RUN_TIME, unitId: 'minute' })).toEqual([1477, 6728]);
  });
});

test('restores a mile time that a spreadsheet saved as 07:30:00', () => {
  expect(
    parseValues(buildCsv('Run time', ['07:30:00']), { ...RUN_TIME, unitId: 'minute' }),
  ).toEqual([450]);
});
