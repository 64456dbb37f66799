import { parseDateTimeText } from '../dates/parse-date-time';
import type { CsvTable } from './csv-table';
import { isDateOrTimeHeader } from './header-names';
import type { CsvRow } from './parse-csv-rows';

const DATA_CELL_PATTERN = /^\d+($|[-/.:, ])/;
const MAX_PREAMBLE_ROW_COUNT = 100;

function isHeaderRow({ cells }: CsvRow): boolean {
  return (
    !cells.some((cell) => DATA_CELL_PATTERN.test(cell)) &&
    cells.filter((cell) => cell !== '').length > 1 &&
    cells.some(isDateOrTimeHeader) &&
    !cells.some((cell) => parseDateTimeText(cell))
  );
}

/** The title of a section stands above its header, and so after the rows of the one before. */
function removeTrailingTitle(rows: CsvRow[]): void {
  const [firstCell = '', ...otherCells] = rows.at(-1)?.cells ?? [];
  if (otherCells.every((cell) => cell === '') && parseDateTimeText(firstCell) === null) {
    rows.pop();
  }
}

function splitAtHeaderRows(rows: CsvRow[]): CsvTable[] {
  const preambleRows: CsvRow[] = [];
  const tablesByHeaderText = new Map<string, CsvTable>();
  let table: CsvTable | undefined;
  for (const row of rows) {
    if (isHeaderRow(row)) {
      removeTrailingTitle(table?.rows ?? []);
      // A repeated header, as in exports that were joined, continues its table.
      const headerText = row.cells.join();
      table = tablesByHeaderText.get(headerText) ?? { preambleRows, headers: row.cells, rows: [] };
      tablesByHeaderText.set(headerText, table);
    } else {
      (table?.rows ?? preambleRows).push(row);
    }
  }
  return [...tablesByHeaderText.values()];
}

/** A title such as "Exported, 2026-03-14" has a date, but no other number. */
function isDatedMeasurementRow({ cells }: CsvRow): boolean {
  const numericCells = cells.filter((cell) => /\d/.test(cell));
  return numericCells.length > 1 && numericCells.some((cell) => parseDateTimeText(cell)?.dates);
}

/** For a file whose date column has an unknown name, or none: the header precedes the first date. */
function splitAtFirstDate(rows: CsvRow[]): CsvTable[] {
  const startIndex = rows.slice(0, MAX_PREAMBLE_ROW_COUNT).findIndex(isDatedMeasurementRow);
  const firstCells = rows[startIndex]?.cells;
  if (firstCells === undefined) {
    return [];
  }
  const headerIndex = rows
    .slice(0, startIndex)
    .findLastIndex(({ cells }) => !cells.some((cell) => parseDateTimeText(cell)));
  const headerCells = rows[headerIndex]?.cells ?? [];
  const headers = headerCells.length < 2 ? firstCells.map(() => '') : headerCells;
  return [
    { preambleRows: rows.slice(0, headerIndex + 1), headers, rows: rows.slice(headerIndex + 1) },
  ];
}

/** A file has several tables if it has sections, each with its own header. */
export function splitTables(rows: CsvRow[]): CsvTable[] {
  const tables = splitAtHeaderRows(rows);
  return tables.length > 0 ? tables : splitAtFirstDate(rows);
}
