import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { advanceTime, TRANSITION_DURATION_MS } from './advance-time';

/** Also waits for the transition that follows the press. */
export async function pressControl(
  role: 'button' | 'radio' | 'switch' | 'checkbox',
  name: string | RegExp,
  container: ReturnType<typeof within> = screen,
): Promise<void> {
  await userEvent.press(container.getByRole(role, { name }));
  await advanceTime(TRANSITION_DURATION_MS);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** For a button of the open `BottomSheet`, whose name can also occur on the screen below. */
export function pressSheetButton(name: string): Promise<void> {
  return pressControl('button', name, within(screen.UNSAFE_getByType(Modal)));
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

export async function performAccessibilityAction(
  element: ReactTestInstance,
  actionName: string,
): Promise<void> {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(0);
}
