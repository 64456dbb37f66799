import { format } from 'date-fns/format';

import { convertDayToDate, getReadingDay, getWallClock } from './local-time';
import type { ReadingTime } from './reading';

export type DateOptions = {
  /** From `getLocalDay`. */
  today: number;
  regionCode: string;
  is24HourClock: boolean;
};

const MONTH_FIRST_REGION_CODES = ['US', 'CA', 'PH'];

/** After a flight west, a reading can be dated tomorrow. */
const DAY_NAMES_BY_OFFSET: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

function getYear(day: number): number {
  return convertDayToDate(day).getFullYear();
}

/** "14 Mar", or "Mar 14" in a region that writes the month first. */
export function formatDayAndMonth(day: number, { regionCode }: DateOptions): string {
  const isMonthFirst = MONTH_FIRST_REGION_CODES.includes(regionCode);
  return format(convertDayToDate(day), isMonthFirst ? 'MMM d' : 'd MMM');
}

/** "14 Mar 2024", or "Mar 14, 2024". */
export function formatFullDate(day: number, { regionCode }: DateOptions): string {
  const isMonthFirst = MONTH_FIRST_REGION_CODES.includes(regionCode);
  return format(convertDayToDate(day), isMonthFirst ? 'MMM d, yyyy' : 'd MMM yyyy');
}

/** Omits the current year. */
function formatDate(day: number, dateOptions: DateOptions): string {
  const isCurrentYear = getYear(day) === getYear(dateOptions.today);
  return isCurrentYear ? formatDayAndMonth(day, dateOptions) : formatFullDate(day, dateOptions);
}

/** "Today", "Yesterday" or the date. */
export function formatRelativeDate(day: number, dateOptions: DateOptions): string {
  return DAY_NAMES_BY_OFFSET[day - dateOptions.today] ?? formatDate(day, dateOptions);
}

/** "today", "yesterday" or the date, for the middle of a sentence. */
export function formatInlineDate(day: number, dateOptions: DateOptions): string {
  const dayName = DAY_NAMES_BY_OFFSET[day - dateOptions.today];
  return dayName?.toLowerCase() ?? formatDate(day, dateOptions);
}

/** "2 Mar – 31 Mar 2024" or "11 Dec 2026 – 9 Jan 2027". */
export function formatDateRange(
  firstDay: number,
  lastDay: number,
  dateOptions: DateOptions,
): string {
  const formatFirstDay =
    getYear(firstDay) === getYear(lastDay) ? formatDayAndMonth : formatFullDate;
  return `${formatFirstDay(firstDay, dateOptions)} – ${formatFullDate(lastDay, dateOptions)}`;
}

/** "March 2024". */
export function formatMonth(day: number): string {
  return format(convertDayToDate(day), 'MMMM yyyy');
}

/** The time on the clock where the reading was taken: "07:12" or "7:12 AM". */
export function formatClockTime(readingTime: ReadingTime, { is24HourClock }: DateOptions): string {
  const wallClock = getWallClock(readingTime);
  // On the reading's own date, the device's time zone could skip this hour.
  const time = new Date(2001, 0, 1, wallClock.getUTCHours(), wallClock.getUTCMinutes());
  return format(time, is24HourClock ? 'HH:mm' : 'h:mm a');
}

/** "Today, 07:12" or "14 Mar 2024, 07:12". */
export function formatReadingTime(readingTime: ReadingTime, dateOptions: DateOptions): string {
  const dateText = formatRelativeDate(getReadingDay(readingTime), dateOptions);
  return `${dateText}, ${formatClockTime(readingTime, dateOptions)}`;
}
