import { useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useState, type ReactElement } from 'react';

import { DashboardRedirect } from '@/components/screen/dashboard-redirect';
import {
  isConversionBelowAbsoluteZero,
  pickConversion,
  type Conversion,
} from '@/domain/converter/conversion';
import type { ConverterCard } from '@/domain/dashboards/card';
import { selectCardById, setCardConversion } from '@/store/cards-slice';
import { flushPendingWrites } from '@/store/flush-pending-writes';
import { useAppDispatch, useAppSelector } from '@/store/store-hooks';

import { Converter } from './converter';

function CardConverter({ card }: { card: ConverterCard }): ReactElement {
  const dispatch = useAppDispatch();
  const [initialConversion] = useState(() => pickConversion(card));

  const flushWrites = useCallback(() => void dispatch(flushPendingWrites()), [dispatch]);
  useEffect(() => flushWrites, [flushWrites]);

  function saveConversion(conversion: Conversion): void {
    // Typing -500 °C passes through -50, which the card must not keep either.
    const input = isConversionBelowAbsoluteZero(conversion)
      ? initialConversion.input
      : conversion.input;
    dispatch(setCardConversion({ cardId: card.id, conversion: { ...conversion, input } }));
  }

  return (
    <Converter
      title={card.title}
      initialConversion={initialConversion}
      onChange={saveConversion}
      onRulerRelease={flushWrites}
    />
  );
}

export function CardConverterScreen(): ReactElement {
  const { cardId } = useLocalSearchParams<{ cardId: string }>();
  const card = useAppSelector((state) => selectCardById(state, cardId));
  return card?.kind === 'converter' ? (
    <CardConverter key={card.id} card={card} />
  ) : (
    <DashboardRedirect />
  );
}
