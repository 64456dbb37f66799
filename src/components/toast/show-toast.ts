import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { announceMessage } from '../announce-message';

export type ToastContent = {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

const CONFIRMATION_DURATION_MS = 2200;
const ERROR_DURATION_MS = 4500;
const ACTION_DURATION_MS = 7000;
/** A screen reader user first has to find the action. */
const SCREEN_READER_ACTION_DURATION_MS = 30_000;

let activeToast: { content: ToastContent; expiresAtMs: number } | null = null;

function getDurationMs({ action, isError }: ToastContent): number {
  if (action !== undefined) {
    return ACTION_DURATION_MS;
  }
  return isError ? ERROR_DURATION_MS : CONFIRMATION_DURATION_MS;
}

/** Shows the active toast in the mounted `ToastHost` for the rest of its duration. */
export function presentActiveToast(): void {
  if (activeToast === null || activeToast.expiresAtMs <= Date.now()) {
    return;
  }
  Toast.show({
    props: activeToast.content,
    // An action has to be within reach of the thumb; a plain message must not cover the keypad.
    position: activeToast.content.action === undefined ? 'top' : 'bottom',
    visibilityTime: activeToast.expiresAtMs - Date.now(),
    onHide: () => {
      activeToast = null;
    },
  });
}

async function extendDurationForScreenReader(content: ToastContent): Promise<void> {
  if ((await AccessibilityInfo.isScreenReaderEnabled()) && activeToast?.content === content) {
    activeToast.expiresAtMs = Date.now() + SCREEN_READER_ACTION_DURATION_MS;
    presentActiveToast();
  }
}

/** The toast outlives the screen that showed it, so a sheet can show one and then close. */
export function showToast(content: ToastContent): void {
  activeToast = { content, expiresAtMs: Date.now() + getDurationMs(content) };
  presentActiveToast();
  if (content.action === undefined) {
    announceMessage(content.message);
  } else {
    announceMessage(`${content.message}. ${content.action.label} is available.`);
    void extendDurationForScreenReader(content);
  }
}

export function hideToast(): void {
  activeToast = null;
  Toast.hide();
}

/** Hides the toast first, so that a double tap runs the action once. */
export function runToastAction(): void {
  const action = activeToast?.content.action;
  hideToast();
  action?.onPress();
}
