import { createInitialState, type PersistedState } from '@/domain/persisted-state';
import type { StorageService } from '@/services/services';

import { parseSnapshot, type StorageCorruption } from './load-state';
import { readEntries, type StorageSnapshot } from './read-entries';
import { serializeValue } from './storage-entries';
import { getArchiveKey, getSkipMarkerKey, isStateKey, MAIN_KEY } from './storage-keys';

/** In one transaction, archives the value of each of `keys` and writes that of `state`. */
async function replaceValues(
  storage: StorageService,
  snapshot: StorageSnapshot,
  keys: Iterable<string>,
  state: PersistedState,
): Promise<void> {
  const archivedAt = new Date().toISOString();
  const entries: [key: string, value: string][] = [];
  for (const key of keys) {
    const storedValue = snapshot.values.get(key);
    if (storedValue !== undefined) {
      entries.push([getArchiveKey(key, archivedAt), storedValue]);
    }
    if (storedValue !== undefined || key === MAIN_KEY) {
      entries.push([key, serializeValue(state, key)]);
    } else {
      // An unreadable tracker cannot be archived. It stays, and loads if it becomes readable.
      entries.push([getSkipMarkerKey(key), JSON.stringify(archivedAt)]);
    }
  }
  await storage.multiSet(entries);
}

/** Leaves storage with every valid record, and an archive of each corrupt value. */
export async function keepValidData(
  storage: StorageService,
  corruption: StorageCorruption,
): Promise<void> {
  // A read failure can be transient, so each unreadable key is retried before it is skipped.
  const retrySnapshot = await readEntries(storage, (key) =>
    corruption.snapshot.unreadableKeys.includes(key),
  );
  const snapshot = {
    ...retrySnapshot,
    values: new Map([...corruption.snapshot.values, ...retrySnapshot.values]),
  };
  const result = parseSnapshot(snapshot);
  if (result.status === 'corrupt') {
    await replaceValues(storage, snapshot, result.issuesByKey.keys(), result.validState);
  }
}

/**
 * Leaves storage with the state of a fresh install, and an archive of every earlier value. Does
 * nothing if storage, unreadable until now, turns out to hold data from a newer version.
 */
export async function resetStorage(storage: StorageService): Promise<void> {
  const snapshot = await readEntries(storage, isStateKey);
  if (parseSnapshot(snapshot).status !== 'newer-version') {
    const keys = new Set([MAIN_KEY, ...snapshot.values.keys(), ...snapshot.unreadableKeys]);
    await replaceValues(storage, snapshot, keys, createInitialState());
  }
}
