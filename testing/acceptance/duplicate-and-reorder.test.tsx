import { buildState } from '@testing/builders';
import { buildNumberedCards } from '@testing/dashboard-builders';
import { restartApp } from '@testing/render-app';
import { renderAppWithState } from '@testing/stored-state';

import { pressButton } from '../press-control';
import { chooseCardMenuItem, dropCard, getCardTitles } from '../screens/dashboard-screen';

describe('acceptance check 6: duplicate and reorder', () => {
  test('a duplicate dragged to the first position is still there after a restart', async () => {
    const cards = buildNumberedCards(['large', 'wide', 'small']);
    const services = await renderAppWithState(buildState({ cards }));

    await chooseCardMenuItem('Card 2', 'Duplicate');
    await pressButton('Edit');
    await dropCard(2, 0);
    await restartApp(services);

    expect(getCardTitles()).toEqual(['Card 2', 'Card 1', 'Card 2', 'Card 3']);
  });
});
