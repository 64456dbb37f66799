import { normalizeHeaderName } from './normalize-header-name';
import { getCell, type CsvRow } from './parse-csv-rows';

export type CsvTable = {
  /** Titles and comments above the file's first header. */
  preambleRows: CsvRow[];
  /** Empty strings in a file with no header row. */
  headers: string[];
  rows: CsvRow[];
};

const SAMPLE_CELL_COUNT = 25;

/** The first cells of a column that contain a digit. */
export function sampleNumericCells({ rows }: CsvTable, columnIndex: number): string[] {
  const cells: string[] = [];
  for (const row of rows) {
    const cell = getCell(row, columnIndex);
    if (/\d/.test(cell)) {
      cells.push(cell);
    }
    if (cells.length === SAMPLE_CELL_COUNT) {
      break;
    }
  }
  return cells;
}

export function findNamedColumn({ headers }: CsvTable, names: ReadonlySet<string>): number | null {
  const columnIndex = headers.findIndex((header) => names.has(normalizeHeaderName(header)));
  return columnIndex === -1 ? null : columnIndex;
}
