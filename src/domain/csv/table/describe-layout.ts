import type { ColumnIndexes, CsvLayout } from '../csv-types';
import { parseDateCell } from '../dates/parse-date-time';
import { sampleNumericCells, type CsvTable } from './csv-table';
import { listRowGroups } from './row-groups';

const MAX_EXAMPLE_LENGTH = 40;

export function describeLayout(table: CsvTable, columnIndexes: ColumnIndexes): CsvLayout {
  const columns = table.headers.map((header, columnIndex) => {
    const cell = table.rows.find(({ cells }) => cells[columnIndex])?.cells[columnIndex] ?? '';
    const isLong = cell.length > MAX_EXAMPLE_LENGTH;
    return { header, exampleText: isLong ? `${cell.slice(0, MAX_EXAMPLE_LENGTH)}…` : cell };
  });
  const lastUsedIndex = columns.findLastIndex(({ header, exampleText }) => header || exampleText);
  const dateCells =
    columnIndexes.date === null ? [] : sampleNumericCells(table, columnIndexes.date);
  return {
    columns: columns.slice(0, lastUsedIndex + 1),
    columnIndexes,
    hasTimeInDateColumn: dateCells.some((cell) => parseDateCell(cell)?.time),
    groups: listRowGroups(table, columnIndexes.value),
  };
}
