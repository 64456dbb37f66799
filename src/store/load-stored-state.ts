import { loadState, type LoadFailure } from '@/persistence/load-state';
import { createStateWriter } from '@/persistence/state-writer';
import type { StorageService } from '@/services/services';

import type { AppThunk } from './create-store';
import { replaceState } from './replace-state';
import { selectHasSaveFailed, setHasSaveFailed } from './save-status-slice';
import { selectPersistedState } from './select-persisted-state';

export type LoadOutcome = { status: 'ok' } | LoadFailure;

/** Fills the store from `storage` and starts saving to it. After a failure it does neither. */
export function loadStoredState(storage: StorageService): AppThunk<Promise<LoadOutcome>> {
  return async (dispatch, getState, context) => {
    const result = await loadState(storage);
    if (result.status !== 'ok') {
      return result;
    }
    dispatch(stopSaving());
    dispatch(replaceState(result.state));
    context.stateWriter = createStateWriter({
      storage,
      getState: () => selectPersistedState(getState()),
      staleKeys: result.staleKeys,
      onWriteEnd: (isSaved) => {
        const hasSaveFailed = !isSaved;
        if (hasSaveFailed !== selectHasSaveFailed(getState())) {
          dispatch(setHasSaveFailed(hasSaveFailed));
        }
      },
    });
    return { status: 'ok' };
  };
}

/** Keeps a discarded store from retrying a write over the data of a newer store. */
export function stopSaving(): AppThunk {
  return (_dispatch, _getState, context) => {
    context.stateWriter?.cancelTimer();
    context.stateWriter = null;
  };
}
