import { getWallClock } from './local-time';
import type { Reading } from './reading';

export type ReadingListItem = { reading: Reading; isFirstInGroup: boolean; isLastInGroup: boolean };

/** "2027-01", where the reading was taken. */
function getMonthKey(reading: Reading): string {
  return getWallClock(reading).toISOString().slice(0, 'yyyy-MM'.length);
}

/** The newest `maxItemCount` of `readings`, newest first and grouped by month. */
export function createReadingListItems(
  readings: readonly Reading[],
  maxItemCount: number,
): ReadingListItem[] {
  const newestReadings = readings.slice(-maxItemCount).reverse();
  const monthKeys = newestReadings.map(getMonthKey);
  return newestReadings.map((reading, index) => ({
    reading,
    isFirstInGroup: monthKeys[index] !== monthKeys[index - 1],
    isLastInGroup: monthKeys[index] !== monthKeys[index + 1],
  }));
}
