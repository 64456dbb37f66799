import { createSlice, freeze, original, type PayloadAction } from '@reduxjs/toolkit';

import { countReadings, MAX_READING_COUNT, type Reading } from '@/domain/trackers/reading';
import { insertReadings } from '@/domain/trackers/sorted-readings';

import { replaceState } from './replace-state';
import { deleteTracker } from './trackers-slice';

type ReadingsState = Record<string, Reading[]>;

const initialState: ReadingsState = {};
const NO_READINGS: Reading[] = [];

function getReadings(state: ReadingsState, trackerId: string): Reading[] {
  return state[trackerId] ?? NO_READINGS;
}

/** Reads past the Immer draft and freezes the result, so that Immer visits no reading. */
function replaceReadings(
  draft: ReadingsState,
  trackerId: string,
  getNextReadings: (readings: Reading[]) => Reading[],
): void {
  draft[trackerId] = freeze(getNextReadings(getReadings(original(draft) ?? draft, trackerId)));
}

export const readingsSlice = createSlice({
  name: 'readings',
  initialState,
  reducers: {
    /** `readings` may be in any order. Adds none if they would exceed `MAX_READING_COUNT`. */
    addReadings(state, action: PayloadAction<{ trackerId: string; readings: Reading[] }>) {
      const { trackerId, readings: newReadings } = action.payload;
      if (countReadings(state) + newReadings.length <= MAX_READING_COUNT) {
        replaceReadings(state, trackerId, (readings) => insertReadings(readings, newReadings));
      }
    },
    updateReading(state, { payload: reading }: PayloadAction<Reading>) {
      replaceReadings(state, reading.trackerId, (readings) => {
        const otherReadings = readings.filter(({ id }) => id !== reading.id);
        const isStored = otherReadings.length < readings.length;
        return isStored ? insertReadings(otherReadings, [reading]) : readings;
      });
    },
    deleteReadings(state, action: PayloadAction<{ trackerId: string; readingIds: string[] }>) {
      const readingIds = new Set(action.payload.readingIds);
      if (action.payload.trackerId in state) {
        replaceReadings(state, action.payload.trackerId, (readings) =>
          readings.filter(({ id }) => !readingIds.has(id)),
        );
      }
    },
  },
  extraReducers: (builder) => {
    builder.addCase(replaceState, (_, action) => action.payload.readingsByTrackerId);
    builder.addCase(deleteTracker, (state, action) => {
      delete state[action.payload.trackerId];
    });
  },
  selectors: {
    selectReadingsByTrackerId: (state): ReadingsState => state,
    /** Sorted by `takenAt`, oldest first. */
    selectTrackerReadings: getReadings,
    /** Over all trackers. */
    selectReadingCount: countReadings,
    selectCanAddReading: (state): boolean => countReadings(state) < MAX_READING_COUNT,
  },
});

export const { addReadings, updateReading, deleteReadings } = readingsSlice.actions;
export const {
  selectReadingsByTrackerId,
  selectTrackerReadings,
  selectReadingCount,
  selectCanAddReading,
} = readingsSlice.selectors;
