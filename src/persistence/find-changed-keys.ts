import type { PersistedState } from '@/domain/persisted-state';
import type { Tracker } from '@/domain/trackers/tracker';

import { getTrackerKey, MAIN_KEY } from './storage-keys';

function indexTrackers(state: PersistedState): Map<string, Tracker> {
  return new Map(state.trackers.map((tracker) => [tracker.id, tracker]));
}

/** State is immutable, so comparing references finds every change without visiting a reading. */
export function findChangedKeys(previous: PersistedState, next: PersistedState): string[] {
  const hasMainChanged =
    previous.settings !== next.settings ||
    previous.activeDashboardId !== next.activeDashboardId ||
    previous.dashboards !== next.dashboards ||
    previous.cards !== next.cards;

  const previousTrackers = indexTrackers(previous);
  const nextTrackers = indexTrackers(next);
  const trackerKeys = [...new Set([...previousTrackers.keys(), ...nextTrackers.keys()])]
    .filter(
      (trackerId) =>
        previousTrackers.get(trackerId) !== nextTrackers.get(trackerId) ||
        previous.readingsByTrackerId[trackerId] !== next.readingsByTrackerId[trackerId],
    )
    .map(getTrackerKey);

  return hasMainChanged ? [MAIN_KEY, ...trackerKeys] : trackerKeys;
}
