import { createReadingTime, MINUTE_MS } from '../../trackers/local-time';
import type { ReadingTime } from '../../trackers/reading';
import type { CalendarDate } from './parse-calendar-date';
import type { ClockTime } from './parse-clock-time';

/**
 * A missing `time` is the start of the day, so that today's date is never in the future.
 * `rowUtcOffsetMinutes` comes from a column of offsets, and says where the reading was taken.
 */
export function resolveReadingTime(
  { year, month, day }: CalendarDate,
  time: ClockTime | null,
  rowUtcOffsetMinutes: number | null,
): ReadingTime {
  const msSinceMidnight = time?.msSinceMidnight ?? 0;
  const clockOffsetMinutes = time?.utcOffsetMinutes ?? rowUtcOffsetMinutes;
  if (clockOffsetMinutes === null) {
    return createReadingTime(new Date(year, month - 1, day, 0, 0, 0, msSinceMidnight));
  }
  const clockMs = Date.UTC(year, month - 1, day) + msSinceMidnight;
  const instant = new Date(clockMs - clockOffsetMinutes * MINUTE_MS);
  // Apps write UTC wherever their user is, so it gives the instant but not the local clock.
  if (clockOffsetMinutes === 0 && rowUtcOffsetMinutes === null) {
    return createReadingTime(instant);
  }
  return {
    takenAt: instant.toISOString(),
    utcOffsetMinutes: rowUtcOffsetMinutes ?? clockOffsetMinutes,
  };
}
