import { hasReadingsBefore } from '../chart/chart-period';
import type { Measurement } from '../reading';
import type { ProjectionHorizon, TrackerUnit } from '../tracker';
import { getMinimumDisplayValue } from '../tracker-unit';
import { computeDailySlope } from './regression';
import { createPeriodSeries, type ChartPoint, type SeriesPoint } from './series';

export type Projection = {
  /** In the display unit per day. */
  dailySlope: number;
  /** The last reading. */
  start: ChartPoint;
  /** Where the line reaches 0 or absolute zero and turns flat, if it does. */
  limitPoint: ChartPoint | null;
  end: ChartPoint;
};

export const PROJECTION_WINDOW_DAY_COUNT = 90;
const MIN_READING_COUNT = 3;
const HORIZON_DAY_COUNTS: Record<ProjectionHorizon, number> = { '2w': 14, '1m': 30, '3m': 91 };

function getFirstWindowDay(today: number): number {
  return today - PROJECTION_WINDOW_DAY_COUNT + 1;
}

/**
 * The points that a projection fits: those of the 90 days up to `today`. After a flight west a
 * reading can be dated tomorrow, while a later date comes from a wrong clock.
 */
export function createRecentSeries(
  readings: readonly Measurement[],
  trackerUnit: TrackerUnit,
  today: number,
): SeriesPoint[] {
  return createPeriodSeries(readings, trackerUnit, getFirstWindowDay(today), today + 1);
}

export function hasReadingsBeforeWindow(readings: readonly Measurement[], today: number): boolean {
  return hasReadingsBefore(readings, getFirstWindowDay(today));
}

/** Null unless `recentSeries` has 3 points that span 7 calendar days. */
export function computeProjection(
  recentSeries: readonly SeriesPoint[],
  trackerUnit: TrackerUnit,
  horizon: ProjectionHorizon,
): Projection | null {
  const start = recentSeries.at(-1);
  const dailySlope = computeDailySlope(recentSeries);
  if (start === undefined || dailySlope === null || recentSeries.length < MIN_READING_COUNT) {
    return null;
  }
  const dayCount = HORIZON_DAY_COUNTS[horizon];
  const end = { day: start.day + dayCount, value: start.value + dailySlope * dayCount };
  const minimumValue = getMinimumDisplayValue(trackerUnit);
  if (end.value >= minimumValue || dailySlope >= 0) {
    return { dailySlope, start, limitPoint: null, end };
  }
  const limitDay = start.day + (minimumValue - start.value) / dailySlope;
  return {
    dailySlope,
    start,
    limitPoint: { day: limitDay, value: minimumValue },
    end: { day: end.day, value: minimumValue },
  };
}
