import { screen, userEvent } from '@testing-library/react-native';

import { buildReading, buildState, buildTracker } from '@testing/builders';
import { buildNumberedCards, buildNumberedTrackers } from '@testing/dashboard-builders';
import { doublePressButton, pressButton, pressControl } from '@testing/press-control';
import { getCardLabels, getCardTitles } from '@testing/screens/dashboard-screen';
import { readStoredState, renderAppWithState } from '@testing/stored-state';

function renderNewCard(state = buildState()) {
  return renderAppWithState(state, { initialUrl: '/card-editor' });
}

describe('a converter card', () => {
  test('starts with the usual units of its category', async () => {
    await renderNewCard();

    await pressButton('Temperature');

    expect(screen.getByLabelText(/^Temperature: /)).toHaveAccessibleName(
      'Temperature: 350 degrees Fahrenheit is 176.67 degrees Celsius',
    );
  });

  test('is added last, with the chosen units and size', async () => {
    const services = await renderNewCard(buildState({ cards: buildNumberedCards(['small']) }));
    await pressButton('Length');
    await pressButton('To unit: Centimetres');
    await pressControl('radio', 'Metres');
    await pressButton('Choose size');
    await pressButton('Large');

    await pressButton('Add card');

    expect((await readStoredState(services)).cards[1]).toMatchObject({
      sortIndex: 1,
      size: 'large',
      fromUnitId: 'foot-inch',
      toUnitId: 'meter',
    });
  });

  test('can convert cups of an ingredient to grams', async () => {
    await renderNewCard();
    await pressButton('Volume');

    await pressButton('Ingredient: None');
    await pressControl('radio', 'Plain flour');
    await pressButton('Choose size');
    await pressButton('Add card');

    expect(getCardLabels()).toEqual(['Plain flour: 1 US cup is about 125 grams']);
  });

  test('offers no ingredient for a length', async () => {
    await renderNewCard();

    await pressButton('Length');

    expect(screen.queryByLabelText(/^Ingredient/)).toBeNull();
  });

  test('keeps its title after going back a step', async () => {
    await renderNewCard();
    await pressButton('Length');
    await userEvent.paste(screen.getByLabelText('Title (optional)'), 'Shelf');
    await pressButton('Choose size');

    await pressButton('Back');

    expect(screen.getByLabelText('Title (optional)')).toHaveDisplayValue('Shelf');
  });

  test('keeps its units when its category is chosen again', async () => {
    await renderNewCard();
    await pressButton('Temperature');
    await pressButton('Swap units');
    await pressButton('Back');

    await pressButton('Temperature');

    expect(screen.getByLabelText('From unit: Degrees Celsius')).toBeOnTheScreen();
  });

  test('is added once by a double tap', async () => {
    await renderNewCard();
    await pressButton('Length');
    await pressButton('Choose size');

    await doublePressButton('Add card');

    expect(getCardTitles()).toEqual(['Length']);
  });
});

describe('a tracker card', () => {
  test('can show an existing tracker', async () => {
    const services = await renderNewCard(
      buildState({ trackers: [buildTracker()], readings: [buildReading()] }),
    );
    await pressControl('radio', 'Tracker');

    await pressButton('Weight, 80 kilograms, 1 reading');
    await pressButton('Add card');

    expect(await readStoredState(services)).toMatchObject({
      cards: [{ kind: 'tracker', trackerId: 'tracker-1' }],
      trackers: [{ id: 'tracker-1' }],
    });
  });

  test('can create another tracker', async () => {
    await renderNewCard(buildState({ trackers: [buildTracker()] }));
    await pressControl('radio', 'Tracker');

    await pressButton('New tracker');
    await pressButton('Height');
    await pressButton('Choose size');
    await pressButton('Add card');

    expect(getCardTitles()).toEqual(['Height']);
  });

  test('can create the first tracker', async () => {
    await renderNewCard();
    await pressControl('radio', 'Tracker');

    await pressButton('Waist');
    await pressButton('Choose size');
    await pressButton('Add card');

    expect(getCardLabels()).toEqual(['Waist: no readings yet']);
  });

  test('creates no tracker when the sheet closes before the last step', async () => {
    const services = await renderNewCard();
    await pressControl('radio', 'Tracker');
    await pressButton('Choose size');

    await pressButton('Close');

    expect((await readStoredState(services)).trackers).toEqual([]);
  });

  test('needs a name for a custom tracker', async () => {
    await renderNewCard();
    await pressControl('radio', 'Tracker');
    await pressButton('Custom');

    await pressButton('Choose size');

    expect(screen.getByRole('alert')).toHaveTextContent('Give the tracker a name');
  });

  test('shows the limit instead of New tracker at 100 trackers', async () => {
    await renderNewCard(buildState({ trackers: buildNumberedTrackers(100) }));

    await pressControl('radio', 'Tracker');

    expect(screen.getByText(/You can have up to 100 trackers/)).toBeOnTheScreen();
    expect(screen.queryByText('New tracker')).toBeNull();
  });
});

test('a full dashboard shows the limit instead of the form', async () => {
  await renderNewCard(buildState({ cards: buildNumberedCards(Array(40).fill('small')) }));

  expect(screen.getByText(/A dashboard holds up to 40 cards/)).toBeOnTheScreen();
  expect(screen.queryByText('What do you convert?')).toBeNull();
});
