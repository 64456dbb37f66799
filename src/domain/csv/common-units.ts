import { changeDisplayUnit } from '../trackers/edit-tracker';
import type { Tracker } from '../trackers/tracker';
import type { TrackerType } from '../trackers/tracker-type';
import type { UnitId } from '../units/units';

/** The common display units of each tracker type. */
const COMMON_UNIT_IDS: Record<TrackerType, readonly UnitId[]> = {
  weight: ['kilogram', 'pound', 'stone', 'stone-pound'],
  height: ['centimeter', 'meter', 'inch', 'foot-inch'],
  waist: ['centimeter', 'inch'],
  distance: ['kilometer', 'mile'],
  temperature: ['celsius', 'fahrenheit'],
  'run-time': ['minute', 'second'],
  custom: [],
};
const MAX_SHORT_LIST_LENGTH = 4;

/** The few of `unitIds` to offer first for a file that gives no unit. */
export function suggestUnitIds(unitIds: readonly UnitId[], tracker: Tracker): UnitId[] {
  if (unitIds.length <= MAX_SHORT_LIST_LENGTH) {
    return [...unitIds];
  }
  const commonIds = unitIds.filter(
    (unitId) => unitId === tracker.displayUnitId || COMMON_UNIT_IDS[tracker.type].includes(unitId),
  );
  return commonIds.length > 0 ? commonIds : [...unitIds];
}

/** Makes `sourceUnitId` the display unit of `newTracker`, if it is common for its type. */
export function applySourceUnit(newTracker: Tracker, sourceUnitId: UnitId | null): Tracker {
  const { type } = newTracker;
  if (
    sourceUnitId === null ||
    type === 'run-time' ||
    !COMMON_UNIT_IDS[type].includes(sourceUnitId)
  ) {
    return newTracker;
  }
  return changeDisplayUnit(newTracker, sourceUnitId);
}
