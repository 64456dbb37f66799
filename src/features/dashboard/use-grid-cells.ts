import { useMemo } from 'react';

import { useCardDimensions } from '@/components/cards/use-card-dimensions';
import { useColumnCount } from '@/components/cards/use-column-count';
import type { CardSize } from '@/domain/dashboards/card';
import { getDashboardCards } from '@/domain/dashboards/card-list';
import { assignGridRows } from '@/domain/dashboards/grid-layout';
import { selectCards } from '@/store/cards-slice';
import { useAppSelector } from '@/store/store-hooks';
import { GRID_GAP } from '@/theme/metrics';

type SizedCard = { id: string; size: CardSize };

/** `top` and `bottom` are in points from the top of the grid. */
export type GridCell = SizedCard & { top: number; bottom: number };

export function hasSameIdAndSize(card: SizedCard, otherCard: SizedCard | undefined): boolean {
  return card.id === otherCard?.id && card.size === otherCard.size;
}

function hasSameLayout(cards: SizedCard[], otherCards: SizedCard[]): boolean {
  return (
    cards.length === otherCards.length &&
    cards.every((card, cardIndex) => hasSameIdAndSize(card, otherCards[cardIndex]))
  );
}

/** The cells of `dashboardId`, in order. A change to a card's value causes no render. */
export function useGridCells(dashboardId: string): GridCell[] {
  const cards = useAppSelector(
    (state): SizedCard[] => getDashboardCards(selectCards(state), dashboardId),
    hasSameLayout,
  );
  const columnCount = useColumnCount();
  const rowPitch = useCardDimensions('small').height + GRID_GAP;

  return useMemo(
    () =>
      assignGridRows(cards, columnCount).map(({ id, size, startRowIndex, endRowIndex }) => ({
        id,
        size,
        top: startRowIndex * rowPitch,
        bottom: endRowIndex * rowPitch - GRID_GAP,
      })),
    [cards, columnCount, rowPitch],
  );
}
