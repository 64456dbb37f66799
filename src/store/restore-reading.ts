import type { Reading } from '@/domain/trackers/reading';

import type { AppThunk } from './create-store';
import { addReadings, selectTrackerReadings } from './readings-slice';
import { selectTrackerById } from './trackers-slice';

/** Undoes the deletion of `reading`, unless its tracker is gone or a backup has restored it. */
export function restoreReading(reading: Reading): AppThunk {
  return (dispatch, getState) => {
    const { trackerId } = reading;
    const hasTracker = selectTrackerById(getState(), trackerId) !== undefined;
    const isStored = selectTrackerReadings(getState(), trackerId).some(
      ({ id }) => id === reading.id,
    );
    if (hasTracker && !isStored) {
      dispatch(addReadings({ trackerId, readings: [reading] }));
    }
  };
}
