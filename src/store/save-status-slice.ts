import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const saveStatusSlice = createSlice({
  name: 'saveStatus',
  initialState: { hasSaveFailed: false },
  reducers: {
    setHasSaveFailed(state, action: PayloadAction<boolean>) {
      state.hasSaveFailed = action.payload;
    },
  },
  selectors: {
    selectHasSaveFailed: (state): boolean => state.hasSaveFailed,
  },
});

export const { setHasSaveFailed } = saveStatusSlice.actions;
export const { selectHasSaveFailed } = saveStatusSlice.selectors;
