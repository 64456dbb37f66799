import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

const DEBOUNCE_MS = 900;

/** Announces `message` to a screen reader once typing has paused. */
export function useDelayedAnnouncement(message: string): void {
  useEffect(() => {
    const timeoutId = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      DEBOUNCE_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [message]);
}
