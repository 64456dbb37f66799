import { screen } from '@testing-library/react-native';

import { doublePressButton, pressButton } from '@testing/press-control';
import { pressKeys } from '@testing/press-keys';
import { renderApp } from '@testing/render-app';
import { getCardLabels, getCardTitles } from '@testing/screens/dashboard-screen';

beforeEach(async () => {
  await renderApp({ initialUrl: '/quick-convert' });
  await pressButton('Temperature');
});

test('Add card puts the typed value on the dashboard', async () => {
  pressKeys('425');

  await pressButton('Add card');

  expect(getCardLabels()).toEqual([
    'Temperature: 425 degrees Fahrenheit is 218.33 degrees Celsius',
  ]);
});

test('a double tap on Add card adds one card', async () => {
  await doublePressButton('Add card');

  expect(getCardTitles()).toEqual(['Temperature']);
});

test('Add card rejects a value below absolute zero', async () => {
  pressKeys('±500');

  await pressButton('Add card');

  expect(screen.getByText('A card can’t be below absolute zero')).toBeOnTheScreen();
  expect(screen).toHavePathname('/converter');
});
