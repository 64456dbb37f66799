import { screen, userEvent } from '@testing-library/react-native';

import { buildReading, buildState, buildTracker, buildTrackerCard } from '@testing/builders';
import { buildNumberedCards } from '@testing/dashboard-builders';
import { doublePressButton, pressButton } from '@testing/press-control';
import { chooseCardMenuItem, getCard, getCardTitles } from '@testing/screens/dashboard-screen';
import { readStoredState, renderAppWithState } from '@testing/stored-state';

const STATE = buildState({ cards: buildNumberedCards(['small', 'small', 'wide']) });
const TRACKER_STATE = buildState({
  cards: [buildTrackerCard()],
  trackers: [buildTracker()],
  readings: [buildReading()],
});

test('Resize stores the chosen size', async () => {
  const services = await renderAppWithState(STATE);

  await chooseCardMenuItem('Card 2', 'Large');

  const { cards } = await readStoredState(services);
  expect(cards.map(({ size }) => size)).toEqual(['small', 'large', 'wide']);
});

test('Duplicate inserts the copy after the original', async () => {
  await renderAppWithState(STATE);

  await chooseCardMenuItem('Card 1', 'Duplicate');

  expect(getCardTitles()).toEqual(['Card 1', 'Card 1', 'Card 2', 'Card 3']);
});

test('a double tap on Duplicate makes one copy', async () => {
  await renderAppWithState(STATE);
  await userEvent.longPress(getCard('Card 3'));

  await doublePressButton('Duplicate');

  expect(getCardTitles()).toEqual(['Card 1', 'Card 2', 'Card 3', 'Card 3']);
});

test('Duplicate on a full dashboard names the limit', async () => {
  await renderAppWithState(buildState({ cards: buildNumberedCards(Array(40).fill('small')) }));

  await chooseCardMenuItem('Card 1', 'Duplicate');

  expect(screen.getByText(/A dashboard holds up to 40 cards/)).toBeOnTheScreen();
});

test('Remove deletes the card', async () => {
  await renderAppWithState(STATE);

  await chooseCardMenuItem('Card 2', 'Remove');

  expect(getCardTitles()).toEqual(['Card 1', 'Card 3']);
});

test('Undo restores a removed card at its index', async () => {
  await renderAppWithState(STATE);
  await chooseCardMenuItem('Card 2', 'Remove');

  await pressButton('Undo');

  expect(getCardTitles()).toEqual(['Card 1', 'Card 2', 'Card 3']);
});

test('Undo does not cover the keypad of the next screen', async () => {
  await renderAppWithState(STATE);
  await chooseCardMenuItem('Card 2', 'Remove');

  await pressButton(/^Card 1: /);

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('a removal that could not be written is not reported as a success', async () => {
  const { storage } = await renderAppWithState(STATE);
  storage.writeError = new Error('disk full');

  await chooseCardMenuItem('Card 2', 'Remove');

  expect(screen.getByText('Card removed, but not saved yet')).toBeOnTheScreen();
});

test('removing a tracker card keeps the tracker and its readings', async () => {
  const services = await renderAppWithState(TRACKER_STATE);

  await chooseCardMenuItem('Weight', 'Remove');

  expect(await readStoredState(services)).toEqual({ ...TRACKER_STATE, cards: [] });
});

test('Edit on a tracker card opens the tracker editor', async () => {
  await renderAppWithState(TRACKER_STATE);

  await chooseCardMenuItem('Weight', 'Edit');

  expect(screen).toHavePathnameWithParams('/tracker-editor?trackerId=tracker-1');
});
