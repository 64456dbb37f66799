import { compareByTakenAt } from '@/domain/trackers/sorted-readings';
import type { Tracker } from '@/domain/trackers/tracker';

import type { TrackerDocument } from '../documents';
import { isJsonObject } from '../json-object';
import { parseReading } from './parse-reading';
import { parseRecord, parseRecords } from './parse-records';
import { repairTracker } from './repair-tracker';
import { TRACKER_SCHEMA } from './tracker-schema';
import type { ValidationResult } from './validation-issue';

function parseTracker(input: unknown): ValidationResult<Tracker | null> {
  const result = parseRecord(TRACKER_SCHEMA, input);
  return result.issue === undefined
    ? { output: result.record, issues: [] }
    : { output: repairTracker(input), issues: [{ recordKind: 'tracker', ...result.issue }] };
}

/** The output is null if the tracker cannot be repaired. */
export function parseTrackerDocument(input: unknown): ValidationResult<TrackerDocument | null> {
  const content = isJsonObject(input) ? input : {};
  const { output: tracker, issues: trackerIssues } = parseTracker(content.tracker);
  if (tracker === null) {
    return { output: null, issues: trackerIssues };
  }
  const { output: readings, issues } = parseRecords('reading', content.readings, (item) =>
    parseReading(item, tracker.id),
  );
  readings.sort(compareByTakenAt);
  return { output: { tracker, readings }, issues: [...trackerIssues, ...issues] };
}
