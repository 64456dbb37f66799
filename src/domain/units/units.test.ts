import { readFileSync } from 'node:fs';

import Papa from 'papaparse';

import { CATEGORY_IDS } from './category-id';
import { convertToBase } from './convert-value';
import { getUnit, UNIT_IDS, UNITS } from './units';

// expected_base_value is 40 of the unit in its base unit, computed by GNU Units 2.22.
const REFERENCE_ROWS = Papa.parse(readFileSync('testing/fixtures/units.csv', 'utf8'), {
  header: true,
  skipEmptyLines: true,
}).data;

test('has a reference value for every unit', () => {
  expect([...UNIT_IDS].sort()).toEqual(REFERENCE_ROWS.map((row) => row.id).sort());
});

test('has 107 units in 12 categories', () => {
  expect([UNITS.length, CATEGORY_IDS.length]).toEqual([107, 12]);
});

test.each(REFERENCE_ROWS)('$id matches its reference value to 12 digits', (row) => {
  const relativeError = Math.abs(convertToBase(40, row.id) / Number(row.expected_base_value) - 1);

  expect(relativeError).toBeLessThan(1e-13);
});

test.each(REFERENCE_ROWS)('$id has its category, symbol, system and ruler step', (row) => {
  expect(getUnit(row.id)).toMatchObject({
    categoryId: row.category,
    symbol: row.symbol,
    system: row.system,
    rulerStep: Number(row.ruler_step),
  });
});

test.each(UNITS.filter((unit) => unit.system === 'us'))('$id has US in its name', (unit) => {
  expect(unit.name).toContain('US');
});

test.each(UNITS.filter((unit) => unit.id.includes('uk-')))('$id has UK in its name', (unit) => {
  expect(unit.name).toContain('UK');
});
