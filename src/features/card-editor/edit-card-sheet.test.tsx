import { screen, userEvent } from '@testing-library/react-native';

import { buildConverterCard, buildState } from '@testing/builders';
import { pressButton, pressControl } from '@testing/press-control';
import { chooseCardMenuItem, getCardLabels } from '@testing/screens/dashboard-screen';
import { renderAppWithState } from '@testing/stored-state';

async function renderEditCard() {
  const services = await renderAppWithState(buildState({ cards: [buildConverterCard()] }));
  await chooseCardMenuItem('Weight', 'Edit');
  return services;
}

test('saves a trimmed title', async () => {
  await renderEditCard();

  await userEvent.paste(screen.getByLabelText('Title (optional)'), ' Suitcase ');
  await pressButton('Save');

  expect(getCardLabels()).toEqual(['Suitcase: 20 kilograms is 44.09 pounds']);
});

test('saves a new target unit', async () => {
  await renderEditCard();

  await pressButton('To unit: Pounds');
  await pressControl('radio', 'Grams');
  await pressButton('Save');

  expect(getCardLabels()).toEqual(['Weight: 20 kilograms is 20,000 grams']);
});

test('a swap keeps the quantity', async () => {
  await renderEditCard();

  await pressButton('Swap units');
  await pressButton('Save');

  expect(getCardLabels()).toEqual(['Weight: 44.09 pounds is 20 kilograms']);
});

test('closing discards the changes after a confirmation', async () => {
  const { dialogs } = await renderEditCard();
  await pressButton('Swap units');

  await pressButton('Close');

  expect(dialogs.requests).toMatchObject([{ title: 'Discard changes?' }]);
  expect(getCardLabels()).toEqual(['Weight: 20 kilograms is 44.09 pounds']);
});

test('returns to the dashboard when cardId is unknown', async () => {
  await renderAppWithState(buildState(), { initialUrl: '/card-editor?cardId=removed' });

  expect(screen).toHavePathname('/');
});
