import { compareByTakenAt } from '@/domain/trackers/sorted-readings';

import type { TrackerDocument } from '../documents';
import { isJsonObject } from '../json-object';
import { parseReading } from './parse-reading';
import { parseRecord, parseRecords } from './parse-records';
import { TRACKER_SCHEMA } from './tracker-schema';
import type { ValidationResult } from './validation-issue';

/** The output is null if the tracker itself is invalid, since its readings then have no unit. */
export function parseTrackerDocument(input: unknown): ValidationResult<TrackerDocument | null> {
  const content = isJsonObject(input) ? input : {};
  const trackerResult = parseRecord(TRACKER_SCHEMA, content.tracker);
  if (trackerResult.issue !== undefined) {
    return { output: null, issues: [{ recordKind: 'tracker', ...trackerResult.issue }] };
  }
  const tracker = trackerResult.record;
  const { output: readings, issues } = parseRecords('reading', content.readings, (item) =>
    parseReading(item, tracker.id),
  );
  readings.sort(compareByTakenAt);
  return { output: { tracker, readings }, issues };
}
