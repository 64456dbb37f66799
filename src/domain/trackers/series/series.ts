import { DAY_MS, getFractionalDay } from '../local-time';
import type { Measurement } from '../reading';
import { findFirstIndexFrom } from '../sorted-readings';
import type { TrackerUnit } from '../tracker';
import { convertToDisplayValue } from '../tracker-unit';

/** `day` is fractional, and `value` is in the display unit. */
export type ChartPoint = { day: number; value: number };

export type SeriesPoint = ChartPoint & { timeMs: number; trendValue: number; readingIndex: number };

/** Far beyond any input, and small enough that sums and axis ranges stay finite. */
const MAX_PLOTTED_MAGNITUDE = 1e100;
const TREND_TIME_CONSTANT_DAYS = 7;
/** Readings older than this have a total weight of 2e-9 in the moving average. */
const TREND_WARM_UP_DAY_COUNT = 20 * TREND_TIME_CONSTANT_DAYS;

/** Converts the readings from `startIndex` to before `endIndex`, and omits infinite values. */
export function createSeries(
  readings: readonly Measurement[],
  trackerUnit: TrackerUnit,
  startIndex = 0,
  endIndex = readings.length,
): SeriesPoint[] {
  const series: SeriesPoint[] = [];
  let previousPoint: SeriesPoint | undefined;
  readings.slice(startIndex, endIndex).forEach((reading, offset) => {
    const value = convertToDisplayValue(reading.valueBase, trackerUnit);
    if (Math.abs(value) > MAX_PLOTTED_MAGNITUDE) {
      return;
    }
    const timeMs = Date.parse(reading.takenAt);
    previousPoint = {
      day: getFractionalDay(timeMs, reading.utcOffsetMinutes),
      value,
      timeMs,
      trendValue: previousPoint ? computeTrendValue(previousPoint, timeMs, value) : value,
      readingIndex: startIndex + offset,
    };
    series.push(previousPoint);
  });
  return series;
}

/** An exponential moving average that allows for uneven gaps between readings. */
function computeTrendValue(previousPoint: SeriesPoint, timeMs: number, value: number): number {
  const elapsedDays = (timeMs - previousPoint.timeMs) / DAY_MS;
  const weight = 1 - Math.exp(-elapsedDays / TREND_TIME_CONSTANT_DAYS);
  return previousPoint.trendValue + weight * (value - previousPoint.trendValue);
}

/**
 * The points of the calendar days from `firstDay` to `lastDay`, which may be Infinity. The cost
 * depends on the length of the period, not on the length of the history.
 */
export function createPeriodSeries(
  readings: readonly Measurement[],
  trackerUnit: TrackerUnit,
  firstDay: number,
  lastDay: number,
): SeriesPoint[] {
  const warmUpIndex = findFirstIndexFrom(readings, (firstDay - TREND_WARM_UP_DAY_COUNT) * DAY_MS);
  // A calendar day ends less than one day later than it does in UTC.
  const endIndex = Number.isFinite(lastDay)
    ? findFirstIndexFrom(readings, (lastDay + 2) * DAY_MS)
    : readings.length;
  return createSeries(readings, trackerUnit, warmUpIndex, endIndex).filter(
    ({ day }) => day >= firstDay && day < lastDay + 1,
  );
}

/** The number of calendar days from the first point to the last. */
export function getCalendarDaySpan(series: readonly ChartPoint[]): number {
  return Math.floor(series.at(-1)?.day ?? 0) - Math.floor(series[0]?.day ?? 0);
}

export function findNearestPoint(series: readonly SeriesPoint[], day: number): SeriesPoint | null {
  return series.reduce<SeriesPoint | null>(
    (nearest, point) =>
      nearest === null || Math.abs(point.day - day) <= Math.abs(nearest.day - day)
        ? point
        : nearest,
    null,
  );
}
