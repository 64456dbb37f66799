import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PersistedState } from '@/domain/persisted-state';

/** `stateBeforeImport` is null unless the last change of data was the import of a backup. */
const initialState: { stateBeforeImport: PersistedState | null } = { stateBeforeImport: null };

export const importUndoSlice = createSlice({
  name: 'importUndo',
  initialState,
  reducers: {
    setStateBeforeImport: (_, action: PayloadAction<PersistedState | null>) => ({
      stateBeforeImport: action.payload,
    }),
  },
  selectors: {
    selectStateBeforeImport: (state): PersistedState | null => state.stateBeforeImport,
  },
});

export const { setStateBeforeImport } = importUndoSlice.actions;
export const { selectStateBeforeImport } = importUndoSlice.selectors;
