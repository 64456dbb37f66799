import type { PersistedState } from '@/domain/persisted-state';
import type { OutputFile } from '@/services/services';

import { createMainDocument, createTrackerDocument } from './documents';
import { createJsonFile } from './json-file';
import { SCHEMA_VERSION } from './migrations';
import { BYTES_PER_MEGABYTE } from './pick-text-file';

export const BACKUP_FORMAT = 'units-backup';
export const MAX_BACKUP_SIZE_MEGABYTES = 80;
export const MAX_BACKUP_SIZE_BYTES = MAX_BACKUP_SIZE_MEGABYTES * BYTES_PER_MEGABYTE;

/**
 * Throws rather than return a file that is too large to import. That takes about 40,000 notes
 * filled with control characters, for each of which JSON needs 6 bytes.
 */
export function createBackupFile(state: PersistedState, now: Date): OutputFile {
  const content = {
    schemaVersion: SCHEMA_VERSION,
    ...createMainDocument(state),
    trackers: state.trackers.map((tracker) => createTrackerDocument(state, tracker)),
  };
  const file = createJsonFile(BACKUP_FORMAT, content, now);
  const sizeBytes = new TextEncoder().encode(file.text).length;
  if (sizeBytes > MAX_BACKUP_SIZE_BYTES) {
    throw new Error(`Backup of ${sizeBytes} bytes exceeds MAX_BACKUP_SIZE_BYTES`);
  }
  return file;
}
