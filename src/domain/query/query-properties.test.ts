import fc from 'fast-check';

import { formatQuantity } from '../units/format-quantity';
import { parseConversionQuery } from '../units/parse-conversion-query';
import { getUnit, UNIT_IDS, UNITS } from '../units/units';
import { interpretQuery } from './interpret-query';
import { parseQuantity } from './parse-quantity';

const UK = { regionCode: 'GB', decimalSeparator: '.' };
const LOCALES = [
  { regionCode: 'GB', decimalSeparator: '.', groupingSeparator: ',' },
  { regionCode: 'US', decimalSeparator: '.', groupingSeparator: ',' },
  { regionCode: 'DE', decimalSeparator: ',', groupingSeparator: '.' },
  { regionCode: 'FR', decimalSeparator: ',', groupingSeparator: '\u202f' },
  { regionCode: 'SE', decimalSeparator: ',', groupingSeparator: '\u00a0' },
  { regionCode: 'CH', decimalSeparator: '.', groupingSeparator: '’' },
  { regionCode: 'EG', decimalSeparator: '٫', groupingSeparator: '٬' },
];
const QUERY_TOKENS = [
  ...UNITS.map((unit) => unit.symbol),
  ...`0 1 2 11 000 1e9 1e999 e- ½ 1/2 . , : / - ' " ( ) = -> to in of a and half per flour butter stick metric`.split(
    ' ',
  ),
  'how many',
];

const formatOptionsArbitrary = fc
  .tuple(fc.constantFrom(...LOCALES), fc.constantFrom('auto' as const, 0, 1, 2, 3, 4, 5, 6))
  .map(([locale, decimalPlaces]) => ({ ...locale, decimalPlaces }));

function createValueArbitrary(minExponent: number, maxExponent: number) {
  return fc
    .tuple(
      fc.constantFrom(1, -1),
      fc.integer({ min: 1e8, max: 1e9 - 1 }),
      fc.integer({ min: minExponent, max: maxExponent }),
    )
    .map(([sign, digits, exponent]) => sign * digits * 10 ** (exponent - 8));
}

/** Inches are fractional only when they are written with a fraction. */
function removeNotation(unitId: string | undefined) {
  return unitId?.replace('fractional-', '');
}

test('every formatted finite quantity parses to a value that formats the same', () => {
  const valueArbitrary = fc.oneof(
    createValueArbitrary(-12, 17),
    fc.double({ min: -1e300, max: 1e300, noNaN: true }),
  );
  fc.assert(
    fc.property(
      valueArbitrary,
      fc.constantFrom(...UNIT_IDS),
      formatOptionsArbitrary,
      (value, unitId, options) => {
        const text = formatQuantity(value, unitId, options);

        const [quantity] = parseQuantity(text, options);

        expect(removeNotation(quantity?.unitId)).toBe(removeNotation(unitId));
        expect(formatQuantity(quantity?.value ?? NaN, unitId, options).replace('≈ ', '')).toBe(
          text.replace('≈ ', ''),
        );
      },
    ),
    { numRuns: 10_000 },
  );
});

test('every formatted quantity within the input limits is a query for itself', () => {
  fc.assert(
    fc.property(
      createValueArbitrary(-12, 14),
      fc.constantFrom(...UNIT_IDS),
      formatOptionsArbitrary,
      (signedValue, unitId, options) => {
        const value =
          getUnit(unitId).categoryId === 'temperature' ? Math.abs(signedValue) : signedValue;
        const text = formatQuantity(value, unitId, options);
        const [quantity] = parseQuantity(text, options);

        expect(parseConversionQuery(text, options)[0]).toMatchObject({
          value: quantity?.value,
          fromUnitId: quantity?.unitId,
        });
      },
    ),
    { numRuns: 5000 },
  );
});

test.each([
  ['characters', fc.string({ unit: 'binary', maxLength: 200 })],
  [
    'query tokens',
    fc
      .array(
        fc.tuple(fc.oneof(fc.constantFrom(...QUERY_TOKENS), fc.nat(99)), fc.constantFrom('', ' ')),
        { maxLength: 8 },
      )
      .map((tokens) => tokens.flat().join('')),
  ],
])('10,000 strings of random %s never throw', (_, queryArbitrary) => {
  fc.assert(
    fc.property(queryArbitrary, (query) => {
      expect(() => [parseConversionQuery(query, UK), interpretQuery(query, UK)]).not.toThrow();
    }),
    { numRuns: 10_000 },
  );
});
