import * as v from 'valibot';

import type { Conversion } from '@/domain/converter/conversion';
import { canUseUnit, CONVERSION_ENTRIES } from '@/persistence/validation/conversion-schema';

function hasConvertibleUnits(conversion: Conversion): boolean {
  const { fromUnitId, toUnitId, input } = conversion;
  return [fromUnitId, toUnitId, input.unitId].every((unitId) => canUseUnit(conversion, unitId));
}

const PARAMS_SCHEMA = v.object({
  conversion: v.pipe(
    v.string(),
    v.parseJson(),
    v.object(CONVERSION_ENTRIES),
    v.check(hasConvertibleUnits),
  ),
});

/** Returns null for invalid `params`, which a link from outside the app can carry. */
export function parseConverterParams(params: unknown): Conversion | null {
  const { success, output } = v.safeParse(PARAMS_SCHEMA, params);
  return success ? output.conversion : null;
}
