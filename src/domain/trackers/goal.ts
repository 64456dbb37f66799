import type { FormatOptions } from '../numbers/format-options';
import { getDisplayText, getSpokenText } from '../units/formatted-quantity';
import { computeChange } from './change';
import { formatDifference } from './format-tracker-value';
import type { Projection } from './series/projection';
import type { ChartPoint } from './series/series';
import type { Tracker } from './tracker';
import { convertToDisplayValue } from './tracker-unit';

type GoalProgress = { displayText: string; spokenText: string };

/**
 * "4 kg to go". A goal has no direction, so once `recentSeries` has been on its other side the
 * text only says where the latest reading is: "0.5 kg below".
 */
export function formatGoalProgress(
  tracker: Tracker,
  latestValueBase: number,
  recentSeries: readonly ChartPoint[],
  formatOptions: FormatOptions,
): GoalProgress | null {
  const { goalValueBase } = tracker;
  if (goalValueBase === null) {
    return null;
  }
  const distance = computeChange(latestValueBase, goalValueBase, tracker);
  if (distance === null) {
    return null;
  }
  if (distance === 0) {
    return { displayText: 'Goal reached', spokenText: 'reached' };
  }
  const goalValue = convertToDisplayValue(goalValueBase, tracker);
  const hasCrossedGoal = recentSeries.some(({ value }) => (goalValue - value) * distance < 0);
  const sideText = distance > 0 ? 'below' : 'above';
  const suffix = hasCrossedGoal ? sideText : 'to go';
  const quantity = formatDifference(distance, tracker, formatOptions);
  return {
    displayText: `${getDisplayText(quantity)} ${suffix}`,
    spokenText: `${getSpokenText(quantity)} ${suffix}`,
  };
}

/** Days from `today` until the projected line meets the goal. Null unless it is heading there. */
export function computeDaysToGoal(
  tracker: Tracker,
  { start, dailySlope }: Projection,
  today: number,
): number | null {
  if (tracker.goalValueBase === null) {
    return null;
  }
  const goalValue = convertToDisplayValue(tracker.goalValueBase, tracker);
  const elapsedDayCount = Math.max(today - Math.floor(start.day), 0);
  const dayCount = (goalValue - start.value) / dailySlope - elapsedDayCount;
  return Number.isFinite(dayCount) && dayCount > 0 ? dayCount : null;
}
