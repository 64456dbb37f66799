import { screen, userEvent } from '@testing-library/react-native';

import { buildConverterCard, buildState } from '@testing/builders';
import { buildNumberedCards, buildNumberedDashboards } from '@testing/dashboard-builders';
import { pressButton } from '@testing/press-control';
import { chooseCardMenuItem, getCard, getCardTitles } from '@testing/screens/dashboard-screen';
import { readStoredState, renderAppWithState } from '@testing/stored-state';

const CARDS = buildNumberedCards(['small', 'wide']);

async function moveFirstCard(destinationCardCount: number) {
  const destinationCards = Array.from({ length: destinationCardCount }, (_, sortIndex) =>
    buildConverterCard({ id: `other-${sortIndex}`, dashboardId: 'dashboard-2', sortIndex }),
  );
  const services = await renderAppWithState(
    buildState({ dashboards: buildNumberedDashboards(2), cards: [...CARDS, ...destinationCards] }),
  );
  await chooseCardMenuItem('Card 1', 'Move to dashboard');
  await pressButton('Dashboard 2');
  return services;
}

test('moves the card to the end of the other dashboard', async () => {
  const { cards } = await readStoredState(await moveFirstCard(3));

  expect(cards.filter(({ title }) => title === 'Card 1')).toEqual([
    { ...CARDS[0], dashboardId: 'dashboard-2', sortIndex: 3 },
  ]);
});

test('Undo returns the card to its index', async () => {
  await moveFirstCard(3);

  await pressButton('Undo');

  expect(getCardTitles()).toEqual(['Card 1', 'Card 2']);
});

test('a full dashboard rejects the card and names the limit', async () => {
  await moveFirstCard(40);

  expect(getCardTitles()).toEqual(['Card 1', 'Card 2']);
  expect(screen.getByText(/A dashboard holds up to 40 cards/)).toBeOnTheScreen();
});

test('is not offered with one dashboard', async () => {
  await renderAppWithState(buildState({ cards: CARDS }));

  await userEvent.longPress(getCard('Card 1'));

  expect(screen.queryByText('Move to dashboard')).toBeNull();
});
