/** Over all trackers. */
export const MAX_READING_COUNT = 50_000;
export const MAX_NOTE_LENGTH = 280;

/** Every timestamp is in the form of `Date.prototype.toISOString`, so text order is time order. */
export type Reading = {
  id: string;
  trackerId: string;
  /** In the base unit of the tracker's category. */
  valueBase: number;
  takenAt: string;
  /** Minutes east of UTC at `takenAt`, where the reading was taken: 60 in London in July. */
  utcOffsetMinutes: number;
  note: string;
  createdAt: string;
  updatedAt: string;
};

export type ReadingTime = Pick<Reading, 'takenAt' | 'utcOffsetMinutes'>;

/** The part of a reading that a chart draws. */
export type Measurement = ReadingTime & Pick<Reading, 'valueBase'>;

export function countReadings(readingsByTrackerId: Record<string, Reading[]>): number {
  return Object.values(readingsByTrackerId).reduce((count, readings) => count + readings.length, 0);
}
