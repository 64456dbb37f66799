import type { ReactElement } from 'react';

import type { CardInteraction } from '@/components/cards/card-frame';
import { ConverterCardView } from '@/components/cards/converter-card-view';
import type { Conversion } from '@/domain/converter/conversion';
import type { ConverterCard } from '@/domain/dashboards/card';
import { useHaptics } from '@/hooks/use-haptics';
import { useLocale } from '@/hooks/use-locale';
import { useNumberFormat } from '@/hooks/use-number-format';
import { setCardConversion } from '@/store/cards-slice';
import { flushPendingWrites } from '@/store/flush-pending-writes';
import { useAppDispatch } from '@/store/store-hooks';

type DashboardConverterCardProps = CardInteraction & {
  card: ConverterCard;
  /** False disables the ruler. */
  isActive: boolean;
};

export function DashboardConverterCard({
  card,
  isActive,
  ...interaction
}: DashboardConverterCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const playHaptic = useHaptics();
  const formatOptions = useNumberFormat();
  const { regionCode } = useLocale();

  function handleRulerStep(conversion: Conversion): void {
    dispatch(setCardConversion({ cardId: card.id, conversion }));
    playHaptic('tick');
  }

  return (
    <ConverterCardView
      {...interaction}
      size={card.size}
      conversion={card}
      title={card.title}
      formatOptions={formatOptions}
      regionCode={regionCode}
      onRulerStep={isActive ? handleRulerStep : undefined}
      onRulerRelease={() => void dispatch(flushPendingWrites())}
    />
  );
}
