import { getRegionalUnitId } from './regional-units';

test.each([
  ['us-gallon', 'GB', 'uk-gallon'],
  ['uk-pint', 'US', 'us-pint'],
  ['mile-per-us-gallon', 'IE', 'mile-per-uk-gallon'],
  ['liter', 'GB', 'liter'],
])('%s in region %s is %s', (unitId, regionCode, expectedUnitId) => {
  expect(getRegionalUnitId(unitId, regionCode)).toBe(expectedUnitId);
});
