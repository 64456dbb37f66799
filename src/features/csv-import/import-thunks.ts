import { nanoid } from '@reduxjs/toolkit';

import type { CsvReading } from '@/domain/csv/csv-types';
import type { Tracker } from '@/domain/trackers/tracker';
import { addCard } from '@/store/card-thunks';
import type { AppThunk } from '@/store/create-store';
import { selectActiveDashboardId } from '@/store/dashboards-slice';
import { addReadings, deleteReadings, selectTrackerReadings } from '@/store/readings-slice';
import { addTracker, deleteTracker, selectTrackerById } from '@/store/trackers-slice';

type CompletedImport = { trackerId: string; readingIds: string[]; isNewTracker: boolean };

/** Adds `tracker`, with a card, if it is new. Synchronous changes are stored in one transaction. */
export function importReadings(
  tracker: Tracker,
  csvReadings: readonly CsvReading[],
): AppThunk<CompletedImport> {
  return (dispatch, getState) => {
    const trackerId = tracker.id;
    const isNewTracker = selectTrackerById(getState(), trackerId) === undefined;
    if (isNewTracker) {
      const dashboardId = selectActiveDashboardId(getState());
      dispatch(addTracker(tracker));
      dispatch(addCard({ dashboardId, size: 'wide', content: { kind: 'tracker', trackerId } }));
    }
    const createdAt = new Date().toISOString();
    const readings = csvReadings.map((reading) => ({
      id: nanoid(),
      trackerId,
      ...reading,
      createdAt,
      updatedAt: createdAt,
    }));
    dispatch(addReadings({ trackerId, readings }));
    return { trackerId, readingIds: readings.map(({ id }) => id), isNewTracker };
  };
}

/** A tracker that the import created stays if it has gained another reading since. */
export function undoReadingsImport({
  trackerId,
  readingIds,
  isNewTracker,
}: CompletedImport): AppThunk {
  return (dispatch, getState) => {
    dispatch(deleteReadings({ trackerId, readingIds }));
    if (isNewTracker && selectTrackerReadings(getState(), trackerId).length === 0) {
      dispatch(deleteTracker({ trackerId }));
    }
  };
}
