import { screen } from '@testing-library/react-native';

import { buildConverterCard, buildState } from '@testing/builders';
import { doublePressButton, pressButton } from '@testing/press-control';
import { renderApp } from '@testing/render-app';
import { getCardTitles } from '@testing/screens/dashboard-screen';
import { readStoredState, renderAppWithState } from '@testing/stored-state';

test('"Start from a template" fills the current dashboard', async () => {
  await renderApp();

  await pressButton('Start from a template');
  await pressButton('Travel');
  await pressButton('Use Travel');

  expect(screen.getByRole('heading', { name: 'My dashboard' })).toBeOnTheScreen();
  expect(getCardTitles()).toEqual([
    'Distance',
    'Weather',
    'Speed',
    'Luggage',
    'Fuel',
    'Fuel economy',
  ]);
});

test('a double tap adds the cards once', async () => {
  const services = await renderApp({ initialUrl: '/templates' });

  await doublePressButton('Use Everyday');

  expect((await readStoredState(services)).cards).toHaveLength(6);
});

test('returns to a dashboard that already has cards', async () => {
  await renderAppWithState(buildState({ cards: [buildConverterCard()] }), {
    initialUrl: '/templates',
  });

  expect(screen).toHavePathname('/');
});
