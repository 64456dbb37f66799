import type { PersistedState } from '@/domain/persisted-state';

import type { AppThunk } from './create-store';
import { flushPendingWrites } from './flush-pending-writes';
import { selectStateBeforeImport, setStateBeforeImport } from './import-undo-slice';
import { replaceState } from './replace-state';
import { selectPersistedState } from './select-persisted-state';

/** Replaces all data with `importedState` in one transaction. Resolves to whether it is stored. */
export function importState(importedState: PersistedState): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const stateBeforeImport = selectPersistedState(getState());
    dispatch(replaceState(importedState));
    dispatch(setStateBeforeImport(stateBeforeImport));
    return dispatch(flushPendingWrites());
  };
}

export type UndoOutcome = 'saved' | 'unsaved' | 'expired';

/** Changes nothing, and resolves to "expired", if data has changed since the import. */
export function undoImport(): AppThunk<Promise<UndoOutcome>> {
  return async (dispatch, getState) => {
    const stateBeforeImport = selectStateBeforeImport(getState());
    if (stateBeforeImport === null) {
      return 'expired';
    }
    dispatch(setStateBeforeImport(null));
    dispatch(replaceState(stateBeforeImport));
    return (await dispatch(flushPendingWrites())) ? 'saved' : 'unsaved';
  };
}
