import { parse } from 'papaparse';

import { parseDateTimeText } from '../dates/parse-date-time';
import { isDateOrTimeHeader } from './header-names';

/** `lineNumber` counts from 1, and is that of the row's first line. Cells are trimmed. */
export type CsvRow = { lineNumber: number; cells: string[] };

type CsvRowsResult =
  | { status: 'ok'; delimiter: string; rows: CsvRow[] }
  | { status: 'unclosed-quote'; lineNumber: number };

/** In order of precedence on equal scores: a comma can be part of a number or a date. */
const DELIMITERS = ['\t', ';', ','];
const DELIMITER_SAMPLE_LENGTH = 8000;
const DATED_ROW_SCORE = 10;
/** papaparse leaves the quotes on a cell that has a space before them. */
const SPACED_QUOTES_PATTERN = /^ +"(.*)" *$/;

function trimCell(cellText: string): string {
  return (cellText[0] === ' ' ? cellText.replace(SPACED_QUOTES_PATTERN, '$1') : cellText).trim();
}

function scoreRow(cells: string[]): number {
  if (cells.length < 2) {
    return 0;
  }
  const hasDate = cells
    .map(trimCell)
    .some((cell) => parseDateTimeText(cell) !== null || isDateOrTimeHeader(cell));
  return hasDate ? DATED_ROW_SCORE : 1;
}

/**
 * Chooses the delimiter that most often leaves a date in a cell of its own. The detection in
 * papaparse compares cell counts, which titles and decimal commas mislead.
 */
function detectDelimiter(text: string): string {
  const sampleText = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const candidates = DELIMITERS.map((delimiter) => {
    const { data } = parse<string[]>(sampleText, { delimiter, newline: '\n' });
    return { delimiter, score: data.reduce((score, cells) => score + scoreRow(cells), 0) };
  });
  return candidates.reduce((best, next) => (next.score > best.score ? next : best)).delimiter;
}

/** Returns the rows that are not empty. */
export function parseCsvRows(csvText: string): CsvRowsResult {
  const text = csvText.replace(/\r\n?/g, '\n').trimEnd();
  const delimiter = detectDelimiter(text);
  const { data, errors } = parse<string[]>(text, { delimiter, newline: '\n' });
  const malformedRowIndexes = new Set(errors.map((error) => error.row));

  const rows: CsvRow[] = [];
  let lineNumber = 1;
  for (const [rowIndex, cells] of data.entries()) {
    const rowText = cells.join('');
    const lineCount = rowText.split('\n').length;
    // An unmatched quote merges the following lines into one cell, which would hide their readings.
    if (lineCount > 1 && malformedRowIndexes.has(rowIndex)) {
      return { status: 'unclosed-quote', lineNumber };
    }
    if (rowText.trim() !== '') {
      rows.push({ lineNumber, cells: cells.map(trimCell) });
    }
    lineNumber += lineCount;
  }
  return { status: 'ok', delimiter, rows };
}

/** Returns an empty string for a column that is absent. */
export function getCell(row: CsvRow, columnIndex: number | null): string {
  return columnIndex === null ? '' : (row.cells[columnIndex] ?? '');
}
