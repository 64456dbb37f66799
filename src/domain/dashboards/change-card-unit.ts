import {
  isConversionBelowAbsoluteZero,
  type Conversion,
  type ConversionSide,
} from '../converter/conversion';
import { changeUnitKeepingNumber, changeUnitKeepingQuantity } from '../converter/edit-conversion';
import type { UnitId } from '../units/units';

/** Keeps the typed number, unless a card cannot hold the result: -40 °C converts to 233.15 K. */
export function changeCardUnit(
  conversion: Conversion,
  side: ConversionSide,
  unitId: UnitId,
): Conversion {
  const changedConversion = changeUnitKeepingNumber(conversion, side, unitId);
  return isConversionBelowAbsoluteZero(changedConversion)
    ? changeUnitKeepingQuantity(conversion, side, unitId)
    : changedConversion;
}
