import { MINUTE_MS } from '../trackers/local-time';
import type { Measurement } from '../trackers/reading';
import type { CategoryId } from '../units/category-id';
import type { CsvReading } from './csv-types';

type UnmatchedReadings = { fileReadings: CsvReading[]; storedReadings: readonly Measurement[] };

/** Fewer than a spreadsheet keeps when it saves a number again. */
const EXACT_DIGIT_COUNT = 7;
/** Apps round to one decimal in each unit: 71.84 kg is 158.4 lb in another export. */
const ROUNDING_RATIO = 0.001;
const ROUNDING_KELVIN = 0.05;

/** Times are compared to the minute, since spreadsheets drop seconds. */
function getUtcMinute({ takenAt }: Measurement): number {
  return Math.floor(Date.parse(takenAt) / MINUTE_MS);
}

/** A file of local times gives other instants when it is read in another time zone. */
function getWallClockMinute(reading: Measurement): number {
  return getUtcMinute(reading) + reading.utcOffsetMinutes;
}

function getRoundingTolerance(valueBase: number, categoryId: CategoryId | null): number {
  if (categoryId === null) {
    return 0;
  }
  return categoryId === 'temperature' ? ROUNDING_KELVIN : Math.abs(valueBase) * ROUNDING_RATIO;
}

/** Pairs readings with equal keys one to one, so that two equal rows stay two readings. */
function removeMatches(
  unmatched: UnmatchedReadings,
  getKey: (reading: Measurement) => string | number,
  getTolerance: (valueBase: number) => number = () => Infinity,
): UnmatchedReadings {
  if (unmatched.fileReadings.length === 0 || unmatched.storedReadings.length === 0) {
    return unmatched;
  }
  const storedReadingsByKey = new Map<string | number, Measurement[]>();
  for (const reading of unmatched.storedReadings) {
    const key = getKey(reading);
    const readings = storedReadingsByKey.get(key) ?? [];
    readings.push(reading);
    storedReadingsByKey.set(key, readings);
  }
  const fileReadings: CsvReading[] = [];
  for (const reading of unmatched.fileReadings) {
    const candidates = storedReadingsByKey.get(getKey(reading)) ?? [];
    const tolerance = getTolerance(reading.valueBase);
    const matchIndex = candidates.findLastIndex(
      ({ valueBase }) => Math.abs(valueBase - reading.valueBase) < tolerance,
    );
    if (matchIndex === -1) {
      fileReadings.push(reading);
    } else {
      candidates.splice(matchIndex, 1);
    }
  }
  return { fileReadings, storedReadings: [...storedReadingsByKey.values()].flat() };
}

/** Returns those of `fileReadings` that are not among `storedReadings`, whatever their notes. */
export function findNewReadings(
  fileReadings: CsvReading[],
  storedReadings: readonly Measurement[],
  categoryId: CategoryId | null,
): CsvReading[] {
  let unmatched: UnmatchedReadings = { fileReadings, storedReadings };
  for (const getMinute of [getWallClockMinute, getUtcMinute]) {
    unmatched = removeMatches(
      unmatched,
      (reading) => `${getMinute(reading)} ${reading.valueBase.toPrecision(EXACT_DIGIT_COUNT)}`,
    );
  }
  for (const getMinute of [getWallClockMinute, getUtcMinute]) {
    unmatched = removeMatches(unmatched, getMinute, (valueBase) =>
      getRoundingTolerance(valueBase, categoryId),
    );
  }
  return unmatched.fileReadings;
}
