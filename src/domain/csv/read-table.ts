import type { ColumnIndexes, CsvOptions, TableResult } from './csv-types';
import { readRowDates } from './dates/read-row-dates';
import { resolveDateOrder } from './dates/resolve-date-order';
import { readReadings } from './read-readings';
import { findNamedColumn, type CsvTable } from './table/csv-table';
import { filterRows } from './table/filter-rows';
import { GROUP_NAMES, UTC_OFFSET_NAMES } from './table/header-names';
import { createValueReader } from './values/create-value-reader';
import { skipOtherUnitGroups } from './values/skip-other-unit-groups';
import { createValueColumn } from './values/value-column';

const UTC_HEADER_PATTERN = /(utc|gmt)\)?$/i;

function isUtcColumn({ headers }: CsvTable, columnIndex: number | null): boolean {
  return columnIndex !== null && UTC_HEADER_PATTERN.test(headers[columnIndex] ?? '');
}

/** The skipped rows of the result are in no particular order. */
export function readTable(
  table: CsvTable,
  delimiter: string,
  columnIndexes: ColumnIndexes,
  options: CsvOptions,
): TableResult {
  if (columnIndexes.date === null || columnIndexes.value === null) {
    return { status: 'needs-columns' };
  }
  const { datedRows, skippedRows: undatedRows } = readRowDates(table.rows, columnIndexes);
  const dateOrder = resolveDateOrder(datedRows, options.dateOrder);
  if (typeof dateOrder !== 'string') {
    return dateOrder;
  }
  const { includedRows, skippedRows: excludedRows } = filterRows(
    datedRows,
    table,
    delimiter,
    { value: columnIndexes.value, note: columnIndexes.note },
    options.groupNames,
  );
  const rows = includedRows.map(({ row }) => row);
  const valueColumn = createValueColumn(table, columnIndexes.value, options.categoryId);
  const valueReader = createValueReader(valueColumn, rows, delimiter, options);
  if (valueReader.status !== 'ok') {
    return valueReader;
  }
  const { trackerType, unitId } = options;
  const groupIndex = findNamedColumn(table, GROUP_NAMES);
  const canMixUnits = trackerType === 'distance' && valueColumn.unitId === null;
  const readValue =
    canMixUnits && groupIndex !== null && unitId !== undefined
      ? skipOtherUnitGroups(valueReader.readValue, rows, groupIndex, unitId)
      : valueReader.readValue;

  const result = readReadings(includedRows, {
    dateOrder,
    readValue,
    isUtc: isUtcColumn(table, columnIndexes.date) || isUtcColumn(table, columnIndexes.time),
    noteIndex: columnIndexes.note,
    utcOffsetIndex: findNamedColumn(table, UTC_OFFSET_NAMES),
  });
  if (result.status !== 'ok') {
    return result;
  }
  const skippedRows = undatedRows.concat(excludedRows, result.skippedRows);
  return result.readings.length === 0
    ? { status: 'error', cause: 'no-usable-rows', skippedRows }
    : { ...result, skippedRows };
}
