import type { QuantityInput } from '../converter/conversion';
import type { UnitLookupOptions } from './find-unit-ids';

/** `value` is in the unit of the last field, and `fieldTexts` keeps a fraction as it was typed. */
export type ParsedQuantity = QuantityInput & { value: number };

export type ParseOptions = UnitLookupOptions & { decimalSeparator: string };
