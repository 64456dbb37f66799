import { DAYS_PER_WEEK, getLocalDay, getReadingDay } from '../local-time';
import type { Reading, ReadingTime } from '../reading';

export type ChartRange = '1m' | '3m' | '1y' | 'all';

/** `periodIndex` counts whole ranges back from today: 0 is the current period. */
export type ChartView = { range: ChartRange; periodIndex: number };

/** Calendar days, both included. */
export type ChartPeriod = { firstDay: number; lastDay: number };

export const CURRENT_MONTH_VIEW: ChartView = { range: '1m', periodIndex: 0 };
const ALL_TIME_VIEW: ChartView = { range: 'all', periodIndex: 0 };

const RANGE_DAY_COUNTS = { '1m': 30, '3m': 91, '1y': 365 };

export function getChartPeriod(
  { range, periodIndex }: ChartView,
  readings: readonly ReadingTime[],
  today: number,
): ChartPeriod {
  if (range === 'all') {
    const oldestDay = readings[0] === undefined ? today : getReadingDay(readings[0]);
    return { firstDay: Math.min(oldestDay, today - DAYS_PER_WEEK + 1), lastDay: today };
  }
  const lastDay = today - periodIndex * RANGE_DAY_COUNTS[range];
  return { firstDay: lastDay - RANGE_DAY_COUNTS[range] + 1, lastDay };
}

/** The view of `range` whose period contains `day`. */
export function getViewContainingDay(range: ChartRange, day: number, today: number): ChartView {
  const elapsedDayCount = Math.max(today - Math.floor(day), 0);
  const periodIndex = range === 'all' ? 0 : Math.floor(elapsedDayCount / RANGE_DAY_COUNTS[range]);
  return { range, periodIndex };
}

export function hasReadingsBefore(readings: readonly ReadingTime[], day: number): boolean {
  return readings[0] !== undefined && getReadingDay(readings[0]) < day;
}

/** The current month, unless older readings exist and it has no line or they were added today. */
export function getDefaultView(readings: readonly Reading[], today: number): ChartView {
  const { firstDay } = getChartPeriod(CURRENT_MONTH_VIEW, readings, today);
  const [oldestReading] = readings;
  if (oldestReading === undefined || !hasReadingsBefore(readings, firstDay)) {
    return CURRENT_MONTH_VIEW;
  }
  const hasLineInMonth = !hasReadingsBefore(readings.slice(-2), firstDay);
  const isHistoryNew = getLocalDay(new Date(oldestReading.createdAt)) === today;
  return hasLineInMonth && !isHistoryNew ? CURRENT_MONTH_VIEW : ALL_TIME_VIEW;
}
