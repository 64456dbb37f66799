// Storage holds each document under its own key, and a backup holds all of them in one file.
import type { PersistedState } from '@/domain/persisted-state';
import type { Reading } from '@/domain/trackers/reading';
import type { Tracker } from '@/domain/trackers/tracker';

export type MainDocument = Omit<PersistedState, 'trackers' | 'readingsByTrackerId'>;
export type TrackerDocument = { tracker: Tracker; readings: Reading[] };

export function createMainDocument(state: PersistedState): MainDocument {
  const { settings, activeDashboardId, dashboards, cards } = state;
  return { settings, activeDashboardId, dashboards, cards };
}

export function createTrackerDocument(state: PersistedState, tracker: Tracker): TrackerDocument {
  return { tracker, readings: state.readingsByTrackerId[tracker.id] ?? [] };
}

export function combineDocuments(
  mainDocument: MainDocument,
  trackerDocuments: readonly TrackerDocument[],
): PersistedState {
  return {
    ...mainDocument,
    trackers: trackerDocuments.map(({ tracker }) => tracker),
    readingsByTrackerId: Object.fromEntries(
      trackerDocuments
        .filter(({ readings }) => readings.length > 0)
        .map(({ tracker, readings }) => [tracker.id, readings]),
    ),
  };
}
