import { createCsvFileName } from './create-csv-file-name';

test.each([
  ['Run time', 'Run-time-2027-01-09.csv'],
  ['../Body fat: 50%', 'Body-fat-50-2027-01-09.csv'],
  ['???', 'Readings-2027-01-09.csv'],
])('names the file of "%s" %s', (trackerName, expectedName) => {
  expect(createCsvFileName(trackerName, new Date(2027, 0, 9))).toBe(expectedName);
});
