import type { Middleware } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { StateWriter } from '@/persistence/state-writer';

import { setCardConversion } from './cards-slice';
import { selectPersistedState } from './select-persisted-state';

/** `stateWriter` is null until loading has succeeded, so that nothing overwrites unread data. */
export type PersistenceContext = { stateWriter: StateWriter | null };

/** Saves each change: typing and dragging after a debounce, and everything else at once. */
export function createPersistenceMiddleware(context: PersistenceContext): Middleware {
  return (store) => (next) => (action) => {
    const previousState = selectPersistedState(store.getState());
    const result = next(action);
    if (shallowEqual(previousState, selectPersistedState(store.getState()))) {
      return result;
    }
    if (setCardConversion.match(action)) {
      context.stateWriter?.flushAfterDebounce();
    } else {
      void context.stateWriter?.flushWrites();
    }
    return result;
  };
}
