import type { SkippedRow, SkipReason } from '../csv-types';
import type { DatedRow } from '../dates/read-row-dates';
import { findNamedColumn, type CsvTable } from './csv-table';
import { GROUP_NAMES } from './header-names';
import { getCell, type CsvRow } from './parse-csv-rows';

type ValueAndNoteIndexes = { value: number; note: number | null };

const SPLIT_NUMBER_PATTERN = /^\d+,\d+$/;

/** An unquoted delimiter, as in "68,4", splits a cell and shifts the cells after it. */
function hasExtraCells(
  { cells }: CsvRow,
  columnCount: number,
  delimiter: string,
  { value, note }: ValueAndNoteIndexes,
): boolean {
  if (cells.slice(columnCount).some((cell) => cell !== '')) {
    return true;
  }
  // A row typed by hand omits an empty last note, so its decimals can be read as the note.
  const canBeSplitNumber =
    cells.length > columnCount || (note === value + 1 && note === columnCount - 1);
  return (
    canBeSplitNumber && SPLIT_NUMBER_PATTERN.test(`${cells[value]}${delimiter}${cells[value + 1]}`)
  );
}

/** Keeps the rows that fit the header and belong to one of `groupNames`, if those are given. */
export function filterRows(
  datedRows: readonly DatedRow[],
  table: CsvTable,
  delimiter: string,
  columnIndexes: ValueAndNoteIndexes,
  groupNames: readonly string[] | undefined,
): { includedRows: DatedRow[]; skippedRows: SkippedRow[] } {
  const groupIndex = findNamedColumn(table, GROUP_NAMES);

  function findSkipReason(row: CsvRow): SkipReason | null {
    if (groupNames !== undefined && !groupNames.includes(getCell(row, groupIndex))) {
      return 'other-group';
    }
    return hasExtraCells(row, table.headers.length, delimiter, columnIndexes)
      ? 'extra-cells'
      : null;
  }

  const includedRows: DatedRow[] = [];
  const skippedRows: SkippedRow[] = [];
  for (const datedRow of datedRows) {
    const skipReason = findSkipReason(datedRow.row);
    if (skipReason === null) {
      includedRows.push(datedRow);
    } else {
      skippedRows.push({ lineNumber: datedRow.row.lineNumber, skipReason });
    }
  }
  return { includedRows, skippedRows };
}
