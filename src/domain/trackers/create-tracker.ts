import { nanoid } from '@reduxjs/toolkit';

import { getUnit, type UnitId } from '../units/units';
import type { Tracker, TrackerUnit } from './tracker';
import { TRACKER_TYPE_NAMES, type TrackerType } from './tracker-type';

type TrackerRequest = { id: string; type: TrackerType; regionCode: string; createdAt: string };
type UnitIdsByType = Record<Exclude<TrackerType, 'custom'>, UnitId>;

const METRIC_UNIT_IDS: UnitIdsByType = {
  weight: 'kilogram',
  height: 'centimeter',
  waist: 'centimeter',
  distance: 'kilometer',
  temperature: 'celsius',
  'run-time': 'hour-minute-second',
};

const US_UNIT_IDS: UnitIdsByType = {
  ...METRIC_UNIT_IDS,
  weight: 'pound',
  height: 'foot-inch',
  waist: 'inch',
  distance: 'mile',
  temperature: 'fahrenheit',
};

const UNIT_IDS_BY_REGION_CODE: Record<string, UnitIdsByType> = {
  US: US_UNIT_IDS,
  GB: { ...US_UNIT_IDS, weight: 'stone-pound', temperature: 'celsius' },
};

const PLAIN_NUMBER_COLOR = 'volume';

export function getDefaultTrackerName(type: TrackerType): string {
  return type === 'custom' ? '' : TRACKER_TYPE_NAMES[type];
}

export function getDefaultTrackerColor(type: TrackerType): Tracker['color'] {
  return type === 'custom' ? PLAIN_NUMBER_COLOR : getUnit(METRIC_UNIT_IDS[type]).categoryId;
}

/** A `displayUnitId` of null makes a plain-number tracker. */
export function createTrackerInUnit(
  { id, type, createdAt }: Omit<TrackerRequest, 'regionCode'>,
  displayUnitId: UnitId | null,
): Tracker {
  const trackerUnit: TrackerUnit =
    displayUnitId === null
      ? { categoryId: null, displayUnitId, unitLabel: '' }
      : { categoryId: getUnit(displayUnitId).categoryId, displayUnitId };
  return {
    id,
    type,
    name: getDefaultTrackerName(type),
    ...trackerUnit,
    color: trackerUnit.categoryId ?? PLAIN_NUMBER_COLOR,
    isProjectionEnabled: false,
    projectionHorizon: '1m',
    isTrendEnabled: true,
    goalValueBase: null,
    createdAt,
  };
}

/** The display unit follows `regionCode`. A custom tracker starts as a plain number with no name. */
export function createTracker(request: TrackerRequest): Tracker {
  const unitIds = UNIT_IDS_BY_REGION_CODE[request.regionCode] ?? METRIC_UNIT_IDS;
  return createTrackerInUnit(request, request.type === 'custom' ? null : unitIds[request.type]);
}

/** Like `createTracker`, with a random `id` and the current time as `createdAt`. */
export function createTrackerDraft(type: TrackerType, regionCode: string): Tracker {
  return createTracker({ id: nanoid(), type, regionCode, createdAt: new Date().toISOString() });
}
