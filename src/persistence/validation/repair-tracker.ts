import { createTrackerInUnit } from '@/domain/trackers/create-tracker';
import type { Tracker } from '@/domain/trackers/tracker';

import { isJsonObject } from '../json-object';
import { parseRecord } from './parse-records';
import { TRACKER_SCHEMA } from './tracker-schema';

const DEFAULT_TRACKER: Tracker = {
  ...createTrackerInUnit({ id: '', type: 'custom', createdAt: new Date(0).toISOString() }, null),
  name: 'Recovered tracker',
};

function parseValidTracker(input: unknown): Tracker | null {
  const result = parseRecord(TRACKER_SCHEMA, input);
  return result.issue === undefined ? result.record : null;
}

/**
 * Gives each invalid field its default, so that a corrupt name or color loses no reading. Returns
 * null if the id or the unit is invalid, since the readings then have no meaning.
 */
export function repairTracker(input: unknown): Tracker | null {
  if (!isJsonObject(input)) {
    return null;
  }
  const { id, categoryId, displayUnitId } = input;
  const defaultTracker = parseValidTracker({ ...DEFAULT_TRACKER, id, categoryId, displayUnitId });
  if (defaultTracker === null) {
    return null;
  }
  return Object.keys(defaultTracker).reduce(
    (tracker, field) => parseValidTracker({ ...tracker, [field]: input[field] }) ?? tracker,
    defaultTracker,
  );
}
