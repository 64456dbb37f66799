import type { Card } from './card';
import { insertAtSortIndex, setSortIndex, sortBySortIndex } from './sort-index';

/** The cards of `dashboardId`, in display order. */
export function getDashboardCards(cards: readonly Card[], dashboardId: string): Card[] {
  return sortBySortIndex(cards.filter((card) => card.dashboardId === dashboardId));
}

/** Inserts or moves `card` to its `sortIndex` in its dashboard. */
export function insertIntoCardList(cards: readonly Card[], card: Card): Card[] {
  return [
    ...cards.filter(({ dashboardId }) => dashboardId !== card.dashboardId),
    ...insertAtSortIndex(getDashboardCards(cards, card.dashboardId), card),
  ];
}

/** Makes the sort indexes of each dashboard count from 0 with no gap. The order is unchanged. */
export function renumberCards(cards: readonly Card[]): Card[] {
  const countsByDashboardId = new Map<string, number>();
  const sortIndexesByCard = new Map<Card, number>();
  for (const card of sortBySortIndex(cards)) {
    const sortIndex = countsByDashboardId.get(card.dashboardId) ?? 0;
    sortIndexesByCard.set(card, sortIndex);
    countsByDashboardId.set(card.dashboardId, sortIndex + 1);
  }
  return cards.map((card) => setSortIndex(card, sortIndexesByCard.get(card) ?? 0));
}
