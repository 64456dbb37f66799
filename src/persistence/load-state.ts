import { createInitialState, type PersistedState } from '@/domain/persisted-state';
import { compareTimestamps } from '@/domain/timestamp';
import type { StorageService } from '@/services/services';

import { combineDocuments, type TrackerDocument } from './documents';
import { parseJsonObject, type JsonObject } from './json-object';
import { migrateDocument } from './migrations';
import { readEntries, type StorageSnapshot } from './read-entries';
import { getTrackerKey, isStateKey, isTrackerKey, MAIN_KEY, TOMBSTONE } from './storage-keys';
import { parseMainDocument } from './validation/parse-main-document';
import { parseTrackerDocument } from './validation/parse-tracker-document';
import type { ValidationIssue } from './validation/validation-issue';

export type StorageCorruption = {
  /** Every record that is still valid. */
  validState: PersistedState;
  /** Has an entry for each corrupt or unreadable key. */
  issuesByKey: Map<string, ValidationIssue[]>;
  snapshot: StorageSnapshot;
};

export type LoadFailure =
  | ({ status: 'corrupt' } & StorageCorruption)
  | { status: 'unavailable' }
  | { status: 'newer-version' };

export type LoadResult = { status: 'ok'; state: PersistedState; staleKeys: string[] } | LoadFailure;

/** Returns null if any value is from a newer version. A value that does not parse is empty. */
function decodeValues(values: Map<string, string>): Map<string, JsonObject> | null {
  const contentsByKey = new Map<string, JsonObject>();
  for (const [key, value] of values) {
    const kind = key === MAIN_KEY ? 'main' : 'tracker';
    const result = migrateDocument(kind, parseJsonObject(value) ?? {});
    if (result.status === 'newer-version') {
      return null;
    }
    contentsByKey.set(key, result.status === 'ok' ? result.content : {});
  }
  return contentsByKey;
}

function parseContents(
  contentsByKey: Map<string, JsonObject>,
): Omit<StorageCorruption, 'snapshot'> {
  const issuesByKey = new Map<string, ValidationIssue[]>();
  const trackerDocuments: TrackerDocument[] = [];
  for (const key of [...contentsByKey.keys()].filter(isTrackerKey)) {
    const { output, issues } = parseTrackerDocument(contentsByKey.get(key));
    if (output === null || getTrackerKey(output.tracker.id) !== key) {
      issuesByKey.set(key, [{ recordKind: 'tracker', cause: 'unreadable' }]);
      continue;
    }
    trackerDocuments.push(output);
    if (issues.length > 0) {
      issuesByKey.set(key, issues);
    }
  }
  trackerDocuments.sort((first, second) =>
    compareTimestamps(first.tracker.createdAt, second.tracker.createdAt),
  );

  const main = parseMainDocument(contentsByKey.get(MAIN_KEY) ?? {}, trackerDocuments);
  if (main.issues.length > 0) {
    issuesByKey.set(MAIN_KEY, main.issues);
  }
  return { validState: combineDocuments(main.output, trackerDocuments), issuesByKey };
}

export function parseSnapshot(snapshot: StorageSnapshot): LoadResult {
  if (snapshot.values.size === 0 && snapshot.unreadableKeys.length === 0) {
    return { status: 'ok', state: createInitialState(), staleKeys: [MAIN_KEY] };
  }
  const values = new Map(snapshot.values);
  const staleKeys = [...values.keys()].filter(
    (key) => isTrackerKey(key) && values.get(key) === TOMBSTONE,
  );
  staleKeys.forEach((key) => values.delete(key));

  const contentsByKey = decodeValues(values);
  if (contentsByKey === null) {
    return { status: 'newer-version' };
  }
  snapshot.unreadableKeys.forEach((key) => contentsByKey.set(key, {}));
  const { validState, issuesByKey } = parseContents(contentsByKey);
  return issuesByKey.size === 0
    ? { status: 'ok', state: validState, staleKeys }
    : { status: 'corrupt', validState, issuesByKey, snapshot };
}

/** Reads, migrates and validates the stored state. It writes nothing, and never rejects. */
export async function loadState(storage: StorageService): Promise<LoadResult> {
  try {
    return parseSnapshot(await readEntries(storage, isStateKey));
  } catch {
    return { status: 'unavailable' };
  }
}
