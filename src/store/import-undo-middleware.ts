import type { Middleware } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { PersistedState } from '@/domain/persisted-state';

import { selectStateBeforeImport, setStateBeforeImport } from './import-undo-slice';
import { selectPersistedState } from './select-persisted-state';

/** Switching dashboards is no change of data: the user does it to look at what was imported. */
function hasSameData(state: PersistedState, otherState: PersistedState): boolean {
  return shallowEqual(state, { ...otherState, activeDashboardId: state.activeDashboardId });
}

/** Clears `stateBeforeImport` at the next change of data, which undoing would lose. */
export const importUndoMiddleware: Middleware = (store) => (next) => (action) => {
  if (selectStateBeforeImport(store.getState()) === null) {
    return next(action);
  }
  const previousState = selectPersistedState(store.getState());
  const result = next(action);
  if (!hasSameData(previousState, selectPersistedState(store.getState()))) {
    store.dispatch(setStateBeforeImport(null));
  }
  return result;
};
