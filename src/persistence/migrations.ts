import type { JsonObject } from './json-object';

export const SCHEMA_VERSION = 1;

/** The value of the main key, the value of a tracker's key, or a backup file. */
export type DocumentKind = 'main' | 'tracker' | 'backup';

type Migration = Partial<Record<DocumentKind, (content: JsonObject) => JsonObject>>;

type MigrationResult =
  | { status: 'ok'; content: JsonObject }
  | { status: 'newer-version' }
  | { status: 'invalid-version' };

/** Keyed by the `schemaVersion` that each one reads. It returns the content of the next version. */
const MIGRATIONS: Record<number, Migration> = {};

export function migrateDocument(
  kind: DocumentKind,
  content: JsonObject,
  migrations = MIGRATIONS,
  targetVersion = SCHEMA_VERSION,
): MigrationResult {
  const { schemaVersion } = content;
  if (typeof schemaVersion !== 'number' || !Number.isInteger(schemaVersion) || schemaVersion < 1) {
    return { status: 'invalid-version' };
  }
  if (schemaVersion > targetVersion) {
    return { status: 'newer-version' };
  }
  let migratedContent = content;
  for (let version = schemaVersion; version < targetVersion; version += 1) {
    migratedContent = migrations[version]?.[kind]?.(migratedContent) ?? migratedContent;
  }
  return { status: 'ok', content: { ...migratedContent, schemaVersion: targetVersion } };
}
