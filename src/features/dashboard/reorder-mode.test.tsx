import { act, screen, userEvent } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { buildState } from '@testing/builders';
import { buildNumberedCards } from '@testing/dashboard-builders';
import { describeOnPlatform } from '@testing/describe-on-platform';
import { dragPanGesture } from '@testing/gestures';
import { performAccessibilityAction, pressButton } from '@testing/press-control';
import { dropCard, getCard, getCardTitles } from '@testing/screens/dashboard-screen';
import { renderAppWithState } from '@testing/stored-state';

const STATE = buildState({ cards: buildNumberedCards(['large', 'small', 'wide']) });

async function renderReorderMode() {
  await renderAppWithState(STATE);
  await pressButton('Edit');
}

test('cards cannot be dragged outside reorder mode', async () => {
  await renderAppWithState(STATE);

  await dropCard(2, 0);

  expect(getCardTitles()).toEqual(['Card 1', 'Card 2', 'Card 3']);
});

test('a tap opens no card', async () => {
  await renderReorderMode();

  await userEvent.press(getCard('Card 2'));

  expect(screen).toHavePathname('/');
});

test('the ruler is inactive', async () => {
  await renderReorderMode();

  await dragPanGesture('Kilograms ruler', { translationX: -36 });

  expect(getCard('Card 1')).toHaveAccessibleName('Card 1: 20 kilograms is 44.09 pounds');
});

test.each([
  ['Move earlier', ['Card 2', 'Card 1', 'Card 3']],
  ['Move later', ['Card 1', 'Card 3', 'Card 2']],
])('a screen reader can %s', async (actionName, expectedTitles) => {
  await renderReorderMode();

  await performAccessibilityAction(getCard('Card 2'), actionName);

  expect(getCardTitles()).toEqual(expectedTitles);
});

test.each([
  ['Card 1', 'Move later'],
  ['Card 3', 'Move earlier'],
])('%s, at an end of the grid, offers only %s', async (title, actionName) => {
  await renderReorderMode();

  expect(getCard(title).props.accessibilityActions).toEqual([
    { name: actionName, label: actionName },
  ]);
});

test('Done leaves reorder mode', async () => {
  await renderReorderMode();

  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

describe('the menu button of a card', () => {
  beforeEach(async () => {
    await renderAppWithState(buildState({ cards: buildNumberedCards(['small']) }));
    await pressButton('Edit');
    await pressButton('Card menu');
  });

  test('changes the grid without leaving reorder mode', async () => {
    await pressButton('Duplicate');

    expect(screen.getAllByRole('button', { name: 'Card menu' })).toHaveLength(2);
  });

  test('leaves reorder mode when it opens the editor', async () => {
    await pressButton('Edit');
    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  });

  test('leaves reorder mode when it removes the last card', async () => {
    await pressButton('Remove');

    expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  });
});

describeOnPlatform('android', () => {
  test('the back button leaves reorder mode', async () => {
    await renderReorderMode();

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  });
});

describeOnPlatform('ios', () => {
  test('a swipe from the left edge leaves reorder mode', async () => {
    await renderReorderMode();

    await dragPanGesture('reorder-exit-swipe', { translationX: 120 });

    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  });
});
