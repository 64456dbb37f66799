import type { ColumnIndexes, SkippedRow, SkipReason } from '../csv-types';
import { normalizeText } from '../normalize-text';
import { getCell, type CsvRow } from '../table/parse-csv-rows';
import { isBlankCell } from '../values/is-blank-cell';
import type { DatesByOrder } from './parse-calendar-date';
import type { ClockTime } from './parse-clock-time';
import { parseDateCell, parseTimeCell } from './parse-date-time';

type RowDate = { dateText: string; dates: DatesByOrder };

export type DatedRow = RowDate & { row: CsvRow; time: ClockTime | null };

const SUMMARY_PATTERN =
  /^(?:(?:grand |sub)?totals?|totale|totaal|sum|summe|gesamt|average|avg|mean|median|min(?:imum)?|max(?:imum)?|durchschnitt|mittelwert|moyenne|promedio|media|gemiddelde)\b/;

function isSummaryLabel(cellText: string): boolean {
  return SUMMARY_PATTERN.test(normalizeText(cellText));
}

/** A row with a time and no date takes `previousDate`, the date of the row above. */
function readRowDate(
  row: CsvRow,
  columnIndexes: ColumnIndexes,
  previousDate: RowDate | null,
): DatedRow | SkipReason {
  const dateText = getCell(row, columnIndexes.date);
  const timeText = getCell(row, columnIndexes.time);
  if (isSummaryLabel(dateText) || (dateText === '' && row.cells.some(isSummaryLabel))) {
    return 'summary-row';
  }
  const dateCell = dateText === '' ? { dates: null, time: null } : parseDateCell(dateText);
  if (dateCell === null) {
    return 'invalid-date';
  }
  // Spreadsheets append midnight to a date that has its time in another column.
  const isTimeSeparate = (dateCell.time?.msSinceMidnight ?? 0) === 0 && !isBlankCell(timeText);
  const time = isTimeSeparate ? parseTimeCell(timeText) : dateCell.time;
  if (isTimeSeparate && time === null) {
    return 'invalid-time';
  }
  if (dateCell.dates !== null) {
    return { row, dateText, dates: dateCell.dates, time };
  }
  return time === null || previousDate === null ? 'missing-date' : { ...previousDate, row, time };
}

export function readRowDates(
  rows: readonly CsvRow[],
  columnIndexes: ColumnIndexes,
): { datedRows: DatedRow[]; skippedRows: SkippedRow[] } {
  const datedRows: DatedRow[] = [];
  const skippedRows: SkippedRow[] = [];
  let previousRow: DatedRow | null = null;
  for (const row of rows) {
    const datedRow = readRowDate(row, columnIndexes, previousRow);
    if (typeof datedRow === 'string') {
      skippedRows.push({ lineNumber: row.lineNumber, skipReason: datedRow });
      previousRow = null;
      continue;
    }
    // A date on a row of its own heads the rows below it, and is no missing measurement.
    const isDateInherited = previousRow !== null && datedRow.dates === previousRow.dates;
    if (
      previousRow?.time === null &&
      isDateInherited &&
      getCell(previousRow.row, columnIndexes.value) === ''
    ) {
      datedRows.pop();
    }
    datedRows.push(datedRow);
    previousRow = datedRow;
  }
  return { datedRows, skippedRows };
}
