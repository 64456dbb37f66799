import { createReadingTime, getWallClock, MINUTE_MS } from './local-time';
import type { ReadingTime } from './reading';

export type ReadingTimePart = 'date' | 'time';

/** The instant at which the device's clock shows the UTC fields of `wallClock`. */
function convertWallClockToDate(wallClock: Date): Date {
  return new Date(
    wallClock.getUTCFullYear(),
    wallClock.getUTCMonth(),
    wallClock.getUTCDate(),
    wallClock.getUTCHours(),
    wallClock.getUTCMinutes(),
  );
}

/** A picker works in the device's time zone, and has to show the reading's own clock time. */
export function getPickerDate(readingTime: ReadingTime): Date {
  return convertWallClockToDate(getWallClock(readingTime));
}

/** Takes the date or the time of day from `pickedDate`, and the other from `readingTime`. */
export function applyPickedDate(
  readingTime: ReadingTime,
  part: ReadingTimePart,
  pickedDate: Date,
): ReadingTime {
  const wallClock = getWallClock(readingTime);
  if (part === 'date') {
    wallClock.setUTCFullYear(pickedDate.getFullYear(), pickedDate.getMonth(), pickedDate.getDate());
  } else {
    wallClock.setUTCHours(pickedDate.getHours(), pickedDate.getMinutes());
  }
  if (wallClock.getTime() === getWallClock(readingTime).getTime()) {
    return readingTime;
  }
  const { takenAt, utcOffsetMinutes } = readingTime;
  if (createReadingTime(new Date(takenAt)).utcOffsetMinutes === utcOffsetMinutes) {
    return createReadingTime(convertWallClockToDate(wallClock));
  }
  // A reading from another time zone stays in it.
  const timeMs = wallClock.getTime() - utcOffsetMinutes * MINUTE_MS;
  return { takenAt: new Date(timeMs).toISOString(), utcOffsetMinutes };
}

/** Compares instants, not clock times. */
export function isFutureTime({ takenAt }: ReadingTime, now: Date): boolean {
  return Date.parse(takenAt) > now.getTime();
}
