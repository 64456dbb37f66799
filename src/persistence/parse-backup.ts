import type { RecordKind } from '@/domain/backup/record-counts';
import { findExceededLimit } from '@/domain/backup/record-limits';
import type { PersistedState } from '@/domain/persisted-state';
import { isTimestamp } from '@/domain/timestamp';

import { BACKUP_FORMAT } from './create-backup-file';
import { combineDocuments, type TrackerDocument } from './documents';
import { parseJsonObject, type JsonObject } from './json-object';
import { migrateDocument } from './migrations';
import { parseMainDocument } from './validation/parse-main-document';
import { parseTrackerDocument } from './validation/parse-tracker-document';
import type { ValidationIssue, ValidationResult } from './validation/validation-issue';

export type Backup = { state: PersistedState; exportedAt: string };

export type BackupError =
  | { status: 'not-json' | 'not-backup' | 'newer-version' }
  | { status: 'invalid'; issue: ValidationIssue }
  | { status: 'limit-exceeded'; recordKind: RecordKind };

type BackupResult = { status: 'ok'; backup: Backup } | BackupError;

function parseTrackerDocuments(input: unknown): ValidationResult<TrackerDocument[]> {
  if (!Array.isArray(input)) {
    return { output: [], issues: [{ recordKind: 'tracker', cause: 'missing-list' }] };
  }
  const results = input.map(parseTrackerDocument);
  const documents = results.flatMap(({ output }) => output ?? []);
  const issues = results.flatMap((result) => result.issues);
  if (new Set(documents.map(({ tracker }) => tracker.id)).size < documents.length) {
    issues.push({ recordKind: 'tracker', cause: 'duplicate-id' });
  }
  return { output: documents, issues };
}

function parseContent(content: JsonObject): BackupResult {
  const { exportedAt } = content;
  if (!isTimestamp(exportedAt)) {
    return { status: 'not-backup' };
  }
  const trackers = parseTrackerDocuments(content.trackers);
  const main = parseMainDocument(content, trackers.output);
  const issue = trackers.issues[0] ?? main.issues[0];
  if (issue !== undefined) {
    return { status: 'invalid', issue };
  }
  const state = combineDocuments(main.output, trackers.output);
  const recordKind = findExceededLimit(state);
  return recordKind === undefined
    ? { status: 'ok', backup: { state, exportedAt } }
    : { status: 'limit-exceeded', recordKind };
}

/** Accepts the file only if all of it is valid. Otherwise returns the first fault. */
export function parseBackup(text: string): BackupResult {
  const content = parseJsonObject(text);
  if (content === null) {
    return { status: 'not-json' };
  }
  if (content.format !== BACKUP_FORMAT) {
    return { status: 'not-backup' };
  }
  const result = migrateDocument('backup', content);
  if (result.status === 'invalid-version') {
    return { status: 'not-backup' };
  }
  return result.status === 'ok' ? parseContent(result.content) : result;
}
