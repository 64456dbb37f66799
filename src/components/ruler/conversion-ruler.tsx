import type { ReactElement } from 'react';

import {
  getSideUnitId,
  getValueInUnit,
  pickConversion,
  type Conversion,
  type ConversionSide,
} from '@/domain/converter/conversion';
import { setSideValue } from '@/domain/converter/edit-conversion';
import type { Separators } from '@/domain/numbers/format-options';
import { getRulerMinimumValue } from '@/domain/ruler/ruler-range';
import { getUnit } from '@/domain/units/units';

import { Ruler } from './ruler';

type ConversionRulerProps = {
  conversion: Conversion;
  side: ConversionSide;
  spokenValue: string;
  separators: Separators;
  width: number;
  /** Without it the ruler is inactive. */
  onStep?: (conversion: Conversion) => void;
  onRelease?: () => void;
};

export function ConversionRuler({
  conversion,
  side,
  onStep,
  ...rulerProps
}: ConversionRulerProps): ReactElement {
  const unit = getUnit(getSideUnitId(conversion, side));
  const value = getValueInUnit(conversion, unit.id);
  return (
    <Ruler
      {...rulerProps}
      label={`${unit.name} ruler`}
      unit={unit}
      value={value}
      minimumValue={getRulerMinimumValue(unit.id, value)}
      isEnabled={onStep !== undefined}
      onStep={(nextValue) => onStep?.(setSideValue(pickConversion(conversion), side, nextValue))}
    />
  );
}
