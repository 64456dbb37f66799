import fc from 'fast-check';

import type { FormatOptions } from '../numbers/format-options';
import { convertToBase, convertValue } from '../units/convert-value';
import { parseFieldTexts } from '../units/field-texts';
import { formatComputedValue, formatQuantity } from '../units/format-quantity';
import { parseConversionQuery } from '../units/parse-conversion-query';
import { getUnit, UNIT_IDS, UNITS, type UnitId } from '../units/units';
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

const unitIdArbitrary = fc.constantFrom(...UNIT_IDS);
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

/** The value that the formatted text stands for: `value` rounded to its displayed precision. */
function getDisplayedValue(value: number, unitId: UnitId, options: FormatOptions) {
  const unit = getUnit(unitId);
  return parseFieldTexts(formatComputedValue(value, unit, options).fieldTexts, unit);
}

test('every formatted finite quantity parses back to its displayed value', () => {
  const valueArbitrary = fc.oneof(
    createValueArbitrary(-12, 17),
    fc.double({ min: -1e300, max: 1e300, noNaN: true }),
  );
  fc.assert(
    fc.property(
      valueArbitrary,
      unitIdArbitrary,
      formatOptionsArbitrary,
      (value, unitId, options) => {
        const [quantity] = parseQuantity(formatQuantity(value, unitId, options), options);

        // In scientific notation, a compound unit is written in its largest field alone.
        const parsedValue = quantity ? convertValue(quantity.value, quantity.unitId, unitId) : NaN;
        const displayedValue = getDisplayedValue(value, unitId, options);
        expect(Math.abs(parsedValue - displayedValue)).toBeLessThanOrEqual(
          Math.abs(displayedValue) * 1e-14,
        );
      },
    ),
    { numRuns: 4000 },
  );
});

test('every formatted quantity within the input limits is the best match of its own text', () => {
  const valueArbitrary = createValueArbitrary(-12, 14);
  fc.assert(
    fc.property(
      valueArbitrary,
      unitIdArbitrary,
      formatOptionsArbitrary,
      (signedValue, unitId, options) => {
        const isTemperature = getUnit(unitId).categoryId === 'temperature';
        const value = isTemperature ? Math.abs(signedValue) : signedValue;

        const [match] = parseConversionQuery(formatQuantity(value, unitId, options), options);

        expect(match && convertToBase(match.value, match.fromUnitId)).toBe(
          convertToBase(getDisplayedValue(value, unitId, options), unitId),
        );
      },
    ),
    { numRuns: 4000 },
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
