import { groupUnits } from './unit-groups';
import { getCategoryUnits } from './units';

test('groups units as Metric, Imperial/US and Other', () => {
  const groups = groupUnits(getCategoryUnits('length'), '');

  expect(groups.map((group) => group.title)).toEqual(['Metric', 'Imperial/US', 'Other']);
});

test.each([
  ['volume', 'UK GAL', ['uk-gallon']],
  ['volume', 'tbsp', ['metric-tablespoon', 'us-tablespoon']],
  ['length', 'kilometers', ['kilometer']],
  ['length', 'kilometres', ['kilometer']],
  ['area', 'ft2', ['square-foot']],
  ['area', 'furlong', []],
])('finds %s units for "%s"', (categoryId, query, expectedUnitIds) => {
  const groups = groupUnits(getCategoryUnits(categoryId), query);

  expect(groups.flatMap((group) => group.units.map((unit) => unit.id))).toEqual(expectedUnitIds);
});
