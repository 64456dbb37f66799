import fc from 'fast-check';
import { parse, unparse } from 'papaparse';

import { parseCsv, parseValidCsv, readCsvFixture } from '@testing/csv-results';

import { isTimestamp } from '../timestamp';
import { getWallClock } from '../trackers/local-time';
import { convertFromBase } from '../units/convert-value';
import expectedResults from './fixtures/expected.json';

const SAMPLES = Object.entries(expectedResults.files).map(([fileName, expected]) => ({
  fileName,
  csvText: readCsvFixture(fileName),
  ...expected,
}));
const READABLE_SAMPLES = SAMPLES.filter(({ status }) => status === 'ok');

function rewriteCells(csvText, config, transformRow = (cells) => cells) {
  const delimiter = csvText.includes(';') ? ';' : ',';
  return unparse(parse(csvText, { delimiter }).data.map(transformRow), { delimiter, ...config });
}

test.each(SAMPLES)('$fileName has the status $status', ({ csvText, options, status }) => {
  expect(parseCsv(csvText, options).status).toBe(status);
});

test.each(READABLE_SAMPLES)('$fileName gives its expected readings', (sample) => {
  const readings = parseValidCsv(sample.csvText, sample.options).readings.map((reading) => ({
    localTime: getWallClock(reading).toISOString(),
    value: convertFromBase(reading.valueBase, sample.unitId),
    note: reading.note,
  }));

  expect(readings).toEqual(
    sample.readings.map(({ localTime, value, note }) => ({
      localTime: expect.stringContaining(localTime),
      value: expect.closeTo(value, 9),
      note,
    })),
  );
});

describe.each([
  ['Windows line ends', (text) => text.replace(/\r?\n/g, '\r\n')],
  ['old Mac line ends', (text) => text.replace(/\r?\n/g, '\r')],
  ['mixed line ends', (text) => text.replace(/\r?\n/, '\r\n')],
  ['title rows', (text) => `My log\n# Exported: 2026-09-07\n\n${text.replace('\uFEFF', '')}`],
  ['a total row', (text) => `${text}Total\n`],
  ['commas', (text) => rewriteCells(text, { delimiter: ',' })],
  ['semicolons', (text) => rewriteCells(text, { delimiter: ';' })],
  ['tabs', (text) => rewriteCells(text, { delimiter: '\t' })],
  ['every cell quoted', (text) => rewriteCells(text, { quotes: true })],
  ['an empty first column', (text) => rewriteCells(text, {}, (cells) => ['', ...cells])],
  [
    'upper-case headers',
    (text) => text.replace(/^.*(?:date|datum|time).*$/im, (line) => line.toUpperCase()),
  ],
])('saved again with %s', (_, rewriteText) => {
  test.each(READABLE_SAMPLES)('$fileName gives the same readings', ({ csvText, options }) => {
    const expectedReadings = parseValidCsv(csvText, options).readings;

    expect(parseValidCsv(rewriteText(csvText), options).readings).toEqual(expectedReadings);
  });
});

test('1,000 mutated samples never throw or give a reading that cannot be stored', () => {
  const insertions = [
    '',
    '"',
    ',',
    ';',
    '\t',
    '\n',
    '\r',
    ':',
    '-',
    '/',
    '.',
    '0',
    '99',
    'e999',
    '\0',
  ];
  const editArbitrary = fc.record({
    position: fc.nat(),
    deletedLength: fc.nat(8),
    insertedText: fc.oneof(fc.constantFrom(...insertions), fc.string({ unit: 'binary' })),
  });
  const applyEdit = (text, { position, deletedLength, insertedText }) => {
    const index = position % (text.length + 1);
    return text.slice(0, index) + insertedText + text.slice(index + deletedLength);
  };

  fc.assert(
    fc.property(
      fc.constantFrom(...SAMPLES),
      fc.array(editArbitrary, { minLength: 1, maxLength: 5 }),
      ({ csvText, options }, edits) => {
        const { readings = [] } = parseCsv(edits.reduce(applyEdit, csvText), options);
        return readings.every(
          ({ valueBase, takenAt, utcOffsetMinutes }) =>
            Number.isFinite(valueBase) &&
            valueBase >= 0 &&
            isTimestamp(takenAt) &&
            Number.isInteger(utcOffsetMinutes),
        );
      },
    ),
    { numRuns: 1000 },
  );
});
