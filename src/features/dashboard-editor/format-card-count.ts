export function formatCardCount(cardCount: number): string {
  return cardCount === 1 ? '1 card' : `${cardCount} cards`;
}
