import { act, screen, userEvent, within } from '@testing-library/react-native';
import Sortable from 'react-native-sortables';
import type { ReactTestInstance } from 'react-test-renderer';

import { pressSheetButton } from '../press-control';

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

export async function chooseCardMenuItem(title: string, itemName: string): Promise<void> {
  await userEvent.longPress(getCard(title));
  await pressSheetButton(itemName);
}

/** Jest computes no layout, so this reports a finished drag. e2e/dashboard.spec.ts performs one. */
export async function dropCard(fromIndex: number, toIndex: number): Promise<void> {
  const { sortEnabled, onDragEnd } = screen.UNSAFE_getByType(Sortable.Flex).props;
  if (sortEnabled) {
    await act(async () => onDragEnd({ fromIndex, toIndex }));
  }
}
