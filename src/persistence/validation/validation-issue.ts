import type { RecordKind } from '@/domain/backup/record-counts';

export type ValidationIssue = {
  recordKind: RecordKind | 'settings';
  /** "unreadable" is a tracker's key that is lost whole, with its readings. */
  cause: 'invalid' | 'unreadable' | 'duplicate-id' | 'broken-reference' | 'missing-list';
  /** The property at fault, where there is one. */
  field?: string;
};

/** The valid part of an input, and one issue for each part that was left out. */
export type ValidationResult<Output> = { output: Output; issues: ValidationIssue[] };
