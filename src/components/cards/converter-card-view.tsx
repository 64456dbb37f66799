import type { ReactElement } from 'react';

import type { Conversion } from '@/domain/converter/conversion';
import { formatInUnit, getConversionName } from '@/domain/converter/format-conversion';
import type { CardSize } from '@/domain/dashboards/card';
import type { FormatOptions } from '@/domain/numbers/format-options';
import { getSpokenText } from '@/domain/units/formatted-quantity';
import { getUnit, type UnitId } from '@/domain/units/units';

import { ConversionRuler } from '../ruler/conversion-ruler';
import { CardFrame, type CardInteraction } from './card-frame';
import { ConverterCardContent } from './converter-card-content';
import type { CardQuantity } from './converter-card-values';
import { useCardDimensions } from './use-card-dimensions';

type ConverterCardViewProps = CardInteraction & {
  size: CardSize;
  conversion: Conversion;
  /** Empty for the name of the ingredient or category. */
  title: string;
  formatOptions: FormatOptions;
  regionCode: string;
  /** Without it a large card's ruler is inactive. */
  onRulerStep?: (conversion: Conversion) => void;
  onRulerRelease?: () => void;
};

export function ConverterCardView({
  size,
  conversion,
  title,
  formatOptions,
  regionCode,
  onRulerStep,
  onRulerRelease,
  ...interaction
}: ConverterCardViewProps): ReactElement {
  const { innerWidth } = useCardDimensions(size);

  function formatSide(unitId: UnitId): CardQuantity {
    return {
      quantity: formatInUnit(conversion, unitId, formatOptions),
      unitName: getUnit(unitId).name,
    };
  }

  const from = formatSide(conversion.fromUnitId);
  const to = formatSide(conversion.toUnitId);
  const label = title || getConversionName(conversion, regionCode);
  return (
    <CardFrame
      {...interaction}
      size={size}
      spokenText={`${label}: ${getSpokenText(from.quantity)} is ${getSpokenText(to.quantity)}`}
      controls={
        size === 'large' && (
          <ConversionRuler
            conversion={conversion}
            side="from"
            spokenValue={getSpokenText(from.quantity)}
            separators={formatOptions}
            width={innerWidth}
            onStep={onRulerStep}
            onRelease={onRulerRelease}
          />
        )
      }
    >
      <ConverterCardContent
        size={size}
        categoryId={conversion.categoryId}
        label={label}
        from={from}
        to={to}
      />
    </CardFrame>
  );
}
