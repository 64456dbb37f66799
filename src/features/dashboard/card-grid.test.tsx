import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { advanceTime } from '@testing/advance-time';
import { buildState, buildTracker, buildTrackerCard } from '@testing/builders';
import { buildNumberedCards, buildNumberedDashboards } from '@testing/dashboard-builders';
import { dragPanGesture, fireLayout } from '@testing/gestures';
import { performAccessibilityAction, pressButton } from '@testing/press-control';
import { chooseCardMenuItem, getCard } from '@testing/screens/dashboard-screen';
import { readStoredState, renderAppWithState } from '@testing/stored-state';

const LAUNCH_ANIMATION_DURATION_MS = 500;
const RULER_STATE = buildState({
  trackers: [buildTracker()],
  cards: [...buildNumberedCards(['large', 'small', 'small']), buildTrackerCard({ sortIndex: 3 })],
});

function countMountedCards() {
  return screen.getAllByTestId('dashboard-card', { includeHiddenElements: true }).length;
}

async function switchToFullDashboard() {
  const state = buildState({
    dashboards: buildNumberedDashboards(2),
    activeDashboardId: 'dashboard-2',
    cards: buildNumberedCards(Array(40).fill('small')),
  });
  await renderAppWithState(state, { initialUrl: '/dashboards' });
  fireEvent.press(screen.getByRole('button', { name: 'Dashboard 1, 40 cards' }));
  await advanceTime(0);
}

test('a ruler step re-renders only its own card', async () => {
  await renderAppWithState(RULER_STATE);
  await advanceTime(LAUNCH_ANIMATION_DURATION_MS);
  const ownElements = new Set(screen.UNSAFE_getByProps({ cardId: 'card-1' }).findAll(() => true));
  const otherElements = screen.UNSAFE_root.findAll((element) => !ownElements.has(element));
  // A component that renders gives each element that it returns a new props object.
  const initialProps = otherElements.map((element) => element.props);

  await dragPanGesture('Kilograms ruler', { translationX: -12 });

  const renderedElements = otherElements.filter(
    ({ props }, index) => props !== initialProps[index],
  );
  expect(getCard('Card 1')).toHaveAccessibleName('Card 1: 20.1 kilograms is 44.31 pounds');
  expect(renderedElements.map((element) => element.type)).toEqual([]);
});

test('releasing the ruler stores the value without the debounce', async () => {
  const services = await renderAppWithState(RULER_STATE);

  await performAccessibilityAction(screen.getByRole('adjustable'), 'increment');

  expect((await readStoredState(services)).cards[0]).toMatchObject({ lastValue: 20.1 });
});

test('switching to 40 cards first mounts the 10 that are on screen', async () => {
  await switchToFullDashboard();

  expect(countMountedCards()).toBe(10);
});

test('the cards below the window mount without scrolling', async () => {
  await switchToFullDashboard();

  await waitFor(() => expect(countMountedCards()).toBe(40));
});

test.each([
  ['below the viewport scrolls into view', 'Card 3', 152],
  ['inside the viewport causes no scrolling', 'Card 1', 0],
])('a duplicate %s', async (_, title, expectedOffsetY) => {
  await renderAppWithState(buildState({ cards: buildNumberedCards(['wide', 'wide', 'wide']) }));
  await fireLayout(screen.getByTestId('card-grid'), { width: 390, height: 500 });

  await chooseCardMenuItem(title, 'Duplicate');
  await advanceTime(200);

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    y: expectedOffsetY,
    animated: true,
  });
});

test.each([
  [/^Card 2: /, '/converter/card-2'],
  [/^Weight: /, '/tracker/tracker-1'],
  [/^Add (a )?reading/, '/reading-editor?trackerId=tracker-1'],
  ['Convert anything', '/quick-convert'],
  ['Settings', '/settings'],
])('the button %s opens %s', async (name, expectedUrl) => {
  await renderAppWithState(RULER_STATE);

  await pressButton(name);

  expect(screen).toHavePathnameWithParams(expectedUrl);
});
