import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import Sortable from 'react-native-sortables';
import type { ReactTestInstance } from 'react-test-renderer';

import { advanceTime } from './advance-time';

/** Longer than a sheet takes to close. */
const TRANSITION_DURATION_MS = 200;

/** The sentence that a screen reader speaks for each mounted card, in order. */
export function getCardLabels(): string[] {
  return screen
    .queryAllByTestId('dashboard-card')
    .map((card) => within(card).getAllByLabelText(/: /)[0]?.props.accessibilityLabel);
}

export function getCardTitles(): string[] {
  return getCardLabels().map((label) => label.slice(0, label.indexOf(':')));
}

export function getCard(title: string): ReactTestInstance {
  return screen.getByLabelText(new RegExp(`^${title}: `));
}

/** Presses the topmost button called `name`, and waits for the transition that follows. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(screen.getAllByRole('button', { name }).at(-1) as ReactTestInstance);
  await advanceTime(TRANSITION_DURATION_MS);
}

/** Both presses arrive before the next render, as they do while the JavaScript thread is busy. */
export async function doublePressButton(name: string): Promise<void> {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(TRANSITION_DURATION_MS);
}

export async function chooseCardMenuItem(title: string, itemName: string): Promise<void> {
  await userEvent.longPress(getCard(title));
  await pressButton(itemName);
}

export async function performAccessibilityAction(
  element: ReactTestInstance,
  actionName: string,
): Promise<void> {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(0);
}

/** Jest computes no layout, so this reports a finished drag. e2e/dashboard.spec.ts performs one. */
export async function dropCard(fromIndex: number, toIndex: number): Promise<void> {
  const { sortEnabled, onDragEnd } = screen.UNSAFE_getByType(Sortable.Flex).props;
  if (sortEnabled) {
    await act(async () => onDragEnd({ fromIndex, toIndex }));
  }
}

export async function chooseOption(name: string): Promise<void> {
  await userEvent.press(screen.getByRole('radio', { name }));
  await advanceTime(TRANSITION_DURATION_MS);
}
