import { MAX_READING_COUNT } from '../trackers/reading';
import type { CsvOptions, CsvResult, SkippedRow } from './csv-types';
import { readTable } from './read-table';
import type { CsvTable } from './table/csv-table';
import { describeLayout } from './table/describe-layout';
import { getCell } from './table/parse-csv-rows';
import { parseCsvTables } from './table/parse-csv-tables';
import { selectColumns } from './table/select-columns';

/** Bounds the work on a large file. It is above the limit on readings, since rows can be skipped. */
const MAX_VALUE_COUNT = 2 * MAX_READING_COUNT;

function listOtherTableRows(tables: CsvTable[], selectedTable: CsvTable): SkippedRow[] {
  return tables
    .filter((table) => table !== selectedTable)
    .flatMap(({ rows }) => rows)
    .map(({ lineNumber }) => ({ lineNumber, skipReason: 'other-table' }));
}

/** Reads one tracker's readings from any table of dated values, or returns the missing choice. */
export function parseReadingsCsv(csvText: string, options: CsvOptions): CsvResult {
  const csv = parseCsvTables(csvText);
  if (csv.status !== 'ok') {
    return csv;
  }
  const { tables, delimiter } = csv;
  // The user's columns are indexes into the selected table, so they take no part in selecting it.
  const target = { ...options, columnIndexes: {} };
  const table =
    tables.find((candidate) => selectColumns(candidate, target).value !== null) ?? tables[0];
  const columnIndexes = selectColumns(table, options);
  const valueCount = table.rows.filter((row) => getCell(row, columnIndexes.value) !== '').length;
  if (valueCount > MAX_VALUE_COUNT) {
    return { status: 'error', cause: 'too-many-rows' };
  }

  const layout = describeLayout(table, columnIndexes);
  const result = readTable(table, delimiter, columnIndexes, options);
  if (!('skippedRows' in result)) {
    return { ...result, layout };
  }
  const skippedRows = result.skippedRows
    .concat(listOtherTableRows(tables, table))
    .sort((first, second) => first.lineNumber - second.lineNumber);
  return { ...result, skippedRows, layout };
}
