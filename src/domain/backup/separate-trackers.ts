import type { PersistedState } from '../persisted-state';
import type { Tracker } from '../trackers/tracker';

/** Leaves room for a suffix within the maximum length of an id. */
const ID_PREFIX_LENGTH = 56;

function hasCategoryConflict(state: PersistedState, tracker: Tracker): boolean {
  return state.trackers.some(
    ({ id, categoryId }) => id === tracker.id && categoryId !== tracker.categoryId,
  );
}

/** The result is not random, so a second import finds the tracker that the first one added. */
function deriveTrackerId(tracker: Tracker, backup: PersistedState, state: PersistedState): string {
  for (let suffix = 2; ; suffix += 1) {
    const id = `${tracker.id.slice(0, ID_PREFIX_LENGTH)}-${suffix}`;
    const isInBackup = backup.trackers.some((backupTracker) => backupTracker.id === id);
    if (!isInBackup && !hasCategoryConflict(state, { ...tracker, id })) {
      return id;
    }
  }
}

function changeTrackerId(state: PersistedState, oldId: string, newId: string): PersistedState {
  const { [oldId]: readings = [], ...otherReadings } = state.readingsByTrackerId;
  return {
    ...state,
    cards: state.cards.map((card) =>
      card.kind === 'tracker' && card.trackerId === oldId ? { ...card, trackerId: newId } : card,
    ),
    trackers: state.trackers.map((tracker) =>
      tracker.id === oldId ? { ...tracker, id: newId } : tracker,
    ),
    readingsByTrackerId: {
      ...otherReadings,
      [newId]: readings.map((reading) => ({ ...reading, trackerId: newId })),
    },
  };
}

/**
 * Returns `backup` with a new id for each tracker whose id has another category in `state`.
 * Merging the two would read, for example, meters as kilograms.
 */
export function separateTrackers(backup: PersistedState, state: PersistedState): PersistedState {
  let separatedBackup = backup;
  for (const tracker of backup.trackers) {
    if (hasCategoryConflict(state, tracker)) {
      const newId = deriveTrackerId(tracker, separatedBackup, state);
      separatedBackup = changeTrackerId(separatedBackup, tracker.id, newId);
    }
  }
  return separatedBackup;
}
