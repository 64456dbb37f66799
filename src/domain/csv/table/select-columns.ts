import { millisecondsInHour } from 'date-fns/constants';

import type { ColumnIndexes, CsvOptions, CsvTarget } from '../csv-types';
import { parseDateCell, parseDateTimeText, parseTimeCell } from '../dates/parse-date-time';
import { findNamedColumn, sampleNumericCells, type CsvTable } from './csv-table';
import { findValueColumns, isDerivedHeader } from './find-value-columns';
import {
  AMBIGUOUS_TIME_NAMES,
  CLOCK_TIME_NAMES,
  isDateOrTimeHeader,
  NOTE_NAMES,
  TITLE_NAMES,
} from './header-names';

/** In a log of activities, "Time" is a duration if any value is below this: "00:31:24". */
const EARLIEST_ACTIVITY_START_MS = 4 * millisecondsInHour;

function getOnlyIndex(columnIndexes: readonly number[]): number | null {
  return columnIndexes.length === 1 ? (columnIndexes[0] ?? null) : null;
}

function findDateColumn(table: CsvTable): number | null {
  const plainDateIndex = findNamedColumn(table, new Set(['date']));
  const namedIndexes = [...table.headers.keys()].filter(
    (columnIndex) =>
      isDateOrTimeHeader(table.headers[columnIndex] ?? '') &&
      sampleNumericCells(table, columnIndex).some((cell) => parseDateCell(cell)?.dates),
  );
  // Beside "Date", a "Start date" is that of a diet or a training plan.
  const namedIndex = namedIndexes.find((index) => index === plainDateIndex) ?? namedIndexes[0];
  if (namedIndex !== undefined) {
    return namedIndex;
  }
  const datedIndexes = [...table.headers.keys()].filter((columnIndex) =>
    sampleNumericCells(table, columnIndex).some((cell) => parseDateTimeText(cell)?.dates),
  );
  // A "Date" column that cannot be read is reported as such, and not replaced by a date of birth.
  return plainDateIndex ?? getOnlyIndex(datedIndexes);
}

function findValueColumn(
  table: CsvTable,
  dateIndex: number | null,
  target: CsvTarget,
): number | null {
  const { headers } = table;
  const reservedIndexes = [
    dateIndex,
    findNamedColumn(table, CLOCK_TIME_NAMES),
    findNamedColumn(table, NOTE_NAMES),
  ];
  const candidateIndexes = [...headers.keys()].filter((index) => !reservedIndexes.includes(index));
  const namedIndexes = findValueColumns(headers, candidateIndexes, target);
  if (namedIndexes.length > 0) {
    // "Time" with cells such as 07:30 can be the start of a run, whose duration has its own column.
    const otherIndexes = candidateIndexes.filter((index) => !namedIndexes.includes(index));
    const canBeTimeOfDay =
      namedIndexes[0] === findTimeColumn(table, target) &&
      findValueColumns(headers, otherIndexes, target).length > 0;
    return canBeTimeOfDay ? null : getOnlyIndex(namedIndexes);
  }
  // With no name to look for, or none to look at, the only column of numbers holds the values.
  if (target.trackerType !== 'custom' && headers.some((header) => header !== '')) {
    return null;
  }
  const numericIndexes = candidateIndexes.filter((columnIndex) => {
    const header = headers[columnIndex] ?? '';
    const hasNumbers = sampleNumericCells(table, columnIndex).some((cell) => /^-?\d/.test(cell));
    return hasNumbers && !isDateOrTimeHeader(header) && !isDerivedHeader(header);
  });
  return getOnlyIndex(numericIndexes);
}

function findTimeColumn(table: CsvTable, { trackerType, categoryId }: CsvTarget): number | null {
  const clockTimeIndex = findNamedColumn(table, CLOCK_TIME_NAMES);
  const timeIndex = clockTimeIndex ?? findNamedColumn(table, AMBIGUOUS_TIME_NAMES);
  const times = timeIndex === null ? [] : sampleNumericCells(table, timeIndex).map(parseTimeCell);
  const isActivity = trackerType === 'distance' || categoryId === 'time' || categoryId === 'speed';
  const isDuration =
    isActivity &&
    clockTimeIndex === null &&
    times.some((time) => time === null || time.msSinceMidnight < EARLIEST_ACTIVITY_START_MS);
  return times.some((time) => time !== null) && !isDuration ? timeIndex : null;
}

/** Completes the user's `columnIndexes`. A role stays null where no column is the clear choice. */
export function selectColumns(table: CsvTable, options: CsvOptions): ColumnIndexes {
  const {
    date = findDateColumn(table),
    value = findValueColumn(table, date, options),
    time = findTimeColumn(table, options),
    note = findNamedColumn(table, NOTE_NAMES) ?? findNamedColumn(table, TITLE_NAMES),
  } = options.columnIndexes ?? {};
  return {
    date,
    value: value === date ? null : value,
    time: time === date || time === value ? null : time,
    note,
  };
}
