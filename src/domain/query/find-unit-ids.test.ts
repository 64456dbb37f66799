import { UNITS } from '../units/units';
import { findUnitIds } from './find-unit-ids';

const UK = { regionCode: 'GB' };

test.each(UNITS)(
  'finds $id first by its plural and singular names',
  ({ id, name, singularName }) => {
    expect([findUnitIds(name, UK)[0], findUnitIds(singularName, UK)[0]]).toEqual([id, id]);
  },
);

test.each([
  ['meters', 'meter'],
  ['KILOS', 'kilogram'],
  ['lbs.', 'pound'],
  ['Sq. ft', 'square-foot'],
  ['m2', 'square-meter'],
  ['m^2', 'square-meter'],
  ['metres squared', 'square-meter'],
  ['cu ft', 'cubic-foot'],
  ['cc', 'milliliter'],
  ['kph', 'kilometer-per-hour'],
  ['km/hr', 'kilometer-per-hour'],
  ['miles an hour', 'mile-per-hour'],
  ['m.p.h.', 'mile-per-hour'],
  ['degrees c', 'celsius'],
  ['farenheit', 'fahrenheit'],
  ['imperial pints', 'uk-pint'],
  ['pint (US)', 'us-pint'],
  ['l/100km', 'liter-per-100-kilometers'],
  ['ft in', 'foot-inch'],
  ['mbar', 'hectopascal'],
])('reads %j as %s', (unitName, expectedUnitId) => {
  expect(findUnitIds(unitName, UK)).toEqual([expectedUnitId]);
});

test.each([
  ['ton', 'DE', ['tonne', 'us-ton', 'uk-ton']],
  ['cups', 'GB', ['us-cup', 'metric-cup']],
  ['cups', 'AU', ['metric-cup', 'us-cup']],
  ['pace', 'US', ['pace-per-mile', 'pace-per-kilometer']],
  ['mpg', '', ['mile-per-us-gallon', 'mile-per-uk-gallon']],
])('orders the meanings of %j for region %j', (unitName, regionCode, expectedUnitIds) => {
  expect(findUnitIds(unitName, { regionCode })).toEqual(expectedUnitIds);
});

test('ignores a contextual abbreviation without categoryIds', () => {
  expect(findUnitIds('m', UK)).toEqual(['meter']);
});

test('reads a contextual abbreviation whose category is in categoryIds', () => {
  expect(findUnitIds('m', { ...UK, categoryIds: ['time'] })).toEqual(['minute']);
});

test.each(['', 'constructor', 'mbps', 'kW', 'nm', 'm in', '2 ft'])(
  'finds nothing for %j',
  (unitName) => {
    expect(findUnitIds(unitName, UK)).toEqual([]);
  },
);
