import { parseQuantity } from './parse-quantity';

const UK = { regionCode: 'GB', decimalSeparator: '.' };
const GERMANY = { regionCode: 'DE', decimalSeparator: ',' };

describe('numbers', () => {
  test.each([
    ['90.6 kg', 90.6],
    ['.5 kg', 0.5],
    ['05 kg', 5],
    ['1,500 kg', 1500],
    ['1.500 kg', 1.5],
    ['1,5 kg', 1.5],
    ['0,500 kg', 0.5],
    ['1,234,567.8 kg', 1234567.8],
    ['1.234.567,8 kg', 1234567.8],
    ['12,34,567 kg', 1234567],
    ['1 234 kg', 1234],
    ['1’234.5 kg', 1234.5],
    ['1.5e3 kg', 1500],
    ['1.5E-3 kg', 0.0015],
    ['1.5 x 10^3 kg', 1500],
    ['1.5×10⁻³ kg', 0.0015],
    ['−5 kg', -5],
    ['+5 kg', 5],
    ['-0 kg', 0],
    ['≈ 5 kg', 5],
    ['５ｋｇ', 5],
    ['\u200e5\u00a0kg\n', 5],
  ])('reads %j as %d on a decimal-point device', (text, expectedValue) => {
    expect(parseQuantity(text, UK)).toMatchObject([{ value: expectedValue, unitId: 'kilogram' }]);
  });

  test.each([
    ['1,5 kg', 1.5],
    ['1,500 kg', 1.5],
    ['1.500 kg', 1500],
    ['1.5 kg', 1.5],
    ['0.500 kg', 0.5],
    ['1,234,567 kg', 1234567],
  ])('reads %j as %d on a decimal-comma device', (text, expectedValue) => {
    expect(parseQuantity(text, GERMANY)).toMatchObject([{ value: expectedValue }]);
  });

  test.each([
    ['1 1/2 lb', '1 1/2'],
    ['1-1/2 lb', '1 1/2'],
    ['1½ lb', '1 1/2'],
    ['1-½ lb', '1 1/2'],
    ['⅔ lb', '2/3'],
    ['2 / 3 lb', '2/3'],
    ['-¾ lb', '-3/4'],
  ])('keeps the fraction of %j as %j', (text, expectedFieldText) => {
    expect(parseQuantity(text, UK)).toMatchObject([{ fieldTexts: [expectedFieldText] }]);
  });
});

describe('compound quantities', () => {
  test.each([
    `5'11"`,
    '5’11”',
    '5′ 11″',
    "5'11''",
    "5'11",
    `5' - 11"`,
    '5ft11',
    '5 foot 11',
    '5-foot-11',
    '5 ft. 11 in.',
    '5ft.11in',
    '5 feet, 11 inches',
    '5 FEET AND 11 INS',
  ])('reads %j as 5 ft 11 in', (text) => {
    expect(parseQuantity(text, UK)).toEqual([
      { value: 71, unitId: 'foot-inch', fieldTexts: ['5', '11'] },
    ]);
  });

  test.each([
    ['12 st 8 lb', 176, 'stone-pound'],
    ['12st 6.5lb', 174.5, 'stone-pound'],
    ['7lb8oz', 120, 'pound-ounce'],
    [`9'-7 3/8"`, 115.375, 'foot-fractional-inch'],
    ['-2 ft 6 in', -30, 'foot-inch'],
    ['1h30', 90, 'hour-minute'],
    ['1h 30m', 90, 'hour-minute'],
    ['3m 20s', 200, 'hour-minute-second'],
    ['1m80', 180, 'centimeter'],
    ['1 cup + 2 tbsp', 18, 'us-tablespoon'],
    ["12°30'", 750, 'arcminute'],
    ['1:52:08', 6728, 'hour-minute-second'],
    ['1:30 h', 90, 'hour-minute'],
    ['5:30 min', 330, 'hour-minute-second'],
    ['5:30/km', 330, 'pace-per-kilometer'],
    [`5'30"/km`, 330, 'pace-per-kilometer'],
    ['5 min 30 s per km', 330, 'pace-per-kilometer'],
    ['5.5 min/km', 330, 'pace-per-kilometer'],
    ['8:00 min/mile', 480, 'pace-per-mile'],
    ['8 minute mile', 480, 'pace-per-mile'],
  ])('reads %j as %d %s', (text, value, unitId) => {
    expect(parseQuantity(text, UK)).toMatchObject([{ value, unitId }]);
  });

  test('carries a full lower field into the upper one', () => {
    expect(parseQuantity('5 ft 14 in', UK)).toMatchObject([{ fieldTexts: ['6', '2'] }]);
  });
});

describe('ambiguous text', () => {
  test.each([
    ['5ft2', ['foot-inch', 'square-foot']],
    ['5 ft 2', ['foot-inch']],
    ['5 ft²', ['square-foot']],
    ['500 ft2', ['square-foot']],
    ['1:30', ['hour-minute', 'hour-minute-second']],
    ['24:37', ['hour-minute-second', 'hour-minute']],
  ])('reads %j as %j', (text, expectedUnitIds) => {
    expect(parseQuantity(text, UK).map(({ unitId }) => unitId)).toEqual(expectedUnitIds);
  });

  test('returns only meanings in categoryIds', () => {
    expect(parseQuantity('5ft2', { ...UK, categoryIds: ['area'] })).toMatchObject([
      { value: 5, unitId: 'square-foot' },
    ]);
  });
});

test.each([
  '',
  '5',
  'kg',
  '5 kg x',
  '1.2.3 m',
  '1,23,4 m',
  '1/0 cup',
  '1.5/2 cup',
  '2-3 cups',
  '5 2 ft',
  '10² m',
  '10^2 m',
  '5 ft - 3 in',
  '5 kg + 3 kg',
  '3 in 5 ft',
  '5 ft 4 cm',
  '5 ft 4 kg',
  '5:75/km',
  '1:52:08 kg',
  '1e999 m',
])('rejects %j', (text) => {
  expect(parseQuantity(text, UK)).toEqual([]);
});
