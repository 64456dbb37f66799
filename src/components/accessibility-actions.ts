import { type AccessibilityProps } from 'react-native';

import { announceMessage } from './announce-message';

export type AccessibilityAction = { label: string; onSelect: () => void };

/** The props that make a screen reader offer `actions` on an element. */
export function getAccessibilityActionProps(
  actions: readonly AccessibilityAction[],
): AccessibilityProps {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onSelect(),
  };
}

/** A screen reader's alternative to dragging the item at `itemIndex`. */
export function createMoveActions(
  itemIndex: number,
  itemCount: number,
  moveItem: (toIndex: number) => void,
): AccessibilityAction[] {
  return [
    { label: 'Move earlier', toIndex: itemIndex - 1 },
    { label: 'Move later', toIndex: itemIndex + 1 },
  ]
    .filter(({ toIndex }) => toIndex >= 0 && toIndex < itemCount)
    .map(({ label, toIndex }) => ({
      label,
      onSelect: () => {
        moveItem(toIndex);
        announceMessage(`Position ${toIndex + 1} of ${itemCount}`);
      },
    }));
}
