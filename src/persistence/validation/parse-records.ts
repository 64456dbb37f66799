import * as v from 'valibot';

import type { RecordKind } from '@/domain/backup/record-counts';

import type { ValidationIssue, ValidationResult } from './validation-issue';

export type RecordResult<Output> =
  { record: Output; issue?: undefined } | { issue: Omit<ValidationIssue, 'recordKind'> };

export function parseRecord<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
): RecordResult<Output> {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) {
    return { record: result.output };
  }
  return { issue: { cause: 'invalid', field: v.getDotPath(result.issues[0])?.split('.')[0] } };
}

/** Keeps each item of the array `input` that is valid and is the first with its id. */
export function parseRecords<Output extends { id: string }>(
  recordKind: RecordKind,
  input: unknown,
  parseItem: (item: unknown) => RecordResult<Output>,
): ValidationResult<Output[]> {
  if (!Array.isArray(input)) {
    return { output: [], issues: [{ recordKind, cause: 'missing-list' }] };
  }
  const records: Output[] = [];
  const ids = new Set<string>();
  const issues: ValidationIssue[] = [];
  for (const item of input) {
    const result = parseItem(item);
    if (result.issue !== undefined) {
      issues.push({ recordKind, ...result.issue });
    } else if (ids.has(result.record.id)) {
      issues.push({ recordKind, cause: 'duplicate-id' });
    } else {
      ids.add(result.record.id);
      records.push(result.record);
    }
  }
  return { output: records, issues };
}
