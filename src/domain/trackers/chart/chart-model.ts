import { DAYS_PER_WEEK } from '../local-time';
import type { Measurement } from '../reading';
import { downsampleSeries } from '../series/downsample-series';
import { findExtremes, type Extremes } from '../series/extremes';
import type { Projection } from '../series/projection';
import { computeDailySlope } from '../series/regression';
import { createPeriodSeries, createSeries, type SeriesPoint } from '../series/series';
import type { Tracker } from '../tracker';
import { getDisplayUnit, getMinimumDisplayValue } from '../tracker-unit';
import { extendTowardGoal, locateGoal, type ChartGoal } from './chart-goal';
import { getChartPeriod, type ChartPeriod, type ChartView } from './chart-period';
import { getEnclosingInterval, type Interval } from './interval';
import { createValueAxis, type ValueAxis } from './value-axis';

type ChartRequest = {
  tracker: Tracker;
  readings: readonly Measurement[];
  view: ChartView;
  today: number;
  /** Drawn in the current period only. */
  projection: Projection | null;
};

/** Every value is in the display unit. */
export type ChartPlot = Extremes & {
  /** Downsampled, and never empty. */
  points: SeriesPoint[];
  readingCount: number;
  /** Null if the readings span less than a week. */
  weeklyRate: number | null;
  projection: Projection | null;
  goal: ChartGoal | null;
  days: Interval;
  valueAxis: ValueAxis;
};

/** `plot` is null for a period with no readings. */
export type ChartModel = { period: ChartPeriod; plot: ChartPlot | null };

const MAX_POINT_COUNT = 500;

function createViewSeries(request: ChartRequest, period: ChartPeriod): SeriesPoint[] {
  const { tracker, readings, view } = request;
  if (view.range === 'all') {
    return createSeries(readings, tracker);
  }
  // The current period has no upper bound: after a flight west, a reading can be dated tomorrow.
  const lastDay = view.periodIndex === 0 ? Infinity : period.lastDay;
  return createPeriodSeries(readings, tracker, period.firstDay, lastDay);
}

function createPlot(request: ChartRequest, period: ChartPeriod): ChartPlot | null {
  const { tracker, view } = request;
  const series = createViewSeries(request, period);
  const extremes = findExtremes(series);
  if (extremes === null) {
    return null;
  }
  const points = downsampleSeries(series, MAX_POINT_COUNT);
  const projection = view.periodIndex === 0 ? request.projection : null;
  const days = [period.firstDay, period.lastDay + 1, ...points.map((point) => point.day)];
  const values = [extremes.lowest.value, extremes.highest.value];
  if (tracker.isTrendEnabled && points.length > 1) {
    values.push(...points.map((point) => point.trendValue));
  }
  if (projection !== null) {
    days.push(projection.end.day);
    values.push(projection.end.value);
  }
  const plottedValues = getEnclosingInterval(values);
  const goal = locateGoal(tracker, plottedValues);
  const dailySlope = computeDailySlope(series);
  return {
    ...extremes,
    points,
    readingCount: series.length,
    weeklyRate: dailySlope === null ? null : dailySlope * DAYS_PER_WEEK,
    projection,
    goal,
    days: getEnclosingInterval(days),
    valueAxis: createValueAxis(
      goal === null ? plottedValues : extendTowardGoal(plottedValues, goal),
      getDisplayUnit(tracker),
      getMinimumDisplayValue(tracker),
    ),
  };
}

export function createChartModel(request: ChartRequest): ChartModel {
  const period = getChartPeriod(request.view, request.readings, request.today);
  return { period, plot: createPlot(request, period) };
}
