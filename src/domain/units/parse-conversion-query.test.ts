import { parseConversionQuery } from './parse-conversion-query';

const UK = { regionCode: 'GB', decimalSeparator: '.' };
const US = { regionCode: 'US', decimalSeparator: '.' };
const GERMANY = { regionCode: 'DE', decimalSeparator: ',' };

function listSourceUnitIds(query: string, locale: typeof UK) {
  return [...new Set(parseConversionQuery(query, locale).map((result) => result.fromUnitId))];
}

function listTargetUnitIds(query: string, locale: typeof UK) {
  return parseConversionQuery(query, locale).map((result) => result.toUnitId);
}

describe('the best match', () => {
  test.each([
    [`5'11" in cm`, 71, 'foot-inch', 'centimeter'],
    ['350f', 350, 'fahrenheit', 'celsius'],
    ['12st 8', 176, 'stone-pound', 'kilogram'],
    ['70 mph', 70, 'mile-per-hour', 'kilometer-per-hour'],
    ['180c', 180, 'celsius', 'fahrenheit'],
    ['minus 10 degrees c', -10, 'celsius', 'fahrenheit'],
    ['-459.67 f to k', -459.67, 'fahrenheit', 'kelvin'],
    ['350 degrees to celsius', 350, 'fahrenheit', 'celsius'],
    ['350°F (175°C)', 350, 'fahrenheit', 'celsius'],
    ['(175°C)', 175, 'celsius', 'fahrenheit'],
    ['5 in in cm', 5, 'inch', 'centimeter'],
    ['5 in cm', 5, 'inch', 'centimeter'],
    ['10 cm in in', 10, 'centimeter', 'inch'],
    ['5 ft 11 in cm', 71, 'foot-inch', 'centimeter'],
    ["5'4 cm", 64, 'foot-inch', 'centimeter'],
    ['feet in 5 cm', 5, 'centimeter', 'foot'],
    ['183 cm in feet and inches', 183, 'centimeter', 'foot-inch'],
    ['.375 in to fraction', 0.375, 'inch', 'fractional-inch'],
    ['3/8ths of an inch', 0.375, 'fractional-inch', 'millimeter'],
    ['six foot two', 74, 'foot-inch', 'centimeter'],
    ['half a cup', 0.5, 'us-cup', 'milliliter'],
    ['an hour and a half', 1.5, 'hour', 'minute'],
    ['two hundred and fifty-five grams', 255, 'gram', 'ounce'],
    ['2 c to ml', 2, 'us-cup', 'milliliter'],
    ['8 oz to ml', 8, 'uk-fluid-ounce', 'milliliter'],
    ['75cl', 750, 'milliliter', 'uk-fluid-ounce'],
    ['1 US gallon in pints', 1, 'us-gallon', 'us-pint'],
    ['30 mpg us to uk', 30, 'mile-per-us-gallon', 'mile-per-uk-gallon'],
    ['6 ft to metric', 6, 'foot', 'centimeter'],
    ['5k in miles', 5, 'kilometer', 'mile'],
    ['30k feet', 30_000, 'foot', 'meter'],
    ['12 km/h to pace', 12, 'kilometer-per-hour', 'pace-per-kilometer'],
    ['6 mph to pace', 6, 'mile-per-hour', 'pace-per-mile'],
    ['5:30/km in miles', 330, 'pace-per-kilometer', 'pace-per-mile'],
    ['kg to lb', 1, 'kilogram', 'pound'],
    ['lb 150', 150, 'pound', 'kilogram'],
    ['how many feet per mile', 1, 'mile', 'foot'],
    ['How many ounces are there in a pound?', 1, 'pound', 'ounce'],
  ])('of %j is %d %s to %s', (query, value, fromUnitId, toUnitId) => {
    expect(parseConversionQuery(query, UK)[0]).toEqual({ value, fromUnitId, toUnitId });
  });

  test.each([
    '5 ft to cm',
    '5 FEET INTO CENTIMETERS',
    '5ft->cm',
    '5 ft → cm',
    '5 ft = ? cm',
    '5 ft cm',
    'how many cm in 5 ft',
    '5 ft is how many cm',
    'What’s 5 ft in centimetres?',
    'convert 5 from ft to cm',
    'ft to cm 5',
  ])('of %j is the only one, 5 ft to cm', (query) => {
    expect(parseConversionQuery(query, UK)).toEqual([
      { value: 5, fromUnitId: 'foot', toUnitId: 'centimeter' },
    ]);
  });

  test('of "1,5 kg" is 1.5 kg on a decimal-comma device', () => {
    expect(parseConversionQuery('1,5 kg', GERMANY)[0]).toEqual({
      value: 1.5,
      fromUnitId: 'kilogram',
      toUnitId: 'pound',
    });
  });
});

