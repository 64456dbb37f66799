import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/use-services';
import { flushPendingWrites } from '@/store/flush-pending-writes';
import { loadStoredState, stopSaving, type LoadOutcome } from '@/store/load-stored-state';
import { useAppDispatch } from '@/store/store-hooks';

type Persistence = {
  /** Null until the first load has ended. */
  loadOutcome: LoadOutcome | null;
  /** Resolves to true if the data loaded. */
  loadData: () => Promise<boolean>;
};

/** Connects the store to storage for as long as the component is mounted. */
export function usePersistence(): Persistence {
  const { storage } = useServices();
  const dispatch = useAppDispatch();
  const [loadOutcome, setLoadOutcome] = useState<LoadOutcome | null>(null);
  const loadData = useCallback(
    () =>
      dispatch(loadStoredState(storage)).then((outcome) => {
        setLoadOutcome(outcome);
        return outcome.status === 'ok';
      }),
    [dispatch, storage],
  );

  useEffect(() => {
    void loadData();
    // Android stops timers in the background, so a debounced write cannot wait. On a return to
    // the foreground the flush retries a failed write, for which the user may have freed space.
    const subscription = AppState.addEventListener('change', () => {
      void dispatch(flushPendingWrites());
    });
    return () => {
      subscription.remove();
      dispatch(stopSaving());
    };
  }, [dispatch, loadData]);

  return { loadOutcome, loadData };
}
