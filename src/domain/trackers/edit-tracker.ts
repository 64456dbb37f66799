import { getCategory } from '../units/category';
import type { CategoryId } from '../units/category-id';
import { getUnit, type UnitId } from '../units/units';
import { createTracker, createTrackerInUnit, getDefaultTrackerName } from './create-tracker';
import type { Tracker } from './tracker';
import type { TrackerType } from './tracker-type';

/** For a tracker that is not saved yet. Keeps a name that the user typed. */
export function changeTrackerType(draft: Tracker, type: TrackerType, regionCode: string): Tracker {
  if (type === draft.type) {
    return draft;
  }
  const tracker = createTracker({ ...draft, type, regionCode });
  const hasCustomName = draft.name !== '' && draft.name !== getDefaultTrackerName(draft.type);
  return hasCustomName ? { ...tracker, name: draft.name } : tracker;
}

/** For a custom tracker that is not saved yet. A `categoryId` of null is a plain number. */
export function changeTrackerCategory(draft: Tracker, categoryId: CategoryId | null): Tracker {
  if (categoryId === draft.categoryId) {
    return draft;
  }
  const unitId = categoryId === null ? null : getCategory(categoryId).example.fromUnitId;
  return { ...createTrackerInUnit(draft, unitId), name: draft.name };
}

/** Ignores a unit of another category, which would reinterpret the stored values. */
export function changeDisplayUnit(tracker: Tracker, displayUnitId: UnitId): Tracker {
  return tracker.categoryId === getUnit(displayUnitId).categoryId
    ? { ...tracker, displayUnitId }
    : tracker;
}

export function getTrackerNameError(name: string): string | null {
  return name.trim() === '' ? 'Give the tracker a name' : null;
}

/** Trims the texts of a form's draft before it is saved. */
export function normalizeTracker(draft: Tracker): Tracker {
  const name = draft.name.trim();
  return draft.categoryId === null
    ? { ...draft, name, unitLabel: draft.unitLabel.trim() }
    : { ...draft, name };
}
