import type { PersistedState } from '@/domain/persisted-state';

import { createMainDocument, createTrackerDocument } from './documents';
import { SCHEMA_VERSION } from './migrations';
import { getTrackerKey, MAIN_KEY, TOMBSTONE } from './storage-keys';

/** Returns the value of `key` for `state`: a tombstone if `state` has no tracker for it. */
export function serializeValue(state: PersistedState, key: string): string {
  if (key === MAIN_KEY) {
    return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...createMainDocument(state) });
  }
  const tracker = state.trackers.find(({ id }) => getTrackerKey(id) === key);
  if (tracker === undefined) {
    return TOMBSTONE;
  }
  return JSON.stringify({
    schemaVersion: SCHEMA_VERSION,
    ...createTrackerDocument(state, tracker),
  });
}

/** Returns every key and value that storage holds for `state`. */
export function createStorageEntries(state: PersistedState): Record<string, string> {
  const keys = [MAIN_KEY, ...state.trackers.map(({ id }) => getTrackerKey(id))];
  return Object.fromEntries(keys.map((key) => [key, serializeValue(state, key)]));
}
