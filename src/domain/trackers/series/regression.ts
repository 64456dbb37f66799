import { DAY_MS, DAYS_PER_WEEK } from '../local-time';
import { getCalendarDaySpan, type SeriesPoint } from './series';

/** The least-squares slope per day. Null if `series` spans less than 7 calendar days. */
export function computeDailySlope(series: readonly SeriesPoint[]): number | null {
  const origin = series[0];
  if (origin === undefined || getCalendarDaySpan(series) < DAYS_PER_WEEK) {
    return null;
  }
  let sumX = 0;
  let sumY = 0;
  let sumXX = 0;
  let sumXY = 0;
  for (const point of series) {
    // Measuring from the first point keeps the sums small, and the slope of equal values at 0.
    const x = (point.timeMs - origin.timeMs) / DAY_MS;
    const y = point.value - origin.value;
    sumX += x;
    sumY += y;
    sumXX += x * x;
    sumXY += x * y;
  }
  const slope = (series.length * sumXY - sumX * sumY) / (series.length * sumXX - sumX * sumX);
  return Math.abs(slope) <= Math.abs(origin.value) * Number.EPSILON ? 0 : slope;
}
