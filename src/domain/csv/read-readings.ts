import { MAX_NOTE_LENGTH } from '../trackers/reading';
import { compareByTakenAt } from '../trackers/sorted-readings';
import { truncateText } from '../truncate-text';
import type { UnitId } from '../units/units';
import type { CsvReading, CsvSuccess, SkipReason, UnitQuestion } from './csv-types';
import type { DateOrder } from './dates/parse-calendar-date';
import { parseUtcOffset } from './dates/parse-clock-time';
import type { DatedRow } from './dates/read-row-dates';
import { resolveReadingTime } from './dates/resolve-reading-time';
import { unescapeFormula } from './formula-escape';
import { getCell } from './table/parse-csv-rows';
import type { ValueReader } from './values/create-value-reader';

type RowFormat = {
  dateOrder: DateOrder;
  readValue: ValueReader;
  /** True under a header such as "Date (UTC)". */
  isUtc: boolean;
  noteIndex: number | null;
  utcOffsetIndex: number | null;
};

type RowReading = {
  status: 'ok';
  reading: CsvReading;
  unitId: UnitId | null;
  isNoteTruncated: boolean;
};

const EMPTY_NOTE_TEXTS = ['', '--'];

function readRow(
  { row, dates, time }: DatedRow,
  format: RowFormat,
  currentTimestamp: string,
): RowReading | UnitQuestion | SkipReason {
  const value = format.readValue(row);
  if (typeof value === 'string' || value.status !== 'ok') {
    return value;
  }
  const date = dates[format.dateOrder];
  if (date === null) {
    return 'invalid-date';
  }
  const rowUtcOffsetMinutes = parseUtcOffset(getCell(row, format.utcOffsetIndex));
  const zonedTime =
    format.isUtc && time?.utcOffsetMinutes === null ? { ...time, utcOffsetMinutes: 0 } : time;
  const { takenAt, utcOffsetMinutes } = resolveReadingTime(date, zonedTime, rowUtcOffsetMinutes);
  if (takenAt > currentTimestamp) {
    return 'future-date';
  }
  const noteText = getCell(row, format.noteIndex);
  const fullNote = EMPTY_NOTE_TEXTS.includes(noteText) ? '' : unescapeFormula(noteText).normalize();
  const isNoteTruncated = fullNote.length > MAX_NOTE_LENGTH;
  const note = isNoteTruncated ? `${truncateText(fullNote, MAX_NOTE_LENGTH - 1)}…` : fullNote;
  const reading = { valueBase: value.valueBase, takenAt, utcOffsetMinutes, note };
  return { status: 'ok', reading, unitId: value.unitId, isNoteTruncated };
}

/** Stops at the first value whose unit is unknown. */
export function readReadings(
  datedRows: readonly DatedRow[],
  format: RowFormat,
): CsvSuccess | UnitQuestion {
  const currentTimestamp = new Date().toISOString();
  const result: CsvSuccess = { status: 'ok', readings: [], skippedRows: [], sourceUnitId: null };
  for (const datedRow of datedRows) {
    const { lineNumber } = datedRow.row;
    const outcome = readRow(datedRow, format, currentTimestamp);
    if (typeof outcome === 'string') {
      result.skippedRows.push({ lineNumber, skipReason: outcome });
    } else if (outcome.status === 'needs-unit') {
      return outcome;
    } else {
      result.readings.push(outcome.reading);
      result.sourceUnitId ??= outcome.unitId;
      if (outcome.isNoteTruncated) {
        result.skippedRows.push({ lineNumber, skipReason: 'note-too-long' });
      }
    }
  }
  result.readings.sort(compareByTakenAt);
  return result;
}
