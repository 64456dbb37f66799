// Each function takes readings that are sorted by `takenAt`, oldest first.
import { compareTimestamps } from '../timestamp';
import type { Reading, ReadingTime } from './reading';

/** Binary search for the first reading at or after `timeMs`; `readings.length` if there is none. */
export function findFirstIndexFrom(readings: readonly ReadingTime[], timeMs: number): number {
  const takenAt = new Date(timeMs).toISOString();
  let lowIndex = 0;
  let highIndex = readings.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((readings[middleIndex]?.takenAt ?? takenAt) < takenAt) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

export function compareByTakenAt(first: ReadingTime, second: ReadingTime): number {
  return compareTimestamps(first.takenAt, second.takenAt);
}

/** `newReadings` may be in any order. The readings before the oldest of them are not sorted again. */
export function insertReadings(
  readings: readonly Reading[],
  newReadings: readonly Reading[],
): Reading[] {
  const [firstNewReading] = newReadings;
  if (firstNewReading === undefined) {
    return readings.slice();
  }
  const oldestTakenAt = newReadings.reduce(
    (oldest, { takenAt }) => (takenAt < oldest ? takenAt : oldest),
    firstNewReading.takenAt,
  );
  const splitIndex = findFirstIndexFrom(readings, Date.parse(oldestTakenAt));
  const laterReadings = readings.slice(splitIndex).concat(newReadings).sort(compareByTakenAt);
  return readings.slice(0, splitIndex).concat(laterReadings);
}
