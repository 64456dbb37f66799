import type { CsvFileError } from '../csv-types';
import type { CsvTable } from './csv-table';
import { parseCsvRows } from './parse-csv-rows';
import { splitTables } from './split-tables';

/** The longest table comes first. */
type CsvTables = { status: 'ok'; delimiter: string; tables: [CsvTable, ...CsvTable[]] };

export function parseCsvTables(csvText: string): CsvTables | CsvFileError {
  const csv = parseCsvRows(csvText);
  if (csv.status !== 'ok') {
    return { status: 'error', cause: csv.status, lineNumber: csv.lineNumber };
  }
  const allTables = splitTables(csv.rows);
  const [longestTable, ...otherTables] = allTables
    .filter(({ rows }) => rows.length > 0)
    .sort((first, second) => second.rows.length - first.rows.length);
  if (longestTable === undefined) {
    const isUnrecognized = allTables.length === 0 && csv.rows.length > 0;
    return { status: 'error', cause: isUnrecognized ? 'no-table' : 'no-rows' };
  }
  return { status: 'ok', delimiter: csv.delimiter, tables: [longestTable, ...otherTables] };
}
