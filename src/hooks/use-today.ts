import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getLocalDay } from '@/domain/trackers/local-time';

function getToday(): number {
  return getLocalDay(new Date());
}

/** Timers stop in the background, where the time zone can change too, so each return checks again. */
function subscribeToDayChange(onChange: () => void): () => void {
  function scheduleMidnightCheck(): ReturnType<typeof setTimeout> {
    return setTimeout(checkDay, startOfTomorrow().getTime() - Date.now());
  }
  function checkDay(): void {
    clearTimeout(timeoutId);
    timeoutId = scheduleMidnightCheck();
    onChange();
  }

  let timeoutId = scheduleMidnightCheck();
  const subscription = AppState.addEventListener('change', checkDay);
  return () => {
    clearTimeout(timeoutId);
    subscription.remove();
  };
}

/** The current calendar day in the device's time zone, counted from 1 January 1970. */
export function useToday(): number {
  return useSyncExternalStore(subscribeToDayChange, getToday);
}
