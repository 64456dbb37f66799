// A "day" counts calendar days from 1 January 1970 on a wall clock. Its fraction is the time of
// day, so a day is 1 long even when the clocks change.
import type { ReadingTime } from './reading';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
export const DAYS_PER_WEEK = 7;

export function getFractionalDay(timeMs: number, utcOffsetMinutes: number): number {
  return (timeMs + utcOffsetMinutes * MINUTE_MS) / DAY_MS;
}

/** The offset is that of the device's time zone on `date` itself, not today. */
export function createReadingTime(date: Date): ReadingTime {
  // Subtracting from 0 avoids the -0 that negation gives in UTC.
  return {
    takenAt: date.toISOString(),
    utcOffsetMinutes: 0 - Math.round(date.getTimezoneOffset()),
  };
}

/** The calendar day at the reading's `utcOffsetMinutes`. */
export function getReadingDay({ takenAt, utcOffsetMinutes }: ReadingTime): number {
  return Math.floor(getFractionalDay(Date.parse(takenAt), utcOffsetMinutes));
}

/** The calendar day of `date` in the device's time zone. */
export function getLocalDay(date: Date): number {
  return getReadingDay(createReadingTime(date));
}

/** A date whose UTC fields are the wall clock at the reading's `utcOffsetMinutes`. */
export function getWallClock({ takenAt, utcOffsetMinutes }: ReadingTime): Date {
  return new Date(Date.parse(takenAt) + utcOffsetMinutes * MINUTE_MS);
}

/** Noon of `day` in the device's time zone. Midnight does not exist on every day. */
export function convertDayToDate(day: number): Date {
  return new Date(1970, 0, 1 + Math.floor(day), 12);
}
