import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import { createReadingTime } from '@/domain/trackers/local-time';
import type { Reading } from '@/domain/trackers/reading';

type ReadingSeries = {
  trackerId: string;
  readingCount: number;
  /** The last reading is taken on this day, and not after this time. */
  now: Date;
  /** The value without noise, in the base unit. */
  getTrendValue: (daysAgo: number) => number;
  /** The largest random step from one reading to the next, in the base unit. */
  noiseAmplitude: number;
  decimalCount?: number;
  intervalDays?: number;
  /** Given in turn to the readings, newest first. */
  notes?: readonly string[];
};

/** The share of a reading's noise that carries over to the next, as water weight does. */
const NOISE_CORRELATION = 0.45;
const RANDOM_SEED = 20_270_109;

/** The Park-Miller generator. It returns numbers between 0 and 1. */
function createRandomGenerator(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

/** Returns noisy morning readings, oldest first. The same `series` gives the same readings. */
export function generateReadings(series: ReadingSeries): Reading[] {
  const { trackerId, readingCount, now, getTrendValue, noiseAmplitude } = series;
  const { decimalCount = 1, intervalDays = 1, notes = [''] } = series;
  const getRandomNumber = createRandomGenerator(RANDOM_SEED);
  const readings: Reading[] = [];
  let noise = 0;

  for (let readingIndex = 0; readingIndex < readingCount; readingIndex += 1) {
    const daysAgo = readingIndex * intervalDays;
    const minutes = Math.floor(getRandomNumber() * 50);
    const morning = set(subDays(now, daysAgo), { hours: 7, minutes, seconds: 0, milliseconds: 0 });
    const { takenAt, utcOffsetMinutes } = createReadingTime(morning > now ? now : morning);
    readings.push({
      id: `${trackerId}-${readingIndex}`,
      trackerId,
      valueBase: Number((getTrendValue(daysAgo) + noise).toFixed(decimalCount)),
      takenAt,
      utcOffsetMinutes,
      note: notes[readingIndex % notes.length] ?? '',
      createdAt: takenAt,
      updatedAt: takenAt,
    });
    noise = noise * NOISE_CORRELATION + (getRandomNumber() * 2 - 1) * noiseAmplitude;
  }
  return readings.reverse();
}
