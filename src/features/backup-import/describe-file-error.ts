import { describeLimit } from '@/domain/backup/record-limits';
import type { Separators } from '@/domain/numbers/format-options';
import { MAX_BACKUP_SIZE_MEGABYTES } from '@/persistence/create-backup-file';
import type { BackupError } from '@/persistence/parse-backup';
import type { ValidationIssue } from '@/persistence/validation/validation-issue';

export type FileError = BackupError | { status: 'too-large' | 'not-utf-8' | 'unreadable' };

/** Any other field is quoted by its name in the file. */
const FIELD_LABELS: Record<string, string> = {
  activeDashboardId: 'dashboard',
  categoryId: 'category',
  createdAt: 'date',
  dashboardId: 'dashboard',
  displayUnitId: 'unit',
  fromUnitId: 'unit',
  goalValueBase: 'goal',
  ingredientId: 'ingredient',
  input: 'value',
  lastValue: 'value',
  takenAt: 'date',
  toUnitId: 'unit',
  trackerId: 'tracker',
  updatedAt: 'date',
  utcOffsetMinutes: 'time zone',
  valueBase: 'value',
};

function describeIssue({ recordKind, cause, field }: ValidationIssue): string {
  const noun = recordKind === 'settings' ? 'setting' : recordKind;
  if (cause === 'missing-list') {
    return `A list of ${noun}s is missing from it.`;
  }
  if (cause === 'duplicate-id') {
    return `The same ${noun} is in it twice.`;
  }
  if (field === undefined) {
    return `A ${noun} in it is damaged.`;
  }
  const fieldLabel = FIELD_LABELS[field] ?? `“${field}”`;
  return cause === 'broken-reference'
    ? `A ${noun} in it refers to a missing ${fieldLabel}.`
    : `A ${noun} in it has an invalid ${fieldLabel}.`;
}

function describeCause(error: FileError, separators: Separators): string {
  switch (error.status) {
    case 'unreadable':
      return 'If it is in cloud storage, download it to this phone first.';
    case 'too-large':
      return `It is larger than ${MAX_BACKUP_SIZE_MEGABYTES} MB, the limit for a backup.`;
    case 'not-utf-8':
      return 'It isn’t UTF-8 text. Choose the file just as Units exported it.';
    case 'not-json':
      return 'It isn’t a complete JSON file. It may be another kind of file, or cut short.';
    case 'not-backup':
      return 'It is a JSON file, but not a backup made by Units.';
    case 'newer-version':
      return 'This backup was made by a newer version of Units. Update the app to import it.';
    case 'invalid':
      return describeIssue(error.issue);
    case 'limit-exceeded':
      return `It holds more than ${describeLimit(error.recordKind, separators)}.`;
  }
}

const TITLES: Partial<Record<FileError['status'], string>> = {
  unreadable: 'Can’t open that file',
  'newer-version': 'Update Units',
};

export function describeFileError(
  error: FileError,
  separators: Separators,
): { title: string; message: string } {
  return {
    title: TITLES[error.status] ?? 'File not recognised',
    message: describeCause(error, separators),
  };
}
