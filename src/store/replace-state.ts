import { createAction } from '@reduxjs/toolkit';

import type { PersistedState } from '@/domain/persisted-state';

/** Replaces the data of every slice, on loading and on importing a backup. */
export const replaceState = createAction<PersistedState>('replaceState');
