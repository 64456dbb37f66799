import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { CsvOptions, CsvResult, CsvSuccess } from '@/domain/csv/csv-types';
import { parseReadingsCsv } from '@/domain/csv/parse-readings-csv';
import { getWallClock } from '@/domain/trackers/local-time';

export function readCsvFixture(fileName: string): string {
  return readFileSync(path.join(__dirname, '../src/domain/csv/fixtures', fileName), 'utf8');
}

/** For a weight tracker unless `options` says otherwise. */
export function parseCsv(csvText: string, options: Partial<CsvOptions> = {}): CsvResult {
  return parseReadingsCsv(csvText, { trackerType: 'weight', categoryId: 'weight', ...options });
}

export function parseValidCsv(csvText: string, options?: Partial<CsvOptions>): CsvSuccess {
  const result = parseCsv(csvText, options);
  if (result.status !== 'ok') {
    throw new Error(`parseReadingsCsv returned ${JSON.stringify(result)}`);
  }
  return result;
}

/** Each reading as "2026-03-14 07:30 80.5 note": its wall clock, base value to 4 decimals and note. */
export function describeCsvReadings(csvText: string, options?: Partial<CsvOptions>): string[] {
  return parseValidCsv(csvText, options).readings.map((reading) => {
    const localTime = getWallClock(reading).toISOString().slice(0, 16).replace('T', ' ');
    return `${localTime} ${Number(reading.valueBase.toFixed(4))} ${reading.note}`.trimEnd();
  });
}
