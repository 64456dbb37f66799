import { getUnit } from '../units/units';
import { normalizeFieldTexts } from './normalize-field-texts';

test.each([
  ['foot-inch', ['5', '14'], ['6', '2']],
  ['stone-pound', ['12', '14'], ['13', '0']],
  ['pound-ounce', ['0', '16'], ['1', '0']],
  ['hour-minute', ['1', '60'], ['2', '0']],
  ['hour-minute-second', ['0', '59', '61'], ['1', '0', '1']],
  ['stone-pound', ['', '176.4'], ['12', '8.4']],
  ['foot-inch', ['-1', '18'], ['-2', '6']],
  ['foot-inch', ['5.5', ''], ['5', '6']],
  ['foot-inch', ['5', '1.50'], ['5', '1.50']],
  ['foot-fractional-inch', ['0', '14 3/8'], ['1', '2 3/8']],
  ['foot-fractional-inch', ['0', '12 1/3'], ['1', '1/3']],
  ['foot-inch', ['0.7', '1/2'], ['0', '8.9']],
  ['meter', ['5.'], ['5']],
  ['meter', ['7/'], ['7']],
  ['meter', ['-0'], ['0']],
  ['meter', ['-'], ['0']],
])('normalizes %s %j to %j', (unitId, fieldTexts, expectedTexts) => {
  expect(normalizeFieldTexts(fieldTexts, getUnit(unitId))).toEqual(expectedTexts);
});
