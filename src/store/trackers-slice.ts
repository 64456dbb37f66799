import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { MAX_TRACKER_COUNT, type Tracker } from '@/domain/trackers/tracker';

import { replaceState } from './replace-state';

const initialState: Tracker[] = [];

export const trackersSlice = createSlice({
  name: 'trackers',
  initialState,
  reducers: {
    addTracker(trackers, action: PayloadAction<Tracker>) {
      if (trackers.length < MAX_TRACKER_COUNT) {
        trackers.push(action.payload);
      }
    },
    deleteTracker: (trackers, action: PayloadAction<{ trackerId: string }>) =>
      trackers.filter(({ id }) => id !== action.payload.trackerId),
  },
  extraReducers: (builder) => {
    builder.addCase(replaceState, (_, action) => action.payload.trackers);
  },
  selectors: {
    selectTrackers: (trackers): Tracker[] => trackers,
    selectTrackerById: (trackers, trackerId: string): Tracker | undefined =>
      trackers.find(({ id }) => id === trackerId),
  },
});

export const { addTracker, deleteTracker } = trackersSlice.actions;
export const { selectTrackers, selectTrackerById } = trackersSlice.selectors;
