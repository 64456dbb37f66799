import { isTimestamp } from '@/domain/timestamp';
import { MAX_NOTE_LENGTH, type Reading } from '@/domain/trackers/reading';

import { isJsonObject } from '../json-object';
import { isFiniteNumber, isId, isTextWithin } from './field-rules';
import type { RecordResult } from './parse-records';

const MAX_UTC_OFFSET_MINUTES = 24 * 60;

function rejectField(field?: keyof Reading): RecordResult<Reading> {
  return { issue: { cause: 'invalid', field } };
}

/**
 * Runs for every reading at start-up, so it calls the field rules directly: in an interpreter, a
 * valibot object schema takes several times as long. A date in the future is valid, since the
 * device's clock can be wrong.
 */
export function parseReading(input: unknown, trackerId: string): RecordResult<Reading> {
  if (!isJsonObject(input)) {
    return rejectField();
  }
  const { id, valueBase, takenAt, utcOffsetMinutes, note, createdAt, updatedAt } = input;
  if (!isId(id)) {
    return rejectField('id');
  }
  if (input.trackerId !== trackerId) {
    return { issue: { cause: 'broken-reference', field: 'trackerId' } };
  }
  if (!isFiniteNumber(valueBase)) {
    return rejectField('valueBase');
  }
  if (!isTimestamp(takenAt)) {
    return rejectField('takenAt');
  }
  if (!isFiniteNumber(utcOffsetMinutes) || Math.abs(utcOffsetMinutes) > MAX_UTC_OFFSET_MINUTES) {
    return rejectField('utcOffsetMinutes');
  }
  if (!isTextWithin(note, MAX_NOTE_LENGTH)) {
    return rejectField('note');
  }
  if (!isTimestamp(createdAt)) {
    return rejectField('createdAt');
  }
  if (updatedAt !== createdAt && !isTimestamp(updatedAt)) {
    return rejectField('updatedAt');
  }
  return {
    record: { id, trackerId, valueBase, takenAt, utcOffsetMinutes, note, createdAt, updatedAt },
  };
}
