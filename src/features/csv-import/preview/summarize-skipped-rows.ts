import type { SkippedRow, SkipReason } from '@/domain/csv/csv-types';
import { MAX_NOTE_LENGTH } from '@/domain/trackers/reading';

type SkipSummary = { reasonText: string; lineText: string; rowCount: number };

/** In display order: invalid rows come before rows that hold no reading. */
const REASON_TEXTS: Record<SkipReason, string> = {
  'invalid-date': 'Date not recognised',
  'missing-date': 'No date',
  'invalid-time': 'Time not recognised',
  'future-date': 'Date in the future',
  'invalid-value': 'Value or unit not recognised',
  'ambiguous-number': 'Could be thousands or decimals',
  'other-unit': 'In another unit: import these separately',
  'out-of-range': 'Value out of range',
  'note-too-long': `Cut to ${MAX_NOTE_LENGTH} characters`,
  'extra-cells': 'More cells than columns',
  'not-measured': 'Not measured',
  'summary-row': 'Total or average',
  'other-group': 'A kind you left out',
  'other-table': 'Another section of the file',
};
const MAX_RANGE_COUNT = 20;

/** "Line 4" or "Lines 4, 9–12". `lineNumbers` are in ascending order. */
function formatLineNumbers(lineNumbers: readonly number[]): string {
  const ranges: { start: number; end: number }[] = [];
  for (const lineNumber of lineNumbers) {
    const range = ranges.at(-1);
    if (range?.end === lineNumber - 1) {
      range.end = lineNumber;
    } else {
      ranges.push({ start: lineNumber, end: lineNumber });
    }
  }
  const rangeTexts = ranges
    .slice(0, MAX_RANGE_COUNT)
    .map(({ start, end }) => (start === end ? `${start}` : `${start}–${end}`));
  const ending = ranges.length > MAX_RANGE_COUNT ? ' and more' : '';
  return `${lineNumbers.length === 1 ? 'Line' : 'Lines'} ${rangeTexts.join(', ')}${ending}`;
}

export function summarizeSkippedRows(skippedRows: readonly SkippedRow[]): SkipSummary[] {
  return Object.entries(REASON_TEXTS).flatMap(([reason, reasonText]) => {
    const lineNumbers = skippedRows
      .filter(({ skipReason }) => skipReason === reason)
      .map(({ lineNumber }) => lineNumber);
    return lineNumbers.length === 0
      ? []
      : { reasonText, lineText: formatLineNumbers(lineNumbers), rowCount: lineNumbers.length };
  });
}
