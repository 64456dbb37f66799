import * as v from 'valibot';

import { isTimestamp } from '@/domain/timestamp';
import { CATEGORY_IDS } from '@/domain/units/category-id';
import { UNIT_IDS } from '@/domain/units/units';

import { isFiniteNumber, isId, isTextWithin } from './field-rules';

/** For an id that is also part of a route or a storage key, or is the key of an object. */
export const KEY_ID_SCHEMA = v.pipe(
  v.custom<string>(isId),
  v.regex(/^[\w-]+$/),
  v.check((id) => !(id in Object.prototype)),
);

export const FINITE_NUMBER_SCHEMA = v.custom<number>(isFiniteNumber);
export const TIMESTAMP_SCHEMA = v.custom<string>(isTimestamp);
export const NON_NEGATIVE_INTEGER_SCHEMA = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
export const CATEGORY_ID_SCHEMA = v.picklist(CATEGORY_IDS);
export const UNIT_ID_SCHEMA = v.picklist(UNIT_IDS);

export function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.custom<string>((value) => isTextWithin(value, maxLength));
}

export function createNameSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(createTextSchema(maxLength), v.nonEmpty());
}
