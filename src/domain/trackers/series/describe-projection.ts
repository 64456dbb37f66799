import { getDisplayText } from '../../units/formatted-quantity';
import { formatApproximateDuration } from '../format-approximate-duration';
import { formatInlineDate } from '../format-date';
import { formatEstimate } from '../format-tracker-value';
import { computeDaysToGoal } from '../goal';
import type { TrackerDisplay } from '../tracker-display';
import type { Projection } from './projection';

/** "About 78 kg by 22 Jan", then "Goal in about 2 weeks" when the line heads for the goal. */
export function describeProjection(projection: Projection, display: TrackerDisplay): string[] {
  const { tracker, formatOptions, dateOptions } = display;
  const quantity = formatEstimate(projection.end.value, tracker, formatOptions);
  const valueText = getDisplayText({ ...quantity, isApproximate: false });
  const dateText = formatInlineDate(Math.floor(projection.end.day), dateOptions);
  const estimateText = `About ${valueText} by ${dateText}`;
  const dayCount = computeDaysToGoal(tracker, projection, dateOptions.today);
  return dayCount === null
    ? [estimateText]
    : [estimateText, `Goal in ${formatApproximateDuration(dayCount)}`];
}
