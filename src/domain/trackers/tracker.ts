import type { CategoryId } from '../units/category-id';
import type { UnitId } from '../units/units';
import type { TrackerType } from './tracker-type';

export const MAX_TRACKER_COUNT = 100;
export const MAX_TRACKER_NAME_LENGTH = 30;
export const MAX_UNIT_LABEL_LENGTH = 12;
export const TRACKER_LIMIT_MESSAGE = `You can have up to ${MAX_TRACKER_COUNT} trackers. Delete one to make another.`;

export const PROJECTION_HORIZONS = ['2w', '1m', '3m'] as const;

export type ProjectionHorizon = (typeof PROJECTION_HORIZONS)[number];

/** A quantity of a category, or a plain number with the user's own `unitLabel`. */
export type TrackerUnit =
  | { categoryId: CategoryId; displayUnitId: UnitId }
  | { categoryId: null; displayUnitId: null; unitLabel: string };

export type Tracker = TrackerUnit & {
  id: string;
  type: TrackerType;
  name: string;
  /** The category whose color the tracker is drawn in. */
  color: CategoryId;
  isProjectionEnabled: boolean;
  projectionHorizon: ProjectionHorizon;
  isTrendEnabled: boolean;
  goalValueBase: number | null;
  createdAt: string;
};
