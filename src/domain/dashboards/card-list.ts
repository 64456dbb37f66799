import type { Card } from './card';
import { assignSortIndexes, insertAtSortIndex, sortBySortIndex } from './sort-index';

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

/** Removes the cards that match `isRemoved`, and closes the gaps in each dashboard's indexes. */
export function removeFromCardList(
  cards: readonly Card[],
  isRemoved: (card: Card) => boolean,
): Card[] {
  const remainingCards = cards.filter((card) => !isRemoved(card));
  const dashboardIds = new Set(remainingCards.map((card) => card.dashboardId));
  return [...dashboardIds].flatMap((dashboardId) =>
    assignSortIndexes(getDashboardCards(remainingCards, dashboardId)),
  );
}
