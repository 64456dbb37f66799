import { MAX_CARDS_PER_DASHBOARD } from '../dashboards/card';
import { renumberCards } from '../dashboards/card-list';
import { setSortIndex, sortBySortIndex } from '../dashboards/sort-index';
import { isInitialState, type PersistedState } from '../persisted-state';
import { insertReadings } from '../trackers/sorted-readings';
import type { RecordKind } from './record-counts';
import { findExceededLimit } from './record-limits';
import { separateTrackers } from './separate-trackers';

export type MergeResult =
  | { status: 'merged' | 'restored'; state: PersistedState }
  | { status: 'limit-exceeded'; recordKind: RecordKind };

function findAbsentRecords<Item extends { id: string }>(
  records: readonly Item[],
  backupRecords: readonly Item[],
): Item[] {
  const ids = new Set(records.map(({ id }) => id));
  return backupRecords.filter(({ id }) => !ids.has(id));
}

/** An array that gains nothing keeps its identity, so its key is not written again. */
function mergeReadings(
  state: PersistedState,
  backup: PersistedState,
): PersistedState['readingsByTrackerId'] {
  const readingsByTrackerId = { ...state.readingsByTrackerId };
  for (const [trackerId, backupReadings] of Object.entries(backup.readingsByTrackerId)) {
    const readings = readingsByTrackerId[trackerId] ?? [];
    const newReadings = findAbsentRecords(readings, backupReadings);
    if (newReadings.length > 0) {
      readingsByTrackerId[trackerId] = insertReadings(readings, newReadings);
    }
  }
  return readingsByTrackerId;
}

function appendAbsentRecords(state: PersistedState, backup: PersistedState): PersistedState {
  const newDashboards = sortBySortIndex(findAbsentRecords(state.dashboards, backup.dashboards));
  // The offset sorts a new card after every card that its dashboard already has.
  const newCards = findAbsentRecords(state.cards, backup.cards).map((card) =>
    setSortIndex(card, card.sortIndex + MAX_CARDS_PER_DASHBOARD),
  );
  return {
    ...state,
    dashboards: [...sortBySortIndex(state.dashboards), ...newDashboards].map(setSortIndex),
    cards: renumberCards([...state.cards, ...newCards]),
    trackers: [...state.trackers, ...findAbsentRecords(state.trackers, backup.trackers)],
    readingsByTrackerId: mergeReadings(state, backup),
  };
}

/**
 * Adds every record of `backup` whose id `state` lacks, or none if that would exceed a limit.
 * An untouched fresh install takes the backup as it is, settings included.
 */
export function mergeBackup(state: PersistedState, backup: PersistedState): MergeResult {
  if (isInitialState(state)) {
    return { status: 'restored', state: backup };
  }
  const mergedState = appendAbsentRecords(state, separateTrackers(backup, state));
  const recordKind = findExceededLimit(mergedState);
  return recordKind === undefined
    ? { status: 'merged', state: mergedState }
    : { status: 'limit-exceeded', recordKind };
}
