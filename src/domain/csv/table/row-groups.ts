import type { RowGroup } from '../csv-types';
import { findNamedColumn, type CsvTable } from './csv-table';
import { GROUP_NAMES } from './header-names';
import { getCell } from './parse-csv-rows';

/** A column with more distinct values holds free text. */
const MAX_GROUP_COUNT = 50;

/** Returns the largest group first, and no group for a table whose rows are all of one kind. */
export function listRowGroups(table: CsvTable, valueIndex: number | null): RowGroup[] {
  const groupIndex = findNamedColumn(table, GROUP_NAMES);
  if (groupIndex === null || groupIndex === valueIndex) {
    return [];
  }
  const rowCountsByName = new Map<string, number>();
  for (const row of table.rows) {
    const name = getCell(row, groupIndex);
    rowCountsByName.set(name, (rowCountsByName.get(name) ?? 0) + 1);
  }
  const groups = [...rowCountsByName].map(([name, rowCount]) => ({ name, rowCount }));
  const namedGroupCount = groups.filter(({ name }) => name !== '').length;
  if (namedGroupCount < 2 || namedGroupCount > MAX_GROUP_COUNT) {
    return [];
  }
  return groups.sort((first, second) => second.rowCount - first.rowCount);
}
