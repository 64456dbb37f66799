import type { DateOptions } from '@/domain/trackers/format-date';
import { DAY_MS } from '@/domain/trackers/local-time';
import type { Reading } from '@/domain/trackers/reading';
import type { Tracker } from '@/domain/trackers/tracker';
import { getUnit, type UnitId } from '@/domain/units/units';

import { buildReading, buildTracker } from './builders';

/** Days from 1 January 1970 to `isoDate`, such as "2027-01-09". */
export function parseDay(isoDate: string): number {
  return Date.parse(isoDate) / DAY_MS;
}

export const TODAY = parseDay('2027-01-09');
export const BRITISH_DATE_OPTIONS: DateOptions = {
  today: TODAY,
  regionCode: 'GB',
  is24HourClock: true,
};

/** A `unitId` of null makes a plain-number tracker in bpm. */
export function buildTrackerInUnit(unitId: UnitId | null): Tracker {
  return unitId === null
    ? buildTracker({ type: 'custom', categoryId: null, displayUnitId: null, unitLabel: 'bpm' })
    : buildTracker({
        type: 'custom',
        categoryId: getUnit(unitId).categoryId,
        displayUnitId: unitId,
      });
}

/** One reading at 07:00 UTC on each date: `{ '2027-01-09': 80 }`. */
export function buildReadings(valueBaseByDate: Record<string, number>): Reading[] {
  return Object.entries(valueBaseByDate).map(([isoDate, valueBase]) =>
    buildReading({ takenAt: `${isoDate}T07:00:00Z`, valueBase }),
  );
}
