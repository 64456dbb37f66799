import { LONG_PRESS_DELAY_MS } from '@/components/cards/card-frame';

/** Unlike a phone, Chromium ends a long press with a click, which would land on the open menu. */
export function emulateLongPress(): void {
  let touchStartMs = 0;
  document.addEventListener('touchstart', (event) => (touchStartMs = event.timeStamp), true);
  document.addEventListener(
    'touchend',
    (event) => {
      const isOnCard = (event.target as Element).closest('[data-testid="dashboard-card"]') !== null;
      if (isOnCard && event.cancelable && event.timeStamp - touchStartMs >= LONG_PRESS_DELAY_MS) {
        event.preventDefault();
      }
    },
    true,
  );
}
