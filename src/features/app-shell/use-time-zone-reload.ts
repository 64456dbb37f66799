import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/use-services';
import { flushPendingWrites } from '@/store/flush-pending-writes';
import { useAppDispatch } from '@/store/store-hooks';

/**
 * Reloads the app after a change of time zone, so that new readings get the local date and time.
 * `isEnabled` has to be false while a reload would discard input.
 */
export function useTimeZoneReload(isEnabled: boolean): void {
  const { timeZone } = useServices();
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }

    async function reloadIfChanged(): Promise<void> {
      if (AppState.currentState !== 'active' || !timeZone.hasChanged()) {
        return;
      }
      if (await dispatch(flushPendingWrites())) {
        await timeZone.reloadApp();
      }
    }

    void reloadIfChanged();
    const subscription = AppState.addEventListener('change', reloadIfChanged);
    return () => subscription.remove();
  }, [dispatch, isEnabled, timeZone]);
}
