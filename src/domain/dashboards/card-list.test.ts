import { buildConverterCard } from '@testing/builders';
import { buildNumberedCards } from '@testing/dashboard-builders';

import { insertIntoCardList, renumberCards } from './card-list';

test.each([
  [-1, ['card-2', 'card-1', 'card-3']],
  [2, ['card-1', 'card-3', 'card-2']],
  [9, ['card-1', 'card-3', 'card-2']],
])('moving card-2 to index %i gives %j', (sortIndex, expectedIds) => {
  const cards = buildNumberedCards(['small', 'wide', 'large']);

  const movedCards = insertIntoCardList(cards, { ...cards[1], sortIndex });

  expect(movedCards.map(({ id }) => id)).toEqual(expectedIds);
});

test('renumbering removes the gaps and ties of each dashboard', () => {
  const cards = [
    buildConverterCard({ dashboardId: 'first', sortIndex: 7 }),
    buildConverterCard({ dashboardId: 'second', sortIndex: 4 }),
    buildConverterCard({ dashboardId: 'first', sortIndex: 2 }),
    buildConverterCard({ dashboardId: 'second', sortIndex: 4 }),
  ];

  expect(renumberCards(cards).map(({ sortIndex }) => sortIndex)).toEqual([1, 0, 0, 1]);
});
