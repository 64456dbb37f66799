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
    /** Ignores a change of category, which would reinterpret the stored readings. */
    updateTracker: (trackers, { payload }: PayloadAction<Tracker>) =>
      trackers.map((tracker) =>
        tracker.id === payload.id && tracker.categoryId === payload.categoryId ? payload : tracker,
      ),
    deleteTracker: (trackers, action: PayloadAction<{ trackerId: string }>) =>
      trackers.filter(({ id }) => id !== action.payload.trackerId),
  },
  extraReducers: (builder) => {
    builder.addCase(replaceState, (_, action) => action.payload.trackers);
  },
  selectors: {
    selectTrackers: (trackers): Tracker[] => trackers,
    selectCanAddTracker: (trackers): boolean => trackers.length < MAX_TRACKER_COUNT,
    selectTrackerById: (trackers, trackerId: string): Tracker | undefined =>
      trackers.find(({ id }) => id === trackerId),
  },
});

export const { addTracker, updateTracker, deleteTracker } = trackersSlice.actions;
export const { selectTrackers, selectCanAddTracker, selectTrackerById } = trackersSlice.selectors;
