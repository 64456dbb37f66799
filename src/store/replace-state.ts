import { createAction, freeze } from '@reduxjs/toolkit';

import type { PersistedState } from '@/domain/persisted-state';

/** Replaces the data of every slice, on loading and on importing a backup. */
export const replaceState = createAction('replaceState', (state: PersistedState) => {
  // Immer freezes new state deeply but stops at a frozen array, so it then visits no reading.
  Object.values(state.readingsByTrackerId).forEach((readings) => freeze(readings));
  return { payload: state };
});
