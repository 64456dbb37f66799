import { format } from 'date-fns/format';

import { formatDayAndMonth, type DateOptions } from '../format-date';
import { convertDayToDate, DAY_MS } from '../local-time';
import type { Interval } from './interval';
import { getDecimalStep } from './value-axis';

export type TimeTick = { day: number; label: string };

const DAY_STEPS = [2, 4, 7, 14];
const MONTH_STEPS = [1, 2, 3, 6, 12];
/** "14 Dec" is wider than "Dec" or "2027", so fewer such labels fit. */
const MAX_DAY_STEP_COUNT = 4.5;
const MAX_MONTH_STEP_COUNT = 6;
const MONTHS_PER_YEAR = 12;
const MEAN_MONTH_DAY_COUNT = 365.25 / MONTHS_PER_YEAR;
/** 5 January 1970. */
const FIRST_MONDAY = 4;

/** The multiples of `step` from `minimum` to `maximum`. */
function listMultiples(step: number, minimum: number, maximum: number): number[] {
  const firstIndex = Math.ceil(minimum / step);
  const length = Math.floor(maximum / step) - firstIndex + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) * step);
}

/** Counts months from January of the year 0. */
function getMonthIndex(day: number): number {
  const date = convertDayToDate(day);
  return date.getFullYear() * MONTHS_PER_YEAR + date.getMonth();
}

/** January is labelled with its year. */
function createMonthTick(monthIndex: number): TimeTick {
  const month = monthIndex % MONTHS_PER_YEAR;
  const day = Date.UTC(Math.floor(monthIndex / MONTHS_PER_YEAR), month) / DAY_MS;
  return { day, label: format(convertDayToDate(day), month === 0 ? 'yyyy' : 'MMM') };
}

function listTicks({ minimum, maximum }: Interval, dateOptions: DateOptions): TimeTick[] {
  const dayCount = maximum - minimum;
  const dayStep = DAY_STEPS.find((step) => step >= dayCount / MAX_DAY_STEP_COUNT);
  if (dayStep !== undefined) {
    return listMultiples(dayStep, minimum - FIRST_MONDAY, maximum - FIRST_MONDAY)
      .map((offset) => FIRST_MONDAY + offset)
      .map((day) => ({ day, label: formatDayAndMonth(day, dateOptions) }));
  }
  const minimumMonthStep = dayCount / MEAN_MONTH_DAY_COUNT / MAX_MONTH_STEP_COUNT;
  const monthStep =
    MONTH_STEPS.find((step) => step >= minimumMonthStep) ??
    getDecimalStep(minimumMonthStep / MONTHS_PER_YEAR) * MONTHS_PER_YEAR;
  return listMultiples(monthStep, getMonthIndex(minimum), getMonthIndex(maximum)).map(
    createMonthTick,
  );
}

/** Ticks on days, Mondays, first days of months or first days of years, whichever fit `days`. */
export function createTimeTicks(days: Interval, dateOptions: DateOptions): TimeTick[] {
  return listTicks(days, dateOptions).filter(
    ({ day }) => day >= days.minimum && day < days.maximum,
  );
}
