import { createSlice } from '@reduxjs/toolkit';

import type { Reading } from '@/domain/trackers/reading';

import { replaceState } from './replace-state';
import { deleteTracker } from './trackers-slice';

const initialState: Record<string, Reading[]> = {};

export const readingsSlice = createSlice({
  name: 'readings',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(replaceState, (_, action) => action.payload.readingsByTrackerId);
    builder.addCase(deleteTracker, (readingsByTrackerId, action) => {
      delete readingsByTrackerId[action.payload.trackerId];
    });
  },
  selectors: {
    selectReadingsByTrackerId: (readingsByTrackerId): Record<string, Reading[]> =>
      readingsByTrackerId,
  },
});

export const { selectReadingsByTrackerId } = readingsSlice.selectors;
