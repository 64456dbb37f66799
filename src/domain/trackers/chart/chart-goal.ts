import type { Tracker } from '../tracker';
import { convertToDisplayValue } from '../tracker-unit';
import { getEnclosingInterval, padInterval, type Interval } from './interval';

/** `value` is in the display unit. */
export type ChartGoal = { value: number; position: 'on-scale' | 'above' | 'below' };

/** A goal further than this many heights of the plotted values would flatten their line. */
const MAX_GOAL_DISTANCE_RATIO = 1.25;

export function locateGoal(tracker: Tracker, plottedValues: Interval): ChartGoal | null {
  if (tracker.goalValueBase === null) {
    return null;
  }
  const value = convertToDisplayValue(tracker.goalValueBase, tracker);
  if (!Number.isFinite(value)) {
    return null;
  }
  const { minimum, maximum } = padInterval(plottedValues);
  const maxDistance = (maximum - minimum) * MAX_GOAL_DISTANCE_RATIO;
  if (value > maximum + maxDistance) {
    return { value, position: 'above' };
  }
  return { value, position: value < minimum - maxDistance ? 'below' : 'on-scale' };
}

/** Includes a goal that is on the scale, or leaves room for the chip of one that is not. */
export function extendTowardGoal(plottedValues: Interval, goal: ChartGoal): Interval {
  switch (goal.position) {
    case 'on-scale':
      return getEnclosingInterval([plottedValues.minimum, plottedValues.maximum, goal.value]);
    case 'above':
      return { ...plottedValues, maximum: padInterval(plottedValues).maximum };
    case 'below':
      return { ...plottedValues, minimum: padInterval(plottedValues).minimum };
  }
}