describe('ingredients', () => {
  test.each([
    ['1 1/2 cups flour to g', 1.5, 'us-cup', 'gram', 'plain-flour'],
    ['2 cups of sugar', 2, 'us-cup', 'gram', 'granulated-sugar'],
    ['2 ¼ cups (281g) all-purpose flour', 2.25, 'us-cup', 'gram', 'plain-flour'],
    ['½ cup unsalted butter, softened', 0.5, 'us-cup', 'gram', 'butter'],
    ['grams of icing sugar in a cup', 1, 'us-cup', 'gram', 'icing-sugar'],
    ['8 oz cream cheese', 8, 'ounce', 'us-cup', 'cream-cheese'],
    ['8 oz milk in ml', 8, 'us-fluid-ounce', 'milliliter', 'milk'],
    ['2 t salt', 2, 'us-teaspoon', 'gram', 'table-salt'],
    ['2 T salt', 2, 'us-tablespoon', 'gram', 'table-salt'],
    ['2 sticks to g', 2, 'butter-stick', 'gram', 'butter'],
  ])('reads %j', (query, value, fromUnitId, toUnitId, ingredientId) => {
    expect(parseConversionQuery(query, US)[0]).toEqual({
      value,
      fromUnitId,
      toUnitId,
      ingredientId,
    });
  });
});

describe('ambiguous units', () => {
  test('a capital T is a tablespoon where spoons are metric', () => {
    const [unitId] = listSourceUnitIds('1 T sugar', { regionCode: 'AU', decimalSeparator: '.' });

    expect(unitId).toBe('metric-tablespoon');
  });

  test.each([
    ['pint', UK, ['uk-pint', 'us-pint']],
    ['pint', US, ['us-pint', 'uk-pint']],
    ['8 oz', UK, ['ounce', 'uk-fluid-ounce', 'us-fluid-ounce', 'troy-ounce']],
    ['8 oz', US, ['ounce', 'us-fluid-ounce', 'uk-fluid-ounce', 'troy-ounce']],
    ['2 tons', UK, ['uk-ton', 'us-ton', 'tonne']],
    ['2 tons', US, ['us-ton', 'uk-ton', 'tonne']],
  ])('lists each meaning of %j, that of %j first', (query, locale, expectedUnitIds) => {
    expect(listSourceUnitIds(query, locale)).toEqual(expectedUnitIds);
  });

  test.each([
    ['100 Mb', ['megabit', 'megabyte']],
    ['100 MB', ['megabyte', 'megabit']],
    ['100 cal', ['calorie', 'kilocalorie']],
    ['100 Cal', ['kilocalorie', 'calorie']],
  ])('lists the exact letter case of %j first', (query, expectedUnitIds) => {
    expect(listSourceUnitIds(query, UK)).toEqual(expectedUnitIds);
  });

  test('lists each meaning of a target', () => {
    expect(listTargetUnitIds('50 litres to gallons', UK)).toEqual(['uk-gallon', 'us-gallon']);
  });
});

describe('further targets', () => {
  test.each(['70 mph', '70 mph to', '70 mph to mph'])('follow the counterpart for %j', (query) => {
    expect(listTargetUnitIds(query, UK)).toEqual([
      'kilometer-per-hour',
      'meter-per-second',
      'knot',
    ]);
  });

  test('include feet and inches for a height in feet', () => {
    expect(listTargetUnitIds('180 cm in feet', UK)).toEqual(['foot', 'foot-inch']);
  });
});

describe('no match', () => {
  test.each([
    '',
    '5',
    '5 kilog',
    '5 kg to bananas',
    '5 kg to km',
    '1 cup to g',
    '1 cup peanut butter',
    '1 cup sifted flour',
    '5 km flour',
    '2e15 m',
    '-300 c',
    '-5 K',
  ])('for %j', (query) => {
    expect(parseConversionQuery(query, UK)).toEqual([]);
  });

  test('from the 201st character', () => {
    expect(parseConversionQuery('5 ft to cm'.padEnd(200), UK)).toHaveLength(1);
    expect(parseConversionQuery('5 ft to cm'.padEnd(201), UK)).toEqual([]);
  });
});
