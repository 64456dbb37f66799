import * as v from 'valibot';

import { CARD_SIZES, MAX_CARD_TITLE_LENGTH, type Card } from '@/domain/dashboards/card';

import { canUseUnit, CONVERSION_ENTRIES } from './conversion-schema';
import {
  createTextSchema,
  FINITE_NUMBER_SCHEMA,
  KEY_ID_SCHEMA,
  NON_NEGATIVE_INTEGER_SCHEMA,
} from './field-schemas';

const PLACEMENT_ENTRIES = {
  id: KEY_ID_SCHEMA,
  dashboardId: KEY_ID_SCHEMA,
  size: v.picklist(CARD_SIZES),
  sortIndex: NON_NEGATIVE_INTEGER_SCHEMA,
};

const CONVERTER_CARD_SCHEMA = v.pipe(
  v.object({
    ...PLACEMENT_ENTRIES,
    kind: v.literal('converter'),
    title: createTextSchema(MAX_CARD_TITLE_LENGTH),
    ...CONVERSION_ENTRIES,
    lastValue: v.nullable(FINITE_NUMBER_SCHEMA),
  }),
  v.forward(
    v.check((card) => canUseUnit(card, card.fromUnitId)),
    ['fromUnitId'],
  ),
  v.forward(
    v.check((card) => canUseUnit(card, card.toUnitId)),
    ['toUnitId'],
  ),
  v.forward(
    v.check((card) => canUseUnit(card, card.input.unitId)),
    ['input'],
  ),
);

export const CARD_SCHEMA: v.GenericSchema<unknown, Card> = v.variant('kind', [
  CONVERTER_CARD_SCHEMA,
  v.object({ ...PLACEMENT_ENTRIES, kind: v.literal('tracker'), trackerId: KEY_ID_SCHEMA }),
]);
