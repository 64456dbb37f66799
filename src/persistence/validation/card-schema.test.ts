import * as fc from 'fast-check';
import * as v from 'valibot';

import { applyKey } from '@/domain/keypad/apply-key';
import { createKeypadState } from '@/domain/keypad/keypad-state';
import { normalizeFieldTexts } from '@/domain/keypad/normalize-field-texts';
import { createInputFieldTexts } from '@/domain/units/field-texts';
import { UNITS } from '@/domain/units/units';
import { buildConverterCard } from '@testing/builders';
import { parseKeySequence } from '@testing/key-sequence';

import { CARD_SCHEMA } from './card-schema';

const unitArbitrary = fc.oneof(
  fc.constantFrom(...UNITS),
  fc.constantFrom(...UNITS.filter(({ compoundFields }) => compoundFields !== undefined)),
);
const keySequenceArbitrary = fc
  .array(fc.constantFrom(...'0179.±⌫C/→½⅜', '1000000000000000', '999999999999'), {
    maxLength: 20,
    size: 'max',
  })
  .map((parts) => parts.join(''));

test('accepts every input that the keypad can produce, finished or not', () => {
  fc.assert(
    fc.property(unitArbitrary, keySequenceArbitrary, (unit, keySequence) => {
      const { fieldTexts: typedTexts } = parseKeySequence(keySequence).reduce(
        (state, { key }) => applyKey(state, key, unit) ?? state,
        createKeypadState(createInputFieldTexts(1, unit)),
      );

      for (const fieldTexts of [typedTexts, normalizeFieldTexts(typedTexts, unit)]) {
        const input = { unitId: unit.id, fieldTexts };
        const card = buildConverterCard({ fromUnitId: unit.id, toUnitId: unit.id, input });
        expect(v.is(CARD_SCHEMA, card)).toBe(true);
      }
    }),
    { numRuns: 1000 },
  );
});
