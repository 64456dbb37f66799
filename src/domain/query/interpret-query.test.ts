import { interpretQuery } from './interpret-query';

const UK = { regionCode: 'GB', decimalSeparator: '.' };

test.each([
  ['5 kilog', 'kilogram'],
  ['180 cm to f', 'ft'],
  ['80 kg to sto', 'stone'],
  ['1 cup b', 'butter'],
  ['12 flu', 'fluid ounce'],
  ['1 cup brown ', 'brown sugar'],
  ['1 cup self-rai', 'self raising flour'],
  ['5:30 min/', 'min/km'],
])('completes the unfinished %j to %j', (query, assumedName) => {
  expect(interpretQuery(query, UK)).toMatchObject({ status: 'matched', assumedName });
});

test.each(['80 kg', '80 kg to', '80 kg i'])('assumes no name for %j', (query) => {
  expect(interpretQuery(query, UK)).toMatchObject({ status: 'matched', assumedName: null });
});

test.each([
  ['5', 'missing-unit'],
  ['1½', 'missing-unit'],
  ['1 1/', 'missing-unit'],
  ['5 to cm', 'missing-unit'],
  ['how many cm in 5', 'missing-unit'],
  ['flour', 'missing-quantity'],
  ['1 cup to g', 'missing-ingredient'],
  ['200 g in cups', 'missing-ingredient'],
  ['-273.16 c', 'below-absolute-zero'],
  ['-1 K', 'below-absolute-zero'],
  ['1000000000000001 m', 'too-large'],
  ['1e999 m', 'too-large'],
  ['1e15 ft 1 in', 'too-large'],
  ['1e-19 m', 'too-small'],
  ['1e-999 m', 'too-small'],
  ['3.141592653589793 rad', 'too-many-digits'],
  ['2-3 cups', 'syntax'],
  ['5 to 10 kg', 'syntax'],
  ['1/0 cup', 'syntax'],
])('explains %j as %s', (query, reason) => {
  expect(interpretQuery(query, UK)).toEqual({ status: 'error', error: { reason } });
});

test.each([
  ['5 bananas', 'bananas'],
  ['5 pounds to dollars', 'dollars'],
  ['5 kW', 'kW'],
  ['1 nm', 'nm'],
  ['5 µm', 'µm'],
  ['1 cup peanut butter', 'peanut butter'],
  ['1 cup rice flour', 'rice flour'],
])('names the unknown word in %j', (query, word) => {
  expect(interpretQuery(query, UK)).toEqual({
    status: 'error',
    error: { reason: 'unknown-word', word },
  });
});

test('names both categories of a mismatch', () => {
  expect(interpretQuery('5 kg to km', UK)).toEqual({
    status: 'error',
    error: { reason: 'category-mismatch', fromCategoryId: 'weight', toCategoryId: 'length' },
  });
});
