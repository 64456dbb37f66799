import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { importUndoMiddleware } from './import-undo-middleware';
import { createPersistenceMiddleware, type PersistenceContext } from './persistence-middleware';
import { rootReducer } from './root-reducer';

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, PersistenceContext, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  PersistenceContext,
  UnknownAction
>;

/** The store is empty, and saves nothing, until `loadStoredState` has succeeded. */
export function createStore(): AppStore {
  const context: PersistenceContext = { stateWriter: null };
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // In development, both checks visit every reading after every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createPersistenceMiddleware(context), importUndoMiddleware),
  });
}
