import type { CategoryId } from '../../units/category-id';
import { getUnit, UNITS, type UnitId } from '../../units/units';
import { findNamedColumn, sampleNumericCells, type CsvTable } from '../table/csv-table';
import { UNIT_NAMES } from '../table/header-names';
import { normalizeHeaderName } from '../table/normalize-header-name';
import { getCell, type CsvRow } from '../table/parse-csv-rows';
import { isBlankCell } from './is-blank-cell';
import { parseHeader, parseUnitName } from './parse-header';

export type ValueColumn = {
  /** The unit that the file gives for the whole column. */
  unitId: UnitId | null;
  /** Joins a row's value with any unit or remainder that stands in another column. */
  getValueText: (row: CsvRow) => string;
};

/** No-break spaces and full-width forms. NFKC on all of a cell would turn "1½" into "11⁄2". */
const COMPATIBILITY_CHARACTER_PATTERN = /[\u00a0\u202f\uff01-\uff5e]/g;

/** Reads a line such as "#Units: kg". */
function findPreambleUnitId(
  { preambleRows }: CsvTable,
  categoryId: CategoryId | null,
): UnitId | null {
  const [, unitName = ''] =
    preambleRows
      .map(({ cells }) => cells.join(':').match(/[^:=]+/g) ?? [])
      .find(([label = '']) => UNIT_NAMES.has(normalizeHeaderName(label))) ?? [];
  return parseUnitName(unitName, categoryId);
}

function findColumnUnitId(
  table: CsvTable,
  columnIndex: number,
  categoryId: CategoryId | null,
): UnitId | null {
  const unitsRowCell = table.rows[0]?.cells[columnIndex] ?? '';
  return (
    parseHeader(table.headers[columnIndex] ?? '', categoryId).unitId ??
    parseUnitName(unitsRowCell, categoryId)
  );
}

/** True if the next column holds the remainder of `unitId`, as pounds below 14 follow stones. */
function hasRemainderColumn(table: CsvTable, valueIndex: number, unitId: UnitId): boolean {
  const { symbol, categoryId } = getUnit(unitId);
  const nextUnitId = findColumnUnitId(table, valueIndex + 1, categoryId);
  if (nextUnitId === null) {
    return false;
  }
  const nextUnit = getUnit(nextUnitId);
  const fieldSize = Math.round(getUnit(unitId).factor / nextUnit.factor);
  return (
    UNITS.some(
      (unit) => unit.compoundFields && unit.symbol.endsWith(`${symbol} ${nextUnit.symbol}`),
    ) &&
    sampleNumericCells(table, valueIndex).every((cell) => /^\d+$/.test(cell)) &&
    sampleNumericCells(table, valueIndex + 1).some(
      (cell) => parseFloat(cell) < fieldSize && parseFloat(cell) > 0,
    )
  );
}

export function createValueColumn(
  table: CsvTable,
  valueIndex: number,
  categoryId: CategoryId | null,
): ValueColumn {
  const unitId =
    findColumnUnitId(table, valueIndex, categoryId) ?? findPreambleUnitId(table, categoryId);
  const hasRemainder = unitId !== null && hasRemainderColumn(table, valueIndex, unitId);
  const valueName = normalizeHeaderName(table.headers[valueIndex] ?? '');
  const unitIndex =
    categoryId === null || unitId !== null
      ? null
      : findNamedColumn(table, new Set([...UNIT_NAMES, `${valueName} unit`]));

  function getValueText(row: CsvRow): string {
    const cell = getCell(row, valueIndex).replace(COMPATIBILITY_CHARACTER_PATTERN, (character) =>
      character.normalize('NFKC'),
    );
    if (isBlankCell(cell)) {
      return '';
    }
    const suffix = hasRemainder
      ? `${getUnit(unitId).symbol} ${getCell(row, valueIndex + 1) || '0'}`
      : getCell(row, unitIndex);
    return suffix === '' ? cell : `${cell} ${suffix}`;
  }

  return { unitId, getValueText };
}
