/** Holds the settings, dashboards and cards. */
export const MAIN_KEY = 'main';

/** The value of a deleted tracker's key until the key is removed: a transaction cannot delete. */
export const TOMBSTONE = 'null';

const TRACKER_KEY_PREFIX = 'tracker:';
const ARCHIVE_KEY_PREFIX = 'archive:';
const SKIP_MARKER_KEY_PREFIX = 'skip:';

export function getTrackerKey(trackerId: string): string {
  return `${TRACKER_KEY_PREFIX}${trackerId}`;
}

export function isTrackerKey(key: string): boolean {
  return key.startsWith(TRACKER_KEY_PREFIX);
}

export function isStateKey(key: string): boolean {
  return key === MAIN_KEY || isTrackerKey(key);
}

/** Holds the value that `key` had before recovery replaced it. */
export function getArchiveKey(key: string, archivedAt: string): string {
  return `${ARCHIVE_KEY_PREFIX}${archivedAt}:${key}`;
}

export function isArchiveKey(key: string): boolean {
  return key.startsWith(ARCHIVE_KEY_PREFIX);
}

/** Exists once the user has chosen to continue without `key`, which storage fails to read. */
export function getSkipMarkerKey(key: string): string {
  return `${SKIP_MARKER_KEY_PREFIX}${key}`;
}
